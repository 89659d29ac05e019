import type { Demos } from '../../language';
import { aerobics } from './aerobics';
import { bikes } from './bikes';
import { burpees } from './burpees';
import { elliptical } from './elliptical';
import { jumps } from './jumps';
import { plankDrills } from './plankDrills';
import { rowers } from './rowers';
import { sideToSide } from './sideToSide';
import { skiErg } from './skiErg';
import { stairClimber } from './stairClimber';
import { strides } from './strides';
import { strikes } from './strikes';
import { throws } from './throws';
import { treadmills } from './treadmills';
import { warmUps } from './warmUps';

export const cardio: Demos[] = [
  aerobics,
  bikes,
  burpees,
  elliptical,
  jumps,
  plankDrills,
  rowers,
  sideToSide,
  skiErg,
  stairClimber,
  strides,
  strikes,
  throws,
  treadmills,
  warmUps,
];
