import type { LoggingKind } from '@tokkun/contract';
import findLastIndex from 'lodash/findLastIndex';

import { daysBetween } from '../../calendar';
import type { LoggedSet, Performance, Target, TargetRange } from '../model';
import { getBestMaxKg } from './maxLimit';
import { findWorkingSets, selectSets, type WorkingSets } from './workingSets';

/** How many past sessions of an exercise are looked at: two each of three rep ranges. */
export const PERFORMANCES_COMPARED = 6;
/** How many recent workouts are searched for a break: a full week's at most. */
export const RECENT_WORKOUT_COUNT = 6;

/** An unplanned session below this share of the usual estimated max is an outlier. */
const OUTLIER_MAX_SHARE = 0.75;
/** After a longer gap, a light session is a restart. */
const OUTLIER_MAX_GAP_DAYS = 21;

export interface ComparedPerformance extends Performance {
  working: WorkingSets;
}

export function isSameRange(one: TargetRange | null, other: TargetRange | null): boolean {
  return (
    one?.targetReps === other?.targetReps &&
    one?.maxReps === other?.maxReps &&
    one?.targetSeconds === other?.targetSeconds
  );
}

/**
 * Compares an unplanned session with the last planned one or, without any, with the one before it.
 * So in an imported history, a second light session in a row sets the new level.
 */
function isLightOutlier(
  performance: ComparedPerformance,
  older: readonly ComparedPerformance[],
): boolean {
  const reference = older.find(({ target }) => target !== null) ?? older[0];
  if (performance.target !== null || !reference) return false;
  if (daysBetween(reference.day, performance.day) > OUTLIER_MAX_GAP_DAYS) return false;
  const usualMaxKg = getBestMaxKg(reference.working.topSets);
  return getBestMaxKg(performance.working.topSets) < usualMaxKg * OUTLIER_MAX_SHARE;
}

/**
 * The performances that today's sets follow from, newest first. A lift that is planned in two
 * ranges is compared within each.
 */
export function findComparablePerformances(
  history: readonly Performance[],
  range: TargetRange,
  logging: LoggingKind,
): ComparedPerformance[] {
  const performed = history.flatMap((performance) => {
    const working = findWorkingSets(performance.sets, logging, performance.target ?? range);
    return working ? [{ ...performance, working }] : [];
  });
  const inRange = performed.filter(({ target }) => !target || isSameRange(target, range));
  const candidates = inRange.some(({ target }) => target) ? inRange : performed;
  if (logging !== 'weight-reps' && logging !== 'weight-time') return candidates;
  return candidates.filter(
    (performance, index) => !isLightOutlier(performance, candidates.slice(index + 1)),
  );
}

/** Last time's sets, less any that would put them out of line with today's rows. */
export function getPreviousSets(
  history: readonly Performance[],
  target: Target | null,
  logging: LoggingKind,
): LoggedSet[] {
  const [last] = target ? findComparablePerformances(history, target, logging) : [];
  if (!target || !last) return history[0]?.sets ?? [];
  const selected = selectSets(last.working, target.sets, logging);
  const endIndex = findLastIndex(last.sets, (set) => selected.includes(set));
  return last.sets.filter((set, index) => set.warmUp || selected.includes(set) || index > endIndex);
}
