import type { Exercise, Muscle } from '@tokkun/contract';
import intersection from 'lodash/intersection';

import { WEEKDAYS, type Weekday } from '../calendar';
import type { ExerciseLookup, Plan, Routine } from './model';
import { getPlanDays } from './schedule';
import { isInGroup } from './traits';

/** Muscles that are trained hard on one day and again on the next. */
export interface Clash {
  weekdays: [Weekday, Weekday];
  muscles: Muscle[];
}

/** The week goes round: Monday follows Sunday. */
export const dayAfter = (weekday: Weekday): Weekday => (weekday + 1) % WEEKDAYS.length;

/** A lift's primary muscle, and a multi-joint lift's chief helper too. */
export function hardMuscles(exercise: Exercise): Muscle[] {
  if (exercise.category !== 'strength') return [];
  return exercise.muscles.slice(0, isInGroup('multiJoint', exercise) ? 2 : 1);
}

export function hardMusclesOfDay({ items }: Routine, exerciseOf: ExerciseLookup): Muscle[] {
  return items.flatMap(({ exerciseId }) => hardMuscles(exerciseOf(exerciseId)));
}

export function findClashes(plan: Plan, exerciseOf: ExerciseLookup): Clash[] {
  const days = getPlanDays(plan);
  return days.flatMap((day): Clash[] => {
    const next = days.find(({ weekday }) => weekday === dayAfter(day.weekday));
    if (!next) return [];
    const muscles = intersection(
      hardMusclesOfDay(day, exerciseOf),
      hardMusclesOfDay(next, exerciseOf),
    );
    return muscles.length > 0 ? [{ weekdays: [day.weekday, next.weekday], muscles }] : [];
  });
}
