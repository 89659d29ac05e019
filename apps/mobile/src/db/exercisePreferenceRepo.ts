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
