import type { TrainingCalendar } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { readCalendar } from '../../db/calendarRepo';
import { readCharacter, saveCharacter } from '../../db/characterRepo';
import type { Sql } from '../../db/database';
import { advanceGameToToday } from '../game/periods';
import { updateStreakFromToday } from '../game/trainedDays';

/** Runs a change to what is due from today on, as one transaction. */
export function changeCalendar(
  account: Account,
  change: (sql: Sql, calendar: TrainingCalendar) => Promise<void>,
): Promise<void> {
  return account.db.write(async (sql) => {
    const today = account.today();
    // This week's fight and the current quests are frozen from the calendar as it was.
    const { character } = await advanceGameToToday(sql, account, await readCharacter(sql));
    await saveCharacter(sql, character);
    await change(sql, await readCalendar(sql, today));
    await updateStreakFromToday(sql, today);
  });
}
