import { TEXT_LIMITS } from '@tokkun/rules';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';

import { RowError } from '../errors';
import type { Row } from '../table/csv';
import { keywordOf, nameKeyOf, shortened } from '../values/text';
import type { Answers, FileEntry, FileExercise, FileWorkout } from './model';
import type { OpenedFile } from './openFile';
import { readExercise, readLogging, readNote, readStart, readWorkoutHead } from './readDetails';
import { readSet } from './readSet';

interface OpenWorkout {
  workout: FileWorkout;
  /** Each exercise's latest entry, and the number of that entry's first numbered set. */
  latest: Map<FileExercise, { entry: FileEntry; firstNumber: number | null }>;
}

interface Gatherer {
  /** Throws a RowError, and keeps nothing, for a row that has to be skipped. */
  add(row: Row): void;
  workouts(): FileWorkout[];
}

function obtain<Key, Value>(map: Map<Key, Value>, key: Key, create: () => Value): Value {
  const value = map.get(key) ?? create();
  map.set(key, value);
  return value;
}

/** Apps repeat a note on every row, or give each set its own. */
function withNote(notes: string, note: string): string {
  if (note === '' || `\n${notes}\n`.includes(`\n${note}\n`)) return notes;
  return shortened(notes ? `${notes}\n${note}` : note, TEXT_LIMITS.note);
}

const countIn = (cell: string): number | null =>
  /^\d{1,9}([.,]0+)?$/.test(cell) ? parseInt(cell, 10) : null;

/** Gathers rows, in any order, into workouts. Rows that repeat each other are separate sets. */
export function createGatherer(file: OpenedFile, answers: Required<Answers>): Gatherer {
  const { table } = file;
  const { dateOrder } = answers;
  const systems = { weight: answers.unit, distance: answers.distanceSystem };
  const opened = new Map<string, OpenWorkout>();
  const exercises = new Map<string, FileExercise>();
  const keyOf = memoize(nameKeyOf);
  const labelOf = memoize(keywordOf);

  /** Sets may alternate between exercises; only counting from the start again begins an entry. */
  function entryFor({ workout, latest }: OpenWorkout, exercise: FileExercise, row: Row): FileEntry {
    const number = countIn(table.cell(row, 'setOrder'));
    const current = latest.get(exercise);
    if (current && (number === null || number !== current.firstNumber)) {
      current.firstNumber ??= number;
      return current.entry;
    }
    const superset = countIn(table.cell(row, 'superset'));
    const entry = { exercise, logging: readLogging(table, row), note: '', superset, sets: [] };
    latest.set(exercise, { entry, firstNumber: number });
    workout.entries.push(entry);
    return entry;
  }

  return {
    add(row) {
      const name = keyOf(table.cell(row, 'exercise'));
      const isFooter = name === '' && !/\d/.test(table.cell(row, 'date'));
      if (isFooter) return;
      if (table.overflows(row)) throw new RowError('More cells than the header has columns');
      if (table.isTruncated(row)) throw new RowError('The file ends in the middle of this row');
      const { startedAt } = readStart(file, row, dateOrder);
      const set = readSet(file, row, systems);
      if (!set && name === '') return;
      const exercise = obtain(exercises, name, () => readExercise(table, row));

      const label = table.cell(row, 'workoutNumber') || labelOf(table.cell(row, 'workoutName'));
      const open = obtain(opened, `${startedAt} ${label}`, () => ({
        workout: readWorkoutHead(file, row, dateOrder),
        latest: new Map(),
      }));
      const entry = entryFor(open, exercise, row);
      open.workout.note = withNote(open.workout.note, readNote(table, row, 'workoutNote'));
      entry.note = withNote(entry.note, readNote(table, row, 'exerciseNote'));
      if (set) entry.sets.push(set);
    },

    workouts() {
      const workouts = [...opened.values()].map(({ workout }) => ({
        ...workout,
        entries: workout.entries.filter(({ sets }) => sets.length > 0),
      }));
      return sortBy(
        workouts.filter(({ entries }) => entries.length > 0),
        'startedAt',
      );
    },
  };
}
