import type {Devices} from '../../core/ports/devices';
import {recall, remember} from './remembered';

export const databaseFileName = (userId: string, generation = 0): string =>
  `farm-${userId}${generation ? `.${generation}` : ''}.db`;

const countSetAside = async (
  {keyValue}: Devices,
  userId: string,
): Promise<number> => (await recall(keyValue, `setAside.${userId}`)) ?? 0;

export const currentFileName = async (
  devices: Devices,
  userId: string,
): Promise<string> =>
  databaseFileName(userId, await countSetAside(devices, userId));

/** Moves on to an empty database. The damaged one stays, as it may hold records that were never sent. */
export async function setAside(
  devices: Devices,
  userId: string,
): Promise<void> {
  await devices.keyValue.remove(`outbox.${userId}`);
  await remember(
    devices.keyValue,
    `setAside.${userId}`,
    (await countSetAside(devices, userId)) + 1,
  );
}

/** Leaves nothing of the account on this phone. */
export async function eraseFarm(
  devices: Devices,
  userId: string,
): Promise<void> {
  for (let file = await countSetAside(devices, userId); file >= 0; file--) {
    await devices.files.erase(databaseFileName(userId, file));
  }
  for (const key of ['settings', `outbox.${userId}`, `setAside.${userId}`]) {
    await devices.keyValue.remove(key);
  }
}
