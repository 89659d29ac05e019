import {
  chapterKey,
  chapterStatus,
  numberChapters,
  storyCount,
  type ChapterStatus,
  type NumberedChapter,
} from '@tokkun/rules';

import type { Account } from '../../account/account';
import { readCharacter } from '../../db/characterRepo';
import { readPaidKeys } from '../../db/rewardRepo';
import { unitOf } from './units';

export interface ChapterView extends NumberedChapter {
  status: ChapterStatus;
  /** Never above the objective's target. */
  progress: number;
  /** The word after "3 / 8". */
  unit: string;
  /** True before the chapter is done if an earlier visit to this world was paid for it. */
  rewardPaid: boolean;
}

export interface StoryView {
  chapters: ChapterView[];
  chaptersDone: number;
  /** The story stands still without a subscription. */
  paused: boolean;
}

export function readStory(account: Account): Promise<StoryView> {
  return account.db.read(async (sql) => {
    const { story, themeId } = await readCharacter(sql);
    const theme = account.catalog.getState().theme(themeId);
    const numbered = numberChapters(theme.chapters);
    const keys = numbered.map(({ number }) => chapterKey(theme.id, number));
    const paidKeys = await readPaidKeys(sql, 'story', keys);

    const chapters = numbered.map((chapter) => {
      const { type, target } = chapter.objective;
      const status = chapterStatus(story, chapter.number);
      return {
        ...chapter,
        status,
        progress: status === 'done' ? target : Math.min(target, storyCount(story, type)),
        unit: unitOf(theme, type, target),
        rewardPaid: paidKeys.includes(chapterKey(theme.id, chapter.number)),
      };
    });
    return { chapters, chaptersDone: story.chaptersDone, paused: account.access() !== 'active' };
  });
}
