import { findPauseFrom, type Pause } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { deletePause, savePause } from '../../db/calendarRepo';
import { requireUnlocked, UserError } from '../errors';
import { changeCalendar } from './changeCalendar';

export async function pauseTraining(
  account: Account,
  { firstDay, lastDay }: Omit<Pause, 'isResumed'>,
): Promise<void> {
  requireUnlocked(account);
  await changeCalendar(account, (sql, calendar) => {
    if (firstDay < calendar.today) throw new UserError('A pause can start today or later.');
    if (lastDay !== null && lastDay < firstDay) {
      throw new UserError('A pause cannot end before it starts.');
    }
    if (findPauseFrom(calendar, calendar.today)) {
      throw new UserError('You already have a pause. End it first.');
    }
    return savePause(sql, { firstDay, lastDay, isResumed: false });
  });
}

/** Ends the current pause, or cancels one that has not started. */
export function resumeTraining(account: Account): Promise<void> {
  return changeCalendar(account, async (sql, calendar) => {
    const { today } = calendar;
    const pause = findPauseFrom(calendar, today);
    if (!pause) return;
    if (pause.firstDay > today) await deletePause(sql, pause);
    else await savePause(sql, { ...pause, lastDay: today, isResumed: true });
  });
}
