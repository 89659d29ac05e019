import type { DatedSummary, Instant } from '@tokkun/rules';

import type { Sql } from './database';
import type { RawRow } from './defineTable';
import { toDatedSummary } from './exerciseHistoryRepo';
import { exerciseSummariesTable } from './tables';

/** An exercise with a distance record is judged only by the workouts that logged a distance. */
const SOURCES = [
  {
    hasDistance: 0,
    index: 'summaries_outside_missions',
    filter: 'in_mission = 0 AND working_sets > 0',
  },
  { hasDistance: 1, index: 'distances_by_time', filter: 'best_distance_meters IS NOT NULL' },
];

/**
 * The `count` oldest or newest summaries up to `until` of every exercise that has a record, by index
 * seeks. Newest first.
 */
export async function readEndSummaries(
  sql: Sql,
  end: 'oldest' | 'newest',
  count: number,
  until: Instant,
): Promise<DatedSummary[]> {
  const direction = end === 'oldest' ? 'ASC' : 'DESC';
  const selects = SOURCES.map(
    ({ hasDistance, index, filter }) =>
      `SELECT ${exerciseSummariesTable.columns}
       FROM trained CROSS JOIN exercise_summaries ON exercise_summaries.rowid IN (
         SELECT rowid FROM exercise_summaries INDEXED BY ${index}
         WHERE exercise_id = trained.id AND ${filter} AND started_at <= ?1
         ORDER BY started_at ${direction}, session_id ${direction} LIMIT ?2)
       WHERE has_distance = ${hasDistance}`,
  );
  const rows = await sql.all<RawRow>(
    `WITH trained (id, has_distance) AS MATERIALIZED (
       SELECT exercise_id, max(kind = 'distance') FROM records GROUP BY exercise_id)
     ${selects.join(' UNION ALL ')} ORDER BY "exercise_summaries.started_at" DESC`,
    until,
    count,
  );
  return rows.map(exerciseSummariesTable.decode).map(toDatedSummary);
}
