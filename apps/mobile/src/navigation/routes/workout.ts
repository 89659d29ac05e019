import { LoggerScreen } from '../../screens/LoggerScreen';
import type { ScreensOf } from '../types';

export type WorkoutParams = { Logger: undefined };

export const workoutScreens: ScreensOf<WorkoutParams> = { Logger: LoggerScreen };
