import type {SqlValue} from '../../src/core/ports/storage';

export interface Prepared {
  /** The rows, or none for a statement that returns none. */
  run(params: SqlValue[]): unknown[];
  free(): void;
}

/** A real SQLite, newer than a phone's. */
export interface Engine {
  prepare(sql: string): Prepared;
  close(): void;
}
