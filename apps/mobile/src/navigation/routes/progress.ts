import { EditSessionScreen } from '../../screens/EditSessionScreen';
import { SessionDetailScreen } from '../../screens/SessionDetailScreen';
import type { ScreensOf } from '../types';

export type ProgressParams = {
  SessionDetail: { sessionId: number };
  EditSession: { sessionId: number };
};

export const progressScreens: ScreensOf<ProgressParams> = {
  SessionDetail: SessionDetailScreen,
  EditSession: EditSessionScreen,
};
