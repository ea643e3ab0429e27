import SQLite, {
  type ResultSet,
  type SQLiteDatabase,
} from 'react-native-sqlite-storage';
import type {SqlDriver, SqlValue, Statement} from '../core/ports/storage';

type Fail = (error: {message: string} | string) => void;
type Call<Result> = (done: (result: Result) => void, fail: Fail) => void;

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
const promised = <Result>(call: Call<Result>): Promise<Result> =>
  new Promise((resolve, reject) =>
    call(resolve, error =>
      reject(new Error(typeof error === 'string' ? error : error.message)),
    ),
  );

/**
 * The library has one connection a file, and a statement sent after it is closed waits for ever.
 * So connections stay open until the process ends or the file is deleted.
 */
export async function openSql(fileName: string): Promise<SqlDriver> {
  const connection = (await promised<SQLiteDatabase>((done, fail) =>
    SQLite.openDatabase({name: fileName, location: 'default'}, done, fail),
  )) as unknown as Connection;
  let closed = false;
  const run = <Result>(call: Call<Result>): Promise<Result> =>
    promised(closed ? (_, fail) => fail('The database is closed.') : call);
  const select: SqlDriver['select'] = (sql, params) =>
    run<ResultSet>((done, fail) =>
      connection.executeSql(sql, params, done, fail),
    ).then(({rows}) => rows.raw());

  // Android's default can lose the last commits when the battery dies.
  await select('PRAGMA synchronous = FULL', []);
  return {
    select,
    batch: statements =>
      run<void>((done, fail) => connection.sqlBatch(statements, done, fail)),
    async close() {
      // The library runs calls in turn, so this ends after every write made so far.
      const drained = closed || select('SELECT 1', []);
      closed = true;
      await drained;
    },
  };
}

export const deleteSql = (fileName: string): Promise<void> =>
  promised((done, fail) =>
    SQLite.deleteDatabase({name: fileName, location: 'default'}, done, fail),
  );
