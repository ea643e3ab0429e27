import {TABLE_NAMES, TABLES} from '../../src/core/records/tables';
import type {EpochMs, TableName} from '../../src/core/records/types';
import {combine, OTHER_PARTS, type Stamps} from '../../src/core/sync/parts';
import type {WireEntry, WireRecord} from '../../src/core/sync/wire';
import {digest} from '../digest';
import type {Schema} from '../store/schema';

/** A phone set to the wrong day or time zone stays inside this. */
const MAX_AHEAD_MS = 2 * 86_400_000;

export type Version = Pick<
  Schema['records'],
  'updatedAt' | 'json' | 'stamps' | 'restamped'
>;

interface Side {
  record: WireRecord;
  updatedAt: EpochMs;
  stamps: Stamps;
}

const BLANKS = Object.fromEntries(
  TABLE_NAMES.map(table => [
    table,
    Object.fromEntries(Object.keys(TABLES[table]).map(name => [name, null])),
  ]),
);

function isWhole({table, record}: WireEntry): boolean {
  for (const name in BLANKS[table]) {
    if (record[name] === undefined) {
      return false;
    }
  }
  return true;
}

/** The record with null in each column that it leaves out. */
export const wholeJson = (entry: WireEntry): string =>
  JSON.stringify(
    isWhole(entry) ? entry.record : {...BLANKS[entry.table], ...entry.record},
  );

const sideOf = (
  record: WireRecord,
  updatedAt: EpochMs,
  stamps?: Stamps | null,
): Side => ({record, updatedAt, stamps: stamps ?? {[OTHER_PARTS]: updatedAt}});

/** Moves each stamp that is after `limit` to `updatedAt`. */
const capped = (side: Side, limit: EpochMs, updatedAt: EpochMs): Side => ({
  record: side.record,
  updatedAt,
  stamps: Object.fromEntries(
    Object.entries(side.stamps).map(([part, at]) => [
      part,
      at > limit ? updatedAt : at,
    ]),
  ),
});

/** Each part from the side that edited it last, or else has the greater JSON. `only` overrules that. */
function mergeParts(
  table: TableName,
  sides: Side[],
  only?: Side,
): Omit<Version, 'restamped'> {
  const ruling = only ? [only] : sides;
  const updatedAt = Math.max(...ruling.map(side => side.updatedAt));
  const others = Math.max(...ruling.map(side => side.stamps[OTHER_PARTS]));
  const stamps: Stamps = {[OTHER_PARTS]: others};
  const records = sides.map(side => side.record);
  const record = combine(table, records, (part, values) => {
    const [winner = {value: null, at: 0}] = sides
      .map((side, index) => ({
        value: values[index],
        rules: Number(side === only),
        at: side.stamps[part] ?? side.stamps[OTHER_PARTS],
      }))
      .filter(({value}) => value !== undefined)
      .sort(
        (a, b) =>
          b.rules - a.rules ||
          b.at - a.at ||
          (JSON.stringify(b.value) > JSON.stringify(a.value) ? 1 : -1),
      );
    if (winner.at !== others) {
      stamps[part] = winner.at;
    }
    return winner.value;
  });
  const named = Object.keys(stamps).sort();
  return {
    updatedAt,
    json: JSON.stringify({...record, updatedAt: new Date(updatedAt)}),
    stamps:
      named.length > 1 || others !== updatedAt
        ? JSON.stringify(stamps, named)
        : null,
  };
}

/**
 * The version to keep. This is the only place where two versions are compared: phones adopt the result.
 * `precedence` is from `compareClaims`. Two phones' holds on a session are never mixed: one is kept whole.
 */
export function merge(
  entry: WireEntry,
  json: string,
  stored: Version | undefined,
  precedence: number | null,
  now: EpochMs,
): Version {
  const updatedAt = Date.parse(entry.record.updatedAt as string);
  // A stamp years ahead would beat every edit until then, so it counts as made on arrival.
  const ahead = updatedAt > now + MAX_AHEAD_MS ? digest(json) : null;
  if (!stored && !ahead && !entry.stamps && isWhole(entry)) {
    return {updatedAt, json, stamps: null, restamped: null};
  }
  if (ahead && ahead === stored?.restamped) {
    return stored;
  }
  const sent = sideOf(entry.record, updatedAt, entry.stamps);
  const arrival = Math.max(now, (stored?.updatedAt ?? 0) + 1);
  const pushed = ahead
    ? capped(sent, now + MAX_AHEAD_MS, arrival)
    : capped(sent, updatedAt, updatedAt);
  const restamped = ahead ?? stored?.restamped ?? null;
  if (!stored) {
    return {...mergeParts(entry.table, [pushed]), restamped};
  }
  const held = sideOf(
    JSON.parse(stored.json),
    stored.updatedAt,
    JSON.parse(stored.stamps ?? 'null'),
  );
  const lead =
    precedence === null
      ? null
      : precedence ||
        pushed.updatedAt - held.updatedAt ||
        (json > stored.json ? 1 : -1);
  if (lead !== null && lead < 0) {
    return stored;
  }
  const sides = [pushed, held];
  return {
    ...mergeParts(entry.table, sides, lead === null ? undefined : pushed),
    restamped,
  };
}
