import {randomUUID} from 'node:crypto';
import type {User} from '../../src/core/records/types';
import type {Backend} from '../Backend';
import {refuseIfSpent, spend} from '../limits';
import {Refusal} from '../Refusal';
import {lockAccount} from '../store/openStore';
import type {Schema, Store} from '../store/schema';
import {hashPassword, matchesPassword} from './passwords';

interface Credentials {
  email: string;
  password: string;
}

interface Attempt extends Credentials {
  address: string;
  /** Thrown for a wrong password, and for an unknown email alike. */
  wrong: Refusal;
}

export const toUser = ({id, email, createdAt}: Schema['users']): User => ({
  id,
  email,
  createdAt: new Date(createdAt).toISOString(),
});

export const findUser = (
  store: Store,
  by: 'id' | 'email',
  value: string,
): Promise<Schema['users'] | undefined> =>
  store
    .selectFrom('users')
    .selectAll()
    .where(by, '=', value)
    .executeTakeFirst();

export async function createUser(
  {store, now, passwordCost}: Backend,
  {email, password}: Credentials,
  id: string = randomUUID(),
): Promise<User> {
  const passwordHash = await hashPassword(password, passwordCost);
  const created = await store
    .insertInto('users')
    .values({id, email, passwordHash, createdAt: now()})
    .onConflict(conflict => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!created) {
    throw new Refusal(
      409,
      'There is already an account with that email. Sign in instead.',
    );
  }
  return toUser(created);
}

/** Checks the password, and runs `work` in a transaction in which it still holds. */
export async function withPassword<Result>(
  backend: Backend,
  {email, password, address, wrong}: Attempt,
  work: (transaction: Store, user: Schema['users']) => Promise<Result>,
): Promise<Result> {
  // The tight limit is on the pair, so one person's guesses stop neither the neighbours nor the owner elsewhere.
  const limits = {
    what: 'wrong passwords',
    allowed: {
      [`sign-in ${email} from ${address}`]: 10,
      [`sign-in ${email}`]: 100,
      [`sign-in from ${address}`]: 300,
    },
  };
  await refuseIfSpent(backend, limits);
  const user = await findUser(backend.store, 'email', email);
  // An unknown email takes as long as a wrong password.
  const matches = user?.passwordHash
    ? await matchesPassword(password, user.passwordHash)
    : await hashPassword(password, backend.passwordCost).then(() => false);
  if (!user || !matches) {
    await spend(backend, limits);
    throw wrong;
  }
  // Guesses sent together from many addresses all pass the first check.
  await refuseIfSpent(backend, limits);
  return backend.store.transaction().execute(async store => {
    await lockAccount(store, user.id);
    if (
      (await findUser(store, 'id', user.id))?.passwordHash !== user.passwordHash
    ) {
      throw wrong;
    }
    return work(store, user);
  });
}

/** Signs out every phone of the account but the one with `keptTokenHash`. */
export async function setPassword(
  transaction: Store,
  userId: string,
  passwordHash: string,
  keptTokenHash = '',
): Promise<void> {
  await transaction
    .updateTable('users')
    .set({passwordHash})
    .where('id', '=', userId)
    .execute();
  await transaction
    .deleteFrom('tokens')
    .where('userId', '=', userId)
    .where('hash', '!=', keptTokenHash)
    .execute();
}

export async function resetPassword(
  {store, passwordCost}: Backend,
  {email, password}: Credentials,
): Promise<void> {
  const passwordHash = await hashPassword(password, passwordCost);
  const user = await findUser(store, 'email', email);
  if (!user) {
    throw new Refusal(404, `There is no account for ${email}.`);
  }
  await store.transaction().execute(async transaction => {
    await lockAccount(transaction, user.id);
    await setPassword(transaction, user.id, passwordHash);
  });
}
