import NetInfo from '@react-native-community/netinfo';
import {HTTPS_ONLY} from '../core/forms/credentials';
import type {Network} from '../core/ports/devices';
import {onReturn} from './onReturn';
import {allOf} from './running';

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
    return allOf(stopListening, onReturn(NetInfo.refresh));
  },

  // Android refuses http by itself, but iOS would send the password in the clear on a local network.
  httpsOnly: !__DEV__,
  async fetch(input, init) {
    if (network.httpsOnly && !/^https:/i.test(String(input))) {
      throw new URIError(HTTPS_ONLY);
    }
    return fetch(input, init);
  },
};
