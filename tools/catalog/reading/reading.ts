import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import get from 'lodash/get';
import isObject from 'lodash/isObject';
import type { z } from 'zod';

import type { Entry, Fault, Locate } from '../entry';

/** The entries that have the right shape, and what is wrong with the rest. */
export interface Reading<T> {
  entries: Entry<T>[];
  faults: Fault[];
}

export function combine<T>(readings: Reading<T>[]): Reading<T> {
  return {
    entries: readings.flatMap((reading) => reading.entries),
    faults: readings.flatMap((reading) => reading.faults),
  };
}

export function jsonFilesIn(folder: string): string[] {
  return readdirSync(folder)
    .filter((name) => name.endsWith('.json'))
    .map((name) => join(folder, name));
}

export function readJson(file: string): { json: unknown; faults: Fault[] } {
  try {
    return { json: JSON.parse(readFileSync(file, 'utf8')), faults: [] };
  } catch (error) {
    return { json: undefined, faults: [`${file}: ${String(error).replace(/\s+/g, ' ')}`] };
  }
}

// The schemas drop unknown fields, so that an older app can read a newer catalog. In the source
// files such a field is a typing mistake, and shows as whatever parsing dropped.
function droppedPaths(raw: unknown, parsed: unknown): PropertyKey[][] {
  if (!isObject(raw) || !isObject(parsed)) return [];
  return Object.entries(raw).flatMap(([key, value]) => {
    if (!Object.hasOwn(parsed, key)) return [[key]];
    const step = Array.isArray(raw) ? Number(key) : key;
    return droppedPaths(value, get(parsed, [key])).map((path) => [step, ...path]);
  });
}

export function parseEntry<T>(raw: unknown, schema: z.ZodType<T>, at: Locate): Reading<T> {
  const result = schema.safeParse(raw, {
    error: (issue) => (issue.input === undefined ? 'Missing' : undefined),
  });
  if (!result.success) {
    const faults = result.error.issues.map((issue) => `${at(...issue.path)}: ${issue.message}`);
    return { entries: [], faults };
  }
  return {
    entries: [{ value: result.data, at }],
    faults: droppedPaths(raw, result.data).map((path) => `${at(...path)}: Unknown field`),
  };
}
