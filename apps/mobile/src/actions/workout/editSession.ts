import { workOf } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { deleteSummaries } from '../../db/exerciseSummaryRepo';
import { deleteSessionExercises, insertSessionExercises } from '../../db/sessionExerciseRepo';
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

    await updateSession(sql, { ...session, ...totalsOf(session.exercises) });
    await deleteSessionExercises(sql, idsOf(stored.exercises));
    await insertSessionExercises(sql, [session]);
    await deriveFromSessions(sql, [session], await deleteSummaries(sql, [sessionId]));
    const change = { session: stored, work: workOf(session.exercises) };
    if (session.day === stored.day) await reviseSession(sql, account, change);
    else if (stored.kind !== 'imported') await redateSession(sql, account, change, session.day);
  });
}

/** Does nothing if the session is gone already. */
export function deleteSession(account: Account, sessionId: number): Promise<void> {
  return account.db.write(async (sql) => {
    requireUnlocked(account);
    const session = await readFinishedSession(sql, sessionId);
    if (!session) return;
    await reviseSession(sql, account, { session, work: null });
    await deleteFinishedSessions(sql, [sessionId]);
  });
}
