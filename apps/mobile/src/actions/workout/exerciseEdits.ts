import { MAX_REST_SECONDS, formatDuration, gatherSupersets } from '@tokkun/rules';
import findLastIndex from 'lodash/findLastIndex';
import without from 'lodash/without';

import type { Account } from '../../account/account';
import { savePreference } from '../../db/exercisePreferenceRepo';
import { updateItemNote } from '../../db/routineRepo';
import { saveOrder } from '../../db/rowOrder';
import { updateSessionExercise } from '../../db/sessionExerciseRepo';
import { UserError } from '../errors';
import { changeActiveExercise, checkedNote, exerciseIn, idsOf } from './activeSession';

interface OfExercise {
  sessionExerciseId: number;
}

/** The note shows again next time: in this routine if it has a note of its own, or else anywhere. */
export async function noteExercise(
  account: Account,
  { sessionExerciseId, note }: OfExercise & { note: string },
): Promise<void> {
  const change = { note: checkedNote(note) };
  return changeActiveExercise(account, sessionExerciseId, async (sql, exercise, { routineId }) => {
    const { exerciseId } = exercise;
    await updateSessionExercise(sql, { ...exercise, ...change });
    const isRoutineNote =
      routineId !== null && (await updateItemNote(sql, { routineId, exerciseId }, change.note));
    if (!isRoutineNote) await savePreference(sql, exerciseId, change);
  });
}

/** The rest is used whenever the exercise comes up, in place of the plan's. 0 turns the timer off. */
export async function setExerciseRest(
  account: Account,
  { sessionExerciseId, restSeconds }: OfExercise & { restSeconds: number },
): Promise<void> {
  if (!Number.isInteger(restSeconds) || restSeconds < 0 || restSeconds > MAX_REST_SECONDS) {
    throw new UserError(`A rest can last up to ${formatDuration(MAX_REST_SECONDS)}.`);
  }
  return changeActiveExercise(account, sessionExerciseId, async (sql, exercise) => {
    await updateSessionExercise(sql, { ...exercise, restSeconds });
    await savePreference(sql, exercise.exerciseId, { restSeconds });
  });
}

/** Brings the partner into this exercise's superset, and moves it to the end of the group. */
export function joinSuperset(
  account: Account,
  { sessionExerciseId, partnerId }: OfExercise & { partnerId: number },
): Promise<void> {
  return changeActiveExercise(account, sessionExerciseId, async (sql, exercise, session) => {
    const partner = exerciseIn(session, partnerId);
    const superset =
      exercise.superset ?? 1 + Math.max(...session.exercises.map((other) => other.superset ?? 0));
    await updateSessionExercise(sql, { ...exercise, superset });
    await updateSessionExercise(sql, { ...partner, superset });
    const order = without(session.exercises, partner);
    const end = findLastIndex(order, (other) => other === exercise || other.superset === superset);
    order.splice(end + 1, 0, partner);
    await saveOrder(sql, 'session_exercises', idsOf(order));
  });
}

/** An exercise that leaves from the middle moves below the superset. */
export function leaveSuperset(account: Account, sessionExerciseId: number): Promise<void> {
  return changeActiveExercise(account, sessionExerciseId, async (sql, exercise, session) => {
    const detached = { ...exercise, superset: null };
    await updateSessionExercise(sql, detached);
    const exercises = session.exercises.map((entry) => (entry === exercise ? detached : entry));
    await saveOrder(sql, 'session_exercises', idsOf(gatherSupersets(exercises)));
  });
}
