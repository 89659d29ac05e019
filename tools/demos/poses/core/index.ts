import type { Demos } from '../../language';
import { backExtensions } from './backExtensions';
import { crunches } from './crunches';
import { hangingLegRaises } from './hangingLegRaises';
import { lyingLegRaises } from './lyingLegRaises';
import { planks } from './planks';
import { sideBends } from './sideBends';
import { sidePlanks } from './sidePlanks';
import { twists } from './twists';

export const core: Demos[] = [
  backExtensions,
  crunches,
  hangingLegRaises,
  lyingLegRaises,
  planks,
  sideBends,
  sidePlanks,
  twists,
];
