export type SqlValue = string | number | null;

/** One open SQLite connection. */
export interface SqliteConnection {
  /** The driver's own object, which only the adapter's `copyFrom` reads. */
  getHandle(): unknown;
  /** Runs any number of statements, with no parameters. */
  exec(script: string): Promise<void>;
  /** Runs one statement and gives its rows, if it has any. */
  query<Row>(statement: string, params: SqlValue[]): Promise<Row[]>;
  /** Runs one statement that has no result rows, and gives the number of rows that it changed. */
  mutate(statement: string, params: SqlValue[]): Promise<number>;
  /** Atomically replaces this database's pages with those of `source`. */
  copyFrom(source: SqliteConnection): Promise<void>;
  close(): Promise<void>;
}

export interface SqliteFiles {
  /** Not every adapter can open a `name` longer than 54 characters. */
  open(name: string): Promise<SqliteConnection>;
  openInMemory(): Promise<SqliteConnection>;
  /** Deletes a file that is not open. Does nothing if it does not exist. */
  remove(name: string): Promise<void>;
}
