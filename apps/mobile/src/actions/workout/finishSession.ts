import {
  RECORD_KINDS,
  SECOND,
  isWarmUpOrStretch,
  sessionEndAt,
  tickedOnly,
  workOf,
  type NewRecord,
  type SessionKind,
} from '@tokkun/rules';
import difference from 'lodash/difference';
import sortBy from 'lodash/sortBy';

import type { Account } from '../../account/account';
import { deleteSessionExercises } from '../../db/sessionExerciseRepo';
import { readActiveSession } from '../../db/sessionReadRepo';
import { updateSession, type SessionTotals } from '../../db/sessionRepo';
import { deleteSets } from '../../db/setRepo';
import { UserError } from '../errors';
import { creditSession, type GameOutcome } from '../game/creditSession';
import { idsOf } from './activeSession';
import { deriveFromSessions, totalsOf } from './history';

/** All that Results shows, as plain JSON. */
export interface SessionResult extends SessionTotals {
  sessionId: number;
  kind: SessionKind;
  name: string;
  durationSeconds: number;
  /** In the order of the session's exercises, with a plan's warm-up and stretches last. */
  records: NewRecord[];
  game: GameOutcome;
}

/** Keeps the ticked sets and drops the rest. Null when no session is running, as on a second tap. */
export function finishSession(account: Account): Promise<SessionResult | null> {
  return account.db.write(async (sql) => {
    const session = await readActiveSession(sql);
    if (!session) return null;
    const exercises = tickedOnly(session.exercises);
    if (exercises.length === 0) throw new UserError('Tick at least one set to finish.');

    const unticked = session.exercises.flatMap(({ sets }) => sets.filter((set) => !set.done));
    await deleteSets(sql, idsOf(unticked));
    await deleteSessionExercises(sql, difference(idsOf(session.exercises), idsOf(exercises)));
    const endedAt = sessionEndAt(session, account.now());
    const totals = totalsOf(exercises);
    await updateSession(sql, { ...session, ...totals, status: 'finished', endedAt, rest: null });
    const records = await deriveFromSessions(sql, [{ ...session, exercises }]);

    const recordOrder = sortBy(exercises, ({ target }) => isWarmUpOrStretch(target));
    const { id: sessionId, kind, name } = session;
    return {
      sessionId,
      kind,
      name,
      ...totals,
      durationSeconds: Math.round((endedAt - session.startedAt) / SECOND),
      records: sortBy(
        records,
        (record) => recordOrder.findIndex(({ exerciseId }) => exerciseId === record.exerciseId),
        (record) => RECORD_KINDS.indexOf(record.kind),
      ),
      game: await creditSession(sql, account, {
        session,
        work: workOf(exercises),
        finishedOn: account.today(),
      }),
    };
  });
}
