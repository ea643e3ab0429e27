import {groupBy} from '../core/collections';
import type {SqlDriver, SqlValue, Statement} from '../core/ports/storage';
import {columnsOf, TABLE_NAMES, TABLES} from '../core/records/tables';
import type {EpochMs, TableName} from '../core/records/types';
import {splitNewer} from '../core/sync/newer';
import {fromWire, WHOLE_TABLES, type WireEntry} from '../core/sync/wire';
import {entriesOf, notesRow, selectNoted} from './recordNotes';
import {rowOf} from './rows';
import {localStateStatement, overRows} from './statements';

const TAKEN_UP_FOR = 'backup.tables';

/** Stores the records and their notes wherever `condition` holds for `page.id`. */
function storeStatements(
  table: TableName,
  entries: WireEntry[],
  condition: string,
): Statement[] {
  const columns = columnsOf(table);
  const names = columns.map(([name]) => name).join();
  const notes: SqlValue[][] = [];
  const rows = entries.map(({record, stamps}) => {
    const {known, newer} = splitNewer(table, record);
    if (stamps || Object.keys(newer).length || !WHOLE_TABLES.includes(table)) {
      notes.push(notesRow(table, record.id, {stamps, newer}));
    }
    return rowOf(columns, fromWire(table, known));
  });
  const replace = (into: string, page: string) => (values: string) =>
    `INSERT OR REPLACE INTO ${into} WITH page (${page}) AS (${values}) SELECT * FROM page WHERE ${condition}`;
  return [
    ...overRows(rows, replace(`${table} (${names})`, names)),
    ...overRows(notes, replace('recordNotes', 'name, id, stamps, newer')),
  ];
}

/** Takes the server's versions, except over a dirty record: its own push will settle that one. */
export const adoptStatements = (all: WireEntry[], now: EpochMs): Statement[] =>
  [...groupBy(all, entry => entry.table)].flatMap(([table, entries]) => {
    if (!TABLE_NAMES.includes(table)) {
      return overRows(
        entries.map(({record, stamps}) =>
          notesRow(table, record.id, {stamps, newer: record}),
        ),
        values => `INSERT OR REPLACE INTO recordNotes ${values}`,
      );
    }
    const notDirty = `NOT EXISTS (SELECT 1 FROM syncMeta
      WHERE tableName = '${table}' AND recordId = page.id AND dirty = 1)`;
    return [
      ...storeStatements(table, entries, notDirty),
      ...overRows(
        entries.map(({record}) => [record.id, now]),
        values =>
          `INSERT OR REPLACE INTO syncMeta (tableName, recordId, dirty, lastSyncedAt)
           WITH page (id, at) AS (${values}) SELECT '${table}', id, 0, at FROM page WHERE ${notDirty}`,
      ),
    ];
  });

/** After an upgrade, puts what was kept for a newer version where this one reads it. */
export async function takeUpNewer(driver: SqlDriver): Promise<void> {
  const [{due}] = await driver.select<{due: number}>(
    `SELECT EXISTS (SELECT 1 FROM recordNotes WHERE newer IS NOT NULL)
       AND NOT EXISTS (SELECT 1 FROM localState WHERE name = ? AND json = ?) AS due`,
    [TAKEN_UP_FOR, JSON.stringify(TABLES)],
  );
  if (!due) {
    return;
  }
  for (const table of TABLE_NAMES) {
    const isKept = `notedTable = '${table}' AND newer IS NOT NULL`;
    const source = `recordNotes LEFT JOIN ${table} ON id = notedId WHERE ${isKept}`;
    const kept = entriesOf(table, await selectNoted(driver, table, source));
    await driver.batch([
      [
        `INSERT OR IGNORE INTO syncMeta (tableName, recordId, dirty)
        SELECT notedTable, notedId, 0 FROM recordNotes WHERE ${isKept}`,
        [],
      ],
      [`DELETE FROM recordNotes WHERE ${isKept}`, []],
      ...storeStatements(table, kept, '1'),
    ]);
  }
  await driver.batch([localStateStatement(TAKEN_UP_FOR, TABLES)]);
}
