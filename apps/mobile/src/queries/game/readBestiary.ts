import { RANKS, type Rank, type World } from '@tokkun/contract';

import type { Account } from '../../account/account';
import { readLowestHpByBoss, readMetBossIds } from '../../db/fightRepo';
import { readGame } from './gameState';

export interface BestiaryEntry {
  boss: World['bossPool'][Rank][number];
  rank: Rank;
  /** An `outgrown` boss was never met, and no new fight draws from its rank's pool. */
  status: 'unknown' | 'outgrown' | 'met' | 'defeated';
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

  return readGame(account, async ({ fight, character }, sql) => {
    const lowestHpByBoss = await readLowestHpByBoss(sql, bossIds);
    // Without a subscription, this week's fight is shown but not stored.
    const metIds = [fight.boss.id, ...(await readMetBossIds(sql, bossIds))];
    function getStatus(bossId: string, rank: Rank): BestiaryEntry['status'] {
      if (lowestHpByBoss.get(bossId) === 0) return 'defeated';
      if (lowestHpByBoss.has(bossId) || metIds.includes(bossId)) return 'met';
      return RANKS.indexOf(rank) < RANKS.indexOf(character.rank) ? 'outgrown' : 'unknown';
    }
    return {
      worldId,
      entries: bosses.map((entry) => ({ ...entry, status: getStatus(entry.boss.id, entry.rank) })),
    };
  });
}
