import type { Equipment } from '@tokkun/contract';
import round from 'lodash/round';

import type { Unit } from './model';
import { fromKg, toKg } from './units';

/** Heaviest first, in the unit itself. */
export const PLATES: Record<Unit, readonly [number, ...number[]]> = {
  kg: [25, 20, 15, 10, 5, 2.5, 1.25],
  lb: [45, 35, 25, 10, 5, 2.5],
};

/** The standard bar first, in the unit itself. */
export const BARS: Record<Unit, readonly [number, ...number[]]> = {
  kg: [20, 15, 10, 7.5, 0],
  lb: [45, 35, 25, 15, 0],
};

/** The bar that the user chose, or the standard one if that was chosen in the other unit. */
export function barWeightKg({ unit, barKg }: { unit: Unit; barKg: number | null }): number {
  const chosen = BARS[unit].find((bar) => barKg !== null && bar === fromKg(barKg, unit));
  return toKg(chosen ?? BARS[unit][0], unit);
}

const EZ_BAR: Record<Unit, number> = { kg: 10, lb: 25 };

/** The bar that the plate calculator starts with. A plate-loaded machine has none. */
export function getInitialBarKg(
  equipment: readonly Equipment[],
  settings: { unit: Unit; barKg: number | null },
): number {
  if (equipment.includes('barbell')) return barWeightKg(settings);
  return equipment.includes('ez-bar') ? toKg(EZ_BAR[settings.unit], settings.unit) : 0;
}

export interface PlateLoad {
  /** The plates for one side, heaviest first, in the unit. */
  perSide: number[];
  /** How much of the total the plates cannot make up; negative when the bar alone is heavier. */
  shortKg: number;
}

export function platesFor(totalKg: number, barKg: number, unit: Unit): PlateLoad {
  const perSide: number[] = [];
  let left = fromKg(totalKg - barKg, unit) / 2;
  for (const plate of PLATES[unit]) {
    for (; left >= plate; left = round(left - plate, 6)) perSide.push(plate);
  }
  return { perSide, shortKg: toKg(left * 2, unit) };
}
