import type {SelectQueryBuilder} from 'kysely';
import type {PullReply} from '../../src/core/sync/wire';
import type {Backend} from '../Backend';
import type {Schema, Store} from '../store/schema';
import {
  findHead,
  lanesBehind,
  takesAll,
  writeCursor,
  type Cursor,
} from './cursor';
import {entryJson} from './plainClients';

interface PullRequest {
  cursor: Cursor;
  limit: number;
  countRemaining: boolean;
}

function unread(
  store: Store,
  userId: string,
  {read}: Cursor,
  lane: number,
): SelectQueryBuilder<Schema, 'records', {}> {
  return store
    .selectFrom('records')
    .where('lane', '=', lane)
    .where('userId', '=', userId)
    .where('seq', '>', read[lane]);
}

async function countUnread(
  store: Store,
  userId: string,
  cursor: Cursor,
): Promise<number> {
  let total = 0;
  for (const lane of lanesBehind(cursor, cursor.head)) {
    const {count} = await unread(store, userId, cursor, lane)
      .select(({fn}) => fn.countAll<number>().as('count'))
      .executeTakeFirstOrThrow();
    total += count;
  }
  return total;
}

/** A `PullReply` as JSON. The stored text goes into it unparsed. */
export function pull(
  backend: Backend,
  userId: string,
  {cursor, limit, countRemaining}: PullRequest,
): Promise<string> {
  const snapshot = backend.store
    .transaction()
    .setIsolationLevel('repeatable read');
  return snapshot.execute(async store => {
    const head = await findHead(store, userId, cursor);
    const next = {...cursor, head, read: [...cursor.read]};
    const records: string[] = [];
    let more = false;

    for (const lane of lanesBehind(cursor, head)) {
      const room = limit - records.length;
      const rows = await unread(store, userId, cursor, lane)
        .select(['tableName', 'seq', 'json', 'stamps'])
        .orderBy('seq')
        .limit(room + 1)
        .execute();
      for (const row of rows.slice(0, room)) {
        records.push(entryJson(row, takesAll(cursor)));
      }
      more = rows.length > room;
      next.read[lane] = more ? rows[room].seq - 1 : head.seq;
      if (more) {
        break;
      }
    }

    const rest: Omit<PullReply, 'records'> = {
      cursor: writeCursor(next),
      more,
      ...(countRemaining && {
        remaining: more ? await countUnread(store, userId, next) : 0,
      }),
    };
    return `{"records":[${records.join()}],${JSON.stringify(rest).slice(1)}`;
  });
}
