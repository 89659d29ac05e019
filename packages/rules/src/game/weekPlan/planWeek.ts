import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { sundayOf, type LocalDate } from '../../calendar';
import { estimateDayMinutes } from '../../plan/estimateDayMinutes';
import { estimateRoutineXp } from '../../plan/plannedWork';
import { isPaused, listDueWorkouts } from '../../trainingCalendar';
import { damageOf } from '../boss';
import { filterMissionsByMinutes } from '../missions';
import { fillSlot, scheduleExtras } from './extras';
import type { ListedSession, WeekPlan, WeekPlanInput } from './model';
import { groupMissionsBySize, selectSizes, type MissionSize } from './sizes';
import { listExtraSlots, type ExtraSlot } from './slots';

function listWorkouts({ agenda, calendar, getExercise }: WeekPlanInput): ListedSession[] {
  return listDueWorkouts(agenda, sundayOf(calendar.today)).map((workout) => ({
    kind: 'workout',
    id: workout.id,
    name: workout.name,
    date: workout.date,
    minutes: estimateDayMinutes(workout, getExercise),
    damage: damageOf(estimateRoutineXp(workout, getExercise)),
  }));
}

/** For a fight that is out of reach: the shortest mission on each day that has no session. */
function listGoalExtras([shortest]: MissionSize[], slots: ExtraSlot[]): ListedSession[] {
  if (!shortest) return [];
  return slots
    .filter(({ hasWorkout, index }) => !hasWorkout && index === 0)
    .map((slot) => fillSlot(slot, shortest));
}

/** The due workouts, and the fewest and shortest extras that win the fight with them. */
export function planWeek(input: WeekPlanInput): WeekPlan {
  const { fight, calendar, profile, missions, getExercise } = input;
  const damageDealt = fight.maxHp - fight.hp;
  const workouts = listWorkouts(input);
  const plan = { sessions: workouts, damageDealt, damageGoal: fight.maxHp };
  if (fight.hp === 0) return { ...plan, outlook: 'won' };

  const missingDamage = fight.hp - sumBy(workouts, 'damage');
  if (missingDamage <= 0) return { ...plan, outlook: 'workouts' };

  const slots = listExtraSlots(input);
  const sizes = groupMissionsBySize(filterMissionsByMinutes(missions, profile.maxMinutes));
  const winningSizes = selectSizes(sizes, missingDamage, slots.length);
  const extras = winningSizes
    ? scheduleExtras(winningSizes, slots, getExercise)
    : listGoalExtras(sizes, slots);
  const sessions = sortBy([...workouts, ...extras], 'date');
  if (winningSizes) return { ...plan, outlook: 'extras', sessions };

  return {
    outlook: isPaused(calendar, calendar.today) ? 'paused' : 'out-of-reach',
    sessions,
    damageDealt,
    damageGoal: damageDealt + sumBy(sessions, 'damage'),
  };
}

/** What Home lists on `date`. */
export function listSessionsOn({ sessions }: WeekPlan, date: LocalDate): ListedSession[] {
  return sessions.filter((session) => session.date === date);
}

export const isExtraSession = ({ kind }: ListedSession): boolean => kind !== 'workout';
