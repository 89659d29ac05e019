import {
  DISTANCE_UNITS,
  MAX_REST_SECONDS,
  REST_STEP_SECONDS,
  ROUTINE_LIMITS,
  SET_LIMITS,
  formatClock,
  fromMeters,
  parseField,
  toMeters,
  type SetField,
  type Unit,
} from '@tokkun/rules';
import clamp from 'lodash/clamp';
import round from 'lodash/round';

/** How one number of an item is stepped, typed and shown. */
export interface ValueField {
  /** The logger's field that is typed in the same way. */
  syntax: SetField;
  min: number;
  max: number;
  /** Follows the value, and the limits in an error. */
  suffix: string;
  getStep(value: number): number;
  format(value: number): string;
}

const COUNT = { syntax: 'reps', min: 1, suffix: '', getStep: () => 1, format: String } as const;
const CLOCK = { syntax: 'seconds', suffix: '', format: formatClock } as const;

function getTimeStep(seconds: number): number {
  if (seconds < 60) return 5;
  return seconds < 180 ? 15 : 60;
}

export const SETS_FIELD: ValueField = { ...COUNT, max: ROUTINE_LIMITS.sets };
export const REPS_FIELD: ValueField = { ...COUNT, max: SET_LIMITS.reps };
export const TIME_FIELD: ValueField = {
  ...CLOCK,
  min: 1,
  max: SET_LIMITS.seconds,
  getStep: getTimeStep,
};
export const REST_FIELD: ValueField = {
  ...CLOCK,
  min: 0,
  max: MAX_REST_SECONDS,
  getStep: () => REST_STEP_SECONDS,
};

export function createDistanceField(unit: Unit): ValueField {
  return {
    syntax: 'distanceMeters',
    min: toMeters(0.01, unit),
    max: SET_LIMITS.distanceMeters,
    suffix: ` ${DISTANCE_UNITS[unit]}`,
    getStep: (meters) => toMeters(meters < toMeters(1, unit) ? 0.1 : 0.5, unit),
    format: (meters) => String(fromMeters(meters, unit)),
  };
}

/** The next multiple of the field's step above or below `value`, within its limits. */
export function stepValue(field: ValueField, value: number, direction: 1 | -1): number {
  const step = field.getStep(direction > 0 ? value : value - 1);
  const stepCount = round(value / step, 6);
  const nextCount = direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return clamp(nextCount * step, field.min, field.max);
}

/** Null unless `text` is a value within the field's limits. */
export function parseValue(field: ValueField, text: string, unit: Unit): number | null {
  const value = parseField(field.syntax, text, unit) ?? NaN;
  return value >= field.min && value <= field.max ? value : null;
}
