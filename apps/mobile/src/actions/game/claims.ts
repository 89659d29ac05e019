import {
  bossReward,
  questId,
  questReward,
  questStanding,
  titleText,
  withReward,
  type LocalDate,
  type Reward,
} from '@tokkun/rules';

import type { Account } from '../../account/account';
import { readCharacter, saveCharacter } from '../../db/characterRepo';
import type { Sql } from '../../db/database';
import { findFight, saveFight } from '../../db/fightRepo';
import { insertRewards, readPaidKeys } from '../../db/rewardRepo';
import { countTimesEarned } from '../../db/titleRepo';
import type { GameState } from '../../queries/game/gameState';
import { readMilestoneGear } from '../../queries/game/readGear';
import { UserError, requireSubscription } from '../errors';
import { calculateGrowth, type Growth } from './growth';
import { openPeriods } from './periods';

export interface Claim extends Growth {
  xp: number;
  /** Its id is what `equipTitle` takes. */
  title: { id: number; name: string } | null;
}

/** Gives null if it is known to be paid. */
type FindReward = (sql: Sql, state: GameState) => Promise<Reward | null>;

function claim(account: Account, findReward: FindReward): Promise<Claim | null> {
  return account.db.write(async (sql) => {
    requireSubscription(account);
    const state = await openPeriods(sql, account, await readCharacter(sql));
    const reward = await findReward(sql, state);
    if (!reward) return null;
    const [paid] = await insertRewards(sql, [reward], state.today);
    if (!paid) return null;

    const character = withReward(state.character, paid);
    await saveCharacter(sql, character);
    const title = paid.title && { id: paid.id, name: titleText(paid.title) };
    const newGear = paid.source === 'boss' ? await readMilestoneGear(sql, 'victories') : [];
    return { ...calculateGrowth(state, character, newGear), xp: paid.xp, title };
  });
}

/** Pays a complete quest of today or this week. Null when it has been paid already. */
export function claimQuest(account: Account, id: string): Promise<Claim | null> {
  return claim(account, async (sql, { quests, sessions, calendar, theme }) => {
    if ((await readPaidKeys(sql, 'quest', [id])).length > 0) return null;
    const quest = quests.find((candidate) => questId(candidate) === id);
    if (!quest) throw new UserError('This reward has expired.');
    if (questStanding(quest, sessions, calendar).status === 'open') {
      throw new UserError('This quest is not complete yet.');
    }
    return questReward(theme.id, quest);
  });
}

/** Pays for that week's defeated boss, however long ago. Null when it has been paid already. */
export function claimBoss(account: Account, weekStart: LocalDate): Promise<Claim | null> {
  return claim(account, async (sql, { character, today }) => {
    const fight = await findFight(sql, weekStart);
    if (fight?.claimed) return null;
    if (!fight || fight.hp > 0 || weekStart > today) {
      throw new UserError('This boss has not been defeated.');
    }
    await saveFight(sql, { ...fight, claimed: true });
    const earlierVictories = await countTimesEarned(sql, fight.boss.title);
    return bossReward(fight, character, earlierVictories);
  });
}
