import noop from 'lodash/noop';

import type { SqliteConnection, SqlValue } from '../services/sqlite';

export interface PreparedStatement {
  query<Row>(params: SqlValue[]): Promise<Row[]>;
  mutate(params: SqlValue[]): Promise<number>;
  finalize(): Promise<void>;
}

interface StatementCache extends Pick<SqliteConnection, 'query' | 'mutate'> {
  /** Must complete before the connection closes. */
  finalizeAll(): Promise<void>;
}

/**
 * Reuses one connection's prepared statements, which saves compiling each query again and two of
 * its native calls. The cache is unbounded because values are always passed as parameters.
 */
export function createStatementCache(
  prepare: (sqlText: string) => Promise<PreparedStatement>,
): StatementCache {
  const idleStatements = new Map<string, PreparedStatement[]>();

  async function withStatement<Result>(
    sqlText: string,
    execute: (statement: PreparedStatement) => Promise<Result>,
  ): Promise<Result> {
    const pool = idleStatements.get(sqlText) ?? [];
    idleStatements.set(sqlText, pool);
    // A statement has one cursor, so concurrent queries with the same text each take their own.
    const statement = pool.pop() ?? (await prepare(sqlText));
    try {
      const result = await execute(statement);
      pool.push(statement);
      return result;
    } catch (error) {
      // SQLite reports the execution error a second time from finalize.
      await statement.finalize().catch(noop);
      throw error;
    }
  }

  return {
    query: (sqlText, params) => withStatement(sqlText, (statement) => statement.query(params)),
    mutate: (sqlText, params) => withStatement(sqlText, (statement) => statement.mutate(params)),
    async finalizeAll() {
      const statements = [...idleStatements.values()].flat();
      idleStatements.clear();
      for (const statement of statements) await statement.finalize();
    },
  };
}
