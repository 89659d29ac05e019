import type { Rank, Theme } from '@tokkun/contract';
import { NO_WORK, RANK_XP, chaptersMet, newStory, storyWithWork } from '@tokkun/rules';
import sumBy from 'lodash/sumBy';

import type { PlayedWeek } from './playWeek';

/** Weeks count from 1. Null if the rank is not reached. */
export function weekOfRank(weeks: readonly PlayedWeek[], rank: Rank): number | null {
  return weeks.findIndex(({ character }) => character.xpTotal >= RANK_XP[rank]) + 1 || null;
}

export function questShare(weeks: readonly PlayedWeek[]): number {
  return sumBy(weeks, 'questXp') / Math.max(...weeks.map(({ character }) => character.xpTotal));
}

/** The week in which each chapter of that world is finished, as far as the story gets. */
export function chapterWeeks(weeks: readonly PlayedWeek[], theme: Theme): number[] {
  const finishedIn: number[] = [];
  let story = newStory(1);
  for (const [index, { sessions }] of weeks.entries()) {
    story = sessions.reduce(
      (soFar, work, position) => storyWithWork(soFar, NO_WORK, work, position === 0),
      story,
    );
    const met = chaptersMet({ ...story, chaptersDone: finishedIn.length }, theme.chapters);
    finishedIn.push(...met.map(() => index + 1));
  }
  return finishedIn;
}
