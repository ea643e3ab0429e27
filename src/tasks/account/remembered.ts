import type {Devices} from '../../core/ports/devices';
import type {KeyValueStore} from '../../core/ports/storage';
import type {Settings, User} from '../../core/records/types';
import type {WaitingCounts} from '../../database/outgoing';

/** A token is kept with the address that issued it, and is sent nowhere else. */
export interface SignIn {
  serverUrl: string;
  token: string;
  user: User;
}

/** A signed-out token, kept only until it has cancelled this code. */
export type Farewell = SignIn & {shareCode: string | null};

/** What the key-value store holds for accounts. */
interface Remembered {
  signIn: SignIn;
  /** Outlives a sign-out, for the next sign-in screen. */
  serverUrl: string;
  /** A copy of the settings record, so that the first paint has the right theme. */
  settings: Settings;
  deviceId: string;
  farewells: Farewell[];
  /** How many damaged databases an account has left behind. */
  [key: `setAside.${string}`]: number;
  /** An account's outgoing queue. */
  [key: `outbox.${string}`]: WaitingCounts;
}

export async function recall<Key extends keyof Remembered>(
  keyValue: KeyValueStore,
  key: Key,
): Promise<Remembered[Key] | null> {
  return JSON.parse((await keyValue.get(key)) ?? 'null');
}

export function remember<Key extends keyof Remembered>(
  keyValue: KeyValueStore,
  key: Key,
  value: Remembered[Key] | null,
): Promise<void> {
  return value === null
    ? keyValue.remove(key)
    : keyValue.set(key, JSON.stringify(value));
}

export async function deviceIdOf(devices: Devices): Promise<string> {
  const known = await recall(devices.keyValue, 'deviceId');
  if (known) {
    return known;
  }
  const deviceId = devices.newId();
  await remember(devices.keyValue, 'deviceId', deviceId);
  return deviceId;
}
