import { notInArray } from 'drizzle-orm';

import type { Queryable } from '../db/connection';
import { catalogDocuments } from '../db/schema';
import type { CatalogDocument, DocumentName } from './documents';

/** The published catalog, held in memory so that serving it takes no query. */
export interface CatalogCache {
  get(name: DocumentName): Promise<CatalogDocument | undefined>;
  /** Fetches whatever has been published since the last look. */
  refresh(): Promise<void>;
}

export function createCatalogCache(db: Queryable): CatalogCache {
  const documents = new Map<DocumentName, CatalogDocument>();

  async function refresh(): Promise<void> {
    const held = [...documents.values()].map(({ version }) => version);
    const published = await db
      .select()
      .from(catalogDocuments)
      .where(notInArray(catalogDocuments.version, held));
    for (const document of published) documents.set(document.name, document);
  }

  return {
    refresh,
    async get(name) {
      if (!documents.has(name)) await refresh();
      return documents.get(name);
    },
  };
}
