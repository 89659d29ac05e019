import type { LoggingKind } from '@tokkun/contract';
import findLastIndex from 'lodash/findLastIndex';
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

import { EMPTY_SET, type LoggedSet, type SetValues, type TargetRange } from '../model';
import { isWorkingSet } from '../summary';

/** A lone heavy set below this share of the target's reps is a max attempt. */
const MIN_SHARE_OF_TARGET = 0.5;
/** An untagged set that follows the top load at under this share of it is a drop set. */
const DROP_SET_LOAD_SHARE = 0.7;

export interface WorkingSets {
  /** In logged order: `topSets`, and the easier ramp and back-off sets around them. */
  sets: LoggedSet[];
  /** The sets at `loadKg`, which progress is judged by. */
  topSets: LoggedSet[];
  loadKg: number;
}

/** A set's reps, or its seconds. */
export const getAmount = (set: SetValues): number => set.reps ?? set.seconds ?? 0;

export const getMinAmount = (range: TargetRange): number =>
  range.targetReps ?? range.targetSeconds ?? 0;

function getDifficulty({ weightKg }: SetValues, logging: LoggingKind): number {
  return (weightKg ?? 0) * (logging === 'assisted-reps' ? -1 : 1);
}

/** The first set with the heaviest load, or the least help. */
export function findHardestSet(
  sets: readonly LoggedSet[],
  logging: LoggingKind,
): LoggedSet | undefined {
  return maxBy(sets, (set) => getDifficulty(set, logging));
}

/** Leaves out warm-ups, drop sets, failed lifts and max attempts. Null when no set remains. */
export function findWorkingSets(
  loggedSets: readonly LoggedSet[],
  logging: LoggingKind,
  range: TargetRange,
): WorkingSets | null {
  const isFailedLift = (set: LoggedSet): boolean =>
    getAmount(set) === 0 && getDifficulty(set, logging) > 0;
  const candidates = loggedSets.filter(
    (set) => isWorkingSet(set) && set.tag !== 'drop' && !isFailedLift(set),
  );
  const setsByLoad = Object.values(groupBy(candidates, (set) => set.weightKg ?? 0));
  const maxSetCount = Math.max(...setsByLoad.map((sets) => sets.length));
  const minAmount = getMinAmount(range) * MIN_SHARE_OF_TARGET;
  const eligibleSets = setsByLoad
    .filter(
      (sets) => sets.length === maxSetCount || sets.some((set) => getAmount(set) >= minAmount),
    )
    .flat();
  const firstTopSet = findHardestSet(eligibleSets, logging);
  if (!firstTopSet) return null;

  const loadKg = firstTopSet.weightKg ?? 0;
  // Added load or help is a small part of the whole, so its share says nothing.
  const isWholeLoad = logging === 'weight-reps' || logging === 'weight-time';
  const isDropSet = (set: LoggedSet, index: number): boolean =>
    isWholeLoad &&
    index > candidates.indexOf(firstTopSet) &&
    (set.weightKg ?? 0) < loadKg * DROP_SET_LOAD_SHARE;
  const sets = candidates.filter(
    (set, index) =>
      getDifficulty(set, logging) <= getDifficulty(firstTopSet, logging) && !isDropSet(set, index),
  );
  return { sets, topSets: sets.filter((set) => (set.weightKg ?? 0) === loadKg), loadKg };
}

/** The `count` hardest sets in logged order. If there are fewer, the last top set is repeated. */
export function selectSets(
  { sets, topSets }: WorkingSets,
  count: number,
  logging: LoggingKind,
): LoggedSet[] {
  const hardest = sortBy([...sets.entries()], ([, set]) => -getDifficulty(set, logging));
  const selected = sortBy(hardest.slice(0, count), ([index]) => index).map(([, set]) => set);
  const lastTopIndex = findLastIndex(selected, (set) => topSets.includes(set));
  const added = Array<LoggedSet>(count - selected.length).fill(selected[lastTopIndex] ?? EMPTY_SET);
  selected.splice(lastTopIndex + 1, 0, ...added);
  return selected;
}
