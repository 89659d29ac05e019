import noop from 'lodash/noop';

import type { SqliteConnection, SqlValue } from '../services/sqlite';

export interface PreparedStatement {
  execute<Row>(params: SqlValue[]): Promise<Row[]>;
  finalize(): Promise<void>;
}

interface StatementCache extends Pick<SqliteConnection, 'query'> {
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

  return {
    async query<Row>(sqlText: string, params: SqlValue[]) {
      const pool = idleStatements.get(sqlText) ?? [];
      idleStatements.set(sqlText, pool);
      // A statement has one cursor, so concurrent queries with the same text each take their own.
      const statement = pool.pop() ?? (await prepare(sqlText));
      try {
        const rows = await statement.execute<Row>(params);
        pool.push(statement);
        return rows;
      } catch (error) {
        // SQLite reports the execution error a second time from finalize.
        await statement.finalize().catch(noop);
        throw error;
      }
    },

    async finalizeAll() {
      const statements = [...idleStatements.values()].flat();
      idleStatements.clear();
      for (const statement of statements) await statement.finalize();
    },
  };
}
