import { plannedWork, sessionXp, worldLine, type UpcomingWorkout } from '@tokkun/rules';

import type { GameState } from './gameState';

export interface TodayView {
  /** `workout` until today's planned one is done, whatever else was logged. */
  kind: 'workout' | 'rest' | 'trained';
  /** Some session already counts for today's streak. */
  trained: boolean;
  /** What Start offers: today's planned workout, or else the next one. */
  workout: UpcomingWorkout & { xp: number };
  /** The world's word on a rest day. */
  restLine: string;
}

export function todayView({ today, theme, upcoming, sessions }: GameState): TodayView {
  const [next] = upcoming;
  if (!next) throw new Error('The plan has no days');
  const trained = sessions.some(({ day }) => day === today);
  const dayOff = trained ? 'trained' : 'rest';
  return {
    kind: next.date === today ? 'workout' : dayOff,
    trained,
    workout: { ...next, xp: sessionXp(plannedWork(next)).total },
    restLine: worldLine(theme, 'rest', today),
  };
}
