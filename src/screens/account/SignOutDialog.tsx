import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import Banner from '../../components/Banner';
import ConfirmDialog from '../../components/ConfirmDialog';
import {useAccount, useFarm} from '../../contexts';
import {formatCount} from '../../core/units';

const SignOutDialog = ({onCancel}: {onCancel: () => void}): ReactElement => {
  const account = useAccount();
  const {backup, recorder} = useFarm();
  const waiting = useStore(backup.store, state => state.waiting);
  const recording = useStore(recorder.store, ({state}) => state !== null);
  return (
    <ConfirmDialog
      title="Sign out?"
      message={
        waiting
          ? undefined
          : 'Everything is backed up. Your records also stay on this phone.'
      }
      confirmLabel="Sign out"
      danger={recording || waiting > 0}
      onCancel={onCancel}
      onConfirm={() => account.signOut()}>
      {recording && (
        <Banner
          tone="warning"
          title="A field is still open"
          message="Weighing stops while you are signed out. Finish the field first, or sign in again to carry on with it."
        />
      )}
      {waiting > 0 && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title={`${formatCount(waiting, 'record')} not backed up`}
          message="Nothing is deleted. Backup carries on when you next sign in on this phone."
        />
      )}
    </ConfirmDialog>
  );
};

export default SignOutDialog;
