import { listMoveTargets, swapSlots, type LocalDate } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { saveOverrides, widenRange } from '../../db/calendarRepo';
import { moveScheduledDay } from '../../db/sessionRepo';
import { requireUnlocked, UserError } from '../errors';
import { changeCalendar } from './changeCalendar';

/** Moves the workout that is due on `from` to a free day, for that week only. Returns `to`. */
export async function rescheduleWorkout(
  account: Account,
  { from, to }: { from: LocalDate; to: LocalDate },
): Promise<LocalDate> {
  requireUnlocked(account);
  await changeCalendar(account, async (sql, calendar) => {
    if (!listMoveTargets(calendar, from).includes(to)) {
      throw new UserError('That workout can no longer move to that day.');
    }
    await saveOverrides(sql, swapSlots(calendar, from, to));
    // If the workout of `to` was done early, its session follows it to `from`.
    await moveScheduledDay(sql, { from: to, to: from }, widenRange([to, to]));
  });
  return to;
}
