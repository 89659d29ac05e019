import { PauseScreen } from '../../screens/PauseScreen';
import { TrainingSettingsScreen } from '../../screens/TrainingSettingsScreen';
import type { PlanParams } from '../params/plan';
import type { ScreensOf } from '../types';

export const planScreens: ScreensOf<PlanParams> = {
  Pause: PauseScreen,
  TrainingSettings: TrainingSettingsScreen,
};
