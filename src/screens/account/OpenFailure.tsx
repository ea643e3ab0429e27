import type {ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import {useConfirm} from '../../components/ConfirmDialog';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import {useAccount} from '../../contexts';

/** SQLite's words for a damaged file, and the library's, which gives no cause. */
const DAMAGED = /malformed|corrupt|not a database|could not open database/i;

const OpenFailure = ({problem}: {problem: string}): ReactElement => {
  const account = useAccount();
  const confirm = useConfirm();
  const damaged = DAMAGED.test(problem);
  const startAgain = (): void =>
    confirm({
      title: 'Start from the backup?',
      message:
        'Whatever was not backed up will be missing. The damaged file stays on this phone.',
      confirmLabel: 'Start',
      onConfirm: () => account.startFromBackup(),
    });
  return (
    <Page>
      <EmptyState
        icon="alert-circle-outline"
        title="Your records could not be opened"
        message={`${damaged ? 'Their file on this phone may be damaged. ' : ''}Nothing has been deleted.\n\nThe phone said: ${problem}`}>
        <ActionButton label="Try again" onPress={() => account.start()} />
        {damaged && (
          <ActionButton
            kind="outline"
            label="Start from the backup"
            onPress={startAgain}
          />
        )}
        <ActionButton
          kind="outline"
          label="Sign out"
          onPress={() => account.signOut()}
        />
      </EmptyState>
    </Page>
  );
};

export default OpenFailure;
