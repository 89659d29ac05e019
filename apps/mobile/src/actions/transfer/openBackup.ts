import { FileError, partOf, readWholeText, unpaced, type Pace } from '@tokkun/transfer';

import { getDatabaseName, type Account } from '../../account/account';
import { getRestorePointFileName, type RestorePoint } from '../../account/restorePoint';
import { readHoldings, type Holdings } from '../../db/backupRepo';
import { isDatabaseIntact, withDatabaseFile } from '../../db/databaseFile';
import { runMigrations } from '../../db/migrate';
import { migrations } from '../../db/migrations';
import type { PickedFile } from '../../services/files';
import { UserError } from '../errors';
import { parseBackup, type BackupHead } from './backupFile';
import { loadBackupRows } from './loadBackupRows';
import { createScratchAccount, type RestoreTarget } from './scratchAccount';
import { validateRows } from './validateRestoredData';

/** Upgraded and validated data. The caller closes `scratch.db` once it is restored or declined. */
export interface StagedBackup extends BackupHead {
  operation: RestorePoint['replacedBy'];
  scratch: Account;
}

export interface RestorePreview {
  backup: StagedBackup;
  inBackup: Holdings;
  /** Null if the phone's database will not open. */
  onPhone: Holdings | null;
  /** The database will not open and is corrupt, so the restore keeps no copy of it for Undo. */
  isPhoneCorrupt: boolean;
}

/** Reads and checks a backup, and changes nothing. A FileError says why one is refused. */
export async function openBackup(
  target: RestoreTarget,
  file: PickedFile,
  pace: Pace = unpaced,
): Promise<RestorePreview> {
  const parsed = await parseBackup(
    await readWholeText(file, partOf(pace, 0, 0.1)),
    partOf(pace, 0.1, 0.3),
  );
  const scratch = await createScratchAccount(target, async (db) => {
    await loadBackupRows(db, parsed, partOf(pace, 0.3, 0.9));
    await runMigrations(db, migrations);
    await db.read(validateRows);
  });
  const { createdAt, settings } = parsed;
  return createPreview(target, { operation: 'restore', createdAt, settings, scratch });
}

const CORRUPT_RESTORE_POINT = 'The earlier data is damaged, so it cannot be brought back.';

/** Like `openBackup`, for the data that the last restore or undo replaced. */
export async function openRestorePoint(
  target: RestoreTarget,
  { slot, replacedBy, createdAt, settings }: RestorePoint,
): Promise<RestorePreview> {
  const fileName = getRestorePointFileName(target.userId, slot);
  const scratch = await createScratchAccount(target, (db) =>
    withDatabaseFile(target.services.sqlite, fileName, async (copy) => {
      if (!(await isDatabaseIntact(copy))) throw new UserError(CORRUPT_RESTORE_POINT);
      await db.copyFrom(copy);
      await runMigrations(db, migrations);
    }),
  ).catch((cause: unknown) => {
    throw cause instanceof FileError ? new UserError(CORRUPT_RESTORE_POINT, { cause }) : cause;
  });
  const operation = replacedBy === 'undo' ? 'redo' : 'undo';
  return createPreview(target, { operation, createdAt, settings, scratch });
}

async function createPreview(target: RestoreTarget, backup: StagedBackup): Promise<RestorePreview> {
  try {
    const inBackup = await backup.scratch.db.read(readHoldings);
    const onPhone = target.db && (await target.db.read(readHoldings));
    const fileName = getDatabaseName(target.userId);
    const isPhoneCorrupt =
      !target.db && !(await withDatabaseFile(target.services.sqlite, fileName, isDatabaseIntact));
    return { backup, inBackup, onPhone, isPhoneCorrupt };
  } catch (error) {
    await backup.scratch.db.close();
    throw error;
  }
}
