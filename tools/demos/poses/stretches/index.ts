import type { Demos } from '../../language';
import { kneelingStretches } from './kneelingStretches';
import { standingStretches } from './standingStretches';

export const stretches: Demos[] = [kneelingStretches, standingStretches];
