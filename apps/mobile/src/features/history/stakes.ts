import { damageOf, isBeforeFirstDay, sessionXp, workOf } from '@tokkun/rules';
import type { ExerciseList, LocalDate } from '@tokkun/rules';

import type { SessionStakes, VictoryAtStake } from '../../queries/game/readSessionStakes';

export const BEFORE_FIRST_DAY_HINT =
  'This date is before your first subscription, so the workout counts for your history and records, and earns no XP.';

/** The victory that is lost if the session is saved with `day` and `exercises`. */
export function findLostVictory(
  stakes: SessionStakes,
  day: LocalDate,
  exercises: ExerciseList,
): VictoryAtStake | null {
  const damage = isBeforeFirstDay(stakes, day) ? 0 : damageOf(sessionXp(workOf(exercises)).total);
  return stakes.victory && damage < stakes.victory.requiredDamage ? stakes.victory : null;
}

export function describeLostVictory({ bossName }: VictoryAtStake): string {
  return `You will lose your victory over ${bossName}, which needs this workout’s damage. Claim the victory first to keep it.`;
}
