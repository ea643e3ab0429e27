import {Component, type ReactNode} from 'react';
import {messageOf} from '../core/forms';
import EmptyState from './EmptyState';
import Page from './Page';

interface State {
  problem: string | null;
}

/** A screen that crashes takes only the screens with it: the tasks that weigh and record run outside. */
export default class ErrorBoundary extends Component<
  {children: ReactNode},
  State
> {
  state: State = {problem: null};

  static getDerivedStateFromError(error: unknown): State {
    return {problem: messageOf(error)};
  }

  render(): ReactNode {
    const {problem} = this.state;
    return problem === null ? (
      this.props.children
    ) : (
      <Page>
        <EmptyState
          icon="alert-circle-outline"
          title="This screen stopped working"
          message={`Your records are safe, and an open field is still being recorded. The cause: ${problem}`}
          actions={[
            {
              label: 'Back to the app',
              onPress: () => this.setState({problem: null}),
            },
          ]}
        />
      </Page>
    );
  }
}
