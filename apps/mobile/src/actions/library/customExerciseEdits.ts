import type { Exercise } from '@tokkun/contract';

import type { Account } from '../../account/account';
import type { StoredExercise } from '../../db/catalogRepo';
import {
  insertCustomExercises,
  isLoggedOrPlanned,
  readNextCustomNumber,
  retireCustomExercise,
  updateCustomExercise,
} from '../../db/customExerciseRepo';
import type { Sql } from '../../db/database';
import { saveFormerName } from '../../db/formerNameRepo';
import { deleteItemsOfExercise } from '../../db/routineRepo';
import { requireUnlocked, UserError } from '../errors';
import {
  buildCustomExercise,
  customExerciseId,
  isCompatibleLogging,
  type ExerciseDraft,
} from './customExercise';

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

/** Creates an exercise, or with `exerciseId` rewrites one. */
export async function saveCustomExercise(
  account: Account,
  draft: ExerciseDraft,
  exerciseId?: string,
): Promise<StoredExercise> {
  requireUnlocked(account);
  const original = exerciseId ? requireCustom(account, exerciseId) : null;
  if (isNameTaken(account.catalog.getState().exercises, draft.name, exerciseId)) {
    throw new UserError(NAME_TAKEN);
  }
  const saved = await account.writeWithCatalog(async (sql) => {
    const number = await readNextCustomNumber(sql);
    const exercise = buildCustomExercise(exerciseId ?? customExerciseId(number), draft);
    if (original) await rewrite(sql, original, exercise);
    else await insertCustomExercises(sql, [exercise], number);
    return exercise;
  });

  return account.catalog.getState().exercise(saved.id);
}

/** Past sets and the plan's targets fill in the next workout, so their values must keep their meaning. */
async function rewrite(sql: Sql, original: Exercise, changed: Exercise): Promise<void> {
  const isCompatible = isCompatibleLogging(original.logging, changed.logging);
  if (!isCompatible && (await isLoggedOrPlanned(sql, original.id))) {
    throw new UserError('It is already in use. To log it another way, create a new exercise.');
  }
  await updateCustomExercise(sql, changed);
  if (changed.name !== original.name) await saveFormerName(sql, original.name, original.id);
}

/** Takes it out of the library and the routines. History and records still show it. */
export async function removeCustomExercise(account: Account, exerciseId: string): Promise<void> {
  requireUnlocked(account);
  requireCustom(account, exerciseId);
  await account.writeWithCatalog(async (sql) => {
    await retireCustomExercise(sql, exerciseId);
    await deleteItemsOfExercise(sql, exerciseId);
  });
}

export function requireCustom(account: Account, exerciseId: string): Exercise {
  const exercise = account.catalog.getState().exercise(exerciseId);
  if (!exercise.custom) throw new UserError('Only your own exercises can be changed.');
  return exercise;
}
