import { missions } from '@tokkun/content/missions';
import type { Exercise } from '@tokkun/contract';
import compact from 'lodash/compact';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';

import { CATALOG_PARTS, parseUsableEntry } from '../account/catalogParts';
import type { CatalogEntries, CatalogPart } from '../db/catalogRepo';
import type { Sql } from '../db/database';

/** What a list of any revision satisfies. Its entries are then validated one at a time. */
export const downloadedListSchema = z
  .array(z.looseObject({ id: z.string() }))
  .min(1)
  .refine((entries) => uniqBy(entries, 'id').length === entries.length);
export type DownloadedList = z.infer<typeof downloadedListSchema>;

/** Replaces each entry that this version cannot use with its stored copy, or leaves it out. */
export async function selectUsableEntries<Part extends CatalogPart>(
  sql: Sql,
  part: Part,
  list: DownloadedList,
  canReplace: (stored: CatalogEntries[Part], downloaded: CatalogEntries[Part]) => boolean = () =>
    true,
): Promise<CatalogEntries[Part][]> {
  const { entrySchema, readStored } = CATALOG_PARTS[part];
  const storedById = new Map(
    (await readStored(sql)).map((row) => [row.id, parseUsableEntry(part, row)]),
  );
  const parsed = list.map((entry) => ({ id: entry.id, entry: entrySchema.safeParse(entry).data }));
  if (parsed.every(({ entry }) => !entry))
    throw new Error(`No downloaded entry of ${part} is usable`);

  return compact(
    parsed.map(({ id, entry }) => {
      const stored = storedById.get(id);
      const isUsable = entry && (!stored || canReplace(stored, entry));
      return isUsable ? entry : stored;
    }),
  );
}

/** Throws for a fragment: a list that lacks an exercise which a mission or another exercise needs. */
export async function selectUsableExercises(sql: Sql, list: DownloadedList): Promise<Exercise[]> {
  // Plan targets were written for the stored logging kind.
  const exercises = await selectUsableEntries(
    sql,
    'exercises',
    list,
    (stored, downloaded) => stored.logging === downloaded.logging,
  );

  const listedIds = new Set(list.map(({ id }) => id));
  const missingId = [
    ...list
      .flatMap(({ easier, harder }) => [easier, harder])
      .filter((id) => typeof id === 'string'),
    ...missions.flatMap(({ steps }) => steps.map((step) => step.exerciseId)),
  ].find((id) => !listedIds.has(id));
  if (missingId) throw new Error(`The downloaded exercises lack ${missingId}`);

  const usableIds = new Set(exercises.map(({ id }) => id));
  const resolveLink = (id: string | null): string | null => (id && usableIds.has(id) ? id : null);
  return exercises.map((exercise) => ({
    ...exercise,
    easier: resolveLink(exercise.easier),
    harder: resolveLink(exercise.harder),
  }));
}
