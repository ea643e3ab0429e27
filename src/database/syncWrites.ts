import type {SqlValue, Statement} from '../core/ports/storage';
import {columnsOf, TABLE_NAMES} from '../core/records/tables';
import type {EpochMs, TableName} from '../core/records/types';
import {isKnownTable, splitNewer} from '../core/sync/newer';
import {fromWire, WHOLE_TABLES, type WireEntry} from '../core/sync/wire';
import type {Database} from './Database';
import {notesRow, notesStatement} from './recordNotes';
import {rowOf} from './rows';
import {REFUSED, type Outgoing} from './syncReads';

/** Under Android's 999, with room for a statement's own. */
const MAX_VARIABLES = 990;
const ROWS_PER_TRANSACTION = 5000;

/** One statement for each run of rows that fits. `sql` is handed the VALUES list, which it must use last. */
export function overRows(
  rows: SqlValue[][],
  sql: (values: string) => string,
  leading: SqlValue[] = [],
): Statement[] {
  const width = rows[0]?.length ?? 1;
  const tuple = `(?${', ?'.repeat(width - 1)})`;
  const step = Math.floor(MAX_VARIABLES / width);
  const statements: Statement[] = [];
  for (let from = 0; from < rows.length; from += step) {
    const run = rows.slice(from, from + step);
    statements.push([
      sql(`VALUES ${tuple}${`, ${tuple}`.repeat(run.length - 1)}`),
      leading.concat(...run),
    ]);
  }
  return statements;
}

function byTable<Entry extends {table: TableName}>(
  entries: Entry[],
): [TableName, Entry[]][] {
  return [...new Set(entries.map(entry => entry.table))].map(table => [
    table,
    entries.filter(entry => entry.table === table),
  ]);
}

/** Sets syncMeta for the records that are still as they were sent. One edited since then stays dirty. */
function markSent(
  table: TableName,
  records: Outgoing[],
  assignments: string,
  value: SqlValue,
): Statement[] {
  return overRows(
    records.map(({id, updatedAt}) => [id, updatedAt]),
    values =>
      `UPDATE syncMeta SET ${assignments} WHERE tableName = '${table}' AND recordId IN (
         WITH sent (id, updatedAt) AS (${values})
         SELECT id FROM sent CROSS JOIN ${table} USING (id, updatedAt))`,
    [value],
  );
}

export const acknowledgeStatements = (
  sent: Outgoing[],
  now: EpochMs,
): Statement[] =>
  byTable(sent).flatMap(([table, entries]) =>
    markSent(table, entries, 'dirty = 0, lastSyncedAt = ?', now),
  );

export const refuseStatements = (
  sent: Outgoing,
  message: string,
): Statement[] => markSent(sent.table, [sent], 'refusal = ?', message);

function adoptInto(
  table: TableName,
  entries: WireEntry[],
  now: EpochMs,
): Statement[] {
  const columns = columnsOf(table);
  const names = columns.map(([name]) => name).join(', ');
  const notDirty = `NOT EXISTS (SELECT 1 FROM syncMeta
    WHERE tableName = '${table}' AND recordId = page.id AND dirty = 1)`;
  const notes: SqlValue[][] = [];
  const rows = entries.map(({record, stamps = null}) => {
    const {known, newer} = splitNewer(table, record);
    if (newer || stamps || !WHOLE_TABLES.includes(table)) {
      notes.push(notesRow(table, record.id, {stamps, newer}));
    }
    return rowOf(columns, fromWire(table, known));
  });
  return [
    ...overRows(
      rows,
      values =>
        `INSERT OR REPLACE INTO ${table} (${names}) WITH page (${names}) AS (${values})
         SELECT * FROM page WHERE ${notDirty}`,
    ),
    ...overRows(
      notes,
      values =>
        `INSERT OR REPLACE INTO recordNotes WITH page (name, id, stamps, newer) AS (${values})
         SELECT * FROM page WHERE ${notDirty}`,
    ),
    ...overRows(
      entries.map(({record}) => [record.id, now]),
      values =>
        `INSERT OR REPLACE INTO syncMeta (tableName, recordId, dirty, lastSyncedAt)
         WITH page (id, at) AS (${values}) SELECT '${table}', id, 0, at FROM page WHERE ${notDirty}`,
    ),
  ];
}

/** Takes the server's versions, except over a dirty record: its own push will settle that one. */
export const adoptStatements = (
  entries: WireEntry[],
  now: EpochMs,
): Statement[] =>
  byTable(entries).flatMap(([table, ofTable]) =>
    isKnownTable(table)
      ? adoptInto(table, ofTable, now)
      : ofTable.map(({record, stamps = null}) =>
          notesStatement(table, record.id, {stamps, newer: record}),
        ),
  );

export const RETRY_REFUSED: Statement = [
  `UPDATE ${REFUSED} SET refusal = NULL WHERE dirty = 1 AND refusal IS NOT NULL`,
  [],
];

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
      await database.commit(
        [
          [
            `UPDATE syncMeta SET dirty = 1 WHERE ${rest} AND recordId <= ?`,
            [after, last],
          ],
        ],
        {tables: last === null ? ['syncMeta'] : [], origin: 'sync'},
      );
      after = last;
    }
  }
}
