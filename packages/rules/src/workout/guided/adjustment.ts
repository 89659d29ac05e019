import { shareOfLoadKg, type Loading } from '../loads';
import type { Advice, LoggedSet } from '../model';
import { adviseEasier, adviseHarder, type VersionInput } from '../progression/versionAdvice';
import { logsTime } from '../setLimits';
import { stepValue, type StepDirection, type SteppedField } from './stepValue';

export type Feedback = 'too-hard' | 'too-easy';

export interface ValueAdjustment {
  kind: 'value';
  field: SteppedField;
  direction: StepDirection;
}

export type Adjustment = ValueAdjustment | { kind: 'version'; advice: Advice };

export interface AdjustmentInput extends VersionInput {
  set: LoggedSet;
  loading: Loading;
}

/** The largest share of a value by which one adjustment changes it, beyond a single step. */
const MAX_CHANGE: Record<SteppedField, number> = { weightKg: 0.1, reps: 0.25, seconds: 0.34 };

/** Moves `value` by as many stepper presses as fit within `MAX_CHANGE`, and by at least one. */
export function adjustValue(
  value: number | null,
  { field, direction }: ValueAdjustment,
  loading: Loading,
): number | null {
  const initial = value ?? 0;
  let adjusted = stepValue(field, value, direction, loading);
  let next = stepValue(field, adjusted, direction, loading);
  while (next !== adjusted && Math.abs((next ?? 0) - initial) <= initial * MAX_CHANGE[field]) {
    adjusted = next;
    next = stepValue(field, adjusted, direction, loading);
  }
  return adjusted;
}

function findLoadDirection(
  feedback: Feedback,
  { exercise, set, loading }: AdjustmentInput,
): StepDirection | null {
  const { logging, equipment } = exercise;
  const weightKg = set.weightKg ?? 0;
  const isTooHard = feedback === 'too-hard';
  if (logging === 'assisted-reps') {
    if (isTooHard) return 1;
    return weightKg > 0 ? -1 : null;
  }
  if (weightKg === 0) {
    const needsLoad = logging === 'weight-reps' || logging === 'weight-time';
    return !isTooHard && needsLoad && !equipment.includes('band') ? 1 : null;
  }
  if (!isTooHard) return 1;
  const hasLighterLoad = shareOfLoadKg(weightKg, 1 - MAX_CHANGE.weightKg, loading) < weightKg;
  return hasLighterLoad || logging === 'bodyweight-reps' ? -1 : null;
}

/** Prefers a change of load, then another version of the exercise, then a change of reps or time. */
export function findAdjustment(feedback: Feedback, input: AdjustmentInput): Adjustment {
  const loadDirection = findLoadDirection(feedback, input);
  if (loadDirection) return { kind: 'value', field: 'weightKg', direction: loadDirection };

  const isTooHard = feedback === 'too-hard';
  const advice = isTooHard ? adviseEasier(input) : adviseHarder([input.set], input);
  if (advice && 'exerciseId' in advice) return { kind: 'version', advice };

  const field = logsTime(input.exercise.logging) ? 'seconds' : 'reps';
  return { kind: 'value', field, direction: isTooHard ? -1 : 1 };
}
