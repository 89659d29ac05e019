import type { ScreensOf } from '../types';

export type WorkoutParams = Record<never, never>;

export const workoutScreens: ScreensOf<WorkoutParams> = {};
