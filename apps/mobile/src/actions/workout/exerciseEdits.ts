import { MAX_REST_SECONDS, formatDuration } from '@tokkun/rules';
import findLastIndex from 'lodash/findLastIndex';
import without from 'lodash/without';

import type { Account } from '../../account/account';
import { savePreference } from '../../db/exercisePreferenceRepo';
import { saveOrder } from '../../db/rowOrder';
import { updateSessionExercise } from '../../db/sessionExerciseRepo';
import { UserError } from '../errors';
import { changeActiveExercise, checkedNote, exerciseIn, idsOf } from './activeSession';

interface OfExercise {
  sessionExerciseId: number;
}

function changeAndRemember(
  account: Account,
  sessionExerciseId: number,
  change: { note: string } | { restSeconds: number },
): Promise<void> {
  return changeActiveExercise(account, sessionExerciseId, async (sql, exercise) => {
    await updateSessionExercise(sql, { ...exercise, ...change });
    await savePreference(sql, exercise.exerciseId, change);
  });
}

/** The note shows again the next time the exercise comes up. */
export async function noteExercise(
  account: Account,
  { sessionExerciseId, note }: OfExercise & { note: string },
): Promise<void> {
  return changeAndRemember(account, sessionExerciseId, { note: checkedNote(note) });
}

/** The rest is used whenever the exercise comes up, in place of the plan's. 0 turns the timer off. */
export async function setExerciseRest(
  account: Account,
  { sessionExerciseId, restSeconds }: OfExercise & { restSeconds: number },
): Promise<void> {
  if (!Number.isInteger(restSeconds) || restSeconds < 0 || restSeconds > MAX_REST_SECONDS) {
    throw new UserError(`A rest can last up to ${formatDuration(MAX_REST_SECONDS)}.`);
  }
  return changeAndRemember(account, sessionExerciseId, { restSeconds });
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

export function leaveSuperset(account: Account, sessionExerciseId: number): Promise<void> {
  return changeActiveExercise(account, sessionExerciseId, (sql, exercise) =>
    updateSessionExercise(sql, { ...exercise, superset: null }),
  );
}
