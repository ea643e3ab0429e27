import {z} from 'zod';
import type {TableName} from '../../src/core/records/types';
import {Refusal} from '../Refusal';
import type {Store} from '../store/schema';

/** A pull empties each lane before the next: a session comes after its fills and weights, and samples last. */
export const LANES = [0, 1, 2];
const LATE_LANES: {[T in TableName]?: number} = {sessions: 1, samples: 2};
export const laneOf = (table: TableName): number => LATE_LANES[table] ?? 0;

/** Forgetting a range only costs its phone a download. */
const MAX_OWN_RANGES = 16;

const seq = z.int().min(0);
const cursorRule = z.object({
  /** The account's newest push when the cursor was issued. */
  head: z.object({seq, nonce: z.string().max(32)}),
  /** For each lane, the last `seq` that the phone has. */
  read: z.array(seq).length(LANES.length),
  /** Ranges of `seq` beyond those, which the phone pushed itself. */
  own: z.array(z.object({after: seq, upTo: seq})).max(MAX_OWN_RANGES),
});

export type Cursor = z.infer<typeof cursorRule>;
export type Head = Cursor['head'];

const START: Cursor = {
  head: {seq: 0, nonce: ''},
  read: LANES.map(() => 0),
  own: [],
};

export function readCursor(text = ''): Cursor {
  try {
    return text
      ? cursorRule.parse(JSON.parse(Buffer.from(text, 'base64url').toString()))
      : START;
  } catch {
    throw new Refusal(400, 'That cursor is not one that this server issued.');
  }
}

export function writeCursor({head, read, own}: Cursor): string {
  const ahead = own.filter(({upTo}) => upTo > Math.min(...read));
  return Buffer.from(
    JSON.stringify({head, read, own: ahead.slice(-MAX_OWN_RANGES)}),
  ).toString('base64url');
}

/** Moves a cursor over its phone's own push, which took the account from `before` to `head`. */
export function afterOwnPush(cursor: Cursor, before: Head, head: Head): Cursor {
  const adjoining = cursor.own.find(({upTo}) => upTo === before.seq);
  return {
    head,
    read: cursor.read.map(last => (last === before.seq ? head.seq : last)),
    own: [
      ...cursor.own.filter(range => range !== adjoining),
      {after: adjoining?.after ?? before.seq, upTo: head.seq},
    ],
  };
}

/** The account's newest push. Refuses a cursor from a history that the database no longer has. */
export async function findHead(
  store: Store,
  userId: string,
  cursor: Cursor,
): Promise<Head> {
  const pushes = store
    .selectFrom('pushes')
    .select(['seq', 'nonce'])
    .where('userId', '=', userId);
  const head =
    (await pushes.orderBy('seq', 'desc').limit(1).executeTakeFirst()) ??
    START.head;
  const seen =
    [head, START.head].find(push => push.seq === cursor.head.seq) ??
    (await pushes.where('seq', '=', cursor.head.seq).executeTakeFirst());
  if (seen?.nonce !== cursor.head.nonce) {
    throw new Refusal(
      409,
      'The server was restored from an older backup. Send every record again, and pull from the start.',
    );
  }
  return head;
}
