import { linkDays, type LocalDate } from '@tokkun/rules';

import type { Sql } from '../../db/database';
import {
  backdateSchedule,
  deleteTrainedDay,
  readNeighbours,
  recountMonthOf,
  saveTrainedDays,
} from '../../db/streakRepo';

/** Adds a day to the streak's record or takes it out. Only the next trained day can be affected. */
export async function setDayTrained(sql: Sql, day: LocalDate, trained: boolean): Promise<void> {
  const { schedules, previous, following } = await readNeighbours(sql, day, 'next');
  if (!trained) await deleteTrainedDay(sql, day);
  const days = trained ? [day, ...following] : following;
  await saveTrainedDays(sql, linkDays(schedules, previous, days));
  await recountMonthOf(sql, day);
}

/** Call after saving a schedule: travel or a wrong clock may have left trained days after today. */
export async function rejudgeStreak(sql: Sql, today: LocalDate): Promise<void> {
  const { schedules, previous, following } = await readNeighbours(sql, today, 'all');
  await saveTrainedDays(sql, linkDays(schedules, previous, following));
}

/**
 * Call when the date has moved backwards. If the plan's schedule is dated after `today`, it takes
 * effect today, so that the streak and the plan agree. A trained day between the two dates means
 * that `today` is the incorrect date, and nothing changes.
 */
export async function applyFutureSchedule(sql: Sql, today: LocalDate): Promise<void> {
  const { schedules, following } = await readNeighbours(sql, today, 'next');
  const newestSchedule = schedules.at(-1);
  if (!newestSchedule || newestSchedule.since <= today) return;
  if (following.some((trainedDay) => trainedDay < newestSchedule.since)) return;
  await backdateSchedule(sql, newestSchedule.since, today);
  await rejudgeStreak(sql, today);
}
