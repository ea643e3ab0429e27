import type {EpochMs, Session, TableName} from '../../src/core/records/types';
import {claimOf, type Claim} from '../../src/core/sync/claim';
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
import {pacedMap} from './paced';
import {entryJson, withLaterFlags} from './plainClients';
import {bytesOf, ROW_BYTES, storedBytesOf, whyFull} from './quota';
import {readEntry} from './readEntry';
import {
  checkCompared,
  readRecords,
  writeRecords,
  type Stored,
} from './storedRecords';

const keyOf = (table: TableName, id: string): string => `${table}/${id}`;

/** The session whose holder decides who may write this record. */
function sessionIdOf({table, record, claim}: WireEntry): string | undefined {
  if (table === 'tankAssignments' && claim) {
    return idRule.safeParse(record.sessionId).data;
  }
  return table === 'sessions' ? record.id : undefined;
}

const strength = ({finished, takenOver}: Claim): number =>
  (finished ? 2 : 0) + (takenOver ? 1 : 0);

/**
 * Above 0 when `a` is the stronger, below when `b` is, and 0 when time must decide. A phone that was taken
 * over out of range goes on stamping its copy, so between two phones the later stamp proves nothing.
 */
const compareClaims = (a: Claim, b: Claim): number =>
  (a.takeOvers ?? NaN) - (b.takeOvers ?? NaN) || strength(a) - strength(b);

/** How the sender's hold on a session compares with the stored one. Null if they are one phone's. */
function precedenceOf(entry: WireEntry, session: Stored): number | null {
  const held = claimOf(JSON.parse(session.json));
  const claim =
    entry.table === 'sessions'
      ? claimOf(entry.record as object as Session)
      : entry.claim!;
  return claim.deviceId === held.deviceId ? null : compareClaims(claim, held);
}

/** What to write, how much that adds, and what the client must take in place of its own. */
async function mergePage(
  entries: WireEntry[],
  rows: Stored[],
  now: EpochMs,
): Promise<{changed: Stored[]; addedBytes: number; winners: Stored[]}> {
  const stored = new Map(rows.map(row => [keyOf(row.tableName, row.id), row]));
  const changed = new Map<string, Stored>();
  const winners = new Map<string, Stored>();
  let comparedBytes = 0;
  let addedBytes = 0;
  await pacedMap(entries, sent => {
    const {table, record} = sent;
    const key = keyOf(table, record.id);
    const held = changed.get(key) ?? stored.get(key);
    const sessionId = sessionIdOf(sent);
    const session = sessionId && stored.get(keyOf('sessions', sessionId));
    comparedBytes += Math.max(
      held?.json.length ?? 0,
      session ? session.json.length : 0,
    );
    checkCompared(comparedBytes);
    const entry = sent.stamps || !held ? sent : withLaterFlags(sent, held.json);
    const json = wholeJson(entry);
    const precedence = session ? precedenceOf(entry, session) : null;
    const kept = {
      tableName: table,
      id: record.id,
      ...merge(entry, json, held, precedence, now),
    };
    if (kept.json !== held?.json || kept.stamps !== held.stamps) {
      changed.set(key, kept);
      addedBytes += bytesOf(kept) - (held ? bytesOf(held) : 0);
    }
    if (kept.json === json) {
      winners.delete(key);
    } else {
      winners.set(key, kept);
    }
  });
  return {
    changed: [...changed.values()],
    addedBytes,
    winners: [...winners.values()],
  };
}

/** A `PushReply` as JSON. Merging is slow, so it holds no lock, and starts again if another process wrote meanwhile. */
export async function push(
  backend: Backend,
  userId: string,
  cursor: Cursor,
  inputs: unknown[],
): Promise<string> {
  const {store} = backend;
  const all = takesAll(cursor);
  const before = await findHead(store, userId, cursor);
  const storedBytes = await storedBytesOf(store, userId, before);
  // Each record is refused, and not the call, so that a phone goes on to pull.
  const full = whyFull(backend, storedBytes);
  const checked = await pacedMap(inputs, input => full ?? readEntry(input));
  const entries = checked.filter(entry => typeof entry !== 'string');
  const rows = await readRecords(store, userId, [
    ...entries.map(entry => entry.record.id),
    ...entries.map(sessionIdOf).filter(id => id !== undefined),
  ]);
  const {changed, addedBytes, winners} = await mergePage(
    entries,
    rows,
    backend.now(),
  );

  const head = await store.transaction().execute(async transaction => {
    // With one writer at a time `seq` is the commit order, so no pull can pass a record yet to commit.
    await lockAccount(transaction, userId);
    const {seq} = await findHead(transaction, userId, cursor);
    return seq === before.seq
      ? writeRecords(
          transaction,
          userId,
          before,
          changed,
          rows.length > 0,
          storedBytes + addedBytes + ROW_BYTES,
        )
      : null;
  });
  if (!head) {
    return push(backend, userId, cursor, inputs);
  }
  const next = afterOwnPush(cursor, before, head);
  const rest: Omit<PushReply, 'winners'> = {
    cursor: writeCursor(next),
    refused: checked.flatMap((message, index) =>
      typeof message === 'string' ? [{index, message}] : [],
    ),
    more: lanesBehind(next, head).length > 0,
    ...(all && {now: new Date(backend.now()).toISOString()}),
  };
  const taken = await pacedMap(winners, row => entryJson(row, all));
  return `{"winners":[${taken}],${JSON.stringify(rest).slice(1)}`;
}
