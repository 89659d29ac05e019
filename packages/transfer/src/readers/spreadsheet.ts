import { unescapeLineBreaks, type Reader } from './reader';
import { tokkunReader } from './tokkun';

/** A log kept by hand, or an export that has lost the columns that identify its app. */
export const spreadsheetReader: Reader = {
  source: 'spreadsheet',
  signature: [],
  headings: {
    ...tokkunReader.headings,
    duration: ['Workout Seconds', 'Workout Duration'],
    exercise: ['Exercise', 'Exercise Name'],
    exerciseNote: ['Exercise Notes', 'Notes', 'Note', 'Comment'],
    category: ['Exercise Type', 'Category'],
    setOrder: ['Set', 'Set Order'],
    isWarmUp: ['Warm-up', 'Is Warm-up'],
    weightUnit: ['Weight Unit'],
    seconds: ['Seconds', 'Time'],
    distanceUnit: ['Distance Unit'],
  },
  hasMarkerRows: true,
  hasSeparateEquipment: true,
  unescapeNote: unescapeLineBreaks,
};
