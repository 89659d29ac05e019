import { BOSS } from './balance';
import type { Fight } from './boss';
import { questId, type Quest } from './quests';
import { NO_STATS, lowestStats, mapStats, type StatSheet } from './stats';
import type { NumberedChapter } from './story';
import type { Title } from './titles';
import type { StatPoints } from './work';

export interface Reward {
  source: 'quest' | 'boss' | 'story';
  /** Names what is paid for. A source pays each key once, ever. */
  key: string;
  themeId: string;
  xp: number;
  statBonuses: StatPoints;
  title: Title | null;
}

export function questReward(themeId: string, quest: Quest): Reward {
  return {
    source: 'quest',
    key: questId(quest),
    themeId,
    xp: quest.rewardXp,
    statBonuses: NO_STATS,
    title: null,
  };
}

export function bossReward(fight: Fight, sheet: StatSheet, earlierVictories: number): Reward {
  const raised = lowestStats(sheet, BOSS.statsRaised);
  return {
    source: 'boss',
    key: fight.weekStart,
    themeId: fight.themeId,
    xp: BOSS.rewardXp,
    statBonuses: mapStats((stat) => (raised.includes(stat) ? BOSS.statBonus : 0)),
    title: { name: fight.boss.title, number: earlierVictories + 1 },
  };
}

export const chapterKey = (themeId: string, number: number): string => `${themeId}:${number}`;

export function chapterReward(themeId: string, { number, reward }: NumberedChapter): Reward {
  return {
    source: 'story',
    key: chapterKey(themeId, number),
    themeId,
    xp: 0,
    statBonuses: mapStats((stat) =>
      reward.kind === 'stat' && reward.stat === stat ? reward.amount : 0,
    ),
    title: reward.kind === 'title' ? { name: reward.name, number: 1 } : null,
  };
}
