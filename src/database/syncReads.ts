import {TABLE_NAMES} from '../core/records/tables';
import type {Session, Synced, TableName} from '../core/records/types';
import {claimOf, type Claim} from '../core/sync/claim';
import type {Database} from './Database';
import {fromRows, type Row} from './rows';

export interface Outgoing {
  table: TableName;
  record: Synced;
  claim?: Claim;
}

export type WaitingCounts = {[T in TableName]?: number};

export interface RefusedRecord {
  table: TableName;
  id: string;
  name: string | null;
  message: string;
}

/** Left to itself, SQLite may walk every clean row of a season to find the dirty ones. */
export const DIRTY = 'syncMeta INDEXED BY dirtyRecords';

async function dirtyRecords(
  database: Database,
  table: TableName,
  limit: number,
): Promise<Outgoing[]> {
  const rows = await database.select<Row>(
    `SELECT ${table}.* FROM ${DIRTY} CROSS JOIN ${table} ON id = recordId
     WHERE dirty = 1 AND tableName = '${table}' AND refusal IS NULL LIMIT CAST(? AS INTEGER)`,
    [limit],
  );
  return fromRows(table, rows).map(record => ({table, record}));
}

/** Read in one query with their sessions, so that no tank goes out under another phone's claim. */
async function dirtyTanks(
  database: Database,
  limit: number,
): Promise<Outgoing[]> {
  const rows = await database.select<Row>(
    `SELECT tank.*, deviceId, state, flags FROM ${DIRTY} CROSS JOIN tankAssignments tank ON tank.id = recordId
     LEFT JOIN sessions ON sessions.id = sessionId
     WHERE dirty = 1 AND tableName = 'tankAssignments' AND refusal IS NULL LIMIT CAST(? AS INTEGER)`,
    [limit],
  );
  return rows.map(({deviceId, state, flags, ...row}) => ({
    table: 'tankAssignments',
    record: fromRows('tankAssignments', [row])[0],
    ...(deviceId && {
      claim: claimOf({
        deviceId,
        state,
        flags: JSON.parse(String(flags)),
      } as Session),
    }),
  }));
}

/** The next records to send, in backup order. Samples travel alone, once nothing else waits. */
export async function nextPage(
  database: Database,
  limit: number,
): Promise<Outgoing[]> {
  let page: Outgoing[] = [];
  // Backwards, so that a session saved between two reads is never sent without its fills and weights.
  for (const table of [...TABLE_NAMES].reverse()) {
    if (table !== 'samples') {
      const records = await (table === 'tankAssignments'
        ? dirtyTanks(database, limit)
        : dirtyRecords(database, table, limit));
      page = records.concat(page).slice(0, limit);
    }
  }
  return page.length ? page : dirtyRecords(database, 'samples', limit);
}

/** Refused records are counted too: they are not backed up. */
export async function countWaiting(database: Database): Promise<WaitingCounts> {
  const rows = await database.select<{tableName: TableName; count: number}>(
    `SELECT tableName, COUNT(*) AS count FROM ${DIRTY} WHERE dirty = 1 GROUP BY tableName`,
  );
  return Object.fromEntries(rows.map(row => [row.tableName, row.count]));
}

export async function refusedRecords(
  database: Database,
  limit: number,
): Promise<RefusedRecord[]> {
  const rows = await database.select<Omit<RefusedRecord, 'name'>>(
    `SELECT tableName AS "table", recordId AS id, refusal AS message FROM ${DIRTY}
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
