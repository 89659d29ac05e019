import findLast from 'lodash/findLast';

import { addDays, daysBetween, weekdayOf, type LocalDate } from '../calendar';
import type { Schedule } from '../plan/model';
import { COME_BACK_AFTER_DAYS } from './balance';

/** Oldest first. */
type Schedules = readonly Schedule[];

export interface TrainedDay {
  day: LocalDate;
  /** No trained day comes before it, or a planned day was missed since the last one. */
  startsRun: boolean;
}

/** The newest run of trained days, up to today. */
export interface StreakRun {
  days: number;
  lastDay: LocalDate | null;
}

function isPlannedBy(schedules: Schedules, inForceOn: LocalDate, day: LocalDate): boolean {
  // The first schedule also reaches back, in case it was saved under a clock that ran ahead.
  const schedule = findLast(schedules, ({ since }) => since <= inForceOn) ?? schedules[0];
  return schedule?.weekdays.includes(weekdayOf(day)) ?? false;
}

export const isPlanned = (schedules: Schedules, day: LocalDate): boolean =>
  isPlannedBy(schedules, day, day);

/** A day that began as a rest day cannot be missed, even if a new schedule then planned it. */
export const canBeMissed = (schedules: Schedules, day: LocalDate): boolean =>
  isPlanned(schedules, day) && isPlannedBy(schedules, addDays(day, -1), day);

/** Whether resting on every day strictly between the two ends a streak. */
function breaksBetween(schedules: Schedules, from: LocalDate | null, to: LocalDate): boolean {
  if (from === null) return true;
  for (let day = addDays(from, 1); day < to; day = addDays(day, 1)) {
    if (canBeMissed(schedules, day)) return true;
  }
  return false;
}

/** Marks where runs start among trained days in order, which follow the trained day `previous`. */
export function linkDays(
  schedules: Schedules,
  previous: LocalDate | null,
  days: readonly LocalDate[],
): TrainedDay[] {
  return days.map((day, index) => ({
    day,
    startsRun: breaksBetween(schedules, days[index - 1] ?? previous, day),
  }));
}

export function currentStreak(schedules: Schedules, run: StreakRun, today: LocalDate): number {
  return breaksBetween(schedules, run.lastDay, today) ? 0 : run.days;
}

export function isComeBack({ lastDay }: StreakRun, today: LocalDate): boolean {
  return lastDay !== null && daysBetween(lastDay, today) >= COME_BACK_AFTER_DAYS;
}

/** The longest streak that these days make by themselves. They may repeat, in any order. */
export function longestStreak(schedules: Schedules, days: readonly LocalDate[]): number {
  let longest = 0;
  let length = 0;
  for (const { startsRun } of linkDays(schedules, null, [...new Set(days)].sort())) {
    length = startsRun ? 1 : length + 1;
    longest = Math.max(longest, length);
  }
  return longest;
}
