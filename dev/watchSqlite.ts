import type { SqliteFiles } from '@tokkun/mobile/src/services/sqlite';

/** Calls `before` ahead of every statement, to count statements or, by throwing, to fail one. */
export function watchSqlite(files: SqliteFiles, before: (statement: string) => void): SqliteFiles {
  return {
    ...files,
    async open(name) {
      const connection = await files.open(name);
      return {
        ...connection,
        async exec(script) {
          before(script);
          return connection.exec(script);
        },
        async query(statement, params) {
          before(statement);
          return connection.query(statement, params);
        },
        async mutate(statement, params) {
          before(statement);
          return connection.mutate(statement, params);
        },
        async copyFrom(source) {
          // A page copy has no SQL text, but writes to the disk as a statement does.
          before('-- REPLACE all pages');
          return connection.copyFrom(source);
        },
      };
    },
  };
}
