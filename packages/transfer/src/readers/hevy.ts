import { MEASUREMENT_HEADINGS } from '../values/measurementFields';
import { unescapeLineBreaks, type Reader } from './reader';

export const hevyReader: Reader = {
  source: 'hevy',
  signature: ['start_time', 'exercise_title'],
  headings: {
    workoutName: ['title'],
    date: ['start_time'],
    end: ['end_time'],
    workoutNote: ['description'],
    exercise: ['exercise_title'],
    exerciseNote: ['exercise_notes'],
    superset: ['superset_id'],
    setOrder: ['set_index'],
    setType: ['set_type'],
    weight: ['weight'],
    reps: ['reps'],
    distance: ['distance'],
    seconds: ['duration_seconds'],
    effort: ['rpe'],
  },
  unescapeNote: unescapeLineBreaks,
};

export const hevyMeasurementReader: Reader = {
  source: 'hevy',
  signature: ['weight', 'fat_percent', 'abdomen'],
  requiredFields: ['date'],
  headings: { date: ['date'], ...MEASUREMENT_HEADINGS },
};
