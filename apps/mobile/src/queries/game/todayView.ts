import {
  estimateRoutineXp,
  findDayToMakeUp,
  findPauseFrom,
  isExtraSession,
  isPaused,
  isTrained,
  listDueWorkouts,
  listSessionsOn,
  resolveFulfilment,
  type ExerciseLookup,
  type ListedSession,
  type Pause,
  type ScheduledWorkout,
  type WeekPlan,
} from '@tokkun/rules';

import type { GameState } from './gameState';

export interface NextWorkout extends ScheduledWorkout {
  xp: number;
  /** Done today, it would not fulfil its date, which is too far ahead. */
  isExtra: boolean;
}

export interface TodayView {
  /** `workout` until today's planned one is done, whatever else was logged. */
  kind: 'workout' | 'rest' | 'trained' | 'paused';
  /** Some session already counts for today's streak. */
  trained: boolean;
  /** Today's workout, or else the next one. Null if a pause covers the rest of next week. */
  workout: NextWorkout | null;
  /** The finishers and missions that the week plan has left for today. */
  extras: ListedSession[];
  /** The missed workout to offer as a make-up. */
  makeUp: ScheduledWorkout | null;
  /** The current pause, or one that has not started. */
  pause: Pause | null;
}

function findNextWorkout(
  { today, calendar, agenda }: GameState,
  getExercise: ExerciseLookup,
): NextWorkout | null {
  const [next] = listDueWorkouts(agenda);
  if (!next) return null;
  const { scheduledDay } = resolveFulfilment(calendar, {
    routineId: next.id,
    day: today,
    makeUpFor: null,
  });
  return { ...next, xp: estimateRoutineXp(next, getExercise), isExtra: scheduledDay !== next.date };
}

function findMakeUp({ calendar, agenda }: GameState): ScheduledWorkout | null {
  const date = findDayToMakeUp(calendar);
  const routine = agenda.find((day) => day.date === date)?.routine;
  return date && routine ? { ...routine, date } : null;
}

function getDayKind(
  { today, calendar }: GameState,
  workout: NextWorkout | null,
): TodayView['kind'] {
  if (isPaused(calendar, today)) return 'paused';
  if (workout?.date === today) return 'workout';
  return isTrained(calendar, today) ? 'trained' : 'rest';
}

export function todayView(
  state: GameState,
  weekPlan: WeekPlan,
  getExercise: ExerciseLookup,
): TodayView {
  const { today, calendar } = state;
  const workout = findNextWorkout(state, getExercise);
  const kind = getDayKind(state, workout);
  return {
    kind,
    trained: isTrained(calendar, today),
    workout,
    extras: listSessionsOn(weekPlan, today).filter(isExtraSession),
    makeUp: kind === 'paused' ? null : findMakeUp(state),
    pause: findPauseFrom(calendar, today),
  };
}
