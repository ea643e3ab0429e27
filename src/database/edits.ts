import type {SqlDriver, Statement} from '../core/ports/storage';
import type {Change, EpochMs, Synced, TableName} from '../core/records/types';
import {applyEdit, OTHER_PARTS, type Values} from '../core/sync/parts';
import {WHOLE_TABLES} from '../core/sync/wire';
import {notesStatement, readNoted, withNotes, type Noted} from './recordNotes';
import type {Row} from './rows';
import {saveStatements} from './statements';

/** Android binds at most 999 values in a statement. */
const IDS_PER_READ = 900;

async function readHeld(
  driver: SqlDriver,
  changes: Change[],
): Promise<Map<string, Noted>> {
  const held = new Map<string, Noted>();
  for (const table of new Set(changes.map(change => change.table))) {
    const ids = changes
      .filter(change => change.table === table)
      .map(({record}) => record.id);
    while (ids.length && !WHOLE_TABLES.includes(table)) {
      const run = ids.splice(0, IDS_PER_READ);
      const rows = await driver.select<Row>(
        `SELECT ${table}.*, stamps, newer FROM ${table} ${withNotes(table)}
         WHERE id IN (${run.map(() => '?').join()})`,
        run,
      );
      for (const noted of readNoted(table, rows)) {
        held.set(`${table}/${noted.record.id}`, noted);
      }
    }
  }
  return held;
}

/** The record after the change, with the parts that changed stamped. */
function edit(table: TableName, held: Noted, change: Change, now: EpochMs) {
  const {record, changed} = applyEdit(
    table,
    held.record,
    change.from ?? held.record,
    // An editor says nothing of deletion, and so never undoes one.
    change.from ? change.record : {deleted: false, ...change.record},
  );
  const updatedAt = Math.max(Math.round(now), held.record.updatedAt + 1);
  const stamps = {[OTHER_PARTS]: held.record.updatedAt, ...held.stamps};
  const newer: Values = {...held.newer};
  for (const part of changed) {
    Object.assign(stamps, {[part]: updatedAt});
    delete newer[part];
  }
  const edited: Noted = {
    record: {...record, updatedAt} as Synced,
    stamps,
    newer: Object.keys(newer).length ? newer : null,
  };
  return {edited, isChanged: changed.length > 0};
}

/** Saves only what the changes alter, and notes which parts those are, so that other phones' edits survive. */
export async function editStatements(
  driver: SqlDriver,
  changes: Change[],
  now: EpochMs,
): Promise<Statement[]> {
  const records = await readHeld(driver, changes);
  return changes.flatMap(change => {
    const {table, record, from} = change;
    const key = `${table}/${record.id}`;
    const stored = records.get(key);
    if (WHOLE_TABLES.includes(table) || !(stored || from)) {
      return saveStatements(change, now);
    }
    // Defaults that the user left alone count as older than any choice made on another phone.
    const held = stored ?? {
      record: {deleted: false, ...from!, id: record.id, updatedAt: 0},
      stamps: null,
      newer: null,
    };
    const {edited, isChanged} = edit(table, held, change, now);
    if (stored && !isChanged) {
      return [];
    }
    records.set(key, edited);
    return [
      ...saveStatements(
        {table, record: edited.record} as unknown as Change,
        edited.record.updatedAt,
      ),
      notesStatement(table, record.id, edited),
    ];
  });
}
