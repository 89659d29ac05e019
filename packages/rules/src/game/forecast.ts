import type { Mission } from '@tokkun/contract';
import difference from 'lodash/difference';
import sumBy from 'lodash/sumBy';

import { WEEKDAYS, weekdayOf, type LocalDate, type Weekday } from '../calendar';
import { BOSS } from './balance';
import { damageOf } from './boss';
import { missionWork, sessionXp, type WorkTotals } from './work';

export interface Forecast {
  /** What it takes to win: the plan alone, light missions too, or more than is sensible. */
  outlook: 'plan' | 'missions' | 'out-of-reach';
  workoutsLeft: number;
  planDamage: number;
  /** Light missions needed on top of the plan. */
  missions: number;
  /** Today's share of them; 0 when the boss is out of reach. */
  missionsToday: number;
}

interface ForecastInput {
  hp: number;
  today: LocalDate;
  /** The planned workouts left this week. */
  workouts: readonly WorkTotals[];
  trainingWeekdays: readonly Weekday[];
  missions: readonly Mission[];
  missionsDoneToday: number;
}

const damageOfWork = (work: WorkTotals): number => damageOf(sessionXp(work).total);

/** Deals missions out evenly over the days, with the odd ones going to rest days first. */
function firstDaysShare(missions: number, days: Weekday[], training: readonly Weekday[]): number {
  const restDays = difference(days, training);
  const servedEarlier = restDays[0] === days[0] ? 0 : restDays.length;
  return Math.floor(missions / days.length) + Number(missions % days.length > servedEarlier);
}

export function forecastFight(input: ForecastInput): Forecast {
  const planDamage = sumBy(input.workouts, damageOfWork);
  // Counting on the weakest mission makes the figure true whichever ones are played.
  const missionDamage = Math.min(...input.missions.map(missionWork).map(damageOfWork));
  const missions = Math.ceil(Math.max(0, input.hp - planDamage) / missionDamage);
  const figures = { workoutsLeft: input.workouts.length, planDamage, missions };

  const daysLeft = WEEKDAYS.slice(weekdayOf(input.today));
  const doneToday = Math.min(input.missionsDoneToday, BOSS.missionsPerDay);
  if (missions + doneToday > daysLeft.length * BOSS.missionsPerDay) {
    return { ...figures, outlook: 'out-of-reach', missionsToday: 0 };
  }
  const share = firstDaysShare(missions + doneToday, daysLeft, input.trainingWeekdays);
  return {
    ...figures,
    outlook: missions > 0 ? 'missions' : 'plan',
    missionsToday: Math.max(0, share - doneToday),
  };
}
