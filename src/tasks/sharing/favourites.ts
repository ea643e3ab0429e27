import {messageOf} from '../../core/forms';
import type {MonotonicMs} from '../../core/ports/common';
import type {LiveDevice} from '../../core/sync/live';
import {localStateStatement} from '../../database/statements';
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
  const path = `/live/${encodeURIComponent(shareCode)}`;
  const {devices} = await server
    .call<{devices: LiveDevice[]}>('GET', path, undefined, {
      timeoutMs: TIMEOUT_MS,
    })
    .catch(error =>
      hasStatus(error, 404) ? {devices: null} : Promise.reject(error),
    );
  const isHandedOver = ({deviceName, ageMs}: LiveDevice): unknown =>
    devices?.some(
      other =>
        other.deviceName === deviceName && other.ageMs < ageMs - HANDED_OVER_MS,
    );
  return devices && devices.filter(device => !isHandedOver(device));
}

/** False if nothing is shared under the code. Out of range it is saved unchecked. */
export async function addFavourite(
  workspace: Workspace,
  shareCode: string,
  label: string,
): Promise<boolean> {
  const devices = await fetchLive(workspace, shareCode).catch(error =>
    isUnanswered(error) ? [] : Promise.reject(error),
  );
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

/** What a favourite's card shows. */
export interface Sighting {
  /** Undefined before the first answer; null once the code is no longer shared. */
  devices?: LiveDevice[] | null;
  answeredAtMs: MonotonicMs;
  /** Why the latest call failed. */
  problem?: string;
  /** Of the one machine under the code. It is kept, so that a card that is no longer shared says whose it was. */
  soleName: string;
}

/** Without an answer, the last sighting stands. */
export async function lookAgain(
  workspace: Workspace,
  shareCode: string,
  last: Sighting | undefined,
): Promise<Sighting> {
  const {database} = workspace;
  const key = `cardName.${shareCode}`;
  let soleName = last?.soleName ?? (await database.localState(key)) ?? '';
  try {
    const devices = await fetchLive(workspace, shareCode);
    const name = devices?.length === 1 ? devices[0].deviceName : '';
    if (devices?.length && name !== soleName) {
      soleName = name;
      database.save([], [localStateStatement(key, name)]).catch(() => {});
    }
    const answeredAtMs = workspace.devices.clock.monotonicMs();
    return {devices, answeredAtMs, soleName};
  } catch (error) {
    return {answeredAtMs: 0, ...last, soleName, problem: messageOf(error)};
  }
}
