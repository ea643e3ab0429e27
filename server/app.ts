import Fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import {accountRoutes} from './accounts/routes';
import type {Backend} from './Backend';
import {Refusal} from './Refusal';
import {sharingRoutes} from './sharing/routes';
import {syncRoutes} from './sync/routes';

const BODY_LIMIT_BYTES = 16 * 1024;

export interface AppOptions {
  /** Addresses of the proxies whose X-Forwarded-For is believed, separated by commas. */
  trustProxy?: string;
  /** Hears of each fault of the server's own. */
  log?(line: string): void;
}

/** The routes over an open store, which is closed with the app. */
export function buildApp(
  backend: Backend,
  {trustProxy, log}: AppOptions = {},
): FastifyInstance {
  function answerError(
    error: FastifyError,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    if (error instanceof Refusal && error.retryAfterS) {
      reply.header('Retry-After', error.retryAfterS);
    }
    if (error.statusCode && error.statusCode < 500) {
      reply.code(error.statusCode).send({message: error.message});
      return;
    }
    // The route's pattern stands in for the URL, which can hold a share code.
    log?.(`${request.method} ${request.routeOptions.url}: ${error.stack}`);
    reply
      .code(500)
      .send({message: 'The server has a fault. Try again in a while.'});
  }

  const app = Fastify({
    trustProxy,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 120_000,
    frameworkErrors: answerError,
  });
  app.decorateRequest('caller');
  app.setErrorHandler(answerError);
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('Cache-Control', 'no-store');
  });
  app.addHook('onClose', () => backend.store.destroy());

  app.get('/health', async () => {
    await backend.store.selectFrom('users').select('id').limit(1).execute();
    return {ok: true};
  });
  accountRoutes(app, backend);
  syncRoutes(app, backend);
  sharingRoutes(app, backend);
  return app;
}
