import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES, unpaced, type Pace } from '@tokkun/transfer';

import type { Account } from '../../account/account';
import { countCarriedRows, readCarriedRows, readTableShapes } from '../../db/backupRepo';
import type { FileService, OutgoingFile } from '../../services/files';
import { changeSettings } from '../changeSettings';
import { UserError } from '../errors';
import { createBackupWriter } from './backupFile';

const ROWS_PER_BLOCK = 5000;

export async function createBackup(account: Account, pace: Pace = unpaced): Promise<OutgoingFile> {
  const createdAt = account.now();
  const settings = { ...account.settings.getState(), lastBackupAt: createdAt };
  const writer = createBackupWriter({ createdAt, settings });

  // One turn in the database's queue, so no write can come between two tables.
  await account.db.read(async (sql) => {
    const tables = await readTableShapes(sql);
    const total = await countCarriedRows(sql, tables);
    let copied = 0;
    for (const table of tables) {
      let page = { lastRowId: -1, rowCount: ROWS_PER_BLOCK, columns: {} };
      while (page.rowCount === ROWS_PER_BLOCK) {
        page = await readCarriedRows(sql, table, page.lastRowId, ROWS_PER_BLOCK);
        writer.add({ table: table.name, columns: page.columns });
        copied += page.rowCount;
        await pace(copied / total);
      }
    }
  });

  const text = writer.finish();
  if (text.length > MAX_FILE_BYTES) {
    throw new UserError(
      `A backup would be over the ${MAX_FILE_MEGABYTES} MB limit. Export a CSV instead.`,
    );
  }
  return { name: `tokkun-backup-${account.today()}.json`, mimeType: 'application/json', text };
}

export async function shareBackup(account: Account, files: FileService, pace: Pace): Promise<void> {
  const lastBackupAt = account.now();
  await files.share(await createBackup(account, pace));
  await changeSettings(account, { lastBackupAt });
}
