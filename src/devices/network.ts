import NetInfo from '@react-native-community/netinfo';
import type {Network} from '../core/ports/devices';
import {onReturn} from './phone';

// Left on, the library polls an address of Google's.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network: Network = {
  watchOnline(listener) {
    let online: boolean | undefined;
    const stopListening = NetInfo.addEventListener(({isConnected}) => {
      if (online !== (isConnected !== false)) {
        online = isConnected !== false;
        listener(online);
      }
    });
    // iOS does not report a change that came while the app was suspended.
    const stopRefreshing = onReturn(NetInfo.refresh);
    return () => {
      stopListening();
      stopRefreshing();
    };
  },

  async fetch(input, init) {
    // Android refuses this by itself, but iOS would send the password in the clear on a local network.
    if (!__DEV__ && !/^https:/i.test(String(input))) {
      throw new Error("The server's address must begin with https://.");
    }
    return fetch(input, init);
  },
};
