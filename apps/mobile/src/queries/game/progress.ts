import {
  WEEKDAYS,
  addDays,
  currentStreak,
  markMonth,
  mondayOf,
  type LocalDate,
  type MarkedDay,
} from '@tokkun/rules';
import rangeRight from 'lodash/rangeRight';

import type { Sql } from '../../db/database';
import { readStreakFacts } from '../../db/streakRepo';
import { readXpOfWeeks, type WeekXp } from '../../db/xpRepo';

const CHART_WEEKS = 12;

/** The last 12 weeks, oldest first, in one statement. */
export function readWeeklyXp(sql: Sql, today: LocalDate): Promise<WeekXp[]> {
  const mondays = rangeRight(CHART_WEEKS).map((weeksAgo) =>
    addDays(mondayOf(today), -weeksAgo * WEEKDAYS.length),
  );
  return readXpOfWeeks(sql, mondays);
}

export interface StreakCalendar {
  /** Today's, whichever month is shown. */
  streak: number;
  /** Every day before it is blank. */
  firstDay: LocalDate | null;
  days: MarkedDay[];
}

/** The month that holds `inMonth`, in one statement. */
export async function readStreakCalendar(
  sql: Sql,
  today: LocalDate,
  inMonth: LocalDate,
): Promise<StreakCalendar> {
  const facts = await readStreakFacts(sql, today, inMonth);
  return {
    streak: currentStreak(facts.schedules, facts.run, today),
    firstDay: facts.firstDay,
    days: markMonth(inMonth, { ...facts, today }),
  };
}
