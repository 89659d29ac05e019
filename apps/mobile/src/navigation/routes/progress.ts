import { BodyScreen } from '../../screens/BodyScreen';
import { EditSessionScreen } from '../../screens/EditSessionScreen';
import { LogWorkoutScreen } from '../../screens/LogWorkoutScreen';
import { SessionDetailScreen } from '../../screens/SessionDetailScreen';
import type { ProgressParams } from '../params/progress';
import type { ScreensOf } from '../types';

export const progressScreens: ScreensOf<ProgressParams> = {
  Body: BodyScreen,
  SessionDetail: SessionDetailScreen,
  EditSession: EditSessionScreen,
  LogWorkout: LogWorkoutScreen,
};
