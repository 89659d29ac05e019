import meanBy from 'lodash/meanBy';

import { daysBetween } from '../../calendar';
import type { Evidence, LoggedSet, Target } from '../model';
import { isSameRange, type ComparedPerformance } from './comparison';
import type { PlannedInput } from './model';
import { getAmount, getMinAmount } from './workingSets';

/** Longest first. */
const BREAKS = [
  { minDays: 56, loadShare: 0.75 },
  { minDays: 14, loadShare: 0.9 },
];
const LOAD_SHARE_AFTER_MISSES = 0.9;

/** What the last sessions say about an exercise. */
export interface Verdict {
  outcome: 'break' | 'misses' | 'topped' | 'steady';
  /** The reps or seconds that every top set needs for a step up. */
  goal: number;
  /** Below 1 after a break or misses. */
  loadShare: number;
}

/** The weakest of `sets`, which share a load. */
export function getEvidence(sets: readonly LoggedSet[]): Evidence {
  const { weightKg, reps, seconds } = sets.reduce((weakest, set) =>
    getAmount(set) < getAmount(weakest) ? set : weakest,
  );
  return { setCount: sets.length, weightKg, reps, seconds };
}

/** The longest time without the exercise, in any range, from `last` until today. */
function getBreakDays(last: ComparedPerformance, { history, today }: PlannedInput): number {
  const days = history.map(({ day }) => day).filter((day) => day >= last.day);
  return Math.max(...days.map((day, index) => daysBetween(day, days[index - 1] ?? today)));
}

/** The least that counts as done: the bottom of the rep range, or the hold that was asked. */
function getRequiredAmount(performance: ComparedPerformance, target: Target): number {
  const askedSets = isSameRange(performance.target, target) ? (performance.askedSets ?? []) : [];
  return Math.max(getMinAmount(target), ...askedSets.map((set) => set.seconds ?? 0));
}

function getGoal(
  last: ComparedPerformance,
  beforeLast: ComparedPerformance | undefined,
  target: Target,
): number {
  if (target.targetReps !== null) return target.maxReps ?? target.targetReps;
  if (last.askedSets) return getRequiredAmount(last, target);
  // With no record of what was asked, a hold must match its own first set and the time before.
  const earlierSets =
    beforeLast?.working.loadKg === last.working.loadKg ? beforeLast.working.topSets : null;
  return Math.max(
    getMinAmount(target),
    last.working.topSets[0]?.seconds ?? 0,
    (earlierSets && getEvidence(earlierSets).seconds) ?? 0,
  );
}

function hasReachedGoal({ working }: ComparedPerformance, goal: number, target: Target): boolean {
  // One set short still counts, since the plan adds a set every few weeks.
  const minSetCount = Math.max(target.sets - 1, Math.min(target.sets, 3));
  return (
    working.sets.length >= minSetCount && working.topSets.every((set) => getAmount(set) >= goal)
  );
}

/** Only a session that was given this target can fall short of it. */
function hasFallenShort(performance: ComparedPerformance, target: Target): boolean {
  const requiredAmount = getRequiredAmount(performance, target);
  return (
    isSameRange(performance.target, target) &&
    performance.working.topSets.some((set) => getAmount(set) < requiredAmount)
  );
}

function hasStalled(
  last: ComparedPerformance,
  beforeLast: ComparedPerformance,
  target: Target,
): boolean {
  return (
    hasFallenShort(last, target) &&
    hasFallenShort(beforeLast, target) &&
    last.working.loadKg === beforeLast.working.loadKg &&
    meanBy(last.working.topSets, getAmount) <= meanBy(beforeLast.working.topSets, getAmount)
  );
}

export function judgeProgress(
  last: ComparedPerformance,
  beforeLast: ComparedPerformance | undefined,
  input: PlannedInput,
): Verdict {
  const { target } = input;
  const goal = getGoal(last, beforeLast, target);
  const breakDays = getBreakDays(last, input);
  const easing = BREAKS.find(({ minDays }) => breakDays >= minDays);
  if (easing) return { outcome: 'break', goal, loadShare: easing.loadShare };
  if (hasReachedGoal(last, goal, target)) return { outcome: 'topped', goal, loadShare: 1 };
  return beforeLast && hasStalled(last, beforeLast, target)
    ? { outcome: 'misses', goal, loadShare: LOAD_SHARE_AFTER_MISSES }
    : { outcome: 'steady', goal, loadShare: 1 };
}
