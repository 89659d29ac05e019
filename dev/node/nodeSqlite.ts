import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { createStatementCache, type PreparedStatement } from '@tokkun/mobile/src/db/statementCache';
import type { SqliteConnection, SqliteFiles, SqlValue } from '@tokkun/mobile/src/services/sqlite';
import BetterSqlite from 'better-sqlite3';

/** The app's SQLite interface on better-sqlite3: files in `directory`, or in memory without one. */
export function createNodeSqlite(directory?: string): SqliteFiles {
  return {
    open: async (name) => connect(new BetterSqlite(directory ? join(directory, name) : ':memory:')),
    async remove(name) {
      if (directory) rmSync(join(directory, name));
    },
  };
}

function connect(database: BetterSqlite.Database): SqliteConnection {
  const statements = createStatementCache((sqlText) =>
    withPlainErrors(() => prepareStatement(database, sqlText)),
  );
  return {
    exec: (script) => withPlainErrors(() => void database.exec(script)),
    query: statements.query,
    close: () => withPlainErrors(() => void database.close()),
  };
}

function prepareStatement(database: BetterSqlite.Database, sqlText: string): PreparedStatement {
  const statement = database.prepare(sqlText);
  return {
    execute: <Row>(params: SqlValue[]) =>
      withPlainErrors(() => {
        const bound = bind(sqlText, params);
        if (statement.reader) return statement.all(bound) as Row[];
        statement.run(bound);
        return [];
      }),
    // better-sqlite3 finalizes a statement on garbage collection, or when the database closes.
    finalize: () => Promise.resolve(),
  };
}

/** better-sqlite3 binds whole numbers as REAL, and takes ?1, ?2… by name. The phone does neither. */
function bind(text: string, params: SqlValue[]): unknown {
  const values = params.map((value) => (Number.isInteger(value) ? BigInt(value as number) : value));
  return /\?\d/.test(text)
    ? Object.fromEntries(values.map((value, index) => [index + 1, value]))
    : values;
}

/** Jest does not recognise errors made by a native module. */
async function withPlainErrors<Result>(work: () => Result): Promise<Result> {
  try {
    return work();
  } catch (cause) {
    throw new Error((cause as Error).message, { cause });
  }
}
