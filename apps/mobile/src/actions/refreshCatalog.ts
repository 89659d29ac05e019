import { missions } from '@tokkun/content';
import { exerciseListSchema, themeListSchema } from '@tokkun/contract';
import type { ZodType } from 'zod';

import type { Account } from '../account/account';
import type { Api } from '../api/api';
import { bodyOf } from '../api/http';
import {
  readCatalogVersion,
  replaceCatalogPart,
  saveCatalogEtag,
  type CatalogPart,
} from '../db/catalogRepo';

/** A well-formed list can still be a fragment; a whole one holds all that is pointed at. */
const wholeExerciseList = exerciseListSchema.refine((exercises) => {
  const ids = new Set(exercises.map((exercise) => exercise.id));
  const needed = [
    ...exercises.flatMap(({ easier, harder }) => [easier, harder]),
    ...missions.flatMap((mission) => mission.steps.map((step) => step.exerciseId)),
  ];
  return ids.size === exercises.length && needed.every((id) => id === null || ids.has(id));
});

const SCHEMAS: Record<CatalogPart, ZodType<{ id: string }[]>> = {
  exercises: wholeExerciseList,
  themes: themeListSchema,
};

/** Gives true if the catalog changed. Rejects, changing nothing, if either download is bad. */
export async function refreshCatalog(account: Account, api: Api): Promise<boolean> {
  const version = await account.db.read(readCatalogVersion);
  const downloads = await Promise.all(
    (['exercises', 'themes'] as const).map(async (part) => {
      const reply = await api.catalog(part, version?.[part] ?? null);
      return reply.status === 304
        ? []
        : { part, etag: reply.etag, items: bodyOf(reply, SCHEMAS[part]) };
    }),
  );
  const changes = downloads.flat();
  if (changes.length === 0) return false;

  await account.writeWithCatalog(async (sql) => {
    for (const { part, etag, items } of changes) {
      await replaceCatalogPart(sql, part, items);
      await saveCatalogEtag(sql, part, etag);
    }
  });
  return true;
}
