import type { LoggingKind } from '@tokkun/contract';
import type { ExerciseSummary, Instant, LocalDate, SessionSet } from '@tokkun/rules';

import type { Sql } from './database';
import type { RawRow } from './defineTable';
import { END_OF_HISTORY, type HistoryPlace } from './historyRepo';
import { selectRows } from './rows';
import { decodeSet } from './setRepo';
import { exerciseSummariesTable, setsTable, type ExerciseSummaryRow } from './tables';

/** One exercise in one workout, as a point on its charts. */
export interface TrendPoint extends ExerciseSummary {
  startedAt: Instant;
  day: LocalDate;
}

function toTrendPoint({ startedAt, day, summary }: ExerciseSummaryRow): TrendPoint {
  return { startedAt, day, ...summary };
}

/** Oldest first. */
export async function readRecentTrend(
  sql: Sql,
  exerciseId: string,
  count: number,
): Promise<TrendPoint[]> {
  const rows = await selectRows(
    sql,
    exerciseSummariesTable,
    'WHERE exercise_id = ? ORDER BY started_at DESC, session_id DESC LIMIT ?',
    exerciseId,
    count,
  );
  return rows.map(toTrendPoint).reverse();
}

/**
 * The whole history at a fixed cost, oldest first: one index seek at each of `steps` even steps
 * from the first workout to the last, and the workouts that hold a record.
 */
export async function readSampledTrend(
  sql: Sql,
  exerciseId: string,
  steps: number,
): Promise<TrendPoint[]> {
  const ofExercise = 'FROM exercise_summaries WHERE exercise_id = ?1';
  const rows = await sql.all<RawRow>(
    `WITH RECURSIVE
       step (number) AS (SELECT 0 UNION ALL SELECT number + 1 FROM step WHERE number < ?2),
       span (earliest, latest) AS MATERIALIZED (
         SELECT (SELECT min(started_at) ${ofExercise}), (SELECT max(started_at) ${ofExercise})),
       chosen (id) AS (
         SELECT (SELECT session_id ${ofExercise}
           AND started_at <= earliest + (latest - earliest) * number / ?2
           ORDER BY started_at DESC, session_id DESC LIMIT 1)
         FROM span, step
         UNION SELECT session_id FROM records WHERE exercise_id = ?1)
     SELECT ${exerciseSummariesTable.columns} FROM chosen
     CROSS JOIN exercise_summaries ON session_id = chosen.id AND exercise_id = ?1
     ORDER BY started_at, session_id`,
    exerciseId,
    steps,
  );
  return rows.map(exerciseSummariesTable.decode).map(toTrendPoint);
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
