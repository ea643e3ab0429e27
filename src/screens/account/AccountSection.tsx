import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import ActionButton from '../../components/ActionButton';
import ListCard from '../../components/ListCard';
import DeleteAccountDialog from './DeleteAccountDialog';
import PasswordDialog from './PasswordDialog';
import PrivacyLink from './PrivacyLink';
import SignOutDialog from './SignOutDialog';

const AccountSection = (): ReactElement => {
  const [step, setStep] = useState<
    'password' | 'changed' | 'delete' | 'signOut' | null
  >(null);
  const cancel = (): void => setStep(null);
  return (
    <>
      <ListCard
        icon="lock"
        title="Change password"
        detail={
          step === 'changed' ? 'Your password has been changed.' : undefined
        }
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
          onChanged={() => setStep('changed')}
          onCancel={cancel}
        />
      )}
      {step === 'delete' && <DeleteAccountDialog onCancel={cancel} />}
      {step === 'signOut' && <SignOutDialog onCancel={cancel} />}
    </>
  );
};

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    borderRadius: 28,
    paddingHorizontal: 48,
    marginTop: 8,
  },
});

export default AccountSection;
