import { shareOfLoadKg, type Loading } from './loads';
import { EMPTY_SET, type LoggedSet } from './model';
import { repeatSet } from './previous';

const EMPTY_BAR = { share: 0, reps: 10 };
const RAMP = [
  { share: 0.4, reps: 8 },
  { share: 0.6, reps: 5 },
  { share: 0.8, reps: 3 },
];

/** A smaller step than this share of the working weight is not worth a set. */
const LEAST_STEP = 0.1;

/** Loadable sets that climb to the working weight. A light one needs few, or none. */
export function warmUpSets(workingKg: number, loading: Loading): LoggedSet[] {
  const ramp = loading.equipment.includes('barbell') ? [EMPTY_BAR, ...RAMP] : RAMP;
  const sets = ramp.map(({ share, reps }) => ({
    ...EMPTY_SET,
    warmUp: true,
    reps,
    weightKg: shareOfLoadKg(workingKg, share, loading),
  }));
  return sets.filter(
    ({ weightKg }, index) =>
      weightKg < workingKg && weightKg - (sets[index - 1]?.weightKg ?? 0) >= workingKg * LEAST_STEP,
  );
}

/** The steps of `ramp` that are heavier than every ticked warm-up in `sets`. */
export function findMissingWarmUps(
  ramp: readonly LoggedSet[],
  sets: readonly LoggedSet[],
): LoggedSet[] {
  const tickedWeights = sets
    .filter((set) => set.warmUp && set.done)
    .map((set) => set.weightKg ?? 0);
  return ramp.filter((step) => (step.weightKg ?? 0) > Math.max(...tickedWeights));
}

/** Unticked copies of the warm-ups in `previous` that are lighter than `workingKg`. */
export function repeatWarmUps(previous: readonly LoggedSet[], workingKg: number): LoggedSet[] {
  return previous
    .filter((set) => set.warmUp && (set.weightKg ?? 0) < workingKg)
    .map((set) => repeatSet(set, 'weight-reps'));
}
