import type {
  SqlDriver,
  SqlValue,
  Statement,
} from '../../src/core/ports/storage';
import {checkForAndroid7, type Binder} from './android7';
import type {Engine, Prepared} from './Engine';

const MAX_CACHED_STATEMENTS = 300;

/** Runs the app's SQL on a real SQLite, refusing and binding as Android 7 does. */
export class StrictDriver implements SqlDriver {
  /** Batches attempted so far, failed ones included. */
  writeCount = 0;
  private failing = {first: Infinity, last: Infinity};
  private closed = false;
  private readonly cache = new Map<string, Prepared & {bind: Binder}>();

  constructor(private readonly engine: Engine) {}

  /** The nth write from now, and `count` in all, run and are then rolled back as on a full disk. */
  failWrite(nth = 1, count = 1): void {
    const first = this.writeCount + nth;
    this.failing = {first, last: first + count - 1};
  }

  async select<Row>(sql: string, params: SqlValue[]): Promise<Row[]> {
    return this.run(sql, params) as Row[];
  }

  async batch(statements: Statement[]): Promise<void> {
    this.transact(statements);
  }

  async close(): Promise<void> {
    this.closed = true;
    this.freeStatements();
    this.engine.close();
  }

  protected transact(statements: Statement[]): void {
    const write = ++this.writeCount;
    this.run('BEGIN', []);
    try {
      statements.forEach(([sql, params]) => this.run(sql, params));
      if (write >= this.failing.first && write <= this.failing.last) {
        throw new Error('database or disk is full');
      }
      this.run('COMMIT', []);
    } catch (error) {
      this.run('ROLLBACK', []);
      throw error;
    }
  }

  protected freeStatements(): void {
    this.cache.forEach(statement => statement.free());
    this.cache.clear();
  }

  private run(sql: string, params: SqlValue[]): unknown[] {
    if (this.closed) {
      throw new Error('database has been closed');
    }
    let statement = this.cache.get(sql);
    if (!statement) {
      if (this.cache.size >= MAX_CACHED_STATEMENTS) {
        this.freeStatements();
      }
      statement = {bind: checkForAndroid7(sql), ...this.engine.prepare(sql)};
      this.cache.set(sql, statement);
    }
    return statement.run(statement.bind(params));
  }
}
