import type { Equipment } from '@tokkun/contract';

import type { Unit } from './model';
import { isWithinLimit } from './setLimits';
import { fromKg, toKg } from './units';

/** What decides which weights can be loaded. */
export interface Loading {
  equipment: readonly Equipment[];
  unit: Unit;
  barKg: number;
}

const LEAST_INCREASE = 1.02;

/** The gap between one loadable weight and the next around `weight`, both in the unit. */
function getWeightStep(weight: number, { equipment, unit }: Loading, knownWeight = weight): number {
  if (equipment.includes('kettlebell')) return unit === 'kg' ? 2 : 5;
  if (!equipment.includes('dumbbell')) return unit === 'kg' ? 2.5 : 5;
  if (unit === 'lb') return weight < 25 ? 2.5 : 5;
  // Metric racks rise by 2 or by 2.5, and `knownWeight` identifies which.
  const isFractionalRack = knownWeight > 5 && knownWeight % 2.5 === 0 && knownWeight % 2 !== 0;
  if (isFractionalRack) return 2.5;
  return weight < 10 ? 1 : 2;
}

function lightestLoad(loading: Loading): number {
  const bar = loading.equipment.includes('barbell') ? fromKg(loading.barKg, loading.unit) : 0;
  return bar || getWeightStep(0, loading);
}

/** The lightest loadable weight that is at least 2% heavier. */
export function nextLoadKg(kg: number, loading: Loading): number {
  const weight = fromKg(kg, loading.unit);
  const step = getWeightStep(weight, loading);
  const nextKg = toKg(
    Math.max(1, Math.ceil((weight * LEAST_INCREASE) / step)) * step,
    loading.unit,
  );
  return isWithinLimit('weightKg', nextKg) ? nextKg : kg;
}

/** One loadable step lighter, down to nothing. */
export function stepDownKg(kg: number, loading: Loading): number {
  const weight = fromKg(kg, loading.unit);
  const step = getWeightStep(weight, loading);
  return toKg(Math.max(0, Math.round(weight / step) - 1) * step, loading.unit);
}

/** The heaviest loadable weight up to `limitKg` that repeated increases from `kg` reach. */
export function raiseLoadKg(kg: number, limitKg: number, loading: Loading): number {
  const nextKg = nextLoadKg(kg, loading);
  return nextKg > kg && nextKg <= limitKg ? raiseLoadKg(nextKg, limitKg, loading) : kg;
}

/** The loadable weight nearest to a share of `kg`. It is lighter, unless nothing lighter exists. */
export function shareOfLoadKg(kg: number, share: number, loading: Loading): number {
  const weight = fromKg(kg, loading.unit);
  const step = getWeightStep(weight * share, loading, weight);
  const steps = Math.min(Math.round((weight * share) / step), Math.ceil(weight / step) - 1);
  const lighter = Math.max(steps * step, lightestLoad(loading));
  return lighter < weight ? toKg(lighter, loading.unit) : kg;
}

/** Like `shareOfLoadKg`, but keeps `kg` when that is nearer to the share than any lighter weight. */
export function roundShareOfLoadKg(kg: number, share: number, loading: Loading): number {
  const lighterKg = shareOfLoadKg(kg, share, loading);
  return kg * share - lighterKg < kg - kg * share ? lighterKg : kg;
}
