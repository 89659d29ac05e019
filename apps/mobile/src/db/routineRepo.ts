import { DETECTION_WINDOW, type Session } from '@tokkun/rules';

import type { Sql } from './database';
import { readSessions } from './sessionReadRepo';

/** Removes the exercise from each routine that has another one. */
export function deleteItemsOfExercise(sql: Sql, exerciseId: string): Promise<void> {
  return sql.run(
    `DELETE FROM routine_items WHERE exercise_id = ?1
       AND routine_id IN (SELECT routine_id FROM routine_items WHERE exercise_id <> ?1)`,
    exerciseId,
  );
}

/** Returns false, and changes nothing, unless the routine has its own note for the exercise. */
export async function updateItemNote(
  sql: Sql,
  { routineId, exerciseId }: { routineId: string; exerciseId: string },
  note: string,
): Promise<boolean> {
  const changedRowCount = await sql.mutate(
    `UPDATE routine_items SET note = ?
     WHERE routine_id = ? AND exercise_id = ? AND note IS NOT NULL`,
    note,
    routineId,
    exerciseId,
  );
  return changedRowCount > 0;
}

/** The imported workouts of the weeks up to the latest import's last one, newest first. */
export function readLastImportedWeeks(sql: Sql): Promise<Session[]> {
  // An import stores its workouts oldest first.
  const lastDay = `(SELECT day FROM sessions
    WHERE import_id = (SELECT max(id) FROM imports) ORDER BY id DESC LIMIT 1)`;
  return readSessions(
    sql,
    `INDEXED BY sessions_by_day WHERE status = 'finished' AND kind = 'imported'
       AND day > date(${lastDay}, '-${DETECTION_WINDOW.days} days') AND day <= ${lastDay}
     ORDER BY day DESC, started_at DESC LIMIT ${DETECTION_WINDOW.workouts}`,
  );
}
