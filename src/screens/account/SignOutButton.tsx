import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import ActionButton from '../../components/ActionButton';
import SignOutDialog from './SignOutDialog';

const SignOutButton = (): ReactElement => {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ActionButton
        kind="outline"
        icon="logout"
        label="Sign out"
        onPress={() => setAsking(true)}
        style={styles.pill}
      />
      {asking && <SignOutDialog onCancel={() => setAsking(false)} />}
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

export default SignOutButton;
