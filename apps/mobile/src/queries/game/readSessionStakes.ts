import type { LocalDate } from '@tokkun/rules';

import { findCredit, readOtherCredits } from '../../db/creditRepo';
import type { Sql } from '../../db/database';
import { findCreditedFight } from '../../db/fightRepo';
import { readStreakSummary } from '../../db/streakRepo';

export interface VictoryAtStake {
  bossName: string;
  /** The victory is lost if the session deals less. */
  requiredDamage: number;
}

/** What a change to a session can cost. */
export interface SessionStakes {
  today: LocalDate;
  /** A session dated earlier earns nothing. */
  firstDay: LocalDate | null;
  /** The unclaimed victory that needs the session's damage. */
  victory: VictoryAtStake | null;
}

async function findVictoryAtStake(sql: Sql, sessionId: number): Promise<VictoryAtStake | null> {
  const credit = await findCredit(sql, sessionId);
  const fight = credit && (await findCreditedFight(sql, credit));
  if (!credit || !fight || fight.claimed || fight.hp > 0) return null;
  const requiredDamage = fight.maxHp - (await readOtherCredits(sql, credit)).fightDamage;
  return requiredDamage > 0 ? { bossName: fight.boss.name, requiredDamage } : null;
}

/** `sessionId` is null for a workout that is not logged yet. */
export async function readSessionStakes(
  sql: Sql,
  today: LocalDate,
  sessionId: number | null,
): Promise<SessionStakes> {
  return {
    today,
    firstDay: (await readStreakSummary(sql, today)).firstDay,
    victory: sessionId === null ? null : await findVictoryAtStake(sql, sessionId),
  };
}
