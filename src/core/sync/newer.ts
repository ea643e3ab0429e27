import type {Column} from '../records/columns';
import {TABLES} from '../records/tables';
import type {TableName} from '../records/types';
import type {Values} from './parts';

/**
 * Parts a pulled record into what this version can use, and the columns, choices and flags of a newer one.
 * The column's first choice stands in for one that is not known.
 */
export function splitNewer(
  table: TableName,
  record: Values,
): {known: Values; newer: Values} {
  const columns: Partial<Record<string, Column>> = TABLES[table];
  const known = {...record};
  const newer: Values = {};
  for (const name in record) {
    const [column, value] = [columns[name], record[name]];
    if (!column) {
      newer[name] = value;
    } else if (column.kind === 'choice' && value) {
      if (!column.values.includes(value as string)) {
        newer[name] = value;
        known[name] = column.nullable ? null : column.values[0];
      }
    } else if (column.kind === 'list' && column.item.kind === 'choice') {
      const [{values}, flags] = [column.item, (value ?? []) as string[]];
      if (flags.some(flag => !values.includes(flag))) {
        newer[name] = flags.filter(flag => !values.includes(flag));
        known[name] = flags.filter(flag => values.includes(flag));
      }
    }
  }
  return {known, newer};
}

/** The inverse of `splitNewer`. It changes `known`. */
export function joinNewer(known: Values, newer: Values): void {
  for (const name in newer) {
    const flags = known[name];
    known[name] = Array.isArray(flags)
      ? flags.concat(newer[name])
      : newer[name];
  }
}
