import {inTurn} from '../core/inTurn';
import type {Stop} from '../core/ports/common';
import type {SqlDriver, SqlValue, Statement} from '../core/ports/storage';
import type {
  Change,
  Draft,
  EpochMs,
  Records,
  TableName,
} from '../core/records/types';
import {editStatements} from './edits';
import {takeUpNewer} from './incoming';
import {migrate} from './migrations';
import {fromRows, type Row} from './rows';

export interface Commit {
  tables: (TableName | 'syncMeta')[];
  /** 'edit' was made on this phone; 'sync' came of talking to the server. */
  origin: 'edit' | 'sync';
}

/** One account's records on this phone. Every write is one transaction. */
export class Database {
  private readonly listeners = new Set<(commit: Commit) => void>();
  /** Nothing else is written while `work` runs, so it must not wait for a write. */
  readonly inTurn = inTurn();

  private constructor(
    private readonly driver: SqlDriver,
    private readonly now: () => EpochMs,
  ) {}

  static async open(driver: SqlDriver, now: () => EpochMs): Promise<Database> {
    await migrate(driver);
    await takeUpNewer(driver);
    return new Database(driver, now);
  }

  select<Result>(sql: string, params: SqlValue[] = []): Promise<Result[]> {
    return this.driver.select<Result>(sql, params);
  }

  /** Records that are not deleted. `clause` follows WHERE, and may end in ORDER BY or LIMIT. */
  async list<T extends TableName>(
    table: T,
    clause = '1',
    params: SqlValue[] = [],
  ): Promise<Records[T][]> {
    return fromRows(
      table,
      await this.select<Row>(
        `SELECT * FROM ${table} WHERE deleted = 0 AND ${clause}`,
        params,
      ),
    );
  }

  /** Finds deleted records too, so that whatever refers to one stays readable. */
  async get<T extends TableName>(
    table: T,
    id: string,
  ): Promise<Records[T] | null> {
    const rows = await this.select<Row>(`SELECT * FROM ${table} WHERE id = ?`, [
      id,
    ]);
    return fromRows(table, rows)[0] ?? null;
  }

  async localState<Value>(name: string): Promise<Value | null> {
    const [row] = await this.select<{json: string}>(
      'SELECT json FROM localState WHERE name = ?',
      [name],
    );
    return row ? JSON.parse(row.json) : null;
  }

  /** An editor passes the version that it opened as `from`, and then only what the user changed is saved. */
  put<T extends TableName>(
    table: T,
    record: Draft<Records[T]>,
    from?: Draft<Records[T]> | null,
  ): Promise<void> {
    return this.save([{table, record, from} as unknown as Change]);
  }

  /** Saves the records that differ, marks them for backup, and runs `alongside` in the same transaction. */
  save(changes: Change[], alongside: Statement[] = []): Promise<void> {
    const now = this.now();
    const tables = [...new Set(changes.map(change => change.table))];
    return this.write(
      async () => [
        ...(await editStatements(this.driver, changes, now)),
        ...alongside,
      ],
      {tables: tables.length ? [...tables, 'syncMeta'] : [], origin: 'edit'},
    );
  }

  commit(statements: Statement[], commit: Commit): Promise<void> {
    return this.write(async () => statements, commit);
  }

  subscribe(listener: (commit: Commit) => void): Stop {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    return this.inTurn(() => this.driver.close());
  }

  /** In turn, so that nothing is written between an edit's reading a record and its saving it. */
  private async write(
    prepare: () => Promise<Statement[]>,
    commit: Commit,
  ): Promise<void> {
    await this.inTurn(async () => this.driver.batch(await prepare()));
    this.listeners.forEach(listener => listener(commit));
  }
}
