import {
  findFinisherOffer,
  planWeek,
  type ListedSession,
  type WeekPlan,
  type WeekPlanInput,
} from '@tokkun/rules';

import type { Account } from '../../account/account';
import { readFinishedSession } from '../../db/sessionReadRepo';
import { getMissions } from '../workout/readMissions';
import { readGame, type GameState } from './gameState';

function getWeekPlanInput(account: Account, state: GameState): WeekPlanInput {
  const { fight, sessions, calendar, agenda } = state;
  const { profile } = state.training;
  return {
    fight,
    sessions,
    calendar,
    agenda,
    profile,
    missions: getMissions(account, profile.limits),
    getExercise: account.catalog.getState().exercise,
  };
}

export function getWeekPlan(account: Account, state: GameState): WeekPlan {
  return planWeek(getWeekPlanInput(account, state));
}

/** Null unless `sessionId` is today's latest session and a workout. */
export function readFinisherOffer(
  account: Account,
  sessionId: number,
): Promise<ListedSession | null> {
  return readGame(account, async (state, sql) => {
    const [latest] = state.sessions;
    const isLatestToday = latest?.sessionId === sessionId && latest.finishedOn === state.today;
    if (!isLatestToday || latest.kind === 'mission') return null;

    const session = await readFinishedSession(sql, sessionId);
    const workout = (session?.exercises ?? [])
      .map(({ exerciseId, sets }) => ({ exerciseId, sets: sets.filter(({ done }) => done).length }))
      .filter(({ sets }) => sets > 0);
    return findFinisherOffer(getWeekPlanInput(account, state), workout);
  });
}
