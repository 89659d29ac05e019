import type { Rank } from '@tokkun/contract';
import {
  getLevel,
  listNewTechniques,
  rankProgress,
  statGains,
  worldLine,
  type Character,
  type RankProgress,
  type StatGain,
  type StatTechnique,
} from '@tokkun/rules';

import type { GameState } from '../../queries/game/gameState';
import type { GearPiece } from '../../queries/game/readGear';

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
  /** Null unless the level rose. */
  newLevel: number | null;
  newTechniques: StatTechnique[];
  newGear: GearPiece[];
}

export function calculateGrowth(
  { character: before, theme, today }: GameState,
  after: Character,
  newGear: GearPiece[],
): Growth {
  const rankUp = {
    from: before.rank,
    to: after.rank,
    name: theme.rankNames[after.rank],
    line: worldLine(theme, 'rankUp', today),
  };
  const gains = statGains(before, after);
  const level = getLevel(after.xpTotal);
  return {
    before: rankProgress(before),
    after: rankProgress(after),
    statGains: gains,
    rankUp: after.rank === before.rank ? null : rankUp,
    newLevel: level > getLevel(before.xpTotal) ? level : null,
    newTechniques: listNewTechniques(theme, gains),
    newGear,
  };
}
