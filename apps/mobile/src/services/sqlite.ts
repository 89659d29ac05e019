export type SqlValue = string | number | null;

/** One open SQLite connection. */
export interface SqliteConnection {
  /** Runs any number of statements, with no parameters. */
  exec(script: string): Promise<void>;
  /** Runs one statement and gives its rows, if it has any. */
  query<Row>(statement: string, params: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface SqliteFiles {
  open(name: string): Promise<SqliteConnection>;
  /** Deletes a file that is not open. */
  remove(name: string): Promise<void>;
}
