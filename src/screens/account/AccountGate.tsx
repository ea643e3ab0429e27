import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import DialogHost from '../../components/DialogHost';
import Page from '../../components/Page';
import {useAccountState} from '../../contexts';
import FarmProvider from '../../contexts/FarmProvider';
import OpenFailure from './OpenFailure';
import SignInScreen from './SignInScreen';

/** Shows its children once an account's records are open. */
const AccountGate = ({children}: {children: ReactNode}): ReactElement => {
  const {phase, farm, problem} = useAccountState(state => state);
  if (farm) {
    return (
      <FarmProvider key={farm.userId} farm={farm}>
        <DialogHost>{children}</DialogHost>
      </FarmProvider>
    );
  }
  return (
    <DialogHost>
      {phase === 'starting' && (
        <Page>
          <ActivityIndicator
            size="large"
            aria-label="Loading"
            style={styles.spinner}
          />
        </Page>
      )}
      {phase === 'signedOut' && <SignInScreen />}
      {phase === 'failed' && <OpenFailure problem={problem!} />}
    </DialogHost>
  );
};

const styles = StyleSheet.create({
  spinner: {flexGrow: 1},
});

export default AccountGate;
