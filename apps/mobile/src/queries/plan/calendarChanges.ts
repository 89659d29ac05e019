import { findPauseFrom, listMoveTargets, type LocalDate, type Pause } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { readCalendar } from '../../db/calendarRepo';

export async function readMoveTargets(account: Account, from: LocalDate): Promise<LocalDate[]> {
  return listMoveTargets(await account.db.read((sql) => readCalendar(sql, account.today())), from);
}

/** The current pause, or one that has not started. */
export async function readPause(account: Account): Promise<Pause | null> {
  const today = account.today();
  return findPauseFrom(await account.db.read((sql) => readCalendar(sql, today)), today);
}
