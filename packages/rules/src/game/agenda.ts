import sortBy from 'lodash/sortBy';

import { WEEKDAYS, addDays, mondayOf, type LocalDate } from '../calendar';
import type { Plan, PlanDay } from '../plan/model';
import { periodStartOf, type QuestScope } from './periods';

export interface UpcomingWorkout extends PlanDay {
  date: LocalDate;
}

/**
 * Each day of the plan at its next date, soonest first. `doneDays` are this week's dates that
 * already have a planned session.
 */
export function upcomingWorkouts(
  plan: Plan,
  today: LocalDate,
  doneDays: readonly LocalDate[],
): UpcomingWorkout[] {
  const workouts = plan.days.map((planDay) => {
    const date = addDays(mondayOf(today), planDay.weekday);
    const isBehind = date < today || doneDays.includes(date);
    return { ...planDay, date: isBehind ? addDays(date, WEEKDAYS.length) : date };
  });
  return sortBy(workouts, 'date');
}

/** What is left of the plan today, or this week. */
export function workoutsLeft(
  upcoming: readonly UpcomingWorkout[],
  scope: QuestScope,
  today: LocalDate,
): UpcomingWorkout[] {
  return upcoming.filter(({ date }) => periodStartOf(scope, date) === periodStartOf(scope, today));
}
