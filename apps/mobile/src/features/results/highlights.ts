import type { GameOutcome } from '../../actions/game/creditSession';
import { hasHitBoss, hasWonFight } from './outcome';

export type Highlight = 'rankUp' | 'victory' | 'attack' | 'xp';

/**
 * The pictures of the summary, biggest first. With motion it needs only one, because the attack
 * and its victory have already played.
 */
export function listHighlights(game: GameOutcome, isMotionReduced: boolean): Highlight[] {
  const highlights: Highlight[] = [];
  if (game.rankUp) highlights.push('rankUp');
  if (hasWonFight(game)) highlights.push('victory');
  if (!isMotionReduced) return [highlights[0] ?? 'xp'];
  if (hasHitBoss(game)) highlights.push('attack');
  return highlights.length > 0 ? highlights : ['xp'];
}
