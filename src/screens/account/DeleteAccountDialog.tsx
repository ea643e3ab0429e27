import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import ConfirmDialog from '../../components/ConfirmDialog';
import {useForm} from '../../components/useForm';
import {useAccount} from '../../contexts';
import {passwordInput} from '../../core/forms';
import {NO_FILTER} from '../../core/reports/report';
import ExportButtons from '../reports/ExportButtons';
import PasswordField from './PasswordField';

const DeleteAccountDialog = ({
  onCancel,
}: {
  onCancel: () => void;
}): ReactElement => {
  const account = useAccount();
  const form = useForm({password: passwordInput});
  return (
    <ConfirmDialog
      danger
      title="Delete this account?"
      message="Every record goes from the server and this phone, for good. Other phones keep their copy until the app is removed."
      confirmLabel="Delete"
      onCancel={onCancel}
      onConfirm={form.submit(({password}) => account.deleteAccount(password))}>
      <AppText variant="strong">First keep what went on your fields</AppText>
      <ExportButtons filter={NO_FILTER} />
      <PasswordField {...form.field('password')} />
    </ConfirmDialog>
  );
};

export default DeleteAccountDialog;
