import type { Exercise, Muscle } from '@tokkun/contract';
import isEqual from 'lodash/isEqual';
import minBy from 'lodash/minBy';

import { logsTime } from '../workout/setLimits';
import type { Profile } from './model';
import { hardMuscles } from './recovery';
import type { Slot } from './templates';
import {
  canEquip,
  isBigBarbellLift,
  isContinuous,
  isInGroup,
  levelsBelow,
  resistanceOf,
} from './traits';

// What counts against an exercise. The one with the least against it gets the slot.
const COST = {
  laterPattern: 25,
  variation: 19,
  laterInCatalog: 1,
  /** The most that the seed adds: enough to reorder equals, too little to prefer a poor choice. */
  chance: 12,
};
const LIFT_COST = {
  resistance: { weights: 0, bars: 0, kettlebell: 16, band: 45, prop: 58, floor: 80 },
  /** The floor is a good place for core work, even in a gym. */
  coreOnFloor: 5,
  usedThisWeek: 18,
  /** An easy lift is made hard with more weight; an easy bodyweight move just stays easy. */
  levelBelow: { loaded: 6, unloaded: 45 },
  /** A wall push-up is for those who cannot yet do it from the knees, not for variety. */
  steppingStone: 35,
  /** Outweighs chance, so that no strength plan loses its squat to a machine. */
  barbellForStrength: -12,
};
const OTHER_COST = { ignoresOwnedEquipment: 25, usedThisWeek: 6, intervalLevelBelow: 15 };

export interface ChoiceContext {
  profile: Profile;
  exercises: readonly Exercise[];
  /** From 0 up to 1. */
  random: () => number;
  usedThisWeek: readonly string[];
  /** Trained hard the day before. */
  resting: readonly Muscle[];
}

/** Of the holds, only two-sided core work fits a plan's three to five sets. */
function isOddHold(exercise: Exercise): boolean {
  const isHold = exercise.category === 'strength' && logsTime(exercise.logging);
  return isHold && (exercise.perSide || !isInGroup('core', exercise));
}

function suits({ equipment, experience }: Profile, exercise: Exercise): boolean {
  return (
    exercise.role !== 'speciality' &&
    canEquip(equipment, exercise) &&
    levelsBelow(experience, exercise) >= 0 &&
    !(exercise.highImpact && experience === 'beginner') &&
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

/** A beginner gains strength by practising a few multi-joint lifts, so repeating one costs nothing. */
function getRepeatCost(exercise: Exercise, { profile, usedThisWeek }: ChoiceContext): number {
  const isPractice =
    profile.goal === 'strength' &&
    profile.experience === 'beginner' &&
    isInGroup('multiJoint', exercise);
  return !isPractice && usedThisWeek.includes(exercise.id) ? LIFT_COST.usedThisWeek : 0;
}

function liftCost(exercise: Exercise, rivals: readonly Exercise[], context: ChoiceContext): number {
  const loading = ['bodyweight-reps', 'time'].includes(exercise.logging) ? 'unloaded' : 'loaded';
  const resistance = LIFT_COST.resistance[resistanceOf(exercise)];
  const isSteppingStone =
    exercise.equipment.length === 0 &&
    !isInGroup('core', exercise) &&
    rivals.some(
      ({ id, difficulty }) => id === exercise.harder && difficulty === exercise.difficulty,
    );
  return (
    (isInGroup('core', exercise) ? Math.min(resistance, LIFT_COST.coreOnFloor) : resistance) +
    getRepeatCost(exercise, context) +
    LIFT_COST.levelBelow[loading] * levelsBelow(context.profile.experience, exercise) +
    LIFT_COST.steppingStone * Number(isSteppingStone) +
    LIFT_COST.barbellForStrength *
      Number(context.profile.goal === 'strength' && isBigBarbellLift(exercise))
  );
}

function otherCost(exercise: Exercise, context: ChoiceContext): number {
  const { id, category, equipment, pattern } = exercise;
  const levels = levelsBelow(context.profile.experience, exercise);
  return (
    OTHER_COST.intervalLevelBelow * (pattern === 'interval-cardio' ? levels : 0) +
    OTHER_COST.ignoresOwnedEquipment * Number(category === 'cardio' && equipment.length === 0) +
    OTHER_COST.usedThisWeek * Number(context.usedThisWeek.includes(id))
  );
}

/** The best exercise for a slot that duplicates nothing in `taken`, if the catalog has any. */
export function chooseExercise(
  slot: Slot,
  taken: readonly Exercise[],
  context: ChoiceContext,
): Exercise | undefined {
  const candidates = context.exercises.filter(
    (exercise) =>
      matchesSlot(slot, exercise) &&
      suits(context.profile, exercise) &&
      !taken.some((other) => isNearDuplicate(exercise, other)) &&
      !hardMuscles(exercise).some((muscle) => context.resting.includes(muscle)),
  );
  if (candidates.length === 0 && slot.fallback)
    return chooseExercise(slot.fallback, taken, context);
  return minBy(candidates, (exercise) => {
    const rivals = candidates.filter(({ pattern }) => pattern === exercise.pattern);
    return (
      (exercise.category === 'strength'
        ? liftCost(exercise, rivals, context)
        : otherCost(exercise, context)) +
      COST.laterPattern * slot.patterns.indexOf(exercise.pattern) +
      COST.variation * Number(exercise.role === 'variation') +
      COST.laterInCatalog * rivals.indexOf(exercise) +
      COST.chance * context.random()
    );
  });
}
