import type { World } from '@tokkun/contract';
import {
  chapterStatus,
  listScenes,
  numberChapters,
  storyCount,
  type ChapterStatus,
  type NumberedChapter,
  type Story,
  type StoryScene,
} from '@tokkun/rules';

import { getUnit } from './units';

export interface ChapterProgress extends NumberedChapter {
  status: ChapterStatus;
  /** Never above the objective's target. */
  progress: number;
  /** The word after "3 / 8". */
  unit: string;
  /** For the active chapter, the earliest scene of the story that has not been seen. */
  newScene: StoryScene | null;
}

export function chapterProgress(theme: World, story: Story): ChapterProgress[] {
  const newScene = listScenes(theme, story).find(({ status }) => status === 'new') ?? null;
  return numberChapters(theme.chapters).map((chapter) => {
    const { type, target } = chapter.objective;
    const status = chapterStatus(story, chapter.number);
    return {
      ...chapter,
      status,
      progress: status === 'done' ? target : Math.min(target, storyCount(story, type)),
      unit: getUnit(type, target),
      newScene: status === 'active' ? newScene : null,
    };
  });
}
