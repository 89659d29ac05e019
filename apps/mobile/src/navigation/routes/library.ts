import type { ScreensOf } from '../types';

export type LibraryParams = Record<never, never>;

export const libraryScreens: ScreensOf<LibraryParams> = {};
