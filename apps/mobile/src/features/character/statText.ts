import type { Stat, World } from '@tokkun/contract';
import { findNextTechnique, type StatLevel } from '@tokkun/rules';

const STAT_SOURCES: Record<Stat, string> = {
  strength: 'lifts, squats and push-ups',
  agility: 'jumps and one-leg work',
  endurance: 'cardio',
  vitality: 'stretches',
  willpower: 'core work and holds',
};

export function describeStatSource(stat: Stat): string {
  return `Grows with ${STAT_SOURCES[stat]}.`;
}

/** What feeds a stat, and what it unlocks next. */
export function describeStat(world: World, statLevel: StatLevel): string {
  const source = describeStatSource(statLevel.stat);
  const next = findNextTechnique(world, statLevel);
  return next ? `${source} Unlocks ${next.name} at ${next.requiredLevel}.` : source;
}
