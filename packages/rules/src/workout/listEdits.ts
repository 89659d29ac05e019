import findLast from 'lodash/findLast';
import takeWhile from 'lodash/takeWhile';

import { EMPTY_SET, type SessionExercise, type SessionSet } from './model';
import { repeatSet } from './previous';

// The logger stores the result of each edit at once, and the session editor at Save. Exercises that
// an edit does not change keep their identity.

export type ExerciseList = readonly SessionExercise[];

/** A removed set or exercise. `followingIds` locate it even after other edits. */
export type Removal = { followingIds: number[] } & (
  | { kind: 'set'; sessionExerciseId: number; set: SessionSet }
  | { kind: 'exercise'; exercise: SessionExercise }
);

export interface RemovalTarget {
  kind: Removal['kind'];
  id: number;
}

export function updateSets(
  exercises: ExerciseList,
  sessionExerciseId: number,
  getSets: (exercise: SessionExercise) => SessionSet[],
): ExerciseList {
  return exercises.map((exercise) =>
    exercise.id === sessionExerciseId ? { ...exercise, sets: getSets(exercise) } : exercise,
  );
}

/** Adds an unticked working set with the values of the last set that is not a drop set. */
export function appendSet(
  exercises: ExerciseList,
  sessionExerciseId: number,
  setId: number,
): ExerciseList {
  return updateSets(exercises, sessionExerciseId, ({ sets, logging }) => {
    const lastSet = findLast(sets, ({ tag }) => tag !== 'drop') ?? EMPTY_SET;
    return [...sets, { ...repeatSet(lastSet, logging), id: setId, warmUp: false, rejected: {} }];
  });
}

function findRemoval(exercises: ExerciseList, { kind, id }: RemovalTarget): Removal | null {
  const getFollowingIds = (rows: readonly { id: number }[]): number[] =>
    rows.slice(rows.findIndex((row) => row.id === id) + 1).map((row) => row.id);

  for (const exercise of exercises) {
    if (kind === 'exercise' && exercise.id === id) {
      return { kind, exercise, followingIds: getFollowingIds(exercises) };
    }
    const set = exercise.sets.find((candidate) => candidate.id === id);
    if (kind === 'set' && set) {
      const followingIds = getFollowingIds(exercise.sets);
      return { kind, sessionExerciseId: exercise.id, set, followingIds };
    }
  }
  return null;
}

/** `removal` is null if `target` is already gone. */
export function removeFromList(
  exercises: ExerciseList,
  target: RemovalTarget,
): { exercises: ExerciseList; removal: Removal | null } {
  const removal = findRemoval(exercises, target);
  const isKept = ({ id }: { id: number }): boolean => id !== target.id;
  if (!removal) return { exercises, removal };
  if (removal.kind === 'exercise') return { exercises: exercises.filter(isKept), removal };
  return {
    exercises: updateSets(exercises, removal.sessionExerciseId, ({ sets }) => sets.filter(isKept)),
    removal,
  };
}

/** Puts a removed set or exercise back, with its original id. */
export function restoreToList(exercises: ExerciseList, removal: Removal): ExerciseList {
  function insertRow<Row extends { id: number }>(rows: readonly Row[], row: Row): Row[] {
    const precedingRows = takeWhile(rows, ({ id }) => !removal.followingIds.includes(id));
    return [...precedingRows, row, ...rows.slice(precedingRows.length)];
  }

  return removal.kind === 'exercise'
    ? insertRow(exercises, removal.exercise)
    : updateSets(exercises, removal.sessionExerciseId, ({ sets }) => insertRow(sets, removal.set));
}
