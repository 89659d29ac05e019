import { STATS, type Stat } from '@tokkun/contract';
import sortBy from 'lodash/sortBy';

import { STAT_GROWTH } from './balance';
import type { StatPoints } from './work';

export interface StatSheet {
  /** One for each ticked set. */
  statPoints: StatPoints;
  /** Whole levels, granted by bosses and chapters. */
  statBonuses: StatPoints;
}

export interface StatLevel {
  stat: Stat;
  level: number;
  /** The way to the next level, from 0 to 1. */
  fraction: number;
}

export interface StatGain extends StatLevel {
  levelBefore: number;
  points: number;
}

export function mapStats(valueOf: (stat: Stat) => number): StatPoints {
  return Object.fromEntries(STATS.map((stat) => [stat, valueOf(stat)])) as StatPoints;
}

export const NO_STATS: StatPoints = mapStats(() => 0);

export function statLevel({ statPoints, statBonuses }: StatSheet, stat: Stat): StatLevel {
  const { start, pointsPerLevel } = STAT_GROWTH;
  return {
    stat,
    level: start + Math.floor(statPoints[stat] / pointsPerLevel) + statBonuses[stat],
    fraction: (statPoints[stat] % pointsPerLevel) / pointsPerLevel,
  };
}

/** The stats that gained a point or a level. */
export function statGains(before: StatSheet, after: StatSheet): StatGain[] {
  return STATS.map((stat) => ({
    ...statLevel(after, stat),
    levelBefore: statLevel(before, stat).level,
    points: after.statPoints[stat] - before.statPoints[stat],
  })).filter((gain) => gain.points > 0 || gain.level > gain.levelBefore);
}

/** Ties keep the order of `STATS`. */
export function lowestStats(sheet: StatSheet, count: number): Stat[] {
  return sortBy(STATS, (stat) => statLevel(sheet, stat).level).slice(0, count);
}
