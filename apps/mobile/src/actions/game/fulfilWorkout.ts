import { isPlanWeekComplete, mondayOf, resolveFulfilment } from '@tokkun/rules';
import type { LocalDate, SessionHead, TrainingCalendar } from '@tokkun/rules';

import { saveOverrides } from '../../db/calendarRepo';
import type { Sql } from '../../db/database';
import { insertCompletedWeek } from '../../db/gearRepo';
import { saveScheduledDay } from '../../db/sessionRepo';

export type CalendarEntry = Pick<SessionHead, 'id' | 'kind' | 'day' | 'routineId' | 'scheduledDay'>;

interface StoredFulfilment {
  scheduledDay: LocalDate | null;
  /** The session is the first to complete the plan week of `scheduledDay`. */
  completesWeek: boolean;
}

/** Returns true if the plan week of `date` is complete and was not stored before. */
export async function saveWeekIfComplete(
  sql: Sql,
  calendar: TrainingCalendar,
  date: LocalDate,
): Promise<boolean> {
  return isPlanWeekComplete(calendar, date) && insertCompletedWeek(sql, mondayOf(date));
}

/** Stores which scheduled workout `session` fulfils. `calendar` must not include the session. */
export async function fulfilWorkout(
  sql: Sql,
  calendar: TrainingCalendar,
  { id, day, routineId, scheduledDay: makeUpFor }: CalendarEntry,
): Promise<StoredFulfilment> {
  if (routineId === null) return { scheduledDay: null, completesWeek: false };
  const { scheduledDay, overrides } = resolveFulfilment(calendar, { routineId, day, makeUpFor });
  await saveOverrides(sql, overrides);
  await saveScheduledDay(sql, id, scheduledDay);

  const updatedCalendar = {
    ...calendar,
    overrides: [...overrides, ...calendar.overrides],
    sessions: [...calendar.sessions, { day, routineId, scheduledDay }],
  };
  const completesWeek =
    scheduledDay !== null && (await saveWeekIfComplete(sql, updatedCalendar, scheduledDay));
  return { scheduledDay, completesWeek };
}
