import {remembering} from '../collections';
import type {HarvestRecord} from '../records/types';
import {seasonOf} from '../reports/report';
import {isUndated} from './dates';
import type {Load} from './readHarvest';

/** What one import says of all its loads under one name. */
interface Origin extends Pick<
  HarvestRecord,
  'importId' | 'updatedAt' | 'fieldId'
> {
  /** Hashes of the field's name in the file, and of the file's text. The first release saved no `file`, and no repeats. */
  name: string;
  file?: string;
  /** The user said that loads which match earlier ones by weight alone are other loads. */
  otherCart: boolean;
}

export interface SavedLoad extends Load, Origin {
  season: number;
  /** Empty for an undated load. */
  day: string;
  /** Set by `tally`: every record of this load, shared by them all. The first one's weight counts. */
  copies: SavedLoad[];
  /** Set by `tally`: it matches an earlier load by weight alone, or stands beside unmatched ones of the same days. */
  doubt: 'byWeight' | 'beside' | null;
}

/** A prime that keeps every step of the hash within a double's exact integers. */
const HASH_MODULUS = 2 ** 36 - 5;
/** A longer text is sampled evenly. An edit that this misses reads as the same file, corrected. */
const MAX_HASHED_LENGTH = 200_000;

export function hashOf(text: string): string {
  const stride = Math.ceil(text.length / MAX_HASHED_LENGTH);
  let hash = stride > 1 ? text.length : 0;
  for (let at = 0; at < text.length; at += stride) {
    hash = (hash * 65_599 + text.charCodeAt(at)) % HASH_MODULUS;
  }
  return hash.toString(32);
}

const calendarOf = remembering((at: number) => ({
  season: seasonOf(at),
  day: isUndated(at) ? '' : new Date(at).toDateString(),
}));

/** Adds to the load itself, as a file may have 100,000. */
export const withOrigin = (
  load: Partial<Load>,
  origin: Partial<Origin & Load>,
): SavedLoad =>
  Object.assign(load, origin, calendarOf(load.harvestedAt!)) as SavedLoad;

/** A record's id holds what the file says about the load, so every version of the app and the server passes that on. */
export const idOf = (prefix: string, load: SavedLoad): string =>
  `${prefix}_${load.minute}_${load.ticket}_${load.amount}_${load.name}_${load.line}_${load.file}_${+load.otherCart}`;

export function unpack(record: HarvestRecord): SavedLoad {
  const parts = record.id.split('_');
  return withOrigin(record, {
    minute: parts[1],
    ticket: parts[2],
    amount: Number(parts[3]),
    name: parts[4],
    line: Number(parts[6] && parts[5]),
    file: parts[6],
    otherCart: parts[7] === '1',
  });
}
