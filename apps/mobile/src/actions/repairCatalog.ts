import { getDatabaseName, type LocalServices } from '../account/account';
import { hasMalformedCatalogEntry } from '../db/backupCatalogRepo';
import { clearCatalogAppVersion } from '../db/catalogRepo';
import { withDatabaseFile } from '../db/databaseFile';

/** If a catalog entry is malformed, makes the next start reinstall the bundle. The account must be closed. */
export function repairCatalog({ sqlite }: LocalServices, userId: string): Promise<void> {
  return withDatabaseFile(sqlite, getDatabaseName(userId), (db) =>
    db.write(async (sql) => {
      if (await hasMalformedCatalogEntry(sql)) await clearCatalogAppVersion(sql);
    }),
  );
}
