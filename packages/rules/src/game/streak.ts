import { addDays, daysBetween, type LocalDate } from '../calendar';
import { isTrainingRequired, type TrainingCalendar } from '../trainingCalendar';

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

/** Whether resting on every day strictly between the two ends a streak. */
function breaksBetween(calendar: TrainingCalendar, from: LocalDate | null, to: LocalDate): boolean {
  if (from === null) return true;
  for (let day = addDays(from, 1); day < to; day = addDays(day, 1)) {
    if (isTrainingRequired(calendar, day)) return true;
  }
  return false;
}

/** Marks where runs start among trained days in order, which follow the trained day `previous`. */
export function linkDays(
  calendar: TrainingCalendar,
  previous: LocalDate | null,
  days: readonly LocalDate[],
): TrainedDay[] {
  return days.map((day, index) => ({
    day,
    startsRun: breaksBetween(calendar, days[index - 1] ?? previous, day),
  }));
}

export function currentStreak(calendar: TrainingCalendar, run: StreakRun): number {
  return breaksBetween(calendar, run.lastDay, calendar.today) ? 0 : run.days;
}

/** The days since the last trained day, or 0 if there is none. */
export function countDaysAway({ lastDay }: StreakRun, today: LocalDate): number {
  return daysBetween(lastDay ?? today, today);
}

/** The longest streak that these days make by themselves. They may repeat, in any order. */
export function longestStreak(calendar: TrainingCalendar, days: readonly LocalDate[]): number {
  let longest = 0;
  let length = 0;
  for (const { startsRun } of linkDays(calendar, null, [...new Set(days)].sort())) {
    length = startsRun ? 1 : length + 1;
    longest = Math.max(longest, length);
  }
  return longest;
}
