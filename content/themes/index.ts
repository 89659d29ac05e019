import type { Theme } from '@tokkun/contract';

import { lanternRoad } from './lantern-road';
import { riftfall } from './riftfall';
import { thousandTides } from './thousand-tides';

// JSON imports widen literals and tuples, hence the cast. `npm run catalog:check` validates these
// files, so the app does not spend its launch parsing them again.
/** The worlds, in the order in which the picker shows them. */
export const themes = [riftfall, lanternRoad, thousandTides] as unknown as Theme[];
