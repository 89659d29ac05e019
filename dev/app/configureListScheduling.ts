import { InteractionManager, Platform } from 'react-native';

const BATCH_DEADLINE_MS = 16;

/**
 * react-native-web renders list rows from requestIdleCallback, which Chromium can withhold until
 * the next repaint, leaving a scrolled list blank. With a deadline set, it uses setTimeout instead.
 */
export function configureListScheduling(): void {
  if (Platform.OS === 'web') InteractionManager.setDeadline(BATCH_DEADLINE_MS);
}
