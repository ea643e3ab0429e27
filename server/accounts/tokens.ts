import type {FastifyRequest} from 'fastify';
import {randomBytes} from 'node:crypto';
import type {Backend} from '../Backend';
import {digest} from '../digest';
import {Refusal} from '../Refusal';
import {lookup} from '../store/lookup';

const DAY_MS = 86_400_000;
/** Longer than from one planting to the next. */
const IDLE_LIMIT_MS = 400 * DAY_MS;

const tokenByHash = lookup((store, hash) =>
  store
    .selectFrom('tokens')
    .select(['userId', 'usedAt'])
    .where('hash', '=', hash),
);

interface Caller {
  userId: string;
  tokenHash: string;
}

export async function issueToken(
  {store, now}: Backend,
  userId: string,
  token = randomBytes(32).toString('base64url'),
): Promise<string> {
  await store
    .insertInto('tokens')
    .values({hash: digest(token), userId, usedAt: now()})
    .execute();
  return token;
}

export async function findCaller(
  {store, now}: Backend,
  request: FastifyRequest,
): Promise<Caller | null> {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) {
    return null;
  }
  const tokenHash = digest(token);
  const [found] = await tokenByHash(store, tokenHash);
  if (!found || now() - found.usedAt > IDLE_LIMIT_MS) {
    return null;
  }
  if (now() - found.usedAt > DAY_MS) {
    await store
      .updateTable('tokens')
      .set({usedAt: now()})
      .where('hash', '=', tokenHash)
      .execute();
  }
  return {userId: found.userId, tokenHash};
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes that need a sign-in. */
    caller: Caller;
  }
}

/** Route options that turn a stranger away before the body is read. */
export const signedIn = (
  backend: Backend,
): {onRequest(request: FastifyRequest): Promise<void>} => ({
  async onRequest(request) {
    const caller = await findCaller(backend, request);
    if (!caller) {
      throw new Refusal(401, 'Your sign-in has expired. Sign in again.');
    }
    request.caller = caller;
  },
});
