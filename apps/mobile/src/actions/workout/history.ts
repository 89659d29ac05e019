import {
  filterTrophies,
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
  type SummaryChange,
  type SummarizedSession,
} from '../../db/exerciseSummaryRepo';
import { readRecordContenders, replaceRecords } from '../../db/recordRepo';
import {
  deleteSessionRows,
  insertSessions,
  type NewSession,
  type SessionTotals,
} from '../../db/sessionRepo';
import { refreshMonthlyTotals } from '../../db/totalsRepo';

// These run inside the caller's transaction. They keep what is derived from sets (totals,
// summaries and records) true, and leave the game alone.

type Origin = Pick<SessionHead, 'routineId' | 'scheduledDay' | 'isAdapted' | 'missionId'>;

/** Every set in it is ticked. */
export type FinishedSession = Omit<NewSession, 'status' | keyof SessionTotals | keyof Origin> &
  Partial<Origin>;

export function totalsOf(exercises: readonly LoggedExercise[]): SessionTotals {
  return { setCount: sumBy(exercises, ({ sets }) => sets.length), volumeKg: volumeOf(exercises) };
}

/** Recomputes the months and records that `changes` affect, and returns the improved records. */
async function refreshAggregates(
  sql: Sql,
  changes: readonly SummaryChange[],
): Promise<NewRecord[]> {
  await refreshMonthlyTotals(
    sql,
    changes.map(({ day }) => day),
  );
  const ids = uniq(changes.map(({ exerciseId }) => exerciseId));
  const standing = standingRecords(await readRecordContenders(sql, ids));
  return newRecords(await replaceRecords(sql, ids, standing), standing);
}

/** Summarizes stored sessions, then refreshes what depends on them and on `deleted`. */
export async function deriveFromSessions(
  sql: Sql,
  sessions: readonly (SummarizedSession & { exercises: readonly LoggedExercise[] })[],
  deleted: readonly SummaryChange[] = [],
): Promise<NewRecord[]> {
  const rows = sessions.flatMap((session) =>
    summarizeExercises(session.exercises).map((summary) => ({ session, summary })),
  );
  await insertSummaries(sql, rows);
  const inserted = rows.map(({ session, summary }) => ({
    exerciseId: summary.exerciseId,
    day: session.day,
  }));
  const records = await refreshAggregates(sql, [...inserted, ...deleted]);
  return filterTrophies(
    records,
    sessions.flatMap(({ exercises }) => exercises),
  );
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
  const deleted = await deleteSummaries(sql, ids);
  await deleteSessionRows(sql, ids);
  await refreshAggregates(sql, deleted);
}
