import type { Rank, Theme } from '@tokkun/contract';
import { NO_WORK, RANK_XP, chaptersMet, newStory, storyWithWork, type Story } from '@tokkun/rules';
import sumBy from 'lodash/sumBy';

import type { PlayedWeek } from './playWeek';

/** Weeks count from 1. Null if the rank is not reached. */
export function weekOfRank(weeks: readonly PlayedWeek[], rank: Rank): number | null {
  return weeks.findIndex(({ character }) => character.xpTotal >= RANK_XP[rank]) + 1 || null;
}

export function questShare(weeks: readonly PlayedWeek[]): number {
  return sumBy(weeks, 'questXp') / Math.max(...weeks.map(({ character }) => character.xpTotal));
}

interface StoryStep {
  /** Counts from 1. */
  week: number;
  isMission: boolean;
  story: Story;
}

/** The story of `theme` after each session. */
export function listStorySteps(weeks: readonly PlayedWeek[], theme: Theme): StoryStep[] {
  let story = newStory(1);
  return weeks.flatMap(({ sessions }, weekIndex) =>
    sessions.map(({ isMission, ...work }, index) => {
      const isFirstWorkout = index === sessions.findIndex((session) => !session.isMission);
      if (!isMission) story = storyWithWork(story, NO_WORK, work, isFirstWorkout);
      story.chaptersDone += chaptersMet(story, theme.chapters).length;
      return { week: weekIndex + 1, isMission, story };
    }),
  );
}

/** The week in which each chapter of that world is finished, as far as the story gets. */
export function chapterWeeks(weeks: readonly PlayedWeek[], theme: Theme): number[] {
  const steps = listStorySteps(weeks, theme);
  return theme.chapters.flatMap(
    (_, index) => steps.find(({ story }) => story.chaptersDone > index)?.week ?? [],
  );
}
