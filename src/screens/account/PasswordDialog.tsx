import type {ComponentProps, ReactElement} from 'react';
import ConfirmDialog from '../../components/ConfirmDialog';
import {useForm} from '../../components/useForm';
import {newPasswordInput, passwordInput} from '../../core/forms';
import PasswordField from './PasswordField';

type Passwords = {password: string; newPassword: string};

type Props = Omit<ComponentProps<typeof ConfirmDialog>, 'onConfirm'> & {
  /** Asks for a new password as well. */
  changing?: boolean;
  onConfirm: (passwords: Passwords) => Promise<void>;
};

/** A question that is answered with the account's password. */
const PasswordDialog = ({changing, ...dialog}: Props): ReactElement => {
  const form = useForm<Passwords>({
    password: passwordInput,
    newPassword: () => !!changing && newPasswordInput,
  });
  return (
    <ConfirmDialog {...dialog} onConfirm={form.submit(dialog.onConfirm)}>
      {dialog.children}
      <PasswordField
        label={changing ? 'Current password' : 'Password'}
        {...form.field('password')}
      />
      {changing && (
        <PasswordField
          isNew
          label="New password"
          {...form.field('newPassword')}
        />
      )}
    </ConfirmDialog>
  );
};

export default PasswordDialog;
