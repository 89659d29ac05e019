import {
  splitTheme,
  type Exercise,
  type Theme,
  type World,
  type WorldStory,
} from '@tokkun/contract';

import type { Sql } from './database';
import { parseStoredJson } from './parseStoredJson';
import { selectRow, selectRows, updateRows, upsertRows } from './rows';
import {
  catalogVersionTable,
  exercisesTable,
  themesTable,
  type CatalogVersion,
  type PartVersion,
} from './tables';

export interface CatalogEntries {
  exercises: Exercise;
  themes: Theme;
}
export type CatalogPart = keyof CatalogEntries;
export type StoredExercise = Exercise & { custom: boolean; retired: boolean };

export function readCatalogVersion(sql: Sql): Promise<CatalogVersion | null> {
  return selectRow(sql, catalogVersionTable);
}

export function saveCatalogVersion(sql: Sql, version: Omit<CatalogVersion, 'id'>): Promise<void> {
  return upsertRows(sql, catalogVersionTable, [{ ...version, id: 1 }]);
}

export function clearCatalogAppVersion(sql: Sql): Promise<void> {
  return updateRows(sql, catalogVersionTable, { appVersion: '' }, 'id = 1');
}

export function savePartVersion(sql: Sql, part: CatalogPart, version: PartVersion): Promise<void> {
  return updateRows(sql, catalogVersionTable, { [part]: version }, 'id = 1');
}

/** ASCII text reaches JavaScript as a plain copy. One other character makes all of it decode to UTF-16. */
function stringifyAsAscii(value: object): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

const ENTRY_WRITERS: {
  [Part in CatalogPart]: (sql: Sql, entries: readonly CatalogEntries[Part][]) => Promise<void>;
} = {
  async exercises(sql, exercises) {
    const rows = exercises.map((exercise, position) => ({
      id: exercise.id,
      position,
      retired: false,
      data: stringifyAsAscii(exercise),
    }));
    await updateRows(sql, exercisesTable, { retired: true }, 'NOT custom');
    await upsertRows(sql, exercisesTable, rows);
  },
  async themes(sql, themes) {
    const rows = themes.map(splitTheme).map(({ world, story }, position) => ({
      id: world.id,
      position,
      retired: false,
      data: stringifyAsAscii(world),
      story: JSON.stringify(story),
    }));
    await updateRows(sql, themesTable, { retired: true }, 'NOT retired');
    await upsertRows(sql, themesTable, rows);
  },
};

/** Stores `entries` in order, and retires the published entries that are not among them. */
export function replaceCatalogPart<Part extends CatalogPart>(
  sql: Sql,
  part: Part,
  entries: readonly CatalogEntries[Part][],
): Promise<void> {
  return ENTRY_WRITERS[part](sql, entries);
}

/** A row whose JSON is parsed only when `parse` is called. */
export interface UnparsedEntry<Entry> {
  id: string;
  retired: boolean;
  parse(): Entry;
}

// Start-up runs the next two reads, so they select only the columns that they need.
type RawEntry = { id: string; retired: number; data: string };

/** Published exercises in the planner's order, then the user's own. */
export async function readExercises(sql: Sql): Promise<UnparsedEntry<StoredExercise>[]> {
  const rows = await sql.all<RawEntry & { custom: number }>(
    'SELECT id, retired, custom, data FROM exercises ORDER BY custom, position',
  );
  return rows.map(({ id, retired, custom, data }) => ({
    id,
    retired: !!retired,
    parse: () => ({ ...parseStoredJson<Exercise>(data), custom: !!custom, retired: !!retired }),
  }));
}

export async function readWorlds(sql: Sql): Promise<UnparsedEntry<World>[]> {
  const rows = await sql.all<RawEntry>('SELECT id, retired, data FROM themes ORDER BY position');
  return rows.map(({ id, retired, data }) => ({
    id,
    retired: !!retired,
    parse: () => parseStoredJson(data),
  }));
}

export async function readThemes(sql: Sql): Promise<UnparsedEntry<Theme>[]> {
  const rows = await selectRows(sql, themesTable, 'ORDER BY position');
  return rows.map(({ id, retired, data, story }) => ({
    id,
    retired,
    parse: () => ({ ...parseStoredJson<Theme>(data), ...parseStoredJson<Partial<Theme>>(story) }),
  }));
}

export async function readWorldStory(sql: Sql, themeId: string): Promise<WorldStory> {
  const row = await sql.one<{ story: string }>('SELECT story FROM themes WHERE id = ?', themeId);
  return parseStoredJson(row.story);
}
