import type { Exercise } from '@tokkun/contract';
import union from 'lodash/union';

import { suitsLimits } from './limits';
import type { Abilities, ExerciseLookup, Plan } from './model';
import { hasExercise } from './planDay';
import { canEquip, levelsBelow } from './traits';

/** `exercise`, and then each harder version of it in turn. */
function listVersionsFrom(exercise: Exercise, exerciseOf: ExerciseLookup): Exercise[] {
  const versions = [exercise];
  let nextId = exercise.harder;
  while (nextId !== null && !versions.includes(exerciseOf(nextId))) {
    const version = exerciseOf(nextId);
    versions.push(version);
    nextId = version.harder;
  }
  return versions;
}

/** The hardest version of `exercise` that is in `earnedIds` and that the trainee can do now. */
export function findEarnedVersion(
  exercise: Exercise,
  earnedIds: readonly string[],
  { equipment, limits }: Abilities,
  exerciseOf: ExerciseLookup,
): Exercise | undefined {
  return listVersionsFrom(exercise, exerciseOf)
    .filter(
      (version) =>
        earnedIds.includes(version.id) &&
        canEquip(equipment, version) &&
        suitsLimits(version, limits),
    )
    .at(-1);
}

/** Records a swap that `plan` already holds. A step up is earned, and a rejected version is not. */
export function recordEarnedVersion(
  plan: Plan,
  { current, replacement }: { current: Exercise; replacement: Exercise },
  { experience }: Abilities,
  exerciseOf: ExerciseLookup,
): Plan {
  const isStepUp = listVersionsFrom(current, exerciseOf).includes(replacement);
  const isEarned = isStepUp || levelsBelow(experience, replacement) < 0;
  const isRejected =
    !isStepUp && !plan.routines.some((routine) => hasExercise(routine, current.id));
  const keptIds = plan.earnedExerciseIds.filter((id) => !isRejected || id !== current.id);
  return { ...plan, earnedExerciseIds: isEarned ? union(keptIds, [replacement.id]) : keptIds };
}
