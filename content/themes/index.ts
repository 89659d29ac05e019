import { addChapterTexts, type Theme, type ThemeSource } from '@tokkun/contract';

import { beaconCity } from './beacon-city';
import { inkbound } from './inkbound';
import { ironFront } from './iron-front';
import { lanternRoad } from './lantern-road';
import { riftfall } from './riftfall';
import { starforgeArena } from './starforge-arena';
import { thousandTides } from './thousand-tides';
import { unchartedWilds } from './uncharted-wilds';
import { veiledPeaks } from './veiled-peaks';

// JSON imports widen literals and tuples, hence the cast. `npm run catalog:check` validates these
// files, so the app does not spend its launch parsing them again.
const sources = [
  riftfall,
  unchartedWilds,
  starforgeArena,
  lanternRoad,
  beaconCity,
  veiledPeaks,
  thousandTides,
  inkbound,
  ironFront,
] as unknown as ThemeSource[];

/** The worlds, in the order in which the picker shows them. */
export const themes: Theme[] = sources.map(addChapterTexts);
