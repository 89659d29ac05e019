import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';

import { listDates, sundayOf, type LocalDate } from '../../calendar';
import type { Routine } from '../../plan/model';
import { isPaused } from '../../trainingCalendar';
import { DAILY_SESSION_LIMIT } from '../balance';
import type { WeekPlanInput } from './model';

/** Room for one extra session. */
export interface ExtraSlot {
  date: LocalDate;
  /** How many extras precede it on that date, including those already done. */
  index: number;
  /** A workout is due or done on that date. */
  hasWorkout: boolean;
  /** That workout's routine, if it has one. */
  routine: Routine | null;
}

export function getDailySessionLimit(daysPerWeek: number): number {
  const { standard, frequent, frequentFromDaysPerWeek } = DAILY_SESSION_LIMIT;
  return daysPerWeek >= frequentFromDaysPerWeek ? frequent : standard;
}

function listDaySlots({ agenda, sessions, profile }: WeekPlanInput, date: LocalDate): ExtraSlot[] {
  const [doneMissions, doneWorkouts] = partition(
    sessions.filter(({ day }) => day === date),
    ({ kind }) => kind === 'mission',
  );
  const dueDay = agenda.find((day) => day.date === date && day.status === 'due');
  const routine = (dueDay ?? agenda.find(({ doneOn }) => doneOn === date))?.routine ?? null;
  const workoutCount = doneWorkouts.length + (dueDay ? 1 : 0);
  const freeCount = getDailySessionLimit(profile.daysPerWeek) - workoutCount - doneMissions.length;
  return times(freeCount, (offset) => ({
    date,
    index: doneMissions.length + offset,
    hasWorkout: workoutCount > 0,
    routine,
  }));
}

/**
 * The free slots from today to Sunday, in fill order: one extra a day before any second one, rest
 * days first, and early days first so that a skipped extra can still be replaced. The order does
 * not depend on today's date, which keeps the plan stable while it is followed.
 */
export function listExtraSlots(input: WeekPlanInput): ExtraSlot[] {
  const { calendar } = input;
  const slots = listDates(calendar.today, sundayOf(calendar.today))
    .filter((date) => !isPaused(calendar, date))
    .flatMap((date) => listDaySlots(input, date));
  return sortBy(slots, 'index', 'hasWorkout', 'date');
}
