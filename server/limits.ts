import type {FastifyRequest} from 'fastify';
import {isIPv6} from 'node:net';
import type {Backend} from './Backend';
import {digest} from './digest';
import {Refusal} from './Refusal';
import {lookup} from './store/lookup';
import type {Schema} from './store/schema';

const WINDOW_MS = 10 * 60_000;

const countOf = lookup((store, key) =>
  store.selectFrom('failures').selectAll().where('key', '=', key),
);

/** How many of `what` each key may have in a window. Counts are in the database, so processes share them. */
export interface Limits {
  what: string;
  allowed: Record<string, number>;
}

/** One line has a whole IPv6 /64 to itself, so that counts as one address. */
export function addressOf({ip}: FastifyRequest): string {
  if (!isIPv6(ip) || ip.includes('.')) {
    return ip;
  }
  const [head, tail = []] = ip.split('::').map(half => half.split(':'));
  const zeros = Array(Math.max(0, 8 - head.length - tail.length)).fill('0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
}

function tooMany(
  what: string,
  {expiresAt}: Schema['failures'],
  nowMs: number,
): Refusal {
  const waitS = Math.ceil((expiresAt - nowMs) / 1000);
  return new Refusal(
    429,
    `Too many ${what}. Try again in ${Math.ceil(waitS / 60)} min.`,
    waitS,
  );
}

export async function refuseIfSpent(
  {store, now}: Backend,
  {what, allowed}: Limits,
): Promise<void> {
  for (const [key, most] of Object.entries(allowed)) {
    const [spent] = await countOf(store, digest(key));
    if (spent && spent.count >= most && spent.expiresAt > now()) {
      throw tooMany(what, spent, now());
    }
  }
}

/** Counts one more, and refuses if another process has meanwhile taken the last. */
export async function spend(
  {store, now}: Backend,
  {what, allowed}: Limits,
): Promise<void> {
  await store.deleteFrom('failures').where('expiresAt', '<=', now()).execute();
  for (const [key, most] of Object.entries(allowed)) {
    const spent = await store
      .insertInto('failures')
      .values({key: digest(key), count: 1, expiresAt: now() + WINDOW_MS})
      .onConflict(conflict =>
        conflict
          .column('key')
          .doUpdateSet(row => ({count: row('failures.count', '+', 1)})),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    if (spent.count > most) {
      throw tooMany(what, spent, now());
    }
  }
}
