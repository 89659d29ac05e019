import type { LocalDate } from '@tokkun/rules';
import { startMinuteOf, type Fingerprint, type StoredFingerprints } from '@tokkun/transfer';

import type { Sql } from './database';
import { insertRows, selectRows } from './rows';
import { importsTable, type ImportHead } from './tables';

/** Exercise ids by the key of the name that a file gave. */
export type Matches = ReadonlyMap<string, string>;

export interface PastImport extends ImportHead {
  id: number;
  /** Those that are still in the history. */
  workouts: number;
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
       (SELECT count(*) FROM sessions WHERE import_id = imports.id) AS workouts
     FROM imports ORDER BY id DESC`,
  );
}

/** Where two imports matched one name, the later one counts. */
export async function readPastMatches(sql: Sql): Promise<Matches> {
  const rows = await selectRows(sql, importsTable, 'ORDER BY id');
  return new Map(rows.flatMap(({ matches }) => matches));
}

/** For each finished session of those days: as it stands, and as it was imported if it was. */
export async function readFingerprints(
  sql: Sql,
  days: readonly LocalDate[],
): Promise<StoredFingerprints[]> {
  const rows = await sql.all<{
    day: LocalDate;
    startTime: string;
    setCount: number;
    reps: number;
    seconds: number;
    weightKg: number;
    exerciseIds: string;
    importKey: string | null;
  }>(
    `SELECT day, start_time AS startTime, import_key AS importKey,
       count(*) AS setCount, total(reps) AS reps, total(seconds) AS seconds,
       total(weight_kg) AS weightKg, json_group_array(DISTINCT exercise_id) AS exerciseIds
     FROM sessions INDEXED BY sessions_by_day
     CROSS JOIN session_exercises entry ON entry.session_id = sessions.id
     CROSS JOIN sets ON sets.session_exercise_id = entry.id
     WHERE status = 'finished' AND day IN (SELECT value FROM json_each(?))
     GROUP BY day, started_at, sessions.id`,
    JSON.stringify(days),
  );
  return rows.map((row) => {
    const totals = [row.setCount, row.reps, row.seconds, row.weightKg] as const;
    const current: Fingerprint = [startMinuteOf(row), ...totals, ...JSON.parse(row.exerciseIds)];
    return row.importKey === null ? [current] : [current, JSON.parse(row.importKey)];
  });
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
