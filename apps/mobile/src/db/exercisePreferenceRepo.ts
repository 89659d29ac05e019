import type { Sql } from './database';

/** What the user set for an exercise, kept for the next time it comes up. */
export interface ExercisePreference {
  exerciseId: string;
  note: string;
  restSeconds: number | null;
}

export async function readPreferences(
  sql: Sql,
  exerciseIds: readonly string[],
): Promise<Map<string, ExercisePreference>> {
  const rows = await sql.all<ExercisePreference>(
    `SELECT exercise_id AS exerciseId, note, rest_seconds AS restSeconds FROM exercise_preferences
     WHERE exercise_id IN (SELECT value FROM json_each(?))`,
    JSON.stringify(exerciseIds),
  );
  return new Map(rows.map((row) => [row.exerciseId, row]));
}

export function savePreference(
  sql: Sql,
  exerciseId: string,
  { note, restSeconds }: { note?: string; restSeconds?: number },
): Promise<void> {
  return sql.run(
    `INSERT INTO exercise_preferences VALUES (?1, coalesce(?2, ''), ?3)
     ON CONFLICT DO UPDATE SET note = coalesce(?2, note), rest_seconds = coalesce(?3, rest_seconds)`,
    exerciseId,
    note ?? null,
    restSeconds ?? null,
  );
}
