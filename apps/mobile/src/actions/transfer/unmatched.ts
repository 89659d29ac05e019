import type { LoggingKind } from '@tokkun/contract';
import type { LoggedSet } from '@tokkun/rules';
import {
  loggingOfSets,
  shortened,
  type FileExercise,
  type FileWorkout,
  type Matcher,
} from '@tokkun/transfer';
import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';

import { MAX_EXERCISE_NAME, type ExerciseDraft } from '../library';

interface Unmatched {
  exercise: FileExercise;
  logging: LoggingKind | null;
  /** From all of the workouts. */
  sets: LoggedSet[];
}

export function findUnmatched(workouts: readonly FileWorkout[], match: Matcher): Unmatched[] {
  const entries = workouts
    .flatMap((workout) => workout.entries)
    .filter(({ exercise }) => !match(exercise));
  const byName = groupBy(entries, ({ exercise }) => exercise.name);
  return uniqBy(entries, 'exercise').map(({ exercise, logging }) => ({
    exercise,
    logging,
    sets: byName[exercise.name]?.flatMap(({ sets }) => sets) ?? [],
  }));
}

export function draftOf({ exercise, logging: stated, sets }: Unmatched): ExerciseDraft {
  const logging = stated ?? loggingOfSets(exercise.name, sets);
  return {
    name: shortened(exercise.name, MAX_EXERCISE_NAME),
    category: exercise.category ?? (logging === 'time-distance' ? 'cardio' : 'strength'),
    logging,
    muscles: exercise.muscles,
    equipment: exercise.equipment,
    instructions: '',
  };
}
