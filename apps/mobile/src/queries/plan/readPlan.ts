import { WEEKDAYS, findClashes, listDueWorkouts, mondayOf } from '@tokkun/rules';
import type { AgendaDay, Clash, LocalDate, WeekPlan } from '@tokkun/rules';
import chunk from 'lodash/chunk';

import type { Account } from '../../account/account';
import type { Training } from '../../db/trainingRepo';
import { readGame } from '../game/gameState';
import { getWeekPlan } from '../game/weekPlanView';
import { readNextTargets, type NextTargetsGetter } from './readNextTargets';

export interface PlanView extends Pick<Training, 'profile' | 'plan' | 'trainedWeeks'> {
  today: LocalDate;
  /** This week, from Monday. */
  week: AgendaDay[];
  nextWeek: AgendaDay[];
  /** The date of the workout that Home offers, or today if there is none. */
  nextDate: LocalDate;
  /** Those of the usual week. */
  clashes: Clash[];
  getNextTargets: NextTargetsGetter;
  weekPlan: WeekPlan;
}

export function readPlan(account: Account): Promise<PlanView> {
  return readGame(account, async (state, sql) => {
    const { today, training, agenda } = state;
    const { profile, plan, trainedWeeks } = training;
    const days = agenda.filter(({ date }) => date >= mondayOf(today));
    const [week = [], nextWeek = []] = chunk(days, WEEKDAYS.length);
    return {
      profile,
      plan,
      trainedWeeks,
      today,
      week,
      nextWeek,
      nextDate: listDueWorkouts(agenda)[0]?.date ?? today,
      clashes: findClashes(plan, account.catalog.getState().exercise),
      getNextTargets: await readNextTargets(sql, account, training),
      weekPlan: getWeekPlan(account, state),
    };
  });
}
