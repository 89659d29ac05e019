import meanBy from 'lodash/meanBy';

import { daysBetween, type LocalDate } from '../../calendar';
import { nextLoadKg } from '../loads';
import type { Evidence, LoggedSet, Target } from '../model';
import { isSameRange, type ComparedPerformance } from './comparison';
import type { PlannedInput } from './model';
import { getLoading } from './targetSets';
import { getAmount, getMinAmount } from './workingSets';

const BREAK_DAYS = { short: 14, long: 56 };
const LARGE_STEP_RATIO = 1.15;
const EASED_LOAD_SHARE = 0.9;
const LOAD_SHARE_AFTER_LONG_BREAK = 0.75;

/** What the last sessions say about an exercise. */
export interface Verdict {
  /** `unconfirmed` is topped once, before a step so large that it takes twice. */
  outcome: 'break' | 'misses' | 'topped' | 'unconfirmed' | 'steady';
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

/**
 * Null when there was no break since `last`. Other training keeps most of a lift's strength, so
 * only a long time without this one exercise counts.
 */
function getLoadShareAfterBreak(last: ComparedPerformance, input: PlannedInput): number | null {
  function getLongestGap(days: readonly LocalDate[]): number {
    const daysSinceLast = days.filter((day) => day >= last.day);
    return Math.max(
      0,
      ...daysSinceLast.map((day, index) =>
        daysBetween(day, daysSinceLast[index - 1] ?? input.today),
      ),
    );
  }
  const trainingGap = getLongestGap(input.recentWorkoutDays);
  if (trainingGap >= BREAK_DAYS.long) return LOAD_SHARE_AFTER_LONG_BREAK;
  const exerciseGap = getLongestGap(input.history.map(({ day }) => day));
  return trainingGap >= BREAK_DAYS.short || exerciseGap >= BREAK_DAYS.long
    ? EASED_LOAD_SHARE
    : null;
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

function needsConfirmation(
  last: ComparedPerformance,
  beforeLast: ComparedPerformance | undefined,
  goal: number,
  input: PlannedInput,
): boolean {
  const { loadKg } = last.working;
  const isLargeStep =
    input.exercise.logging === 'weight-reps' &&
    loadKg > 0 &&
    nextLoadKg(loadKg, getLoading(input)) > loadKg * LARGE_STEP_RATIO;
  const isConfirmed =
    isSameRange(last.target, input.target) &&
    beforeLast?.working.loadKg === loadKg &&
    hasReachedGoal(beforeLast, goal, input.target);
  return isLargeStep && !isConfirmed;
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
  const loadShare = getLoadShareAfterBreak(last, input);
  if (loadShare) return { outcome: 'break', goal, loadShare };
  if (hasReachedGoal(last, goal, target)) {
    const outcome = needsConfirmation(last, beforeLast, goal, input) ? 'unconfirmed' : 'topped';
    return { outcome, goal, loadShare: 1 };
  }
  return beforeLast && hasStalled(last, beforeLast, target)
    ? { outcome: 'misses', goal, loadShare: EASED_LOAD_SHARE }
    : { outcome: 'steady', goal, loadShare: 1 };
}
