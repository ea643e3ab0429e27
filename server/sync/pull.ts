import type {SelectQueryBuilder} from 'kysely';
import type {PullReply} from '../../src/core/sync/wire';
import type {Backend} from '../Backend';
import type {Schema, Store} from '../store/schema';
import {findHead, LANES, writeCursor, type Cursor} from './cursor';

interface PullRequest {
  cursor: Cursor;
  limit: number;
  countRemaining: boolean;
}

function unread(
  store: Store,
  userId: string,
  {read, own}: Cursor,
  lane: number,
): SelectQueryBuilder<Schema, 'records', {}> {
  return store
    .selectFrom('records')
    .where('lane', '=', lane)
    .where('userId', '=', userId)
    .where('seq', '>', read[lane])
    .where(row =>
      row.and(
        own.map(({after, upTo}) =>
          row.not(row.between('seq', after + 1, upTo)),
        ),
      ),
    );
}

async function countUnread(
  store: Store,
  userId: string,
  cursor: Cursor,
): Promise<number> {
  let total = 0;
  for (const lane of LANES) {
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

    for (const lane of LANES.filter(each => cursor.read[each] < head.seq)) {
      const room = limit - records.length;
      const rows = await unread(store, userId, cursor, lane)
        .select(['tableName', 'seq', 'json'])
        .orderBy('seq')
        .limit(room + 1)
        .execute();
      for (const {tableName, json} of rows.slice(0, room)) {
        records.push(`{"table":"${tableName}","record":${json}}`);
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
