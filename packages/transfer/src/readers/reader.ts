import type { Source } from '../sources';
import type { MeasurementField } from '../values/measurementFields';

export type Field =
  | 'workoutNumber'
  | 'date'
  | 'startTime'
  | 'end'
  | 'duration'
  | 'workoutName'
  | 'workoutNote'
  | 'exercise'
  | 'exerciseNote'
  | 'category'
  | 'muscles'
  | 'equipment'
  | 'logging'
  | 'custom'
  | 'superset'
  | 'setOrder'
  | 'setType'
  | 'isWarmUp'
  | 'status'
  | 'weight'
  | 'weightUnit'
  | 'reps'
  | 'seconds'
  | 'distance'
  | 'distanceUnit'
  | 'effort'
  | 'measurementName'
  | 'measurementValue'
  | 'measurementUnit'
  | MeasurementField;

export const REQUIRED_SET_FIELDS: readonly Field[] = ['date', 'exercise', 'weight', 'reps'];

/** One app's table: what identifies it, what its columns mean, and how it writes values. */
export interface Reader {
  source: Source;
  /** A header must have all of these headings to be this app's. */
  signature: string[];
  /** Headings by field, without the unit that may follow them. */
  headings: Partial<Record<Field, string[]>>;
  /** Defaults to `REQUIRED_SET_FIELDS`. A table that needs no `exercise` holds only measurements. */
  requiredFields?: readonly Field[];
  /** A 0 was typed, and a long workout was real. Otherwise they are a blank and a forgotten Finish. */
  hasExactValues?: boolean;
  /** A word in place of the set's number marks a row that is no set, such as a rest timer. */
  hasMarkerRows?: boolean;
  /** The `equipment` column completes the exercise's name. */
  hasSeparateEquipment?: boolean;
  unescapeName?(cell: string): string;
  unescapeNote?(cell: string): string;
}

/** For apps that write a line break as a backslash followed by "n". */
export const unescapeLineBreaks = (cell: string): string => cell.replace(/\\n/g, '\n').trim();
