import initSqlJs, {type SqlJsConfig} from 'sql.js';
import type {Engine} from './Engine';

export interface MemoryEngine extends Engine {
  /** The database as a file. Every prepared statement is spent afterwards. */
  toBytes(): Uint8Array;
}

/** No other connection exists and no disk is behind it, so a write needs no lock, journal file or sync. */
const PRAGMAS =
  'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = MEMORY; PRAGMA synchronous = OFF';

/** SQLite compiled to WebAssembly, for Jest and the browser. It starts from `bytes`, or empty. */
export async function memoryEngine(
  bytes?: Uint8Array,
  config?: SqlJsConfig,
): Promise<MemoryEngine> {
  const database = new (await initSqlJs(config)).Database(bytes);
  // As on a phone, a damaged file fails at its first statement and not on opening.
  let tuned = false;
  return {
    prepare(sql) {
      if (!tuned) {
        database.run(PRAGMAS);
        tuned = true;
      }
      const statement = database.prepare(sql);
      return {
        run(params) {
          const rows = [];
          try {
            statement.bind(params);
            while (statement.step()) {
              rows.push(statement.getAsObject());
            }
          } finally {
            statement.reset();
          }
          return rows;
        },
        free: () => statement.free(),
      };
    },
    toBytes() {
      // Exporting reopens the database.
      tuned = false;
      return database.export();
    },
    close: () => database.close(),
  };
}
