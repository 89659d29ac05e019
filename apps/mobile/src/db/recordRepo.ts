import { RECORD_KINDS, RECORD_MARGIN, type PersonalRecord, type RecordKind } from '@tokkun/rules';

import type { Sql } from './database';
import type { RawRow } from './defineTable';
import { IN_LIST, insertRows, selectRows } from './rows';
import { recordsTable } from './tables';

const BEST_COLUMNS: Record<RecordKind, string> = {
  weight: 'best_weight_kg',
  reps: 'best_reps',
  seconds: 'best_seconds',
};

/** Each exercise's highest value, then each next one down while it is within the margin. */
function topValues(kind: RecordKind): string {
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

function firstToReach(kind: RecordKind): string {
  return `SELECT top.id AS exerciseId, '${kind}' AS kind, top.value,
      session_id AS sessionId, started_at AS startedAt, day
    FROM top_${kind} top CROSS JOIN exercise_summaries summary ON summary.rowid = (
      SELECT rowid FROM exercise_summaries
      WHERE exercise_id = top.id AND ${BEST_COLUMNS[kind]} = top.value
      ORDER BY started_at, session_id LIMIT 1)`;
}

const CONTENDERS = `WITH RECURSIVE ${RECORD_KINDS.map(topValues).join(', ')}
  ${RECORD_KINDS.map(firstToReach).join(' UNION ALL ')}`;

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

/** Newest first; at most three for each exercise. */
export function readAllRecords(sql: Sql): Promise<PersonalRecord[]> {
  return selectRows(sql, recordsTable, 'ORDER BY started_at DESC, exercise_id, kind');
}
