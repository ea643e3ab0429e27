import {useState, type ReactElement, type ReactNode} from 'react';
import Banner from './Banner';
import {FailureContext} from './useAction';

interface Props {
  /** Places the banner of the latest failure, which is null while there is none. */
  children: (banner: ReactNode) => ReactNode;
}

/** Catches the failures of the controls inside it. */
const Failures = ({children}: Props): ReactElement => {
  const [failure, setFailure] = useState<string | null>(null);
  return (
    <FailureContext.Provider value={setFailure}>
      {children(
        failure === null ? null : (
          <Banner
            tone="error"
            message={failure}
            onDismiss={() => setFailure(null)}
          />
        ),
      )}
    </FailureContext.Provider>
  );
};

export default Failures;
