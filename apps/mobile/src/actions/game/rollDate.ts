import { excuseSkippedDate, getUtcOffset, recordDaysBeforeSchedule } from '@tokkun/rules';
import type { Character, DateRange } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { hasScheduleAfter, readCalendar, saveOverrides } from '../../db/calendarRepo';
import type { Sql } from '../../db/database';
import { updateStreak } from './trainedDays';

/** Adjusts the days of `range` for a change of time zone by `shiftMinutes`, or a corrected clock. */
async function adjustElapsedDays(sql: Sql, range: DateRange, shiftMinutes: number): Promise<void> {
  const [previousDay, today] = range;
  if (shiftMinutes === 0 && !(await hasScheduleAfter(sql, previousDay))) return;
  const calendar = await readCalendar(sql, today, range);
  const overrides = [
    ...recordDaysBeforeSchedule(calendar, previousDay),
    ...excuseSkippedDate(calendar, previousDay, shiftMinutes),
  ];
  if (overrides.length === 0) return;
  await saveOverrides(sql, overrides);
  await updateStreak(sql, today, range);
}

/** Returns `character` with today's date and time zone, for the caller to save. */
export async function rollDate(
  sql: Sql,
  account: Account,
  character: Character,
): Promise<Character> {
  const today = account.today();
  const utcOffset = getUtcOffset(account.now());
  const { rolledOn, rolledUtcOffset } = character;
  if (today === rolledOn && rolledUtcOffset !== null) return character;
  if (today > rolledOn) {
    await adjustElapsedDays(sql, [rolledOn, today], utcOffset - (rolledUtcOffset ?? utcOffset));
  }
  return { ...character, rolledOn: today, rolledUtcOffset: utcOffset };
}
