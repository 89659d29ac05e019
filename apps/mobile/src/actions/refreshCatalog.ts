import { BUNDLED_REVISION } from '@tokkun/content/bundled';
import compact from 'lodash/compact';

import type { Account } from '../account/account';
import type { Api } from '../api/api';
import { bodyOf } from '../api/http';
import {
  readCatalogVersion,
  replaceCatalogPart,
  savePartVersion,
  type CatalogPart,
} from '../db/catalogRepo';
import type { Sql } from '../db/database';
import type { PartVersion } from '../db/tables';
import {
  downloadedListSchema,
  selectUsableEntries,
  selectUsableExercises,
  type DownloadedList,
} from './catalogDownload';

interface Download {
  part: CatalogPart;
  version: PartVersion;
  /** Null for an older list. Only its ETag is stored, so that it is not downloaded again. */
  list: DownloadedList | null;
}

/** Returns null if the server's list is the one seen last time. */
async function downloadPart(
  api: Api,
  part: CatalogPart,
  stored: PartVersion,
): Promise<Download | null> {
  const reply = await api.catalog(part, stored.etag);
  if (reply.status === 304) return null;
  const list = bodyOf(reply, downloadedListSchema);
  const { etag, revision } = reply;
  // The bundle wins a tie, since it also holds the edits made after that publication.
  // The stored revision is accepted again, because an updated app may use more of its entries.
  return revision > BUNDLED_REVISION && revision >= stored.revision
    ? { part, version: { etag, revision }, list }
    : { part, version: { ...stored, etag }, list: null };
}

async function saveDownload(sql: Sql, { part, version, list }: Download): Promise<void> {
  await savePartVersion(sql, part, version);
  if (!list) return;
  const entries =
    part === 'exercises'
      ? await selectUsableExercises(sql, list)
      : await selectUsableEntries(sql, part, list);
  await replaceCatalogPart(sql, part, entries);
}

/** Returns true if the catalog changed. Rejects, changing nothing, if either list is malformed. */
export async function refreshCatalog(account: Account, api: Api): Promise<boolean> {
  const stored = await account.db.read(readCatalogVersion);
  if (!stored) throw new Error('The bundled catalog is not installed');
  const downloads = compact(
    await Promise.all([
      downloadPart(api, 'exercises', stored.exercises),
      downloadPart(api, 'themes', stored.themes),
    ]),
  );
  if (downloads.length === 0) return false;

  const hasChanged = downloads.some(({ list }) => list);
  const write = hasChanged ? account.writeWithCatalog : account.db.write;
  await write(async (sql) => {
    for (const download of downloads) await saveDownload(sql, download);
  });
  return hasChanged;
}
