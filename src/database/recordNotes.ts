import type {SqlDriver, SqlValue} from '../core/ports/storage';
import {columnsOf} from '../core/records/tables';
import type {Synced, TableName} from '../core/records/types';
import {joinNewer} from '../core/sync/newer';
import type {Stamps, Values} from '../core/sync/parts';
import {toWire, type WireEntry} from '../core/sync/wire';
import {fromRows, type Row} from './rows';
import {runsOf} from './statements';

/** What only backup needs to know of a record. Most records have neither part, and no row in `recordNotes`. */
interface Notes {
  stamps?: Stamps;
  /** What a newer version of the app wrote, and this one only passes on. */
  newer?: Values;
}

export type Noted = Notes & {record: Synced};
export type Reader = Pick<SqlDriver, 'select'>;

/** Records with their notes. `source` follows FROM, and joins the table to `recordNotes`. */
export async function selectNoted(
  reader: Reader,
  table: TableName,
  source: string,
  params: SqlValue[] = [],
): Promise<Noted[]> {
  const rows = await reader.select<Row>(
    `SELECT ${table}.*, stamps, newer FROM ${source}`,
    params,
  );
  return (fromRows(table, rows) as object[] as (Synced & Row)[]).map(
    ({stamps, newer, ...record}) => ({
      record,
      stamps: stamps ? JSON.parse(stamps as string) : undefined,
      newer: newer ? JSON.parse(newer as string) : undefined,
    }),
  );
}

export const joinNotes = (table: TableName): string =>
  `LEFT JOIN recordNotes ON notedTable = '${table}' AND notedId = id`;

/** By id, deleted ones too. */
export async function readNoted(
  reader: Reader,
  table: TableName,
  ids: string[],
): Promise<Map<string, Noted>> {
  const found = new Map<string, Noted>();
  for (const run of runsOf(ids, 1)) {
    const source = `${table} ${joinNotes(table)} WHERE id IN (${run.map(() => '?')})`;
    for (const noted of await selectNoted(reader, table, source, run)) {
      found.set(noted.record.id, noted);
    }
  }
  return found;
}

/** The records as they travel. */
export function entriesOf(table: TableName, records: Noted[]): WireEntry[] {
  const addedColumns = columnsOf(table).filter(([, column]) => column.added);
  return records.map(({stamps, newer = {}, ...noted}) => {
    const record = toWire(table, noted.record);
    for (const [name] of addedColumns) {
      // An upgrade left it empty, so it must not erase what another phone has put there.
      if (record[name] === null && !stamps?.[name]) {
        delete record[name];
      }
    }
    joinNewer(record, newer);
    return {table, record, stamps};
  });
}

const jsonOf = (values: object = {}): string | null =>
  Object.keys(values).length ? JSON.stringify(values) : null;

export const notesRow = (
  table: string,
  id: string,
  {stamps, newer}: Notes,
): SqlValue[] => [table, id, jsonOf(stamps), jsonOf(newer)];
