import { weekdayOf, type LocalDate, type Weekday } from '@tokkun/rules';
import sumBy from 'lodash/sumBy';

import type { Account } from '../../account/account';
import { findFight, readDailyTotals } from '../../db/fightRepo';
import { findCompletedWeekNumber } from '../../db/gearRepo';
import { fightView, type FightView } from './fightView';
import { listGearByRequirement, type GearPiece } from './readGear';

export interface WeekSummary {
  fight: FightView;
  sessionCount: number;
  setCount: number;
  /** The HP that the boss lost. */
  damage: number;
  trainedWeekdays: Weekday[];
  /** What the week earned by being full. */
  gear: GearPiece[];
}

/** Null if no fight is stored for the week. */
export function readWeekSummary(
  account: Account,
  weekStart: LocalDate,
): Promise<WeekSummary | null> {
  return account.db.read(async (sql) => {
    const fight = await findFight(sql, weekStart);
    if (!fight) return null;
    const days = await readDailyTotals(sql, weekStart);
    const count = await findCompletedWeekNumber(sql, weekStart);
    return {
      fight: fightView(account, fight, account.today()),
      sessionCount: sumBy(days, 'sessionCount'),
      setCount: sumBy(days, 'setCount'),
      damage: fight.maxHp - fight.hp,
      trainedWeekdays: days.map(({ day }) => weekdayOf(day)),
      gear: count === null ? [] : listGearByRequirement({ source: 'weeks', count }),
    };
  });
}
