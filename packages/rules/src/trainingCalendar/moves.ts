import isEqual from 'lodash/isEqual';
import xorWith from 'lodash/xorWith';

import { listDates, mondayOf, sundayOf, weekdayOf, type LocalDate } from '../calendar';
import type { Schedule } from '../plan/model';
import { findFulfilment, getDayStatus, getSlot, isPaused } from './days';
import type { DayOverride, TrainingCalendar } from './model';

/** The overrides that exchange what is scheduled on the two dates. */
export function swapSlots(
  calendar: TrainingCalendar,
  first: LocalDate,
  second: LocalDate,
): DayOverride[] {
  return [
    { ...getSlot(calendar, second), day: first },
    { ...getSlot(calendar, first), day: second },
  ];
}

/** The free days of its week that the workout due on `from` can move to. */
export function listMoveTargets(calendar: TrainingCalendar, from: LocalDate): LocalDate[] {
  if (getDayStatus(calendar, from) !== 'due') return [];
  return listDates(mondayOf(from), sundayOf(from)).filter((date) => {
    if (date < calendar.today || isPaused(calendar, date)) return false;
    const fulfilment = findFulfilment(calendar, date);
    return fulfilment ? fulfilment.day < date : !getSlot(calendar, date).isTraining;
  });
}

/** The dates of the pending overrides whose weekday or routine `schedule` changes. */
export function listOutdatedOverrides(calendar: TrainingCalendar, schedule: Schedule): LocalDate[] {
  const { today, schedules, overrides } = calendar;
  const changedDays = xorWith(schedules.at(-1)?.days, schedule.days, isEqual);
  return overrides
    .filter(({ day, isTraining }) => day > today || (day === today && isTraining))
    .filter(({ day, routineId }) =>
      changedDays.some(
        (changed) =>
          changed.weekday === weekdayOf(day) ||
          (routineId !== null && changed.routineId === routineId),
      ),
    )
    .map(({ day }) => day);
}
