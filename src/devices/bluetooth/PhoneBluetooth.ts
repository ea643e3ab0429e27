import {Linking, Platform} from 'react-native';
import type {
  Address,
  Bluetooth,
  BluetoothStatus,
  LinkListener,
  NearbyScale,
} from '../../core/ports/bluetooth';
import type {Stop} from '../../core/ports/common';
import {after} from '../clock';
import {Link} from './Link';
import {Radio} from './Radio';
import {Scanner, type Sighting} from './Scanner';

const RELIST_MS = 5000;

export class PhoneBluetooth implements Bluetooth {
  private readonly radio = new Radio();
  private readonly scanner = new Scanner(this.radio);
  private readonly links = new Map<string, Link>();

  watchStatus(listener: (status: BluetoothStatus) => void): Stop {
    return this.radio.watch(listener);
  }

  /** iOS lets an app open no page but its own. */
  openSettings(): Promise<void> {
    return Platform.OS === 'android' && this.radio.status === 'off'
      ? Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS')
      : Linking.openSettings();
  }

  scan(
    onFound: (scale: NearbyScale) => void,
    onError: (error: Error) => void,
  ): Stop {
    const onSighting = ({kind, id, name, rssiDbm}: Sighting): void => {
      if (kind !== 'unknown' || name) {
        onFound({
          kind,
          id,
          name: name ?? (kind === 'scale' ? id : 'Serial adapter'),
          rssiDbm,
        });
      }
    };
    // A scale that this phone is connected to has stopped advertising.
    let stopTimer: Stop;
    const listConnected = (): void => {
      stopTimer = after(RELIST_MS, listConnected);
      this.links.forEach(
        link => link.connectedAs && onSighting(link.connectedAs),
      );
    };
    listConnected();
    const stopScan = this.scanner.listen({
      unfiltered: true,
      onSighting,
      onError,
    });
    return () => {
      stopTimer();
      stopScan();
    };
  }

  link(address: Address, listener: LinkListener): Stop {
    const link =
      this.links.get(address.id) ?? new Link(address, this.radio, this.scanner);
    this.links.set(address.id, link);
    return link.join(listener);
  }
}
