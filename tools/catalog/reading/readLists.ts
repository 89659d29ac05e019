import type { z } from 'zod';

import { placeOf } from '../entry';
import { combine, jsonFilesIn, parseEntry, readJson } from './reading';
import type { Reading } from './reading';

function readList<T>(file: string, schema: z.ZodType<T>): Reading<T> {
  const { json, faults } = readJson(file);
  if (faults.length > 0) return { entries: [], faults };
  if (!Array.isArray(json) || json.length === 0) {
    return { entries: [], faults: [`${file}: Must be a list with at least one entry`] };
  }
  return combine(
    json.map((raw, index) => parseEntry(raw, schema, (...path) => placeOf(file, [index, ...path]))),
  );
}

/** Reads a folder in which every JSON file is a list of entries. */
export function readLists<T>(folder: string, schema: z.ZodType<T>): Reading<T> {
  return combine(jsonFilesIn(folder).map((file) => readList(file, schema)));
}
