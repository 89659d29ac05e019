import type { Guidance, Instant, LoggedExercise, SessionExercise } from '@tokkun/rules';

import type { Sql } from './database';
import { insertRows } from './insertRows';
import { withNewIds } from './rowOrder';
import { insertSets } from './setRepo';

export type NewExercise = LoggedExercise & Partial<Guidance>;

export interface SessionContents {
  id: number;
  startedAt: Instant;
  exercises: readonly NewExercise[];
}

const jsonOrNull = (value?: object | null): string | null => (value ? JSON.stringify(value) : null);

/** Inserts the exercises and sets of any number of sessions, and gives the exercises' row ids. */
export async function insertSessionExercises(
  sql: Sql,
  sessions: readonly SessionContents[],
): Promise<number[]> {
  const entries = await withNewIds(
    sql,
    'session_exercises',
    sessions.flatMap((session) =>
      session.exercises.map((exercise, position) => ({ session, exercise, position })),
    ),
  );
  await insertRows(sql, 'session_exercises', entries, {
    id: ({ id }) => id,
    session_id: ({ session }) => session.id,
    position: ({ position }) => position,
    exercise_id: ({ exercise }) => exercise.exerciseId,
    stat: ({ exercise }) => exercise.stat,
    logging: ({ exercise }) => exercise.logging,
    note: ({ exercise }) => exercise.note,
    superset: ({ exercise }) => exercise.superset,
    rest_seconds: ({ exercise }) => exercise.restSeconds ?? 0,
    target: ({ exercise }) => jsonOrNull(exercise.target),
    advice: ({ exercise }) => jsonOrNull(exercise.advice),
  });
  await insertSets(
    sql,
    entries.flatMap(({ id, session, exercise }) =>
      exercise.sets.map((set, position) => ({
        sessionExerciseId: id,
        position,
        set,
        tickedAt: session.startedAt,
      })),
    ),
  );
  return entries.map(({ id }) => id);
}

export function updateSessionExercise(sql: Sql, exercise: SessionExercise): Promise<void> {
  return sql.run(
    'UPDATE session_exercises SET note = ?, superset = ?, rest_seconds = ?, advice = ? WHERE id = ?',
    exercise.note,
    exercise.superset,
    exercise.restSeconds,
    jsonOrNull(exercise.advice),
    exercise.id,
  );
}

/** Their sets go with them. */
export function deleteSessionExercises(sql: Sql, ids: readonly number[]): Promise<void> {
  return sql.run(
    'DELETE FROM session_exercises WHERE id IN (SELECT value FROM json_each(?))',
    JSON.stringify(ids),
  );
}
