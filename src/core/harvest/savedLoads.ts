import type {HarvestRecord} from '../records/types';
import type {Load} from './readHarvest';

/** A record as it is stored, less its file's name. */
export type LoadRecord = Omit<HarvestRecord, 'importedFrom' | 'deleted'>;

/** What a file says about a load. `name` and `file` are hashes of the field's name in it, and of its text. */
export interface Origin extends Pick<
  Load,
  'minute' | 'ticket' | 'amount' | 'line'
> {
  name: string;
  /** Missing from the first release's records, which were saved only if they were no repeats. */
  file?: string;
  /** The user said that loads which match earlier ones by weight alone are other loads. */
  otherCart: boolean;
}

export type SavedLoad = LoadRecord & Origin;

/** A prime that keeps every step of the hash within a double's exact integers. */
const HASH_MODULUS = 2 ** 36 - 5;

export function hashOf(text: string): string {
  let hash = 0;
  for (const char of text) {
    hash = (hash * 65_599 + char.charCodeAt(0)) % HASH_MODULUS;
  }
  return hash.toString(32);
}

/** A record's id holds its origin, so that every version of the app and the server passes that on. */
export const idOf = (
  prefix: string,
  {minute, ticket, amount, name, line, file, otherCart}: Origin,
): string =>
  [prefix, minute, ticket, amount, name, line, file, +otherCart].join('_');

export function withOrigin(record: LoadRecord): SavedLoad {
  const [, minute, ticket, amount, name, line, file, other] =
    record.id.split('_');
  return {
    ...record,
    minute,
    ticket,
    amount: +amount,
    name,
    line: +line,
    file,
    otherCart: other === '1',
  };
}
