import { EXPERIENCES, MUSCLES, PATTERN_GROUPS } from '@tokkun/contract';
import type { Equipment, Exercise, Experience, Muscle, Pattern } from '@tokkun/contract';

/** What makes an exercise hard, from the easiest to progress to the least. */
export const RESISTANCES = ['weights', 'kettlebell', 'bars', 'band', 'prop', 'floor'] as const;
export type Resistance = (typeof RESISTANCES)[number];

export function isInGroup(group: keyof typeof PATTERN_GROUPS, { pattern }: Exercise): boolean {
  const patterns: readonly Pattern[] = PATTERN_GROUPS[group];
  return patterns.includes(pattern);
}

export function canEquip(owned: readonly Equipment[], { equipment }: Exercise): boolean {
  return equipment.every((item) => owned.includes(item));
}

/** How many levels the exercise is below the trainee. Negative when it is above them. */
export function levelsBelow(experience: Experience, { difficulty }: Exercise): number {
  return EXPERIENCES.indexOf(experience) - EXPERIENCES.indexOf(difficulty);
}

export function resistanceOf({ equipment, logging }: Exercise): Resistance {
  if (equipment.length === 0) return 'floor';
  if (equipment.includes('band')) return 'band';
  if (equipment.includes('kettlebell')) return 'kettlebell';
  if (equipment.includes('pull-up-bar') || equipment.includes('dip-bars')) return 'bars';
  return logging === 'bodyweight-reps' ? 'prop' : 'weights';
}

/** Cardio that can be kept up without a break: a walk, a run or a machine. */
export function isContinuous({ logging, equipment }: Exercise): boolean {
  return logging === 'time-distance' || equipment.includes('machine');
}

/** The squat, the bench press, the deadlift and their kin. */
export function isBigBarbellLift(exercise: Exercise): boolean {
  const { equipment, difficulty } = exercise;
  return (
    equipment.includes('barbell') && difficulty !== 'beginner' && isInGroup('multiJoint', exercise)
  );
}

const UPPER_BODY: readonly Muscle[] = [
  'neck',
  'traps',
  'shoulders',
  'rear-delts',
  'chest',
  'upper-back',
  'lats',
  'biceps',
  'triceps',
  'forearms',
];

/** The muscles in the same half of the body as `muscle`. */
export function listNearbyMuscles(muscle: Muscle): Muscle[] {
  return MUSCLES.filter((other) => UPPER_BODY.includes(other) === UPPER_BODY.includes(muscle));
}
