import type { Stat, Technique, World } from '@tokkun/contract';
import maxBy from 'lodash/maxBy';

import type { StatGain, StatLevel } from './stats';
import { takeTurn } from './turns';

/**
 * The stat values that unlock each stat's techniques. A plan has 14 strength sets for each agility
 * set, so the values differ to spread the unlocks over a year.
 */
export const TECHNIQUE_MILESTONES: Record<Stat, readonly number[]> = {
  strength: [5, 60, 220],
  agility: [3, 8, 15],
  endurance: [3, 10, 25],
  vitality: [5, 35, 90],
  willpower: [4, 25, 50],
};

/** For a retired world, which was stored without techniques. */
const FALLBACK_TECHNIQUE: Technique = { name: 'Strike', description: 'One clean hit.' };

export interface Attack extends Technique {
  /** Null for the basic technique. */
  stat: Stat | null;
  /** 0 for the basic technique, and 1 to 3 for a stat's. */
  tier: number;
}

export interface StatTechnique extends Attack {
  stat: Stat;
  requiredLevel: number;
}

export function getBasicTechnique(world: World): Attack {
  return { ...(world.basicTechnique ?? FALLBACK_TECHNIQUE), stat: null, tier: 0 };
}

export function listTechniques(world: World, stat: Stat): StatTechnique[] {
  return TECHNIQUE_MILESTONES[stat].flatMap((requiredLevel, index) => {
    const technique = world.techniques?.[stat][index];
    return technique ? { ...technique, stat, tier: index + 1, requiredLevel } : [];
  });
}

export function listUnlockedTechniques(world: World, { stat, level }: StatLevel): StatTechnique[] {
  return listTechniques(world, stat).filter(({ requiredLevel }) => requiredLevel <= level);
}

export function findNextTechnique(world: World, { stat, level }: StatLevel): StatTechnique | null {
  return listTechniques(world, stat).find(({ requiredLevel }) => requiredLevel > level) ?? null;
}

export function listNewTechniques(world: World, gains: readonly StatGain[]): StatTechnique[] {
  return gains.flatMap((gain) =>
    listUnlockedTechniques(world, gain).filter(
      ({ requiredLevel }) => requiredLevel > gain.levelBefore,
    ),
  );
}

/**
 * A session's attack: a technique that it unlocked, or else the best one of a stat that it trained.
 * `turn` cycles through those stats.
 */
export function selectAttack(world: World, gains: readonly StatGain[], turn: number): Attack {
  const newTechnique = maxBy(listNewTechniques(world, gains), 'tier');
  if (newTechnique) return newTechnique;
  const candidates = gains
    .filter(({ points }) => points > 0)
    .flatMap((gain) => listUnlockedTechniques(world, gain).slice(-1));
  return candidates.length > 0 ? takeTurn(candidates, turn) : getBasicTechnique(world);
}
