import { stepDownKg, type Loading } from '../loads';
import type { LoggedSet, SetValues } from '../model';
import { getMaxRatio } from '../summary';

/** No suggested set implies more than this share of the best estimated max. */
const MAX_SHARE_OF_BEST = 1.1;

/** Unlike the estimate that is shown, it covers any number of reps, so that all sets compare. */
export function getBestMaxKg(sets: readonly SetValues[]): number {
  return Math.max(0, ...sets.map((set) => (set.weightKg ?? 0) * getMaxRatio(set.reps ?? 1)));
}

function exceedsMaxLimit(weightKg: number, reps: number, bestMaxKg: number): boolean {
  return weightKg * getMaxRatio(reps) > bestMaxKg * MAX_SHARE_OF_BEST;
}

/** Takes reps off a set that is over the limit by more than a step, as an empty bar can be. */
export function limitReps(set: LoggedSet, bestMaxKg: number, loading: Loading): LoggedSet {
  if (!set.weightKg || !set.reps) return set;
  const lighterKg = stepDownKg(set.weightKg, loading);
  let { reps } = set;
  while (reps > 1 && exceedsMaxLimit(lighterKg, reps, bestMaxKg)) reps -= 1;
  return { ...set, reps };
}
