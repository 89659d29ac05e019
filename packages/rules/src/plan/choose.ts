import type { Exercise } from '@tokkun/contract';
import isEqual from 'lodash/isEqual';
import minBy from 'lodash/minBy';

import { logsTime } from '../workout/setLimits';
import { getChoiceCost, type ChoiceContext } from './choiceCost';
import { suitsLimits } from './limits';
import type { Abilities } from './model';
import { hardMuscles } from './recovery';
import type { Slot } from './slots';
import { canEquip, isContinuous, isInGroup, levelsBelow } from './traits';

/** Of the holds, only two-sided core work fits a plan's three to five sets. */
function isOddHold(exercise: Exercise): boolean {
  const isHold = exercise.category === 'strength' && logsTime(exercise.logging);
  return isHold && (exercise.perSide || !isInGroup('core', exercise));
}

/** Whether the planner may give `exercise` to this trainee unasked. */
export function isPlannable(
  exercise: Exercise,
  { equipment, experience, limits }: Abilities,
): boolean {
  return (
    exercise.role !== 'speciality' &&
    canEquip(equipment, exercise) &&
    levelsBelow(experience, exercise) >= 0 &&
    !(exercise.highImpact && experience === 'beginner') &&
    suitsLimits(exercise, limits) &&
    !isOddHold(exercise)
  );
}

function matchesSlot(
  { patterns, muscles, continuous, machineOnly }: Slot,
  exercise: Exercise,
): boolean {
  return (
    patterns.includes(exercise.pattern) &&
    (!muscles || muscles.some((muscle) => muscle === exercise.muscles[0])) &&
    (!continuous || isContinuous(exercise)) &&
    (!machineOnly || (hasEquipment(exercise) && !exercise.highImpact))
  );
}

const hasEquipment = ({ equipment }: Exercise): boolean => equipment.length > 0;

/** True for a pull-up and a chin-up, or two loaded rows. False for a flat and an incline press. */
function isNearDuplicate(first: Exercise, second: Exercise): boolean {
  if (first.category !== 'strength') return first === second;
  return (
    first.pattern === second.pattern &&
    hasEquipment(first) === hasEquipment(second) &&
    (first.pattern !== 'horizontal-push' || isEqual(hardMuscles(first), hardMuscles(second)))
  );
}

/** The best exercise for a slot that duplicates nothing in `taken`, if the catalog has any. */
export function chooseExercise(
  slot: Slot,
  taken: readonly Exercise[],
  context: ChoiceContext,
): Exercise | undefined {
  const canFillSlot = (exercise: Exercise): boolean =>
    matchesSlot(slot, exercise) &&
    !taken.some((other) => isNearDuplicate(exercise, other)) &&
    !hardMuscles(exercise).some((muscle) => context.resting.includes(muscle));
  const candidates = context.exercises.filter(
    (exercise) => canFillSlot(exercise) && isPlannable(exercise, context.profile),
  );
  const best = minBy(candidates, (exercise) => getChoiceCost(exercise, slot, candidates, context));
  if (!best) return slot.fallback && chooseExercise(slot.fallback, taken, context);
  const earnedVersion = context.findEarnedVersion(best);
  return earnedVersion && canFillSlot(earnedVersion) ? earnedVersion : best;
}
