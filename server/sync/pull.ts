import type {SelectQueryBuilder} from 'kysely';
import {PAGE_BYTES, type PullReply} from '../../src/core/sync/wire';
import type {Backend} from '../Backend';
import type {Schema, Store} from '../store/schema';
import {
  findHead,
  laneOf,
  lanesBehind,
  takesAll,
  writeCursor,
  type Cursor,
} from './cursor';
import {entryJson} from './plainClients';
import {SIZE} from './storedRecords';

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

/** How many of a lane's next records a page has bytes for. Only their sizes are read. */
async function countFitting(
  inOrder: ReturnType<typeof unread>,
  room: number,
  freeBytes: number,
): Promise<number> {
  const sizes = await inOrder.select(SIZE.as('bytes')).limit(room).execute();
  let left = freeBytes;
  return sizes.filter(({bytes}) => (left -= bytes) + bytes > 0).length;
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
    let freeBytes = PAGE_BYTES;
    let more = false;

    for (const lane of lanesBehind(cursor, head)) {
      const inOrder = unread(store, userId, cursor, lane).orderBy('seq');
      const free = limit - records.length;
      // A sample is always small.
      const room =
        lane === laneOf('samples')
          ? free
          : await countFitting(inOrder, free, freeBytes);
      const rows = await inOrder
        .select(['tableName', 'seq', 'json', 'stamps'])
        .limit(room + 1)
        .execute();
      for (const row of rows.slice(0, room)) {
        records.push(entryJson(row, takesAll(cursor)));
        freeBytes -= row.json.length;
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
      ...(takesAll(cursor) && {now: new Date(backend.now()).toISOString()}),
      ...(countRemaining && {
        remaining: more ? await countUnread(store, userId, next) : 0,
      }),
    };
    return `{"records":[${records.join()}],${JSON.stringify(rest).slice(1)}`;
  });
}
