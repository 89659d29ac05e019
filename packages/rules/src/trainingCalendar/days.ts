import findLast from 'lodash/findLast';

import { addDays, weekdayOf, type LocalDate } from '../calendar';
import type { Schedule } from '../plan/model';
import type { CalendarSession, DayStatus, Pause, Slot, TrainingCalendar } from './model';

export function getScheduledSlot(schedule: Schedule | undefined, date: LocalDate): Slot {
  const dateWeekday = weekdayOf(date);
  const day = schedule?.days.find(({ weekday }) => weekday === dateWeekday);
  return { isTraining: day !== undefined, routineId: day?.routineId ?? null };
}

/** The first schedule also applies to earlier dates, in case the clock was ahead at onboarding. */
export function findScheduleOn(
  { schedules }: TrainingCalendar,
  date: LocalDate,
): Schedule | undefined {
  return findLast(schedules, ({ since }) => since <= date) ?? schedules[0];
}

export function findOverride({ overrides }: TrainingCalendar, date: LocalDate): Slot | undefined {
  return overrides.find(({ day }) => day === date);
}

/** From today on this follows the plan's schedule, even if that is dated in the future. */
export function getSlot(calendar: TrainingCalendar, date: LocalDate): Slot {
  const schedule =
    date < calendar.today ? findScheduleOn(calendar, date) : calendar.schedules.at(-1);
  return findOverride(calendar, date) ?? getScheduledSlot(schedule, date);
}

export function findFulfilment(
  { sessions }: TrainingCalendar,
  date: LocalDate,
): CalendarSession | undefined {
  return sessions.find(({ scheduledDay }) => scheduledDay === date);
}

export const isTrained = ({ sessions }: TrainingCalendar, date: LocalDate): boolean =>
  sessions.some(({ day }) => day === date);

const includesDate = ({ firstDay, lastDay }: Pause, date: LocalDate): boolean =>
  firstDay <= date && date <= (lastDay ?? date);

/** The pause in force on `date`, or else the next one. */
export function findPauseFrom({ pauses }: TrainingCalendar, date: LocalDate): Pause | null {
  const isUnfinished = ({ lastDay, isResumed }: Pause): boolean =>
    lastDay === null || (isResumed ? date < lastDay : date <= lastDay);
  return pauses.find(isUnfinished) ?? null;
}

export function isPaused(calendar: TrainingCalendar, date: LocalDate): boolean {
  const pause = findPauseFrom(calendar, date);
  return pause !== null && pause.firstDay <= date;
}

/** Whether not training on `date` ends a streak. The answer does not depend on today's date. */
export function isTrainingRequired(calendar: TrainingCalendar, date: LocalDate): boolean {
  const isDoneEarly = (findFulfilment(calendar, date)?.day ?? date) < date;
  if (isDoneEarly || calendar.pauses.some((pause) => includesDate(pause, date))) return false;
  // A day that began as a rest day stays one, even if a new schedule then planned it.
  const isScheduled = [addDays(date, -1), date].every(
    (inForceOn) => getScheduledSlot(findScheduleOn(calendar, inForceOn), date).isTraining,
  );
  return findOverride(calendar, date)?.isTraining ?? isScheduled;
}

/** Such a date is outside the game: it is never missed, and its workouts earn nothing. */
export function isBeforeFirstDay(
  { today, firstDay }: Pick<TrainingCalendar, 'today' | 'firstDay'>,
  date: LocalDate,
): boolean {
  return date < today && date < (firstDay ?? today);
}

export function getDayStatus(calendar: TrainingCalendar, date: LocalDate): DayStatus {
  const { today } = calendar;
  const fulfilment = findFulfilment(calendar, date);
  const isJudged = date < today && !isBeforeFirstDay(calendar, date);
  if (isJudged && !isTrained(calendar, date) && isTrainingRequired(calendar, date)) {
    return fulfilment ? 'made-up' : 'missed';
  }
  if (fulfilment) return 'done';
  if (isPaused(calendar, date)) return 'paused';
  if (!getSlot(calendar, date).isTraining) return 'rest';
  return date < today ? 'excused' : 'due';
}
