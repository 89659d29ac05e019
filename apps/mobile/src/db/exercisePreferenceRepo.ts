import type { Sql } from './database';
import { IN_LIST, selectRows, upsertRows } from './rows';
import { exercisePreferencesTable, type ExercisePreference } from './tables';

export async function readPreferences(
  sql: Sql,
  exerciseIds: readonly string[],
): Promise<Map<string, ExercisePreference>> {
  const rows = await selectRows(
    sql,
    exercisePreferencesTable,
    `WHERE exercise_id ${IN_LIST}`,
    JSON.stringify(exerciseIds),
  );
  return new Map(rows.map((row) => [row.exerciseId, row]));
}

export function savePreference(
  sql: Sql,
  exerciseId: string,
  changes: Partial<Omit<ExercisePreference, 'exerciseId'>>,
): Promise<void> {
  return upsertRows(sql, exercisePreferencesTable, [{ ...changes, exerciseId }]);
}
