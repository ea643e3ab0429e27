import type {ReactElement} from 'react';
import ConfirmDialog from '../../components/ConfirmDialog';
import {useForm} from '../../components/useForm';
import {useFarm} from '../../contexts';
import {
  MIN_PASSWORD_LENGTH,
  newPasswordInput,
  passwordInput,
} from '../../core/forms';
import PasswordField from './PasswordField';

interface Props {
  onChanged: () => void;
  onCancel: () => void;
}

const PasswordDialog = ({onChanged, onCancel}: Props): ReactElement => {
  const {server} = useFarm();
  const form = useForm({
    password: passwordInput,
    newPassword: newPasswordInput,
  });
  return (
    <ConfirmDialog
      title="Change password"
      message="Other phones on this account go on weighing, and need the new password to back up."
      confirmLabel="Change"
      onCancel={onCancel}
      onConfirm={form.submit(async passwords => {
        // A second try would call the old password wrong.
        await server.call('PUT', '/account/password', passwords, {retries: 0});
        onChanged();
      })}>
      <PasswordField label="Current password" {...form.field('password')} />
      <PasswordField
        label="New password"
        autoComplete="new-password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
        {...form.field('newPassword')}
      />
    </ConfirmDialog>
  );
};

export default PasswordDialog;
