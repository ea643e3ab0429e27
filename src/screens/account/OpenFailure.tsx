import {useState, type ReactElement} from 'react';
import ConfirmDialog from '../../components/ConfirmDialog';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import {useAccount} from '../../contexts';

/** SQLite's words for a damaged file, and the library's, which gives no cause. */
const DAMAGED = /malformed|corrupt|not a database|could not open database/i;

const OpenFailure = ({problem}: {problem: string}): ReactElement => {
  const account = useAccount();
  const [asking, setAsking] = useState(false);
  const damaged = DAMAGED.test(problem);
  const startAgain = {
    label: 'Start from the backup',
    kind: 'outline',
    onPress: () => setAsking(true),
  } as const;
  return (
    <Page>
      <EmptyState
        icon="alert-circle-outline"
        title="Your records could not be opened"
        message={`${damaged ? 'Their file on this phone may be damaged. ' : ''}Nothing has been deleted.\n\nThe phone said: ${problem}`}
        actions={[
          {label: 'Try again', onPress: () => account.start()},
          ...(damaged ? [startAgain] : []),
          {
            label: 'Sign out',
            kind: 'outline',
            onPress: () => account.signOut(),
          },
        ]}
      />
      {asking && (
        <ConfirmDialog
          title="Start from the backup?"
          message="Whatever was not backed up will be missing. The damaged file stays on this phone."
          confirmLabel="Start"
          onCancel={() => setAsking(false)}
          onConfirm={async () => {
            await account.startFromBackup();
            setAsking(false);
          }}
        />
      )}
    </Page>
  );
};

export default OpenFailure;
