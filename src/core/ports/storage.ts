export type SqlValue = string | number | null;

export type Statement = [sql: string, params: SqlValue[]];

/** Keep to the SQL of Android 7's SQLite 3.9. There a SELECT's parameters are bound as text. */
export interface SqlDriver {
  select<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  /** All or nothing. */
  batch(statements: Statement[]): Promise<void>;
  close(): Promise<void>;
}

export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Decodes as UTF-8; bytes that are not become U+FFFD. */
  readText(): Promise<string>;
}

export interface Files {
  /** Null when the user cancels. */
  pick(): Promise<PickedFile | null>;
  /** Saves where the user chooses. False when the user cancels. */
  saveCsv(fileName: string, text: string): Promise<boolean>;
  /** Opens the share sheet. False when the user cancels. */
  share(fileName: string, text: string): Promise<boolean>;
  /** Deletes a closed database, and the app's copies of what was exported. */
  erase(databaseName: string): Promise<void>;
}
