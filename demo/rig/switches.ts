import type {StoreApi} from 'zustand/vanilla';
import type {BluetoothStatus} from '../../src/core/ports/bluetooth';
import type {LocationProblem} from '../../src/core/ports/location';

/** The state of a simulated phone that its owner, or bad luck, can change. */
export interface Switches {
  bluetooth: BluetoothStatus;
  /** The link stays up, and no frame gets through. */
  silent: boolean;
  /** Ends an adapter's Bluetooth id on this phone, as each iPhone knows a device by an id of its own. */
  idSuffix: string;
  location: 'allowed' | LocationProblem;
  online: boolean;
  /** The app is in the background, and its timers stall. */
  locked: boolean;
  /** Frames and fixes wait, and arrive in a burst when this is cleared. */
  queueing: boolean;
  /** How far the phone's date and time are from the true ones. */
  wallOffsetMs: number;
}

export type SwitchStore = StoreApi<Switches>;

export const ALL_WELL: Switches = {
  bluetooth: 'ready',
  silent: false,
  idSuffix: '',
  location: 'allowed',
  online: true,
  locked: false,
  queueing: false,
  wallOffsetMs: 0,
};
