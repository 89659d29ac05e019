import type { World } from '@tokkun/contract';
import {
  chapterStatus,
  findNewScene,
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

function getChapterProgress(theme: World, story: Story, chapter: NumberedChapter): ChapterProgress {
  const { type, target } = chapter.objective;
  const status = chapterStatus(story, chapter.number);
  return {
    ...chapter,
    status,
    progress: status === 'done' ? target : Math.min(target, storyCount(story, type)),
    unit: getUnit(type, target),
    newScene: status === 'active' ? findNewScene(theme, story) : null,
  };
}

export function listChapterProgress(theme: World, story: Story): ChapterProgress[] {
  return numberChapters(theme.chapters).map((chapter) => getChapterProgress(theme, story, chapter));
}

/** Null once the story is over. */
export function findActiveChapter(theme: World, story: Story): ChapterProgress | null {
  const chapter = theme.chapters[story.chaptersDone];
  if (!chapter) return null;
  return getChapterProgress(theme, story, { ...chapter, number: story.chaptersDone + 1 });
}
