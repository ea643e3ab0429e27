import type {Stop} from './common';

export type BluetoothStatus =
  'unknown' | 'ready' | 'off' | 'denied' | 'unsupported';

export interface NearbyScale {
  serial: string;
  name: string;
  rssiDbm: number;
}

export interface LinkListener {
  onConnected(): void;
  onBytes(bytes: Uint8Array): void;
  onDisconnected(): void;
}

export interface Bluetooth {
  /** Asks for permission if need be, then reports the status now and at each change. */
  watchStatus(listener: (status: BluetoothStatus) => void): Stop;
  /** Opens the system page that mends the present status: Bluetooth's own, or the app's permissions. */
  openSettings(): Promise<void>;
  /** Reports a scale each time that it is heard. */
  scan(
    onFound: (scale: NearbyScale) => void,
    onError: (error: Error) => void,
  ): Stop;
  /** Finds the scale, connects, and reconnects by itself until stopped. */
  link(serial: string, listener: LinkListener): Stop;
}
