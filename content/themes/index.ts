import type { Theme } from '@tokkun/contract';

import { riftfall } from './riftfall';

// JSON imports widen literals and tuples, hence the cast. `npm run catalog:check` validates these
// files, so the app does not spend its launch parsing them again.
/** The worlds, in the order in which the picker shows them. */
export const themes = [riftfall] as unknown as Theme[];
