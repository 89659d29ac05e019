import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';

import type { FileExercise, FileWorkout } from '../history/model';
import { nameKeyOf } from '../values/text';
import { getCatalogIndex, type LibraryExercise } from './catalogIndex';
import { COMMON_IMPLEMENTS } from './evidence';
import { createMatcher, type KnownNames, type Matcher } from './matchExercises';
import { parseEnglish, type Terms } from './terms';
import { measureFileUsage } from './usage';
import { toTerm } from './vocabulary';

/** A name in the file that matches a library exercise logged as weight and reps. */
interface MatchedLift {
  fileExercise: FileExercise;
  exercise: LibraryExercise;
  workingSetCount: number;
  medianWeightKg: number;
}

const MAX_SAME_MACHINE_WEIGHT_RATIO = 1.15;
/** Free weights are the same in every gym, so a smaller difference is progress. */
const MAX_SAME_FREE_WEIGHT_RATIO = 1.5;
const MIN_SETS_FOR_MEDIAN = 3;

function haveDifferentWeights(first: MatchedLift, second: MatchedLift): boolean {
  const ratio = first.medianWeightKg / second.medianWeightKg;
  const usesMachine = first.exercise.equipment.some(
    (item) => item === 'machine' || item === 'cable',
  );
  const maxRatio = usesMachine ? MAX_SAME_MACHINE_WEIGHT_RATIO : MAX_SAME_FREE_WEIGHT_RATIO;
  return Math.max(ratio, 1 / ratio) > maxRatio;
}

/** Whether the file has the exercise's own name, in any language, as opposed to an alias. */
function usesOwnName(library: readonly LibraryExercise[], lift: MatchedLift): boolean {
  const { name, muscles } = lift.exercise;
  const optionalTerms = [...COMMON_IMPLEMENTS, ...muscles.slice(0, 1)].map(toTerm);
  const addOptionalTerms = (terms: Terms): Terms => new Set([...terms, ...optionalTerms]);
  const ownTerms = addOptionalTerms(parseEnglish(name));
  return getCatalogIndex(library)
    .listReadings(lift.fileExercise.name)
    .some((terms) => isEqual(addOptionalTerms(terms), ownTerms));
}

/** `lifts` match one exercise. The reference is its own name, or else the name used most. */
function findConflictingAliases(
  library: readonly LibraryExercise[],
  lifts: MatchedLift[],
): FileExercise[] {
  const ownNameLifts = lifts.filter((lift) => usesOwnName(library, lift));
  const reference = maxBy(ownNameLifts, 'workingSetCount') ?? maxBy(lifts, 'workingSetCount');
  if (!reference) return [];
  return lifts
    .filter((lift) => !ownNameLifts.includes(lift) && haveDifferentWeights(lift, reference))
    .map(({ fileExercise }) => fileExercise);
}

/**
 * `createMatcher` with the sets in `workouts` as evidence. Two aliases of one exercise can be two
 * machines in one gym ("Chest Fly", "Pec Deck"), so an alias logged at other weights is unmatched.
 */
export function createFileMatcher(
  library: readonly LibraryExercise[],
  workouts: readonly FileWorkout[],
  knownNames: KnownNames = {},
): Matcher {
  const usages = measureFileUsage(workouts);
  const match = createMatcher(library, knownNames, usages);
  const lifts = [...usages].flatMap(([fileExercise, { workingSetCount, medianWeightKg }]) => {
    const exercise = match(fileExercise);
    if (exercise?.logging !== 'weight-reps') return [];
    if (!medianWeightKg || workingSetCount < MIN_SETS_FOR_MEDIAN) return [];
    if (knownNames.formerNames?.has(nameKeyOf(fileExercise.name))) return [];
    return { fileExercise, exercise, workingSetCount, medianWeightKg };
  });
  const conflicting = new Set(
    Object.values(groupBy(lifts, 'exercise.id'))
      .filter((group) => group.length > 1)
      .flatMap((group) => findConflictingAliases(library, group)),
  );
  return (exercise) => (conflicting.has(exercise) ? null : match(exercise));
}
