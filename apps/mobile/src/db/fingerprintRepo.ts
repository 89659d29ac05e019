import type { DateRange, Session } from '@tokkun/rules';
import {
  createFingerprint,
  type Fingerprint,
  type Source,
  type StoredWorkout,
} from '@tokkun/transfer';
import chunk from 'lodash/chunk';

import type { Sql } from './database';
import { readLoggedSessions, type LoggedSession } from './exportRepo';
import { IN_LIST, selectRows, upsertRows } from './rows';
import { workoutFingerprintsTable } from './tables';

const SESSIONS_PER_READ = 100;

function createSessionFingerprint(session: LoggedSession): Fingerprint {
  const { exercises } = session;
  const exerciseIds = exercises.map(({ exerciseId }) => exerciseId);
  return createFingerprint(
    session,
    exercises.flatMap(({ sets }) => sets),
    exerciseIds,
  );
}

export async function readVersions(
  sql: Sql,
  sessionIds: readonly number[],
): Promise<Map<number | null, Fingerprint[]>> {
  const rows = await selectRows(
    sql,
    workoutFingerprintsTable,
    `WHERE session_id ${IN_LIST}`,
    JSON.stringify(sessionIds),
  );
  return new Map(rows.map(({ sessionId, versions }) => [sessionId, versions]));
}

export function saveVersions(
  sql: Sql,
  rows: readonly { sessionId: number; versions: Fingerprint[] }[],
): Promise<void> {
  return upsertRows(sql, workoutFingerprintsTable, rows);
}

/** Call before `session` is edited, so that a file exported until now still matches it. */
export function recordVersion(sql: Sql, session: Session): Promise<void> {
  return sql.run(
    `INSERT INTO workout_fingerprints (session_id, versions) VALUES (?1, json_array(json(?2)))
     ON CONFLICT DO UPDATE SET versions = json_insert(versions, '$[#]', json(?2))
     WHERE NOT instr(versions, ?2)`,
    session.id,
    JSON.stringify(createSessionFingerprint(session)),
  );
}

/** Call before `session` is deleted, so that later imports leave it out. */
export async function recordDeletion(sql: Sql, session: Session): Promise<void> {
  await recordVersion(sql, session);
  await sql.run(
    `UPDATE workout_fingerprints
     SET session_id = NULL, import_id = (SELECT import_id FROM sessions WHERE id = ?1)
     WHERE session_id = ?1`,
    session.id,
  );
}

/** The finished sessions that are or once were in `range`, oldest first, then the deleted ones. */
export async function readStoredWorkouts(sql: Sql, range: DateRange): Promise<StoredWorkout[]> {
  const origins = await sql.all<{ id: number; source: Source | null }>(
    `SELECT sessions.id, source FROM sessions LEFT JOIN imports ON imports.id = sessions.import_id
     WHERE status = 'finished' AND (day BETWEEN ?1 AND ?2 OR EXISTS (
       SELECT 1 FROM workout_fingerprints, json_each(versions)
       WHERE session_id = sessions.id AND date(value ->> 'start') BETWEEN ?1 AND ?2))
     ORDER BY started_at, sessions.id`,
    ...range,
  );
  const sources = new Map(origins.map(({ id, source }) => [id, source]));
  const stored: StoredWorkout[] = [];
  for (const ids of chunk([...sources.keys()], SESSIONS_PER_READ)) {
    const earlierVersions = await readVersions(sql, ids);
    for (const session of await readLoggedSessions(sql, ids)) {
      const { id, name, startedAt } = session;
      stored.push({
        session: { id, name, startedAt, source: sources.get(id) ?? 'tokkun' },
        versions: [createSessionFingerprint(session), ...(earlierVersions.get(id) ?? [])],
      });
    }
  }
  const deleted = await selectRows(sql, workoutFingerprintsTable, 'WHERE session_id IS NULL');
  return stored.concat(
    deleted.flatMap(({ versions: [first, ...rest] }): StoredWorkout[] =>
      first ? [{ session: null, versions: [first, ...rest] }] : [],
    ),
  );
}
