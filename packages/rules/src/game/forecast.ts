import type { Mission } from '@tokkun/contract';
import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';

import { WEEKDAYS, weekdayOf, type LocalDate } from '../calendar';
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
  missions: readonly Mission[];
  missionsDoneToday: number;
}

const damageOfWork = (work: WorkTotals): number => damageOf(sessionXp(work).total);

export function forecastFight(input: ForecastInput): Forecast {
  const planDamage = sumBy(input.workouts, damageOfWork);
  // Counting on the weakest mission makes the figure true whichever ones are played.
  const missionDamage = Math.min(...input.missions.map(missionWork).map(damageOfWork));
  const missions = Math.ceil(Math.max(0, input.hp - planDamage) / missionDamage);
  const figures = { workoutsLeft: input.workouts.length, planDamage, missions };

  const daysLeft = WEEKDAYS.length - weekdayOf(input.today);
  const doneToday = Math.min(input.missionsDoneToday, BOSS.missionsPerDay);
  const perDay = Math.ceil((missions + doneToday) / daysLeft);
  if (perDay > BOSS.missionsPerDay)
    return { ...figures, outlook: 'out-of-reach', missionsToday: 0 };
  return {
    ...figures,
    outlook: missions > 0 ? 'missions' : 'plan',
    missionsToday: clamp(perDay - doneToday, 0, missions),
  };
}
