import type { GameOutcome } from '../../actions/game/creditSession';

/** False if the boss had already fallen, or the workout was logged after its week. */
export const hasHitBoss = ({ hpBefore }: GameOutcome): boolean => hpBefore > 0;

export const hasWonFight = (game: GameOutcome): boolean => hasHitBoss(game) && game.fight.hp === 0;
