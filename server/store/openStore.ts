import Sqlite from 'better-sqlite3';
import {Kysely, PostgresDialect, SqliteDialect, type Dialect} from 'kysely';
import {mkdirSync} from 'node:fs';
import {resolve} from 'node:path';
import pg from 'pg';
import {Refusal} from '../Refusal';
import {migrate} from './migrations';
import {CLOSED, type Schema, type Store} from './schema';

/** PostgreSQL when `databaseUrl` is set, else a SQLite file in `dataDir`, else memory. */
export interface StoreLocation {
  databaseUrl?: string;
  dataDir?: string;
}

const MAX_CACHED_STATEMENTS = 100;

function postgres(connectionString: string): Dialect {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
  });
  // A dropped connection fails the query that is on it. Unheard, it would also end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return new PostgresDialect({pool});
}

export const sqlitePath = (dataDir: string): string =>
  resolve(dataDir, 'planter-tracker.sqlite');

function sqlite(dataDir?: string): Dialect {
  if (dataDir) {
    mkdirSync(dataDir, {recursive: true, mode: 0o700});
  }
  const database = new Sqlite(dataDir ? sqlitePath(dataDir) : ':memory:');
  database.pragma('journal_mode = WAL');
  // A commit must reach the disk before a phone is told that its records are safe.
  database.pragma('synchronous = FULL');
  // What an account has deleted must not linger in the file's free pages.
  database.pragma('secure_delete = ON');
  const statements = new Map<string, Sqlite.Statement>();
  const prepare = (sql: string): Sqlite.Statement => {
    if (statements.size >= MAX_CACHED_STATEMENTS) {
      statements.clear();
    }
    const statement = statements.get(sql) ?? database.prepare(sql);
    statements.set(sql, statement);
    return statement;
  };
  return new SqliteDialect({
    database: {
      prepare,
      close: () => database.close(),
      // A full disk ends a transaction. Unless Kysely can tell, its failed rollback hides the cause.
      get inTransaction() {
        return database.inTransaction;
      },
    },
  });
}

export async function openStore({
  databaseUrl,
  dataDir,
}: StoreLocation): Promise<Store> {
  const store = new Kysely<Schema>({
    dialect: databaseUrl ? postgres(databaseUrl) : sqlite(dataDir),
  });
  try {
    await migrate(store);
  } catch (error) {
    await store.destroy();
    throw error;
  }
  return store;
}

/** Holds back the account's other writers, in any process, until the transaction ends. */
export async function lockAccount(
  transaction: Store,
  userId: string,
): Promise<void> {
  const {numUpdatedRows} = await transaction
    .updateTable('users')
    .set(row => ({createdAt: row.ref('createdAt')}))
    .where('id', '=', userId)
    .where('passwordHash', '!=', CLOSED)
    .executeTakeFirst();
  if (!numUpdatedRows) {
    throw new Refusal(401, 'This account has been deleted.');
  }
}
