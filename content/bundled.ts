import type { Exercise, Theme } from '@tokkun/contract';

import lastPublication from './revision.json';

/** Written by `npm run catalog:publish`. The content is that publication's, plus any later edits. */
export const BUNDLED_REVISION: number = lastPublication.revision;

/** An inline require: Metro evaluates the JSON at the first call, and most launches make none. */
export function loadBundledCatalog(): { exercises: Exercise[]; themes: Theme[] } {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('./index');
}
