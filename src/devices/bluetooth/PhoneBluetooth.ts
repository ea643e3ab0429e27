import {Linking, Platform} from 'react-native';
import type {
  Bluetooth,
  BluetoothStatus,
  LinkListener,
  NearbyScale,
} from '../../core/ports/bluetooth';
import type {Stop} from '../../core/ports/common';
import {Link} from './Link';
import {Radio} from './Radio';
import {Scanner, type Sighting} from './Scanner';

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
    const onSighting = ({serial, name, rssiDbm}: Sighting): void => {
      if (serial) {
        onFound({serial, name: name ?? serial, rssiDbm});
      }
    };
    // A scale that this phone is connected to has stopped advertising.
    this.links.forEach(
      link => link.connectedAs && onSighting(link.connectedAs),
    );
    return this.scanner.listen({onSighting, onError});
  }

  link(serial: string, listener: LinkListener): Stop {
    const link =
      this.links.get(serial) ?? new Link(serial, this.radio, this.scanner);
    this.links.set(serial, link);
    return link.join(listener);
  }
}
