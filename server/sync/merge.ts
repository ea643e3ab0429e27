import type {EpochMs} from '../../src/core/records/types';
import type {WireRecord} from '../../src/core/sync/wire';
import {digest} from '../digest';
import type {Schema} from '../store/schema';

/** A phone set to the wrong day or time zone stays inside this. */
const MAX_AHEAD_MS = 2 * 86_400_000;

export type Version = Pick<
  Schema['records'],
  'updatedAt' | 'json' | 'restamped'
>;

/**
 * The version to keep. This is the only place where two versions are compared: phones adopt the result.
 * `precedence` is from `compareClaims`, and overrules the stamps unless it is 0.
 */
export function merge(
  record: WireRecord,
  json: string,
  stored: Version | undefined,
  precedence: number,
  now: EpochMs,
): Version {
  const updatedAt = Date.parse(record.updatedAt as string);
  if (stored && precedence < 0) {
    return stored;
  }
  if (updatedAt > now + MAX_AHEAD_MS) {
    return restamp(record, digest(json), stored, now);
  }
  const pushed = {updatedAt, json, restamped: stored?.restamped ?? null};
  if (!stored) {
    return pushed;
  }
  const lead = precedence || updatedAt - stored.updatedAt;
  const wins = lead === 0 ? json > stored.json : lead > 0;
  return wins && json !== stored.json ? pushed : stored;
}

/** A stamp years ahead would beat every edit until then, so the record counts as edited on arrival. */
function restamp(
  record: WireRecord,
  restamped: string,
  stored: Version | undefined,
  now: EpochMs,
): Version {
  if (stored?.restamped === restamped) {
    return stored;
  }
  const updatedAt = Math.max(now, (stored?.updatedAt ?? 0) + 1);
  const json = JSON.stringify({...record, updatedAt: new Date(updatedAt)});
  return {updatedAt, json, restamped};
}
