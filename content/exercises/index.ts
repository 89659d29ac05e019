import type { Exercise } from '@tokkun/contract';

import bridges from './bridges.json';
import calves from './calves.json';
import chestPresses from './chest-presses.json';
import core from './core.json';
import curls from './curls.json';
import flysAndPullovers from './flys-and-pullovers.json';
import hinges from './hinges.json';
import intervals from './intervals.json';
import lunges from './lunges.json';
import mobility from './mobility.json';
import overheadPresses from './overhead-presses.json';
import powerAndCarries from './power-and-carries.json';
import pullUpsAndPulldowns from './pull-ups-and-pulldowns.json';
import rows from './rows.json';
import shoulders from './shoulders.json';
import squats from './squats.json';
import steadyCardio from './steady-cardio.json';
import stretches from './stretches.json';
import thighsAndHips from './thighs-and-hips.json';
import triceps from './triceps.json';
import warmUps from './warm-ups.json';

/** Within a movement pattern, the planner prefers the exercises that come first. */
export const exercises = [
  ...squats,
  ...lunges,
  ...hinges,
  ...bridges,
  ...chestPresses,
  ...overheadPresses,
  ...rows,
  ...pullUpsAndPulldowns,
  ...powerAndCarries,
  ...flysAndPullovers,
  ...shoulders,
  ...curls,
  ...triceps,
  ...thighsAndHips,
  ...calves,
  ...core,
  ...warmUps,
  ...steadyCardio,
  ...intervals,
  ...mobility,
  ...stretches,
] as Exercise[];
