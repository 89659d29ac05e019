import { exercises } from '@tokkun/content';
import type { Exercise } from '@tokkun/contract';
import {
  PERFORMANCES_COMPARED,
  RECENT_WORKOUT_COUNT,
  barWeightKg,
  isWorkingSet,
  suggestSets,
} from '@tokkun/rules';
import type { LocalDate, LoggedSet, Performance, Target, Unit } from '@tokkun/rules';
import { createMatcher, type FileWorkout } from '@tokkun/transfer';
import groupBy from 'lodash/groupBy';

const TARGET: Target = { part: 'main', sets: 3, targetReps: 8, maxReps: 12, targetSeconds: null };
/** A weight that is further than this share from what was then lifted is a miss. */
const MISS_TOLERANCE = 0.15;

export interface ReplayOptions {
  unit: Unit;
  /** Treats each past workout as one that was given the target, and not as imported. */
  isPlanned: boolean;
}

export interface Comparison {
  suggestionMissed: boolean;
  repeatMissed: boolean;
  addsWeight: boolean;
  addsRep: boolean;
}

const getTopWeightKg = (sets: readonly LoggedSet[]): number =>
  Math.max(0, ...sets.filter((set) => !set.warmUp).map((set) => set.weightKg ?? 0));

const isLoadedSet = (set: LoggedSet): boolean => isWorkingSet(set) && !!set.weightKg && !!set.reps;

/** `performances` and `workoutDays` are newest first. */
function replayExercise(
  exercise: Exercise,
  performances: Performance[],
  workoutDays: readonly LocalDate[],
  unit: Unit,
): Comparison[] {
  return performances.flatMap((actual, index) => {
    const history = performances.slice(index + 1, index + 1 + PERFORMANCES_COMPARED);
    if (!history[0]) return [];
    const { sets, advice } = suggestSets({
      exercise,
      history,
      unit,
      target: TARGET,
      recentWorkoutDays: workoutDays
        .filter((day) => day < actual.day)
        .slice(0, RECENT_WORKOUT_COUNT),
      today: actual.day,
      barKg: barWeightKg({ unit, barKg: null }),
      ownedEquipment: [],
      limits: [],
      catalog: [],
      inSession: [],
    });
    const actualKg = getTopWeightKg(actual.sets);
    const isMiss = (prefilled: readonly LoggedSet[]): boolean =>
      Math.abs(getTopWeightKg(prefilled) - actualKg) > actualKg * MISS_TOLERANCE;
    return {
      suggestionMissed: isMiss(sets),
      repeatMissed: isMiss(history[0].sets),
      addsWeight: advice?.kind === 'heavier',
      addsRep: advice?.kind === 'one-more-rep',
    };
  });
}

/** Compares each performance of a weighted catalog lift with what would have been prefilled. */
export function replayWorkouts(
  workouts: readonly FileWorkout[],
  { unit, isPlanned }: ReplayOptions,
): Comparison[] {
  const match = createMatcher(exercises);
  const target = isPlanned ? TARGET : null;
  const performances = workouts.flatMap(({ day, entries }) =>
    Object.entries(groupBy(entries, 'exercise.name')).map(([name, group]) => ({
      name,
      fileExercise: group[0]?.exercise,
      day,
      target,
      askedSets: null,
      sets: group.flatMap((entry) => entry.sets),
    })),
  );
  const workoutDays = workouts.map(({ day }) => day).reverse();
  const loaded = performances.filter(({ sets }) => sets.some(isLoadedSet)).reverse();
  return Object.values(groupBy(loaded, 'name')).flatMap((group) => {
    const exercise = group[0]?.fileExercise && match(group[0].fileExercise);
    return exercise?.logging === 'weight-reps'
      ? replayExercise(exercise, group, workoutDays, unit)
      : [];
  });
}
