import type { Equipment } from '@tokkun/contract';
import {
  mondayOf,
  type DateRange,
  type LocalDate,
  type Rest,
  type SessionHead,
} from '@tokkun/rules';

import type { Sql } from './database';
import { withNewIds } from './rowOrder';
import { deleteRowsById, insertRows, updateRows } from './rows';
import { insertSessionExercises, type NewExercise } from './sessionExerciseRepo';
import { sessionsTable, type SessionRow } from './tables';

export type SessionTotals = Pick<SessionRow, 'setCount' | 'volumeKg'>;

export interface NewSession extends Omit<SessionHead, 'id'>, Partial<SessionTotals> {
  equipment?: Equipment[];
  importId?: number;
  exercises: readonly NewExercise[];
}

function toSessionFields(
  session: SessionRow['head'] & Partial<SessionTotals>,
): Pick<SessionRow, 'head' | 'week' | keyof SessionTotals> {
  const { day, setCount = 0, volumeKg = 0 } = session;
  return { head: session, week: mondayOf(day), setCount, volumeKg };
}

/** Inserts sessions with their exercises and sets, and gives them back with their ids. */
export async function insertSessions(
  sql: Sql,
  newSessions: readonly NewSession[],
): Promise<(NewSession & { id: number })[]> {
  const sessions = await withNewIds(sql, 'sessions', newSessions);
  const rows = sessions.map((session) => ({
    id: session.id,
    equipment: session.equipment ?? null,
    importId: session.importId ?? null,
    ...toSessionFields(session),
  }));
  await insertRows(sql, sessionsTable, rows);
  await insertSessionExercises(sql, sessions);
  return sessions;
}

export function updateSession(
  sql: Sql,
  session: SessionHead & Partial<SessionTotals> & { rest: Rest | null },
): Promise<void> {
  const changes = { ...toSessionFields(session), rest: session.rest };
  return updateRows(sql, sessionsTable, changes, 'id = ?', session.id);
}

export function saveScheduledDay(
  sql: Sql,
  sessionId: number,
  scheduledDay: LocalDate | null,
): Promise<void> {
  return sql.run('UPDATE sessions SET scheduled_day = ? WHERE id = ?', scheduledDay, sessionId);
}

/** Updates the sessions in `range` that fulfil the workout of `from`. */
export function moveScheduledDay(
  sql: Sql,
  { from, to }: { from: LocalDate; to: LocalDate },
  range: DateRange,
): Promise<void> {
  return sql.run(
    `UPDATE sessions SET scheduled_day = ?
     WHERE scheduled_day = ? AND status = 'finished' AND day BETWEEN ? AND ?`,
    to,
    from,
    ...range,
  );
}

export function saveRest(sql: Sql, rest: Rest | null): Promise<void> {
  return updateRows(sql, sessionsTable, { rest }, "status = 'active'");
}

/** Leaves a countdown running. */
export function clearRest(sql: Sql): Promise<void> {
  return updateRows(
    sql,
    sessionsTable,
    { rest: null },
    "status = 'active' AND timed_set_id IS NULL",
  );
}

export function deleteActiveSession(sql: Sql): Promise<void> {
  return sql.run("DELETE FROM sessions WHERE status = 'active'");
}

/** Their exercises, sets, summaries and records go with them. */
export function deleteSessionRows(sql: Sql, ids: readonly number[]): Promise<void> {
  return deleteRowsById(sql, sessionsTable, ids);
}
