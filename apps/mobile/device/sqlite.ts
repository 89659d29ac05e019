import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';

import { createStatementCache, type PreparedStatement } from '../src/db/statementCache';
import type { SqliteConnection, SqliteFiles, SqlValue } from '../src/services/sqlite';

export const deviceSqlite: SqliteFiles = {
  open: openConnection,
  openInMemory: () => openConnection(':memory:'),
  async remove(name) {
    // expo-sqlite refuses to delete a missing file and cannot test for one. Opening creates it.
    const connection = await openConnection(name);
    await connection.close();
    await deleteDatabaseAsync(name);
  },
};

async function openConnection(name: string): Promise<SqliteConnection> {
  // A shared connection would be closed by an account that is still on its way out.
  const database = await openDatabaseAsync(name, { useNewConnection: true });
  const statements = createStatementCache((sqlText) => prepareStatement(database, sqlText));
  return {
    getHandle: () => database,
    exec: (script) => database.execAsync(script),
    query: statements.query,
    mutate: statements.mutate,
    copyFrom: (source) =>
      backupDatabaseAsync({
        sourceDatabase: source.getHandle() as SQLiteDatabase,
        destDatabase: database,
      }),
    async close() {
      await statements.finalizeAll();
      await database.closeAsync();
    },
  };
}

async function prepareStatement(
  database: SQLiteDatabase,
  sqlText: string,
): Promise<PreparedStatement> {
  const statement = await database.prepareAsync(sqlText);
  return {
    async query<Row>(params: SqlValue[]) {
      const result = await statement.executeAsync<Row>(params);
      return result.getAllAsync();
    },
    mutate: async (params) => (await statement.executeAsync(params)).changes,
    finalize: () => statement.finalizeAsync(),
  };
}
