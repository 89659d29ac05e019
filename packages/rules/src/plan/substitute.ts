import { PLAN_ROLES, type Exercise, type Joint } from '@tokkun/contract';
import sortBy from 'lodash/sortBy';

import { isPlannable } from './choose';
import type { Abilities } from './model';
import { RESISTANCES, isInGroup, levelsBelow, listNearbyMuscles, resistanceOf } from './traits';

export interface SubstituteContext {
  abilities: Abilities;
  exercises: readonly Exercise[];
  /** Usually the exercises that the session already has. */
  excludedIds: readonly string[];
}

/** The index of `candidate`'s primary muscle among `original`'s muscles, or Infinity. */
function getMuscleIndex(original: Exercise, candidate: Exercise): number {
  const index = original.muscles.findIndex((muscle) => muscle === candidate.muscles[0]);
  return index < 0 ? Infinity : index;
}

function servesSamePurpose(original: Exercise, candidate: Exercise): boolean {
  if (candidate.category !== original.category) return false;
  if (original.category === 'cardio') return true;
  if (original.category === 'strength') {
    // A multi-joint lift is replaced by another, or by direct work for its primary muscle.
    const isCompound = isInGroup('multiJoint', original) && isInGroup('multiJoint', candidate);
    const isCore = isInGroup('core', original) && isInGroup('core', candidate);
    return isCore || getMuscleIndex(original, candidate) <= (isCompound ? 2 : 0);
  }
  return original.muscles
    .slice(0, 1)
    .flatMap(listNearbyMuscles)
    .some((muscle) => muscle === candidate.muscles[0]);
}

/** The closest exercise to `original` that the planner could give this trainee. */
export function findSubstitute(
  original: Exercise,
  { abilities, exercises, excludedIds }: SubstituteContext,
): Exercise | null {
  const candidates = exercises.filter(
    (candidate) =>
      candidate.id !== original.id &&
      !excludedIds.includes(candidate.id) &&
      isPlannable(candidate, abilities) &&
      servesSamePurpose(original, candidate),
  );
  const [closest = null] = sortBy(candidates, [
    ({ pattern }) => pattern !== original.pattern,
    ({ pattern }) => pattern === 'interval-cardio',
    (candidate) => original.category !== 'cardio' && getMuscleIndex(original, candidate),
    ({ equipment }) => original.equipment.length === 0 && equipment.length > 0,
    (candidate) => RESISTANCES.indexOf(resistanceOf(candidate)),
    ({ role }) => PLAN_ROLES.indexOf(role),
    (candidate) => Math.abs(levelsBelow(original.difficulty, candidate)),
    (candidate) => getMuscleIndex(original, candidate),
  ]);
  return closest;
}

/** A substitute for an exercise that hurts `joint`. It also suits the trainee's stored limits. */
export function findJointSparingSubstitute(
  original: Exercise,
  joint: Joint,
  { abilities, exercises, excludedIds }: SubstituteContext,
): Exercise | null {
  // If a movement hurts although its tags call it gentle, its variations will hurt too.
  const isGentle = !original.stresses.includes(joint);
  return findSubstitute(original, {
    abilities: { ...abilities, limits: [...abilities.limits, joint] },
    exercises: exercises.filter(
      ({ pattern, muscles }) =>
        !isGentle || pattern !== original.pattern || muscles[0] !== original.muscles[0],
    ),
    excludedIds,
  });
}
