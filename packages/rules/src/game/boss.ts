import type { BossTemplate, Rank, World } from '@tokkun/contract';
import sumBy from 'lodash/sumBy';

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
  /** The boss's entrance has been shown. An account's first fight has none. */
  isIntroduced: boolean;
  /** Its HP reached 0 before the deadline. This stays true if an edit takes the damage away. */
  wonInTime: boolean;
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

function selectBoss(theme: World, rank: Rank, turn: number): Pick<Fight, 'themeId' | 'boss'> {
  return { themeId: theme.id, boss: takeTurn(theme.bossPool[rank], turn) };
}

/**
 * This week's fight, given the latest one that is not dated in the future. It is that very object
 * unless the week has changed, or the world has and the fight is not won yet.
 */
export function currentFight(latest: Fight | null, setting: FightSetting): Fight {
  const { today, theme, rank, daysPerWeek } = setting;
  const weekStart = mondayOf(today);
  if (latest?.weekStart === weekStart) {
    if (latest.themeId === theme.id || latest.wonInTime) return latest;
    return { ...latest, ...selectBoss(theme, latest.rank, latest.turn) };
  }
  const turn = latest ? latest.turn + 1 : 0;
  const maxHp = bossHp(daysPerWeek, rank);
  return {
    weekStart,
    rank,
    turn,
    ...selectBoss(theme, rank, turn),
    maxHp,
    hp: maxHp,
    isIntroduced: latest === null,
    wonInTime: false,
    claimed: false,
  };
}

export function fightStatus(fight: Fight, today: LocalDate): FightStatus {
  if (fight.hp === 0) return 'defeated';
  return fight.weekStart === mondayOf(today) ? 'active' : 'escaped';
}

export const isEnraged = ({ hp, maxHp }: Fight): boolean => hp > 0 && hp < maxHp / 2;

/** What the boss says at its current HP. One that has left the catalog has only its taunt. */
export function getBossQuote(world: World, fight: Fight): string | null {
  const template = world.bossPool[fight.rank].find(({ id }) => id === fight.boss.id);
  if (fight.hp === 0) return template?.lastWords ?? null;
  return isEnraged(fight) && template?.rage ? template.rage : fight.boss.taunt;
}

/**
 * The fight once its sessions deal `totalDamage`. A paid victory stays, and a closed fight can be a
 * victory only if it was won in time.
 */
export function withDamage(fight: Fight, totalDamage: number, today: LocalDate): Fight {
  if (fight.claimed) return fight;
  const isWinnable = fight.wonInTime || fight.weekStart === mondayOf(today);
  const hp = Math.max(isWinnable ? 0 : 1, fight.maxHp - totalDamage);
  return { ...fight, hp, wonInTime: fight.wonInTime || hp === 0 };
}

/** Leaves out the sessions that came after the boss fell. `hits` and the result are newest first. */
export function listLandedHits<Hit extends { damage: number }>(
  fight: Fight,
  hits: readonly Hit[],
): Hit[] {
  return hits.filter((_, index) => sumBy(hits.slice(index + 1), 'damage') < fight.maxHp);
}

/** Returns `fight.maxHp` if `fight` is a victory in the week before `today`, and 0 otherwise. */
export function getHpDefeatedLastWeek(fight: Fight | null, today: LocalDate): number {
  const lastWeekStart = addDays(mondayOf(today), -WEEKDAYS.length);
  return fight?.weekStart === lastWeekStart && fight.hp === 0 ? fight.maxHp : 0;
}
