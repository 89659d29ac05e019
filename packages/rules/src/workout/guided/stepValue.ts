import clamp from 'lodash/clamp';

import { nextLoadKg, stepDownKg, type Loading } from '../loads';
import { SET_LIMITS } from '../setLimits';

export type SteppedField = 'weightKg' | 'reps' | 'seconds';
export type StepDirection = 1 | -1;

/** What either button puts into an empty field. */
const INITIAL_VALUES = { reps: 10, seconds: 30 };

function getSecondsIncrement(seconds: number): number {
  if (seconds < 60) return 5;
  return seconds < 180 ? 15 : 60;
}

/** The value after one press of a stepper. A weight steps down to null, which means no load. */
export function stepValue(
  field: SteppedField,
  value: number | null,
  direction: StepDirection,
  loading: Loading,
): number | null {
  if (field === 'weightKg') {
    return direction > 0
      ? nextLoadKg(value ?? 0, loading)
      : stepDownKg(value ?? 0, loading) || null;
  }
  if (value === null) return INITIAL_VALUES[field];
  const increment = field === 'reps' ? 1 : getSecondsIncrement(direction > 0 ? value : value - 1);
  const multiple = direction > 0 ? Math.floor(value / increment) : Math.ceil(value / increment);
  return clamp((multiple + direction) * increment, increment, SET_LIMITS[field]);
}
