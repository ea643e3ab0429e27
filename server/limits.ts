import type {Backend} from './Backend';
import {digest} from './digest';
import {Refusal} from './Refusal';
import {lookup} from './store/lookup';

const WINDOW_MS = 10 * 60_000;

const failuresOf = lookup((store, key) =>
  store
    .selectFrom('failures')
    .select(['count', 'expiresAt'])
    .where('key', '=', key),
);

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
    const [spent] = await failuresOf(store, digest(key));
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
