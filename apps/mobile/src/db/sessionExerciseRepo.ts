import type { Guidance, Instant, LoggedExercise, SessionExercise } from '@tokkun/rules';

import type { Sql } from './database';
import { withNewIds } from './rowOrder';
import { deleteRowsById, insertRows, updateRows } from './rows';
import { insertSets } from './setRepo';
import { sessionExercisesTable } from './tables';

export type NewExercise = LoggedExercise & Partial<Guidance>;

export interface SessionContents {
  id: number;
  startedAt: Instant;
  exercises: readonly NewExercise[];
}

export const NO_GUIDANCE: Guidance = {
  restSeconds: 0,
  target: null,
  advice: null,
  askedSets: null,
};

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
  const rows = entries.map(({ id, session, position, exercise }) => ({
    id,
    sessionId: session.id,
    position,
    // In V8, spreading these two leaves garbage in the old generation for every row.
    exercise: Object.assign({}, NO_GUIDANCE, exercise),
  }));
  await insertRows(sql, sessionExercisesTable, rows);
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
  return updateRows(sql, sessionExercisesTable, { exercise }, 'id = ?', exercise.id);
}

/** Their sets go with them. */
export function deleteSessionExercises(sql: Sql, ids: readonly number[]): Promise<void> {
  return deleteRowsById(sql, sessionExercisesTable, ids);
}
