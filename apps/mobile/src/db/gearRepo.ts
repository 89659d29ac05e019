import { GEAR_COUNT_LIMIT, type GearCounter, type LocalDate } from '@tokkun/rules';

import type { Sql } from './database';
import { insertMissingRows, selectRows } from './rows';
import { completedWeeksTable } from './tables';

/** Returns false if the week was stored already. */
export async function insertCompletedWeek(sql: Sql, weekStart: LocalDate): Promise<boolean> {
  return (await insertMissingRows(sql, completedWeeksTable, [{ weekStart }])).length > 0;
}

/** Which completed week `weekStart` is, from 1. Null if it is none, or past `GEAR_COUNT_LIMIT`. */
export async function findCompletedWeekNumber(
  sql: Sql,
  weekStart: LocalDate,
): Promise<number | null> {
  const weeks = await selectRows(
    sql,
    completedWeeksTable,
    'ORDER BY week_start LIMIT ?',
    GEAR_COUNT_LIMIT,
  );
  const index = weeks.findIndex((week) => week.weekStart === weekStart);
  return index === -1 ? null : index + 1;
}

/** Each count stops at `GEAR_COUNT_LIMIT`, so a long history costs no more. */
export function readGearCounts(sql: Sql): Promise<Record<GearCounter, number>> {
  return sql.one(
    `SELECT
       (SELECT count(*) FROM (SELECT 1 FROM completed_weeks LIMIT ?1)) AS weeks,
       (SELECT count(*) FROM (SELECT 1 FROM rewards WHERE source = 'boss' LIMIT ?1)) AS victories`,
    GEAR_COUNT_LIMIT,
  );
}
