import type {SqlDriver, Statement} from '../core/ports/storage';
import {columnsOf, TABLE_NAMES, TABLES} from '../core/records/tables';
import type {TableName} from '../core/records/types';
import {joinNewer, splitNewer} from '../core/sync/newer';
import {fromWire, toWire} from '../core/sync/wire';
import {readNoted} from './recordNotes';
import {rowOf, type Row} from './rows';
import {localStateStatement} from './statements';

const TAKEN_UP_FOR = 'backup.tables';

async function takeUpTable(
  driver: SqlDriver,
  table: TableName,
): Promise<Statement[]> {
  const rows = await driver.select<Row>(
    `SELECT ${table}.*, stamps, newer FROM recordNotes LEFT JOIN ${table} ON id = notedId
     WHERE notedTable = '${table}' AND newer IS NOT NULL`,
    [],
  );
  const columns = columnsOf(table);
  return readNoted(table, rows).flatMap((noted): Statement[] => {
    const whole = joinNewer(toWire(table, noted.record), noted.newer!);
    const {known, newer} = splitNewer(table, whole);
    return [
      [
        `INSERT OR REPLACE INTO ${table} (${columns.map(([name]) => name).join()})
         VALUES (${columns.map(() => '?').join()})`,
        rowOf(columns, fromWire(table, known)),
      ],
      [
        `INSERT OR IGNORE INTO syncMeta (tableName, recordId, dirty) VALUES ('${table}', ?, 0)`,
        [whole.id],
      ],
      [
        `UPDATE recordNotes SET newer = ? WHERE notedTable = '${table}' AND notedId = ?`,
        [newer && JSON.stringify(newer), whole.id],
      ],
    ];
  });
}

/** After an upgrade, puts what was kept for a newer version where this one reads it. */
export async function takeUpNewer(driver: SqlDriver): Promise<void> {
  const [{due}] = await driver.select<{due: number}>(
    `SELECT EXISTS (SELECT 1 FROM recordNotes WHERE newer IS NOT NULL)
       AND NOT EXISTS (SELECT 1 FROM localState WHERE name = ? AND json = ?) AS due`,
    [TAKEN_UP_FOR, JSON.stringify(TABLES)],
  );
  if (due) {
    for (const table of TABLE_NAMES) {
      await driver.batch(await takeUpTable(driver, table));
    }
    await driver.batch([localStateStatement(TAKEN_UP_FOR, TABLES)]);
  }
}
