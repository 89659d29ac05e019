import type { Demos } from '../../language';
import { backExtensions } from './backExtensions';
import { crunches } from './crunches';
import { planks } from './planks';
import { twists } from './twists';

export const core: Demos[] = [backExtensions, crunches, planks, twists];
