import {
  getPreviousSets,
  type LoggedSet,
  type RecordValues,
  type Rest,
  type Session,
  type SessionExercise,
} from '@tokkun/rules';

import type { Account } from '../../account/account';
import { readPerformances } from '../../db/exerciseSummaryRepo';
import { readRecordsOf } from '../../db/recordRepo';
import { readActiveSession } from '../../db/sessionReadRepo';

export interface LoggerExercise extends SessionExercise {
  /** Last time's sets. */
  previous: LoggedSet[];
  /** The records to beat. */
  records: RecordValues;
}

export interface LoggerSession extends Session {
  exercises: LoggerExercise[];
}

/** Hides a countdown whose set has been removed. It resumes if the removal is undone. */
function getRunningTimer({ rest, exercises }: Session): Rest | null {
  if (!rest?.timedSetId) return rest;
  return exercises.some(({ sets }) => sets.some(({ id }) => id === rest.timedSetId)) ? rest : null;
}

/** The session in progress, or null when there is none. */
export function readLogger(account: Account): Promise<LoggerSession | null> {
  return account.db.read(async (sql) => {
    const session = await readActiveSession(sql);
    if (!session) return null;
    const ids = session.exercises.map(({ exerciseId }) => exerciseId);
    const histories = await readPerformances(sql, ids, account.now());
    const records = await readRecordsOf(sql, ids);
    const exercises = session.exercises.map((exercise) => {
      const history = histories.get(exercise.exerciseId) ?? [];
      const own = records.filter(({ exerciseId }) => exerciseId === exercise.exerciseId);
      return {
        ...exercise,
        previous: getPreviousSets(history, exercise.target, exercise.logging),
        records: Object.fromEntries(own.map(({ kind, value }) => [kind, value])),
      };
    });
    return { ...session, exercises, rest: getRunningTimer(session) };
  });
}
