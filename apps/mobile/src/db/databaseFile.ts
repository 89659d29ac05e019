import type { SqliteFiles } from '../services/sqlite';
import { createDatabase, type Database } from './database';
import { isCorruptionError } from './errors';

/** Opens the file `name` as it is, without migrations, for the duration of `work`. */
export async function withDatabaseFile<Result>(
  files: SqliteFiles,
  name: string,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const db = createDatabase(await files.open(name));
  try {
    return await work(db);
  } finally {
    await db.close();
  }
}

export function copyDatabaseToFile(db: Database, files: SqliteFiles, name: string): Promise<void> {
  return withDatabaseFile(files, name, (copy) => copy.copyFrom(db));
}

/** Reads every page, so its time grows with the history. */
export async function isDatabaseIntact(db: Database): Promise<boolean> {
  try {
    const row = await db.read((sql) => sql.one<{ quick_check: string }>('PRAGMA quick_check(1)'));
    return row.quick_check === 'ok';
  } catch (error) {
    if (isCorruptionError(error)) return false;
    throw error;
  }
}
