import type { Instant, Session, SessionExercise, SessionHead } from '@tokkun/rules';
import max from 'lodash/max';

import type { SqlValue } from '../services/sqlite';
import type { Sql } from './database';
import { SET_COLUMNS, setOfRow, type SetRow } from './setRepo';

const HEAD = `'id', sessions.id, 'status', status, 'kind', kind, 'name', name, 'note', sessions.note,
  'startedAt', started_at, 'endedAt', ended_at, 'day', day, 'startTime', start_time,
  'planWeekday', plan_weekday, 'missionId', mission_id,
  'rest', json(iif(rest_ends_at IS NULL, NULL,
    json_object('endsAt', rest_ends_at, 'seconds', sessions.rest_seconds, 'timedSetId', timed_set_id)))`;

const ENTRY = `'id', entry.id, 'exerciseId', exercise_id, 'stat', stat, 'logging', logging,
  'note', entry.note, 'superset', superset, 'restSeconds', entry.rest_seconds,
  'target', json(target), 'advice', json(advice)`;

type SessionRow = { head: string; entryId: number | null; entry: string } & (
  SetRow | { setId: null; tickedAt: null }
);

/** One statement. Sets come as columns, since SQLite's JSON would round their weights. */
async function readWhere(sql: Sql, where: string, ...params: SqlValue[]): Promise<Session | null> {
  const rows = await sql.all<SessionRow>(
    `SELECT json_object(${HEAD}) AS head, entry.id AS entryId, json_object(${ENTRY}) AS entry,
       ${SET_COLUMNS}
     FROM sessions
     LEFT JOIN session_exercises entry ON entry.session_id = sessions.id
     LEFT JOIN sets ON sets.session_exercise_id = entry.id
     WHERE ${where} ORDER BY entry.position, entry.id, sets.position`,
    ...params,
  );
  if (!rows[0]) return null;
  const exercises = new Map<number, SessionExercise>();
  for (const row of rows) {
    if (row.entryId === null) continue;
    const exercise = exercises.get(row.entryId) ?? { ...JSON.parse(row.entry), sets: [] };
    exercises.set(row.entryId, exercise);
    if (row.setId !== null) exercise.sets.push(setOfRow(row));
  }
  const lastTickAt: Instant | null = max(rows.map((row) => row.tickedAt)) ?? null;
  return { ...JSON.parse(rows[0].head), lastTickAt, exercises: [...exercises.values()] };
}

export function readActiveSession(sql: Sql): Promise<Session | null> {
  return readWhere(sql, "status = 'active'");
}

export function readFinishedSession(sql: Sql, sessionId: number): Promise<Session | null> {
  return readWhere(sql, "sessions.id = ? AND status = 'finished'", sessionId);
}

export interface ActiveSummary extends SessionHead, Pick<Session, 'rest'> {
  tickedSets: number;
  totalSets: number;
}

export async function readActiveSummary(sql: Sql): Promise<ActiveSummary | null> {
  const count = (counted: string): string =>
    `(SELECT count(${counted}) FROM session_exercises entry
      JOIN sets ON sets.session_exercise_id = entry.id WHERE entry.session_id = sessions.id)`;
  const row = await sql.get<{ summary: string }>(
    `SELECT json_object(${HEAD}, 'tickedSets', ${count('ticked_at')}, 'totalSets', ${count('*')})
       AS summary
     FROM sessions WHERE status = 'active'`,
  );
  return row && JSON.parse(row.summary);
}
