import type { DateRange, LocalDate } from '@tokkun/rules';
import uniq from 'lodash/uniq';

import type { Sql } from './database';
import { selectRows } from './rows';
import { monthlyTotalsTable, type MonthTotals, type TrainingTotals } from './tables';

const HAS_SESSIONS = 'workouts + missions > 0';

/** Recounts the months that hold `days`, in one statement. An emptied month keeps a row of zeros. */
export function refreshMonthlyTotals(sql: Sql, days: readonly LocalDate[]): Promise<void> {
  const isInMonth = "day >= month.value AND day < date(month.value, '+1 month')";
  return sql.run(
    `INSERT OR REPLACE INTO monthly_totals
       (month, workouts, missions, set_count, seconds, volume_kg, distance_meters)
     SELECT month.value, total(kind <> 'mission'), total(kind = 'mission'), total(set_count),
       total(max(ended_at - started_at, 0)) / 1000, total(volume_kg),
       (SELECT total(distance_meters) FROM exercise_summaries
        WHERE distance_meters > 0 AND ${isInMonth})
     FROM json_each(?) month
     LEFT JOIN sessions INDEXED BY sessions_by_day ON status = 'finished' AND ${isInMonth}
     GROUP BY month.value`,
    JSON.stringify(uniq(days.map((day) => `${day.slice(0, 'YYYY-MM'.length)}-01`))),
  );
}

export function readLifetimeTotals(sql: Sql): Promise<TrainingTotals> {
  return sql.one(
    `SELECT total(workouts) AS workouts, total(missions) AS missions, total(set_count) AS setCount,
       total(seconds) AS seconds, total(volume_kg) AS volumeKg,
       total(distance_meters) AS distanceMeters
     FROM monthly_totals`,
  );
}

/** The months with a session that start on or before `lastDay`, newest first. */
export function readMonthlyTotals(
  sql: Sql,
  lastDay: LocalDate,
  count: number,
): Promise<MonthTotals[]> {
  return selectRows(
    sql,
    monthlyTotalsTable,
    `WHERE month <= ? AND ${HAS_SESSIONS} ORDER BY month DESC LIMIT ?`,
    lastDay,
    count,
  );
}

export interface DayDistance {
  day: LocalDate;
  exerciseId: string;
  meters: number;
}

export function readDistances(sql: Sql, range: DateRange): Promise<DayDistance[]> {
  return sql.all(
    `SELECT day, exercise_id AS exerciseId, distance_meters AS meters FROM exercise_summaries
     WHERE distance_meters > 0 AND day BETWEEN ? AND ?`,
    ...range,
  );
}

/** By the week's Monday. Missions are not workouts. */
export async function countWorkoutsByWeek(
  sql: Sql,
  range: DateRange,
): Promise<Map<LocalDate, number>> {
  const rows = await sql.all<{ week: LocalDate; workouts: number }>(
    `SELECT week, count(*) AS workouts FROM sessions INDEXED BY sessions_by_day
     WHERE status = 'finished' AND kind <> 'mission' AND day BETWEEN ? AND ? GROUP BY week`,
    ...range,
  );
  return new Map(rows.map(({ week, workouts }) => [week, workouts]));
}

export interface LoggedDays {
  /** Of the whole history. */
  firstWorkoutDay: LocalDate | null;
  /** The days in the range with a workout outside the game: imported, or from before subscribing. */
  importedDays: LocalDate[];
}

export async function readLoggedDays(sql: Sql, range: DateRange): Promise<LoggedDays> {
  const row = await sql.one<{ firstWorkoutDay: LocalDate | null; days: string | null }>(
    `SELECT (SELECT min(day) FROM sessions WHERE status = 'finished') AS firstWorkoutDay,
       group_concat(DISTINCT day) AS days
     FROM sessions WHERE status = 'finished' AND day BETWEEN ? AND ?
       AND NOT EXISTS (SELECT 1 FROM session_credits WHERE session_id = sessions.id)`,
    ...range,
  );
  return { firstWorkoutDay: row.firstWorkoutDay, importedDays: row.days?.split(',') ?? [] };
}
