// Usage: npm run art:extract [world-id ...]
// The collection holds over 4,000 drawings, so each world ships only its emblem.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { writeDrawings } from './writeDrawings';

const THEMES_DIRECTORY = 'content/themes';

const worldIds = readdirSync(THEMES_DIRECTORY, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);
const requestedIds = process.argv.slice(2);

for (const id of requestedIds.length > 0 ? requestedIds : worldIds) {
  try {
    if (!worldIds.includes(id)) {
      throw new Error(`There is no world "${id}". Choose from: ${worldIds.join(', ')}`);
    }
    console.log(`${id}: ${writeDrawings(join(THEMES_DIRECTORY, id))}`);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
