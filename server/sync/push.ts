import {randomBytes} from 'node:crypto';
import type {
  Session,
  TableName,
  TankAssignment,
} from '../../src/core/records/types';
import {claimOf, compareClaims} from '../../src/core/sync/claim';
import type {PushReply, WireEntry} from '../../src/core/sync/wire';
import type {Backend} from '../Backend';
import {idRule} from '../columnRules';
import {lockAccount} from '../store/openStore';
import type {Store} from '../store/schema';
import {
  afterOwnPush,
  findHead,
  laneOf,
  writeCursor,
  type Cursor,
  type Head,
} from './cursor';
import {jsonOf, merge, type Version} from './merge';
import {readEntry, type Entry} from './readEntry';

type Stored = Version & {tableName: TableName; id: string};

const keyOf = (table: TableName, id: string): string => `${table}/${id}`;

/** The session whose holder decides who may write this record. */
function sessionIdOf({table, record, claim}: Entry): string | undefined {
  if (table === 'tankAssignments' && claim) {
    return idRule.safeParse((record as TankAssignment).sessionId).data;
  }
  return table === 'sessions' ? record.id : undefined;
}

function precedenceOf(entry: Entry, stored: Map<string, Stored>): number {
  const sessionId = sessionIdOf(entry);
  const session = sessionId && stored.get(keyOf('sessions', sessionId));
  if (!session) {
    return 0;
  }
  const claim =
    entry.table === 'sessions'
      ? claimOf(entry.record as Session)
      : entry.claim!;
  return compareClaims(claim, claimOf(JSON.parse(session.json)));
}

async function readStored(
  store: Store,
  userId: string,
  entries: Entry[],
): Promise<Map<string, Stored>> {
  const ids = entries.flatMap(entry => [
    entry.record.id,
    sessionIdOf(entry) ?? entry.record.id,
  ]);
  const rows = ids.length
    ? await store
        .selectFrom('records')
        .select(['tableName', 'id', 'updatedAt', 'json', 'restamped'])
        .where('userId', '=', userId)
        .where('id', 'in', [...new Set(ids)])
        .execute()
    : [];
  return new Map(rows.map(row => [keyOf(row.tableName, row.id), row]));
}

async function write(
  store: Store,
  userId: string,
  before: Head,
  versions: Stored[],
): Promise<Head> {
  if (!versions.length) {
    return before;
  }
  await store
    .insertInto('records')
    .values(
      versions.map((version, index) => ({
        ...version,
        userId,
        lane: laneOf(version.tableName),
        seq: before.seq + index + 1,
      })),
    )
    .onConflict(conflict =>
      conflict.columns(['id', 'userId', 'tableName']).doUpdateSet(({ref}) => ({
        seq: ref('excluded.seq'),
        updatedAt: ref('excluded.updatedAt'),
        json: ref('excluded.json'),
        restamped: ref('excluded.restamped'),
      })),
    )
    .execute();
  const head = {
    seq: before.seq + versions.length,
    nonce: randomBytes(6).toString('base64url'),
  };
  await store
    .insertInto('pushes')
    .values({userId, ...head})
    .execute();
  return head;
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

  return backend.store.transaction().execute(async store => {
    // With one writer at a time `seq` is the commit order, so no pull can pass a record yet to commit.
    await lockAccount(store, userId);
    const before = await findHead(store, userId, cursor);
    const stored = await readStored(store, userId, entries);
    const changed = new Map<string, Stored>();
    const winners = new Map<string, WireEntry>();
    const now = backend.now();

    for (const entry of entries) {
      const {table, record} = entry;
      const key = keyOf(table, record.id);
      const json = jsonOf(entry);
      const held = changed.get(key) ?? stored.get(key);
      const kept = merge(entry, json, held, precedenceOf(entry, stored), now);
      if (kept !== held) {
        changed.set(key, {...kept, tableName: table, id: record.id});
      }
      if (kept.json === json) {
        winners.delete(key);
      } else {
        winners.set(key, {table, record: JSON.parse(kept.json)});
      }
    }

    const head = await write(store, userId, before, [...changed.values()]);
    return {
      cursor: writeCursor(afterOwnPush(cursor, before, head)),
      refused,
      winners: [...winners.values()],
    };
  });
}
