import {randomUUID} from 'node:crypto';
import type {User} from '../../src/core/records/types';
import type {Backend} from '../Backend';
import {countFailure, refuseIfSpent} from '../limits';
import {Refusal} from '../Refusal';
import {lockAccount} from '../store/openStore';
import type {Schema, Store} from '../store/schema';
import {hashPassword, matchesPassword} from './passwords';
import {issueToken} from './tokens';

interface Credentials {
  email: string;
  password: string;
}

export interface SignIn {
  token: string;
  user: User;
}

const WRONG = 'That email and password do not match. Check both and try again.';

const toUser = ({id, email, createdAt}: Schema['users']): User => ({
  id,
  email,
  createdAt: new Date(createdAt).toISOString(),
});

const findUser = (
  store: Store,
  email: string,
): Promise<Schema['users'] | undefined> =>
  store
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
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

export async function signIn(
  backend: Backend,
  {email, password}: Credentials,
  address: string,
): Promise<SignIn> {
  // The tight limit is on the pair, so one person's guesses stop neither the neighbours nor the owner elsewhere.
  const limits = [
    {key: `sign-in ${email} from ${address}`, failures: 10},
    {key: `sign-in ${email}`, failures: 100},
    {key: `sign-in from ${address}`, failures: 300},
  ];
  const checkLimits = (): Promise<void> =>
    refuseIfSpent(backend, limits, 'wrong passwords');

  await checkLimits();
  const user = await findUser(backend.store, email);
  // An unknown email takes as long as a wrong password.
  const matches = user
    ? await matchesPassword(password, user.passwordHash)
    : await hashPassword(password, backend.passwordCost).then(() => false);
  // Guesses sent together all pass the first check.
  await checkLimits();
  if (!user || !matches) {
    await countFailure(backend, limits);
    throw new Refusal(401, WRONG);
  }

  return backend.store.transaction().execute(async store => {
    await lockAccount(store, user.id);
    // A reset made while the password was being checked must not leave a token behind.
    if ((await findUser(store, email))?.passwordHash !== user.passwordHash) {
      throw new Refusal(401, WRONG);
    }
    const token = await issueToken({...backend, store}, user.id);
    return {token, user: toUser(user)};
  });
}

/** Sets the password and signs every phone of the account out. */
export async function resetPassword(
  backend: Backend,
  {email, password}: Credentials,
): Promise<void> {
  const passwordHash = await hashPassword(password, backend.passwordCost);
  await backend.store.transaction().execute(async store => {
    const user = await store
      .updateTable('users')
      .set({passwordHash})
      .where('email', '=', email)
      .returning('id')
      .executeTakeFirst();
    if (!user) {
      throw new Refusal(404, `There is no account for ${email}.`);
    }
    await store.deleteFrom('tokens').where('userId', '=', user.id).execute();
  });
}
