import { unescapeFormula } from '../values/formulas';
import type { Reader } from './reader';

export const tokkunReader: Reader = {
  source: 'tokkun',
  signature: ['Workout #', 'Exercise', 'Set Type'],
  headings: {
    workoutNumber: ['Workout #'],
    date: ['Date'],
    startTime: ['Start'],
    duration: ['Workout Seconds'],
    workoutName: ['Workout Name'],
    workoutNote: ['Workout Notes'],
    exercise: ['Exercise'],
    exerciseNote: ['Exercise Notes'],
    category: ['Exercise Type'],
    muscles: ['Muscles'],
    equipment: ['Equipment'],
    logging: ['Logged As'],
    custom: ['Custom'],
    superset: ['Superset'],
    setOrder: ['Set'],
    setType: ['Set Type'],
    weight: ['Weight'],
    reps: ['Reps'],
    seconds: ['Seconds'],
    distance: ['Distance'],
    effort: ['RPE'],
  },
  hasExactValues: true,
  unescapeName: unescapeFormula,
  unescapeNote: unescapeFormula,
};
