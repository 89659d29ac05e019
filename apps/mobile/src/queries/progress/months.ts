import { addDays, getMonthRange, type LocalDate } from '@tokkun/rules';
import maxBy from 'lodash/maxBy';

import type { Account } from '../../account/account';
import { readWorkingSetsBetween, type ExerciseSets } from '../../db/historyRepo';
import { countTrophies } from '../../db/recordRepo';
import type { MonthTotals } from '../../db/tables';
import { readMonthlyTotals } from '../../db/totalsRepo';

const MONTHS_PER_PAGE = 12;

export interface MonthRecap extends MonthTotals {
  /** The last earlier month with a session. */
  previous: MonthTotals | null;
  /** Those set in the month that still stand. */
  recordCount: number;
  mostTrained: ExerciseSets | null;
}

/** Of `month`, or of the last month before it that has a session. Null if there is none. */
export function readMonthRecap(account: Account, month: LocalDate): Promise<MonthRecap | null> {
  return account.db.read(async (sql) => {
    const [totals, previous = null] = await readMonthlyTotals(sql, month, 2);
    if (!totals) return null;
    const range = getMonthRange(totals.month);
    return {
      ...totals,
      previous,
      recordCount: await countTrophies(sql, range),
      mostTrained: maxBy(await readWorkingSetsBetween(sql, ...range), 'sets') ?? null,
    };
  });
}

/** The months that have a session, newest first. */
export function readMonthsPage(account: Account, last: MonthTotals | null): Promise<MonthTotals[]> {
  const lastDay = last ? addDays(last.month, -1) : account.today();
  return account.db.read((sql) => readMonthlyTotals(sql, lastDay, MONTHS_PER_PAGE));
}
