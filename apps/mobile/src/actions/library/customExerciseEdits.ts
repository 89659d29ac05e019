import type { Exercise } from '@tokkun/contract';

import type { Account } from '../../account/account';
import type { StoredExercise } from '../../db/catalogRepo';
import {
  insertCustomExercises,
  readNextCustomNumber,
  retireCustomExercise,
  updateCustomExercise,
} from '../../db/customExerciseRepo';
import type { Sql } from '../../db/database';
import { requireUnlocked, UserError } from '../errors';
import { buildCustomExercise, customExerciseId, type ExerciseDraft } from './customExercise';

/** Stores many at once, inside the caller's `writeWithCatalog`. */
export async function addCustomExercises(
  sql: Sql,
  drafts: readonly ExerciseDraft[],
): Promise<Exercise[]> {
  const firstNumber = await readNextCustomNumber(sql);
  const exercises = drafts.map((draft, index) =>
    buildCustomExercise(customExerciseId(firstNumber + index), draft),
  );
  await insertCustomExercises(sql, exercises, firstNumber);
  return exercises;
}

export function isNameTaken(exercises: readonly Exercise[], name: string, ownId?: string): boolean {
  const wanted = name.trim().toLowerCase();
  return exercises.some((other) => other.id !== ownId && other.name.toLowerCase() === wanted);
}

export const NAME_TAKEN = 'An exercise with this name is already in your library';

/** Creates an exercise, or with `exerciseId` rewrites one. Logged sets keep their old meaning. */
export async function saveCustomExercise(
  account: Account,
  draft: ExerciseDraft,
  exerciseId?: string,
): Promise<StoredExercise> {
  requireUnlocked(account);
  if (exerciseId) requireCustom(account, exerciseId);
  if (isNameTaken(account.catalog.getState().exercises, draft.name, exerciseId)) {
    throw new UserError(NAME_TAKEN);
  }
  const saved = await account.writeWithCatalog(async (sql) => {
    const number = await readNextCustomNumber(sql);
    const exercise = buildCustomExercise(exerciseId ?? customExerciseId(number), draft);
    if (exerciseId) await updateCustomExercise(sql, exercise);
    else await insertCustomExercises(sql, [exercise], number);
    return exercise;
  });

  return account.catalog.getState().exercise(saved.id);
}

/** Takes it out of the library. History and records still show it. */
export async function removeCustomExercise(account: Account, exerciseId: string): Promise<void> {
  requireUnlocked(account);
  requireCustom(account, exerciseId);
  await account.writeWithCatalog((sql) => retireCustomExercise(sql, exerciseId));
}

function requireCustom(account: Account, exerciseId: string): void {
  if (!account.catalog.getState().exercise(exerciseId).custom) {
    throw new UserError('Only your own exercises can be changed.');
  }
}
