import {
  MAKE_UP_DAYS,
  MAX_FULFILMENT_DAYS,
  addDays,
  getEndOfNextWeek,
  type CalendarSession,
  type DateRange,
  type DayOverride,
  type LocalDate,
  type Pause,
  type Schedule,
  type TrainingCalendar,
} from '@tokkun/rules';
import isEqual from 'lodash/isEqual';

import type { Sql } from './database';
import { IN_LIST, selectRow, selectRows, upsertRows } from './rows';
import { readStreakSummary, type StreakSummary } from './streakRepo';
import { dayOverridesTable, pausesTable, schedulesTable } from './tables';

export type StoredCalendar = TrainingCalendar & StreakSummary;

/** From the oldest day that can be made up to the end of next week. */
export const getCurrentRange = (today: LocalDate): DateRange => [
  addDays(today, -MAKE_UP_DAYS),
  getEndOfNextWeek(today),
];

/** Extends `range` by the furthest that a session can be from the workout that it fulfils. */
export const widenRange = ([first, last]: DateRange): DateRange => [
  addDays(first, -MAX_FULFILMENT_DAYS),
  addDays(last, MAX_FULFILMENT_DAYS),
];

/** A calendar that is valid for the current range, the days since the last workout, and `range`. */
export async function readCalendar(
  sql: Sql,
  today: LocalDate,
  range: DateRange = [today, today],
): Promise<StoredCalendar> {
  const summary = await readStreakSummary(sql, today);
  const current: DateRange = [summary.run.lastDay ?? today, getEndOfNextWeek(today)];
  const bounds = [current, range].flatMap(widenRange);
  const isInBounds = (day: string): string =>
    `${day} BETWEEN ?1 AND ?2 OR ${day} BETWEEN ?3 AND ?4`;
  return {
    ...summary,
    today,
    schedules: await selectRows(sql, schedulesTable, 'ORDER BY since'),
    pauses: await selectRows(sql, pausesTable, 'ORDER BY first_day'),
    overrides: await selectRows(sql, dayOverridesTable, `WHERE ${isInBounds('day')}`, ...bounds),
    sessions: await sql.all<CalendarSession>(
      `SELECT credit.day, routine_id AS routineId, scheduled_day AS scheduledDay
       FROM session_credits credit CROSS JOIN sessions ON sessions.id = session_id
       WHERE ${isInBounds('credit.day')}`,
      ...bounds,
    ),
  };
}

/**
 * Adds a row only if `schedule` differs from the newest. It is dated no earlier than the latest
 * date that the app has seen, so that a clock that is behind cannot change how past days are judged.
 */
export async function saveSchedule(sql: Sql, schedule: Schedule, today: LocalDate): Promise<void> {
  const newest = await selectRow(sql, schedulesTable, 'ORDER BY since DESC LIMIT 1');
  if (newest && isEqual(newest, { ...schedule, since: newest.since })) return;
  const { since } = await sql.one<{ since: LocalDate }>(
    'SELECT max(?1, ?2, coalesce((SELECT max(period_start) FROM quests), ?1)) AS since',
    today,
    newest?.since ?? today,
  );
  await upsertRows(sql, schedulesTable, [{ ...schedule, since }]);
}

export async function hasScheduleAfter(sql: Sql, day: LocalDate): Promise<boolean> {
  return (await selectRow(sql, schedulesTable, 'WHERE since > ? LIMIT 1', day)) !== null;
}

export function saveOverrides(sql: Sql, overrides: readonly DayOverride[]): Promise<void> {
  return upsertRows(sql, dayOverridesTable, overrides);
}

export function deleteOverrides(sql: Sql, days: readonly LocalDate[]): Promise<void> {
  return sql.run(`DELETE FROM day_overrides WHERE day ${IN_LIST}`, JSON.stringify(days));
}

export function savePause(sql: Sql, pause: Pause): Promise<void> {
  return upsertRows(sql, pausesTable, [pause]);
}

export function deletePause(sql: Sql, { firstDay }: Pause): Promise<void> {
  return sql.run('DELETE FROM pauses WHERE first_day = ?', firstDay);
}
