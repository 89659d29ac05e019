import type { Sql } from './database';
import { IN_LIST, selectRows, updateRows, upsertRows } from './rows';
import { exercisePreferencesTable, type ExercisePreference } from './tables';

/** By exercise id. */
export type Preferences = ReadonlyMap<string, ExercisePreference>;

const indexRows = (rows: ExercisePreference[]): Preferences =>
  new Map(rows.map((row) => [row.exerciseId, row]));

export async function readAllPreferences(sql: Sql): Promise<Preferences> {
  return indexRows(await selectRows(sql, exercisePreferencesTable));
}

export async function readPreferences(
  sql: Sql,
  exerciseIds: readonly string[],
): Promise<Preferences> {
  const rows = await selectRows(
    sql,
    exercisePreferencesTable,
    `WHERE exercise_id ${IN_LIST}`,
    JSON.stringify(exerciseIds),
  );
  return indexRows(rows);
}

/** Seconds by exercise id. */
export async function readSavedRests(sql: Sql): Promise<Map<string, number>> {
  const rows = await sql.all<{ exerciseId: string; seconds: number }>(
    `SELECT exercise_id AS exerciseId, rest_seconds AS seconds FROM exercise_preferences
     WHERE rest_seconds IS NOT NULL`,
  );
  return new Map(rows.map(({ exerciseId, seconds }) => [exerciseId, seconds]));
}

export function savePreference(
  sql: Sql,
  exerciseId: string,
  changes: Partial<Omit<ExercisePreference, 'exerciseId'>>,
): Promise<void> {
  return upsertRows(sql, exercisePreferencesTable, [{ ...changes, exerciseId }]);
}

export function clearSavedRests(sql: Sql, exerciseIds: readonly string[]): Promise<void> {
  return updateRows(
    sql,
    exercisePreferencesTable,
    { restSeconds: null },
    `exercise_id ${IN_LIST}`,
    JSON.stringify(exerciseIds),
  );
}
