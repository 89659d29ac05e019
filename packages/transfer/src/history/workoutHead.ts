import { HOUR, TEXT_LIMITS, type Instant, type SessionStart } from '@tokkun/rules';

import { shortened } from '../values/text';
import type { WorkoutHead } from './model';

export const UNNAMED_WORKOUT = 'Workout';

/** In another app, a workout longer than this is one where nobody pressed Finish. */
const MAX_WORKOUT_DURATION = 12 * HOUR;

/** `end` may be NaN. */
export function createWorkoutHead(
  start: SessionStart,
  { name, end, isEndExact = false }: { name: string; end: Instant; isEndExact?: boolean },
): WorkoutHead {
  const duration = end - start.startedAt;
  const isPlausible = duration >= 0 && (isEndExact || duration <= MAX_WORKOUT_DURATION);
  return {
    ...start,
    name: shortened(name, TEXT_LIMITS.name) || UNNAMED_WORKOUT,
    endedAt: Number.isSafeInteger(end) && isPlausible ? end : null,
  };
}
