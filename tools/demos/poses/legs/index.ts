import type { Demos } from '../../language';
import { bodyweightSquats } from './bodyweightSquats';
import { bridges } from './bridges';
import { calfRaises } from './calfRaises';
import { carries } from './carries';
import { deadlifts } from './deadlifts';
import { getUp } from './getUp';
import { hinges } from './hinges';
import { hipIsolation } from './hipIsolation';
import { hipMachines } from './hipMachines';
import { hipThrusts } from './hipThrusts';
import { jumps } from './jumps';
import { kneeMachines } from './kneeMachines';
import { legDrivenPresses } from './legDrivenPresses';
import { legPresses } from './legPresses';
import { loadedSquats } from './loadedSquats';
import { lunges } from './lunges';
import { olympicLifts } from './olympicLifts';
import { seatedCalfRaises } from './seatedCalfRaises';
import { sideLunges } from './sideLunges';
import { stepUps } from './stepUps';
import { walkingLunges } from './walkingLunges';

export const legs: Demos[] = [
  bodyweightSquats,
  bridges,
  calfRaises,
  carries,
  deadlifts,
  getUp,
  hinges,
  hipIsolation,
  hipMachines,
  hipThrusts,
  jumps,
  kneeMachines,
  legDrivenPresses,
  legPresses,
  loadedSquats,
  lunges,
  olympicLifts,
  seatedCalfRaises,
  sideLunges,
  stepUps,
  walkingLunges,
];
