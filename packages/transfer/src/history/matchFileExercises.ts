import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { createMatcher, isOwnSpelling, type LibraryExercise, type Matcher } from './matchExercises';
import type { FileExercise, FileWorkout } from './model';

/** A name in the file that matches a library exercise logged as weight and reps. */
interface MatchedLift {
  fileExercise: FileExercise;
  exerciseId: string;
  matchedByAlias: boolean;
  medianWeightKg: number;
}

const MAX_SAME_LIFT_WEIGHT_RATIO = 1.15;
const MIN_SETS_FOR_MEDIAN = 3;

/** The weights of each name's working sets, with the names in order of first use. */
function collectWeights(workouts: readonly FileWorkout[]): Map<FileExercise, number[]> {
  const weightsByExercise = new Map<FileExercise, number[]>();
  for (const { exercise, sets } of workouts.flatMap(({ entries }) => entries)) {
    const weights = weightsByExercise.get(exercise) ?? [];
    for (const { warmUp, weightKg } of sets) {
      if (weightKg && !warmUp) weights.push(weightKg);
    }
    weightsByExercise.set(exercise, weights);
  }
  return weightsByExercise;
}

function listMatchedLifts(workouts: readonly FileWorkout[], match: Matcher): MatchedLift[] {
  return [...collectWeights(workouts)].flatMap(([fileExercise, weights]) => {
    const exercise = match(fileExercise);
    if (exercise?.logging !== 'weight-reps' || weights.length < MIN_SETS_FOR_MEDIAN) return [];
    return {
      fileExercise,
      exerciseId: exercise.id,
      matchedByAlias: !isOwnSpelling(fileExercise.name, exercise),
      medianWeightKg: sortBy(weights)[Math.floor(weights.length / 2)] ?? 0,
    };
  });
}

function haveDifferentWeights(first: MatchedLift, second: MatchedLift): boolean {
  const ratio = first.medianWeightKg / second.medianWeightKg;
  return Math.max(ratio, 1 / ratio) > MAX_SAME_LIFT_WEIGHT_RATIO;
}

/** `lifts` match one exercise. The reference is its own spelling, or else the first name used. */
function findConflictingAliases(lifts: MatchedLift[]): FileExercise[] {
  const reference = lifts.find(({ matchedByAlias }) => !matchedByAlias) ?? lifts[0];
  if (!reference) return [];
  return lifts
    .filter((lift) => lift.matchedByAlias && haveDifferentWeights(lift, reference))
    .map(({ fileExercise }) => fileExercise);
}

/**
 * `createMatcher` for the names in `workouts`. Two aliases of one exercise can be two machines in
 * one gym ("Chest Fly", "Pec Deck"), so an alias that the file logs at other weights is unmatched.
 */
export function createFileMatcher(
  library: readonly LibraryExercise[],
  workouts: readonly FileWorkout[],
): Matcher {
  const match = createMatcher(library);
  const liftsByExercise = groupBy(listMatchedLifts(workouts, match), 'exerciseId');
  const conflicting = new Set(Object.values(liftsByExercise).flatMap(findConflictingAliases));
  return (exercise) => (conflicting.has(exercise) ? null : match(exercise));
}
