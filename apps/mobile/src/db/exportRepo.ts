import type { LoggedExercise, Session, SessionHead } from '@tokkun/rules';
import groupBy from 'lodash/groupBy';

import type { Sql } from './database';
import { defineTable } from './defineTable';
import { column } from './fields';
import { IN_LIST, selectRows } from './rows';
import { readSessions } from './sessionReadRepo';
import { sessionsTable, setsTable, type SetRow } from './tables';

export interface LoggedSession extends SessionHead {
  exercises: LoggedExercise[];
}

const loggedExercisesTable = defineTable<
  Omit<LoggedExercise, 'sets'> & { id: number; sessionId: number }
>('session_exercises', {
  id: column('id'),
  sessionId: column('session_id'),
  exerciseId: column('exercise_id'),
  stat: column('stat'),
  logging: column('logging'),
  note: column('note'),
  superset: column('superset'),
});

const loggedSetsTable = defineTable<Pick<SetRow, 'sessionExerciseId' | 'values'>>('sets', {
  sessionExerciseId: setsTable.fields.sessionExerciseId,
  values: setsTable.fields.values,
});

const OLDEST_FIRST = 'ORDER BY started_at, id';

export async function readFinishedSessionIds(sql: Sql): Promise<number[]> {
  const rows = await sql.all<{ id: number }>(
    `SELECT id FROM sessions WHERE status = 'finished' ${OLDEST_FIRST}`,
  );
  return rows.map(({ id }) => id);
}

/** Only what was logged. In bulk, targets, advice and tick times are much of the cost. */
export async function readLoggedSessions(
  sql: Sql,
  ids: readonly number[],
): Promise<LoggedSession[]> {
  const idList = JSON.stringify(ids);
  const sessions = await selectRows(
    sql,
    sessionsTable,
    `WHERE id ${IN_LIST} ${OLDEST_FIRST}`,
    idList,
  );
  const exercises = await selectRows(
    sql,
    loggedExercisesTable,
    `WHERE session_id ${IN_LIST} ORDER BY session_id, position, id`,
    idList,
  );
  const sets = await selectRows(
    sql,
    loggedSetsTable,
    `WHERE session_exercise_id ${IN_LIST} ORDER BY session_exercise_id, position`,
    JSON.stringify(exercises.map(({ id }) => id)),
  );
  const exercisesBySession = groupBy(exercises, (row) => row.sessionId);
  const setsByExercise = groupBy(sets, (row) => row.sessionExerciseId);
  return sessions.map(({ id, head }) => ({
    id,
    ...head,
    exercises: (exercisesBySession[id] ?? []).map((exercise) => ({
      sets: (setsByExercise[exercise.id] ?? []).map(({ values }) => ({ done: true, ...values })),
      ...exercise,
    })),
  }));
}

export function readWholeSessions(sql: Sql, ids: readonly number[]): Promise<Session[]> {
  return readSessions(sql, `WHERE id ${IN_LIST} ${OLDEST_FIRST}`, JSON.stringify(ids));
}
