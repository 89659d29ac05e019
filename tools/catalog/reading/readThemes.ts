import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { themeSchema } from '@tokkun/contract';
import type { Theme } from '@tokkun/contract';
import difference from 'lodash/difference';
import type { z } from 'zod';

import { placeOf } from '../entry';
import type { Fault, Locate } from '../entry';
import { combine, jsonFilesIn, parseEntry, readJson } from './reading';
import type { Reading } from './reading';

const worldSchema = themeSchema.omit({ chapters: true, bossPool: true, drawings: true });

function readPart<T>(file: string, schema: z.ZodType<T>): { value?: T; faults: Fault[] } {
  const { json, faults } = readJson(file);
  if (faults.length > 0) return { faults };
  const reading = parseEntry(json, schema, (...path) => placeOf(file, path));
  return { value: reading.entries[0]?.value, faults: reading.faults };
}

function readTheme(folder: string): Reading<Theme> {
  const files = {
    world: join(folder, 'world.json'),
    chapters: join(folder, 'story.json'),
    bossPool: join(folder, 'bosses.json'),
    drawings: join(folder, 'drawings.json'),
  };
  const world = readPart(files.world, worldSchema);
  const chapters = readPart(files.chapters, themeSchema.shape.chapters);
  const bossPool = readPart(files.bossPool, themeSchema.shape.bossPool);
  const drawings = readPart(files.drawings, themeSchema.shape.drawings);
  const strayFiles = difference(jsonFilesIn(folder), Object.values(files));
  const faults = [
    ...[world, chapters, bossPool, drawings].flatMap((part) => part.faults),
    ...strayFiles.map((file) => `${file}: Is not one of a theme's four files`),
  ];
  if (!world.value || !chapters.value || !bossPool.value || !drawings.value) {
    return { entries: [], faults };
  }

  const value = {
    ...world.value,
    chapters: chapters.value,
    bossPool: bossPool.value,
    drawings: drawings.value,
  };
  const at: Locate = (field, ...path) =>
    field === 'chapters' || field === 'bossPool' || field === 'drawings'
      ? placeOf(files[field], path)
      : placeOf(files.world, [field, ...path]);
  return { entries: [{ value, at }], faults };
}

/** Reads a folder in which every subfolder is one theme. */
export function readThemes(folder: string): Reading<Theme> {
  return combine(
    readdirSync(folder, { withFileTypes: true })
      .filter((child) => child.isDirectory())
      .map((child) => readTheme(join(folder, child.name))),
  );
}
