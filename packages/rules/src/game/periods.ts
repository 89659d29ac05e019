import { WEEKDAYS, addDays, mondayOf, startOfDay, type Instant, type LocalDate } from '../calendar';

export const QUEST_SCOPES = ['daily', 'weekly'] as const;
export type QuestScope = (typeof QUEST_SCOPES)[number];

/** The date that names the day or the week which holds `date`. */
export function periodStartOf(scope: QuestScope, date: LocalDate): LocalDate {
  return scope === 'daily' ? date : mondayOf(date);
}

export const sundayOf = (date: LocalDate): LocalDate =>
  addDays(mondayOf(date), WEEKDAYS.length - 1);

/** The period's last instant where the device is now: its dates are frozen, and travel moves this. */
export function periodDeadline(scope: QuestScope, date: LocalDate): Instant {
  const lastDay = scope === 'daily' ? date : sundayOf(date);
  return startOfDay(addDays(lastDay, 1)) - 1;
}
