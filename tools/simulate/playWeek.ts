import { exercises, missions } from '@tokkun/content';
import type { Exercise, Theme } from '@tokkun/contract';
import {
  NO_WORK,
  WEEKDAYS,
  adaptMissions,
  addDays,
  bossReward,
  buildAgenda,
  currentFight,
  damageOf,
  getHpDefeatedLastWeek,
  getPeriodEnd,
  listDueWorkouts,
  listSessionsOn,
  missionWork,
  newQuests,
  planWeek,
  plannedWork,
  questReward,
  questStanding,
  sessionXp,
  withDamage,
  withReward,
  withWork,
  type AgendaDay,
  type CalendarSession,
  type Character,
  type Fight,
  type LocalDate,
  type Plan,
  type Profile,
  type QuestScope,
  type QuestWork,
  type ScheduledWorkout,
  type TrainingCalendar,
  type WeekPlan,
  type WorkTotals,
} from '@tokkun/rules';
import sumBy from 'lodash/sumBy';

import type { Trainee } from './trainees';

interface WeekSetting {
  monday: LocalDate;
  character: Character;
  plan: Plan;
  theme: Theme;
  profile: Profile;
  trainee: Trainee;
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
  weekPlan: WeekPlan;
  won: boolean;
}

const EXERCISES_BY_ID = new Map(exercises.map((exercise) => [exercise.id, exercise]));

function getExercise(id: string): Exercise {
  const exercise = EXERCISES_BY_ID.get(id);
  if (!exercise) throw new Error(`Unknown exercise ${id}`);
  return exercise;
}

const getDamage = (work: WorkTotals): number => damageOf(sessionXp(work).total);

export function playWeek(setting: WeekSetting): PlayedWeek {
  const { monday, character, plan, profile, theme, trainee, previousFight } = setting;
  const { rank } = character;
  const { daysPerWeek, limits } = profile;
  const offeredMissions = adaptMissions(missions, limits, { exercises, exercise: getExercise });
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

  function getAgenda(scope: QuestScope, today: LocalDate): AgendaDay[] {
    const range = [today, getPeriodEnd(scope, today)] as const;
    return buildAgenda({ ...calendar, today }, { plan, lastRotationId: null }, range);
  }

  const listWorkoutsLeft = (scope: QuestScope, today: LocalDate): ScheduledWorkout[] =>
    listDueWorkouts(getAgenda(scope, today));

  const getDamagedFight = (): Fight => withDamage(fight, sumBy(sessions, getDamage), monday);

  function planWeekOn(today: LocalDate): WeekPlan {
    return planWeek({
      fight: getDamagedFight(),
      sessions: sessions.map((session) => ({
        day: session.day,
        kind: session.isMission ? 'mission' : 'planned',
        damage: getDamage(session),
      })),
      calendar: { ...calendar, today },
      agenda: getAgenda('weekly', today),
      profile,
      missions: offeredMissions,
      getExercise,
    });
  }

  const weekPlan = planWeekOn(monday);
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
    const chosenMissions = trainee({
      isRestDay: workouts.length === 0,
      listHomeSessions: () => listSessionsOn(planWeekOn(day), day),
    });
    quests.push(...newQuests('daily', day, workouts.map(plannedWork)));
    for (const workout of workouts) {
      finish({ ...plannedWork(workout), isMission: false });
      doneWorkouts.push({ day, routineId: workout.id, scheduledDay: day });
    }
    for (const mission of chosenMissions) finish({ ...missionWork(mission), isMission: true });
  }

  const questRewards = quests
    .filter((quest) => questStanding(quest, sessions, calendar).status === 'complete')
    .map((quest) => questReward(theme.id, quest));
  const won = getDamagedFight().hp === 0;
  const rewards = won ? [...questRewards, bossReward(fight, character, 0)] : questRewards;
  const worked = sessions.reduce(
    (current, work) => withWork(current, NO_WORK, { ...NO_WORK, ...work }),
    character,
  );
  return {
    character: rewards.reduce(withReward, worked),
    sessions,
    questXp: sumBy(questRewards, 'xp'),
    fight: getDamagedFight(),
    weekPlan,
    won,
  };
}
