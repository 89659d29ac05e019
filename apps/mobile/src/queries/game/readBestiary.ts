import { RANKS, type Rank, type World } from '@tokkun/contract';

import type { Account } from '../../account/account';
import { readLowestHpByBoss } from '../../db/fightRepo';
import { readGame } from './gameState';

export interface BestiaryEntry {
  boss: World['bossPool'][Rank][number];
  rank: Rank;
  status: 'unknown' | 'met' | 'defeated';
}

export interface Bestiary {
  worldId: string;
  /** From rank E to rank S. */
  entries: BestiaryEntry[];
}

export function readBestiary(account: Account, worldId: string): Promise<Bestiary> {
  const { bossPool } = account.catalog.getState().theme(worldId);
  const bosses = RANKS.flatMap((rank) => bossPool[rank].map((boss) => ({ boss, rank })));
  const bossIds = bosses.map(({ boss }) => boss.id);

  return readGame(account, async ({ fight }, sql) => {
    const lowestHpByBoss = await readLowestHpByBoss(sql, bossIds);
    function getStatus(bossId: string): BestiaryEntry['status'] {
      if (lowestHpByBoss.get(bossId) === 0) return 'defeated';
      // Without a subscription, this week's fight is shown but not stored.
      return lowestHpByBoss.has(bossId) || bossId === fight.boss.id ? 'met' : 'unknown';
    }
    return {
      worldId,
      entries: bosses.map((entry) => ({ ...entry, status: getStatus(entry.boss.id) })),
    };
  });
}
