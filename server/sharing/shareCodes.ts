import {randomInt} from 'node:crypto';
import {SHARE_CODE_LENGTH} from '../../src/core/records/tables';
import {SHARE_CODE_ALPHABET} from '../../src/core/sync/live';
import {lookup} from '../store/lookup';
import type {Store} from '../store/schema';

const randomCode = (): string =>
  Array.from(
    {length: SHARE_CODE_LENGTH},
    () => SHARE_CODE_ALPHABET[randomInt(SHARE_CODE_ALPHABET.length)],
  ).join('');

const codeByUser = lookup((store, userId) =>
  store.selectFrom('shareCodes').select('code').where('userId', '=', userId),
);

export async function shareCodeOf(
  store: Store,
  userId: string,
): Promise<string | null> {
  const [row] = await codeByUser(store, userId);
  return row?.code ?? null;
}

/** Keeps the account's code if it has one. */
export async function issueShareCode(
  store: Store,
  userId: string,
): Promise<string> {
  await store
    .insertInto('shareCodes')
    .values({code: randomCode(), userId})
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return (await shareCodeOf(store, userId)) ?? issueShareCode(store, userId);
}

export async function revokeShareCode(
  transaction: Store,
  userId: string,
): Promise<void> {
  const revoked = await transaction
    .updateTable('shareCodes')
    .set({userId: null})
    .where('userId', '=', userId)
    .returning('code')
    .executeTakeFirst();
  if (revoked) {
    await transaction
      .deleteFrom('liveWeights')
      .where('code', '=', revoked.code)
      .execute();
  }
}
