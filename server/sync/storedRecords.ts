import {sql} from 'kysely';
import {randomBytes} from 'node:crypto';
import type {TableName} from '../../src/core/records/types';
import {Refusal} from '../Refusal';
import type {Store} from '../store/schema';
import {laneOf, type Head} from './cursor';
import type {Version} from './merge';

export type Stored = Version & {tableName: TableName; id: string};

/** Neither database reads the text to tell this. */
export const SIZE = sql<number>`octet_length(json)`;
const MAX_COMPARED_MIB = 6;

/** Bounds the stored text that one push may have read, compared and sent back. */
export function checkCompared(bytes: number): void {
  if (bytes > MAX_COMPARED_MIB * 1024 * 1024) {
    throw new Refusal(
      413,
      `The stored copies of these records come to over ${MAX_COMPARED_MIB} MiB. Send fewer at a time.`,
    );
  }
}

/** The account's records with these ids, in any table. */
export async function readRecords(
  store: Store,
  userId: string,
  ids: string[],
): Promise<Stored[]> {
  if (!ids.length) {
    return [];
  }
  const withIds = store
    .selectFrom('records')
    .where('userId', '=', userId)
    .where('id', 'in', ids);
  const {bytes} = await withIds
    .select(({fn}) => fn.sum<number | null>(SIZE).as('bytes'))
    .executeTakeFirstOrThrow();
  checkCompared(bytes ?? 0);
  return bytes
    ? withIds
        .select(['tableName', 'id', 'updatedAt', 'json', 'stamps', 'restamped'])
        .execute()
    : [];
}

/** Numbers the records on from `before`, and gives the account's new head. */
export async function writeRecords(
  store: Store,
  userId: string,
  before: Head,
  records: Stored[],
  replacing: boolean,
  storedBytes: number,
): Promise<Head> {
  if (!records.length) {
    return before;
  }
  // One parameter, as PostgreSQL takes as long to plan 8,000 as to store their rows.
  const page = JSON.stringify({
    ...records.map(({tableName, id, updatedAt, json, stamps, restamped}) => [
      tableName,
      id,
      laneOf(tableName),
      updatedAt,
      json,
      restamped,
      stamps,
    ]),
  });
  // Watching for conflicts slows every row, and nearly every page is all new.
  const onConflict = replacing
    ? `WHERE TRUE ON CONFLICT (id, "userId", "tableName") DO UPDATE SET seq = excluded.seq,
       "updatedAt" = excluded."updatedAt", json = excluded.json, restamped = excluded.restamped,
       stamps = excluded.stamps`
    : '';
  await sql`
    INSERT INTO records ("userId", seq, "tableName", id, lane, "updatedAt", json, restamped, stamps)
    SELECT ${userId}, CAST(key AS BIGINT) + ${before.seq + 1}, value ->> 0, value ->> 1,
      CAST(value ->> 2 AS INTEGER), CAST(value ->> 3 AS BIGINT), value ->> 4, value ->> 5, value ->> 6
    FROM jsonb_each(${page}) ${sql.raw(onConflict)}`.execute(store);
  const head = {
    seq: before.seq + records.length,
    nonce: randomBytes(6).toString('base64url'),
  };
  await store
    .insertInto('pushes')
    .values({userId, ...head, storedBytes})
    .execute();
  return head;
}
