import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { createStatementCache, type PreparedStatement } from '../src/db/statementCache';
import type { SqliteFiles, SqlValue } from '../src/services/sqlite';

export const deviceSqlite: SqliteFiles = {
  async open(name) {
    // A shared connection would be closed by an account that is still on its way out.
    const database = await openDatabaseAsync(name, { useNewConnection: true });
    const statements = createStatementCache((sqlText) => prepareStatement(database, sqlText));
    return {
      exec: (script) => database.execAsync(script),
      query: statements.query,
      async close() {
        await statements.finalizeAll();
        await database.closeAsync();
      },
    };
  },
  remove: (name) => deleteDatabaseAsync(name),
};

async function prepareStatement(
  database: SQLiteDatabase,
  sqlText: string,
): Promise<PreparedStatement> {
  const statement = await database.prepareAsync(sqlText);
  return {
    async execute<Row>(params: SqlValue[]) {
      const result = await statement.executeAsync<Row>(params);
      return result.getAllAsync();
    },
    finalize: () => statement.finalizeAsync(),
  };
}
