import type { Demos } from '../../language';
import { allFoursDrills } from './allFoursDrills';
import { armStretches } from './armStretches';
import { backbends } from './backbends';
import { calfStretches } from './calfStretches';
import { flows } from './flows';
import { hipOpeners } from './hipOpeners';
import { kneelingStretches } from './kneelingStretches';
import { legDrills } from './legDrills';
import { neckStretches } from './neckStretches';
import { seatedStretches } from './seatedStretches';
import { shoulderDrills } from './shoulderDrills';
import { sideLyingStretches } from './sideLyingStretches';
import { spineDrills } from './spineDrills';
import { standingStretches } from './standingStretches';
import { supineStretches } from './supineStretches';
import { wallStretches } from './wallStretches';

export const stretches: Demos[] = [
  allFoursDrills,
  armStretches,
  backbends,
  calfStretches,
  flows,
  hipOpeners,
  kneelingStretches,
  legDrills,
  neckStretches,
  seatedStretches,
  shoulderDrills,
  sideLyingStretches,
  spineDrills,
  standingStretches,
  supineStretches,
  wallStretches,
];
