import times from 'lodash/times';

import { daysBetween, type LocalDate } from '../calendar';
import { nextLoadKg, shareOfLoadKg, stepDownKg, type Loading } from './loads';
import { EMPTY_SET } from './model';
import type { Advice, LoggedSet, Performance, Target, Unit } from './model';
import { comparablePerformances, repeatSet } from './previous';
import { logsTime } from './setLimits';
import { estimateMax, isWorkingSet } from './summary';
import { hardestLoadKg, judgeProgress, type Verdict } from './verdict';
import { adviseEasier, adviseHarder, type VersionInput } from './versionAdvice';

const EASED_SHARE = 0.9;
const LONG_BREAK = { days: 56, share: 0.75 };
const HOLD = { stepSeconds: 5, longestSeconds: 60 };
const UNPLANNED_SETS = 3;

export interface ProgressionInput extends VersionInput {
  /** Null for an exercise that is not from the plan. */
  target: Target | null;
  /** Newest first. */
  history: readonly Performance[];
  today: LocalDate;
  unit: Unit;
  barKg: number;
}

export interface SuggestedSets {
  sets: LoggedSet[];
  advice: Advice | null;
}

type Planned = ProgressionInput & { target: Target };

/** A plan's warm-up and stretches stay the same, and are nothing to beat. */
export const ROUTINE_PARTS: readonly Target['part'][] = ['warm-up', 'stretch'];

export const isRoutine = (target: Target | null): boolean =>
  !!target && ROUTINE_PARTS.includes(target.part);

/** Today's prefilled sets. Their reps and seconds are never below the plan's target. */
export function suggestSets(input: ProgressionInput): SuggestedSets {
  const { exercise, target, today } = input;
  if (!target) return repeatLastTime(input);
  const planned = { ...input, target };
  const performed = input.history.filter(({ sets }) => sets.some(isWorkingSet));
  const history = comparablePerformances(performed, target);
  const asPlanned = times(target.sets, () => atTarget(EMPTY_SET, target));
  // One cardio exercise is planned for different durations on different days.
  if (isRoutine(target) || exercise.category !== 'strength')
    return { sets: asPlanned, advice: null };
  const [last] = history;
  if (!last) return firstTime(asPlanned, input);

  const workingSets = last.sets.filter(isWorkingSet);
  const lastSets = asPlanned.map((fallback, index) =>
    repeatSet(workingSets[index] ?? workingSets.at(-1) ?? fallback, exercise.logging),
  );
  const sets = lastSets.map((set) => atLeastTarget(set, target));
  const verdict = judgeProgress(history, target, exercise.logging, today);
  const easedShare =
    daysBetween(last.day, today) >= LONG_BREAK.days ? LONG_BREAK.share : EASED_SHARE;
  if (isFromLowerRange(last, planned)) {
    return convertToRange(lastSets, verdict === 'break' ? easedShare : 1, planned);
  }
  if (verdict === 'steady' || (verdict === 'topped' && hasShortenedHold(sets))) {
    return keepLoad(sets, target);
  }
  return sets.some((set) => set.weightKg)
    ? changeLoad(sets, verdict, easedShare, planned)
    : changeUnloaded(sets, verdict, planned);
}

function atTarget(set: LoggedSet, target: Target): LoggedSet {
  return { ...set, reps: target.targetReps, seconds: target.targetSeconds };
}

function atLeastTarget(set: LoggedSet, { targetReps, targetSeconds }: Target): LoggedSet {
  return {
    ...set,
    reps: targetReps && Math.max(targetReps, set.reps ?? 0),
    seconds: targetSeconds && Math.max(targetSeconds, set.seconds ?? 0),
  };
}

function repeatLastTime(input: ProgressionInput): SuggestedSets {
  const { logging, category } = input.exercise;
  const [last] = input.history;
  if (last) return { sets: last.sets.map((set) => repeatSet(set, logging)), advice: null };
  const count = category === 'strength' ? UNPLANNED_SETS : 1;
  return firstTime(Array<LoggedSet>(count).fill(EMPTY_SET), input);
}

function firstTime(sets: LoggedSet[], { exercise, barKg }: ProgressionInput): SuggestedSets {
  const { logging, equipment } = exercise;
  if (logging === 'assisted-reps') return { sets, advice: { kind: 'first-help' } };
  if (logging !== 'weight-reps' && logging !== 'weight-time') return { sets, advice: null };
  if (equipment.includes('band')) return { sets, advice: { kind: 'first-band' } };
  if (!equipment.includes('barbell')) return { sets, advice: { kind: 'first-weight' } };
  return { sets: sets.map((set) => ({ ...set, weightKg: barKg })), advice: { kind: 'first-bar' } };
}

