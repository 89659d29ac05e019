import { mondayOf } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { findFight } from '../../db/fightRepo';
import { fightView, type FightView } from './fightView';

/** Null if this week's fight is not stored, which happens only without a subscription. */
export async function readCurrentFight(account: Account): Promise<FightView | null> {
  const today = account.today();
  const fight = await account.db.read((sql) => findFight(sql, mondayOf(today)));
  return fight && fightView(account, fight, today);
}
