import type { Account } from '../../account/account';
import { getDatabaseName, type AccountBase } from '../../account/accountBase';
import { getRestorePointFileName, type RestorePoint } from '../../account/restorePoint';
import { findCharacter } from '../../db/characterRepo';
import { copyDatabaseToFile, isDatabaseIntact, withDatabaseFile } from '../../db/databaseFile';
import { deleteDatabase } from '../../db/openDatabase';
import { changeSettings } from '../changeSettings';
import { logError } from '../errorLog';
import { rollPeriods } from '../game/rollPeriods';
import type { StagedBackup } from './openBackup';
import type { RestoreTarget } from './scratchAccount';

export interface Restored {
  /** Settings live outside the database, so they can fail after the rest is safely in. */
  settingsApplied: boolean;
}

/** Returns whether there was data to keep in the file `copyName`. */
async function replaceOpenDatabase(
  account: Account,
  scratch: Account,
  copyName: string,
): Promise<boolean> {
  const hasData = (await account.db.read(findCharacter)) !== null;
  if (hasData) await copyDatabaseToFile(account.db, account.services.sqlite, copyName);
  await account.replaceDatabase(scratch);
  return hasData;
}

/** Returns whether there was intact data to keep in the file `copyName`. */
async function replaceClosedDatabase(
  { services: { sqlite }, userId }: AccountBase,
  scratch: Account,
  copyName: string,
): Promise<boolean> {
  const name = getDatabaseName(userId);
  const isIntact = await withDatabaseFile(sqlite, name, isDatabaseIntact);
  if (isIntact) {
    await withDatabaseFile(sqlite, name, (db) => copyDatabaseToFile(db, sqlite, copyName));
  } else {
    // SQLite cannot write to a file whose header is corrupt.
    await deleteDatabase(sqlite, name);
  }
  await copyDatabaseToFile(scratch.db, sqlite, name);
  return isIntact;
}

async function saveRestorePoint(account: AccountBase, point: RestorePoint): Promise<void> {
  const previous = account.restorePoint.getState();
  await account.restorePoint.update(() => point);
  if (previous) {
    await account.services.sqlite.remove(getRestorePointFileName(account.userId, previous.slot));
  }
}

/** Replaces everything with `backup`, or else changes nothing. The old data becomes the restore point. */
export async function restoreBackup(
  target: RestoreTarget,
  backup: StagedBackup,
): Promise<Restored> {
  const { scratch, operation } = backup;
  const slot = target.restorePoint.getState()?.slot === 'a' ? 'b' : 'a';
  const copyName = getRestorePointFileName(target.userId, slot);

  await rollPeriods(scratch);
  const hasCopy = target.db
    ? await replaceOpenDatabase(target, scratch, copyName)
    : await replaceClosedDatabase(target, scratch, copyName);

  if (hasCopy) {
    await saveRestorePoint(target, {
      slot,
      createdAt: target.now(),
      replacedBy: operation,
      settings: target.settings.getState(),
    }).catch((error: unknown) => logError(target.services, 'action', error));
  }
  const [settings] = await Promise.allSettled([changeSettings(target, backup.settings)]);
  return { settingsApplied: settings.status === 'fulfilled' };
}
