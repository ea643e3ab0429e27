import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import Banner from '../../components/Banner';
import ConfirmDialog from '../../components/ConfirmDialog';
import {useAccount, useAccountState, useFarm} from '../../contexts';
import {formatCount} from '../../core/units';

const SAFE = 'Everything is backed up. Your records also stay on this phone.';

const SignOutDialog = ({onCancel}: {onCancel: () => void}): ReactElement => {
  const account = useAccount();
  const {backup, recorder, sharing} = useFarm();
  const {waiting, online, problem} = useStore(backup.store);
  const expired = useAccountState(state => state.expired);
  const revoking = useStore(sharing.store, state => state.revoking);
  const recording = useStore(recorder.store, ({state}) => state !== null);
  const warnings = [
    (!online || (problem !== null && !expired)) && {
      title: 'The server cannot be reached',
      message: 'You cannot sign in again, or weigh, until it can.',
    },
    revoking && {
      title: 'The old share code still works',
      message: expired
        ? 'To cancel it, sign in again before you sign out.'
        : 'It is cancelled once this app is open with a signal, signed in or not.',
    },
    recording && {
      title: 'A field is still open',
      message:
        'Weighing stops while you are signed out. Finish the field first, or sign in again to carry on with it.',
    },
    waiting > 0 && {
      title: `${formatCount(waiting, 'record')} not backed up`,
      message:
        'Nothing is deleted. Backup carries on when you next sign in on this phone.',
    },
  ].filter(warning => warning !== false);
  return (
    <ConfirmDialog
      title="Sign out?"
      message={waiting ? undefined : SAFE}
      confirmLabel="Sign out"
      danger={warnings.length > 0}
      onCancel={onCancel}
      onConfirm={() => account.signOut()}>
      {warnings.map(warning => (
        <Banner key={warning.title} tone="warning" {...warning} />
      ))}
    </ConfirmDialog>
  );
};

export default SignOutDialog;
