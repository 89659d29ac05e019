import { exerciseSchema, themeSchema } from '@tokkun/contract';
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
  /** An entry stored by an earlier version of the app may fail `entrySchema`. */
  readStored(sql: Sql): Promise<UnparsedEntry<Entry>[]>;
}

export const CATALOG_PARTS: { [Part in CatalogPart]: PartDefinition<CatalogEntries[Part]> } = {
  exercises: { entrySchema: exerciseSchema, readStored: readExercises },
  themes: { entrySchema: themeSchema, readStored: readThemes },
};
