import type { LoggedSet } from '@tokkun/rules';
import sortBy from 'lodash/sortBy';

import type { FileExercise, FileWorkout } from '../history/model';

/** How an exercise name was logged. */
export interface Usage {
  workingSetCount: number;
  /** Over the working sets, with an unloaded set as 0. Null if there are only warm-ups. */
  medianWeightKg: number | null;
  /** A set has a time or a distance. */
  isTimed: boolean;
}

export function measureUsage(sets: readonly LoggedSet[]): Usage {
  const weights = sortBy(sets.filter(({ warmUp }) => !warmUp).map(({ weightKg }) => weightKg ?? 0));
  return {
    workingSetCount: weights.length,
    medianWeightKg: weights[Math.floor(weights.length / 2)] ?? null,
    isTimed: sets.some(({ seconds, distanceMeters }) => seconds || distanceMeters),
  };
}

/**
 * The usage of each name, in order of first use. It leaves out the entries of Tokkun's own export,
 * which state their `logging` and whose names need no evidence.
 */
export function measureFileUsage(workouts: readonly FileWorkout[]): Map<FileExercise, Usage> {
  const setListsByExercise = new Map<FileExercise, LoggedSet[][]>();
  for (const { exercise, logging, sets } of workouts.flatMap(({ entries }) => entries)) {
    if (logging !== null) continue;
    const setLists = setListsByExercise.get(exercise) ?? [];
    setLists.push(sets);
    setListsByExercise.set(exercise, setLists);
  }
  return new Map(
    [...setListsByExercise].map(([exercise, setLists]) => [
      exercise,
      measureUsage(setLists.flat()),
    ]),
  );
}
