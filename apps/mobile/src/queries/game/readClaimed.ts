import { rankProgress, type LocalDate, type RankProgress } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { readCharacter } from '../../db/characterRepo';
import { readPaidKeys } from '../../db/rewardRepo';

export interface Claimed {
  questIds: string[];
  boss: boolean;
  progress: RankProgress;
}

/** Which of these quests and that week's boss have been paid for, and the XP as it now stands. */
export function readClaimed(
  account: Account,
  questIds: string[],
  weekStart: LocalDate,
): Promise<Claimed> {
  return account.db.read(async (sql) => ({
    questIds: await readPaidKeys(sql, 'quest', questIds),
    boss: (await readPaidKeys(sql, 'boss', [weekStart])).length > 0,
    progress: rankProgress(await readCharacter(sql)),
  }));
}
