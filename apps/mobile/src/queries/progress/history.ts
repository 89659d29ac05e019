import {
  canEarnTrophies,
  filterTrophies,
  type LocalDate,
  type PersonalRecord,
  type Session,
} from '@tokkun/rules';

import type { Account } from '../../account/account';
import { isSessionAfterVictory } from '../../db/fightRepo';
import {
  readPastWorkout,
  readWorkoutsBefore,
  readWorkoutsOn,
  type PastWorkout,
} from '../../db/historyRepo';
import { readRecordsOf } from '../../db/recordRepo';
import { readFinishedSession } from '../../db/sessionReadRepo';
import { readSessionStakes, type SessionStakes } from '../game/readSessionStakes';
import { sortByKind } from './records';

const WORKOUTS_PER_PAGE = 30;

export function readHistoryPage(
  account: Account,
  last: PastWorkout | null,
): Promise<PastWorkout[]> {
  return account.db.read((sql) => readWorkoutsBefore(sql, last, WORKOUTS_PER_PAGE));
}

export function readDay(account: Account, day: LocalDate): Promise<PastWorkout[]> {
  return account.db.read((sql) => readWorkoutsOn(sql, day));
}

export interface SessionDetail extends Session, PastWorkout {
  /** Those of today's records that it holds. */
  records: PersonalRecord[];
  stakes: SessionStakes;
  isAfterVictory: boolean;
}

/** Null once the workout has been deleted. */
export function readSessionDetail(
  account: Account,
  sessionId: number,
): Promise<SessionDetail | null> {
  return account.db.read(async (sql) => {
    const session = await readFinishedSession(sql, sessionId);
    const totals = await readPastWorkout(sql, sessionId);
    if (!session || !totals) return null;
    const exerciseIds = session.exercises.map(({ exerciseId }) => exerciseId);
    const records = canEarnTrophies(session) ? await readRecordsOf(sql, exerciseIds) : [];
    return {
      ...session,
      ...totals,
      records: filterTrophies(
        sortByKind(records).filter((record) => record.sessionId === sessionId),
        session.exercises,
      ),
      isAfterVictory: await isSessionAfterVictory(sql, sessionId),
      stakes: await readSessionStakes(sql, account.today(), sessionId),
    };
  });
}
