import type { Rank } from '@tokkun/contract';
import {
  rankProgress,
  statGains,
  worldLine,
  type Character,
  type RankProgress,
  type StatGain,
} from '@tokkun/rules';

import type { GameState } from '../../queries/game/gameState';

export interface RankUp {
  from: Rank;
  to: Rank;
  /** The new rank's name in this world. */
  name: string;
  line: string;
}

/** How a session or a claim changed the character. */
export interface Growth {
  before: RankProgress;
  after: RankProgress;
  statGains: StatGain[];
  rankUp: RankUp | null;
}

export function growthOf({ character: before, theme, today }: GameState, after: Character): Growth {
  const rankUp = {
    from: before.rank,
    to: after.rank,
    name: theme.rankNames[after.rank],
    line: worldLine(theme, 'rankUp', today),
  };
  return {
    before: rankProgress(before),
    after: rankProgress(after),
    statGains: statGains(before, after),
    rankUp: after.rank === before.rank ? null : rankUp,
  };
}
