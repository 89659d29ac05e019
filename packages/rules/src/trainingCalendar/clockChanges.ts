import findLast from 'lodash/findLast';
import isEqual from 'lodash/isEqual';

import { WEEKDAYS, addDays, listDates, type LocalDate } from '../calendar';
import { findOverride, getDayStatus, getScheduledSlot, getSlot } from './days';
import type { DayOverride, TrainingCalendar } from './model';

/** The smallest eastward change of time zone in which a flight can take up a whole date. */
const DATE_SKIPPING_SHIFT_MINUTES = 10 * 60;

/**
 * Makes a rest day of the date that a change of time zone skipped. The change happened at an
 * unknown time since `previousDay`, so at most one missed day of that period is excused.
 */
export function excuseSkippedDate(
  calendar: TrainingCalendar,
  previousDay: LocalDate,
  shiftMinutes: number,
): DayOverride[] {
  if (shiftMinutes < DATE_SKIPPING_SHIFT_MINUTES) return [];
  const elapsedDays = listDates(previousDay, addDays(calendar.today, -1));
  const candidates = elapsedDays.length > 1 ? elapsedDays.slice(1) : elapsedDays;
  const day = findLast(candidates, (date) => getDayStatus(calendar, date) === 'missed');
  return day ? [{ day, isTraining: false, routineId: null }] : [];
}

/**
 * After a clock change the plan's schedule can be dated in the future, and the app follows it all
 * the same. This records what it showed since `previousDay`, so that no schedule has to be redated.
 */
export function recordDaysBeforeSchedule(
  calendar: TrainingCalendar,
  previousDay: LocalDate,
): DayOverride[] {
  const { today, schedules, sessions } = calendar;
  const schedule = schedules.at(-1);
  // Sessions around these dates mean that the clock is behind, and that they are history.
  const isHistory = sessions.some(
    ({ day }) => day > previousDay && day <= addDays(today, WEEKDAYS.length),
  );
  if (!schedule || isHistory) return [];
  return (
    listDates(previousDay, addDays(today, -1))
      .filter((day) => day < schedule.since && !findOverride(calendar, day))
      .filter((day) => !isEqual(getScheduledSlot(schedule, day), getSlot(calendar, day)))
      .map((day) => ({ ...getScheduledSlot(schedule, day), day }))
      // Once that date is reached, the earlier clock may have been the wrong one: only excuse days.
      .filter(({ isTraining }) => !isTraining || today < schedule.since)
  );
}
