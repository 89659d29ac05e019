import { missions } from '@tokkun/content';
import type { Theme } from '@tokkun/contract';
import {
  NO_WORK,
  WEEKDAYS,
  addDays,
  bossReward,
  currentFight,
  damageOf,
  forecastFight,
  getHpDefeatedLastWeek,
  missionWork,
  newQuests,
  plannedWork,
  questReward,
  questStanding,
  sessionXp,
  takeTurn,
  upcomingWorkouts,
  withDamage,
  withReward,
  withWork,
  workoutsLeft,
  type Character,
  type Fight,
  type Forecast,
  type LocalDate,
  type Plan,
  type QuestScope,
  type QuestWork,
  type WorkTotals,
} from '@tokkun/rules';
import sumBy from 'lodash/sumBy';

/** How many light missions a trainee plays on a day. The forecast is null once the boss is down. */
export type Habit = (day: { resting: boolean; forecast: Forecast | null }) => number;

interface WeekSetting {
  monday: LocalDate;
  character: Character;
  plan: Plan;
  theme: Theme;
  habit: Habit;
  previousFight: Fight | null;
}

export interface PlayedWeek {
  /** At the week's end, with every reward claimed. */
  character: Character;
  sessions: QuestWork[];
  questXp: number;
  /** At the week's end. */
  fight: Fight;
  /** As it stood on Monday morning. */
  forecast: Forecast | null;
  won: boolean;
}

export function playWeek(setting: WeekSetting): PlayedWeek {
  const { monday, character, plan, theme, habit, previousFight } = setting;
  const { rank } = character;
  const fight = currentFight(null, { today: monday, theme, rank, daysPerWeek: plan.days.length });
  const trainingWeekdays = plan.days.map(({ weekday }) => weekday);
  const sessions: QuestWork[] = [];

  function planLeft(scope: QuestScope, today: LocalDate): WorkTotals[] {
    const doneDays = sessions.map(({ day }) => day);
    return workoutsLeft(upcomingWorkouts(plan, today, doneDays), scope, today).map(plannedWork);
  }

  function getDamagedFight(): Fight {
    const totalDamage = sumBy(sessions, (session) => damageOf(sessionXp(session).total));
    return withDamage(fight, totalDamage, monday);
  }

  function forecastOn(today: LocalDate): Forecast | null {
    const { hp } = getDamagedFight();
    if (hp === 0) return null;
    const workouts = planLeft('weekly', today);
    return forecastFight({ hp, today, workouts, trainingWeekdays, missions, missionsDoneToday: 0 });
  }

  const forecast = forecastOn(monday);
  const defeatedHp = getHpDefeatedLastWeek(previousFight, monday);
  const quests = newQuests('weekly', monday, planLeft('weekly', monday), defeatedHp);
  for (const day of WEEKDAYS.map((weekday) => addDays(monday, weekday))) {
    const finish = (work: WorkTotals): number => sessions.push({ ...work, day, finishedOn: day });
    const workouts = planLeft('daily', day);
    quests.push(...newQuests('daily', day, workouts));
    workouts.forEach(finish);
    const wanted = habit({ resting: workouts.length === 0, forecast: forecastOn(day) });
    for (let played = 0; played < wanted; played += 1) {
      finish(missionWork(takeTurn(missions, sessions.length)));
    }
  }

  const schedules = [{ since: monday, weekdays: trainingWeekdays }];
  const questRewards = quests
    .filter((quest) => questStanding(quest, sessions, schedules).status === 'complete')
    .map((quest) => questReward(theme.id, quest));
  const won = forecastOn(monday) === null;
  const rewards = won ? [...questRewards, bossReward(fight, character, 0)] : questRewards;
  const worked = sessions.reduce(
    (trainee, work) => withWork(trainee, NO_WORK, { ...NO_WORK, ...work }),
    character,
  );
  return {
    character: rewards.reduce(withReward, worked),
    sessions,
    questXp: sumBy(questRewards, 'xp'),
    fight: getDamagedFight(),
    forecast,
    won,
  };
}
