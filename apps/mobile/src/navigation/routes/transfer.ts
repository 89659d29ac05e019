import type { ScreensOf } from '../types';

export type TransferParams = Record<never, never>;

export const transferScreens: ScreensOf<TransferParams> = {};
