import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { addChapterTexts, CHAPTER_COUNT, chapterSchema, themeSchema } from '@tokkun/contract';
import type { Theme, ThemeSource } from '@tokkun/contract';
import difference from 'lodash/difference';
import { z } from 'zod';

import { placeOf } from '../entry';
import type { Locate } from '../entry';
import { combine, jsonFilesIn, parseEntry, readJson } from './reading';
import type { Reading } from './reading';

const CAST_FIELDS = { cast: true, reactions: true } as const;
const SCENE_FIELDS = { prologue: true, interludes: true, finale: true } as const;

const worldSchema = themeSchema.omit({
  ...CAST_FIELDS,
  ...SCENE_FIELDS,
  chapters: true,
  bossPool: true,
  drawings: true,
});
const storySchema = z.array(chapterSchema.omit({ text: true })).length(CHAPTER_COUNT);

interface ThemeFile {
  name: string;
  schema: z.ZodType<object>;
  /** The one field that the whole file is. Without it, the file is an object of several fields. */
  field?: keyof Theme;
}

const THEME_FILES: ThemeFile[] = [
  { name: 'world.json', schema: worldSchema },
  { name: 'cast.json', schema: themeSchema.pick(CAST_FIELDS) },
  { name: 'scenes.json', schema: themeSchema.pick(SCENE_FIELDS) },
  { name: 'story.json', schema: storySchema, field: 'chapters' },
  { name: 'bosses.json', schema: themeSchema.shape.bossPool, field: 'bossPool' },
  { name: 'drawings.json', schema: themeSchema.shape.drawings, field: 'drawings' },
];

/** The entry's value is the fields of the theme that this file holds. */
function readThemeFile(directory: string, { name, schema, field }: ThemeFile): Reading<object> {
  const file = join(directory, name);
  const { json, faults } = readJson(file);
  if (faults.length > 0) return { entries: [], faults };
  if (!field) return parseEntry(json, schema, (...path) => placeOf(file, path));
  const locate: Locate = (_field, ...path) => placeOf(file, path);
  return parseEntry({ [field]: json }, z.object({ [field]: schema }), locate);
}

function readTheme(directory: string): Reading<Theme> {
  const parts = combine(THEME_FILES.map((file) => readThemeFile(directory, file)));
  const expectedFiles = THEME_FILES.map(({ name }) => join(directory, name));
  const strayFiles = difference(jsonFilesIn(directory), expectedFiles);
  const faults = [...parts.faults, ...strayFiles.map((file) => `${file}: Is not a theme's file`)];
  if (parts.entries.length < THEME_FILES.length) return { entries: [], faults };

  const source: ThemeSource = Object.assign({}, ...parts.entries.map(({ value }) => value));
  const at: Locate = (field, ...path) => {
    const part = parts.entries.find(({ value }) => Object.hasOwn(value, field));
    return part?.at(field, ...path) ?? directory;
  };
  return { entries: [{ value: addChapterTexts(source), at }], faults };
}

/** Reads a folder in which every subfolder is one theme. */
export function readThemes(folder: string): Reading<Theme> {
  return combine(
    readdirSync(folder, { withFileTypes: true })
      .filter((child) => child.isDirectory())
      .map((child) => readTheme(join(folder, child.name))),
  );
}
