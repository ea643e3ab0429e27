import type {Favourite} from '../../core/records/types';
import type {LiveDevice} from '../../core/sync/live';
import {hasStatus, isUnanswered} from '../ServerClient';
import type {Workspace} from '../Workspace';

const TIMEOUT_MS = 5000;
/** A phone this far behind another on the same machine has handed it over. */
const HANDED_OVER_MS = 5000;

/** The devices that publish under a code, newest first. Null if the code is unknown or revoked. */
export async function fetchLive(
  {server}: Workspace,
  shareCode: string,
): Promise<LiveDevice[] | null> {
  try {
    const {devices} = await server.call<{devices: LiveDevice[]}>(
      'GET',
      `/live/${encodeURIComponent(shareCode)}`,
      undefined,
      {timeoutMs: TIMEOUT_MS},
    );
    return devices.filter(
      ({deviceName, ageMs}) =>
        !devices.some(
          other =>
            other.deviceName === deviceName &&
            other.ageMs < ageMs - HANDED_OVER_MS,
        ),
    );
  } catch (error) {
    if (hasStatus(error, 404)) {
      return null;
    }
    throw error;
  }
}

/** False if nothing is shared under the code. Out of range it is saved unchecked. */
export async function addFavourite(
  workspace: Workspace,
  shareCode: string,
  label: string,
): Promise<boolean> {
  const devices = await fetchLive(workspace, shareCode).catch(error => {
    if (isUnanswered(error)) {
      return [];
    }
    throw error;
  });
  if (devices) {
    const known = await workspace.database.get('favourites', shareCode);
    // The code is the id, so adding it twice, or on two phones, makes one card.
    await workspace.database.put('favourites', {
      id: shareCode,
      shareCode,
      label: label || (known?.label ?? ''),
      addedAt: known?.addedAt ?? Math.round(workspace.devices.clock.wallMs()),
    });
  }
  return devices !== null;
}

export const setRemoved = (
  {database}: Workspace,
  favourite: Favourite,
  deleted: boolean,
): Promise<void> =>
  database.put(
    'favourites',
    {...favourite, deleted},
    {...favourite, deleted: !deleted},
  );
