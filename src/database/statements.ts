import type {Statement} from '../core/ports/storage';
import {columnsOf} from '../core/records/tables';
import type {Change, EpochMs} from '../core/records/types';
import {rowOf} from './rows';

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
