import { addDays, buildAgenda, getSlot, listDueWorkouts, worldLine } from '@tokkun/rules';
import type { DateRange } from '@tokkun/rules';
import sortBy from 'lodash/sortBy';
import upperFirst from 'lodash/upperFirst';

import type { Account } from '../../account/account';
import { readCalendar } from '../../db/calendarRepo';
import { readThemeId } from '../../db/characterRepo';
import { readTraining } from '../../db/trainingRepo';
import type { DatedReminder } from '../../services/reminders';
import { formatTerm } from '../../utils/terms';
import { readFinishingReminder } from './readFinishingReminder';

/** iOS keeps 64 pending notifications. This is over nine weeks at six days a week, with room to spare. */
const MAX_REMINDERS = 56;
const HORIZON_DAYS = 365;

/** A date holds one reminder, so a workout's keeps its title and takes the body of `added`. */
function mergeReminder(reminders: DatedReminder[], added: DatedReminder): DatedReminder[] {
  const replaced = reminders.find(({ date }) => date === added.date);
  const others = reminders.filter((reminder) => reminder !== replaced);
  return sortBy([...others, { ...added, title: replaced?.title ?? added.title }], 'date');
}

/** One reminder for each of the next due workouts, and one for a nearly defeated boss. */
export function readReminders(account: Account): Promise<DatedReminder[]> {
  return account.db.read(async (sql) => {
    const themeId = await readThemeId(sql);
    if (themeId === null) return [];
    const world = account.catalog.getState().theme(themeId);
    const today = account.today();
    const range: DateRange = [today, addDays(today, HORIZON_DAYS)];
    const calendar = await readCalendar(sql, today, range);
    const training = await readTraining(sql, today);
    const workouts = listDueWorkouts(buildAgenda(calendar, training, range));
    const heading = `${upperFirst(formatTerm('workout', world.terms.workout))} today`;
    const reminders = workouts.slice(0, MAX_REMINDERS).map(({ date, name }) => ({
      date,
      // The routine of a rotation day is not known until the workouts before it are done.
      title: getSlot(calendar, date).routineId ? `${heading}: ${name}` : heading,
      body: worldLine(world, 'reminder', date),
    }));
    const finishingReminder = await readFinishingReminder(sql, account, calendar, training.profile);
    return finishingReminder ? mergeReminder(reminders, finishingReminder) : reminders;
  });
}
