import { RANKS, type Rank } from '@tokkun/contract';
import clamp from 'lodash/clamp';
import findLast from 'lodash/findLast';

import { RANK_XP } from './balance';

/** The rank that much XP gives someone who has already reached `held`. Ranks never go down. */
export function rankAt(xpTotal: number, held: Rank): Rank {
  const reached = Math.max(xpTotal, RANK_XP[held]);
  return findLast(RANKS, (rank) => RANK_XP[rank] <= reached) ?? held;
}

export interface RankProgress {
  rank: Rank;
  xpTotal: number;
  /** Null at the top rank. */
  next: { rank: Rank; xpToGo: number } | null;
  /** How full the bar is, from 0 to 1. */
  fraction: number;
}

export function rankProgress({ rank, xpTotal }: { rank: Rank; xpTotal: number }): RankProgress {
  const next = RANKS[RANKS.indexOf(rank) + 1];
  if (!next) return { rank, xpTotal, next: null, fraction: 1 };
  return {
    rank,
    xpTotal,
    next: { rank: next, xpToGo: RANK_XP[next] - xpTotal },
    fraction: clamp((xpTotal - RANK_XP[rank]) / (RANK_XP[next] - RANK_XP[rank]), 0, 1),
  };
}
