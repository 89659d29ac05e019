import type { Exercise, Muscle } from '@tokkun/contract';

import { usesCircuits } from './doses';
import type { Profile } from './model';
import type { Slot } from './slots';
import { isBigBarbellLift, isInGroup, levelsBelow, resistanceOf } from './traits';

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
  /** Outweighs chance, but not newly owned equipment. */
  earned: -24,
};
const OTHER_COST = { ignoresOwnedEquipment: 25, usedThisWeek: 6, intervalLevelBelow: 15 };
/** With a time limit a row is paired with a press or a squat, which may need the bar. */
const PAIRED_BARBELL_ROW_COST = 35;
const CIRCUIT_COST = {
  /** It needs loading, warm-up sets and a long rest. */
  bigBarbellLift: 50,
  /** Nobody can hold several stations of a gym at once. */
  station: 20,
  /** It takes nearly twice as long, which five rounds in 15 minutes cannot afford. */
  perSide: { upTo15Minutes: 150, longer: 25 },
};

export interface ChoiceContext {
  profile: Profile;
  exercises: readonly Exercise[];
  /** The hardest earned version of an exercise, which may be the exercise itself. */
  findEarnedVersion: (exercise: Exercise) => Exercise | undefined;
  /** From 0 up to 1. */
  random: () => number;
  usedThisWeek: readonly string[];
  /** Trained hard the day before. */
  resting: readonly Muscle[];
}

function getTimeLimitCost(exercise: Exercise, { maxMinutes }: Profile): number {
  if (maxMinutes === null) return 0;
  const { equipment, pattern, perSide } = exercise;
  if (!usesCircuits(maxMinutes)) {
    return (
      PAIRED_BARBELL_ROW_COST *
      Number(pattern === 'horizontal-pull' && equipment.includes('barbell'))
    );
  }
  return (
    CIRCUIT_COST.bigBarbellLift * Number(isBigBarbellLift(exercise)) +
    CIRCUIT_COST.station * Number(equipment.includes('machine') || equipment.includes('cable')) +
    CIRCUIT_COST.perSide[maxMinutes <= 15 ? 'upTo15Minutes' : 'longer'] * Number(perSide)
  );
}

function getEarnedCost(exercise: Exercise, context: ChoiceContext): number {
  const version = context.findEarnedVersion(exercise);
  return version && !context.usedThisWeek.includes(version.id) ? LIFT_COST.earned : 0;
}

/** A beginner gains strength by practising a few multi-joint lifts, so repeating one costs nothing. */
function getRepeatCost(exercise: Exercise, { profile, usedThisWeek }: ChoiceContext): number {
  const isPractice =
    profile.goal === 'strength' &&
    profile.experience === 'beginner' &&
    isInGroup('multiJoint', exercise);
  return !isPractice && usedThisWeek.includes(exercise.id) ? LIFT_COST.usedThisWeek : 0;
}

function getLiftCost(
  exercise: Exercise,
  rivals: readonly Exercise[],
  context: ChoiceContext,
): number {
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
    getEarnedCost(exercise, context) +
    getTimeLimitCost(exercise, context.profile) +
    LIFT_COST.levelBelow[loading] * levelsBelow(context.profile.experience, exercise) +
    LIFT_COST.steppingStone * Number(isSteppingStone) +
    LIFT_COST.barbellForStrength *
      Number(context.profile.goal === 'strength' && isBigBarbellLift(exercise))
  );
}

function getOtherCost(exercise: Exercise, context: ChoiceContext): number {
  const { id, category, equipment, pattern } = exercise;
  const levels = levelsBelow(context.profile.experience, exercise);
  return (
    OTHER_COST.intervalLevelBelow * (pattern === 'interval-cardio' ? levels : 0) +
    OTHER_COST.ignoresOwnedEquipment * Number(category === 'cardio' && equipment.length === 0) +
    OTHER_COST.usedThisWeek * Number(context.usedThisWeek.includes(id))
  );
}

/** `candidates` are all the exercises that could fill `slot`, in catalog order. */
export function getChoiceCost(
  exercise: Exercise,
  slot: Slot,
  candidates: readonly Exercise[],
  context: ChoiceContext,
): number {
  const rivals = candidates.filter(({ pattern }) => pattern === exercise.pattern);
  return (
    (exercise.category === 'strength'
      ? getLiftCost(exercise, rivals, context)
      : getOtherCost(exercise, context)) +
    COST.laterPattern * slot.patterns.indexOf(exercise.pattern) +
    COST.variation * Number(exercise.role === 'variation') +
    COST.laterInCatalog * rivals.indexOf(exercise) +
    COST.chance * context.random()
  );
}
