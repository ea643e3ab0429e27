import type {ReactElement} from 'react';
import ConfirmDialog from '../../components/ConfirmDialog';
import {useForm} from '../../components/useForm';
import {useAccount, useAccountState} from '../../contexts';
import {passwordInput} from '../../core/forms';
import ForgottenPassword from './ForgottenPassword';
import PasswordField from './PasswordField';

interface Props {
  onClose: () => void;
  onSignedIn?: () => void;
}

/** Asks for the password when the token has expired. The farm stays open. */
const SignInAgain = ({onClose, onSignedIn}: Props): ReactElement => {
  const account = useAccount();
  const email = useAccountState(state => state.user?.email);
  const form = useForm({password: passwordInput});
  return (
    <ConfirmDialog
      title="Sign in again"
      message={email}
      confirmLabel="Sign in"
      onCancel={onClose}
      onConfirm={form.submit(async ({password}) => {
        await account.signInAgain(password);
        onClose();
        onSignedIn?.();
      })}>
      <PasswordField autoFocus {...form.field('password')} />
      <ForgottenPassword />
    </ConfirmDialog>
  );
};

export default SignInAgain;
