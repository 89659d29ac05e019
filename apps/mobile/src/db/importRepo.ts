import type { Sql } from './database';
import { IN_LIST, insertRows, selectRows } from './rows';
import {
  importCorrectionsTable,
  importsTable,
  type CorrectionRow,
  type ImportHead,
} from './tables';

/** Exercise ids by the key of the name that a file gave. */
export type Matches = ReadonlyMap<string, string>;

export interface PastImport extends ImportHead {
  id: number;
  /** Those that are still in the history. */
  workouts: number;
  measurements: number;
  corrections: number;
}

export async function insertImport(
  sql: Sql,
  head: ImportHead,
  createdExerciseIds: readonly string[],
  matches: Matches,
): Promise<number> {
  await insertRows(sql, importsTable, [{ head, createdExerciseIds, matches: [...matches] }]);
  const { id } = await sql.one<{ id: number }>('SELECT last_insert_rowid() AS id');
  return id;
}

/** Newest first. */
export function readImports(sql: Sql): Promise<PastImport[]> {
  return sql.all(
    `SELECT id, imported_at AS importedAt, source, file_name AS fileName,
       (SELECT count(*) FROM sessions WHERE import_id = imports.id) AS workouts,
       (SELECT count(*) FROM measurements WHERE import_id = imports.id) AS measurements,
       (SELECT count(*) FROM import_corrections WHERE import_id = imports.id) AS corrections
     FROM imports ORDER BY id DESC`,
  );
}

/** Where two imports matched one name, the later one counts. */
export async function readPastMatches(sql: Sql): Promise<Matches> {
  const rows = await selectRows(sql, importsTable, 'ORDER BY id');
  return new Map(rows.flatMap(({ matches }) => matches));
}

export function insertCorrections(sql: Sql, rows: readonly CorrectionRow[]): Promise<void> {
  return insertRows(sql, importCorrectionsTable, rows);
}

export function readCorrections(
  sql: Sql,
  importId: number,
  sessionIds: readonly number[],
): Promise<CorrectionRow[]> {
  const clauses = `WHERE session_id ${IN_LIST} AND import_id = ?`;
  return selectRows(sql, importCorrectionsTable, clauses, JSON.stringify(sessionIds), importId);
}

/** The sessions that this import was the last to correct, if their earlier exercises still exist. */
export async function readRevertibleSessionIds(sql: Sql, importId: number): Promise<number[]> {
  const rows = await sql.all<{ id: number }>(
    `SELECT session_id AS id FROM import_corrections correction
     WHERE import_id = ?1
       AND NOT EXISTS (
         SELECT 1 FROM import_corrections WHERE session_id = correction.session_id AND import_id > ?1)
       AND NOT EXISTS (
         SELECT 1 FROM json_each(previous, '$.exercises')
         WHERE value ->> 'exerciseId' NOT IN (SELECT id FROM exercises))`,
    importId,
  );
  return rows.map(({ id }) => id);
}

export async function readImportedSessionIds(sql: Sql, importId: number): Promise<number[]> {
  const rows = await sql.all<{ id: number }>(
    'SELECT id FROM sessions WHERE import_id = ?',
    importId,
  );
  return rows.map(({ id }) => id);
}

/** Its sessions must be gone. The exercises that it created go too, unless they are in use. */
export async function deleteImport(sql: Sql, importId: number): Promise<void> {
  await sql.run(
    `DELETE FROM exercises
     WHERE custom
       AND id IN (SELECT value FROM imports, json_each(created_exercise_ids) WHERE imports.id = ?1)
       AND NOT EXISTS (SELECT 1 FROM session_exercises WHERE exercise_id = exercises.id)
       AND NOT EXISTS (SELECT 1 FROM routine_items WHERE exercise_id = exercises.id)
       AND id NOT IN (SELECT value ->> 1 FROM imports, json_each(matches) WHERE imports.id <> ?1)`,
    importId,
  );
  await sql.run('DELETE FROM imports WHERE id = ?', importId);
}
