import { isTrained, listDueWorkouts, plannedWork, sessionXp, worldLine } from '@tokkun/rules';
import type { ScheduledWorkout } from '@tokkun/rules';

import type { GameState } from './gameState';

export interface NextWorkout extends ScheduledWorkout {
  xp: number;
}

export interface TodayView {
  /** `workout` until today's planned one is done, whatever else was logged. */
  kind: 'workout' | 'rest' | 'trained';
  /** Some session already counts for today's streak. */
  trained: boolean;
  /** Today's workout, or else the next one. Null if a pause covers the rest of next week. */
  workout: NextWorkout | null;
  /** The world's word on a rest day. */
  restLine: string;
}

export function todayView({ today, theme, calendar, agenda }: GameState): TodayView {
  const [next] = listDueWorkouts(agenda);
  const trained = isTrained(calendar, today);
  const dayOff = trained ? 'trained' : 'rest';
  return {
    kind: next?.date === today ? 'workout' : dayOff,
    trained,
    workout: next ? { ...next, xp: sessionXp(plannedWork(next)).total } : null,
    restLine: worldLine(theme, 'rest', today),
  };
}
