import type {Backend} from './Backend';
import {digest} from './digest';
import {Refusal} from './Refusal';

const WINDOW_MS = 10 * 60_000;

/** How many failures `key` may have in a window. Counts are in the database, so processes share them. */
export interface Limit {
  key: string;
  failures: number;
}

export async function refuseIfSpent(
  {store, now}: Backend,
  limits: Limit[],
  what: string,
): Promise<void> {
  for (const {key, failures} of limits) {
    const spent = await store
      .selectFrom('failures')
      .select(['count', 'expiresAt'])
      .where('key', '=', digest(key))
      .executeTakeFirst();
    if (spent && spent.count >= failures && spent.expiresAt > now()) {
      const waitS = Math.ceil((spent.expiresAt - now()) / 1000);
      throw new Refusal(
        429,
        `Too many ${what}. Try again in ${Math.ceil(waitS / 60)} min.`,
        waitS,
      );
    }
  }
}

export async function countFailure(
  {store, now}: Backend,
  limits: Limit[],
): Promise<void> {
  await store.deleteFrom('failures').where('expiresAt', '<=', now()).execute();
  const expiresAt = now() + WINDOW_MS;
  await store
    .insertInto('failures')
    .values(limits.map(({key}) => ({key: digest(key), count: 1, expiresAt})))
    .onConflict(conflict =>
      conflict
        .column('key')
        .doUpdateSet(row => ({count: row('failures.count', '+', 1)})),
    )
    .execute();
}
