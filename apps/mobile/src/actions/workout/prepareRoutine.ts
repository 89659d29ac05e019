import { adaptRoutine, findRoutine, shortenRoutine, type SessionChanges } from '@tokkun/rules';
import isEqual from 'lodash/isEqual';

import type { Account } from '../../account/account';
import type { Sql } from '../../db/database';
import type { NewExercise } from '../../db/sessionExerciseRepo';
import { readTraining } from '../../db/trainingRepo';
import { UserError } from '../errors';
import { prepareExercises } from './prepareExercises';

export const FREE_WORKOUT_NAME = 'Free workout';

export interface RoutineChoice {
  routineId: string;
  /** About half of the work, for the first workout after a break. */
  isShort?: boolean;
  changes?: SessionChanges;
}

/** The routine's name, and its exercises with their suggested sets. */
export async function prepareRoutine(
  sql: Sql,
  account: Account,
  { routineId, isShort, changes = {} }: RoutineChoice,
): Promise<{ name: string; exercises: NewExercise[]; isAdapted: boolean }> {
  const { plan, profile } = await readTraining(sql, account.today());
  const routine = findRoutine(plan, routineId);
  if (!routine) throw new UserError('That workout is no longer in your plan.');
  const catalog = account.catalog.getState();
  const adapted = adaptRoutine(routine, changes, profile, catalog);
  const { name, items } = isShort ? shortenRoutine(adapted, catalog.exercise) : adapted;
  const requestedExercises = items.map(
    ({ exerciseId, restSeconds, superset, note, droppedAtStep, hasFixedSets, ...target }) => ({
      exerciseId,
      restSeconds,
      superset,
      note,
      target,
      // A saved rest would overrun the minutes that the user has today.
      ignoresSavedRest: changes.minutes !== undefined,
    }),
  );
  const exercises = await prepareExercises(sql, account, requestedExercises, {
    limits: profile.limits,
    equipment: changes.equipment ?? profile.equipment,
  });
  return { name, exercises, isAdapted: !isEqual(items, routine.items) };
}
