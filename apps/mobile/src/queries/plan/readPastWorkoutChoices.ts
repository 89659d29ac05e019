import { addDays, findDayToMakeUp, getSlot, isBeforeFirstDay } from '@tokkun/rules';
import type { LocalDate, Routine } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { readCalendar } from '../../db/calendarRepo';
import { readTraining } from '../../db/trainingRepo';

export interface PastWorkoutChoices {
  day: LocalDate;
  routines: Routine[];
  /** The routine that was scheduled on `day`. */
  scheduledId: string | null;
}

/** Without `chosenDay`, the day is the latest missed one, or else yesterday. */
export function readPastWorkoutChoices(
  account: Account,
  chosenDay: LocalDate | null,
): Promise<PastWorkoutChoices> {
  return account.db.read(async (sql) => {
    const today = account.today();
    const { plan } = await readTraining(sql, today);
    const calendar = await readCalendar(sql, today, [chosenDay ?? today, chosenDay ?? today]);
    const yesterday = addDays(today, -1);
    const recentDay = isBeforeFirstDay(calendar, yesterday) ? today : yesterday;
    const day = chosenDay ?? findDayToMakeUp(calendar) ?? recentDay;
    return { day, routines: plan.routines, scheduledId: getSlot(calendar, day).routineId };
  });
}
