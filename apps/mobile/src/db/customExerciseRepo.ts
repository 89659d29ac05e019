import type { Exercise } from '@tokkun/contract';

import type { Sql } from './database';
import { insertRows } from './insertRows';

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
  return insertRows(sql, 'exercises', [...exercises.entries()], {
    id: ([, exercise]) => exercise.id,
    position: ([index]) => firstNumber + index,
    custom: () => true,
    data: ([, exercise]) => JSON.stringify(exercise),
  });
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
