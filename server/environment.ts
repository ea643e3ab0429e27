import type {ServerOptions} from './start';
import type {StoreLocation} from './store/openStore';

const DEFAULT_PORT = 8787;

export const storeLocation = (
  env: NodeJS.ProcessEnv,
): StoreLocation & {dataDir: string} => ({
  databaseUrl: env.DATABASE_URL,
  dataDir: env.DATA_DIR || './data',
});

export function serverOptions(env: NodeJS.ProcessEnv): ServerOptions {
  const port = Number(env.PORT || DEFAULT_PORT);
  if (!Number.isInteger(port) || port < 0 || port > 65_535) {
    throw new Error(`PORT must be from 0 to 65535, not "${env.PORT}".`);
  }
  const quotaMb = env.ACCOUNT_QUOTA_MB
    ? Number(env.ACCOUNT_QUOTA_MB)
    : undefined;
  if (quotaMb !== undefined && !(quotaMb > 0)) {
    throw new Error(
      `ACCOUNT_QUOTA_MB must be a number above 0, not "${env.ACCOUNT_QUOTA_MB}".`,
    );
  }
  return {
    ...storeLocation(env),
    port,
    quotaMb,
    host: env.HOST || undefined,
    trustProxy: env.TRUST_PROXY || undefined,
  };
}
