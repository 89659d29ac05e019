import { BUNDLED_REVISION, loadBundledCatalog } from '@tokkun/content/bundled';
import compact from 'lodash/compact';
import differenceBy from 'lodash/differenceBy';

import {
  readCatalogVersion,
  replaceCatalogPart,
  saveCatalogVersion,
  type CatalogEntries,
  type CatalogPart,
} from '../db/catalogRepo';
import type { Database, Sql } from '../db/database';
import type { PartVersion } from '../db/tables';
import { CATALOG_PARTS, parseUsableEntry } from './catalogParts';

/**
 * The earlier app that stored a newer list dropped the fields and entries that it did not know.
 * `bundled` stands in for those until the list is downloaded again.
 */
async function completeStoredEntries<Part extends CatalogPart>(
  sql: Sql,
  part: Part,
  bundled: readonly CatalogEntries[Part][],
): Promise<CatalogEntries[Part][]> {
  const stored = await CATALOG_PARTS[part].readStored(sql);
  const usable = stored
    .filter(({ retired }) => !retired)
    .map((row) => parseUsableEntry(part, row) ?? bundled.find(({ id }) => id === row.id));
  return [...compact(usable), ...differenceBy(bundled, stored, 'id')];
}

async function installPart<Part extends CatalogPart>(
  sql: Sql,
  part: Part,
  bundled: readonly CatalogEntries[Part][],
  storedRevision = 0,
): Promise<PartVersion> {
  const entries =
    storedRevision > BUNDLED_REVISION ? await completeStoredEntries(sql, part, bundled) : bundled;
  await replaceCatalogPart(sql, part, entries);
  return { revision: Math.max(storedRevision, BUNDLED_REVISION), etag: null };
}

/** Writes the catalog that ships with the app, once per version. A newer stored list is kept. */
export async function installBundledCatalog(db: Database, appVersion: string): Promise<void> {
  const stored = await db.read(readCatalogVersion);
  const isInstalled =
    stored?.appVersion === appVersion &&
    Math.min(stored.exercises.revision, stored.themes.revision) >= BUNDLED_REVISION;
  if (isInstalled) return;

  const { exercises, themes } = loadBundledCatalog();
  await db.write(async (sql) =>
    saveCatalogVersion(sql, {
      appVersion,
      exercises: await installPart(sql, 'exercises', exercises, stored?.exercises.revision),
      themes: await installPart(sql, 'themes', themes, stored?.themes.revision),
    }),
  );
}
