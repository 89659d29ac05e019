import type { Exercise } from '@tokkun/contract';

import type { Sql } from './database';
import { insertRows } from './rows';
import { exercisesTable } from './tables';

/** Custom exercises are numbered from 1 in the order of their creation. */
export async function readNextCustomNumber(sql: Sql): Promise<number> {
  const { next } = await sql.one<{ next: number }>(
    'SELECT coalesce(max(position), 0) + 1 AS next FROM exercises WHERE custom',
  );
  return next;
}

export function insertCustomExercises(
  sql: Sql,
  exercises: readonly Exercise[],
  firstNumber: number,
): Promise<void> {
  const rows = exercises.map((exercise, index) => ({
    id: exercise.id,
    position: firstNumber + index,
    custom: true,
    data: JSON.stringify(exercise),
  }));
  return insertRows(sql, exercisesTable, rows);
}

export async function isLoggedOrPlanned(sql: Sql, exerciseId: string): Promise<boolean> {
  const use = await sql.get(
    `SELECT 1 FROM session_exercises WHERE exercise_id = ?1
     UNION ALL SELECT 1 FROM routine_items WHERE exercise_id = ?1 LIMIT 1`,
    exerciseId,
  );
  return use !== null;
}

export function updateCustomExercise(sql: Sql, exercise: Exercise): Promise<void> {
  return sql.run(
    'UPDATE exercises SET data = ? WHERE id = ?',
    JSON.stringify(exercise),
    exercise.id,
  );
}

export function retireCustomExercise(sql: Sql, exerciseId: string): Promise<void> {
  return sql.run('UPDATE exercises SET retired = 1 WHERE id = ?', exerciseId);
}
