import { SECOND, shownWeight, type LoggedSet } from '@tokkun/rules';
import memoize from 'lodash/memoize';
import Papa from 'papaparse';

import type { FileEntry, FileWorkout } from './history/model';
import { FORMULA } from './values/formulas';

interface SetInPlace {
  workout: FileWorkout;
  workoutNumber: number;
  entry: FileEntry;
  set: LoggedSet;
  setNumber: number;
}

type Cell = (place: SetInPlace) => string | number | null;

const oncePerEntry =
  (cell: Cell): Cell =>
  (place) =>
    place.setNumber === 1 ? cell(place) : null;

// A history has few distinct weights, and rounding one is slow.
const getShownPounds = memoize((weightKg: number): number => shownWeight(weightKg, 'lb'));

const COLUMNS: Record<string, Cell> = {
  'Workout #': ({ workoutNumber }) => workoutNumber,
  Date: ({ workout }) => workout.day,
  Start: ({ workout }) => workout.startTime,
  'Workout Name': ({ workout }) => workout.name,
  Exercise: ({ entry }) => entry.exercise.name,
  Set: ({ setNumber }) => setNumber,
  'Set Type': ({ set }) => (set.warmUp ? 'warm-up' : (set.tag ?? 'working')),
  'Weight (kg)': ({ set }) => set.weightKg,
  'Weight (lb)': ({ set }) => set.weightKg && getShownPounds(set.weightKg),
  Reps: ({ set }) => set.reps,
  Seconds: ({ set }) => set.seconds,
  'Distance (m)': ({ set }) => set.distanceMeters,
  RPE: ({ set }) => set.effort,
  Superset: ({ entry }) => entry.superset,
  'Exercise Notes': oncePerEntry(({ entry }) => entry.note),
  'Workout Notes': oncePerEntry(({ workout, entry }) =>
    entry === workout.entries[0] ? workout.note : null,
  ),
  'Workout Seconds': ({ workout: { startedAt, endedAt } }) =>
    endedAt && Math.round((endedAt - startedAt) / SECOND),
  'Logged As': oncePerEntry(({ entry }) => entry.logging),
  'Exercise Type': oncePerEntry(({ entry }) => entry.exercise.category),
  Muscles: oncePerEntry(({ entry }) => entry.exercise.muscles.join(', ')),
  Equipment: oncePerEntry(({ entry }) => entry.exercise.equipment.join(', ')),
  Custom: ({ entry }) => (entry.exercise.custom ? 'yes' : null),
};

const toLines = (rows: unknown[][]): string =>
  `${Papa.unparse(rows, { escapeFormulae: FORMULA, quotes: needsQuotes })}\r\n`;

/** Where a spreadsheet parts columns at semicolons or tabs, text after one must not begin a cell. */
const needsQuotes = (value: unknown): boolean => typeof value === 'string' && /[;\t]/.test(value);

/** The byte-order mark makes a spreadsheet read the file as UTF-8. */
export const csvHeader = (): string => `\uFEFF${toLines([Object.keys(COLUMNS)])}`;

/** A line for each set. Workouts are numbered from `firstNumber`. */
export function csvLines(workouts: readonly FileWorkout[], firstNumber: number): string {
  // Papa Parse concatenates cell by cell. `join` copies the result into one flat string, which
  // takes a fraction of the memory of the concatenation tree.
  return workouts.map((workout, index) => formatWorkout(workout, firstNumber + index)).join('');
}

function formatWorkout(workout: FileWorkout, workoutNumber: number): string {
  const cells = Object.values(COLUMNS);
  const sets = workout.entries.flatMap((entry) =>
    entry.sets.map((set, index) => ({ workout, workoutNumber, entry, set, setNumber: index + 1 })),
  );
  return toLines(sets.map((set) => cells.map((cell) => cell(set))));
}
