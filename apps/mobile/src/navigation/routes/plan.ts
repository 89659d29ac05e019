import { TrainingSettingsScreen } from '../../screens/TrainingSettingsScreen';
import type { ScreensOf } from '../types';

export type PlanParams = { TrainingSettings: undefined };

export const planScreens: ScreensOf<PlanParams> = { TrainingSettings: TrainingSettingsScreen };
