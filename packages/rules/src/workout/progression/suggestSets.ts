import times from 'lodash/times';

import { EMPTY_SET, type LoggedSet, type Target } from '../model';
import { repeatSet } from '../previous';
import { roundUpSetCount } from '../sides';
import { findComparablePerformances, type ComparedPerformance } from './comparison';
import { convertToFewerReps, convertToMoreReps } from './convertRange';
import { getBestMaxKg, limitReps } from './maxLimit';
import type { PlannedInput, ProgressionInput, SuggestedSets } from './model';
import { keepLoad, stepDown, stepUp } from './steps';
import { getLoading, resetToTarget } from './targetSets';
import { getEvidence, judgeProgress, type Verdict } from './verdict';
import { selectSets, type WorkingSets } from './workingSets';

const UNPLANNED_SETS = 3;

/** A plan's warm-up and stretches stay the same, and are nothing to beat. */
export const WARM_UP_AND_STRETCH_PARTS: readonly Target['part'][] = ['warm-up', 'stretch'];

export const isWarmUpOrStretch = (target: Target | null): boolean =>
  !!target && WARM_UP_AND_STRETCH_PARTS.includes(target.part);

/** Today's prefilled sets, and the reason for them. */
export function suggestSets(input: ProgressionInput): SuggestedSets {
  const { exercise, target, history } = input;
  if (!target) return repeatLastTime(input);
  const plannedSets = times(target.sets, () => resetToTarget(EMPTY_SET, target));
  // One cardio exercise is planned for different durations on different days.
  if (isWarmUpOrStretch(target) || exercise.category !== 'strength') {
    return { sets: plannedSets, advice: null };
  }
  const [last, beforeLast] = findComparablePerformances(history, target, exercise.logging);
  if (last) return progressFrom(last, beforeLast, { ...input, target });
  return history.length === 0
    ? suggestFirstTime(plannedSets, input)
    : { sets: plannedSets, advice: null };
}

function progressFrom(
  last: ComparedPerformance,
  beforeLast: ComparedPerformance | undefined,
  input: PlannedInput,
): SuggestedSets {
  const { logging } = input.exercise;
  const lastSets = repeatWorkingSets(last, input);
  const verdict = judgeProgress(last, beforeLast, input);
  const hasEstimatedMax =
    last.working.loadKg > 0 && (logging === 'weight-reps' || logging === 'bodyweight-reps');
  if (!hasEstimatedMax) return applyVerdict(lastSets, last.working, verdict, input);

  const { sets, advice } =
    convertToMoreReps(lastSets, last, verdict, input) ??
    convertToFewerReps(lastSets, last, verdict, input) ??
    applyVerdict(lastSets, last.working, verdict, input);
  const bestMaxKg = getBestMaxKg(last.working.sets);
  return { sets: sets.map((set) => limitReps(set, bestMaxKg, getLoading(input))), advice };
}

function repeatWorkingSets(last: ComparedPerformance, input: PlannedInput): LoggedSet[] {
  const { exercise, target, history } = input;
  // The lighter sets of a first planned session were a search for the weight, not a ramp.
  const wasFirstTime = history.length === 1 && last.target !== null;
  const working = wasFirstTime ? { ...last.working, sets: last.working.topSets } : last.working;
  const sets = selectSets(working, target.sets, exercise.logging);
  return sets.map((set) => repeatSet(set, exercise.logging));
}

function applyVerdict(
  lastSets: readonly LoggedSet[],
  working: WorkingSets,
  verdict: Verdict,
  input: PlannedInput,
): SuggestedSets {
  switch (verdict.outcome) {
    case 'steady':
      return keepLoad(lastSets, verdict, input.target);
    case 'unconfirmed':
      return {
        sets: keepLoad(lastSets, verdict, input.target).sets,
        advice: { kind: 'confirm-top', evidence: getEvidence(working.topSets) },
      };
    case 'topped':
      return stepUp(lastSets, working, verdict, input);
    case 'break':
    case 'misses':
      return stepDown(lastSets, working, verdict, input);
  }
}

function repeatLastTime(input: ProgressionInput): SuggestedSets {
  const { logging, category } = input.exercise;
  const [last] = input.history;
  if (last) {
    const isSideMissing = roundUpSetCount(last.sets.length, input.exercise) > last.sets.length;
    const sets = isSideMissing ? [...last.sets, ...last.sets.slice(-1)] : last.sets;
    return { sets: sets.map((set) => repeatSet(set, logging)), advice: null };
  }
  const count = roundUpSetCount(category === 'strength' ? UNPLANNED_SETS : 1, input.exercise);
  return suggestFirstTime(Array<LoggedSet>(count).fill(EMPTY_SET), input);
}

function suggestFirstTime(sets: LoggedSet[], { exercise, barKg }: ProgressionInput): SuggestedSets {
  const { logging, equipment } = exercise;
  if (logging === 'assisted-reps') return { sets, advice: { kind: 'first-help' } };
  if (logging !== 'weight-reps' && logging !== 'weight-time') return { sets, advice: null };
  if (equipment.includes('band')) return { sets, advice: { kind: 'first-band' } };
  if (!equipment.includes('barbell')) return { sets, advice: { kind: 'first-weight' } };
  return { sets: sets.map((set) => ({ ...set, weightKg: barKg })), advice: { kind: 'first-bar' } };
}
