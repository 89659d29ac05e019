import type { ScreensOf } from '../types';

export type GameParams = Record<never, never>;

export const gameScreens: ScreensOf<GameParams> = {};
