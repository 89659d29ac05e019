import { LoggerScreen } from '../../screens/LoggerScreen';
import type { WorkoutParams } from '../params/workout';
import type { ScreensOf } from '../types';

export const workoutScreens: ScreensOf<WorkoutParams> = { Logger: LoggerScreen };
