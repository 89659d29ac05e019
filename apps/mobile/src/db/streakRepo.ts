import type { LocalDate, Schedule, StreakRun, TrainedDay } from '@tokkun/rules';

import type { Sql } from './database';
import { selectRows, upsertRows } from './rows';
import { schedulesTable, trainedDaysTable } from './tables';

const inMonthOf = (date: string): string =>
  `day >= date(${date}, 'start of month') AND day < date(${date}, 'start of month', '+1 month')`;

/** Includes schedules dated after today, so that a day's verdict does not depend on the clock. */
const readAllSchedules = (sql: Sql): Promise<Schedule[]> =>
  selectRows(sql, schedulesTable, 'ORDER BY since');

/** The trained days that match `condition`, oldest first. `date` is its parameter `?1`. */
async function readTrainedDays(sql: Sql, condition: string, date: LocalDate): Promise<LocalDate[]> {
  const rows = await selectRows(sql, trainedDaysTable, `WHERE ${condition} ORDER BY day`, date);
  return rows.map(({ day }) => day);
}

export interface StreakFacts {
  schedules: Schedule[];
  run: StreakRun;
  /** The first subscription date or, if that is after today, the first trained day. */
  firstDay: LocalDate | null;
  /** The trained days in the month of `inMonth`. */
  trainedDays: LocalDate[];
}

/** The streak up to today, and the trained days of the month that holds `inMonth`. */
export async function readStreakFacts(
  sql: Sql,
  today: LocalDate,
  inMonth: LocalDate = today,
): Promise<StreakFacts> {
  const { firstDay, ...run } = await sql.one<StreakRun & Pick<StreakFacts, 'firstDay'>>(
    `WITH run AS MATERIALIZED (
       SELECT max(day) AS start FROM trained_days WHERE starts_run = 1 AND day <= ?1)
     SELECT
       (SELECT max(day) FROM trained_days WHERE day <= ?1) AS lastDay,
       (SELECT coalesce(sum(days), 0) FROM trained_months
        WHERE first_day BETWEEN date(start, 'start of month') AND ?1)
         - (SELECT count(*) FROM trained_days WHERE ${inMonthOf('start')} AND day < start)
         - (SELECT count(*) FROM trained_days
            WHERE ${inMonthOf('?1')} AND day > ?1 AND start IS NOT NULL) AS days,
       coalesce(
         (SELECT subscribed_on FROM character WHERE subscribed_on <= ?1),
         (SELECT min(day) FROM trained_days)) AS firstDay
     FROM run`,
    today,
  );
  const schedules = await readAllSchedules(sql);
  const trainedDays = await readTrainedDays(sql, inMonthOf('?1'), inMonth);
  return { schedules, run, firstDay, trainedDays };
}

export interface Neighbours {
  schedules: Schedule[];
  /** The last trained day before the one asked about. */
  previous: LocalDate | null;
  following: LocalDate[];
}

/** `following` is the next trained day after `day`, or all of them from `day` on. */
export async function readNeighbours(
  sql: Sql,
  day: LocalDate,
  reach: 'next' | 'all',
): Promise<Neighbours> {
  const condition =
    reach === 'all' ? 'day >= ?1' : 'day = (SELECT min(day) FROM trained_days WHERE day > ?1)';
  const { previous } = await sql.one<Pick<Neighbours, 'previous'>>(
    'SELECT max(day) AS previous FROM trained_days WHERE day < ?',
    day,
  );
  const following = await readTrainedDays(sql, condition, day);
  return { schedules: await readAllSchedules(sql), previous, following };
}

export function saveTrainedDays(sql: Sql, days: readonly TrainedDay[]): Promise<void> {
  return upsertRows(sql, trainedDaysTable, days);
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

/** Moves the schedule dated `since` to the earlier `newSince`, deleting the schedules in between. */
export async function backdateSchedule(
  sql: Sql,
  since: LocalDate,
  newSince: LocalDate,
): Promise<void> {
  await sql.run('DELETE FROM schedules WHERE since >= ? AND since < ?', newSince, since);
  await sql.run('UPDATE schedules SET since = ? WHERE since = ?', newSince, since);
}
