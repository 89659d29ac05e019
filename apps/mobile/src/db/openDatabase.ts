import type { SqliteFiles } from '../services/sqlite';
import { createDatabase, type Database } from './database';
import { migrations } from './migrations';

export class NewerDatabaseError extends Error {}

export async function openDatabase(files: SqliteFiles, name: string): Promise<Database> {
  const db = createDatabase(await files.open(name));
  try {
    await db.read((sql) => sql.script('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON'));
    await migrate(db);
    return db;
  } catch (error) {
    await db.close();
    throw error;
  }
}

async function migrate(db: Database): Promise<void> {
  const { user_version: applied } = await db.read((sql) =>
    sql.one<{ user_version: number }>('PRAGMA user_version'),
  );
  if (applied > migrations.length) {
    throw new NewerDatabaseError(`Format ${applied} is newer than ${migrations.length}`);
  }
  for (let version = applied + 1; version <= migrations.length; version += 1) {
    await db.write((sql) =>
      sql.script(`${migrations[version - 1]}; PRAGMA user_version = ${version}`),
    );
  }
}
