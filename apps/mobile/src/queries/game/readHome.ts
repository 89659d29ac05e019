import type { Reaction } from '@tokkun/contract';
import {
  COME_BACK_AFTER_DAYS,
  SHORT_WORKOUT_AFTER_DAYS,
  isPaused,
  countDaysAway,
  currentStreak,
  dayNumber,
  getDaySituation,
  getMood,
  selectReaction,
  type Mood,
  type WeekPlan,
} from '@tokkun/rules';

import type { Account } from '../../account/account';
import { readUnclaimedBefore } from '../../db/fightRepo';
import { readActiveSummary, type ActiveSummary } from '../../db/sessionReadRepo';
import { findActiveChapter, type ChapterProgress } from './chapterProgress';
import { readCharacterView, type CharacterView } from './characterView';
import { fightView, type FightView } from './fightView';
import { readGame } from './gameState';
import { questViews, type QuestView } from './questView';
import { todayView, type TodayView } from './todayView';
import { getWeekPlan } from './weekPlanView';

export interface HomeView {
  character: CharacterView;
  streak: number;
  bestStreak: number;
  today: TodayView;
  weekPlan: WeekPlan;
  activeSession: ActiveSummary | null;
  fight: FightView;
  /** Today's three. */
  quests: QuestView[];
  /** The active one; null once the story is over. */
  chapter: ChapterProgress | null;
  /** Rewards that wait for Claim. Earlier victories are counted up to a page of them. */
  unclaimed: { quests: number; bosses: number };
  mood: Mood;
  reaction: Reaction | null;
  /** The user has been away for a week or more. */
  isComeback: boolean;
  offersShortWorkout: boolean;
}

export function readHome(account: Account): Promise<HomeView> {
  return readGame(account, async (state, sql) => {
    const { today, theme, character, fight, calendar } = state;
    const daysAway = isPaused(calendar, today) ? 0 : countDaysAway(calendar.run, today);
    const fights = [fight, ...(await readUnclaimedBefore(sql, fight.weekStart))];
    const weekPlan = getWeekPlan(account, state);
    const quests = questViews(state);
    return {
      character: await readCharacterView(sql, character, theme),
      streak: currentStreak(calendar, calendar.run),
      bestStreak: calendar.bestStreak,
      today: todayView(state, weekPlan, account.catalog.getState().exercise),
      weekPlan,
      activeSession: await readActiveSummary(sql),
      fight: fightView(account, fight, today),
      quests: quests.filter(({ scope }) => scope === 'daily'),
      chapter: findActiveChapter(theme, character.story),
      unclaimed: {
        quests: quests.filter(({ status }) => status === 'complete').length,
        bosses: fights.filter(({ hp, claimed }) => hp === 0 && !claimed).length,
      },
      mood: getMood(calendar),
      reaction: selectReaction(theme, getDaySituation(calendar, calendar.run), dayNumber(today)),
      isComeback: daysAway >= COME_BACK_AFTER_DAYS,
      offersShortWorkout: daysAway >= SHORT_WORKOUT_AFTER_DAYS,
    };
  });
}
