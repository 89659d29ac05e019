import { unescapeLineBreaks, type Reader } from './reader';

export const strongReader: Reader = {
  source: 'strong',
  signature: ['Workout Name', 'Exercise Name', 'Set Order'],
  headings: {
    workoutNumber: ['Workout #'],
    date: ['Date', 'Datum'],
    duration: ['Duration', 'Duration (sec)', 'Workout Duration', 'Dauer'],
    workoutName: ['Workout Name'],
    workoutNote: ['Workout Notes', 'Workout-Notizen'],
    exercise: ['Exercise Name', 'Name der Übung'],
    exerciseNote: ['Notes', 'Notizen'],
    setOrder: ['Set Order', 'Reihenfolge festlegen'],
    weight: ['Weight', 'Gewicht'],
    weightUnit: ['Weight Unit'],
    reps: ['Reps', 'Wiederh.'],
    seconds: ['Seconds', 'Sekunden'],
    distance: ['Distance', 'Entfernung'],
    distanceUnit: ['Distance Unit'],
    effort: ['RPE'],
  },
  hasMarkerRows: true,
  unescapeNote: unescapeLineBreaks,
};

/** Other languages are recognised by the order of their columns, in `translatedStrong.ts`. */
export const germanStrongReader: Reader = {
  ...strongReader,
  signature: ['Name der Übung', 'Reihenfolge festlegen'],
};

export const strongMeasurementReader: Reader = {
  source: 'strong',
  signature: ['Measurement Type', 'Value', 'Unit'],
  requiredFields: ['date'],
  headings: {
    date: ['Date'],
    measurementName: ['Measurement Type'],
    measurementValue: ['Value'],
    measurementUnit: ['Unit'],
  },
};
