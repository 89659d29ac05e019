import { WEEKDAYS, addDays, listDates, sundayOf, type LocalDate } from '../calendar';
import { findFulfilment, getDayStatus, getSlot, isPaused } from './days';
import type { DayOverride, TrainingCalendar } from './model';
import { swapSlots } from './moves';

/** A missed workout can be made up for this many days. */
export const MAKE_UP_DAYS = 6;
/** No session is further than this from the workout that it fulfils. */
export const MAX_FULFILMENT_DAYS = 2 * WEEKDAYS.length;

export const getEndOfNextWeek = (date: LocalDate): LocalDate =>
  addDays(sundayOf(date), WEEKDAYS.length);

interface DoneRoutine {
  routineId: string;
  day: LocalDate;
  /** The missed date that the user chose to make up. */
  makeUpFor: LocalDate | null;
}

export interface Fulfilment {
  /** Null for an extra workout. */
  scheduledDay: LocalDate | null;
  /** Set when two workouts trade places. */
  overrides: DayOverride[];
}

/**
 * Finds the scheduled workout that a session fulfils. In order: the chosen make-up, the routine's
 * next open day in that week, the very next planned day, or the routine's latest missed day.
 * `calendar` must not include the session.
 */
export function resolveFulfilment(
  calendar: TrainingCalendar,
  { routineId, day, makeUpFor }: DoneRoutine,
): Fulfilment {
  const isInRotation = calendar.schedules.at(-1)?.rotation.includes(routineId) ?? false;
  const isPlanned = (date: LocalDate): boolean =>
    getSlot(calendar, date).isTraining && !isPaused(calendar, date);
  const isMissed = (date: LocalDate): boolean => getDayStatus(calendar, date) === 'missed';
  const isOpen = (date: LocalDate): boolean =>
    date === day
      ? isPlanned(date) && !findFulfilment(calendar, date)
      : getDayStatus(calendar, date) === 'due' || isMissed(date);

  function isOpenForRoutine(date: LocalDate): boolean {
    const slotRoutineId = getSlot(calendar, date).routineId;
    return isOpen(date) && (slotRoutineId === null ? isInRotation : slotRoutineId === routineId);
  }

  if (makeUpFor && listMakeUpDates(day).includes(makeUpFor) && isMissed(makeUpFor)) {
    return { scheduledDay: makeUpFor, overrides: [] };
  }
  const openDay = listDates(day, sundayOf(day)).find(isOpenForRoutine);
  if (openDay && openDay !== day && isOpen(day)) {
    return { scheduledDay: day, overrides: swapSlots(calendar, day, openDay) };
  }
  const nextPlannedDay = listDates(addDays(day, 1), getEndOfNextWeek(day)).find(isPlanned);
  const otherDays = [nextPlannedDay ?? [], listMakeUpDates(day)].flat();
  return { scheduledDay: openDay ?? otherDays.find(isOpenForRoutine) ?? null, overrides: [] };
}

/** The dates that a workout on `day` could make up, latest first. */
const listMakeUpDates = (day: LocalDate): LocalDate[] =>
  listDates(addDays(day, -MAKE_UP_DAYS), addDays(day, -1)).reverse();

/** The latest missed date, until it is too old or a scheduled workout is done after it. */
export function findDayToMakeUp(calendar: TrainingCalendar): LocalDate | null {
  const missedDay = listMakeUpDates(calendar.today).find(
    (date) => getDayStatus(calendar, date) === 'missed',
  );
  if (!missedDay) return null;
  const isBackOnPlan = calendar.sessions.some(
    ({ day, scheduledDay }) => day > missedDay && scheduledDay !== null,
  );
  return isBackOnPlan ? null : missedDay;
}
