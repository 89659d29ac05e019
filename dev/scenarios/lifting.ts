import { PATTERN_GROUPS, type Exercise, type Pattern } from '@tokkun/contract';
import type { Account } from '@tokkun/mobile/src/account/account';

import type { Perform } from './sessions';

const LEG_PATTERNS: readonly Pattern[] = ['squat', 'hinge', 'bridge'];
const MULTI_JOINT: readonly Pattern[] = PATTERN_GROUPS.multiJoint;
const WEEKS_PER_LOAD = 3;

function loadKg({ equipment, pattern, logging }: Exercise, rises: number): number | null {
  if (logging === 'assisted-reps') return Math.max(5, 40 - 2.5 * rises);
  if (logging !== 'weight-reps' && logging !== 'weight-time') return null;
  const handHeld = equipment.includes('dumbbell') || equipment.includes('kettlebell');
  const step = handHeld ? 2 : 2.5;
  const size = 1 + Number(MULTI_JOINT.includes(pattern)) + Number(LEG_PATTERNS.includes(pattern));
  const firstKg = size * (handHeld ? 6 : 15);
  return Math.round((firstKg * (1 + 0.09 * rises)) / step) * step;
}

/** A lifter who adds a rep each week, and every third week goes back down with more weight. */
export function liftingInWeek(account: Account, week: number): Perform {
  const catalog = account.catalog.getState();
  return (prefilled) =>
    prefilled.map((exercise) => {
      const leastReps = exercise.target?.targetReps;
      const rises = Math.floor(week / WEEKS_PER_LOAD);
      const weightKg = loadKg(catalog.exercise(exercise.exerciseId), rises);
      const reps = leastReps ? leastReps + (week % WEEKS_PER_LOAD) : null;
      return { ...exercise, sets: exercise.sets.map((set) => ({ ...set, weightKg, reps })) };
    });
}
