import { ImportScreen } from '../../screens/ImportScreen';
import type { ScreensOf } from '../types';

export type TransferParams = { Import: undefined };

export const transferScreens: ScreensOf<TransferParams> = { Import: ImportScreen };
