import type { GameOutcome } from '../../actions/game/creditSession';
import { hpText } from '../boss/fightText';

export function describeAttack({ attack, damage, fight }: GameOutcome): string {
  const outcome = fight.hp === 0 ? 'Victory!' : `${hpText(fight)} left.`;
  return `${attack.name} hits ${fight.boss.name} for ${damage}. ${outcome}`;
}
