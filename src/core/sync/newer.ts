import type {Column} from '../records/columns';
import {columnsOf, TABLE_NAMES, TABLES} from '../records/tables';
import type {TableName} from '../records/types';
import type {Values} from './parts';

const choicesOf = (column: Column): readonly unknown[] | null =>
  column.kind === 'list'
    ? choicesOf(column.item)
    : column.kind === 'choice'
      ? column.values
      : null;

const CHOICE_COLUMNS = Object.fromEntries(
  TABLE_NAMES.map(table => [
    table,
    columnsOf(table).filter(([, column]) => choicesOf(column)),
  ]),
);

export const isKnownTable = (table: string): table is TableName =>
  TABLE_NAMES.includes(table as TableName);

/**
 * Parts a pulled record into what this version can use, and the columns, choices and flags of a newer one.
 * The column's first choice stands in for one that is not known.
 */
export function splitNewer(
  table: TableName,
  record: Values,
): {known: Values; newer: Values | null} {
  let known = record;
  let newer: Values | null = null;
  for (const name in record) {
    if (!(name in TABLES[table])) {
      (newer ??= {})[name] = record[name];
    }
  }
  for (const [name, column] of CHOICE_COLUMNS[table]) {
    const choices = choicesOf(column)!;
    const isKnown = (choice: unknown): boolean =>
      choice === null || choice === undefined || choices.includes(choice);
    const value = record[name];
    if (Array.isArray(value) && !value.every(isKnown)) {
      (newer ??= {})[name] = value.filter(flag => !isKnown(flag));
      known = {...known, [name]: value.filter(isKnown)};
    } else if (!Array.isArray(value) && !isKnown(value)) {
      (newer ??= {})[name] = value;
      known = {...known, [name]: column.nullable ? null : choices[0]};
    }
  }
  return {known, newer};
}

/** The inverse of `splitNewer`. */
export function joinNewer<Known extends Values>(
  known: Known,
  newer: Values,
): Known {
  const joined: Values = {...known};
  for (const [name, value] of Object.entries(newer)) {
    const flags = known[name];
    joined[name] = Array.isArray(flags) ? flags.concat(value) : value;
  }
  return joined as Known;
}
