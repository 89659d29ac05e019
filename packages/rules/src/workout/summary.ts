import type { LoggingKind } from '@tokkun/contract';
import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import min from 'lodash/min';
import sumBy from 'lodash/sumBy';

import { totalWork, type Work } from '../game/work';
import { summarizeDistance, type DistanceSummary } from './distanceSummary';
import type { LoggedExercise, LoggedSet, SetValues } from './model';

/** Past this, a set says more about endurance than about one heavy lift. */
const MOST_REPS_FOR_ESTIMATE = 12;

/** Epley's ratio of the one-rep max to a weight lifted for `reps`. */
export const getMaxRatio = (reps: number): number => (reps <= 1 ? 1 : 1 + reps / 30);

/** Epley's one-rep max. */
export function estimateMax(weightKg: number, reps: number): number | null {
  if (weightKg <= 0 || reps < 1 || reps > MOST_REPS_FOR_ESTIMATE) return null;
  return weightKg * getMaxRatio(reps);
}

const wasPerformed = (set: SetValues): boolean => Boolean(set.reps || set.seconds);

/** The load that was moved or held. Help is not load, nor is a weight that never left the floor. */
export function liftedKg(set: SetValues, logging: LoggingKind): number {
  return logging !== 'assisted-reps' && wasPerformed(set) ? (set.weightKg ?? 0) : 0;
}

export const isWorkingSet = (set: LoggedSet): boolean => set.done && !set.warmUp;

/** What a finished session keeps: the ticked sets, and the exercises that have any. */
export function tickedOnly<Entry extends { sets: LoggedSet[] }>(
  exercises: readonly Entry[],
): Entry[] {
  return exercises
    .map((exercise) => ({ ...exercise, sets: exercise.sets.filter((set) => set.done) }))
    .filter(({ sets }) => sets.length > 0);
}

type Performed = Pick<LoggedExercise, 'logging' | 'sets'>;

/** Load times reps over every ticked set, warm-ups included. */
export function volumeOf(exercises: readonly Performed[]): number {
  return sumBy(exercises, ({ sets, logging }) =>
    sumBy(sets, (set) => (set.done ? liftedKg(set, logging) * (set.reps ?? 0) : 0)),
  );
}

/** What the ticked sets count for in the game. Warm-ups count as any set does. */
export function workOf(exercises: readonly Pick<LoggedExercise, 'stat' | 'sets'>[]): Work {
  return totalWork(
    exercises.flatMap(({ stat, sets }) =>
      sets.filter((set) => set.done).map(({ reps, seconds }) => ({ stat, reps, seconds })),
    ),
  );
}

/** One exercise in one session. The bests are of working sets, and null where there is none. */
export interface ExerciseSummary extends DistanceSummary {
  exerciseId: string;
  bestWeightKg: number | null;
  bestReps: number | null;
  bestSeconds: number | null;
  estimatedMaxKg: number | null;
  leastHelpKg: number | null;
  volumeKg: number;
  workingSets: number;
}

/** An exercise that comes up twice in the session gets one summary. */
export function summarizeExercises(exercises: readonly LoggedExercise[]): ExerciseSummary[] {
  return Object.entries(groupBy(exercises, 'exerciseId')).map(([exerciseId, entries]) => {
    const sets = entries.flatMap(({ sets, logging }) =>
      sets.filter(isWorkingSet).map((set) => ({ set, logging, load: liftedKg(set, logging) })),
    );
    const assisted = sets.filter(
      ({ set, logging }) => logging === 'assisted-reps' && wasPerformed(set),
    );
    return {
      exerciseId,
      bestWeightKg: max(sets.map(({ load }) => load)) || null,
      bestReps: max(sets.map(({ set }) => set.reps)) || null,
      bestSeconds: max(sets.map(({ set }) => set.seconds)) || null,
      estimatedMaxKg: max(sets.map(({ set, load }) => estimateMax(load, set.reps ?? 0))) ?? null,
      leastHelpKg: min(assisted.map(({ set }) => set.weightKg ?? 0)) ?? null,
      volumeKg: volumeOf(entries),
      workingSets: sets.length,
      ...summarizeDistance(entries),
    };
  });
}
