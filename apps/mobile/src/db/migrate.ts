import type { Database, Sql } from './database';

/**
 * An SQL script or a TypeScript step. Both run with foreign keys off, so a table can be rebuilt,
 * and ON DELETE actions do not fire. A step writes its own SQL, because repositories follow the
 * latest schema. It also upgrades restored backups, whose catalog tables hold only the rows in use.
 */
export type Migration = string | ((sql: Sql) => Promise<void>);

export class NewerDatabaseError extends Error {}

export async function readSchemaVersion(sql: Sql): Promise<number> {
  const row = await sql.one<{ user_version: number }>('PRAGMA user_version');
  return row.user_version;
}

/** Returns the name of a table with a row whose parent is missing, or null. */
export async function findForeignKeyViolation(sql: Sql): Promise<string | null> {
  const row = await sql.get<{ table: string }>('SELECT * FROM pragma_foreign_key_check LIMIT 1');
  return row?.table ?? null;
}

/** Runs the pending `migrations` in one transaction, and leaves foreign keys on. */
export async function runMigrations(db: Database, migrations: readonly Migration[]): Promise<void> {
  const version = await db.read(readSchemaVersion);
  if (version > migrations.length) {
    throw new NewerDatabaseError(`user_version ${version} exceeds ${migrations.length}`);
  }
  if (version < migrations.length) {
    // With foreign keys on, DROP TABLE deletes child rows. The pragma is a no-op in a transaction.
    await db.read((sql) => sql.script('PRAGMA foreign_keys = OFF'));
    await db.write(async (sql) => {
      for (const migration of migrations.slice(version)) {
        await (typeof migration === 'string' ? sql.script(migration) : migration(sql));
      }
      const table = await findForeignKeyViolation(sql);
      if (table) throw new Error(`Migrating from ${version} broke a foreign key of ${table}`);
      await sql.script(`PRAGMA user_version = ${migrations.length}`);
    });
  }
  await db.read((sql) => sql.script('PRAGMA foreign_keys = ON'));
}
