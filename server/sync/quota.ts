import type {Backend} from '../Backend';
import type {Store} from '../store/schema';
import {PULL_ORDER, type Head} from './cursor';
import {SIZE, type Stored} from './storedRecords';

const DEFAULT_QUOTA_MB = 10_000;
/** About what a row takes beside its JSON: its keys, and their indexes. */
export const ROW_BYTES = 200;

export const bytesOf = ({json, stamps}: Stored): number =>
  ROW_BYTES + Buffer.byteLength(json) + (stamps?.length ?? 0);

/** Each push leaves the running total. It is added up only after a push by the first release, which left none. */
export async function storedBytesOf(
  store: Store,
  userId: string,
  head: Head,
): Promise<number> {
  const push = await store
    .selectFrom('pushes')
    .select('storedBytes')
    .where('userId', '=', userId)
    .where('seq', '=', head.seq)
    .executeTakeFirst();
  if (push?.storedBytes !== null) {
    return push?.storedBytes ?? 0;
  }
  const {bytes, count} = await store
    .selectFrom('records')
    .select(({fn}) => [
      fn.sum<number>(SIZE).as('bytes'),
      fn.countAll<number>().as('count'),
    ])
    .where('lane', 'in', PULL_ORDER)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  const storedBytes = bytes + count * ROW_BYTES;
  await store
    .updateTable('pushes')
    .set({storedBytes})
    .where('userId', '=', userId)
    .where('seq', '=', head.seq)
    .execute();
  return storedBytes;
}

export const whyFull = (
  {quotaMb = DEFAULT_QUOTA_MB}: Backend,
  storedBytes: number,
): string | null =>
  storedBytes < quotaMb * 1e6
    ? null
    : `this account's backup is full at ${quotaMb} MB, until whoever runs the server allows more`;
