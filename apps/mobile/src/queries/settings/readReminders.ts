import { addDays, buildAgenda, getSlot, listDueWorkouts, worldLine } from '@tokkun/rules';
import type { DateRange } from '@tokkun/rules';
import upperFirst from 'lodash/upperFirst';

import { formatTerm } from '../../utils/terms';
import type { Account } from '../../account/account';
import { readCalendar } from '../../db/calendarRepo';
import { readThemeId } from '../../db/characterRepo';
import { readTraining } from '../../db/trainingRepo';
import type { DatedReminder } from '../../services/reminders';

/** iOS keeps 64 pending notifications. This is over nine weeks at six days a week, with room to spare. */
const MAX_REMINDERS = 56;
const HORIZON_DAYS = 365;

/** One reminder for each of the next workouts that are due, in the world's voice. */
export function readReminders(account: Account): Promise<DatedReminder[]> {
  return account.db.read(async (sql) => {
    const themeId = await readThemeId(sql);
    if (themeId === null) return [];
    const world = account.catalog.getState().theme(themeId);
    const today = account.today();
    const range: DateRange = [today, addDays(today, HORIZON_DAYS)];
    const calendar = await readCalendar(sql, today, range);
    const workouts = listDueWorkouts(buildAgenda(calendar, await readTraining(sql, today), range));
    const heading = `${upperFirst(formatTerm('workout', world.terms.workout))} today`;
    return workouts.slice(0, MAX_REMINDERS).map(({ date, name }) => ({
      date,
      // The routine of a rotation day is not known until the workouts before it are done.
      title: getSlot(calendar, date).routineId ? `${heading}: ${name}` : heading,
      body: worldLine(world, 'reminder', date),
    }));
  });
}
