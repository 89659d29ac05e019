import type { ChapterOutline, ObjectiveType } from '@tokkun/contract';
import takeWhile from 'lodash/takeWhile';

import { wholeMinutes, type WorkTotals } from './work';

/** The work done since this world's story began. */
export interface Story extends WorkTotals {
  /** 1 for the first story, and one more after each change of world. */
  number: number;
  sessions: number;
  /** The weeks that hold one of `sessions`. */
  weeks: number;
  /** Never falls, whatever is deleted. */
  chaptersDone: number;
  seenSceneIds: string[];
}

export type ChapterStatus = 'done' | 'active' | 'locked';
export type NumberedChapter = ChapterOutline & { number: number };

export function newStory(number: number): Story {
  return {
    number,
    sessions: 0,
    sets: 0,
    reps: 0,
    seconds: 0,
    weeks: 0,
    chaptersDone: 0,
    seenSceneIds: [],
  };
}

/** The counters after a session's work changes. Work with no sets stands for no session. */
export function storyWithWork(
  story: Story,
  before: WorkTotals,
  after: WorkTotals,
  isAloneInWeek: boolean,
): Story {
  const sessions = Math.sign(after.sets) - Math.sign(before.sets);
  return {
    ...story,
    sessions: story.sessions + sessions,
    weeks: story.weeks + (isAloneInWeek ? sessions : 0),
    sets: story.sets + after.sets - before.sets,
    reps: story.reps + after.reps - before.reps,
    seconds: story.seconds + after.seconds - before.seconds,
  };
}

export function storyCount(story: Story, type: ObjectiveType): number {
  return type === 'minutes' ? wholeMinutes(story.seconds) : story[type];
}

export function numberChapters(chapters: readonly ChapterOutline[]): NumberedChapter[] {
  return chapters.map((chapter, index) => ({ ...chapter, number: index + 1 }));
}

/** The chapters that complete now: the active one and those after it, while each is met. */
export function chaptersMet(story: Story, chapters: readonly ChapterOutline[]): NumberedChapter[] {
  return takeWhile(
    numberChapters(chapters).slice(story.chaptersDone),
    ({ objective }) => storyCount(story, objective.type) >= objective.target,
  );
}

export function chapterStatus(story: Story, number: number): ChapterStatus {
  if (number <= story.chaptersDone) return 'done';
  return number === story.chaptersDone + 1 ? 'active' : 'locked';
}
