import type { Exercise, Muscle } from '@tokkun/contract';
import minBy from 'lodash/minBy';

import { logsTime } from '../workout/setLimits';
import type { Profile } from './model';
import { hardMuscles } from './recovery';
import type { Slot } from './templates';
import { canEquip, isInGroup, levelsBelow, resistanceOf, type Resistance } from './traits';

/** What counts against an exercise. The one with the least against it gets the slot. */
const COST = {
  resistance: { weights: 0, kettlebell: 10, bars: 0, band: 20, prop: 40, floor: 45 },
  laterPattern: 25,
  variation: 10,
  usedThisWeek: 18,
  /** An easy lift is made hard with more weight; an easy bodyweight move just stays easy. */
  levelBelow: { loaded: 3, unloaded: 22 },
  laterInCatalog: 1,
  /** The most that the seed adds: enough to reorder equals, too little to prefer a poor choice. */
  chance: 9,
} as const satisfies { resistance: Record<Resistance, number> } & Record<string, unknown>;

export interface ChoiceContext {
  profile: Profile;
  exercises: readonly Exercise[];
  /** From 0 up to 1. */
  random: () => number;
  usedThisWeek: readonly string[];
  /** Trained hard the day before. */
  resting: readonly Muscle[];
}

function suits({ equipment, experience }: Profile, exercise: Exercise): boolean {
  const isLimbHold =
    exercise.category === 'strength' && logsTime(exercise.logging) && !isInGroup('core', exercise);
  const isOneSidedHold =
    exercise.category === 'strength' && logsTime(exercise.logging) && exercise.perSide;
  return (
    exercise.role !== 'speciality' &&
    canEquip(equipment, exercise) &&
    levelsBelow(experience, exercise) >= 0 &&
    !(exercise.highImpact && experience === 'beginner') &&
    !isLimbHold &&
    !isOneSidedHold
  );
}

function fills({ patterns, muscles }: Slot, exercise: Exercise): boolean {
  const trainsMuscle = muscles?.some((muscle) => muscle === exercise.muscles[0]) ?? true;
  return patterns.includes(exercise.pattern) && trainsMuscle;
}

function costOf(exercise: Exercise, slot: Slot, context: ChoiceContext): number {
  const loading = exercise.logging === 'weight-reps' ? 'loaded' : 'unloaded';
  const levels =
    exercise.category === 'strength' ? levelsBelow(context.profile.experience, exercise) : 0;
  return (
    COST.resistance[resistanceOf(exercise)] +
    COST.laterPattern * slot.patterns.indexOf(exercise.pattern) +
    COST.variation * Number(exercise.role === 'variation') +
    COST.usedThisWeek * Number(context.usedThisWeek.includes(exercise.id)) +
    COST.levelBelow[loading] * levels +
    COST.chance * context.random()
  );
}

/** The best exercise for a slot that is not `taken` already, if the catalog has any. */
export function chooseExercise(
  slot: Slot,
  taken: readonly Exercise[],
  context: ChoiceContext,
): Exercise | undefined {
  const candidates = context.exercises.filter(
    (exercise) =>
      fills(slot, exercise) &&
      suits(context.profile, exercise) &&
      !taken.includes(exercise) &&
      !hardMuscles(exercise).some((muscle) => context.resting.includes(muscle)),
  );
  const placeInPattern = (exercise: Exercise): number =>
    candidates.filter(({ pattern }) => pattern === exercise.pattern).indexOf(exercise);
  return minBy(
    candidates,
    (exercise) => costOf(exercise, slot, context) + COST.laterInCatalog * placeInPattern(exercise),
  );
}
