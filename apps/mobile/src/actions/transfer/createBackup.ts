import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES, unpaced, type Pace } from '@tokkun/transfer';

import type { Account } from '../../account/account';
import { readBackupRowFilters } from '../../db/backupCatalogRepo';
import { countRows, forEachPage, readTableShapes } from '../../db/backupRepo';
import type { FileService, OutgoingFile } from '../../services/files';
import { changeSettings } from '../changeSettings';
import { UserError } from '../errors';
import { createBackupWriter } from './backupFile';

export async function createBackup(account: Account, pace: Pace = unpaced): Promise<OutgoingFile> {
  const createdAt = account.now();
  const settings = { ...account.settings.getState(), lastBackupAt: createdAt };
  const writer = createBackupWriter({ createdAt, settings });

  // One turn in the database's queue, so no write can come between two tables.
  await account.db.read(async (sql) => {
    const tables = await readTableShapes(sql);
    const filters = await readBackupRowFilters(sql);
    const totalCount = await countRows(sql, tables);
    let copiedCount = 0;
    for (const table of tables) {
      await forEachPage(sql, table, filters[table.name] ?? 'true', async (columns, rowCount) => {
        writer.add({ table: table.name, columns });
        copiedCount += rowCount;
        await pace(copiedCount / totalCount);
      });
    }
  });

  const text = writer.finish();
  if (new TextEncoder().encode(text).byteLength > MAX_FILE_BYTES) {
    throw new UserError(
      `A backup would be over the ${MAX_FILE_MEGABYTES} MB limit. Export a CSV instead.`,
    );
  }
  return { name: `tokkun-backup-${account.today()}.json`, mimeType: 'application/json', text };
}

/** Returns false, and records no backup, if the user cancels. */
export async function saveBackup(
  account: Account,
  files: FileService,
  pace: Pace,
): Promise<boolean> {
  const lastBackupAt = account.now();
  const isSaved = await files.save(await createBackup(account, pace));
  if (isSaved) await changeSettings(account, { lastBackupAt });
  return isSaved;
}
