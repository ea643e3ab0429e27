import type {Statement} from '../core/ports/storage';
import {TABLE_NAMES} from '../core/records/tables';
import type {Synced, TableName} from '../core/records/types';
import {joinNewer} from '../core/sync/newer';
import type {Stamps, Values} from '../core/sync/parts';
import {toWire, type WireEntry} from '../core/sync/wire';
import {addedColumns} from './migrations';
import {fromRows, type Row} from './rows';

/** What only backup needs to know of a record. Most records have neither part, and no row in `recordNotes`. */
export interface Notes {
  stamps: Stamps | null;
  /** What a newer version of the app wrote, and this one only passes on. */
  newer: Values | null;
}

export type Noted = Notes & {record: Synced};

const ADDED_COLUMNS = Object.fromEntries(
  TABLE_NAMES.map(table => [table, addedColumns(table)]),
);

export const withNotes = (table: TableName): string =>
  `LEFT JOIN recordNotes ON notedTable = '${table}' AND notedId = ${table}.id`;

/** `rows` are whole rows of the table, with `stamps` and `newer`. */
export function readNoted(table: TableName, rows: Row[]): Noted[] {
  return fromRows(table, rows).map(whole => {
    const {stamps, newer, ...record} = whole as object as Synced &
      Record<keyof Notes, string | null>;
    return {
      record,
      stamps: stamps && JSON.parse(stamps),
      newer: newer && JSON.parse(newer),
    };
  });
}

/** The record as it travels. */
export function entryOf(table: TableName, noted: Noted): WireEntry {
  const {stamps, newer} = noted;
  const record = toWire(table, noted.record);
  for (const name of ADDED_COLUMNS[table]) {
    // An upgrade left it empty, so it must not erase what another phone has put there.
    if (record[name] === null && !stamps?.[name]) {
      delete record[name];
    }
  }
  return {
    table,
    record: newer ? joinNewer(record, newer) : record,
    stamps: stamps ?? undefined,
  };
}

export const notesRow = (table: string, id: string, {stamps, newer}: Notes) => [
  table,
  id,
  stamps && JSON.stringify(stamps),
  newer && JSON.stringify(newer),
];

export const notesStatement = (
  table: string,
  id: string,
  notes: Notes,
): Statement => [
  'INSERT OR REPLACE INTO recordNotes VALUES (?, ?, ?, ?)',
  notesRow(table, id, notes),
];
