import type {EpochMs, TableName} from '../../src/core/records/types';
import {claimOf, compareClaims} from '../../src/core/sync/claim';
import type {PushReply, WireEntry} from '../../src/core/sync/wire';
import type {Backend} from '../Backend';
import {idRule} from '../columnRules';
import {lockAccount} from '../store/openStore';
import {afterOwnPush, findHead, writeCursor, type Cursor} from './cursor';
import {merge} from './merge';
import {readEntry} from './readEntry';
import {readRecords, writeRecords, type Stored} from './storedRecords';

const keyOf = (table: TableName, id: string): string => `${table}/${id}`;

/** The session whose holder decides who may write this record. */
function sessionIdOf({table, record, claim}: WireEntry): string | undefined {
  if (table === 'tankAssignments' && claim) {
    return idRule.safeParse(record.sessionId).data;
  }
  return table === 'sessions' ? record.id : undefined;
}

function precedenceOf(
  entry: WireEntry,
  json: string,
  stored: Map<string, Stored>,
): number {
  const sessionId = sessionIdOf(entry);
  const session = sessionId && stored.get(keyOf('sessions', sessionId));
  if (!session) {
    return 0;
  }
  const claim =
    entry.table === 'sessions' ? claimOf(JSON.parse(json)) : entry.claim!;
  return compareClaims(claim, claimOf(JSON.parse(session.json)));
}

/** What to write, and what to tell the phone that it must take in place of its own. */
function mergePage(
  entries: WireEntry[],
  rows: Stored[],
  now: EpochMs,
): {changed: Stored[]; winners: WireEntry[]} {
  const stored = new Map(rows.map(row => [keyOf(row.tableName, row.id), row]));
  const changed = new Map<string, Stored>();
  const winners = new Map<string, WireEntry>();
  for (const entry of entries) {
    const {table, record} = entry;
    const key = keyOf(table, record.id);
    const json = JSON.stringify(record);
    const held = changed.get(key) ?? stored.get(key);
    const precedence = precedenceOf(entry, json, stored);
    const kept = merge(record, json, held, precedence, now);
    if (kept !== held) {
      changed.set(key, {tableName: table, id: record.id, ...kept});
    }
    if (kept.json === json) {
      winners.delete(key);
    } else {
      winners.set(key, {table, record: JSON.parse(kept.json)});
    }
  }
  return {changed: [...changed.values()], winners: [...winners.values()]};
}

export async function push(
  backend: Backend,
  userId: string,
  cursor: Cursor,
  inputs: unknown[],
): Promise<PushReply> {
  const checked = inputs.map(readEntry);
  const entries = checked.filter(entry => typeof entry !== 'string');
  const refused = checked.flatMap((message, index) =>
    typeof message === 'string' ? [{index, message}] : [],
  );
  const ids = [
    ...entries.map(entry => entry.record.id),
    ...entries.map(sessionIdOf).filter(id => id !== undefined),
  ];

  return backend.store.transaction().execute(async store => {
    // With one writer at a time `seq` is the commit order, so no pull can pass a record yet to commit.
    await lockAccount(store, userId);
    const before = await findHead(store, userId, cursor);
    const rows = await readRecords(store, userId, ids);
    const {changed, winners} = mergePage(entries, rows, backend.now());
    const head = await writeRecords(
      store,
      userId,
      before,
      changed,
      rows.length > 0,
    );
    const next = afterOwnPush(cursor, before, head);
    return {
      cursor: writeCursor(next),
      refused,
      winners,
      more: next.read.some(last => last < head.seq),
    };
  });
}
