import ceil from 'lodash/ceil';
import floor from 'lodash/floor';

import type { Unit } from '../workout/model';
import { parseDecimal } from '../workout/setInput';
import { MEASUREMENT_LIMITS, getMeasurementScale, isValidMeasurement } from './measurements';
import type { MeasurementKind } from './measurements';

/** The addition keeps exactly 10% below it in floating point. */
const MAX_UNCONFIRMED_CHANGE = 0.1 + 1e-9;

/** The stored value for typed `text`, or null if it is no number within the limits. */
export function parseMeasurement(kind: MeasurementKind, text: string, unit: Unit): number | null {
  const value = getMeasurementScale(kind, unit).toStored(parseDecimal(text.trim()));
  return isValidMeasurement({ kind, value }) ? value : null;
}

/** "Enter 20 to 400 kg" */
export function describeMeasurementLimits(kind: MeasurementKind, unit: Unit): string {
  const { toDisplayed, toStored, format } = getMeasurementScale(kind, unit);
  const { min, max } = MEASUREMENT_LIMITS[kind];
  return `Enter ${ceil(toDisplayed(min), 1)} to ${format(toStored(floor(toDisplayed(max), 1)))}`;
}

export const isLargeJump = (value: number, reference: number): boolean =>
  Math.abs(value / reference - 1) > MAX_UNCONFIRMED_CHANGE;
