import { Mutex } from 'async-mutex';
import noop from 'lodash/noop';
import once from 'lodash/once';

import type { SqliteConnection, SqlValue } from '../services/sqlite';
import { isCorruptionError } from './errors';

/** What repositories are handed. Rows are typed by the caller, who names columns with AS. */
export interface Sql {
  all<Row>(statement: string, ...params: SqlValue[]): Promise<Row[]>;
  get<Row>(statement: string, ...params: SqlValue[]): Promise<Row | null>;
  /** For a statement that always gives a row, such as an aggregate or an INSERT … RETURNING. */
  one<Row>(statement: string, ...params: SqlValue[]): Promise<Row>;
  run(statement: string, ...params: SqlValue[]): Promise<void>;
  /** Like `run`, and gives the number of rows that the statement changed. */
  mutate(statement: string, ...params: SqlValue[]): Promise<number>;
  script(statements: string): Promise<void>;
}

type SqlWork<Result> = (sql: Sql) => Promise<Result>;

/** All work shares one queue, so calling `read` or `write` from inside either never returns. */
export interface Database {
  read<Result>(work: SqlWork<Result>): Promise<Result>;
  /** One transaction: all of the work is kept, or none. */
  write<Result>(work: SqlWork<Result>): Promise<Result>;
  /** Atomically replaces the schema and all rows with those of `source`. */
  copyFrom(source: Database): Promise<void>;
  /** Gives `work` the connection for one turn in the queue. */
  withConnection<Result>(work: (connection: SqliteConnection) => Promise<Result>): Promise<Result>;
  /** Resolves with the first error in which SQLite reports that the file is corrupt. */
  corruption: Promise<unknown>;
  close(): Promise<void>;
}

export function createDatabase(connection: SqliteConnection): Database {
  const queue = new Mutex();
  const sql = createSql(connection);
  let reportCorruption: (error: unknown) => void = noop;
  const corruption = new Promise((resolve) => (reportCorruption = resolve));

  async function enqueue<Result>(work: () => Promise<Result>): Promise<Result> {
    try {
      return await queue.runExclusive(work);
    } catch (error) {
      if (isCorruptionError(error)) reportCorruption(error);
      throw error;
    }
  }

  async function inTransaction<Result>(work: SqlWork<Result>): Promise<Result> {
    await connection.exec('BEGIN IMMEDIATE');
    try {
      const result = await work(sql);
      await connection.exec('COMMIT');
      return result;
    } catch (error) {
      // SQLite rolls back by itself on a full disk, and the first error is the one to report.
      await connection.exec('ROLLBACK').catch(noop);
      throw error;
    }
  }

  return {
    read: (work) => enqueue(() => work(sql)),
    write: (work) => enqueue(() => inTransaction(work)),
    copyFrom: (source) => enqueue(() => source.withConnection(connection.copyFrom)),
    withConnection: (work) => enqueue(() => work(connection)),
    corruption,
    close: once(() => queue.runExclusive(() => connection.close())),
  };
}

function createSql(connection: SqliteConnection): Sql {
  async function get<Row>(statement: string, ...params: SqlValue[]): Promise<Row | null> {
    const [row] = await connection.query<Row>(statement, params);
    return row ?? null;
  }

  return {
    get,
    all: (statement, ...params) => connection.query(statement, params),
    async one<Row>(statement: string, ...params: SqlValue[]) {
      const row = await get<Row>(statement, ...params);
      if (row === null) throw new Error(`No row from: ${statement}`);
      return row;
    },
    async run(statement, ...params) {
      await connection.query(statement, params);
    },
    mutate: (statement, ...params) => connection.mutate(statement, params),
    script: (statements) => connection.exec(statements),
  };
}
