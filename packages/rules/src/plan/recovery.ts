import type { Exercise, Muscle } from '@tokkun/contract';
import intersection from 'lodash/intersection';
import union from 'lodash/union';

import { WEEKDAYS, type Weekday } from '../calendar';
import { takeTurn } from '../game/turns';
import type { ExerciseLookup, Plan, Routine, Schedule, TrainingDay } from './model';
import { findRoutine } from './schedule';
import { isInGroup } from './traits';

/** Muscles that are trained hard on one day and again on the next. */
export interface Clash {
  weekdays: [Weekday, Weekday];
  muscles: Muscle[];
  /** Either day is a rotation's, so the clash may occur in some weeks only. */
  dependsOnRotation: boolean;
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

/** The ids of each pair of routines that can fall on `day` and on the training day after it. */
function listRoutinePairs(
  { rotation }: Schedule,
  day: TrainingDay,
  next: TrainingDay,
): [string, string][] {
  if (day.routineId && next.routineId) return [[day.routineId, next.routineId]];
  // A rotation advances only when a workout is done, so any of its routines can fall on any day.
  return rotation.map((id, index) => {
    const nextId = day.routineId ? id : takeTurn(rotation, index + 1);
    return [day.routineId ?? id, next.routineId ?? nextId];
  });
}

export function findClashes(plan: Plan, exerciseOf: ExerciseLookup): Clash[] {
  const { schedule } = plan;
  function listHardMuscles(routineId: string): Muscle[] {
    const routine = findRoutine(plan, routineId);
    return routine ? hardMusclesOfDay(routine, exerciseOf) : [];
  }

  return schedule.days.flatMap((day): Clash[] => {
    const next = schedule.days.find(({ weekday }) => weekday === dayAfter(day.weekday));
    if (!next) return [];
    const musclesByPair = listRoutinePairs(schedule, day, next).map((ids) =>
      intersection(...ids.map(listHardMuscles)),
    );
    const muscles = union(...musclesByPair);
    if (muscles.length === 0) return [];
    const dependsOnRotation = !day.routineId || !next.routineId;
    return [{ weekdays: [day.weekday, next.weekday], muscles, dependsOnRotation }];
  });
}
