import {TABLE_NAMES} from '../core/records/tables';
import type {EpochMs, Session, TableName} from '../core/records/types';
import {claimOf, type Claim} from '../core/sync/claim';
import {PAGE_BYTES, type WireEntry} from '../core/sync/wire';
import type {Database} from './Database';
import {entryOf, readNoted, withNotes, type Noted} from './recordNotes';
import type {Row} from './rows';

/** One version of a record, and the entry that carries it to the server. */
export interface Outgoing {
  table: TableName;
  id: string;
  updatedAt: EpochMs;
  entry: WireEntry;
}

export interface Page {
  records: Outgoing[];
  /** More may be waiting. */
  full: boolean;
}

export type WaitingCounts = {[T in TableName]?: number};

interface RefusedRecord {
  table: TableName;
  id: string;
  name: string | null;
  message: string;
}

/** Left to itself, SQLite may walk every clean row of a season to find the dirty ones. */
const DIRTY = 'syncMeta INDEXED BY dirtyRecords';
export const REFUSED = 'syncMeta INDEXED BY refusedRecords';

export const ALL_BUT_SAMPLES = TABLE_NAMES.filter(table => table !== 'samples');

const dirtyIn = (tables: TableName[]): string =>
  `dirty = 1 AND tableName IN ('${tables.join("', '")}')`;

function outgoing(table: TableName, noted: Noted, claim?: Claim): Outgoing {
  const {id, updatedAt} = noted.record;
  return {table, id, updatedAt, entry: {...entryOf(table, noted), claim}};
}

async function dirtyRecords(
  database: Database,
  table: TableName,
  limit: number,
  afterId = '',
): Promise<Outgoing[]> {
  const rows = await database.select<Row>(
    `SELECT ${table}.*, stamps, newer FROM ${DIRTY} CROSS JOIN ${table} ON id = recordId ${withNotes(table)}
     WHERE ${dirtyIn([table])} AND recordId > ? AND refusal IS NULL
     ORDER BY recordId LIMIT CAST(? AS INTEGER)`,
    [afterId, limit],
  );
  return readNoted(table, rows).map(noted => outgoing(table, noted));
}

/** Read in one query with their sessions, so that no tank goes out under another phone's claim. */
async function dirtyTanks(
  database: Database,
  limit: number,
): Promise<Outgoing[]> {
  const table = 'tankAssignments';
  const rows = await database.select<Row>(
    `SELECT ${table}.*, stamps, newer, deviceId, state, flags, takeOvers FROM ${DIRTY}
     CROSS JOIN ${table} ON ${table}.id = recordId ${withNotes(table)}
     LEFT JOIN sessions ON sessions.id = sessionId
     WHERE ${dirtyIn([table])} AND refusal IS NULL LIMIT CAST(? AS INTEGER)`,
    [limit],
  );
  return rows.map(({deviceId, state, flags, takeOvers, ...row}) =>
    outgoing(
      table,
      readNoted(table, [row])[0],
      deviceId
        ? claimOf({
            deviceId,
            state,
            takeOvers,
            flags: JSON.parse(`${flags}`),
          } as Session)
        : undefined,
    ),
  );
}

/** The tables, from the first, as far as the next page reaches. */
async function tablesOfNextPage(
  database: Database,
  limit: number,
): Promise<TableName[]> {
  const counts = await countWhere(
    database,
    `${dirtyIn(ALL_BUT_SAMPLES)} AND refusal IS NULL`,
  );
  let room = limit;
  let reach = 0;
  ALL_BUT_SAMPLES.forEach((table, index) => {
    if (room > 0 && counts[table]) {
      room -= counts[table];
      reach = index + 1;
    }
  });
  return ALL_BUT_SAMPLES.slice(0, reach);
}

/** The next records to send, in backup order, leaving out samples. */
export async function nextRecords(
  database: Database,
  limit: number,
): Promise<Page> {
  let page: Outgoing[] = [];
  // Backwards, so that a session saved between two reads is never sent without its fills and weights.
  for (const table of (await tablesOfNextPage(database, limit)).reverse()) {
    const records = await (table === 'tankAssignments'
      ? dirtyTanks(database, limit)
      : dirtyRecords(database, table, limit));
    page = records.concat(page).slice(0, limit);
  }
  let bytes = 0;
  const fitting = page.findIndex(
    ({entry}) => (bytes += JSON.stringify(entry).length) > PAGE_BYTES,
  );
  return fitting < 0
    ? {records: page, full: page.length === limit}
    : {records: page.slice(0, fitting + 1), full: true};
}

export async function nextSamples(
  database: Database,
  limit: number,
  afterId: string,
): Promise<Page> {
  const records = await dirtyRecords(database, 'samples', limit, afterId);
  return {records, full: records.length === limit};
}

async function countWhere(
  database: Database,
  condition: string,
): Promise<WaitingCounts> {
  const rows = await database.select<{tableName: TableName; count: number}>(
    `SELECT tableName, COUNT(*) AS count FROM ${DIRTY} WHERE ${condition} GROUP BY tableName`,
  );
  return Object.fromEntries(rows.map(row => [row.tableName, row.count]));
}

/** Refused records are counted too: they are not backed up. */
export const countWaiting = (
  database: Database,
  tables = TABLE_NAMES,
): Promise<WaitingCounts> => countWhere(database, dirtyIn(tables));

export async function refusedRecords(
  database: Database,
  limit: number,
): Promise<RefusedRecord[]> {
  const rows = await database.select<Omit<RefusedRecord, 'name'>>(
    `SELECT tableName AS "table", recordId AS id, refusal AS message FROM ${REFUSED}
     WHERE dirty = 1 AND refusal IS NOT NULL LIMIT CAST(? AS INTEGER)`,
    [limit],
  );
  return Promise.all(
    rows.map(async row => {
      const record = await database.get(row.table, row.id);
      return {...row, name: record && 'name' in record ? record.name : null};
    }),
  );
}
