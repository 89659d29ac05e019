import { missions } from '@tokkun/content';
import type { Theme } from '@tokkun/contract';
import {
  NO_WORK,
  WEEKDAYS,
  addDays,
  bossReward,
  buildAgenda,
  currentFight,
  damageOf,
  forecastFight,
  getHpDefeatedLastWeek,
  getPeriodEnd,
  getWeekdays,
  listDueWorkouts,
  missionWork,
  newQuests,
  plannedWork,
  questReward,
  questStanding,
  sessionXp,
  takeTurn,
  withDamage,
  withReward,
  withWork,
  type CalendarSession,
  type Character,
  type Fight,
  type Forecast,
  type LocalDate,
  type Plan,
  type QuestScope,
  type QuestWork,
  type ScheduledWorkout,
  type TrainingCalendar,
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

export interface PlayedSession extends QuestWork {
  isMission: boolean;
}

export interface PlayedWeek {
  /** At the week's end, with every reward claimed. */
  character: Character;
  sessions: PlayedSession[];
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
  const trainingWeekdays = getWeekdays(plan.schedule);
  const daysPerWeek = trainingWeekdays.length;
  const fight = currentFight(null, { today: monday, theme, rank, daysPerWeek });
  const sessions: PlayedSession[] = [];
  const doneWorkouts: CalendarSession[] = [];
  const calendar: TrainingCalendar = {
    today: monday,
    firstDay: monday,
    schedules: [{ ...plan.schedule, since: monday }],
    overrides: [],
    pauses: [],
    sessions: doneWorkouts,
  };

  function listWorkoutsLeft(scope: QuestScope, today: LocalDate): ScheduledWorkout[] {
    const range = [today, getPeriodEnd(scope, today)] as const;
    return listDueWorkouts(
      buildAgenda({ ...calendar, today }, { plan, lastRotationId: null }, range),
    );
  }

  function getDamagedFight(): Fight {
    const totalDamage = sumBy(sessions, (session) => damageOf(sessionXp(session).total));
    return withDamage(fight, totalDamage, monday);
  }

  function forecastOn(today: LocalDate): Forecast | null {
    const { hp } = getDamagedFight();
    if (hp === 0) return null;
    const workouts = listWorkoutsLeft('weekly', today).map(plannedWork);
    return forecastFight({ hp, today, workouts, trainingWeekdays, missions, missionsDoneToday: 0 });
  }

  const forecast = forecastOn(monday);
  const defeatedHp = getHpDefeatedLastWeek(previousFight, monday);
  const quests = newQuests(
    'weekly',
    monday,
    listWorkoutsLeft('weekly', monday).map(plannedWork),
    defeatedHp,
  );
  for (const day of WEEKDAYS.map((weekday) => addDays(monday, weekday))) {
    const finish = (work: WorkTotals & { isMission: boolean }): number =>
      sessions.push({ ...work, day, finishedOn: day });
    const workouts = listWorkoutsLeft('daily', day);
    quests.push(...newQuests('daily', day, workouts.map(plannedWork)));
    for (const workout of workouts) {
      finish({ ...plannedWork(workout), isMission: false });
      doneWorkouts.push({ day, routineId: workout.id, scheduledDay: day });
    }
    const wanted = habit({ resting: workouts.length === 0, forecast: forecastOn(day) });
    for (let played = 0; played < wanted; played += 1) {
      finish({ ...missionWork(takeTurn(missions, sessions.length)), isMission: true });
    }
  }

  const questRewards = quests
    .filter((quest) => questStanding(quest, sessions, calendar).status === 'complete')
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
