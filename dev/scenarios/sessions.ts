import type { Account } from '@tokkun/mobile/src/account/account';
import {
  finishSession,
  startSession,
  type SessionResult,
  type SessionSource,
} from '@tokkun/mobile/src/actions/workout';
import { changeActiveSession, idsOf } from '@tokkun/mobile/src/actions/workout/activeSession';
import {
  deleteSessionExercises,
  insertSessionExercises,
  type NewExercise,
} from '@tokkun/mobile/src/db/sessionExerciseRepo';
import { EMPTY_SET, type Instant, type SetValues } from '@tokkun/rules';
import times from 'lodash/times';

/** An account whose clock can be moved. */
export interface Trainee extends Account {
  setNow(time: Instant): void;
}

/** Turns the exercises that a session starts with into those that were done. */
export type Perform = (prefilled: NewExercise[]) => NewExercise[];

export function exerciseOf(
  account: Account,
  exerciseId: string,
  setCount: number,
  values: Partial<SetValues>,
): NewExercise {
  const { stat, logging } = account.catalog.getState().exercise(exerciseId);
  const sets = times(setCount, () => ({ ...EMPTY_SET, ...values, done: true }));
  return { exerciseId, stat, logging, note: '', superset: null, sets };
}

/** Fills in the running session at once. Months of single ticks would take a browser a minute. */
export function tickAll(
  account: Account,
  perform: Perform = (prefilled) => prefilled,
): Promise<void> {
  return changeActiveSession(account, async (sql, session) => {
    const exercises = perform(session.exercises).map((exercise) => ({
      ...exercise,
      sets: exercise.sets.map((set) => ({ ...set, done: true })),
    }));
    await deleteSessionExercises(sql, idsOf(session.exercises));
    await insertSessionExercises(sql, [{ id: session.id, startedAt: account.now(), exercises }]);
  });
}

interface SessionScript {
  source: SessionSource;
  perform?: Perform;
  /** Both are now unless given. */
  from?: Instant;
  until?: Instant;
}

export async function logSession(trainee: Trainee, script: SessionScript): Promise<SessionResult> {
  const { source, perform, from = trainee.now(), until = from } = script;
  trainee.setNow(from);
  await startSession(trainee, source);
  trainee.setNow(until);
  await tickAll(trainee, perform);
  const result = await finishSession(trainee);
  if (!result) throw new Error('The session ended before it could be finished');
  return result;
}
