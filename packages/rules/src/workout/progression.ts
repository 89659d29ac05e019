import type { Equipment, Exercise } from '@tokkun/contract';
import times from 'lodash/times';

import type { LocalDate } from '../calendar';
import { canEquip } from '../plan/traits';
import { nextLoadKg, shareOfLoadKg, stepDownKg, type Loading } from './loads';
import { EMPTY_SET } from './model';
import type { Advice, LoggedSet, Performance, Target, Unit } from './model';
import { comparablePerformances, repeatSet } from './previous';
import { logsTime } from './setLimits';
import { isWorkingSet } from './summary';
import { hardestLoadKg, judgeProgress, type Verdict } from './verdict';

const EASED_SHARE = 0.9;
const HOLD = { stepSeconds: 5, longestSeconds: 60 };
const UNPLANNED_SETS = 3;

export interface ProgressionInput {
  exercise: Exercise;
  /** Null for an exercise that is not from the plan. */
  target: Target | null;
  /** Newest first. */
  history: readonly Performance[];
  today: LocalDate;
  unit: Unit;
  barKg: number;
  ownedEquipment: readonly Equipment[];
  catalog: readonly Exercise[];
  /** Exercises that are part of the session, and so are not advised as another version. */
  inSession: readonly string[];
}

export interface SuggestedSets {
  sets: LoggedSet[];
  advice: Advice | null;
}

type Planned = ProgressionInput & { target: Target };

/** A plan's warm-up and stretches stay the same, and are nothing to beat. */
export const isRoutine = (target: Target | null): boolean =>
  target?.part === 'warm-up' || target?.part === 'stretch';

/** Today's prefilled sets. Their reps and seconds are never below the plan's target. */
export function suggestSets(input: ProgressionInput): SuggestedSets {
  const { exercise, target, today } = input;
  if (!target) return repeatLastTime(input);
  const planned = { ...input, target };
  const history = input.history.filter(({ sets }) => sets.some(isWorkingSet));
  const last = comparablePerformances(history, target)[0]?.sets.filter(isWorkingSet);
  const asPlanned = times(target.sets, () => atTarget(EMPTY_SET, target));
  if (isRoutine(target)) {
    return { sets: asPlanned, advice: null };
  }
  if (!last) return firstTime(asPlanned, input);

  const sets = asPlanned.map((fallback, index) =>
    atLeastTarget(repeatSet(last[index] ?? last.at(-1) ?? fallback, exercise.logging), target),
  );
  if (exercise.category !== 'strength') return { sets, advice: null };
  const verdict = judgeProgress(history, target, exercise.logging, today);
  if (verdict === 'steady') {
    return { sets, advice: target.maxReps ? { kind: 'reach-top', reps: target.maxReps } : null };
  }
  const loaded = sets.some((set) => set.weightKg);
  return loaded ? changeLoad(sets, verdict, planned) : changeUnloaded(sets, verdict, planned);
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

function changeLoad(
  lastSets: LoggedSet[],
  verdict: Exclude<Verdict, 'steady'>,
  { exercise, target, unit, barKg }: Planned,
): SuggestedSets {
  const loading: Loading = { equipment: exercise.equipment, unit, barKg };
  const assisted = exercise.logging === 'assisted-reps';
  const move = (kg: number): number => {
    if (verdict === 'topped') return assisted ? stepDownKg(kg, loading) : nextLoadKg(kg, loading);
    return assisted ? nextLoadKg(kg, loading) : shareOfLoadKg(kg, EASED_SHARE, loading);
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
  if (verdict === 'topped')
    return { sets, advice: { kind: assisted ? 'less-help' : 'heavier', byKg } };
  return { sets, advice: byKg > 0 ? { kind: 'eased', after: verdict } : null };
}

function changeUnloaded(
  sets: LoggedSet[],
  verdict: Exclude<Verdict, 'steady'>,
  input: Planned,
): SuggestedSets {
  if (verdict === 'misses') return { sets, advice: otherVersion('easier', input) };
  if (verdict === 'break') {
    const eased = sets.map((set) => atTarget(set, input.target));
    return { sets: eased, advice: { kind: 'eased', after: 'break' } };
  }
  if (!logsTime(input.exercise.logging)) {
    return { sets, advice: otherVersion('harder', input) ?? { kind: 'add-reps' } };
  }
  if (sets.some((set) => (set.seconds ?? 0) >= HOLD.longestSeconds)) {
    return { sets, advice: otherVersion('harder', input) };
  }
  return {
    sets: sets.map((set) => ({ ...set, seconds: (set.seconds ?? 0) + HOLD.stepSeconds })),
    advice: { kind: 'longer', bySeconds: HOLD.stepSeconds },
  };
}

/** The nearest version in that direction that the user has the equipment for. */
function otherVersion(
  direction: 'harder' | 'easier',
  { exercise, catalog, ownedEquipment, inSession }: ProgressionInput,
): Advice | null {
  const seen = new Set([exercise.id]);
  let id = exercise[direction];
  while (id !== null && !seen.has(id)) {
    seen.add(id);
    const version = catalog.find((candidate) => candidate.id === id);
    if (version && canEquip(ownedEquipment, version) && !inSession.includes(id)) {
      return { kind: `${direction}-version`, exerciseId: id };
    }
    id = version?.[direction] ?? null;
  }
  return null;
}
