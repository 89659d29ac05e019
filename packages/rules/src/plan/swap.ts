import type { Exercise } from '@tokkun/contract';
import sortBy from 'lodash/sortBy';

import { suitsLimits } from './limits';
import type { PlanItem, Profile, Routine } from './model';
import { dayKindOf, hasExercise } from './planDay';
import { prescribe } from './prescribe';
import { canEquip, levelsBelow } from './traits';

export type SwapFault =
  'other-muscle' | 'other-category' | 'missing-equipment' | 'against-limits' | 'in-day-already';

/**
 * A swap keeps the category and the primary muscle, except that cardio is one group. It needs only
 * what the trainee owns, and suits their limits.
 */
export function findSwapFault(
  day: Routine,
  current: Exercise,
  replacement: Exercise,
  profile: Profile,
): SwapFault | null {
  if (current.category !== 'cardio' && replacement.muscles[0] !== current.muscles[0])
    return 'other-muscle';
  if (replacement.category !== current.category) return 'other-category';
  if (!canEquip(profile.equipment, replacement)) return 'missing-equipment';
  if (!suitsLimits(replacement, profile.limits)) return 'against-limits';
  return hasExercise(day, replacement.id) ? 'in-day-already' : null;
}

/** Those within the trainee's level come first, and among them the same movement. */
export function swapCandidates(
  day: Routine,
  current: Exercise,
  exercises: readonly Exercise[],
  profile: Profile,
): Exercise[] {
  return sortBy(
    exercises.filter((exercise) => !findSwapFault(day, current, exercise, profile)),
    (exercise) => Math.max(0, -levelsBelow(profile.experience, exercise)),
    ({ pattern }) => pattern !== current.pattern,
  );
}

/** The replacement keeps `item`'s part and superset, with the sets, reps and rest that suit it. */
export function createReplacement(
  day: Routine,
  item: PlanItem,
  replacement: Exercise,
  profile: Profile,
): PlanItem {
  const { part, superset, restSeconds, droppedAtStep } = item;
  return {
    ...prescribe(replacement, part, dayKindOf(day), profile),
    ...(superset !== null && { superset, restSeconds }),
    droppedAtStep,
  };
}

export function swapInDay(
  day: Routine,
  current: Exercise,
  replacement: Exercise,
  profile: Profile,
): Routine {
  const items = day.items
    // A time limit may have dropped the replacement from this day at an earlier volume step.
    .filter(({ exerciseId }) => exerciseId !== replacement.id)
    .map((item) =>
      item.exerciseId === current.id ? createReplacement(day, item, replacement, profile) : item,
    );
  return { ...day, items };
}
