import {sql} from 'kysely';
import {setImmediate as letOthersRun} from 'node:timers/promises';
import {revokeShareCode} from '../sharing/shareCodes';
import {CLOSED, type Store} from '../store/schema';

/** SQLite holds up every other call while it deletes. */
const RECORDS_AT_A_TIME = 500;

/** Shuts the account for good and frees its email. `purge` then takes its records away. */
export async function closeAccount(
  transaction: Store,
  userId: string,
): Promise<void> {
  await transaction
    .updateTable('users')
    .set({email: userId, passwordHash: CLOSED})
    .where('id', '=', userId)
    .execute();
  await transaction.deleteFrom('tokens').where('userId', '=', userId).execute();
  await revokeShareCode(transaction, userId);
}

export async function purge(store: Store, userId: string): Promise<void> {
  const {lastLane} = await store
    .selectFrom('records')
    .select(({fn}) => fn.max<number | null>('lane').as('lastLane'))
    .executeTakeFirstOrThrow();
  // By lane, since that leads the index.
  for (let lane = 0; lane <= (lastLane ?? 0);) {
    const mine = sql`lane = ${lane} AND "userId" = ${userId}`;
    const {numAffectedRows} = await sql`
      DELETE FROM records WHERE ${mine} AND seq IN
        (SELECT seq FROM records WHERE ${mine} ORDER BY seq LIMIT ${RECORDS_AT_A_TIME})`.execute(
      store,
    );
    lane += numAffectedRows ? 0 : 1;
    await letOthersRun();
  }
  await store.deleteFrom('pushes').where('userId', '=', userId).execute();
  await store.deleteFrom('users').where('id', '=', userId).execute();
}

/** Finishes the deletions that a stop cut short. */
export async function purgeClosed(store: Store): Promise<void> {
  const closed = await store
    .selectFrom('users')
    .select('id')
    .where('passwordHash', '=', CLOSED)
    .execute();
  for (const {id} of closed) {
    await purge(store, id);
  }
}
