import { splitEffort, TEXT_LIMITS, type LoggedSet } from '@tokkun/rules';
import findLast from 'lodash/findLast';
import sortBy from 'lodash/sortBy';

import { checkWorkoutCount, RowError } from '../errors';
import { nameKeyOf, shortened, tidyName } from '../values/text';
import type { FileEntry, FileExercise, FileWorkout, WorkoutHead } from './model';

/** The `read` functions run only for the first row of a workout, an exercise or an entry. */
interface WorkoutRow {
  workoutKey: string;
  readHead(): WorkoutHead;
  workoutNote: string;
  exerciseName: string;
  readExercise(): Omit<FileExercise, 'name'>;
  readEntry(): Pick<FileEntry, 'logging' | 'superset'>;
  exerciseNote: string;
  setNumber: number | null;
  /** Null in a row that only has notes. */
  set: LoggedSet | null;
}

export interface WorkoutCollector {
  /** Throws a RowError, and keeps nothing, for a row that has to be skipped. */
  add(row: WorkoutRow): void;
  /** Oldest first. */
  list(): FileWorkout[];
}

interface OpenEntry extends FileEntry {
  firstSetNumber: number | null;
}

interface OpenWorkout extends FileWorkout {
  entries: OpenEntry[];
}

const MAX_SHARED_SETS = 50_000;
/** `push` reserves about this many slots, which most lists here would never fill. */
const MAX_COPIED_LENGTH = 16;

function append<Item>(items: Item[], item: Item): Item[] {
  if (items.length < MAX_COPIED_LENGTH) return items.concat([item]);
  items.push(item);
  return items;
}

/** Apps repeat a note on every row, or give each set its own. */
export function appendNote(notes: string, note: string): string {
  if (note === '' || `\n${notes}\n`.includes(`\n${note}\n`)) return notes;
  return shortened(notes ? `${notes}\n${note}` : note, TEXT_LIMITS.note);
}

/** Equal sets share one object, so that a million rows fit in a phone's memory. */
function createSetPool(): (set: LoggedSet) => LoggedSet {
  const pool = new Map<string, LoggedSet>();
  return (set) => {
    const key = Object.values(set).join();
    const shared = pool.get(key);
    if (!shared && pool.size < MAX_SHARED_SETS) pool.set(key, set);
    return shared ?? set;
  };
}

/** Sets may alternate between exercises; only counting from the start again begins an entry. */
function findOrAddEntry(workout: OpenWorkout, exercise: FileExercise, row: WorkoutRow): OpenEntry {
  const { setNumber } = row;
  const latest = findLast(workout.entries, (entry) => entry.exercise === exercise);
  if (latest && (setNumber === null || setNumber !== latest.firstSetNumber)) {
    latest.firstSetNumber ??= setNumber;
    return latest;
  }
  const { logging, superset } = row.readEntry();
  const entry = { exercise, logging, note: '', superset, sets: [], firstSetNumber: setNumber };
  workout.entries = append(workout.entries, entry);
  return entry;
}

/** Groups rows, in any order, into workouts. Rows that repeat each other are separate sets. */
export function createWorkoutCollector(): WorkoutCollector {
  const workouts = new Map<string, OpenWorkout>();
  const exercisesByKey = new Map<string, FileExercise>();
  const exercisesByCell = new Map<string, FileExercise>();
  const getSharedSet = createSetPool();

  function addExercise({ exerciseName, readExercise }: WorkoutRow): FileExercise {
    const name = tidyName(exerciseName);
    if (name === '') throw new RowError('No exercise name');
    const exercise = exercisesByKey.get(nameKeyOf(name)) ?? { ...readExercise(), name };
    exercisesByKey.set(nameKeyOf(name), exercise);
    exercisesByCell.set(exerciseName, exercise);
    return exercise;
  }

  function addWorkout({ workoutKey, readHead }: WorkoutRow): OpenWorkout {
    const { startedAt, day, startTime, name, endedAt } = readHead();
    const workout = { startedAt, day, startTime, name, endedAt, note: '', entries: [] };
    checkWorkoutCount(workouts.set(workoutKey, workout).size);
    return workout;
  }

  return {
    add(row) {
      if (!row.set && row.exerciseName === '') return;
      const exercise = exercisesByCell.get(row.exerciseName) ?? addExercise(row);
      const workout = workouts.get(row.workoutKey) ?? addWorkout(row);
      const entry = findOrAddEntry(workout, exercise, row);
      workout.note = appendNote(workout.note, row.workoutNote);
      entry.note = appendNote(entry.note, row.exerciseNote);
      for (const set of row.set ? splitEffort(row.set) : []) {
        entry.sets = append(entry.sets, getSharedSet(set));
      }
    },

    list() {
      const hasSets = ({ sets }: FileEntry): boolean => sets.length > 0;
      const nonEmpty = [...workouts.values()].filter(({ entries }) => entries.some(hasSets));
      for (const workout of nonEmpty) {
        if (!workout.entries.every(hasSets)) workout.entries = workout.entries.filter(hasSets);
      }
      return sortBy(nonEmpty, 'startedAt');
    },
  };
}
