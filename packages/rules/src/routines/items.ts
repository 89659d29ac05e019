import type { Exercise } from '@tokkun/contract';

import type { ExerciseLookup, PlanItem, PlanPart, Profile } from '../plan/model';
import { getRoundCount } from '../plan/planDay';
import { prescribe } from '../plan/prescribe';
import { isInGroup } from '../plan/traits';
import { MAX_REST_SECONDS } from '../workout/rest';
import { SET_LIMITS, TEXT_LIMITS, logsTime } from '../workout/setLimits';
import { ROUTINE_LIMITS } from './model';

/** Own routines have no `core` part, whose heading would split a superset. */
export function getOwnPart(exercise: Exercise): PlanPart {
  if (exercise.category !== 'strength') return exercise.category;
  return isInGroup('core', exercise) ? 'accessory' : 'main';
}

/** A new item, with the sets, reps and rest that suit the exercise and `profile`'s goal. */
export function createItem(exercise: Exercise, profile: Profile): PlanItem {
  const dosePart = isInGroup('multiJoint', exercise) ? 'main' : 'accessory';
  return {
    ...prescribe(exercise, dosePart, 'light', { ...profile, maxMinutes: null }),
    part: getOwnPart(exercise),
    hasFixedSets: true,
  };
}

/** Sets one end of the rep range. The other end follows if the two would cross. */
export function changeReps(item: PlanItem, end: 'min' | 'max', reps: number): PlanItem {
  return end === 'min'
    ? { ...item, targetReps: reps, maxReps: Math.max(reps, item.maxReps ?? reps) }
    : { ...item, targetReps: Math.min(reps, item.targetReps ?? reps), maxReps: reps };
}

function isIntegerBetween(value: number | null, min: number, max: number): boolean {
  return value !== null && Number.isInteger(value) && value >= min && value <= max;
}

function hasValidGoal(item: PlanItem, { logging }: Exercise): boolean {
  const { targetReps, maxReps, targetSeconds, targetMeters } = item;
  if ([targetReps, targetSeconds, targetMeters].filter((value) => value !== null).length !== 1) {
    return false;
  }
  if (targetMeters !== null) {
    return (
      logging === 'time-distance' && targetMeters > 0 && targetMeters <= SET_LIMITS.distanceMeters
    );
  }
  if (logsTime(logging)) return isIntegerBetween(targetSeconds, 1, SET_LIMITS.seconds);
  return (
    isIntegerBetween(targetReps, 1, SET_LIMITS.reps) &&
    isIntegerBetween(maxReps, targetReps ?? 1, SET_LIMITS.reps)
  );
}

export function isValidItem(item: PlanItem, exerciseOf: ExerciseLookup): boolean {
  const exercise = exerciseOf(item.exerciseId);
  return (
    Number.isInteger(item.sets) &&
    isIntegerBetween(getRoundCount(item, exercise), 1, ROUTINE_LIMITS.sets) &&
    isIntegerBetween(item.restSeconds, 0, MAX_REST_SECONDS) &&
    (item.note ?? '').length <= TEXT_LIMITS.note &&
    hasValidGoal(item, exercise)
  );
}
