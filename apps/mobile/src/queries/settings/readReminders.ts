import { getPlanDays } from '@tokkun/rules';
import upperFirst from 'lodash/upperFirst';

import type { Account } from '../../account/account';
import { readThemeId } from '../../db/characterRepo';
import { readTraining } from '../../db/trainingRepo';
import type { WeeklyReminder } from '../../services/reminders';

/** One reminder for each training day, in the world's voice. */
export function readReminders(account: Account): Promise<WeeklyReminder[]> {
  return account.db.read(async (sql) => {
    const themeId = await readThemeId(sql);
    if (themeId === null) return [];
    const { terms, lines } = account.catalog.getState().theme(themeId);
    const { plan } = await readTraining(sql, account.today());
    return getPlanDays(plan).map(({ weekday, name }, index) => ({
      weekday,
      title: `${upperFirst(terms.workout)} today: ${name}`,
      body: lines.reminder[index % lines.reminder.length] ?? '',
    }));
  });
}
