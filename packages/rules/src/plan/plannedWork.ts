import sumBy from 'lodash/sumBy';

import { sessionXp, type WorkTotals } from '../game/work';
import { estimateTimedSeconds } from './estimateDayMinutes';
import type { ExerciseLookup, Routine } from './model';

/** The least that following the day gives. A distance has no least time, so it adds no seconds. */
export function plannedWork({ items }: Routine): WorkTotals {
  return {
    sets: sumBy(items, 'sets'),
    reps: sumBy(items, (item) => item.sets * (item.targetReps ?? 0)),
    seconds: sumBy(items, (item) => item.sets * (item.targetSeconds ?? 0)),
  };
}

/** The XP of `routine` at its lowest targets, with each distance covered at an easy pace. */
export function estimateRoutineXp(routine: Routine, getExercise: ExerciseLookup): number {
  const seconds = sumBy(
    routine.items,
    (item) => item.sets * (estimateTimedSeconds(item, getExercise(item.exerciseId)) ?? 0),
  );
  return sessionXp({ ...plannedWork(routine), seconds }).total;
}
