import { mondayOf, type WeekPlan } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { readFightsBefore, readUnclaimedBefore } from '../../db/fightRepo';
import type { WeekSession } from '../../db/questRepo';
import { fightView, type FightView } from './fightView';
import { readGame } from './gameState';
import { getWeekPlan } from './weekPlanView';

export interface BossView {
  fight: FightView;
  /** Newest first. */
  damageLog: WeekSession[];
  weekPlan: WeekPlan;
  /** The newest page of earlier victories that wait for Claim. */
  unclaimed: FightView[];
}

export function readBoss(account: Account): Promise<BossView> {
  return readGame(account, async (state, sql) => {
    const { fight, sessions, today } = state;
    const unclaimed = await readUnclaimedBefore(sql, fight.weekStart);
    return {
      fight: fightView(account, fight, today),
      damageLog: sessions,
      weekPlan: getWeekPlan(account, state),
      unclaimed: unclaimed.map((victory) => fightView(account, victory, today)),
    };
  });
}

/** A page of the fights before `last`, or before this week's, newest first. */
export async function readPastFights(
  account: Account,
  last: FightView | null,
): Promise<FightView[]> {
  const today = account.today();
  const week = last?.weekStart ?? mondayOf(today);
  const fights = await account.db.read((sql) => readFightsBefore(sql, week));
  return fights.map((fight) => fightView(account, fight, today));
}
