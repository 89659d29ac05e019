import type { LoggingKind } from '@tokkun/contract';

import { daysBetween, type LocalDate } from '../calendar';
import type { LoggedSet, Performance, Target } from './model';
import { comparablePerformances } from './previous';
import { isWorkingSet } from './summary';

const DAYS_OF_A_BREAK = 14;

/** What the last sessions say about an exercise. */
export type Verdict = 'break' | 'misses' | 'topped' | 'steady';

/** The heaviest load, or the least help. */
export function hardestLoadKg(sets: readonly LoggedSet[], logging: LoggingKind): number {
  const loads = sets.map((set) => set.weightKg ?? 0);
  return logging === 'assisted-reps' ? Math.min(...loads) : Math.max(...loads);
}

function reachedTop(sets: readonly LoggedSet[], target: Target): boolean {
  const top = target.maxReps ?? target.targetReps ?? target.targetSeconds ?? Infinity;
  // One set short still counts, since the plan adds a set every few weeks.
  const enough = sets.length >= Math.max(target.sets - 1, Math.min(target.sets, 3));
  return enough && sets.every((set) => (set.reps ?? set.seconds ?? 0) >= top);
}

function fellShort(sets: readonly LoggedSet[], target: Target): boolean {
  const bottom = target.targetReps ?? target.targetSeconds ?? 0;
  return sets.some((set) => (set.reps ?? set.seconds ?? 0) < bottom);
}

/** `history` is newest first, and each performance in it has a working set. */
export function judgeProgress(
  history: readonly Performance[],
  target: Target,
  logging: LoggingKind,
  today: LocalDate,
): Verdict {
  if (history.every(({ day }) => daysBetween(day, today) >= DAYS_OF_A_BREAK)) return 'break';
  const [last = [], beforeLast = []] = comparablePerformances(history, target).map(({ sets }) =>
    sets.filter(isWorkingSet),
  );
  if (reachedTop(last, target)) return 'topped';
  const missedTwice = fellShort(last, target) && fellShort(beforeLast, target);
  const sameLoad = hardestLoadKg(last, logging) === hardestLoadKg(beforeLast, logging);
  return missedTwice && sameLoad ? 'misses' : 'steady';
}
