import { chapterKey, listScenes, type Story, type StoryScene } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { readCharacter } from '../../db/characterRepo';
import { readPaidKeys } from '../../db/rewardRepo';
import { listChapterProgress, type ChapterProgress } from './chapterProgress';

export interface ChapterView extends ChapterProgress {
  /** True before the chapter is done if an earlier visit to this world was paid for it. */
  rewardPaid: boolean;
}

export interface StoryView extends Story {
  themeId: string;
  chapters: ChapterView[];
  scenes: StoryScene[];
  /** The story stands still without a subscription. */
  paused: boolean;
}

export function readStory(account: Account): Promise<StoryView> {
  return account.db.read(async (sql) => {
    const { story, themeId } = await readCharacter(sql);
    const theme = account.catalog.getState().theme(themeId);
    const chapters = listChapterProgress(theme, story);
    const keyOf = ({ number }: ChapterProgress): string => chapterKey(theme.id, number);
    const paidKeys = await readPaidKeys(sql, 'story', chapters.map(keyOf));
    return {
      ...story,
      themeId: theme.id,
      chapters: chapters.map((chapter) => ({
        ...chapter,
        rewardPaid: paidKeys.includes(keyOf(chapter)),
      })),
      scenes: listScenes(theme, story),
      paused: account.access() !== 'active',
    };
  });
}
