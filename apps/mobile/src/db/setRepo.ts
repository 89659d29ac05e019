import type { LoggingKind } from '@tokkun/contract';
import type { DraftSet, Instant, LoggedSet, SessionSet, TickedInRound } from '@tokkun/rules';
import isEmpty from 'lodash/isEmpty';

import type { Sql } from './database';
import { insertRows } from './insertRows';

/** Select these from `sets`, and hand each row to `setOfRow`. */
export const SET_COLUMNS = `sets.id AS setId, reps, weight_kg AS weightKg, seconds,
  distance_meters AS distanceMeters, warm_up AS warmUp, effort, ticked_at AS tickedAt, rejected`;

export interface SetRow extends Omit<LoggedSet, 'done' | 'warmUp'> {
  setId: number;
  warmUp: number;
  tickedAt: Instant | null;
  rejected: string | null;
}

export function setOfRow(row: SetRow): SessionSet {
  return {
    id: row.setId,
    reps: row.reps,
    weightKg: row.weightKg,
    seconds: row.seconds,
    distanceMeters: row.distanceMeters,
    done: row.tickedAt !== null,
    warmUp: !!row.warmUp,
    effort: row.effort,
    rejected: JSON.parse(row.rejected ?? '{}'),
  };
}

export interface PlacedSet {
  /** Left out when nothing needs to know it. */
  id?: number;
  sessionExerciseId: number;
  position: number;
  set: LoggedSet | DraftSet;
  /** Used only if the set is ticked. */
  tickedAt: Instant;
}

function rejectedJson(set: LoggedSet | DraftSet): string | null {
  return 'rejected' in set && !isEmpty(set.rejected) ? JSON.stringify(set.rejected) : null;
}

export function insertSets(sql: Sql, sets: readonly PlacedSet[]): Promise<void> {
  return insertRows(sql, 'sets', sets, {
    id: ({ id }) => id ?? null,
    session_exercise_id: ({ sessionExerciseId }) => sessionExerciseId,
    position: ({ position }) => position,
    reps: ({ set }) => set.reps,
    weight_kg: ({ set }) => set.weightKg,
    seconds: ({ set }) => set.seconds,
    distance_meters: ({ set }) => set.distanceMeters,
    warm_up: ({ set }) => set.warmUp,
    effort: ({ set }) => set.effort,
    ticked_at: ({ set, tickedAt }) => (set.done ? tickedAt : null),
    rejected: ({ set }) => rejectedJson(set),
  });
}

const IN_ACTIVE_SESSION = `(SELECT status FROM session_exercises entry
  JOIN sessions ON sessions.id = entry.session_id WHERE entry.id = sets.session_exercise_id) = 'active'`;

/** Leaves out any that is gone or belongs to a finished session. */
export async function readActiveSets(sql: Sql, ids: readonly number[]): Promise<SessionSet[]> {
  const rows = await sql.all<SetRow>(
    `SELECT ${SET_COLUMNS} FROM sets
     WHERE id IN (SELECT value FROM json_each(?)) AND ${IN_ACTIVE_SESSION}`,
    JSON.stringify(ids),
  );
  return rows.map(setOfRow);
}

/** Can take a tick away, but not give one: that is `saveTick`. */
export function updateSet(sql: Sql, set: SessionSet): Promise<void> {
  return sql.run(
    `UPDATE sets SET reps = ?, weight_kg = ?, seconds = ?, distance_meters = ?, warm_up = ?,
       effort = ?, rejected = ?, ticked_at = iif(?, ticked_at, NULL)
     WHERE id = ?`,
    set.reps,
    set.weightKg,
    set.seconds,
    set.distanceMeters,
    Number(set.warmUp),
    set.effort,
    rejectedJson(set),
    Number(set.done),
    set.id,
  );
}

export interface TickedSetContext extends Omit<TickedInRound, 'warmUp'> {
  logging: LoggingKind;
}

/** Ticks an unticked set of the active session, and in the same round trip reads its surroundings. */
export async function saveTick(
  sql: Sql,
  setId: number,
  now: Instant,
): Promise<({ set: SessionSet } & TickedSetContext) | null> {
  const workingSetsOf = (entry: string): string =>
    `FROM sets other WHERE other.session_exercise_id = ${entry}.id AND NOT other.warm_up`;
  const row = await sql.get<SetRow & { context: string }>(
    `UPDATE sets SET ticked_at = ?2 WHERE id = ?1 AND ticked_at IS NULL AND ${IN_ACTIVE_SESSION}
     RETURNING ${SET_COLUMNS}, (
       SELECT json_object(
         'logging', own.logging,
         'restSeconds', own.rest_seconds,
         'progress', json((
           SELECT json_object('position', own.position,
             'ticked', count(other.ticked_at) + 1, 'total', count(*) + 1)
           ${workingSetsOf('own')} AND other.id <> ?1)),
         'partners', json((
           SELECT json_group_array(json((
             SELECT json_object('position', partner.position,
               'ticked', count(other.ticked_at), 'total', count(*))
             ${workingSetsOf('partner')})))
           FROM session_exercises partner
           WHERE partner.session_id = own.session_id AND partner.superset = own.superset
             AND partner.id <> own.id)))
       FROM session_exercises own WHERE own.id = sets.session_exercise_id) AS context`,
    setId,
    now,
  );
  return row && { set: setOfRow(row), ...JSON.parse(row.context) };
}

export function deleteSets(sql: Sql, ids: readonly number[]): Promise<void> {
  return sql.run(
    'DELETE FROM sets WHERE id IN (SELECT value FROM json_each(?))',
    JSON.stringify(ids),
  );
}
