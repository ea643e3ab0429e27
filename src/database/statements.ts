import type {SqlValue, Statement} from '../core/ports/storage';
import {columnsOf} from '../core/records/tables';
import type {Change, EpochMs} from '../core/records/types';
import {rowOf} from './rows';

/** Under Android's 999, with room for a statement's own. */
const MAX_VARIABLES = 990;

/** As many items as one statement can bind, when each takes `width` variables. */
export function runsOf<Item>(items: Item[], width: number): Item[][] {
  const step = Math.floor(MAX_VARIABLES / width);
  return Array.from({length: Math.ceil(items.length / step)}, (_, run) =>
    items.slice(run * step, (run + 1) * step),
  );
}

/** One statement for each run of rows. `sql` is handed the VALUES list, which it must use last. */
export function overRows(
  rows: SqlValue[][],
  sql: (values: string) => string,
  leading: SqlValue[] = [],
): Statement[] {
  const width = rows[0]?.length ?? 1;
  const tuple = `(?${', ?'.repeat(width - 1)})`;
  return runsOf(rows, width).map(run => [
    sql(`VALUES ${tuple}${`, ${tuple}`.repeat(run.length - 1)}`),
    leading.concat(...run),
  ]);
}

/** Writes a record and marks it dirty. Its stamp passes the version it replaces, whatever the clock says. */
export function saveStatements(
  {table, record}: Change,
  now: EpochMs,
): Statement[] {
  const columns = columnsOf(table).filter(([name]) => name !== 'updatedAt');
  return [
    [
      `INSERT OR REPLACE INTO ${table} (updatedAt, ${columns.map(([name]) => name).join(', ')})
       VALUES (MAX(?, IFNULL((SELECT updatedAt + 1 FROM ${table} WHERE id = ?), 0))${', ?'.repeat(columns.length)})`,
      [Math.round(now), record.id, ...rowOf(columns, record)],
    ],
    [
      `INSERT OR REPLACE INTO syncMeta (tableName, recordId, dirty, lastSyncedAt)
       VALUES ('${table}', ?, 1, (SELECT lastSyncedAt FROM syncMeta WHERE tableName = '${table}' AND recordId = ?))`,
      [record.id, record.id],
    ],
  ];
}

/** Sets a value that stays on this phone; null removes it. */
export function localStateStatement(name: string, value: unknown): Statement {
  return value === null
    ? ['DELETE FROM localState WHERE name = ?', [name]]
    : [
        'INSERT OR REPLACE INTO localState (name, json) VALUES (?, ?)',
        [name, JSON.stringify(value)],
      ];
}
