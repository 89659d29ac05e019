import type { ScreensOf } from '../types';

export type ProgressParams = Record<never, never>;

export const progressScreens: ScreensOf<ProgressParams> = {};
