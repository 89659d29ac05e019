import {
  appendSet,
  barWeightKg,
  findMissingWarmUps,
  removeFromList,
  restoreToList,
  roundUpSetCount,
  updateSets,
  warmUpSets,
  type ExerciseList,
  type LoggedSet,
  type Removal,
  type RemovalTarget,
  type Session,
  type SessionExercise,
} from '@tokkun/rules';
import range from 'lodash/range';

import type { Account } from '../../account/account';
import type { Sql } from '../../db/database';
import { saveExerciseList } from '../../db/exerciseListRepo';
import { readNextId, withNewIds } from '../../db/rowOrder';
import { UserError } from '../errors';
import { changeActiveExercise, changeActiveSession } from './activeSession';

interface SetInsertion {
  /** Its `sets` are those to keep. */
  exercise: SessionExercise;
  sets: readonly LoggedSet[];
  /** Defaults to the end. */
  index?: number;
}

export async function insertNewSets(
  sql: Sql,
  account: Account,
  session: Session,
  { exercise, sets, index = exercise.sets.length }: SetInsertion,
): Promise<void> {
  const addedSets = (await withNewIds(sql, 'sets', sets)).map((set) => ({ ...set, rejected: {} }));
  const exercises = updateSets(session.exercises, exercise.id, () => [
    ...exercise.sets.slice(0, index),
    ...addedSets,
    ...exercise.sets.slice(index),
  ]);
  await saveExerciseList(sql, session, exercises, account.now());
}

/** A one-sided hold gets a set for each side, or only the side that is missing. */
export function addSet(account: Account, sessionExerciseId: number): Promise<void> {
  return changeActiveExercise(account, sessionExerciseId, async (sql, entry, session) => {
    const exercise = account.catalog.getState().exercise(entry.exerciseId);
    const addedCount = roundUpSetCount(entry.sets.length + 1, exercise) - entry.sets.length;
    const firstId = await readNextId(sql, 'sets');
    const exercises = range(firstId, firstId + addedCount).reduce<ExerciseList>(
      (list, setId) => appendSet(list, entry.id, setId),
      session.exercises,
    );
    await saveExerciseList(sql, session, exercises, account.now());
  });
}

/** Removes a set or an exercise. Hand the result to `restoreToSession` to undo. */
export function removeFromSession(
  account: Account,
  target: RemovalTarget,
): Promise<Removal | null> {
  return changeActiveSession(account, async (sql, session) => {
    const { exercises, removal } = removeFromList(session.exercises, target);
    await saveExerciseList(sql, session, exercises, account.now());
    return removal;
  });
}

export function restoreToSession(account: Account, removal: Removal): Promise<void> {
  return changeActiveSession(account, (sql, session) =>
    saveExerciseList(sql, session, restoreToList(session.exercises, removal), account.now()),
  );
}

/** Adds the warm-ups still needed for the first working weight, in place of any unticked ones. */
export function addWarmUps(account: Account, sessionExerciseId: number): Promise<void> {
  return changeActiveExercise(account, sessionExerciseId, async (sql, exercise, session) => {
    const sets = exercise.sets.filter((set) => set.done || !set.warmUp);
    const index = sets.findIndex((set) => !set.warmUp);
    const workingKg = sets[index]?.weightKg;
    if (!workingKg) throw new UserError('Enter the weight of your first set, then add warm-ups.');
    const settings = account.settings.getState();
    const warmUps = warmUpSets(workingKg, {
      equipment: account.catalog.getState().exercise(exercise.exerciseId).equipment,
      unit: settings.unit,
      barKg: barWeightKg(settings),
    });
    if (warmUps.length === 0) throw new UserError('This weight is light enough to start with.');
    const missingWarmUps = findMissingWarmUps(warmUps, sets);
    if (missingWarmUps.length === 0)
      throw new UserError('You have already warmed up for this weight.');
    const insertion = { exercise: { ...exercise, sets }, sets: missingWarmUps, index };
    await insertNewSets(sql, account, session, insertion);
  });
}
