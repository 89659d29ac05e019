import partition from 'lodash/partition';

import { listDates, mondayOf, sundayOf, type LocalDate } from '../calendar';
import { findFulfilment, getDayStatus, isBeforeFirstDay, isTrainingRequired } from './days';
import type { TrainingCalendar } from './model';

/** The smallest plan's. It applies when a pause or a late start shortens the week. */
const MIN_WORKOUTS_PER_WEEK = 2;

/** Whether every workout that the plan asked for in the week of `date` has been done. */
export function isPlanWeekComplete(calendar: TrainingCalendar, date: LocalDate): boolean {
  const [doneDays, otherDays] = partition(listDates(mondayOf(date), sundayOf(date)), (day) =>
    findFulfilment(calendar, day),
  );
  const hasWorkout = (day: LocalDate): boolean =>
    getDayStatus(calendar, day) === 'due' ||
    (isTrainingRequired(calendar, day) && !isBeforeFirstDay(calendar, day));
  return doneDays.length >= MIN_WORKOUTS_PER_WEEK && !otherDays.some(hasWorkout);
}

/** The workouts that the plan asks for in the week of `date`, done or not. */
export function countPlannedWorkouts(calendar: TrainingCalendar, date: LocalDate): number {
  return listDates(mondayOf(date), sundayOf(date)).filter(
    (day) =>
      !isBeforeFirstDay(calendar, day) && !['rest', 'paused'].includes(getDayStatus(calendar, day)),
  ).length;
}
