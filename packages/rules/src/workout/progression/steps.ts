import { nextLoadKg, roundShareOfLoadKg, shareOfLoadKg, stepDownKg } from '../loads';
import type { LoggedSet, Target } from '../model';
import { SET_LIMITS } from '../setLimits';
import type { PlannedInput, SuggestedSets } from './model';
import { addRep, getLoading, raiseToTarget, resetToTarget } from './targetSets';
import { getEvidence, type Verdict } from './verdict';
import { adviseEasier, adviseHarder } from './versionAdvice';
import { getAmount, getMinAmount, type WorkingSets } from './workingSets';

/** A hold grows to `maxSeconds`, or to `minGrowthSeconds` past a longer target. */
const HOLD = { stepSeconds: 5, maxSeconds: 60, minGrowthSeconds: 15 };

/** The same load, for one more rep or for the hold that is still to be reached. */
export function keepLoad(
  lastSets: readonly LoggedSet[],
  { goal }: Verdict,
  target: Target,
): SuggestedSets {
  if (target.targetReps === null) {
    const sets = lastSets.map((set) => ({ ...set, seconds: goal }));
    return { sets, advice: { kind: 'reach-time', seconds: goal } };
  }
  const minReps = Math.min(...lastSets.map(getAmount));
  const isInRange = minReps >= target.targetReps && minReps < goal;
  return {
    sets: lastSets.map((set) => raiseToTarget(addRep(set, goal), target)),
    advice: { kind: isInRange ? 'one-more-rep' : 'reach-top', reps: goal },
  };
}

/** More load for each set that reached the goal or, with no load to add, a harder set. */
export function stepUp(
  lastSets: readonly LoggedSet[],
  { topSets, loadKg }: WorkingSets,
  { goal }: Verdict,
  input: PlannedInput,
): SuggestedSets {
  const { exercise, target } = input;
  const isAssisted = exercise.logging === 'assisted-reps';
  const getHarderKg = (kg: number): number =>
    kg && (isAssisted ? stepDownKg : nextLoadKg)(kg, getLoading(input));
  const byKg = Math.abs(getHarderKg(loadKg) - loadKg);
  const evidence = getEvidence(topSets);
  if (byKg === 0) {
    const { sets, advice } = stepUpWithoutLoad(lastSets, evidence.seconds ?? 0, input);
    return { sets, advice: advice && { ...advice, evidence } };
  }
  const sets = lastSets.map((set) =>
    set.weightKg && getAmount(set) >= goal
      ? { ...resetToTarget(set, target), weightKg: getHarderKg(set.weightKg) }
      : raiseToTarget(set, target),
  );
  return { sets, advice: { kind: isAssisted ? 'less-help' : 'heavier', byKg, evidence } };
}

function stepUpWithoutLoad(
  lastSets: readonly LoggedSet[],
  heldSeconds: number,
  input: PlannedInput,
): SuggestedSets {
  const { target } = input;
  const sets = lastSets.map((set) => raiseToTarget(set, target));
  const advice = adviseHarder(sets, input);
  if (target.targetSeconds === null) {
    if (advice) return { sets, advice };
    return { sets: sets.map((set) => addRep(set, SET_LIMITS.reps)), advice: { kind: 'add-reps' } };
  }
  const maxSeconds = Math.max(HOLD.maxSeconds, target.targetSeconds + HOLD.minGrowthSeconds);
  const seconds = heldSeconds + HOLD.stepSeconds;
  if (heldSeconds >= maxSeconds || seconds > SET_LIMITS.seconds) return { sets, advice };
  return {
    sets: sets.map((set) => ({ ...set, seconds })),
    advice: { kind: 'longer', bySeconds: HOLD.stepSeconds },
  };
}

/** Less load after a break or two misses or, with none to take off, an easier set. */
export function stepDown(
  lastSets: readonly LoggedSet[],
  { topSets, loadKg }: WorkingSets,
  { outcome, loadShare }: Verdict,
  input: PlannedInput,
): SuggestedSets {
  const { exercise, target } = input;
  const loading = getLoading(input);
  // Misses need a lighter weight however large the step is; a break does not.
  const reduceLoad = outcome === 'break' ? roundShareOfLoadKg : shareOfLoadKg;
  const getEasierKg = (kg: number): number =>
    exercise.logging === 'assisted-reps'
      ? nextLoadKg(kg, loading)
      : reduceLoad(kg, loadShare, loading);
  if (outcome === 'break' || (loadKg > 0 && getEasierKg(loadKg) !== loadKg)) {
    const sets = lastSets.map((set) => ({
      ...resetToTarget(set, target),
      weightKg: set.weightKg && getEasierKg(set.weightKg),
    }));
    return { sets, advice: { kind: 'eased', after: outcome === 'break' ? 'break' : 'misses' } };
  }
  // A hold that outgrew the user, but not the plan's target, returns to what was held.
  const { seconds } = getEvidence(topSets);
  if (seconds !== null && seconds >= getMinAmount(target)) {
    const sets = lastSets.map((set) => ({ ...set, seconds }));
    return { sets, advice: { kind: 'eased', after: 'misses' } };
  }
  return { sets: lastSets.map((set) => raiseToTarget(set, target)), advice: adviseEasier(input) };
}
