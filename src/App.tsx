import {useEffect, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import ErrorBoundary from './components/ErrorBoundary';
import NoticeLayer from './components/NoticeLayer';
import ThemeProvider from './components/ThemeProvider';
import {AccountContext} from './contexts/AccountContext';
import {MapViewContext, type MapView} from './contexts/MapViewContext';
import type {Devices} from './core/ports/devices';
import AccountGate from './screens/account/AccountGate';
import FarmNavigator from './screens/FarmNavigator';
import {Account} from './tasks/account/Account';

interface Props {
  devices: Devices;
  /** Offered on the sign-in screen until another address has been used. */
  defaultServerUrl: string;
  privacyPolicyUrl?: string;
  /** Without it, a field's pin is shown as coordinates. */
  mapView?: MapView;
}

// Android can destroy the screen and keep the process. Weighing must carry on, so the account outlives App.
const accounts = new WeakMap<Devices, Account>();

export function accountOn({
  devices,
  defaultServerUrl,
  privacyPolicyUrl,
}: Props): Account {
  const account =
    accounts.get(devices) ??
    new Account(devices, defaultServerUrl, privacyPolicyUrl);
  accounts.set(devices, account);
  return account;
}

const App = (props: Props): ReactElement => {
  const account = accountOn(props);
  useEffect(() => {
    void account.start();
  }, [account]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <AccountContext.Provider value={account}>
          <MapViewContext.Provider value={props.mapView}>
            <ThemeProvider>
              <ErrorBoundary>
                <AccountGate>
                  <FarmNavigator />
                </AccountGate>
              </ErrorBoundary>
              <NoticeLayer notices={account.notices} />
            </ThemeProvider>
          </MapViewContext.Provider>
        </AccountContext.Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: {flex: 1},
});

export default App;
