import { loadAccount, type Account } from '../../account/account';
import type { AccountBase } from '../../account/accountBase';
import {
  CATALOG_ROW_FILTERS,
  clearDanglingExerciseLinks,
  hasMalformedCatalogEntry,
  resetRestoredCatalog,
} from '../../db/backupCatalogRepo';
import { forEachPage, readTableShapes, upsertColumns } from '../../db/backupRepo';
import { createDatabase, type Database, type Sql } from '../../db/database';
import { validateScreenReads } from './validateRestoredData';

/** `db` is null on the recovery screen, where the account's database will not open. */
export type RestoreTarget = Account | (AccountBase & { db: null });

async function copyCatalog(source: Sql, destination: Sql): Promise<void> {
  // Without a copy, `loadAccount` installs the bundled catalog.
  if (await hasMalformedCatalogEntry(source)) return;
  for (const table of await readTableShapes(source)) {
    const filter = CATALOG_ROW_FILTERS[table.name];
    if (!filter) continue;
    await forEachPage(source, table, filter, (columns) =>
      upsertColumns(destination, table, columns),
    );
  }
}

/**
 * Returns an account on an in-memory database, which `fill` brings to the latest schema version.
 * It then gets the catalog of `target`. The caller closes it.
 */
export async function createScratchAccount(
  target: RestoreTarget,
  fill: (scratch: Database) => Promise<void>,
): Promise<Account> {
  const scratch = createDatabase(await target.services.sqlite.openInMemory());
  try {
    await fill(scratch);
    await scratch.write(async (sql) => {
      await resetRestoredCatalog(sql);
      await target.db?.read((targetSql) => copyCatalog(targetSql, sql));
    });
    const account = await loadAccount(target, scratch);
    await account.writeWithCatalog(clearDanglingExerciseLinks);
    await validateScreenReads(account);
    return account;
  } catch (error) {
    await scratch.close();
    throw error;
  }
}
