import type { Demos } from '../../language';
import { bridges } from './bridges';
import { hinges } from './hinges';
import { hipIsolation } from './hipIsolation';
import { legMachines } from './legMachines';
import { lunges } from './lunges';
import { squats } from './squats';

export const legs: Demos[] = [bridges, hinges, hipIsolation, legMachines, lunges, squats];
