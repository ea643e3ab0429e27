import {Migrator, sql, type Migration} from 'kysely';
import type {Store} from './schema';

const USER = '"userId" TEXT NOT NULL REFERENCES users (id)';

/** SQLite runs these outside a transaction, so each must bear being run twice. */
const steps = (...statements: string[]): Migration => ({
  async up(store) {
    for (const statement of statements) {
      await sql
        .raw(statement)
        .execute(store)
        .catch(error => {
          // SQLite has no ADD COLUMN IF NOT EXISTS.
          if (!error.message.startsWith('duplicate column name')) {
            throw error;
          }
        });
    }
  },
});

/** Run in the order of their names. A released entry is never edited. */
const MIGRATIONS = {
  '001-first-release': steps(
    `CREATE TABLE IF NOT EXISTS users (id TEXT PRIMARY KEY, email TEXT NOT NULL UNIQUE,
      "passwordHash" TEXT NOT NULL, "createdAt" BIGINT NOT NULL)`,
    `CREATE TABLE IF NOT EXISTS tokens (hash TEXT PRIMARY KEY, ${USER}, "usedAt" BIGINT NOT NULL)`,
    `CREATE TABLE IF NOT EXISTS failures (key TEXT PRIMARY KEY, count INTEGER NOT NULL,
      "expiresAt" BIGINT NOT NULL)`,
    `CREATE TABLE IF NOT EXISTS records ("userId" TEXT NOT NULL, "tableName" TEXT NOT NULL, id TEXT NOT NULL,
      lane INTEGER NOT NULL, seq BIGINT NOT NULL, "updatedAt" BIGINT NOT NULL, json TEXT NOT NULL,
      restamped TEXT, PRIMARY KEY (id, "userId", "tableName"))`,
    `CREATE TABLE IF NOT EXISTS pushes (${USER}, seq BIGINT NOT NULL, nonce TEXT NOT NULL,
      PRIMARY KEY ("userId", seq))`,
    `CREATE TABLE IF NOT EXISTS "shareCodes" (code TEXT PRIMARY KEY,
      "userId" TEXT UNIQUE REFERENCES users (id))`,
    `CREATE TABLE IF NOT EXISTS "liveWeights" (code TEXT NOT NULL, "deviceId" TEXT NOT NULL, json TEXT NOT NULL,
      "updatedAt" BIGINT NOT NULL, PRIMARY KEY (code, "deviceId"))`,
    'CREATE INDEX IF NOT EXISTS "recordsInOrder" ON records (lane, "userId", seq)',
    'CREATE INDEX IF NOT EXISTS "tokensByUser" ON tokens ("userId")',
    'CREATE INDEX IF NOT EXISTS "failuresByExpiry" ON failures ("expiresAt")',
  ),
  '002-second-release': steps(
    'ALTER TABLE records ADD COLUMN stamps TEXT',
    'ALTER TABLE pushes ADD COLUMN "storedBytes" BIGINT',
  ),
};

export async function migrate(store: Store): Promise<void> {
  const {error} = await new Migrator({
    db: store,
    provider: {getMigrations: async () => MIGRATIONS},
  }).migrateToLatest();
  if (error) {
    throw error;
  }
}
