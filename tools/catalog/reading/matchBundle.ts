import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';

import sortBy from 'lodash/sortBy';

import { faultIf } from '../entry';
import type { Reading } from './reading';

function loadBundledIds(indexFile: string): string[] {
  const path = resolve(indexFile);
  const exported: Record<string, { id: string }[]> = createRequire(__filename)(path);
  return Object.values(exported).flatMap((list) => list.map((item) => item.id));
}

/**
 * Holds what is on disk against what the folder's index.ts bundles into the app, and takes the
 * bundle's order, so that a published catalog gives the same plans as the bundled one.
 */
export function matchBundle<T extends { id: string }>(
  folder: string,
  reading: Reading<T>,
): Reading<T> {
  // index.ts imports the same files, so it could only fail for a reason already given.
  if (reading.faults.length > 0) return reading;

  const indexFile = join(folder, 'index.ts');
  try {
    const ids = loadBundledIds(indexFile);
    const unbundled = reading.entries.filter(({ value }) => !ids.includes(value.id));
    return {
      entries: sortBy(reading.entries, ({ value }) => ids.indexOf(value.id)),
      faults: [
        ...faultIf(ids.length === 0, indexFile, 'Bundles nothing'),
        ...unbundled.map(({ value, at }) => `${at('id')}: index.ts does not bundle "${value.id}"`),
      ],
    };
  } catch (error) {
    return { ...reading, faults: [`${indexFile}: ${String(error).split('\n')[0]}`] };
  }
}
