import {BleManager, type State} from 'react-native-ble-plx';
import type {BluetoothStatus} from '../../core/ports/bluetooth';
import type {Stop} from '../../core/ports/common';
import {watchPermission} from '../permissions';
import {Shared} from '../Shared';

const STATUS: Record<State, BluetoothStatus> = {
  Unknown: 'unknown',
  Resetting: 'unknown',
  Unsupported: 'unsupported',
  Unauthorized: 'denied',
  PoweredOff: 'off',
  PoweredOn: 'ready',
};

/** The phone's Bluetooth, and whether the app may use it. */
export class Radio {
  status: BluetoothStatus = 'unknown';
  private created: BleManager | null = null;
  private readonly watchers = new Shared<(status: BluetoothStatus) => void>(
    () => this.follow(),
  );

  /** Made on first use, since making it is what asks for permission on iOS. */
  get manager(): BleManager {
    return (this.created ??= new BleManager());
  }

  watch(listener: (status: BluetoothStatus) => void): Stop {
    const stop = this.watchers.join(listener);
    listener(this.status);
    return stop;
  }

  private follow(): Stop {
    let stopState: Stop | undefined;
    const stopPermission = watchPermission('bluetooth', granted => {
      stopState?.();
      if (granted) {
        const subscription = this.manager.onStateChange(
          state => this.set(STATUS[state]),
          true,
        );
        stopState = () => subscription.remove();
      } else {
        this.set('denied');
      }
    });
    return () => {
      stopPermission();
      stopState?.();
      this.status = 'unknown';
    };
  }

  private set(status: BluetoothStatus): void {
    if (status !== this.status) {
      this.status = status;
      this.watchers.tell(listener => listener(status));
    }
  }
}
