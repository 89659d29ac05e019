import type { Rank } from '@tokkun/contract';

import type { LocalDate } from '../calendar';
import { rankAt } from './rank';
import type { Reward } from './rewards';
import { NO_STATS, mapStats, type StatSheet } from './stats';
import { newStory, type Story } from './story';
import { sessionXp, type Work } from './work';

export interface Character extends StatSheet {
  themeId: string;
  xpTotal: number;
  /** The highest ever reached. */
  rank: Rank;
  story: Story;
  /** The first date played with a subscription. No earlier day is missed. */
  subscribedOn: LocalDate | null;
  /** The date on which periods last rolled. */
  rolledOn: LocalDate;
  /** The device's UTC offset then, in minutes. */
  rolledUtcOffset: number | null;
}

/** A session's work before it is finished, and after it is deleted. */
export const NO_WORK: Work = { sets: 0, reps: 0, seconds: 0, statPoints: NO_STATS };

export function newCharacter(themeId: string, today: LocalDate): Character {
  return {
    themeId,
    xpTotal: 0,
    rank: 'E',
    statPoints: NO_STATS,
    statBonuses: NO_STATS,
    story: newStory(1),
    subscribedOn: null,
    rolledOn: today,
    rolledUtcOffset: null,
  };
}

function withXp(character: Character, change: number): Character {
  const xpTotal = character.xpTotal + change;
  return { ...character, xpTotal, rank: rankAt(xpTotal, character.rank) };
}

/** The one rule for finishing, editing and deleting: a session's work was `before`, and is `after`. */
export function withWork(character: Character, before: Work, after: Work): Character {
  return {
    ...withXp(character, sessionXp(after).total - sessionXp(before).total),
    statPoints: mapStats(
      (stat) => character.statPoints[stat] + after.statPoints[stat] - before.statPoints[stat],
    ),
  };
}

export function withReward(character: Character, reward: Reward): Character {
  return {
    ...withXp(character, reward.xp),
    statBonuses: mapStats((stat) => character.statBonuses[stat] + reward.statBonuses[stat]),
  };
}

export function inWorld(character: Character, themeId: string): Character {
  return { ...character, themeId, story: newStory(character.story.number + 1) };
}
