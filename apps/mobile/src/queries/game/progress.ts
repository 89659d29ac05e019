import {
  WEEKDAYS,
  addDays,
  currentStreak,
  getMonthRange,
  markDays,
  mondayOf,
  type LocalDate,
  type MarkedDay,
} from '@tokkun/rules';
import rangeRight from 'lodash/rangeRight';

import { readCalendar } from '../../db/calendarRepo';
import type { Sql } from '../../db/database';
import { readXpOfWeeks, type WeekXp } from '../../db/xpRepo';

const CHART_WEEKS = 12;

/** The Mondays of the last 12 weeks, oldest first. */
export function listChartWeeks(today: LocalDate): LocalDate[] {
  return rangeRight(CHART_WEEKS).map((weeksAgo) =>
    addDays(mondayOf(today), -weeksAgo * WEEKDAYS.length),
  );
}

export function readWeeklyXp(sql: Sql, today: LocalDate): Promise<WeekXp[]> {
  return readXpOfWeeks(sql, listChartWeeks(today));
}

export interface StreakCalendar {
  /** Today's, whichever month is shown. */
  streak: number;
  bestStreak: number;
  /** Every day before it is blank. */
  firstDay: LocalDate | null;
  days: MarkedDay[];
}

/** The month that holds `inMonth`. */
export async function readStreakCalendar(
  sql: Sql,
  today: LocalDate,
  inMonth: LocalDate,
): Promise<StreakCalendar> {
  const month = getMonthRange(inMonth);
  const calendar = await readCalendar(sql, today, month);
  return {
    streak: currentStreak(calendar, calendar.run),
    bestStreak: calendar.bestStreak,
    firstDay: calendar.firstDay,
    days: markDays(calendar, month),
  };
}
