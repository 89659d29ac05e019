import type { LoggedExercise, SessionHead } from '@tokkun/rules';

import type { Sql } from './database';
import { exactReal } from './exactJson';

type ExportedHead = Omit<SessionHead, 'id' | 'status' | 'kind' | 'planWeekday' | 'missionId'>;

export interface ExportedSession extends ExportedHead {
  exercises: Omit<LoggedExercise, 'stat'>[];
}

const SETS = `SELECT json_group_array(json_object(
    'reps', reps, 'weightKg', ${exactReal('weight_kg')}, 'seconds', seconds,
    'distanceMeters', ${exactReal('distance_meters')}, 'effort', effort,
    'warmUp', json(iif(warm_up, 'true', 'false')), 'done', json('true')) ORDER BY position)
  FROM sets WHERE session_exercise_id = entry.id`;

const EXERCISES = `SELECT json_group_array(json_object(
    'exerciseId', exercise_id, 'logging', logging, 'note', note, 'superset', superset,
    'sets', json((${SETS}))) ORDER BY position)
  FROM session_exercises entry WHERE session_id = sessions.id`;

/** Oldest first. */
export async function readFinishedSessionIds(sql: Sql): Promise<number[]> {
  const { ids } = await sql.one<{ ids: string }>(
    `SELECT json_group_array(id ORDER BY started_at, id) AS ids
     FROM sessions WHERE status = 'finished'`,
  );
  return JSON.parse(ids);
}

export async function readExportedSessions(
  sql: Sql,
  ids: readonly number[],
): Promise<ExportedSession[]> {
  const rows = await sql.all<ExportedHead & { exercises: string }>(
    `SELECT name, note, started_at AS startedAt, ended_at AS endedAt, day, start_time AS startTime,
       (${EXERCISES}) AS exercises
     FROM json_each(?) wanted CROSS JOIN sessions ON sessions.id = wanted.value
     ORDER BY wanted.key`,
    JSON.stringify(ids),
  );
  return rows.map((row) => ({ ...row, exercises: JSON.parse(row.exercises) }));
}
