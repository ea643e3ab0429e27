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
import {drainUnreadBodiesSlowly} from './unreadBodies';

const BODY_LIMIT_BYTES = 16 * 1024;
/** SQLite's and PostgreSQL's codes for a write that found no room. */
const NO_ROOM = ['SQLITE_FULL', 'SQLITE_IOERR_WRITE', '53100'];
const UNWELL_FOR_MS = 5 * 60_000;
const DISK_FULL = "The server's disk is full. Tell whoever runs it.";

/**
 * The routes over an open store, which is closed with the app.
 * `trustProxy` lists the proxies whose X-Forwarded-For is believed, or is "none".
 */
export function buildApp(
  backend: Backend,
  trustProxy = 'loopback',
): FastifyInstance {
  let diskFullAt = -Infinity;

  function answerError(
    error: FastifyError,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    if (error instanceof Refusal && error.retryAfterS) {
      reply.header('Retry-After', error.retryAfterS);
    }
    if (error instanceof Refusal || error.statusCode! < 500) {
      reply.code(error.statusCode!).send({message: error.message});
      return;
    }
    // The route's pattern stands in for the URL, which can hold a share code.
    backend.log?.(
      `${request.method} ${request.routeOptions.url}: ${error.stack}`,
    );
    if (NO_ROOM.includes(error.code)) {
      diskFullAt = backend.now();
      reply.code(507).send({message: DISK_FULL});
      return;
    }
    reply
      .code(500)
      .send({message: 'The server has a fault. Try again in a while.'});
  }

  const app = Fastify({
    trustProxy: trustProxy !== 'none' && trustProxy,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 120_000,
    frameworkErrors: answerError,
  });
  app.removeContentTypeParser('text/plain');
  app.decorateRequest('caller');
  app.setErrorHandler(answerError);
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('Cache-Control', 'no-store');
  });
  drainUnreadBodiesSlowly(app);
  app.addHook('onClose', () => backend.store.destroy());

  app.get('/health', async () => {
    if (backend.now() - diskFullAt < UNWELL_FOR_MS) {
      throw new Refusal(503, DISK_FULL);
    }
    await backend.store.selectFrom('users').select('id').limit(1).execute();
    return {ok: true};
  });
  accountRoutes(app, backend);
  syncRoutes(app, backend);
  sharingRoutes(app, backend);
  return app;
}
