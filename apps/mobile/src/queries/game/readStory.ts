import type { Chapter } from '@tokkun/contract';
import { chapterKey } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { readWorldStory } from '../../db/catalogRepo';
import { readCharacter } from '../../db/characterRepo';
import { readPaidKeys } from '../../db/rewardRepo';
import { chapterProgress, type ChapterProgress } from './chapterProgress';

export interface ChapterView extends ChapterProgress {
  /** True before the chapter is done if an earlier visit to this world was paid for it. */
  rewardPaid: boolean;
}

export interface StoryView {
  themeId: string;
  chapters: ChapterView[];
  chaptersDone: number;
  /** The story stands still without a subscription. */
  paused: boolean;
}

export function readStory(account: Account): Promise<StoryView> {
  return account.db.read(async (sql) => {
    const { story, themeId } = await readCharacter(sql);
    const theme = account.catalog.getState().theme(themeId);
    const chapters = chapterProgress(theme, story);
    const keyOf = ({ number }: ChapterProgress): string => chapterKey(theme.id, number);
    const paidKeys = await readPaidKeys(sql, 'story', chapters.map(keyOf));
    return {
      themeId: theme.id,
      chapters: chapters.map((chapter) => ({
        ...chapter,
        rewardPaid: paidKeys.includes(keyOf(chapter)),
      })),
      chaptersDone: story.chaptersDone,
      paused: account.access() !== 'active',
    };
  });
}

/** The chapters that can be read, with their scripts. Unlike `readStory`, this loads the story. */
export async function readUnlockedChapters(account: Account): Promise<(ChapterView & Chapter)[]> {
  const { themeId, chapters: views } = await readStory(account);
  const { chapters } = await account.db.read((sql) => readWorldStory(sql, themeId));
  return chapters.flatMap((chapter, index) => {
    const view = views[index];
    return view && view.status !== 'locked' ? { ...chapter, ...view } : [];
  });
}
