import type { Exercise, LoggingKind } from '@tokkun/contract';
import { logsTime, type LoggedSet } from '@tokkun/rules';
import {
  createFileMatcher,
  inferTraits,
  loggingOfSets,
  measureUsage,
  nameKeyOf,
  shortened,
  type FileExercise,
  type FileWorkout,
  type LibraryExercise,
  type Matcher,
  type SuggestionQuery,
  type Usage,
} from '@tokkun/transfer';
import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';

import type { Sql } from '../../db/database';
import { readFormerNames, saveFormerName } from '../../db/formerNameRepo';
import { readPastMatches } from '../../db/importRepo';
import { addCustomExercises, MAX_EXERCISE_NAME, type ExerciseDraft } from '../library';

interface Unmatched {
  exercise: FileExercise;
  logging: LoggingKind | null;
  /** From all of the workouts. */
  sets: LoggedSet[];
}

export interface UnmatchedName extends SuggestionQuery {
  key: string;
  sets: number;
  usage: Usage;
}

type Library = readonly LibraryExercise[];

/** Matches the names in `workouts`, following the user's renames and merges. */
export async function readMatcher(
  sql: Sql,
  library: Library,
  workouts: readonly FileWorkout[],
): Promise<Matcher> {
  const formerNames = await readFormerNames(sql);
  const pastMatches = await readPastMatches(sql);
  return createFileMatcher(library, workouts, { formerNames, pastMatches });
}

function findUnmatched(workouts: readonly FileWorkout[], match: Matcher): Unmatched[] {
  const entries = workouts
    .flatMap((workout) => workout.entries)
    .filter(({ exercise }) => !match(exercise));
  const byName = groupBy(entries, ({ exercise }) => exercise.name);
  return uniqBy(entries, 'exercise').map(({ exercise, logging }) => ({
    exercise,
    logging,
    sets: byName[exercise.name]?.flatMap(({ sets }) => sets) ?? [],
  }));
}

function createDraft(
  library: Library,
  { exercise, logging: stated, sets }: Unmatched,
): ExerciseDraft {
  const logging = stated ?? loggingOfSets(exercise.name, sets);
  // Tokkun's own export has all that the user said about a custom exercise.
  const inferred = exercise.custom
    ? exercise
    : inferTraits(library, exercise.name, exercise.categories);
  const defaultCategory = logging === 'time-distance' ? 'cardio' : 'strength';
  return {
    name: exercise.name,
    category:
      exercise.category ?? (logsTime(logging) ? inferred.category : null) ?? defaultCategory,
    logging,
    muscles: exercise.muscles.length > 0 ? exercise.muscles : inferred.muscles,
    equipment: exercise.equipment.length > 0 ? exercise.equipment : inferred.equipment,
    instructions: '',
  };
}

/** Those with the most sets first. */
export function listUnmatchedNames(
  library: Library,
  workouts: readonly FileWorkout[],
  match: Matcher,
): UnmatchedName[] {
  const names = findUnmatched(workouts, match).map((unmatched) => {
    const { name, muscles, logging } = createDraft(library, unmatched);
    const { sets } = unmatched;
    return {
      name,
      muscles,
      logging,
      key: nameKeyOf(name),
      sets: sets.length,
      usage: measureUsage(sets),
    };
  });
  return orderBy(names, 'sets', 'desc');
}

/** Stores a custom exercise for each name in `workouts` that `match` leaves unmatched. */
export async function addUnmatchedExercises(
  sql: Sql,
  library: Library,
  workouts: readonly FileWorkout[],
  match: Matcher,
): Promise<Map<FileExercise, Exercise>> {
  const unmatched = findUnmatched(workouts, match);
  const takenKeys = new Set(library.map(({ name }) => nameKeyOf(name)));
  const drafts = unmatched.map((item) => {
    const draft = createDraft(library, item);
    // A 100 kg "Pause Squat" has the name of the catalog's bodyweight exercise.
    const name = takenKeys.has(nameKeyOf(draft.name)) ? `${draft.name} (imported)` : draft.name;
    return { ...draft, name: shortened(name, MAX_EXERCISE_NAME) };
  });

  const createdExercises = new Map<FileExercise, Exercise>();
  for (const [index, created] of (await addCustomExercises(sql, drafts)).entries()) {
    const fileExercise = unmatched[index]?.exercise;
    if (!fileExercise) continue;
    createdExercises.set(fileExercise, created);
    if (created.name !== fileExercise.name)
      await saveFormerName(sql, fileExercise.name, created.id);
  }
  return createdExercises;
}
