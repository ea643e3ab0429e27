import type {FastifyInstance, FastifyRequest} from 'fastify';
import {setTimeout as sleep} from 'node:timers/promises';
import type {Backend} from '../Backend';
import {addressOf, refuseIfSpent, spend} from '../limits';
import {Refusal} from '../Refusal';
import {Turns} from '../Turns';
import {
  createUser,
  findUser,
  setPassword,
  toUser,
  withPassword,
} from './accounts';
import {email, newPassword, password, readCredential} from './credentials';
import {closeAccount, purge, purgeClosed} from './deletion';
import {hashPassword} from './passwords';
import {issueToken, signedIn} from './tokens';

type Form = {Body?: Record<'email' | 'password' | 'newPassword', unknown>};
type FormRequest = FastifyRequest<Form>;

const SIGN_UPS_ALLOWED = 100;
const MAX_WAITING = 50;
/** A large account's records go on being removed after the reply. */
const PURGE_WAIT_MS = 5000;

export function accountRoutes(app: FastifyInstance, backend: Backend): void {
  const {store} = backend;
  const turns = new Turns(MAX_WAITING, 'sign-ins from your address');
  const logPurge = (error: Error): void =>
    backend.log?.(`Removing a deleted account: ${error.stack}`);

  /** A password takes long to check, so each address waits in a line of its own for each route. */
  const inTurn =
    <Reply>(handle: (request: FormRequest) => Promise<Reply>) =>
    (request: FormRequest): Promise<Reply> =>
      turns.take(
        `${request.routeOptions.url} ${addressOf(request)}`,
        () => handle(request),
        request.socket,
      );

  /** Not a 401 when it is wrong, which would tell the app that its sign-in has expired. */
  const withOwnPassword = async (
    request: FormRequest,
    work: Parameters<typeof withPassword<void>>[2],
  ): Promise<void> =>
    withPassword(
      backend,
      {
        email:
          (await findUser(store, 'id', request.caller.userId))?.email ?? '',
        password: readCredential(password, request.body?.password),
        address: addressOf(request),
        wrong: new Refusal(403, "That is not this account's password."),
      },
      work,
    );

  app.post<Form>(
    '/auth/signup',
    inTurn(async request => {
      const credentials = {
        email: readCredential(email, request.body?.email),
        password: readCredential(newPassword, request.body?.password),
      };
      const limits = {
        what: 'sign-ups from your address',
        allowed: {[`sign-up from ${addressOf(request)}`]: SIGN_UPS_ALLOWED},
      };
      await refuseIfSpent(backend, limits);
      await spend(backend, limits);
      const user = await createUser(backend, credentials);
      return {token: await issueToken(backend, user.id), user};
    }),
  );

  app.post<Form>(
    '/auth/login',
    inTurn(request =>
      withPassword(
        backend,
        {
          email: readCredential(email, request.body?.email),
          password: readCredential(password, request.body?.password),
          address: addressOf(request),
          wrong: new Refusal(
            401,
            'That email and password do not match. Check both and try again.',
          ),
        },
        async (transaction, user) => ({
          token: await issueToken({...backend, store: transaction}, user.id),
          user: toUser(user),
        }),
      ),
    ),
  );

  app.post('/auth/logout', signedIn(backend), async ({caller}) => {
    await store
      .deleteFrom('tokens')
      .where('hash', '=', caller.tokenHash)
      .execute();
    return {};
  });

  app.put<Form>(
    '/account/password',
    signedIn(backend),
    inTurn(async request => {
      const {userId, tokenHash} = request.caller;
      const passwordHash = await hashPassword(
        readCredential(newPassword, request.body?.newPassword),
        backend.passwordCost,
      );
      await withOwnPassword(request, transaction =>
        setPassword(transaction, userId, passwordHash, tokenHash),
      );
      return {};
    }),
  );

  app.delete<Form>(
    '/account',
    signedIn(backend),
    inTurn(async request => {
      const {userId} = request.caller;
      await withOwnPassword(request, transaction =>
        closeAccount(transaction, userId),
      );
      await Promise.race([
        purge(store, userId).catch(logPurge),
        sleep(PURGE_WAIT_MS, null, {ref: false}),
      ]);
      return {};
    }),
  );

  app.addHook('onReady', async () => {
    purgeClosed(store).catch(logPurge);
  });
}
