import { mondayOf, type LocalDate } from '@tokkun/rules';

import type { Account } from '../../account/account';
import type { Sql } from '../../db/database';
import { findFight, findPreviousFight } from '../../db/fightRepo';
import { readActiveSummary } from '../../db/sessionReadRepo';
import { fightView, type FightView } from './fightView';

export type WeekOpening = {
  fight: FightView;
  /** The week of the fight before it, which may be long ago. */
  previousWeekStart: LocalDate;
};

/** Null if this week's boss has been introduced, or while a session is running. */
export async function findWeekOpening(sql: Sql, account: Account): Promise<WeekOpening | null> {
  const today = account.today();
  const fight = await findFight(sql, mondayOf(today));
  if (!fight || fight.isIntroduced || (await readActiveSummary(sql))) return null;
  const previous = await findPreviousFight(sql, fight.weekStart);
  return (
    previous && { fight: fightView(account, fight, today), previousWeekStart: previous.weekStart }
  );
}

export function readWeekOpening(account: Account): Promise<WeekOpening | null> {
  return account.db.read((sql) => findWeekOpening(sql, account));
}
