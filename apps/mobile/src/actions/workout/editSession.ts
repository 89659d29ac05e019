import { workOf, type Session } from '@tokkun/rules';

import type { Account } from '../../account/account';
import type { Sql } from '../../db/database';
import { deleteSummaries } from '../../db/exerciseSummaryRepo';
import { recordDeletion, recordVersion } from '../../db/fingerprintRepo';
import {
  deleteSessionExercises,
  insertSessionExercises,
  type NewExercise,
} from '../../db/sessionExerciseRepo';
import { readFinishedSession } from '../../db/sessionReadRepo';
import { updateSession } from '../../db/sessionRepo';
import { requireUnlocked, UserError } from '../errors';
import { redateSession } from '../game/redateSession';
import { reviseSession } from '../game/reviseSession';
import { idsOf } from './activeSession';
import { deleteFinishedSessions, deriveFromSessions, totalsOf } from './history';
import { validateContent, validateDuration, validateStart } from './sessionInput';
import type { SessionContent, SessionTiming } from './sessionInput';

/** The start and the duration stay as they are if omitted. */
export interface SessionEdit extends SessionContent {
  sessionId: number;
  timing?: SessionTiming;
  durationMinutes?: number;
}

interface Replacement {
  stored: Session;
  session: Omit<Session, 'exercises'> & { exercises: NewExercise[] };
}

/** Stores each new `session` and recomputes all that came of it, inside the caller's transaction. */
export async function replaceFinishedSessions(
  sql: Sql,
  account: Account,
  replacements: readonly Replacement[],
): Promise<void> {
  const sessions = replacements.map(({ session }) => session);
  for (const session of sessions) {
    await updateSession(sql, { ...session, ...totalsOf(session.exercises) });
  }
  await deleteSessionExercises(sql, idsOf(replacements.flatMap(({ stored }) => stored.exercises)));
  await insertSessionExercises(sql, sessions);
  await deriveFromSessions(sql, sessions, await deleteSummaries(sql, idsOf(sessions)));
  for (const { stored, session } of replacements) {
    if (stored.kind === 'imported') continue;
    const change = { session: stored, work: workOf(session.exercises) };
    if (session.day === stored.day) await reviseSession(sql, account, change);
    else await redateSession(sql, account, change, session.day);
  }
}

/** Replaces what a finished session holds, and recomputes all that came of it. */
export function editSession(account: Account, edit: SessionEdit): Promise<void> {
  const { sessionId, timing, durationMinutes } = edit;
  return account.db.write(async (sql) => {
    requireUnlocked(account);
    const stored = await readFinishedSession(sql, sessionId);
    if (!stored) throw new UserError('That workout is no longer in your history.');
    const start = timing ? validateStart(timing, account.now()) : stored;
    const storedDuration = stored.endedAt === null ? null : stored.endedAt - stored.startedAt;
    const duration =
      durationMinutes === undefined ? storedDuration : validateDuration(durationMinutes);
    const session = {
      ...stored,
      ...start,
      ...validateContent(account, edit, stored.exercises),
      endedAt: duration === null ? null : start.startedAt + duration,
    };

    await recordVersion(sql, stored);
    await replaceFinishedSessions(sql, account, [{ stored, session }]);
  });
}

/** Does nothing if the session is gone already. */
export function deleteSession(account: Account, sessionId: number): Promise<void> {
  return account.db.write(async (sql) => {
    requireUnlocked(account);
    const session = await readFinishedSession(sql, sessionId);
    if (!session) return;
    await reviseSession(sql, account, { session, work: null });
    await recordDeletion(sql, session);
    await deleteFinishedSessions(sql, [sessionId]);
  });
}
