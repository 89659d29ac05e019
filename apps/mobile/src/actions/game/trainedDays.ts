import { isTrained, linkDays, type DateRange, type LocalDate } from '@tokkun/rules';
import partition from 'lodash/partition';
import union from 'lodash/union';
import without from 'lodash/without';

import { readCalendar } from '../../db/calendarRepo';
import type { Sql } from '../../db/database';
import {
  deleteTrainedDay,
  readTrainedDaysAround,
  recountMonthOf,
  recountRuns,
  saveTrainedDays,
} from '../../db/streakRepo';

const END_OF_TIME: LocalDate = '9999-12-31';

/**
 * Updates the stored streak after the calendar has changed in `range`. Its first day may also have
 * gained or lost a session.
 */
export async function updateStreak(sql: Sql, today: LocalDate, range: DateRange): Promise<void> {
  const [firstDay] = range;
  const storedDays = await readTrainedDaysAround(sql, range);
  const [[previous], laterDays] = partition(storedDays, (day) => day < firstDay);
  const affectedRange: DateRange = [previous ?? firstDay, laterDays.at(-1) ?? firstDay];
  const calendar = await readCalendar(sql, today, affectedRange);

  const hasSession = isTrained(calendar, firstDay);
  if (!hasSession) await deleteTrainedDay(sql, firstDay);
  const days = hasSession ? union([firstDay], laterDays) : without(laterDays, firstDay);
  await saveTrainedDays(sql, linkDays(calendar, previous ?? null, days));
  await recountMonthOf(sql, firstDay);
  await recountRuns(sql, affectedRange);
}

/** For a change from today on: travel or a wrong clock may have left trained days after today. */
export function updateStreakFromToday(sql: Sql, today: LocalDate): Promise<void> {
  return updateStreak(sql, today, [today, END_OF_TIME]);
}
