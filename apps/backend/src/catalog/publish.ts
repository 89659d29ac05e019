import { ne } from 'drizzle-orm';

import { inTransaction, type Database } from '../db/connection';
import { catalogDocuments } from '../db/schema';
import { DOCUMENT_NAMES, encodeDocument, type Catalog, type DocumentName } from './documents';

/** Replaces both lists or neither, and answers the names of those that changed. */
export async function publishCatalog(db: Database, catalog: Catalog): Promise<DocumentName[]> {
  const documents = await Promise.all(DOCUMENT_NAMES.map((name) => encodeDocument(name, catalog)));
  return inTransaction(db, async (tx) => {
    const changed: DocumentName[] = [];
    for (const document of documents) {
      const { rowCount } = await tx
        .insert(catalogDocuments)
        .values(document)
        .onConflictDoUpdate({
          target: catalogDocuments.name,
          set: document,
          setWhere: ne(catalogDocuments.version, document.version),
        });
      if (rowCount) changed.push(document.name);
    }
    return changed;
  });
}
