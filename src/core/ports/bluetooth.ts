import type {Stop} from './common';

export type BluetoothStatus =
  'unknown' | 'ready' | 'off' | 'denied' | 'unsupported';

/**
 * A scale that speaks the app's protocol goes by its serial number. A serial adapter has none, and goes by
 * its Bluetooth id, which differs from iPhone to iPhone. An 'unknown' device may be an adapter that does not say so.
 */
export interface Address {
  kind: 'scale' | 'adapter' | 'unknown';
  id: string;
}

export interface NearbyScale extends Address {
  name: string;
  rssiDbm: number;
}

export interface LinkListener {
  onConnected(): void;
  onBytes(bytes: Uint8Array): void;
  onDisconnected(): void;
  /** The device answered, and is not what was asked for. */
  onRefused?(): void;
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
  link(address: Address, listener: LinkListener): Stop;
}
