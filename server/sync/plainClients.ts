import type {TableName} from '../../src/core/records/types';
import type {WireEntry} from '../../src/core/sync/wire';
import type {Schema} from '../store/schema';

// A plain client is one that does not ask for `all`. The first release of the app is one, and a table or a flag
// that it does not know would stop it. These two lists are what it knows, and never change.
export const FIRST_TABLES: TableName[] = [
  'settings',
  'scales',
  'equipment',
  'fields',
  'products',
  'lots',
  'loadEvents',
  'tankAssignments',
  'sessions',
  'harvestRecords',
  'favourites',
  'samples',
];
const FIRST_FLAGS = [
  'scaleLost',
  'appClosed',
  'takenOver',
  'typedWeight',
  'estimatedEnd',
  'zeroMoved',
  'riseDeclined',
  'overdrawn',
  'partialArea',
];

const isFirstFlag = (flag: string): boolean => FIRST_FLAGS.includes(flag);

/** A stored record as a `WireEntry` in JSON. The stored text goes into it unparsed where it can. */
export function entryJson(
  row: Pick<Schema['records'], 'tableName' | 'json' | 'stamps'>,
  all: boolean,
): string {
  let {json} = row;
  if (!all && row.tableName === 'sessions') {
    const session = JSON.parse(json);
    json = JSON.stringify({
      ...session,
      flags: session.flags.filter(isFirstFlag),
    });
  }
  const stamps = all && row.stamps ? `,"stamps":${row.stamps}` : '';
  return `{"table":"${row.tableName}","record":${json}${stamps}}`;
}

/** A session with no stamps may have been edited on the first release. This gives it back the flags that were kept from it. */
export function withLaterFlags(entry: WireEntry, heldJson: string): WireEntry {
  if (entry.table !== 'sessions') {
    return entry;
  }
  const held: string[] = JSON.parse(heldJson).flags;
  const flags = new Set([
    ...(entry.record.flags as string[]),
    ...held.filter(flag => !isFirstFlag(flag)),
  ]);
  return {...entry, record: {...entry.record, flags: [...flags]}};
}
