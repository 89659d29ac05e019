import type { Demos } from '../demo';
import { cardio } from './cardio';
import { core } from './core';
import { legs } from './legs';
import { pull } from './pull';
import { push } from './push';
import { stretches } from './stretches';

/** Each group lists its own movement families. */
export const demoGroups: Record<string, Demos[]> = { legs, push, pull, core, cardio, stretches };
