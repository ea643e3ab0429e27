import type {FastifyInstance} from 'fastify';
import type {Backend} from '../Backend';
import {createUser, signIn, type SignIn} from './accounts';
import {email, newPassword, password, readCredential} from './credentials';
import {issueToken, signedIn} from './tokens';

type Form = {Body?: {email?: unknown; password?: unknown}};

export function accountRoutes(app: FastifyInstance, backend: Backend): void {
  app.post<Form>('/auth/signup', async ({body}): Promise<SignIn> => {
    const user = await createUser(backend, {
      email: readCredential(email, body?.email),
      password: readCredential(newPassword, body?.password),
    });
    return {token: await issueToken(backend, user.id), user};
  });

  app.post<Form>('/auth/login', async ({body, ip}) =>
    signIn(
      backend,
      {
        email: readCredential(email, body?.email),
        password: readCredential(password, body?.password),
      },
      ip,
    ),
  );

  app.post('/auth/logout', signedIn(backend), async ({caller}) => {
    await backend.store
      .deleteFrom('tokens')
      .where('hash', '=', caller.tokenHash)
      .execute();
    return {};
  });
}
