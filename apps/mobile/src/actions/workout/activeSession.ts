import {
  TEXT_LIMITS,
  sessionStartAt,
  shouldRestart,
  type Instant,
  type Session,
  type SessionExercise,
} from '@tokkun/rules';

import type { Account } from '../../account/account';
import type { Sql } from '../../db/database';
import { readActiveSession } from '../../db/sessionReadRepo';
import { updateSession } from '../../db/sessionRepo';
import { UserError } from '../errors';

// Nothing here asks for a subscription: a session that was begun with one can always be finished.

/** One transaction on the session in progress. */
export function changeActiveSession<Result>(
  account: Account,
  change: (sql: Sql, session: Session) => Promise<Result>,
): Promise<Result> {
  return account.db.write(async (sql) => {
    const session = await readActiveSession(sql);
    if (!session) throw new UserError('This workout has already ended.');
    return change(sql, session);
  });
}

export function changeActiveExercise<Result>(
  account: Account,
  sessionExerciseId: number,
  change: (sql: Sql, exercise: SessionExercise, session: Session) => Promise<Result>,
): Promise<Result> {
  return changeActiveSession(account, (sql, session) =>
    change(sql, exerciseIn(session, sessionExerciseId), session),
  );
}

export async function restartIfIdle(sql: Sql, session: Session, now: Instant): Promise<void> {
  if (shouldRestart(session, now)) await updateSession(sql, { ...session, ...sessionStartAt(now) });
}

export function exerciseIn(session: Session, sessionExerciseId: number): SessionExercise {
  const exercise = session.exercises.find(({ id }) => id === sessionExerciseId);
  if (!exercise) throw new UserError('That exercise is no longer in this workout.');
  return exercise;
}

export const idsOf = (rows: readonly { id: number }[]): number[] => rows.map(({ id }) => id);

export function checkedNote(note: string): string {
  if (note.length > TEXT_LIMITS.note) {
    throw new UserError(`Keep a note to ${TEXT_LIMITS.note} characters.`);
  }
  return note;
}

export function checkedName(typed: string): string {
  const name = typed.trim();
  if (name === '' || name.length > TEXT_LIMITS.name) {
    throw new UserError(`Give the workout a name of 1 to ${TEXT_LIMITS.name} characters.`);
  }
  return name;
}
