import type { DraftSet, Instant, LoggedSet, SessionSet } from '@tokkun/rules';

import type { Sql } from './database';
import type { RawRow } from './defineTable';
import { IN_LIST, deleteRowsById, insertRows, selectRows, updateRows } from './rows';
import { setsTable, type SetRow } from './tables';

export function toSessionSet({ id, values, tickedAt, rejected }: SetRow): SessionSet {
  return { id, done: tickedAt !== null, rejected, ...values };
}

/** Reads the set from a result that includes `setsTable.columns`. */
export const decodeSet = (rawRow: RawRow): SessionSet => toSessionSet(setsTable.decode(rawRow));

export interface NewSet {
  /** Assigned by SQLite if omitted. */
  id?: number;
  sessionExerciseId: number;
  position: number;
  set: LoggedSet & Partial<DraftSet>;
  /** Used only if the set is ticked. */
  tickedAt: Instant;
}

export function insertSets(sql: Sql, sets: readonly NewSet[]): Promise<void> {
  const rows = sets.map(({ id, sessionExerciseId, position, set, tickedAt }) => ({
    id,
    sessionExerciseId,
    position,
    values: set,
    tickedAt: set.done ? tickedAt : null,
    rejected: set.rejected ?? {},
  }));
  return insertRows(sql, setsTable, rows);
}

const IN_ACTIVE_SESSION = `(SELECT status FROM session_exercises entry
  JOIN sessions ON sessions.id = entry.session_id WHERE entry.id = sets.session_exercise_id) = 'active'`;

/** Leaves out any that is gone or belongs to a finished session. */
export async function readActiveSets(sql: Sql, ids: readonly number[]): Promise<SessionSet[]> {
  const clauses = `WHERE id ${IN_LIST} AND ${IN_ACTIVE_SESSION}`;
  return (await selectRows(sql, setsTable, clauses, JSON.stringify(ids))).map(toSessionSet);
}

/** Can take a tick away, but not give one: that is `saveTick`. */
export function updateSet(sql: Sql, set: SessionSet): Promise<void> {
  const changes = { values: set, rejected: set.rejected, ...(!set.done && { tickedAt: null }) };
  return updateRows(sql, setsTable, changes, 'id = ?', set.id);
}

/** Returns false unless `setId` is an unticked set of the active session. */
export async function saveTick(sql: Sql, setId: number, tickedAt: Instant): Promise<boolean> {
  const changedRowCount = await sql.mutate(
    `UPDATE sets SET ticked_at = ?, skipped_at = NULL
     WHERE id = ? AND ticked_at IS NULL AND ${IN_ACTIVE_SESSION}`,
    tickedAt,
    setId,
  );
  return changedRowCount > 0;
}

/** Skips those of `ids` that are neither ticked nor skipped already. */
export function saveSkips(sql: Sql, ids: readonly number[], skippedAt: Instant): Promise<void> {
  const condition = `id ${IN_LIST} AND ticked_at IS NULL AND skipped_at IS NULL`;
  return updateRows(sql, setsTable, { skippedAt }, condition, JSON.stringify(ids));
}

export function clearSkips(sql: Sql, ids: readonly number[]): Promise<void> {
  return updateRows(sql, setsTable, { skippedAt: null }, `id ${IN_LIST}`, JSON.stringify(ids));
}

export function deleteSets(sql: Sql, ids: readonly number[]): Promise<void> {
  return deleteRowsById(sql, setsTable, ids);
}
