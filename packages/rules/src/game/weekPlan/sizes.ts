import type { Mission } from '@tokkun/contract';
import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { estimateMissionMinutes, getMissionDamage } from '../missions';

/** Missions of equal damage, which are interchangeable in a week plan. */
export interface MissionSize {
  damage: number;
  minutes: number;
  missions: Mission[];
}

/** Sorted by damage, ascending. */
export function groupMissionsBySize(missions: readonly Mission[]): MissionSize[] {
  const sizes = Object.entries(groupBy(missions, getMissionDamage)).map(([damage, group]) => ({
    damage: Number(damage),
    minutes: Math.max(...group.map(estimateMissionMinutes)),
    missions: group,
  }));
  return sortBy(sizes, 'damage');
}

const getMaxDamage = (sizes: readonly MissionSize[]): number => sizes.at(-1)?.damage ?? 0;

function findShortestCombination(
  sizes: readonly MissionSize[],
  count: number,
  damage: number,
): MissionSize[] | null {
  if (count * getMaxDamage(sizes) < damage) return null;
  if (count === 0) return [];
  const combinations = sizes.flatMap((size, index) => {
    const rest = findShortestCombination(sizes.slice(index), count - 1, damage - size.damage);
    return rest ? [[size, ...rest]] : [];
  });
  return minBy(combinations, (combination) => sumBy(combination, 'minutes')) ?? null;
}

/**
 * The fewest missions that deal `damage` and, among those, the fewest minutes, sorted like `sizes`.
 * Null if that takes more than `maxCount`.
 */
export function selectSizes(
  sizes: readonly MissionSize[],
  damage: number,
  maxCount: number,
): MissionSize[] | null {
  const count = Math.ceil(damage / getMaxDamage(sizes));
  return count > maxCount ? null : findShortestCombination(sizes, count, damage);
}
