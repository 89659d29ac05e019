import { RECORD_KINDS, SECOND, canEarnTrophies, isWarmUpOrStretch, workOf } from '@tokkun/rules';
import type { LocalDate, NewRecord, SessionKind } from '@tokkun/rules';
import sortBy from 'lodash/sortBy';

import type { Account } from '../../account/account';
import type { Sql } from '../../db/database';
import type { NewSession, SessionTotals } from '../../db/sessionRepo';
import type { PerformedRoutine } from '../../queries/routines/readRoutineUpdate';
import { creditSession, type GameOutcome } from '../game/creditSession';
import { deriveFromSessions, totalsOf } from './history';

/** All that Results shows, as plain JSON. */
export interface SessionResult extends SessionTotals {
  sessionId: number;
  kind: SessionKind;
  name: string;
  day: LocalDate;
  durationSeconds: number;
  /** In the order of the session's exercises, with a plan's warm-up and stretches last. */
  records: NewRecord[];
  game: GameOutcome;
  /** Set for a routine that was started as planned, and finished in the logger. */
  performedRoutine?: PerformedRoutine;
}

/** Counts a session that was just stored as finished, for the records and the game. */
export async function scoreSession(
  sql: Sql,
  account: Account,
  session: NewSession & { id: number },
  finishedOn: LocalDate | null,
): Promise<SessionResult> {
  const { id: sessionId, kind, name, day, startedAt, endedAt, exercises } = session;
  const storedRecords = await deriveFromSessions(sql, [session]);
  const records = canEarnTrophies(session) ? storedRecords : [];
  const recordOrder = sortBy(exercises, ({ target = null }) => isWarmUpOrStretch(target));
  const beatsRecord = records.some(({ previous }) => previous !== null);
  return {
    sessionId,
    kind,
    name,
    day,
    ...totalsOf(exercises),
    durationSeconds: Math.round(((endedAt ?? startedAt) - startedAt) / SECOND),
    records: sortBy(
      records,
      (record) => recordOrder.findIndex(({ exerciseId }) => exerciseId === record.exerciseId),
      (record) => RECORD_KINDS.indexOf(record.kind),
    ),
    game: await creditSession(sql, account, {
      session,
      work: workOf(exercises),
      finishedOn,
      beatsRecord,
    }),
  };
}
