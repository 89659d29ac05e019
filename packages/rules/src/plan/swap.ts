import type { Exercise } from '@tokkun/contract';
import sortBy from 'lodash/sortBy';

import type { Target } from '../workout/model';
import { logsTime } from '../workout/setLimits';
import { suitsLimits } from './limits';
import type { PlanItem, Profile, Routine } from './model';
import { classifyRoutine, getRoundCount, getSetsPerRound, hasExercise } from './planDay';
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
  // An imported exercise may have no muscles.
  const muscle = current.category === 'cardio' ? undefined : current.muscles[0];
  if (muscle && replacement.muscles[0] !== muscle) return 'other-muscle';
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
    ...prescribe(replacement, part, classifyRoutine(day), profile),
    ...(superset !== null && { superset, restSeconds }),
    droppedAtStep,
  };
}

/** False where the target would mislead, such as a 20-minute walk's on a plank or on sprints. */
export function canShareTarget(
  target: Target | null,
  original: Exercise,
  replacement: Exercise,
): boolean {
  return (
    original.category === replacement.category &&
    logsTime(original.logging) === logsTime(replacement.logging) &&
    (original.category !== 'cardio' || original.pattern === replacement.pattern) &&
    (!target?.targetMeters || replacement.logging === 'time-distance')
  );
}

/** For a swap in mid-workout that cannot share `remaining`: the same part, with the replacement's dose. */
export function prescribeSwapTarget(
  remaining: Target,
  replacement: Exercise,
  profile: Profile,
): Target {
  // A light day, because some goals give a lifting day no minutes of cardio.
  const { part, sets, targetReps, maxReps, targetSeconds } = prescribe(
    replacement,
    remaining.part,
    'light',
    profile,
  );
  const setCount = replacement.category === 'cardio' ? sets : remaining.sets;
  return { part, sets: setCount, targetReps, maxReps, targetSeconds };
}

/** Keeps as much of what the user chose for `item` as suits `replacement`, over `defaults`. */
export function transferItem(
  item: PlanItem,
  { current, replacement }: { current: Exercise; replacement: Exercise },
  defaults: PlanItem,
): PlanItem {
  const { superset, hasFixedSets } = item;
  const keepsTarget = canShareTarget(item, current, replacement);
  const areBothLifts = current.category === 'strength' && replacement.category === 'strength';
  if (!keepsTarget && !areBothLifts) return { ...defaults, superset };
  const transferred = keepsTarget
    ? { ...item, exerciseId: replacement.id, note: null }
    : { ...defaults, superset, hasFixedSets };
  const sets = getRoundCount(item, current) * getSetsPerRound(transferred, replacement);
  return { ...transferred, sets };
}

export function swapInDay(
  day: Routine,
  current: Exercise,
  replacement: Exercise,
  profile: Profile,
): Routine {
  function swapItem(item: PlanItem): PlanItem {
    const defaults = createReplacement(day, item, replacement, profile);
    return day.origin === 'own' ? transferItem(item, { current, replacement }, defaults) : defaults;
  }

  const items = day.items
    // A time limit may have dropped the replacement from this day at an earlier volume step.
    .filter(({ exerciseId }) => exerciseId !== replacement.id)
    .map((item) => (item.exerciseId === current.id ? swapItem(item) : item));
  return { ...day, items };
}
