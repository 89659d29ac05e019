import { TrainingSettingsScreen } from '../../screens/TrainingSettingsScreen';
import type { PlanParams } from '../params/plan';
import type { ScreensOf } from '../types';

export const planScreens: ScreensOf<PlanParams> = { TrainingSettings: TrainingSettingsScreen };
