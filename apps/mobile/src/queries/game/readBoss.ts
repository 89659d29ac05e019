import { missions } from '@tokkun/content/missions';
import {
  forecastFight,
  listDueWorkouts,
  mondayOf,
  plannedWork,
  sundayOf,
  weekdayOf,
  type Forecast,
} from '@tokkun/rules';

import type { Account } from '../../account/account';
import { readFightsBefore, readUnclaimedBefore } from '../../db/fightRepo';
import type { WeekSession } from '../../db/questRepo';
import { fightView, type FightView } from './fightView';
import { readGame, type GameState } from './gameState';

export interface BossView {
  fight: FightView;
  /** Newest first. */
  damageLog: WeekSession[];
  /** Null once the boss has fallen. */
  forecast: Forecast | null;
  /** The newest page of earlier victories that wait for Claim. */
  unclaimed: FightView[];
}

function forecastOf({ fight, today, agenda, sessions }: GameState): Forecast {
  const doneToday = sessions.filter(({ kind, day }) => kind === 'mission' && day === today);
  const workouts = listDueWorkouts(agenda, sundayOf(today));
  const doneDays = agenda.flatMap(({ doneOn }) => (doneOn === today ? [today] : []));
  return forecastFight({
    hp: fight.hp,
    today,
    workouts: workouts.map(plannedWork),
    trainingWeekdays: [...doneDays, ...workouts.map(({ date }) => date)].map(weekdayOf),
    missions,
    missionsDoneToday: doneToday.length,
  });
}

export function readBoss(account: Account): Promise<BossView> {
  return readGame(account, async (state, sql) => {
    const { fight, sessions, today } = state;
    const unclaimed = await readUnclaimedBefore(sql, fight.weekStart);
    return {
      fight: fightView(account, fight, today),
      damageLog: sessions,
      forecast: fight.hp > 0 ? forecastOf(state) : null,
      unclaimed: unclaimed.map((victory) => fightView(account, victory, today)),
    };
  });
}

/** A page of the fights before `last`, or before this week's, newest first. */
export async function readPastFights(
  account: Account,
  last: FightView | null,
): Promise<FightView[]> {
  const today = account.today();
  const week = last?.weekStart ?? mondayOf(today);
  const fights = await account.db.read((sql) => readFightsBefore(sql, week));
  return fights.map((fight) => fightView(account, fight, today));
}
