import {z} from 'zod';
import type {TableName} from '../../src/core/records/types';
import {Refusal} from '../Refusal';
import type {Store} from '../store/schema';
import {FIRST_TABLES} from './plainClients';

const LANE = {others: 0, sessions: 1, samples: 2, laterTables: 3};
/** A pull empties each lane before the next: a session comes after its fills and weights, and samples last. */
export const PULL_ORDER = [
  LANE.others,
  LANE.sessions,
  LANE.laterTables,
  LANE.samples,
];

export function laneOf(table: TableName): number {
  if (table === 'sessions' || table === 'samples') {
    return LANE[table];
  }
  return FIRST_TABLES.includes(table) ? LANE.others : LANE.laterTables;
}

const seq = z.int().min(0);
const cursorRule = z.object({
  /** The account's newest push when the cursor was issued. */
  head: z.object({seq, nonce: z.string().max(32)}),
  /** For each lane, the last `seq` that the client has. A plain client has no lane of later tables. */
  read: z.array(seq).min(LANE.laterTables).max(PULL_ORDER.length),
});

export type Cursor = z.infer<typeof cursorRule>;
export type Head = Cursor['head'];

const START: Cursor = {head: {seq: 0, nonce: ''}, read: [0, 0, 0]};

function parseCursor(text: string): Cursor {
  try {
    return cursorRule.parse(
      JSON.parse(Buffer.from(text, 'base64url').toString()),
    );
  } catch {
    throw new Refusal(400, 'That cursor is not one that this server issued.');
  }
}

export const takesAll = ({read}: Cursor): boolean =>
  read.length === PULL_ORDER.length;

/** A client that has begun to take all is sent everything but samples again, as it has only had part of it. */
export function readCursor(text: string | undefined, all: boolean): Cursor {
  const cursor = text ? parseCursor(text) : START;
  const {head, read} = cursor;
  if (!all) {
    return {head, read: read.slice(0, LANE.laterTables)};
  }
  return takesAll(cursor)
    ? cursor
    : {head, read: [0, 0, read[LANE.samples], 0]};
}

export const writeCursor = (cursor: Cursor): string =>
  Buffer.from(JSON.stringify(cursor)).toString('base64url');

export const lanesBehind = ({read}: Cursor, head: Head): number[] =>
  PULL_ORDER.filter(lane => read[lane] < head.seq);

/** Moves a cursor over its own push, which took the account from `before` to `head`, where it had read all. */
export const afterOwnPush = (
  {read}: Cursor,
  before: Head,
  head: Head,
): Cursor => ({
  head,
  read: read.map(last => (last === before.seq ? head.seq : last)),
});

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
