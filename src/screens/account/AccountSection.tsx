import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import ListCard from '../../components/ListCard';
import {useAccount, useFarm} from '../../contexts';
import {NO_FILTER} from '../../core/reports/report';
import ExportButtons from '../reports/ExportButtons';
import PasswordDialog from './PasswordDialog';
import PrivacyLink from './PrivacyLink';
import SignOutDialog from './SignOutDialog';

type Step = 'password' | 'changed' | 'delete' | 'signOut';

const AccountSection = (): ReactElement => {
  const account = useAccount();
  const {server} = useFarm();
  const [step, setStep] = useState<Step | null>(null);
  const cancel = (): void => setStep(null);
  const changePassword = async (passwords: object): Promise<void> => {
    // A second try would call the old password wrong.
    await server.call('PUT', '/account/password', passwords, {retries: 0});
    setStep('changed');
  };
  return (
    <>
      <ListCard
        icon="lock"
        title="Change password"
        detail={step === 'changed' ? 'Your password has been changed.' : ''}
        onPress={() => setStep('password')}
      />
      <ListCard
        icon="delete-outline"
        title="Delete account"
        onPress={() => setStep('delete')}
      />
      <ActionButton
        kind="outline"
        icon="logout"
        label="Sign out"
        onPress={() => setStep('signOut')}
        style={styles.pill}
      />
      <PrivacyLink />
      {step === 'password' && (
        <PasswordDialog
          changing
          title="Change password"
          message="Other phones on this account go on weighing, and need the new password to back up."
          confirmLabel="Change"
          onConfirm={changePassword}
          onCancel={cancel}
        />
      )}
      {step === 'delete' && (
        <PasswordDialog
          danger
          title="Delete this account?"
          message="Every record goes from the server and this phone, for good. Other phones keep their copy until the app is removed."
          confirmLabel="Delete"
          onConfirm={({password}) => account.deleteAccount(password)}
          onCancel={cancel}>
          <AppText bold>First keep what went on your fields</AppText>
          <ExportButtons filter={NO_FILTER} />
        </PasswordDialog>
      )}
      {step === 'signOut' && <SignOutDialog onCancel={cancel} />}
    </>
  );
};

const styles = StyleSheet.create({
  pill: {alignSelf: 'center', borderRadius: 28, paddingHorizontal: 48},
});

export default AccountSection;
