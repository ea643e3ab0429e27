import type {EpochMs, Session, TableName} from '../../src/core/records/types';
import {claimOf, compareClaims} from '../../src/core/sync/claim';
import type {PushReply, WireEntry} from '../../src/core/sync/wire';
import type {Backend} from '../Backend';
import {idRule} from '../columnRules';
import {lockAccount} from '../store/openStore';
import {
  afterOwnPush,
  findHead,
  lanesBehind,
  takesAll,
  writeCursor,
  type Cursor,
} from './cursor';
import {merge, wholeJson} from './merge';
import {entryJson, withLaterFlags} from './plainClients';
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

/** How the sender's hold on the session compares with the stored one. Null if there are not two phones' holds. */
function precedenceOf(
  entry: WireEntry,
  stored: Map<string, Stored>,
): number | null {
  const sessionId = sessionIdOf(entry);
  const session = sessionId && stored.get(keyOf('sessions', sessionId));
  if (!session) {
    return null;
  }
  const held = claimOf(JSON.parse(session.json));
  const claim =
    entry.table === 'sessions'
      ? claimOf(entry.record as object as Session)
      : entry.claim!;
  return claim.deviceId === held.deviceId ? null : compareClaims(claim, held);
}

/** What to write, and what to tell the client that it must take in place of its own. */
function mergePage(
  entries: WireEntry[],
  rows: Stored[],
  all: boolean,
  now: EpochMs,
): {changed: Stored[]; winners: WireEntry[]} {
  const stored = new Map(rows.map(row => [keyOf(row.tableName, row.id), row]));
  const changed = new Map<string, Stored>();
  const winners = new Map<string, WireEntry>();
  for (const sent of entries) {
    const {table, record} = sent;
    const key = keyOf(table, record.id);
    const held = changed.get(key) ?? stored.get(key);
    const entry = all || !held ? sent : withLaterFlags(sent, held.json);
    const json = wholeJson(entry);
    const kept = {
      ...merge(entry, json, held, precedenceOf(entry, stored), now),
      tableName: table,
      id: record.id,
    };
    if (kept.json !== held?.json || kept.stamps !== held.stamps) {
      changed.set(key, kept);
    }
    if (kept.json === json) {
      winners.delete(key);
    } else {
      winners.set(key, JSON.parse(entryJson(kept, all)));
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
    const {changed, winners} = mergePage(
      entries,
      rows,
      takesAll(cursor),
      backend.now(),
    );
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
      more: lanesBehind(next, head).length > 0,
    };
  });
}
