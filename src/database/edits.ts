import {groupBy} from '../core/collections';
import type {Statement} from '../core/ports/storage';
import type {Change, EpochMs, Synced} from '../core/records/types';
import {applyEdit, OTHER_PARTS} from '../core/sync/parts';
import {WHOLE_TABLES} from '../core/sync/wire';
import {notesRow, readNoted, type Noted, type Reader} from './recordNotes';
import {saveStatements} from './statements';

/** Applies the change to `held`, which has the stored records of its table. */
function edit(
  held: Map<string, Noted>,
  change: Change,
  now: EpochMs,
): Statement[] {
  const {table, from} = change;
  const {id} = change.record;
  const stored = held.get(id);
  if (WHOLE_TABLES.includes(table) || !(stored || from)) {
    return saveStatements(change, now);
  }
  // Defaults that the user left alone count as older than any choice made on another phone.
  const before = stored?.record ?? {deleted: false, ...from, id, updatedAt: 0};
  // An editor says nothing of deletion, and so never undoes one.
  const after = from ? change.record : {deleted: false, ...change.record};
  const {record, changed} = applyEdit(table, before, from ?? before, after);
  if (stored && !changed.length) {
    return [];
  }
  const updatedAt = Math.max(Math.round(now), before.updatedAt + 1);
  const stamps = {[OTHER_PARTS]: before.updatedAt, ...stored?.stamps};
  const newer = {...stored?.newer};
  for (const part of changed) {
    Object.assign(stamps, {[part]: updatedAt});
    delete newer[part];
  }
  const noted = {record: {...record, updatedAt} as Synced, stamps, newer};
  held.set(id, noted);
  return [
    ...saveStatements({table, record} as unknown as Change, updatedAt),
    [
      'INSERT OR REPLACE INTO recordNotes VALUES (?, ?, ?, ?)',
      notesRow(table, id, noted),
    ],
  ];
}

/** Saves only what the changes alter, and stamps those parts, so that other phones' edits survive. */
export async function editStatements(
  reader: Reader,
  changes: Change[],
  now: EpochMs,
): Promise<Statement[]> {
  const statements: Statement[][] = [];
  for (const [table, ofTable] of groupBy(changes, change => change.table)) {
    const ids = ofTable.map(({record}) => record.id);
    const held = await readNoted(
      reader,
      table,
      WHOLE_TABLES.includes(table) ? [] : ids,
    );
    statements.push(ofTable.flatMap(change => edit(held, change, now)));
  }
  return statements.flat();
}
