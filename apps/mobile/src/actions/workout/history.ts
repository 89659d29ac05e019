import {
  newRecords,
  standingRecords,
  summarizeExercises,
  volumeOf,
  type LoggedExercise,
  type NewRecord,
  type SessionHead,
} from '@tokkun/rules';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import type { Sql } from '../../db/database';
import {
  deleteSummaries,
  insertSummaries,
  type SummarizedSession,
} from '../../db/exerciseSummaryRepo';
import { readRecordContenders, replaceRecords } from '../../db/recordRepo';
import {
  deleteSessionRows,
  insertSessions,
  type NewSession,
  type SessionTotals,
} from '../../db/sessionRepo';

// These run inside the caller's transaction. They keep what is derived from sets (totals,
// summaries and records) true, and leave the game alone.

type Origin = Pick<SessionHead, 'routineId' | 'scheduledDay' | 'isAdapted' | 'missionId'>;

/** Every set in it is ticked. */
export type FinishedSession = Omit<NewSession, 'status' | keyof SessionTotals | keyof Origin> &
  Partial<Origin>;

export function totalsOf(exercises: readonly LoggedExercise[]): SessionTotals {
  return { setCount: sumBy(exercises, ({ sets }) => sets.length), volumeKg: volumeOf(exercises) };
}

/** Works out these exercises' records afresh, and gives those that are better than before. */
async function refreshRecords(sql: Sql, exerciseIds: readonly string[]): Promise<NewRecord[]> {
  const ids = uniq(exerciseIds);
  const standing = standingRecords(await readRecordContenders(sql, ids));
  return newRecords(await replaceRecords(sql, ids, standing), standing);
}

/** Summarizes stored sessions, then refreshes their exercises' records and those of `alsoFor`. */
export async function deriveFromSessions(
  sql: Sql,
  sessions: readonly (SummarizedSession & { exercises: readonly LoggedExercise[] })[],
  alsoFor: readonly string[] = [],
): Promise<NewRecord[]> {
  const rows = sessions.flatMap((session) =>
    summarizeExercises(session.exercises).map((summary) => ({ session, summary })),
  );
  await insertSummaries(sql, rows);
  return refreshRecords(sql, rows.map(({ summary }) => summary.exerciseId).concat(alsoFor));
}

/** Gives the new ids in the same order. The sessions may be of any age and in any order. */
export async function insertFinishedSessions(
  sql: Sql,
  sessions: readonly FinishedSession[],
): Promise<number[]> {
  const inserted = await insertSessions(
    sql,
    sessions.map((session) => ({
      routineId: null,
      scheduledDay: null,
      isAdapted: false,
      missionId: null,
      ...session,
      ...totalsOf(session.exercises),
      status: 'finished',
    })),
  );
  await deriveFromSessions(sql, inserted);
  return inserted.map(({ id }) => id);
}

export async function deleteFinishedSessions(sql: Sql, ids: readonly number[]): Promise<void> {
  const exerciseIds = await deleteSummaries(sql, ids);
  await deleteSessionRows(sql, ids);
  await refreshRecords(sql, exerciseIds);
}
