import { addDays, mondayOf, startOfDay, sundayOf, type Instant, type LocalDate } from '../calendar';

export const QUEST_SCOPES = ['daily', 'weekly'] as const;
export type QuestScope = (typeof QUEST_SCOPES)[number];

/** The date that names the day or the week which holds `date`. */
export function periodStartOf(scope: QuestScope, date: LocalDate): LocalDate {
  return scope === 'daily' ? date : mondayOf(date);
}

export function getPeriodEnd(scope: QuestScope, date: LocalDate): LocalDate {
  return scope === 'daily' ? date : sundayOf(date);
}

/** The period's last instant where the device is now: its dates are frozen, and travel moves this. */
export function periodDeadline(scope: QuestScope, date: LocalDate): Instant {
  return startOfDay(addDays(getPeriodEnd(scope, date), 1)) - 1;
}

/** The date whose fight and quests a workout logged for `day` counts for. Null if they have closed. */
export function getOpenCreditDate(day: LocalDate, today: LocalDate): LocalDate | null {
  return mondayOf(day) === mondayOf(today) ? day : null;
}
