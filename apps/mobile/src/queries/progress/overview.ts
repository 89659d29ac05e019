import type { Muscle } from '@tokkun/contract';
import { addDays, mondayOf, type LocalDate } from '@tokkun/rules';
import orderBy from 'lodash/orderBy';

import type { Account } from '../../account/account';
import type { Catalog } from '../../account/catalog';
import { readWorkingSetsBetween, type ExerciseSets } from '../../db/historyRepo';
import type { WeekXp } from '../../db/xpRepo';
import { readStreakCalendar, readWeeklyXp, type StreakCalendar } from '../game/progress';

const ASSISTING_SHARE = 0.5;

export interface MuscleSets {
  muscle: Muscle;
  sets: number;
}

export interface Overview {
  weeks: WeekXp[];
  /** This week's, the hardest worked first. */
  muscles: MuscleSets[];
}

export function readOverview(account: Account, today: LocalDate): Promise<Overview> {
  const monday = mondayOf(today);
  return account.db.read(async (sql) => ({
    weeks: await readWeeklyXp(sql, today),
    muscles: setsByMuscle(
      await readWorkingSetsBetween(sql, monday, addDays(monday, 6)),
      account.catalog.getState(),
    ),
  }));
}

export function readMonth(
  account: Account,
  today: LocalDate,
  inMonth: LocalDate,
): Promise<StreakCalendar> {
  return account.db.read((sql) => readStreakCalendar(sql, today, inMonth));
}

/** Strength work only: a hamstring stretch is no set for the hamstrings. */
function setsByMuscle(done: ExerciseSets[], catalog: Catalog): MuscleSets[] {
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
