import {Linking, Platform} from 'react-native';
import type {Bluetooth} from '../../core/ports/bluetooth';
import {repeat} from '../clock';
import {allOf} from '../running';
import {Link} from './Link';
import {status, watchers} from './radio';
import {searchers, type Sighting} from './scanner';

const RELIST_MS = 5000;

const links = new Map<string, Link>();

export const bluetooth: Bluetooth = {
  watchStatus: watchers.join,

  // iOS lets an app open no page but its own.
  openSettings: () =>
    Platform.OS === 'android' && status === 'off'
      ? Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS')
      : Linking.openSettings(),

  scan(onFound, onError) {
    const onSighting = ({kind, id, name, rssiDbm}: Sighting): void => {
      if (kind !== 'unknown' || name) {
        const standIn = kind === 'scale' ? id : 'Serial adapter';
        onFound({kind, id, name: name ?? standIn, rssiDbm});
      }
    };
    // A scale that this phone is connected to has stopped advertising.
    const listConnected = (): void =>
      links.forEach(link => link.connected && onSighting(link.known!));
    listConnected();
    const stopListing = repeat(RELIST_MS, listConnected);
    return allOf(stopListing, searchers.join({onSighting, onError}));
  },

  link(address, listener) {
    const link = links.get(address.id) ?? new Link(address);
    links.set(address.id, link);
    return link.listeners.join(listener);
  },
};
