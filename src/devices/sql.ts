import SQLite, {
  type ResultSet,
  type SQLiteDatabase,
} from 'react-native-sqlite-storage';
import type {SqlDriver, SqlValue, Statement} from '../core/ports/storage';

type Fail = (error: {message: string} | string) => void;

/** The library's own types lack `sqlBatch`, and give `executeSql` the wrong callbacks. */
interface Connection {
  executeSql(
    sql: string,
    params: SqlValue[],
    done: (result: ResultSet) => void,
    fail: Fail,
  ): void;
  sqlBatch(statements: Statement[], done: () => void, fail: Fail): void;
}

/** The library fails with plain objects, or with text. */
function promised<Result>(
  call: (done: (result: Result) => void, fail: Fail) => void,
): Promise<Result> {
  return new Promise((resolve, reject) =>
    call(resolve, error =>
      reject(new Error(typeof error === 'string' ? error : error.message)),
    ),
  );
}

/**
 * The library has one connection a file, and a statement sent after it is closed waits for ever.
 * So connections stay open until the process ends or the file is deleted.
 */
export async function openSql(fileName: string): Promise<SqlDriver> {
  const connection = (await promised<SQLiteDatabase>((done, fail) =>
    SQLite.openDatabase({name: fileName, location: 'default'}, done, fail),
  )) as unknown as Connection;
  let closed = false;

  function run<Result>(
    call: (done: (result: Result) => void, fail: Fail) => void,
  ): Promise<Result> {
    return closed
      ? Promise.reject(new Error('The database is closed.'))
      : promised(call);
  }

  async function select<Row>(sql: string, params: SqlValue[]): Promise<Row[]> {
    const result = await run<ResultSet>((done, fail) =>
      connection.executeSql(sql, params, done, fail),
    );
    return result.rows.raw();
  }

  // Android's default can lose the last commits when the battery dies.
  await select('PRAGMA synchronous = FULL', []);
  return {
    select,
    batch: statements =>
      run<void>((done, fail) => connection.sqlBatch(statements, done, fail)),
    async close() {
      // The library runs calls in turn, so this ends after every write made so far.
      const drained = promised((done, fail) =>
        connection.executeSql('SELECT 1', [], done, fail),
      );
      closed = true;
      await drained;
    },
  };
}

export const deleteSql = (fileName: string): Promise<void> =>
  promised((done, fail) =>
    SQLite.deleteDatabase({name: fileName, location: 'default'}, done, fail),
  );
