import { QUEST_TYPES, type QuestType, type World } from '@tokkun/contract';
import sumBy from 'lodash/sumBy';
import without from 'lodash/without';

import { weekdayOf, type LocalDate } from '../calendar';
import type { TrainingCalendar } from '../trainingCalendar';
import { QUESTS } from './balance';
import { periodStartOf, type QuestScope } from './periods';
import { longestStreak } from './streak';
import { takeTurn, weekNumber } from './turns';
import { wholeMinutes, type WorkTotals } from './work';

export interface Quest {
  scope: QuestScope;
  periodStart: LocalDate;
  type: QuestType;
  target: number;
  rewardXp: number;
  claimed: boolean;
}

export type QuestStatus = 'open' | 'complete' | 'claimed';

/** A finished session, as quests see it. */
export interface QuestWork extends WorkTotals {
  /** The date on which it started, which is its day in the streak. */
  day: LocalDate;
  /** The date on which it was finished, whose quests it counts for. */
  finishedOn: LocalDate;
}

type QuestCounts = Record<QuestType, number>;

const MAX_DAILY_WORDINGS_PER_WEEK = 3;

const ONE_MISSION: QuestCounts = { sessions: 1, reps: 0, streak: 1, minutes: QUESTS.restMinutes };

export const questId = ({ scope, periodStart, type }: Quest): string =>
  `${scope}:${periodStart}:${type}`;

function planTargets(workouts: readonly WorkTotals[]): QuestCounts {
  const { shareOfPlan, repStep } = QUESTS;
  return {
    sessions: workouts.length,
    reps: Math.floor((sumBy(workouts, 'reps') * shareOfPlan) / repStep) * repStep,
    streak: workouts.length,
    minutes: wholeMinutes(sumBy(workouts, 'seconds') * shareOfPlan),
  };
}

function getQuestXp(scope: QuestScope, workouts: number, defeatedHp: number): number {
  const { trainingDay, restDay, weeklyPerWorkout, weeklyAtLeast } = QUESTS.xp;
  if (scope === 'daily') return workouts > 0 ? trainingDay : restDay;
  const victoryXp = Math.floor(defeatedHp / QUESTS.defeatedHpPerXp);
  return Math.max(weeklyAtLeast, weeklyPerWorkout * workouts, victoryXp);
}

/**
 * The quests of the period that holds today, sized to the planned workouts left in it.
 * `defeatedHp` is the maximum HP of last week's boss if it was defeated.
 */
export function newQuests(
  scope: QuestScope,
  today: LocalDate,
  workouts: readonly WorkTotals[],
  defeatedHp = 0,
): Quest[] {
  const targets = workouts.length === 0 ? ONE_MISSION : planTargets(workouts);
  const possible = QUEST_TYPES.filter((type) => targets[type] > 0);
  const leftOut = takeTurn(QUESTS.leftOut[scope], weekNumber(today));
  const types = possible.length > QUESTS.perPeriod ? without(possible, leftOut) : possible;
  return types.map((type) => ({
    scope,
    periodStart: periodStartOf(scope, today),
    type,
    target: targets[type],
    rewardXp: getQuestXp(scope, workouts.length, defeatedHp),
    claimed: false,
  }));
}

/**
 * The world's name and line for `quest`. A daily quest shares them with neither yesterday's nor the
 * week's: it cycles through those that follow the week's, and Sunday takes the first of them.
 */
export function selectQuestWording(
  world: World,
  { type, scope, periodStart }: Pick<Quest, 'type' | 'scope' | 'periodStart'>,
): { name: string; line: string } {
  const wordings = world.quests[type];
  const cycleLength = Math.min(MAX_DAILY_WORDINGS_PER_WEEK, wordings.length - 1);
  const offset = scope === 'daily' ? 1 + (weekdayOf(periodStart) % cycleLength) : 0;
  return takeTurn(wordings, weekNumber(periodStart) + offset);
}

function countWork(
  type: QuestType,
  sessions: readonly QuestWork[],
  calendar: TrainingCalendar,
): number {
  switch (type) {
    case 'sessions':
      return sessions.length;
    case 'reps':
      return sumBy(sessions, 'reps');
    case 'minutes':
      return wholeMinutes(sumBy(sessions, 'seconds'));
    case 'streak':
      return longestStreak(
        calendar,
        sessions.map((session) => session.day),
      );
  }
}

/** Where a quest stands. Sessions finished outside its period are ignored. */
export function questStanding(
  quest: Quest,
  sessions: readonly QuestWork[],
  calendar: TrainingCalendar,
): { progress: number; status: QuestStatus } {
  if (quest.claimed) return { progress: quest.target, status: 'claimed' };
  const inPeriod = sessions.filter(
    ({ finishedOn }) => periodStartOf(quest.scope, finishedOn) === quest.periodStart,
  );
  const progress = Math.min(quest.target, countWork(quest.type, inPeriod, calendar));
  return { progress, status: progress === quest.target ? 'complete' : 'open' };
}
