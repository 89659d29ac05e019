import { nextLoadKg, raiseLoadKg, roundShareOfLoadKg } from '../loads';
import type { LoggedSet } from '../model';
import { getMaxRatio, isWorkingSet } from '../summary';
import { isSameRange, type ComparedPerformance } from './comparison';
import { getBestMaxKg } from './maxLimit';
import type { PlannedInput, SuggestedSets } from './model';
import { getLoading, resetToTarget } from './targetSets';
import { getEvidence, type Verdict } from './verdict';
import { getAmount, getMinAmount } from './workingSets';

/** Further reps show endurance, and earn no further weight. */
const MAX_CREDITED_REPS = 12;
/** A weight that was lifted for up to this many reps below the range is kept. */
const MAX_REP_SHORTFALL = 2;

/** Lowers a load that was lifted for too few reps to suit the best estimated max. Null if it can stay. */
export function convertToMoreReps(
  lastSets: readonly LoggedSet[],
  last: ComparedPerformance,
  verdict: Verdict,
  input: PlannedInput,
): SuggestedSets | null {
  const { target } = input;
  const { topSets, loadKg } = last.working;
  const minReps = getMinAmount(target);
  const bestReps = Math.max(...topSets.map(getAmount));
  if (minReps - bestReps <= MAX_REP_SHORTFALL) return null;

  const breakShare = verdict.outcome === 'break' ? verdict.loadShare : 1;
  // A ramp's sets are far from failure, so a max attempt or a back-off set may show more strength.
  const bestMaxKg = getBestMaxKg(last.sets.filter((set) => isWorkingSet(set) && !!set.reps));
  const share = breakShare * Math.min(1, bestMaxKg / getMaxRatio(minReps) / loadKg);
  const convertedKg = roundShareOfLoadKg(loadKg, share, getLoading(input));
  if (convertedKg === loadKg) return null;
  const sets = lastSets.map((set) => ({
    ...resetToTarget(set, target),
    weightKg: set.weightKg && Math.min(set.weightKg, convertedKg),
  }));
  const evidence = getEvidence(topSets.filter((set) => getAmount(set) === bestReps));
  return { sets, advice: { kind: 'new-range', evidence } };
}

/** Raises a load that was lifted for far more reps than the range. Null if one step covers it. */
export function convertToFewerReps(
  lastSets: readonly LoggedSet[],
  last: ComparedPerformance,
  verdict: Verdict,
  input: PlannedInput,
): SuggestedSets | null {
  const { target } = input;
  if (verdict.outcome !== 'topped' || isSameRange(last.target, target)) return null;
  const { topSets, loadKg } = last.working;
  const loading = getLoading(input);
  const reps = Math.min(MAX_CREDITED_REPS, ...topSets.map(getAmount));
  const limitKg = (loadKg * getMaxRatio(reps)) / getMaxRatio(verdict.goal);
  const convertedKg = raiseLoadKg(loadKg, limitKg, loading);
  if (convertedKg <= nextLoadKg(loadKg, loading)) return null;
  const sets = lastSets.map((set) => ({
    ...resetToTarget(set, target),
    weightKg: set.weightKg === loadKg ? convertedKg : set.weightKg,
  }));
  return { sets, advice: { kind: 'new-range', evidence: getEvidence(topSets) } };
}
