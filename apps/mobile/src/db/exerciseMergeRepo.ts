import type { LoggingKind } from '@tokkun/contract';

import type { Sql } from './database';
import { IN_LIST } from './rows';

export interface MergeIds {
  sourceId: string;
  targetId: string;
}

/** The JSON columns in which past imports refer to exercises. */
const IMPORT_COLUMNS = [
  ['imports', 'matches'],
  ['workout_fingerprints', 'versions'],
  ['import_corrections', 'previous'],
];

export async function readSessionIdsOfExercise(sql: Sql, exerciseId: string): Promise<number[]> {
  const rows = await sql.all<{ id: number }>(
    'SELECT DISTINCT session_id AS id FROM session_exercises WHERE exercise_id = ?',
    exerciseId,
  );
  return rows.map(({ id }) => id);
}

/** An entry logged as one of `compatibleKinds` takes `targetLogging`. Others keep their own. */
export function moveSessionExercises(
  sql: Sql,
  { sourceId, targetId }: MergeIds,
  targetLogging: LoggingKind,
  compatibleKinds: readonly LoggingKind[],
): Promise<void> {
  return sql.run(
    `UPDATE session_exercises SET exercise_id = ?, logging = iif(logging ${IN_LIST}, ?, logging)
     WHERE exercise_id = ?`,
    targetId,
    JSON.stringify(compatibleKinds),
    targetLogging,
    sourceId,
  );
}

/** The target keeps its own note and rest, and takes the source's where it has none. */
export async function movePreference(sql: Sql, { sourceId, targetId }: MergeIds): Promise<void> {
  await sql.run(
    `INSERT INTO exercise_preferences (exercise_id, note, rest_seconds)
       SELECT ?, note, rest_seconds FROM exercise_preferences WHERE exercise_id = ?
     ON CONFLICT DO UPDATE SET note = iif(note = '', excluded.note, note),
       rest_seconds = coalesce(rest_seconds, excluded.rest_seconds)`,
    targetId,
    sourceId,
  );
  await sql.run('DELETE FROM exercise_preferences WHERE exercise_id = ?', sourceId);
}

/** Points all that later imports, and the undo of an earlier one, rely on at the target. */
export async function moveImportReferences(
  sql: Sql,
  { sourceId, targetId }: MergeIds,
): Promise<void> {
  await sql.run(
    'UPDATE former_exercise_names SET exercise_id = ? WHERE exercise_id = ?',
    targetId,
    sourceId,
  );
  for (const [table, column] of IMPORT_COLUMNS) {
    // With its quotes, an id matches only a whole JSON string.
    await sql.run(
      `UPDATE ${table} SET ${column} = replace(${column}, ?1, ?2) WHERE instr(${column}, ?1)`,
      JSON.stringify(sourceId),
      JSON.stringify(targetId),
    );
  }
}
