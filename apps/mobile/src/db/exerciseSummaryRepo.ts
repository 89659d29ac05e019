import {
  PERFORMANCES_COMPARED,
  RECENT_WORKOUT_COUNT,
  isSameRange,
  type ExerciseSummary,
  type Instant,
  type LocalDate,
  type Performance,
  type SessionHead,
} from '@tokkun/rules';

import type { Sql } from './database';
import type { RawRow } from './defineTable';
import { parseStoredJson } from './parseStoredJson';
import { IN_LIST, insertRows } from './rows';
import { decodeSet } from './setRepo';
import { exerciseSummariesTable, setsTable } from './tables';

export type SummarizedSession = Pick<SessionHead, 'id' | 'kind' | 'startedAt' | 'day'>;

export function insertSummaries(
  sql: Sql,
  summaries: readonly { session: SummarizedSession; summary: ExerciseSummary }[],
): Promise<void> {
  const rows = summaries.map(({ session, summary }) => ({
    sessionId: session.id,
    startedAt: session.startedAt,
    day: session.day,
    inMission: session.kind === 'mission',
    summary,
  }));
  return insertRows(sql, exerciseSummariesTable, rows);
}

/** A summary that was inserted or deleted. */
export interface SummaryChange {
  exerciseId: string;
  day: LocalDate;
}

export function deleteSummaries(sql: Sql, sessionIds: readonly number[]): Promise<SummaryChange[]> {
  return sql.all(
    `DELETE FROM exercise_summaries WHERE session_id ${IN_LIST}
     RETURNING exercise_id AS exerciseId, day`,
    JSON.stringify(sessionIds),
  );
}

type PerformanceRow = RawRow & {
  exerciseId: string;
  sessionId: number;
  entryId: number;
  day: LocalDate;
  target: string | null;
  askedSets: string | null;
};

type SessionPerformance = Performance & { sessionId: number };

/** Two entries of an exercise in one session are one performance, unless their ranges differ. */
function findOrAddPerformance(history: SessionPerformance[], row: PerformanceRow): Performance {
  const { sessionId, day } = row;
  const target: Performance['target'] = parseStoredJson(String(row.target));
  const existing = history.find(
    (other) =>
      other.sessionId === sessionId &&
      (!target || !other.target || isSameRange(target, other.target)),
  );
  const performance = existing ?? { sessionId, day, target, askedSets: null, sets: [] };
  performance.target ??= target;
  performance.askedSets ??= parseStoredJson(String(row.askedSets));
  if (!existing) history.push(performance);
  return performance;
}

/**
 * Each exercise's last few sessions up to `until`, newest first. Light missions are left out,
 * since their short sets say nothing of what the user can do.
 */
export async function readPerformances(
  sql: Sql,
  exerciseIds: readonly string[],
  until: Instant,
): Promise<Map<string, Performance[]>> {
  const rows = await sql.all<PerformanceRow>(
    `SELECT entry.exercise_id AS exerciseId, entry.id AS entryId, summary.day,
       summary.session_id AS sessionId, target, asked_sets AS askedSets, ${setsTable.columns}
     FROM json_each(?) requested
     CROSS JOIN exercise_summaries summary ON summary.rowid IN (
       SELECT rowid FROM exercise_summaries INDEXED BY summaries_outside_missions
       WHERE exercise_id = requested.value AND in_mission = 0 AND started_at <= ?
       ORDER BY started_at DESC, session_id DESC LIMIT ?)
     CROSS JOIN session_exercises entry USING (exercise_id, session_id)
     CROSS JOIN sets ON sets.session_exercise_id = entry.id
     ORDER BY summary.started_at DESC, summary.session_id DESC, entry.position, sets.position`,
    JSON.stringify([...new Set(exerciseIds)]),
    until,
    PERFORMANCES_COMPARED,
  );
  const histories = new Map<string, SessionPerformance[]>();
  const performancesByEntry = new Map<number, Performance>();
  for (const row of rows) {
    const history = histories.get(row.exerciseId) ?? [];
    histories.set(row.exerciseId, history);
    const performance = performancesByEntry.get(row.entryId) ?? findOrAddPerformance(history, row);
    performancesByEntry.set(row.entryId, performance);
    performance.sets.push(decodeSet(row));
  }
  return histories;
}

/** The days of the last few workouts up to `until`, newest first, without light missions. */
export async function readRecentWorkoutDays(sql: Sql, until: Instant): Promise<LocalDate[]> {
  const rows = await sql.all<{ day: LocalDate }>(
    `SELECT day FROM sessions INDEXED BY sessions_outside_missions
     WHERE status = 'finished' AND kind <> 'mission' AND started_at <= ?
     ORDER BY started_at DESC LIMIT ?`,
    until,
    RECENT_WORKOUT_COUNT,
  );
  return rows.map(({ day }) => day);
}
