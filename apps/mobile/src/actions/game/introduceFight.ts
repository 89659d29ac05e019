import type { Account } from '../../account/account';
import { saveFight } from '../../db/fightRepo';
import { findWeekOpening, type WeekOpening } from '../../queries/game/readWeekOpening';

/** Returns this week's opening if it is due, and stores it as shown. */
export function introduceFight(account: Account): Promise<WeekOpening | null> {
  return account.db.write(async (sql) => {
    const opening = await findWeekOpening(sql, account);
    if (opening) await saveFight(sql, { ...opening.fight, isIntroduced: true });
    return opening;
  });
}
