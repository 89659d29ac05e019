import { addDays, type DateRange, type LocalDate } from '@tokkun/rules';
import type { StreakRun, TrainedDay } from '@tokkun/rules';

import type { Sql } from './database';
import { selectRows, upsertRows } from './rows';
import { trainedDaysTable } from './tables';

const inMonthOf = (date: string): string =>
  `day >= date(${date}, 'start of month') AND day < date(${date}, 'start of month', '+1 month')`;

export interface StreakSummary {
  run: StreakRun;
  bestStreak: number;
  /** The first subscription date or, if that is in the future, the first trained day. */
  firstDay: LocalDate | null;
}

/** Counts trained days up to tomorrow, which has already been lived after a flight west. */
export async function readStreakSummary(sql: Sql, today: LocalDate): Promise<StreakSummary> {
  const { firstDay, bestStreak, ...run } = await sql.one<StreakRun & Omit<StreakSummary, 'run'>>(
    `WITH run AS MATERIALIZED (
       SELECT max(day) AS start FROM trained_days WHERE starts_run = 1 AND day <= ?1)
     SELECT
       (SELECT max(day) FROM trained_days WHERE day <= ?1) AS lastDay,
       (SELECT coalesce(sum(days), 0) FROM trained_months
        WHERE first_day BETWEEN date(start, 'start of month') AND ?1)
         - (SELECT count(*) FROM trained_days WHERE ${inMonthOf('start')} AND day < start)
         - (SELECT count(*) FROM trained_days
            WHERE ${inMonthOf('?1')} AND day > ?1 AND start IS NOT NULL) AS days,
       (SELECT coalesce(max(run_days), 0) FROM trained_days WHERE run_days IS NOT NULL)
         AS bestStreak,
       coalesce(
         (SELECT subscribed_on FROM character WHERE subscribed_on <= ?1),
         (SELECT min(day) FROM trained_days)) AS firstDay
     FROM run`,
    addDays(today, 1),
  );
  return { run, bestStreak: Math.max(bestStreak, run.days), firstDay };
}

/** The trained days in `range`, with the nearest one on each side of it, oldest first. */
export async function readTrainedDaysAround(sql: Sql, range: DateRange): Promise<LocalDate[]> {
  const rows = await selectRows(
    sql,
    trainedDaysTable,
    `WHERE day BETWEEN coalesce((SELECT max(day) FROM trained_days WHERE day < ?1), ?1)
       AND coalesce((SELECT min(day) FROM trained_days WHERE day > ?2), ?2) ORDER BY day`,
    ...range,
  );
  return rows.map(({ day }) => day);
}

/** Follow with `recountRuns`. */
export function saveTrainedDays(sql: Sql, days: readonly TrainedDay[]): Promise<void> {
  const rows = days.map((day) => ({ ...day, runDays: null }));
  return upsertRows(sql, trainedDaysTable, rows);
}

/** Stores the length of each run that overlaps `range` and has a later run. */
export function recountRuns(sql: Sql, range: DateRange): Promise<void> {
  return sql.run(
    `UPDATE trained_days AS run SET run_days = nullif(
       (SELECT count(*) FROM trained_days WHERE day >= run.day AND day < coalesce(
         (SELECT min(day) FROM trained_days WHERE starts_run = 1 AND day > run.day), run.day)), 0)
     WHERE starts_run = 1 AND day BETWEEN
       coalesce((SELECT max(day) FROM trained_days WHERE starts_run = 1 AND day <= ?1), ?1) AND ?2`,
    ...range,
  );
}

export function deleteTrainedDay(sql: Sql, day: LocalDate): Promise<void> {
  return sql.run('DELETE FROM trained_days WHERE day = ?', day);
}

export function recountMonthOf(sql: Sql, day: LocalDate): Promise<void> {
  return sql.run(
    `REPLACE INTO trained_months
     SELECT date(?1, 'start of month'), count(*) FROM trained_days WHERE ${inMonthOf('?1')}`,
    day,
  );
}
