import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqliteFiles } from '../src/services/sqlite';

export const deviceSqlite: SqliteFiles = {
  async open(name) {
    // A shared connection would be closed by an account that is still on its way out.
    const database = await openDatabaseAsync(name, { useNewConnection: true });
    return {
      exec: (script) => database.execAsync(script),
      query: (statement, params) => database.getAllAsync(statement, params),
      close: () => database.closeAsync(),
    };
  },
  remove: (name) => deleteDatabaseAsync(name),
};
