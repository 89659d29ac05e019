import type { BossTemplate, Rank, World } from '@tokkun/contract';

import { WEEKDAYS, addDays, mondayOf, type LocalDate } from '../calendar';
import { BOSS } from './balance';
import { takeTurn } from './turns';

export type FightStatus = 'active' | 'defeated' | 'escaped';

export interface Fight {
  weekStart: LocalDate;
  rank: Rank;
  /** One more than the fight before it. It picks the boss from the rank's pool. */
  turn: number;
  themeId: string;
  /** A copy, so that the fight outlives the boss's place in the catalog. */
  boss: Omit<BossTemplate, 'rage' | 'lastWords'>;
  maxHp: number;
  hp: number;
  claimed: boolean;
}

export const damageOf = (xp: number): number => Math.floor(xp / BOSS.xpPerDamage);

export const bossHp = (daysPerWeek: number, rank: Rank): number =>
  daysPerWeek * BOSS.hpPerTrainingDay[rank];

interface FightSetting {
  today: LocalDate;
  theme: World;
  rank: Rank;
  daysPerWeek: number;
}

function cast(theme: World, rank: Rank, turn: number): Pick<Fight, 'themeId' | 'boss'> {
  return { themeId: theme.id, boss: takeTurn(theme.bossPool[rank], turn) };
}

/**
 * This week's fight, given the latest one that is not dated in the future. It is that very object
 * unless the week or the world has changed.
 */
export function currentFight(latest: Fight | null, setting: FightSetting): Fight {
  const { today, theme, rank, daysPerWeek } = setting;
  const weekStart = mondayOf(today);
  if (latest?.weekStart === weekStart) {
    if (latest.themeId === theme.id) return latest;
    const { themeId, boss } = cast(theme, latest.rank, latest.turn);
    const title = latest.claimed ? latest.boss.title : boss.title;
    return { ...latest, themeId, boss: { ...boss, title } };
  }
  const turn = latest ? latest.turn + 1 : 0;
  const maxHp = bossHp(daysPerWeek, rank);
  return { weekStart, rank, turn, ...cast(theme, rank, turn), maxHp, hp: maxHp, claimed: false };
}

export function fightStatus(fight: Fight, today: LocalDate): FightStatus {
  if (fight.hp === 0) return 'defeated';
  return fight.weekStart === mondayOf(today) ? 'active' : 'escaped';
}

/** The fight once its sessions deal `totalDamage`. A paid victory stays, and a closed fight is lost. */
export function withDamage(fight: Fight, totalDamage: number, today: LocalDate): Fight {
  if (fight.claimed) return fight;
  const leastHp = fightStatus(fight, today) === 'escaped' ? 1 : 0;
  return { ...fight, hp: Math.max(leastHp, fight.maxHp - totalDamage) };
}

/** Returns `fight.maxHp` if `fight` is a victory in the week before `today`, and 0 otherwise. */
export function getHpDefeatedLastWeek(fight: Fight | null, today: LocalDate): number {
  const lastWeekStart = addDays(mondayOf(today), -WEEKDAYS.length);
  return fight?.weekStart === lastWeekStart && fight.hp === 0 ? fight.maxHp : 0;
}
