import type { Session, SessionHead } from '@tokkun/rules';
import groupBy from 'lodash/groupBy';

import type { SqlValue } from '../services/sqlite';
import type { Sql } from './database';
import type { RawRow } from './defineTable';
import { IN_LIST, selectRows } from './rows';
import { toSessionSet } from './setRepo';
import { sessionExercisesTable, sessionsTable, setsTable } from './tables';

const serializeIds = (rows: readonly { id: number }[]): string =>
  JSON.stringify(rows.map(({ id }) => id));

/** Reads the sessions that `clauses` select, with their exercises and sets, in three statements. */
export async function readSessions(
  sql: Sql,
  clauses: string,
  ...params: SqlValue[]
): Promise<Session[]> {
  const sessionRows = await selectRows(sql, sessionsTable, clauses, ...params);
  if (sessionRows.length === 0) return [];
  const exerciseRows = await selectRows(
    sql,
    sessionExercisesTable,
    `WHERE session_id ${IN_LIST} ORDER BY session_id, position, id`,
    serializeIds(sessionRows),
  );
  const setRows = await selectRows(
    sql,
    setsTable,
    `WHERE session_exercise_id ${IN_LIST} ORDER BY session_exercise_id, position`,
    serializeIds(exerciseRows),
  );
  const exercisesBySession = groupBy(exerciseRows, (row) => row.sessionId);
  const setsByExercise = groupBy(setRows, (row) => row.sessionExerciseId);

  return sessionRows.map(({ id, head, rest }) => {
    const entries = exercisesBySession[id] ?? [];
    const sessionSets = entries.flatMap((entry) => setsByExercise[entry.id] ?? []);
    return {
      id,
      ...head,
      rest,
      ticks: sessionSets.flatMap(({ id: setId, tickedAt, values }) =>
        tickedAt === null ? [] : { setId, tickedAt, seconds: values.seconds },
      ),
      skips: sessionSets.flatMap(({ id: setId, skippedAt }) =>
        skippedAt === null ? [] : { setId, skippedAt },
      ),
      exercises: entries.map((entry) => ({
        id: entry.id,
        ...entry.exercise,
        sets: (setsByExercise[entry.id] ?? []).map(toSessionSet),
      })),
    };
  });
}

export async function readActiveSession(sql: Sql): Promise<Session | null> {
  const [session] = await readSessions(sql, "WHERE status = 'active'");
  return session ?? null;
}

export async function readFinishedSession(sql: Sql, sessionId: number): Promise<Session | null> {
  const [session] = await readSessions(sql, "WHERE id = ? AND status = 'finished'", sessionId);
  return session ?? null;
}

export interface ActiveSummary extends SessionHead, Pick<Session, 'rest'> {
  tickedSets: number;
  totalSets: number;
}

export async function readActiveSummary(sql: Sql): Promise<ActiveSummary | null> {
  const sessionSets = `FROM session_exercises entry
    JOIN sets ON sets.session_exercise_id = entry.id WHERE entry.session_id = sessions.id`;
  const row = await sql.get<RawRow & { tickedSets: number; totalSets: number }>(
    `SELECT ${sessionsTable.columns}, (SELECT count(ticked_at) ${sessionSets}) AS tickedSets,
       (SELECT count(*) ${sessionSets}) AS totalSets
     FROM sessions WHERE status = 'active'`,
  );
  if (!row) return null;
  const { id, head, rest } = sessionsTable.decode(row);
  return { id, ...head, rest, tickedSets: row.tickedSets, totalSets: row.totalSets };
}
