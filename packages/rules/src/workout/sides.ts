import type { Exercise } from '@tokkun/contract';

import { logsTime } from './setLimits';

type SidedExercise = Pick<Exercise, 'perSide' | 'logging'>;

/** A timed one-sided exercise has a set for each side. One set of reps covers both. */
export function hasSetPerSide({ perSide, logging }: SidedExercise): boolean {
  return perSide && logsTime(logging);
}

/** The lowest count from `setCount` up that works both sides equally. */
export function roundUpSetCount(setCount: number, exercise: SidedExercise): number {
  return hasSetPerSide(exercise) ? setCount + (setCount % 2) : setCount;
}

export type Side = 'left' | 'right';

/** Null unless the exercise has a set for each side. */
export function getSide(exercise: SidedExercise, setIndex: number): Side | null {
  if (!hasSetPerSide(exercise)) return null;
  return setIndex % 2 === 0 ? 'left' : 'right';
}
