import { ImportScreen } from '../../screens/ImportScreen';
import type { TransferParams } from '../params/transfer';
import type { ScreensOf } from '../types';

export const transferScreens: ScreensOf<TransferParams> = { Import: ImportScreen };
