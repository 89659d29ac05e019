import { getOpenCreditDate, isBeforeFirstDay } from '@tokkun/rules';

import type { Account } from '../../account/account';
import type { NewExercise } from '../../db/sessionExerciseRepo';
import { insertSessions, type NewSession } from '../../db/sessionRepo';
import { readSessionStakes, type SessionStakes } from '../../queries/game/readSessionStakes';
import { requireSubscription } from '../errors';
import { insertFinishedSessions, totalsOf } from './history';
import { FREE_WORKOUT_NAME, prepareRoutine } from './prepareRoutine';
import { validateContent, validateDuration, validateStart } from './sessionInput';
import type { SessionContent, SessionTiming } from './sessionInput';
import { scoreSession, type SessionResult } from './sessionResult';

interface PastWorkoutInput extends SessionContent {
  routineId: string | null;
  timing: SessionTiming;
  durationMinutes: number;
}

interface PastWorkoutOutline {
  name: string;
  exercises: NewExercise[];
  stakes: SessionStakes;
}

/** What the form for a past workout starts with. It writes nothing. */
export function preparePastWorkout(
  account: Account,
  routineId: string | null,
): Promise<PastWorkoutOutline> {
  return account.db.read(async (sql) => ({
    name: FREE_WORKOUT_NAME,
    exercises: [],
    ...(routineId !== null && (await prepareRoutine(sql, account, { routineId }))),
    stakes: await readSessionStakes(sql, account.today(), null),
  }));
}

/** Returns null for a date before the first subscription, where it counts like an import. */
export function logPastWorkout(
  account: Account,
  input: PastWorkoutInput,
): Promise<SessionResult | null> {
  return account.db.write(async (sql) => {
    requireSubscription(account);
    const today = account.today();
    const start = validateStart(input.timing, account.now());
    const content = validateContent(account, input);
    const newSession: NewSession = {
      ...start,
      ...content,
      ...totalsOf(content.exercises),
      status: 'finished',
      kind: input.routineId === null ? 'free' : 'planned',
      endedAt: start.startedAt + validateDuration(input.durationMinutes),
      routineId: input.routineId,
      scheduledDay: null,
      isAdapted: false,
      missionId: null,
    };

    if (isBeforeFirstDay(await readSessionStakes(sql, today, null), start.day)) {
      await insertFinishedSessions(sql, [newSession]);
      return null;
    }
    const [session] = await insertSessions(sql, [newSession]);
    if (!session) throw new Error('insertSessions returned no session');
    return scoreSession(sql, account, session, getOpenCreditDate(start.day, today));
  });
}
