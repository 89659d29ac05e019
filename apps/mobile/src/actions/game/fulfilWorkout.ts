import { resolveFulfilment } from '@tokkun/rules';
import type { LocalDate, SessionHead, TrainingCalendar } from '@tokkun/rules';

import { saveOverrides } from '../../db/calendarRepo';
import type { Sql } from '../../db/database';
import { saveScheduledDay } from '../../db/sessionRepo';

export type CalendarEntry = Pick<SessionHead, 'id' | 'day' | 'routineId' | 'scheduledDay'>;

/** Stores which scheduled workout `session` fulfils. `calendar` must not include the session. */
export async function fulfilWorkout(
  sql: Sql,
  calendar: TrainingCalendar,
  { id, day, routineId, scheduledDay: makeUpFor }: CalendarEntry,
): Promise<LocalDate | null> {
  if (routineId === null) return null;
  const { scheduledDay, overrides } = resolveFulfilment(calendar, { routineId, day, makeUpFor });
  await saveOverrides(sql, overrides);
  await saveScheduledDay(sql, id, scheduledDay);
  return scheduledDay;
}
