import { linkDays, type LocalDate } from '@tokkun/rules';

import type { Sql } from '../../db/database';
import {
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
