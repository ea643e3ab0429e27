import {groupBy} from '../core/collections';
import type {SqlValue, Statement} from '../core/ports/storage';
import {TABLE_NAMES} from '../core/records/tables';
import type {EpochMs, Session, TableName} from '../core/records/types';
import {claimOf} from '../core/sync/claim';
import {PAGE_BYTES, type PushReply, type WireEntry} from '../core/sync/wire';
import type {Database} from './Database';
import {entriesOf, joinNotes, readNoted, selectNoted} from './recordNotes';
import {overRows} from './statements';

export interface Page {
  entries: WireEntry[];
  /** More may be waiting. */
  full: boolean;
}

export type WaitingCounts = {[T in TableName]?: number};

/** Left to itself, SQLite may walk every clean row of a season to find the dirty ones. */
const DIRTY = 'syncMeta INDEXED BY dirtyRecords';
const REFUSED = 'syncMeta INDEXED BY refusedRecords';
const IS_REFUSED = 'dirty = 1 AND refusal IS NOT NULL';
const ROWS_PER_TRANSACTION = 5000;

const ALL_BUT_SAMPLES = TABLE_NAMES.filter(table => table !== 'samples');

/** Refused records are counted too: they are not backed up. */
export async function countWaiting(
  database: Database,
  tables = TABLE_NAMES,
): Promise<WaitingCounts> {
  const rows = await database.select<{tableName: TableName; count: number}>(
    `SELECT tableName, COUNT(*) AS count FROM ${DIRTY}
     WHERE dirty = 1 AND tableName IN ('${tables.join("', '")}') GROUP BY tableName`,
  );
  return Object.fromEntries(rows.map(row => [row.tableName, row.count]));
}

/** The next records to send from one table. */
export async function nextOf(
  database: Database,
  table: TableName,
  limit: number,
  afterId = '',
): Promise<Page> {
  const source = `${DIRTY} CROSS JOIN ${table} ON id = recordId ${joinNotes(table)}
    WHERE dirty = 1 AND tableName = '${table}' AND recordId > ? AND refusal IS NULL
    ORDER BY recordId LIMIT CAST(? AS INTEGER)`;
  const dirty = await selectNoted(database, table, source, [afterId, limit]);
  const entries = entriesOf(table, dirty);
  if (table === 'tankAssignments') {
    const ids = entries.map(({record}) => record.sessionId as string);
    const sessions = await readNoted(database, 'sessions', [...new Set(ids)]);
    entries.forEach((entry, index) => {
      const session = sessions.get(ids[index])?.record;
      entry.claim = session && claimOf(session as Session);
    });
  }
  return {entries, full: entries.length === limit};
}

/**
 * The next records to send, in backup order, leaving out samples. Nothing is written meanwhile, so that
 * no session goes without its fills and weights, and no tank under another phone's claim.
 */
export const nextRecords = (database: Database, limit: number): Promise<Page> =>
  database.inTurn(async () => {
    const counts = await countWaiting(database, ALL_BUT_SAMPLES);
    const entries: WireEntry[] = [];
    let bytes = 0;
    for (const table of ALL_BUT_SAMPLES.filter(each => counts[each])) {
      const page = await nextOf(database, table, limit - entries.length);
      for (const entry of page.entries) {
        entries.push(entry);
        bytes += JSON.stringify(entry).length;
        if (bytes > PAGE_BYTES || entries.length === limit) {
          return {entries, full: true};
        }
      }
    }
    return {entries, full: false};
  });

/** Sets syncMeta for the records that are still as they were sent. One edited since then stays dirty. */
const markSent = (
  sent: WireEntry[],
  assignments: string,
  value: SqlValue,
): Statement[] =>
  [...groupBy(sent, entry => entry.table)].flatMap(([table, entries]) =>
    overRows(
      entries.map(({record}) => [record.id, Date.parse(`${record.updatedAt}`)]),
      values =>
        `UPDATE syncMeta SET ${assignments} WHERE tableName = '${table}' AND recordId IN (
           WITH sent (id, updatedAt) AS (${values})
           SELECT id FROM sent CROSS JOIN ${table} USING (id, updatedAt))`,
      [value],
    ),
  );

/** Notes the server's answer to each record. */
export function answerStatements(
  sent: WireEntry[],
  refused: PushReply['refused'],
  now: EpochMs,
): Statement[] {
  const refusedAt = new Set(refused.map(({index}) => index));
  const accepted = sent.filter((_, index) => !refusedAt.has(index));
  return markSent(accepted, 'dirty = 0, lastSyncedAt = ?', now).concat(
    ...refused.map(({index, message}) =>
      markSent([sent[index]], 'refusal = ?', message),
    ),
  );
}

interface RefusedRecord {
  table: TableName;
  id: string;
  name?: string;
  message: string;
}

export async function refusedRecords(
  database: Database,
  limit: number,
): Promise<RefusedRecord[]> {
  const rows = await database.select<RefusedRecord>(
    `SELECT tableName AS "table", recordId AS id, refusal AS message FROM ${REFUSED}
     WHERE ${IS_REFUSED} LIMIT CAST(? AS INTEGER)`,
    [limit],
  );
  return Promise.all(
    rows.map(async row => {
      const record = await database.get(row.table, row.id);
      return record && 'name' in record ? {...row, name: record.name} : row;
    }),
  );
}

export const retryRefused = (database: Database): Promise<void> =>
  database.commit(
    [[`UPDATE ${REFUSED} SET refusal = NULL WHERE ${IS_REFUSED}`, []]],
    {tables: ['syncMeta'], origin: 'sync'},
  );

/** Marks every record for backup, in transactions short enough for weighing to go on between them. */
export async function markAllDirty(database: Database): Promise<void> {
  for (const table of TABLE_NAMES) {
    const rest = `tableName = '${table}' AND recordId > ?`;
    let after: string | null = '';
    while (after !== null) {
      const [{last}]: {last: string | null}[] = await database.select(
        `SELECT MAX(recordId) AS last FROM
         (SELECT recordId FROM syncMeta WHERE ${rest} ORDER BY recordId LIMIT ${ROWS_PER_TRANSACTION})`,
        [after],
      );
      const mark = `UPDATE syncMeta SET dirty = 1 WHERE ${rest} AND recordId <= ?`;
      await database.commit([[mark, [after, last]]], {
        tables: last === null ? ['syncMeta'] : [],
        origin: 'sync',
      });
      after = last;
    }
  }
}
