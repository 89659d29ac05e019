import type { Reader } from './reader';

/** `multiplier` only scales Fitbod's volume. The weight is that of one dumbbell, as in Tokkun. */
export const fitbodReader: Reader = {
  source: 'fitbod',
  signature: ['Duration(s)', 'isWarmup'],
  headings: {
    date: ['Date'],
    exercise: ['Exercise'],
    reps: ['Reps'],
    weight: ['Weight'],
    seconds: ['Duration(s)'],
    distance: ['Distance'],
    isWarmUp: ['isWarmup'],
    exerciseNote: ['Note'],
  },
};
