import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { createStatementCache, type PreparedStatement } from '@tokkun/mobile/src/db/statementCache';
import type { SqliteConnection, SqliteFiles, SqlValue } from '@tokkun/mobile/src/services/sqlite';
import BetterSqlite from 'better-sqlite3';

/** The app's SQLite interface on better-sqlite3: files in `directory`, or in memory without one. */
export function createNodeSqlite(directory?: string): SqliteFiles {
  // Without a directory, the contents of each closed database.
  const images = new Map<string, Buffer>();
  return {
    open: async (name) =>
      directory
        ? connect(new BetterSqlite(join(directory, name)))
        : connect(new BetterSqlite(images.get(name) ?? ':memory:'), (database) =>
            images.set(name, database.serialize()),
          ),
    openInMemory: async () => connect(new BetterSqlite(':memory:')),
    async remove(name) {
      if (directory) rmSync(join(directory, name), { force: true });
      else images.delete(name);
    },
  };
}

function connect(
  initialDatabase: BetterSqlite.Database,
  beforeClose?: (database: BetterSqlite.Database) => void,
): SqliteConnection {
  let database = initialDatabase;
  const statements = createStatementCache((sqlText) =>
    withPlainErrors(() => prepareStatement(database, sqlText)),
  );
  return {
    getHandle: () => database,
    exec: (script) => withPlainErrors(() => void database.exec(script)),
    query: statements.query,
    mutate: statements.mutate,
    copyFrom: (source) =>
      withPlainErrors(async () => {
        const sourceDatabase = source.getHandle() as BetterSqlite.Database;
        if (database.memory) {
          // better-sqlite3 backs up only to a file.
          const copy = cloneInMemory(sourceDatabase);
          await statements.finalizeAll();
          database.close();
          database = copy;
        } else {
          await sourceDatabase.backup(database.name);
        }
      }),
    close: () =>
      withPlainErrors(() => {
        beforeClose?.(database);
        database.close();
      }),
  };
}

function cloneInMemory(source: BetterSqlite.Database): BetterSqlite.Database {
  // Header bytes 18 and 19 are 2 in WAL mode, which an in-memory database cannot use.
  return new BetterSqlite(source.serialize().fill(1, 18, 20));
}

function prepareStatement(database: BetterSqlite.Database, sqlText: string): PreparedStatement {
  const statement = database.prepare(sqlText);
  return {
    query: <Row>(params: SqlValue[]) =>
      withPlainErrors(() => {
        const bound = createBindings(sqlText, params);
        if (statement.reader) return statement.all(bound) as Row[];
        statement.run(bound);
        return [];
      }),
    mutate: (params) =>
      withPlainErrors(() => statement.run(createBindings(sqlText, params)).changes),
    // better-sqlite3 finalizes a statement on garbage collection, or when the database closes.
    finalize: () => Promise.resolve(),
  };
}

/** better-sqlite3 takes ?1, ?2… by name. Like expo-sqlite on iOS, it binds every number as REAL. */
function createBindings(sqlText: string, params: SqlValue[]): unknown {
  return /\?\d/.test(sqlText)
    ? Object.fromEntries(params.map((value, index) => [index + 1, value]))
    : params;
}

/** Jest does not recognise errors made by a native module. */
async function withPlainErrors<Result>(work: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch (cause) {
    throw new Error((cause as Error).message, { cause });
  }
}
