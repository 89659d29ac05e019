import type { LoggingKind } from '@tokkun/contract';
import type { DatedSummary, LocalDate, SessionSet } from '@tokkun/rules';

import type { Sql } from './database';
import type { RawRow } from './defineTable';
import { END_OF_HISTORY, type HistoryPlace } from './historyRepo';
import { selectRows } from './rows';
import { decodeSet } from './setRepo';
import { exerciseSummariesTable, setsTable, type ExerciseSummaryRow } from './tables';

export function toDatedSummary({ startedAt, day, summary }: ExerciseSummaryRow): DatedSummary {
  return { startedAt, day, ...summary };
}

/** Oldest first. */
export async function readRecentTrend(
  sql: Sql,
  exerciseId: string,
  count: number,
): Promise<DatedSummary[]> {
  const rows = await selectRows(
    sql,
    exerciseSummariesTable,
    'WHERE exercise_id = ? ORDER BY started_at DESC, session_id DESC LIMIT ?',
    exerciseId,
    count,
  );
  return rows.map(toDatedSummary).reverse();
}

/**
 * The whole history at a fixed cost, oldest first. Past `maxCount` workouts it is a sample: the
 * newest `recentCount`, the record holders, and one index seek at each step through the rest. A step
 * divides the time that remains, so a long gap costs only one.
 */
export async function readSampledTrend(
  sql: Sql,
  exerciseId: string,
  { maxCount, recentCount }: { maxCount: number; recentCount: number },
): Promise<DatedSummary[]> {
  const ofExercise = 'FROM exercise_summaries WHERE exercise_id = ?1';
  const rows = await sql.all<RawRow>(
    `WITH RECURSIVE
       recent (id, time) AS MATERIALIZED (
         SELECT session_id, started_at ${ofExercise} ORDER BY started_at DESC, session_id DESC
         LIMIT iif((SELECT count(*) FROM (SELECT 1 ${ofExercise} LIMIT ?2 + 1)) > ?2, ?3, ?2)),
       step (time, end_time, remaining) AS (
         SELECT (SELECT min(started_at) ${ofExercise}), (SELECT min(time) FROM recent), ?2 - ?3
         UNION ALL
         SELECT (SELECT min(started_at) ${ofExercise}
           AND started_at >= time + (end_time - time) / remaining), end_time, remaining - 1
         FROM step WHERE remaining > 1 AND time < end_time),
       chosen (id) AS (
         SELECT (SELECT min(session_id) ${ofExercise} AND started_at = time) FROM step
         UNION SELECT id FROM recent
         UNION SELECT session_id FROM records WHERE exercise_id = ?1)
     SELECT ${exerciseSummariesTable.columns} FROM chosen
     CROSS JOIN exercise_summaries ON session_id = chosen.id AND exercise_id = ?1
     ORDER BY started_at, session_id`,
    exerciseId,
    maxCount,
    recentCount,
  );
  return rows.map(exerciseSummariesTable.decode).map(toDatedSummary);
}

/** An exercise that came up twice in a workout has two of these. */
export interface PastSets extends HistoryPlace {
  id: number;
  day: LocalDate;
  workoutName: string;
  logging: LoggingKind;
  note: string;
  sets: SessionSet[];
}

/** The exercise's sets in the `workouts` workouts before a place in history, newest first. */
export async function readPastSets(
  sql: Sql,
  exerciseId: string,
  before: HistoryPlace | null,
  workouts: number,
): Promise<PastSets[]> {
  const cursor = before ?? END_OF_HISTORY;
  const rows = await sql.all<RawRow & Omit<PastSets, 'sets'>>(
    `WITH page AS MATERIALIZED (
       SELECT session_id FROM exercise_summaries
       WHERE exercise_id = ?1 AND (started_at, session_id) < (?2, ?3)
       ORDER BY started_at DESC, session_id DESC LIMIT ?4)
     SELECT entry.id, sessions.id AS sessionId, started_at AS startedAt, day, name AS workoutName,
       logging, entry.note, ${setsTable.columns}
     FROM page
     CROSS JOIN sessions ON sessions.id = page.session_id
     CROSS JOIN session_exercises entry ON entry.session_id = sessions.id AND exercise_id = ?1
     CROSS JOIN sets ON sets.session_exercise_id = entry.id
     ORDER BY started_at DESC, sessions.id DESC, entry.position, sets.position`,
    exerciseId,
    cursor.startedAt,
    cursor.sessionId,
    workouts,
  );
  const entries = new Map<number, PastSets>();
  for (const row of rows) {
    const { id, sessionId, startedAt, day, workoutName, logging, note } = row;
    const head = { id, sessionId, startedAt, day, workoutName, logging, note };
    const entry: PastSets = entries.get(id) ?? { ...head, sets: [] };
    entries.set(id, entry);
    entry.sets.push(decodeSet(row));
  }
  return [...entries.values()];
}
