import type { Exercise, Muscle, Pattern } from '@tokkun/contract';

import { hasAnyWord, hasWord, type Terms } from './terms';

const POSTURES = ['standing', 'seated', 'lying', 'incline', 'preacher'];

/** The weight is the same whether these are done standing or seated. */
const ARM_PATTERNS: Pattern[] = [
  'elbow-flexion',
  'elbow-extension',
  'shoulder-raise',
  'rear-fly',
  'shrug',
];

/** Where names use another word than the muscle's id. */
const MUSCLE_WORDS: Partial<Record<Muscle, string>> = {
  lats: 'lat back',
};

/** When each modifier is true of an exercise even if its names (`terms`) leave it out. */
const MODIFIER_RULES: Record<string, (exercise: Exercise, terms: Terms) => boolean> = {
  standing: ({ pattern, equipment, onFloor }, terms) =>
    [...ARM_PATTERNS, 'vertical-push', 'chest-fly'].includes(pattern) &&
    !onFloor &&
    !equipment.includes('bench') &&
    !equipment.includes('machine') &&
    !hasWord(terms, 'lying'),
  seated: ({ pattern, equipment }, terms) =>
    !hasAnyWord(terms, [...POSTURES, 'smith']) &&
    (equipment.includes('machine') ||
      hasAnyWord(terms, ['pulldown', 'arnold']) ||
      (equipment.includes('dumbbell') && ARM_PATTERNS.includes(pattern))),
  lying: ({ pattern, equipment }) =>
    equipment.includes('bench') && ['horizontal-push', 'chest-fly', 'pullover'].includes(pattern),
  'bent over': ({ pattern, equipment }) =>
    ['rear-fly', 'horizontal-pull'].includes(pattern) && equipment.includes('dumbbell'),
  front: (_, terms) => hasWord(terms, 'pulldown'),
  horizontal: ({ pattern }) => pattern === 'horizontal-push' || pattern === 'horizontal-pull',
  single: ({ perSide }) => perSide,
  'plate loaded': ({ equipment, logging }) =>
    equipment.includes('machine') && logging === 'weight-reps',
  // A curl with a rope is a hammer curl.
  rope: ({ pattern, equipment }) => equipment.includes('cable') && pattern !== 'elbow-flexion',
  bar: ({ pattern, equipment }) => equipment.includes('cable') && pattern === 'elbow-flexion',
  barbell: ({ equipment }) => equipment.includes('ez-bar'),
  bodyweight: ({ logging }) => logging === 'bodyweight-reps' || logging === 'time',
  weighted: ({ logging }) => logging === 'bodyweight-reps' || logging === 'time',
  hold: ({ logging }) => logging === 'time',
};

/** What a name can add and still mean `exercise`, as "Standing Barbell Biceps Curl" does. */
export function listImpliedWords(exercise: Exercise, terms: Terms): string[] {
  const modifiers = Object.entries(MODIFIER_RULES)
    .filter(([, isImplied]) => isImplied(exercise, terms))
    .map(([modifier]) => modifier);
  // "Back Extension (Machine)" has a weight stack, unlike the bodyweight exercise on a bench.
  const equipment = exercise.logging === 'bodyweight-reps' ? [] : exercise.equipment;
  const muscles = exercise.category === 'strength' ? exercise.muscles.slice(0, 1) : [];
  return [
    ...modifiers,
    // A "rack" lift starts from the pins.
    ...equipment.filter((item) => item !== 'rack'),
    ...muscles.map((muscle) => MUSCLE_WORDS[muscle] ?? muscle),
  ];
}
