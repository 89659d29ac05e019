import { exerciseSchema, themeSchema } from '@tokkun/contract';
import attempt from 'lodash/attempt';
import type { ZodType } from 'zod';

import {
  readExercises,
  readThemes,
  type CatalogEntries,
  type CatalogPart,
  type UnparsedEntry,
} from '../db/catalogRepo';
import type { Sql } from '../db/database';

interface PartDefinition<Entry> {
  /** Accepts the entries that this version of the app can use. */
  entrySchema: ZodType<Entry>;
  readStored(sql: Sql): Promise<UnparsedEntry<Entry>[]>;
}

export const CATALOG_PARTS: { [Part in CatalogPart]: PartDefinition<CatalogEntries[Part]> } = {
  exercises: { entrySchema: exerciseSchema, readStored: readExercises },
  themes: { entrySchema: themeSchema, readStored: readThemes },
};

/** Undefined if `row` is malformed, or an earlier app stored it in a shape that `part` no longer has. */
export function parseUsableEntry<Part extends CatalogPart>(
  part: Part,
  row: UnparsedEntry<CatalogEntries[Part]>,
): CatalogEntries[Part] | undefined {
  return CATALOG_PARTS[part].entrySchema.safeParse(attempt(row.parse)).data;
}
