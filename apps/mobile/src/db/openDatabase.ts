import type { SqliteFiles } from '../services/sqlite';
import { createDatabase, type Database } from './database';
import { runMigrations } from './migrate';
import { migrations } from './migrations';

export async function openDatabase(files: SqliteFiles, name: string): Promise<Database> {
  const db = createDatabase(await files.open(name));
  try {
    await db.read((sql) => sql.script('PRAGMA journal_mode = WAL'));
    await runMigrations(db, migrations);
    return db;
  } catch (error) {
    await db.close();
    throw error;
  }
}
