import round from 'lodash/round';

import type { LocalDate } from '../calendar';
import type { Unit } from '../workout/model';
import { toKg } from '../workout/units';

export const MEASUREMENT_KINDS = [
  'weight',
  'body-fat',
  'waist',
  'hips',
  'chest',
  'arm',
  'thigh',
] as const;
export type MeasurementKind = (typeof MEASUREMENT_KINDS)[number];

export const MEASUREMENT_NAMES: Record<MeasurementKind, string> = {
  weight: 'Weight',
  'body-fat': 'Body fat',
  waist: 'Waist',
  hips: 'Hips',
  chest: 'Chest',
  arm: 'Arm',
  thigh: 'Thigh',
};

/** There is at most one of each kind a day. */
export interface Measurement {
  kind: MeasurementKind;
  day: LocalDate;
  /** Unrounded kilograms, percent or centimetres. */
  value: number;
}

export interface MeasurementGoal {
  kind: MeasurementKind;
  /** The trend when the goal was set. */
  startValue: number;
  targetValue: number;
}

export const CM_PER_INCH = 2.54;

/** In stored units. Both ends are included. */
export const MEASUREMENT_LIMITS: Record<MeasurementKind, { min: number; max: number }> = {
  weight: { min: 20, max: 400 },
  'body-fat': { min: 2, max: 75 },
  waist: { min: 40, max: 250 },
  hips: { min: 50, max: 250 },
  chest: { min: 50, max: 250 },
  arm: { min: 15, max: 90 },
  thigh: { min: 25, max: 150 },
};

export function isValidMeasurement({ kind, value }: Omit<Measurement, 'day'>): boolean {
  const { min, max } = MEASUREMENT_LIMITS[kind];
  return value >= min && value <= max;
}

/** Converts and formats the stored values of one kind for one unit setting. */
export interface MeasurementScale {
  symbol: string;
  toStored(displayed: number): number;
  toDisplayed(stored: number): number;
  /** "82.4 kg", "21%" */
  format(stored: number): string;
  /** "−0.4 kg", "+1 cm" */
  formatChange(stored: number): string;
}

function getDisplayUnit(kind: MeasurementKind, unit: Unit): [symbol: string, factor: number] {
  if (kind === 'body-fat') return ['%', 1];
  if (kind === 'weight') return [unit, toKg(1, unit)];
  return unit === 'kg' ? ['cm', 1] : ['in', CM_PER_INCH];
}

export function getMeasurementScale(kind: MeasurementKind, unit: Unit): MeasurementScale {
  const [symbol, factor] = getDisplayUnit(kind, unit);
  const suffix = symbol === '%' ? symbol : ` ${symbol}`;
  return {
    symbol,
    toStored: (displayed) => displayed * factor,
    toDisplayed: (stored) => round(stored / factor, 6),
    format: (stored) => `${round(stored / factor, 1)}${suffix}`,
    formatChange(stored) {
      const size = round(Math.abs(stored) / factor, 1);
      return `${size === 0 ? '' : stored < 0 ? '−' : '+'}${size}${suffix}`;
    },
  };
}
