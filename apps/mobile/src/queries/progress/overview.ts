import type { Muscle } from '@tokkun/contract';
import { addDays, getMonthRange, type LocalDate } from '@tokkun/rules';
import orderBy from 'lodash/orderBy';

import type { Account } from '../../account/account';
import type { Catalog } from '../../account/catalog';
import { readWorkingSetsBetween, type ExerciseSets } from '../../db/historyRepo';
import type { TrainingTotals } from '../../db/tables';
import { readLifetimeTotals, readLoggedDays, type LoggedDays } from '../../db/totalsRepo';
import type { WeekXp } from '../../db/xpRepo';
import { readStreakCalendar, readWeeklyXp, type StreakCalendar } from '../game/progress';

const ASSISTING_SHARE = 0.5;

export interface MuscleSets {
  muscle: Muscle;
  sets: number;
}

export interface Overview {
  weeks: WeekXp[];
  totals: TrainingTotals;
}

export function readOverview(account: Account, today: LocalDate): Promise<Overview> {
  return account.db.read(async (sql) => ({
    weeks: await readWeeklyXp(sql, today),
    totals: await readLifetimeTotals(sql),
  }));
}

export function readMonth(
  account: Account,
  today: LocalDate,
  inMonth: LocalDate,
): Promise<StreakCalendar & LoggedDays> {
  return account.db.read(async (sql) => ({
    ...(await readStreakCalendar(sql, today, inMonth)),
    ...(await readLoggedDays(sql, getMonthRange(inMonth))),
  }));
}

/** For the `dayCount` days that end with `today`, the hardest worked first. */
export async function readMuscleSets(
  account: Account,
  today: LocalDate,
  dayCount: number,
): Promise<MuscleSets[]> {
  const sets = await account.db.read((sql) =>
    readWorkingSetsBetween(sql, addDays(today, 1 - dayCount), today),
  );
  return countSetsByMuscle(sets, account.catalog.getState());
}

/** Strength work only: a hamstring stretch is no set for the hamstrings. */
function countSetsByMuscle(done: ExerciseSets[], catalog: Catalog): MuscleSets[] {
  const totals = new Map<Muscle, number>();
  for (const { exerciseId, sets } of done) {
    const { category, muscles } = catalog.exercise(exerciseId);
    if (category !== 'strength') continue;
    muscles.forEach((muscle, index) =>
      totals.set(muscle, (totals.get(muscle) ?? 0) + sets * (index === 0 ? 1 : ASSISTING_SHARE)),
    );
  }
  return orderBy(
    [...totals].map(([muscle, sets]) => ({ muscle, sets })),
    ['sets', 'muscle'],
    ['desc', 'asc'],
  );
}
