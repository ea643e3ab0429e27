import type {EpochMs} from '../records/types';
import type {Bluetooth} from './bluetooth';
import type {MonotonicMs, Stop} from './common';
import type {LocationSource} from './location';
import type {Files, KeyValueStore, SqlDriver} from './storage';

export interface Clock {
  /** For labels only: the user can change it. */
  wallMs(): EpochMs;
  monotonicMs(): MonotonicMs;
  /** Timers may stall behind a locked screen, so no amount depends on them. */
  every(intervalMs: number, tick: () => void): Stop;
}

export interface Network {
  /** Reports the state now and at each change. */
  watchOnline(listener: (online: boolean) => void): Stop;
  /** `fetch` then refuses any other address with a URIError. */
  httpsOnly?: boolean;
  fetch: typeof fetch;
}

export interface Phone {
  /** Reports the state now and at each change. */
  watchForeground(listener: (foreground: boolean) => void): Stop;
  /** Keeps the screen on, and the app running behind a locked one, until stopped. */
  stayAwake(): Stop;
  /** Sounds and vibrates as an alarm does. With the app out of sight, the words go on the lock screen. */
  buzz(title: string, body: string): void;
  openAppSettings(): Promise<void>;
}

export interface Notifier {
  notify(title: string, body: string): void;
}

/** All that the app needs of the outside world. The phone and the simulated rig each supply one. */
export interface Devices {
  bluetooth: Bluetooth;
  location: LocationSource;
  network: Network;
  files: Files;
  keyValue: KeyValueStore;
  clock: Clock;
  phone: Phone;
  openSql(fileName: string): Promise<SqlDriver>;
  newId(): string;
}
