import type {SqlValue} from '../core/ports/storage';
import type {Column} from '../core/records/columns';
import {columnsOf} from '../core/records/tables';
import type {Records, TableName} from '../core/records/types';

export type Row = Record<string, SqlValue>;

const isJson = ({kind}: Column): boolean =>
  kind === 'list' || kind === 'object';

function toSqlValue(column: Column, value: unknown): SqlValue {
  if (column.kind === 'flag') {
    return value ? 1 : 0;
  }
  if (value === null || value === undefined) {
    return null;
  }
  return isJson(column) ? JSON.stringify(value) : (value as SqlValue);
}

export const rowOf = (
  columns: [string, Column][],
  record: object,
): SqlValue[] =>
  columns.map(([name, column]) => toSqlValue(column, (record as Row)[name]));

/** Turns whole rows of a table into its records. */
export function fromRows<T extends TableName>(
  table: T,
  rows: Row[],
): Records[T][] {
  const encoded = columnsOf(table).filter(
    ([, column]) => column.kind === 'flag' || isJson(column),
  );
  return rows.map(row => {
    const record: Record<string, unknown> = {...row};
    for (const [name, column] of encoded) {
      record[name] =
        column.kind === 'flag'
          ? row[name] === 1
          : JSON.parse(String(row[name]));
    }
    return record as unknown as Records[T];
  });
}
