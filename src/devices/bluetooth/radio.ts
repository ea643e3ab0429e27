import {BleManager, type State} from 'react-native-ble-plx';
import type {BluetoothStatus} from '../../core/ports/bluetooth';
import type {Stop} from '../../core/ports/common';
import {watchPermission} from '../permissions';
import {allOf, replacing, Shared} from '../running';

const STATUS: Record<State, BluetoothStatus> = {
  Unknown: 'unknown',
  Resetting: 'unknown',
  Unsupported: 'unsupported',
  Unauthorized: 'denied',
  PoweredOff: 'off',
  PoweredOn: 'ready',
};

export let status: BluetoothStatus = 'unknown';
let created: BleManager | undefined;

/** Made on first use, since making it is what asks for permission on iOS. */
export const manager = (): BleManager => (created ??= new BleManager());

export const watchers = new Shared<(status: BluetoothStatus) => void>(
  () => {
    const run = replacing();
    const stopLooking = watchPermission('bluetooth', granted => {
      run(granted ? watchState : undefined);
      if (!granted) {
        setStatus('denied');
      }
    });
    return allOf(stopLooking, run, () => (status = 'unknown'));
  },
  listener => listener(status),
);

function watchState(): Stop {
  const watch = manager().onStateChange(now => setStatus(STATUS[now]), true);
  return () => watch.remove();
}

function setStatus(next: BluetoothStatus): void {
  if (next !== status) {
    status = next;
    watchers.tell(listener => listener(next));
  }
}

/** Starts the work each time that Bluetooth is ready, and stops it when it is not. */
export function whileReady(start: () => Stop): Stop {
  const run = replacing();
  const follow = (): void => run(status === 'ready' ? start : undefined);
  return allOf(watchers.join(follow), run);
}
