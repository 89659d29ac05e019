import type { World } from '@tokkun/contract';
import {
  chapterStatus,
  numberChapters,
  storyCount,
  type ChapterStatus,
  type NumberedChapter,
  type Story,
} from '@tokkun/rules';

import { unitOf } from './units';

export interface ChapterProgress extends NumberedChapter {
  status: ChapterStatus;
  /** Never above the objective's target. */
  progress: number;
  /** The word after "3 / 8". */
  unit: string;
}

export function chapterProgress(theme: World, story: Story): ChapterProgress[] {
  return numberChapters(theme.chapters).map((chapter) => {
    const { type, target } = chapter.objective;
    const status = chapterStatus(story, chapter.number);
    return {
      ...chapter,
      status,
      progress: status === 'done' ? target : Math.min(target, storyCount(story, type)),
      unit: unitOf(theme, type, target),
    };
  });
}
