import { EditRoutineScreen } from '../../screens/EditRoutineScreen';
import { PauseScreen } from '../../screens/PauseScreen';
import { RoutinesScreen } from '../../screens/RoutinesScreen';
import { ScheduleScreen } from '../../screens/ScheduleScreen';
import { TrainingSettingsScreen } from '../../screens/TrainingSettingsScreen';
import type { PlanParams } from '../params/plan';
import type { ScreensOf } from '../types';

export const planScreens: ScreensOf<PlanParams> = {
  EditRoutine: EditRoutineScreen,
  Pause: PauseScreen,
  Routines: RoutinesScreen,
  Schedule: ScheduleScreen,
  TrainingSettings: TrainingSettingsScreen,
};
