import type { ScreensOf } from '../types';

export type PlanParams = Record<never, never>;

export const planScreens: ScreensOf<PlanParams> = {};
