import type { Chapter } from '@tokkun/contract';
import { chapterKey, chapterReward, chaptersMet, withReward, type Character } from '@tokkun/rules';

import type { Account } from '../../account/account';
import type { Sql } from '../../db/database';
import { insertRewards } from '../../db/rewardRepo';

export interface FinishedChapter {
  number: number;
  title: string;
  /** Null when an earlier visit to this world was paid for it. */
  reward: Chapter['reward'] | null;
}

export interface StoryAdvance {
  /** For the caller to save. */
  character: Character;
  chapters: FinishedChapter[];
}

/** Completes and pays every chapter whose objective is met. Without a subscription, none is. */
export async function advanceStory(
  sql: Sql,
  account: Account,
  character: Character,
): Promise<StoryAdvance> {
  const theme = account.catalog.getState().theme(character.themeId);
  const met = chaptersMet(character.story, theme.chapters);
  if (met.length === 0 || account.access() !== 'active') return { character, chapters: [] };

  const rewards = met.map((chapter) => chapterReward(theme.id, chapter));
  const paid = await insertRewards(sql, rewards, account.today());
  const story = { ...character.story, chaptersDone: character.story.chaptersDone + met.length };
  return {
    character: paid.reduce(withReward, { ...character, story }),
    chapters: met.map(({ number, title, reward }) => ({
      number,
      title,
      reward: paid.some(({ key }) => key === chapterKey(theme.id, number)) ? reward : null,
    })),
  };
}
