import type { Exercise, Pattern } from '@tokkun/contract';
import minBy from 'lodash/minBy';

import { isPlannable } from './choose';
import { GOAL_DOSES } from './doses';
import { suitsLimits, type Limit } from './limits';
import type { ExerciseCatalog, Plan, Profile } from './model';
import { listScheduledRoutines } from './schedule';

const MOVEMENT_PATTERNS = {
  squat: ['squat'],
  lunge: ['lunge'],
  hinge: ['hinge'],
  chestPress: ['horizontal-push'],
  overheadPress: ['vertical-push'],
  row: ['horizontal-pull'],
  overheadPull: ['vertical-pull'],
  core: ['core-brace', 'core-flexion', 'core-rotation', 'core-side'],
  cardio: ['steady-cardio', 'interval-cardio'],
} satisfies Record<string, Pattern[]>;
export type Movement = keyof typeof MOVEMENT_PATTERNS;

export interface Omission {
  movement: Movement;
  /** The limits that exclude it. Empty if it is missing from a time-limited plan. */
  limits: Limit[];
}

/** Whether a plan with no time limit would be sure to have the movement. */
function isExpected(movement: Movement, { goal }: Profile): boolean {
  if (movement === 'cardio') return GOAL_DOSES[goal].cardioMinutes.lifting > 0;
  return movement !== 'overheadPull';
}

/** The fewest limits that the trainee would have to lift to be given one of `exercises`. */
function findBlockingLimits(exercises: readonly Exercise[], profile: Profile): Limit[] {
  const violations = exercises
    .filter((exercise) => isPlannable(exercise, { ...profile, limits: [] }))
    .map((exercise) => profile.limits.filter((limit) => !suitsLimits(exercise, [limit])));
  return minBy(violations, 'length') ?? [];
}

/** The movements that the week lacks under a time limit or `limits`. None for an all-own week. */
export function listOmissions(plan: Plan, profile: Profile, catalog: ExerciseCatalog): Omission[] {
  const routines = listScheduledRoutines(plan);
  const isRestricted = profile.maxMinutes !== null || profile.limits.length > 0;
  if (!isRestricted || routines.every(({ origin }) => origin === 'own')) return [];
  const plannedExercises = routines
    .flatMap(({ items }) => items.filter(({ part }) => part !== 'warm-up'))
    .map(({ exerciseId }) => catalog.exercise(exerciseId));

  return (Object.keys(MOVEMENT_PATTERNS) as Movement[]).flatMap((movement) => {
    const patterns: readonly Pattern[] = MOVEMENT_PATTERNS[movement];
    const isOfMovement = ({ pattern }: Exercise): boolean => patterns.includes(pattern);
    if (plannedExercises.some(isOfMovement)) return [];
    const limits = findBlockingLimits(catalog.exercises.filter(isOfMovement), profile);
    const isForTime = profile.maxMinutes !== null && isExpected(movement, profile);
    return limits.length > 0 || isForTime ? [{ movement, limits }] : [];
  });
}
