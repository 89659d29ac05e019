import type { LocalDate, Schedule, StreakRun, TrainedDay } from '@tokkun/rules';

import type { Sql } from './database';
import { upsertRows } from './upsertRows';

// Those dated after today too: a day is judged the same way whatever the clock says now.
const SCHEDULES = `(
  SELECT json_group_array(json_object('since', since, 'weekdays', json(weekdays)) ORDER BY since)
  FROM schedules)`;

const listDays = (condition: string): string =>
  `(SELECT json_group_array(day ORDER BY day) FROM trained_days WHERE ${condition})`;

const inMonthOf = (date: string): string =>
  `day >= date(${date}, 'start of month') AND day < date(${date}, 'start of month', '+1 month')`;

export interface StreakFacts {
  schedules: Schedule[];
  run: StreakRun;
  /** The first subscription date or, if that is after today, the first trained day. */
  firstDay: LocalDate | null;
  /** Those of the month asked for. */
  trainedDays: LocalDate[];
}

/** The streak up to today, and the trained days of the month that holds `inMonth`. */
export async function readStreakFacts(
  sql: Sql,
  today: LocalDate,
  inMonth: LocalDate = today,
): Promise<StreakFacts> {
  const { json } = await sql.one<{ json: string }>(
    `WITH run AS MATERIALIZED (
       SELECT max(day) AS start FROM trained_days WHERE starts_run = 1 AND day <= ?1)
     SELECT json_object(
       'schedules', json(${SCHEDULES}),
       'run', json_object(
         'lastDay', (SELECT max(day) FROM trained_days WHERE day <= ?1),
         'days',
           (SELECT coalesce(sum(days), 0) FROM trained_months
            WHERE first_day BETWEEN date(start, 'start of month') AND ?1)
           - (SELECT count(*) FROM trained_days WHERE ${inMonthOf('start')} AND day < start)
           - (SELECT count(*) FROM trained_days
              WHERE ${inMonthOf('?1')} AND day > ?1 AND start IS NOT NULL)),
       'firstDay', coalesce(
         (SELECT subscribed_on FROM character WHERE subscribed_on <= ?1),
         (SELECT min(day) FROM trained_days)),
       'trainedDays', json(${listDays(inMonthOf('?2'))})) AS json
     FROM run`,
    today,
    inMonth,
  );
  return JSON.parse(json);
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
  const following =
    reach === 'all' ? 'day >= ?1' : 'day = (SELECT min(day) FROM trained_days WHERE day > ?1)';
  const { json } = await sql.one<{ json: string }>(
    `SELECT json_object(
       'schedules', json(${SCHEDULES}),
       'previous', (SELECT max(day) FROM trained_days WHERE day < ?1),
       'following', json(${listDays(following)})) AS json`,
    day,
  );
  return JSON.parse(json);
}

export function saveTrainedDays(sql: Sql, days: readonly TrainedDay[]): Promise<void> {
  return upsertRows(sql, 'trained_days', days, {
    day: ({ day }) => day,
    starts_run: ({ startsRun }) => startsRun,
  });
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
