import { sql } from 'drizzle-orm';

import { inTransaction, type Database, type Queryable } from '../db/connection';
import { catalogDocuments, publishedExercises } from '../db/schema';
import {
  DOCUMENT_NAMES,
  encodeDocument,
  serializeList,
  type Catalog,
  type DocumentName,
} from './documents';

export interface Publication {
  changed: DocumentName[];
  revision: number;
}

/** Plans on phones hold targets for an exercise's logging kind, even after it is retired. */
async function freezeLoggingKinds(tx: Queryable, exercises: Catalog['exercises']): Promise<void> {
  const published = await tx.select().from(publishedExercises);
  const loggingById = new Map(published.map(({ id, logging }) => [id, logging]));
  const faults = exercises.flatMap(({ id, logging }) => {
    const frozen = loggingById.get(id) ?? logging;
    return frozen === logging
      ? []
      : `${id}: logging cannot change from "${frozen}" to "${logging}". Retire the exercise, and add one with a new id.`;
  });
  if (faults.length > 0) throw new Error([...faults, 'Nothing was published.'].join('\n'));
  const rows = exercises.map(({ id, logging }) => ({ id, logging }));
  await tx.insert(publishedExercises).values(rows).onConflictDoNothing();
}

/**
 * Replaces both lists or neither. A list that changed gets a revision above both `catalog.revision`
 * and every published one, so no revision is ever reused for different content.
 */
export function publishCatalog(db: Database, catalog: Catalog): Promise<Publication> {
  return inTransaction(db, async (tx) => {
    // Serializes publishers, and does not block readers.
    await tx.execute(sql`LOCK TABLE ${catalogDocuments} IN EXCLUSIVE MODE`);
    await freezeLoggingKinds(tx, catalog.exercises);

    const published = await tx.select().from(catalogDocuments);
    const changed = DOCUMENT_NAMES.filter((name) => {
      const document = published.find((candidate) => candidate.name === name);
      return !document?.identity.equals(serializeList(catalog[name]));
    });
    const latestRevision = Math.max(catalog.revision, ...published.map(({ revision }) => revision));
    const revision = changed.length > 0 ? latestRevision + 1 : latestRevision;

    for (const name of changed) {
      const document = await encodeDocument(name, { ...catalog, revision });
      await tx
        .insert(catalogDocuments)
        .values(document)
        .onConflictDoUpdate({ target: catalogDocuments.name, set: document });
    }
    return { changed, revision };
  });
}
