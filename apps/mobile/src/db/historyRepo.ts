import {
  WARM_UP_AND_STRETCH_PARTS,
  type Instant,
  type LocalDate,
  type SessionHead,
} from '@tokkun/rules';
import uniq from 'lodash/uniq';

import type { SqlValue } from '../services/sqlite';
import type { Sql } from './database';
import { EARNS_TROPHY } from './recordRepo';

/** Pages go on from a place, not an offset, so that the oldest costs no more than the newest. */
export interface HistoryPlace {
  startedAt: Instant;
  sessionId: number;
}

export const END_OF_HISTORY: HistoryPlace = { startedAt: Number.MAX_SAFE_INTEGER, sessionId: 0 };

export interface PastWorkout
  extends HistoryPlace, Pick<SessionHead, 'kind' | 'name' | 'day' | 'endedAt'> {
  setCount: number;
  volumeKg: number;
  /** Both null for an imported workout. */
  xp: number | null;
  damage: number | null;
  /** How many of today's records it holds. */
  recordCount: number;
  /** In session order, with a plan's warm-up and stretches last. */
  exerciseIds: string[];
}

const WARM_UP_AND_STRETCH_PARTS_SQL = WARM_UP_AND_STRETCH_PARTS.map((part) => `'${part}'`).join(
  ', ',
);
const IS_WARM_UP_OR_STRETCH = `coalesce(entry.target ->> 'part', '') IN (${WARM_UP_AND_STRETCH_PARTS_SQL})`;

type WorkoutRow = Omit<PastWorkout, 'exerciseIds'> & { exerciseIds: string };

async function readWhere(sql: Sql, clauses: string, ...params: SqlValue[]): Promise<PastWorkout[]> {
  const rows = await sql.all<WorkoutRow>(
    `SELECT sessions.id AS sessionId, kind, name, sessions.day, started_at AS startedAt,
       ended_at AS endedAt, set_count AS setCount, volume_kg AS volumeKg, xp, damage,
       (SELECT count(*) FROM records
        WHERE records.session_id = sessions.id AND ${EARNS_TROPHY}) AS recordCount,
       (SELECT json_group_array(exercise_id ORDER BY ${IS_WARM_UP_OR_STRETCH}, position)
        FROM session_exercises entry WHERE entry.session_id = sessions.id) AS exerciseIds
     FROM sessions LEFT JOIN session_credits credit ON credit.session_id = sessions.id
     WHERE status = 'finished' AND ${clauses}`,
    ...params,
  );
  return rows.map((row) => ({ ...row, exerciseIds: uniq<string>(JSON.parse(row.exerciseIds)) }));
}

/** Newest first. */
export function readWorkoutsBefore(
  sql: Sql,
  before: HistoryPlace | null,
  count: number,
): Promise<PastWorkout[]> {
  const { startedAt, sessionId } = before ?? END_OF_HISTORY;
  return readWhere(
    sql,
    '(started_at, sessions.id) < (?, ?) ORDER BY started_at DESC, sessions.id DESC LIMIT ?',
    startedAt,
    sessionId,
    count,
  );
}

export function readWorkoutsOn(sql: Sql, day: LocalDate): Promise<PastWorkout[]> {
  return readWhere(sql, 'sessions.day = ? ORDER BY started_at', day);
}

export async function readPastWorkout(sql: Sql, sessionId: number): Promise<PastWorkout | null> {
  const [workout] = await readWhere(sql, 'sessions.id = ?', sessionId);
  return workout ?? null;
}

/** Newest first, without missions or a plan's warm-up and stretches. */
export async function readLatestExerciseIds(sql: Sql, workoutCount: number): Promise<string[]> {
  const rows = await sql.all<{ exerciseId: string }>(
    `SELECT exercise_id AS exerciseId
     FROM (SELECT id, started_at FROM sessions WHERE status = 'finished' AND kind <> 'mission'
       ORDER BY started_at DESC LIMIT ?) latest
     CROSS JOIN session_exercises entry ON entry.session_id = latest.id
     WHERE NOT ${IS_WARM_UP_OR_STRETCH} ORDER BY started_at DESC, position`,
    workoutCount,
  );
  return uniq(rows.map(({ exerciseId }) => exerciseId));
}

export interface ExerciseSets {
  exerciseId: string;
  sets: number;
}

/** Both days are included. */
export function readWorkingSetsBetween(
  sql: Sql,
  from: LocalDate,
  to: LocalDate,
): Promise<ExerciseSets[]> {
  return sql.all(
    `SELECT exercise_id AS exerciseId, sum(working_sets) AS sets
     FROM sessions CROSS JOIN exercise_summaries summary ON summary.session_id = sessions.id
     WHERE status = 'finished' AND sessions.day BETWEEN ? AND ? AND working_sets > 0
     GROUP BY exercise_id`,
    from,
    to,
  );
}
