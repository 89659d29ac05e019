import noop from 'lodash/noop';

import type { SqliteFiles } from '../services/sqlite';
import { createDatabase, type Database } from './database';
import { copyDatabaseToFile, withDatabaseFile } from './databaseFile';
import { readSchemaVersion, runMigrations } from './migrate';
import { migrations } from './migrations';

const getUpgradeCopyName = (name: string): string => `${name}.old`;

/**
 * Opens and migrates the file `name`, and returns what `load` makes of it. An upgrade is kept only
 * if `load` succeeds, so that a corrected app can start again from the original data.
 */
export async function openDatabase<Result>(
  files: SqliteFiles,
  name: string,
  load: (db: Database) => Promise<Result>,
): Promise<Result> {
  const copyName = getUpgradeCopyName(name);
  const db = createDatabase(await files.open(name));
  try {
    await db.read((sql) => sql.script('PRAGMA journal_mode = WAL'));
    const version = await db.read(readSchemaVersion);
    if (version > 0 && version < migrations.length) await copyDatabaseToFile(db, files, copyName);
    await runMigrations(db, migrations);
    const result = await load(db);
    // Also removes the copy of an interrupted launch, before new writes can make it stale.
    await files.remove(copyName);
    return result;
  } catch (error) {
    // If this fails too, the copy stays for the next launch, and the first error is reported.
    await revertUpgrade(db, files, copyName).catch(noop);
    await db.close();
    throw error;
  }
}

async function revertUpgrade(db: Database, files: SqliteFiles, copyName: string): Promise<void> {
  await withDatabaseFile(files, copyName, async (copy) => {
    // A copy that was never made opens as an empty database.
    if ((await copy.read(readSchemaVersion)) > 0) await db.copyFrom(copy);
  });
  await files.remove(copyName);
}

/** Deletes the closed file `name`, and any copy that an upgrade left. */
export async function deleteDatabase(files: SqliteFiles, name: string): Promise<void> {
  await files.remove(getUpgradeCopyName(name));
  await files.remove(name);
}
