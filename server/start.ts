import type {FastifyInstance} from 'fastify';
import type {AddressInfo} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';
import {buildApp} from './app';
import {openStore, type StoreLocation} from './store/openStore';

/** How long calls under way get to finish when the server is stopped. */
const GRACE_MS = 5000;

export interface ServerOptions extends StoreLocation {
  /** 0 takes any free port. */
  port: number;
  host?: string;
  trustProxy?: string;
  quotaMb?: number;
  /** Adds routes or hooks on the same origin, before the server listens. */
  extend?(app: FastifyInstance): unknown;
}

interface RunningServer {
  url: string;
  close(): Promise<void>;
}

export async function startServer(
  options: ServerOptions,
): Promise<RunningServer> {
  const {port, host = '127.0.0.1', quotaMb, extend} = options;
  const app = buildApp(
    {
      store: await openStore(options),
      now: Date.now,
      log: console.error,
      quotaMb,
    },
    options.trustProxy,
  );
  try {
    await extend?.(app);
    await app.listen({port, host});
  } catch (error) {
    await app.close();
    throw error;
  }
  const bound = (app.server.address() as AddressInfo).port;
  return {
    url: `http://${host.includes(':') ? `[${host}]` : host}:${bound}`,
    close() {
      void sleep(GRACE_MS, null, {ref: false}).then(() =>
        app.server.closeAllConnections(),
      );
      return app.close();
    },
  };
}