function getLoading({ exercise, unit, barKg }: ProgressionInput): Loading {
  return { equipment: exercise.equipment, unit, barKg };
}

/** True when `last` was loaded for fewer reps than the target: another goal, a free workout or an import. */
function isFromLowerRange(last: Performance, { exercise, target }: Planned): boolean {
  return (
    exercise.logging === 'weight-reps' &&
    last.targetReps !== target.targetReps &&
    last.sets
      .filter(isWorkingSet)
      .every((set) => set.weightKg && (set.reps ?? 0) < (target.targetReps ?? 0))
  );
}

/** Keeps each set's estimated one-rep max, times `share`, at the target's reps. */
function convertToRange(lastSets: LoggedSet[], share: number, input: Planned): SuggestedSets {
  const { target } = input;
  const sets = lastSets.map((set) => {
    const repsShare = getMaxRatio(set.reps) / getMaxRatio(target.targetReps);
    const weightKg = shareOfLoadKg(set.weightKg ?? 0, share * repsShare, getLoading(input));
    return { ...atTarget(set, target), weightKg };
  });
  return { sets, advice: { kind: 'new-range' } };
}

const getMaxRatio = (reps: number | null): number => estimateMax(1, reps ?? 0) ?? 1;

/** True when a later hold was shorter than the first. */
function hasShortenedHold([first, ...later]: LoggedSet[]): boolean {
  return later.some((set) => (set.seconds ?? 0) < (first?.seconds ?? 0));
}

function keepLoad(sets: LoggedSet[], { maxReps, targetSeconds }: Target): SuggestedSets {
  if (!targetSeconds)
    return { sets, advice: maxReps ? { kind: 'reach-top', reps: maxReps } : null };
  const seconds = sets[0]?.seconds ?? targetSeconds;
  return {
    sets: sets.map((set) => ({ ...set, seconds })),
    advice: { kind: 'reach-time', seconds },
  };
}

function changeLoad(
  lastSets: LoggedSet[],
  verdict: Exclude<Verdict, 'steady'>,
  easedShare: number,
  input: Planned,
): SuggestedSets {
  const { exercise, target } = input;
  const loading = getLoading(input);
  const assisted = exercise.logging === 'assisted-reps';
  const move = (kg: number): number => {
    if (verdict === 'topped') return assisted ? stepDownKg(kg, loading) : nextLoadKg(kg, loading);
    return assisted ? nextLoadKg(kg, loading) : shareOfLoadKg(kg, easedShare, loading);
  };
  const sets = lastSets.map((set) => ({
    ...atTarget(set, target),
    weightKg: set.weightKg && move(set.weightKg),
  }));
  const fromKg = hardestLoadKg(
    lastSets.filter((set) => set.weightKg),
    exercise.logging,
  );
  const byKg = Math.abs(move(fromKg) - fromKg);
  if (verdict !== 'topped') {
    // At the lightest load, such as the empty bar, only the reps or the exercise can change.
    if (byKg === 0) return changeUnloaded(lastSets, verdict, input);
    return { sets, advice: { kind: 'eased', after: verdict } };
  }
  if (byKg === 0) return { sets: lastSets, advice: { kind: 'add-reps' } };
  return { sets, advice: { kind: assisted ? 'less-help' : 'heavier', byKg } };
}

function changeUnloaded(
  sets: LoggedSet[],
  verdict: Exclude<Verdict, 'steady'>,
  input: Planned,
): SuggestedSets {
  if (verdict === 'misses') return { sets, advice: adviseEasier(input) };
  if (verdict === 'break') {
    const eased = sets.map((set) => atTarget(set, input.target));
    return { sets: eased, advice: { kind: 'eased', after: 'break' } };
  }
  if (!logsTime(input.exercise.logging))
    return { sets, advice: adviseHarder(sets, input) ?? { kind: 'add-reps' } };
  const heldSeconds = Math.min(...sets.map((set) => set.seconds ?? 0));
  if (heldSeconds >= HOLD.longestSeconds) return { sets, advice: adviseHarder(sets, input) };
  return {
    sets: sets.map((set) => ({ ...set, seconds: heldSeconds + HOLD.stepSeconds })),
    advice: { kind: 'longer', bySeconds: HOLD.stepSeconds },
  };
}
