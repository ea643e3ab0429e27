import type {FastifyInstance} from 'fastify';
import type {AddressInfo} from 'node:net';
import {buildApp, type AppOptions} from './app';
import {openStore, type StoreLocation} from './store/openStore';

export interface ServerOptions extends StoreLocation, AppOptions {
  /** 0 takes any free port. */
  port: number;
  host?: string;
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
  const {port, host = '127.0.0.1', extend} = options;
  const app = buildApp(
    {store: await openStore(options), now: Date.now},
    options,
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
    close: () => app.close(),
  };
}
