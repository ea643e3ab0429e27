import Sqlite from 'better-sqlite3';
import type {Engine} from './Engine';

/** Native SQLite on a file (or ':memory:'), for benchmarks. It runs under `node --jitless` too. */
export function fileEngine(path: string): Engine {
  const database = new Sqlite(path);
  return {
    prepare(sql) {
      const statement = database.prepare(sql);
      const numbered = /\?\d/.test(sql);
      return {
        run(params) {
          // Android binds a whole number as an integer; this library does so only for a BigInt.
          const values = params.map(value =>
            Number.isSafeInteger(value) ? BigInt(value as number) : value,
          );
          const bound = numbered
            ? Object.fromEntries(values.map((value, i) => [i + 1, value]))
            : values;
          if (statement.reader) {
            return statement.all(bound);
          }
          statement.run(bound);
          return [];
        },
        free() {},
      };
    },
    close: () => database.close(),
  };
}
