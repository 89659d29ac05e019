import type { Reader } from './reader';

/** One workout a day, with no start time. Android and the first iOS layout. */
export const fitNotesDayReader: Reader = {
  source: 'fitnotes',
  signature: ['Exercise', 'Category', 'Distance Unit', 'Time'],
  headings: {
    date: ['Date'],
    exercise: ['Exercise'],
    exerciseNote: ['Comment', 'Notes'],
    category: ['Category'],
    weight: ['Weight'],
    weightUnit: ['Weight Unit'],
    reps: ['Reps'],
    seconds: ['Time'],
    distance: ['Distance'],
    distanceUnit: ['Distance Unit'],
  },
};

/** The second iOS layout, which has named workouts. */
export const fitNotesWorkoutReader: Reader = {
  source: 'fitnotes',
  signature: ['StartTime', 'Equipment', 'IsWarmup', 'Categories'],
  headings: {
    workoutName: ['Name'],
    date: ['StartTime'],
    end: ['EndTime'],
    bodyWeight: ['BodyWeight'],
    exercise: ['Exercise'],
    equipment: ['Equipment'],
    reps: ['Reps'],
    weight: ['Weight'],
    seconds: ['Time'],
    distance: ['Distance'],
    status: ['Status'],
    isWarmUp: ['IsWarmup'],
    effort: ['RPE'],
    category: ['Categories'],
    exerciseNote: ['Note'],
  },
  hasSeparateEquipment: true,
};

export const fitNotesMeasurementReader: Reader = {
  source: 'fitnotes',
  signature: ['Time', 'Measurement', 'Value', 'Unit'],
  requiredFields: ['date'],
  headings: {
    date: ['Date'],
    startTime: ['Time'],
    measurementName: ['Measurement'],
    measurementValue: ['Value'],
    measurementUnit: ['Unit'],
  },
};
