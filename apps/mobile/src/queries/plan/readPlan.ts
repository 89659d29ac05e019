import { WEEKDAYS, addDays, findClashes, mondayOf, type Clash } from '@tokkun/rules';
import type { LocalDate, PlanDay, Weekday } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { readTraining, type Training } from '../../db/trainingRepo';
import { readGame } from '../game/gameState';
import { todayView } from '../game/todayView';

export interface WeekDayView {
  weekday: Weekday;
  date: LocalDate;
  isToday: boolean;
  /** Null on a rest day. */
  workout: PlanDay | null;
  /** A planned session was finished on that date. */
  done: boolean;
}

export interface PlanView extends Pick<Training, 'profile' | 'plan' | 'trainedWeeks'> {
  /** This week, from Monday. */
  week: WeekDayView[];
  /** That of the workout which Home offers. */
  nextWeekday: Weekday;
  clashes: Clash[];
}

export function readPlan(account: Account): Promise<PlanView> {
  return readGame(account, async (game, sql) => {
    const { profile, plan, trainedWeeks } = await readTraining(sql, game.today);
    const week = WEEKDAYS.map((weekday): WeekDayView => {
      const date = addDays(mondayOf(game.today), weekday);
      return {
        weekday,
        date,
        isToday: date === game.today,
        workout: plan.days.find((day) => day.weekday === weekday) ?? null,
        done: game.sessions.some(({ kind, day }) => kind === 'planned' && day === date),
      };
    });
    return {
      profile,
      plan,
      trainedWeeks,
      week,
      nextWeekday: todayView(game).workout.weekday,
      clashes: findClashes(plan, account.catalog.getState().exercise),
    };
  });
}
