import { RECORD_MARGIN, type DateRange, type PersonalRecord, type RecordKind } from '@tokkun/rules';

import type { Sql } from './database';
import type { RawRow } from './defineTable';
import { IN_LIST, insertRows, selectRows } from './rows';
import { recordsTable } from './tables';

const BEST_COLUMNS = { weight: 'best_weight_kg', reps: 'best_reps', seconds: 'best_seconds' };
type SetKind = keyof typeof BEST_COLUMNS;
const SET_KINDS = Object.keys(BEST_COLUMNS) as SetKind[];

/** Their values are whole numbers, so the margin never applies. */
const EFFORT_RANKINGS: Record<Exclude<RecordKind, SetKind>, { column: string; order: string }> = {
  // Of two equal distances, the faster holds the record.
  distance: { column: 'best_distance_meters', order: 'DESC, speed DESC' },
  'fastest-1k': { column: 'seconds_1k', order: 'ASC' },
  'fastest-mile': { column: 'seconds_mile', order: 'ASC' },
  'fastest-5k': { column: 'seconds_5k', order: 'ASC' },
  'fastest-10k': { column: 'seconds_10k', order: 'ASC' },
};

/** `canEarnTrophies` and `earnsTrophy` as a condition on `records`. */
export const EARNS_TROPHY = `(
  SELECT NOT in_mission AND (records.kind <> 'seconds' OR best_distance_meters IS NULL)
  FROM exercise_summaries
  WHERE session_id = records.session_id AND exercise_id = records.exercise_id)`;

/** Each exercise's highest value, then each next one down while it is within the margin. */
function topValues(kind: SetKind): string {
  const best = BEST_COLUMNS[kind];
  return `top_${kind} (id, value) AS (
    SELECT wanted.value, (SELECT max(${best}) FROM exercise_summaries
      WHERE exercise_id = wanted.value AND ${best} IS NOT NULL)
    FROM json_each(?1) wanted
    UNION ALL
    SELECT top.id, (SELECT max(${best}) FROM exercise_summaries
      WHERE exercise_id = top.id AND ${best} < top.value AND ${best} > top.value - ?2)
    FROM top_${kind} top WHERE top.value IS NOT NULL)`;
}

function firstToReach(kind: SetKind): string {
  return `SELECT top.id AS exerciseId, '${kind}' AS kind, top.value,
      session_id AS sessionId, started_at AS startedAt, day
    FROM top_${kind} top CROSS JOIN exercise_summaries summary ON summary.rowid = (
      SELECT rowid FROM exercise_summaries
      WHERE exercise_id = top.id AND ${BEST_COLUMNS[kind]} = top.value
      ORDER BY started_at, session_id LIMIT 1)`;
}

const BEST_EFFORTS = Object.entries(EFFORT_RANKINGS).map(
  ([kind, { column, order }]) =>
    `SELECT exercise_id, '${kind}', ${column}, session_id, started_at, day
     FROM json_each(?1) requested CROSS JOIN exercise_summaries summary ON summary.rowid = (
       SELECT rowid FROM exercise_summaries
       WHERE exercise_id = requested.value AND ${column} IS NOT NULL
       ORDER BY ${column} ${order}, started_at, session_id LIMIT 1)`,
);

const CONTENDERS = `WITH RECURSIVE ${SET_KINDS.map(topValues).join(', ')}
  ${[...SET_KINDS.map(firstToReach), ...BEST_EFFORTS].join(' UNION ALL ')}`;

/**
 * The few sessions that could hold these exercises' records, found by index seeks alone. The
 * highest value is not always the holder, as it may not have beaten an earlier one by the margin.
 */
export function readRecordContenders(
  sql: Sql,
  exerciseIds: readonly string[],
): Promise<PersonalRecord[]> {
  return sql.all(CONTENDERS, JSON.stringify(exerciseIds), RECORD_MARGIN);
}

/** Gives the records that these exercises had before. */
export async function replaceRecords(
  sql: Sql,
  exerciseIds: readonly string[],
  records: readonly PersonalRecord[],
): Promise<PersonalRecord[]> {
  const replaced = await sql.all<RawRow>(
    `DELETE FROM records WHERE exercise_id ${IN_LIST} RETURNING ${recordsTable.columns}`,
    JSON.stringify(exerciseIds),
  );
  await insertRows(sql, recordsTable, records);
  return replaced.map(recordsTable.decode);
}

export function readRecordsOf(sql: Sql, exerciseIds: readonly string[]): Promise<PersonalRecord[]> {
  return selectRows(sql, recordsTable, `WHERE exercise_id ${IN_LIST}`, JSON.stringify(exerciseIds));
}

/** The standing records that were set in `range`. */
export async function countTrophies(sql: Sql, range: DateRange): Promise<number> {
  const { total } = await sql.one<{ total: number }>(
    `SELECT count(*) AS total FROM records WHERE day BETWEEN ? AND ? AND ${EARNS_TROPHY}`,
    ...range,
  );
  return total;
}
