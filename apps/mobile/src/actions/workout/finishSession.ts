import {
  calculateSessionTimes,
  findAutoFinishTime,
  findSetFault,
  inferItems,
  restSecondsLeft,
  tickedOnly,
} from '@tokkun/rules';
import type { Session, SetTick } from '@tokkun/rules';
import difference from 'lodash/difference';

import type { Account } from '../../account/account';
import type { Sql } from '../../db/database';
import { deleteSessionExercises } from '../../db/sessionExerciseRepo';
import { readActiveSession } from '../../db/sessionReadRepo';
import { updateSession } from '../../db/sessionRepo';
import { deleteSets, saveTick } from '../../db/setRepo';
import { UserError } from '../errors';
import { idsOf } from './activeSession';
import { totalsOf } from './history';
import { scoreSession, type SessionResult } from './sessionResult';

/** The tick that is owed to a countdown which ran out while the logger was not open. */
function findCountdownTick(
  account: Account,
  { rest, exercises }: Session,
): (SetTick & { setId: number }) | null {
  if (!rest || restSecondsLeft(rest, account.now()) > 0) return null;
  const { unit } = account.settings.getState();
  const [set] = exercises.flatMap(({ sets, logging }) =>
    sets.filter((other) => other.id === rest.timedSetId && !findSetFault(other, logging, unit)),
  );
  return set && !set.done ? { setId: set.id, tickedAt: rest.endsAt, seconds: set.seconds } : null;
}

async function finishActiveSession(sql: Sql, account: Account): Promise<SessionResult | null> {
  const session = await readActiveSession(sql);
  if (!session) return null;
  const countdownTick = findCountdownTick(account, session);
  if (countdownTick) {
    await saveTick(sql, countdownTick.setId, countdownTick.tickedAt);
    return finishActiveSession(sql, account);
  }
  const exercises = tickedOnly(session.exercises);
  if (exercises.length === 0) throw new UserError('Tick at least one set to finish.');

  const unticked = session.exercises.flatMap(({ sets }) => sets.filter((set) => !set.done));
  await deleteSets(sql, idsOf(unticked));
  await deleteSessionExercises(sql, difference(idsOf(session.exercises), idsOf(exercises)));
  const autoFinish = findAutoFinishTime(session, account.now());
  const finished: Session = {
    ...session,
    ...calculateSessionTimes(session, autoFinish?.finishedAt ?? account.now()),
    status: 'finished',
    rest: null,
    exercises,
  };
  await updateSession(sql, { ...finished, ...totalsOf(exercises) });
  const result = await scoreSession(
    sql,
    account,
    finished,
    autoFinish?.finishedOn ?? account.today(),
  );
  const { routineId, isAdapted } = session;
  if (routineId === null || isAdapted) return result;
  const items = inferItems(session, account.catalog.getState().exercise);
  return { ...result, performedRoutine: { routineId, day: finished.day, items } };
}

/** Keeps the ticked sets and drops the rest. Null when no session is running, as on a second tap. */
export function finishSession(account: Account): Promise<SessionResult | null> {
  return account.db.write((sql) => finishActiveSession(sql, account));
}

/** Finishes the active session if the user has left it since an earlier date. Null otherwise. */
export async function finishIfIdle(sql: Sql, account: Account): Promise<SessionResult | null> {
  const session = await readActiveSession(sql);
  if (!session) return null;
  const ticks = session.ticks.concat(findCountdownTick(account, session) ?? []);
  const isIdle = findAutoFinishTime({ ...session, ticks }, account.now()) !== null;
  return isIdle ? finishActiveSession(sql, account) : null;
}

/** `finishIfIdle` as a transaction of its own. */
export function finishIdleSession(account: Account): Promise<SessionResult | null> {
  return account.db.write((sql) => finishIfIdle(sql, account));
}
