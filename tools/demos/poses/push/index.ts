import type { Demos } from '../../language';
import { benchPresses } from './benchPresses';
import { dips } from './dips';
import { floorPresses } from './floorPresses';
import { flys } from './flys';
import { handstands } from './handstands';
import { landminePresses } from './landminePresses';
import { leaningPresses } from './leaningPresses';
import { overheadPresses } from './overheadPresses';
import { pikePushUps } from './pikePushUps';
import { pressMachines } from './pressMachines';
import { pullovers } from './pullovers';
import { pushUps } from './pushUps';
import { raises } from './raises';
import { shoulderPulls } from './shoulderPulls';
import { shrugs } from './shrugs';
import { standingChestPresses } from './standingChestPresses';
import { triceps } from './triceps';

export const push: Demos[] = [
  benchPresses,
  dips,
  floorPresses,
  flys,
  handstands,
  landminePresses,
  leaningPresses,
  overheadPresses,
  pikePushUps,
  pressMachines,
  pullovers,
  pushUps,
  raises,
  shoulderPulls,
  shrugs,
  standingChestPresses,
  triceps,
];
