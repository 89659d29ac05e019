import type { Exercise } from '@tokkun/contract';
import sortBy from 'lodash/sortBy';

import type { Routine, Profile } from './model';
import { dayKindOf, hasExercise } from './planDay';
import { prescribe } from './prescribe';
import { canEquip, levelsBelow } from './traits';

export type SwapFault = 'other-muscle' | 'other-category' | 'missing-equipment' | 'in-day-already';

/** A swap keeps the primary muscle and the category, and needs only what the trainee owns. */
export function findSwapFault(
  day: Routine,
  current: Exercise,
  replacement: Exercise,
  profile: Profile,
): SwapFault | null {
  if (replacement.muscles[0] !== current.muscles[0]) return 'other-muscle';
  if (replacement.category !== current.category) return 'other-category';
  if (!canEquip(profile.equipment, replacement)) return 'missing-equipment';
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

/** The replacement takes the same place, with the sets, reps and rest that suit it. */
export function swapInDay(
  day: Routine,
  current: Exercise,
  replacement: Exercise,
  profile: Profile,
): Routine {
  const dayKind = dayKindOf(day);
  const items = day.items.map((item) =>
    item.exerciseId === current.id ? prescribe(replacement, item.part, dayKind, profile) : item,
  );
  return { ...day, items };
}
