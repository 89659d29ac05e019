import { mondayOf, type Rest, type SessionHead } from '@tokkun/rules';

import type { Sql } from './database';
import { insertRows } from './insertRows';
import { withNewIds } from './rowOrder';
import { insertSessionExercises, type NewExercise } from './sessionExerciseRepo';

export interface SessionTotals {
  setCount: number;
  volumeKg: number;
}

export interface NewSession extends Omit<SessionHead, 'id'>, Partial<SessionTotals> {
  importId?: number;
  importKey?: string;
  exercises: readonly NewExercise[];
}

/** Inserts sessions with their exercises and sets, and gives them back with their ids. */
export async function insertSessions(
  sql: Sql,
  newSessions: readonly NewSession[],
): Promise<(NewSession & { id: number })[]> {
  const sessions = await withNewIds(sql, 'sessions', newSessions);
  await insertRows(sql, 'sessions', sessions, {
    id: (session) => session.id,
    status: (session) => session.status,
    kind: (session) => session.kind,
    name: (session) => session.name,
    note: (session) => session.note,
    started_at: (session) => session.startedAt,
    ended_at: (session) => session.endedAt,
    day: (session) => session.day,
    start_time: (session) => session.startTime,
    week: (session) => mondayOf(session.day),
    plan_weekday: (session) => session.planWeekday,
    mission_id: (session) => session.missionId,
    import_id: (session) => session.importId ?? null,
    import_key: (session) => session.importKey ?? null,
    set_count: (session) => session.setCount ?? 0,
    volume_kg: (session) => session.volumeKg ?? 0,
  });
  await insertSessionExercises(sql, sessions);
  return sessions;
}

export function updateSession(
  sql: Sql,
  session: SessionHead & Partial<SessionTotals> & { rest: Rest | null },
): Promise<void> {
  return sql.run(
    `UPDATE sessions SET status = ?, name = ?, note = ?, started_at = ?, ended_at = ?, day = ?,
       start_time = ?, week = ?, rest_ends_at = ?, rest_seconds = ?, timed_set_id = ?,
       set_count = ?, volume_kg = ?
     WHERE id = ?`,
    session.status,
    session.name,
    session.note,
    session.startedAt,
    session.endedAt,
    session.day,
    session.startTime,
    mondayOf(session.day),
    session.rest?.endsAt ?? null,
    session.rest?.seconds ?? null,
    session.rest?.timedSetId ?? null,
    session.setCount ?? 0,
    session.volumeKg ?? 0,
    session.id,
  );
}

export function saveRest(sql: Sql, rest: Rest | null): Promise<void> {
  return sql.run(
    "UPDATE sessions SET rest_ends_at = ?, rest_seconds = ?, timed_set_id = ? WHERE status = 'active'",
    rest?.endsAt ?? null,
    rest?.seconds ?? null,
    rest?.timedSetId ?? null,
  );
}

export function deleteActiveSession(sql: Sql): Promise<void> {
  return sql.run("DELETE FROM sessions WHERE status = 'active'");
}

/** Their exercises, sets, summaries and records go with them. */
export function deleteSessionRows(sql: Sql, ids: readonly number[]): Promise<void> {
  return sql.run(
    'DELETE FROM sessions WHERE id IN (SELECT value FROM json_each(?))',
    JSON.stringify(ids),
  );
}
