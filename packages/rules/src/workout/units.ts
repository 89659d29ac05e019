import round from 'lodash/round';

import type { Unit } from './model';

const KG_PER: Record<Unit, number> = { kg: 1, lb: 0.45359237 };
const METERS_PER: Record<Unit, number> = { kg: 1000, lb: 1609.344 };

/** Those who lift in pounds run in miles. */
export const DISTANCE_UNITS: Record<Unit, 'km' | 'mi'> = { kg: 'km', lb: 'mi' };

export const toKg = (weight: number, unit: Unit): number => weight * KG_PER[unit];
export const toMeters = (distance: number, unit: Unit): number => distance * METERS_PER[unit];

/** Free of floating-point dust, so that 135 lb comes back as 135. */
export const fromKg = (kg: number, unit: Unit): number => round(kg / KG_PER[unit], 6);
export const fromMeters = (meters: number, unit: Unit): number =>
  round(meters / METERS_PER[unit], 2);

/** The number shown for a weight: hundredths, or tenths for pounds converted from kilograms. */
export function shownWeight(kg: number, unit: Unit): number {
  const weight = fromKg(kg, unit);
  const hundredths = round(weight, 2);
  return unit === 'lb' && hundredths !== weight ? round(weight, 1) : hundredths;
}
