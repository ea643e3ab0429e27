import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import DialogHost from '../../components/DialogHost';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import {useAccount, useAccountState} from '../../contexts';
import FarmProvider from '../../contexts/FarmProvider';
import SignInScreen from './SignInScreen';

/** Shows its children once an account's records are open. */
const AccountGate = ({children}: {children: ReactNode}): ReactElement => {
  const account = useAccount();
  const {phase, farm, problem} = useAccountState(state => state);
  if (farm) {
    return (
      <FarmProvider key={farm.userId} farm={farm}>
        <DialogHost>{children}</DialogHost>
      </FarmProvider>
    );
  }
  if (phase === 'signedOut') {
    return (
      <DialogHost>
        <SignInScreen />
      </DialogHost>
    );
  }
  return (
    <Page>
      {phase === 'starting' ? (
        <ActivityIndicator
          size="large"
          aria-label="Loading"
          style={styles.spinner}
        />
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          title="Your records could not be opened"
          message={`${problem}\n\nNothing has been deleted.`}
          actions={[
            {label: 'Try again', onPress: () => account.start()},
            {
              label: 'Sign out',
              kind: 'outline',
              onPress: () => account.signOut(),
            },
          ]}
        />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  spinner: {flexGrow: 1},
});

export default AccountGate;
