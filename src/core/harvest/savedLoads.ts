import {remembering} from '../collections';
import type {HarvestRecord} from '../records/types';
import {seasonOf} from '../reports/report';
import {isUndated} from './dates';
import type {Load} from './readHarvest';

export type LoadRecord = Omit<HarvestRecord, 'importedFrom' | 'deleted'>;

export interface SavedLoad extends LoadRecord, Omit<Load, 'line'> {
  /** Hashes of the field's name in the file, and of the file's text. The first release saved no `file`, and no repeats. */
  name: string;
  file?: string;
  /** The user said that loads which match earlier ones by weight alone are other loads. */
  otherCart: boolean;
  season: number;
  /** Empty for an undated load. */
  day: string;
  /** The same for one line of one file, however often it is imported into a season. */
  key: string;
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

/** A record's id holds what the file says about the load, so every version of the app and the server passes that on. */
export const idOf = (
  load: Load,
  prefix: string,
  name: string,
  file: string,
  otherCart: boolean,
): string =>
  `${prefix}_${load.minute}_${load.ticket}_${load.amount}_${name}_${load.line}_${file}_${+otherCart}`;

export function unpack(record: LoadRecord): SavedLoad {
  const parts = record.id.split('_');
  const {season, day} = calendarOf(record.harvestedAt);
  return Object.assign(record, {
    minute: parts[1],
    ticket: parts[2],
    amount: Number(parts[3]),
    name: parts[4],
    file: parts[6],
    otherCart: parts[7] === '1',
    season,
    day,
    key: parts[6] ? `${parts[6]} ${parts[5]} ${season}` : record.id,
    copies: [],
    doubt: null,
  });
}
