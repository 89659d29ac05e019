import { AccessibilityInfo, InteractionManager, Linking } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { snackbarToast } from './standIns/SnackbarToast';

const BATCH_DEADLINE_MS = 16;

const STYLE_RULES = [
  // expo-checkbox adds an <input>, which would be a second control inside the app's checkbox.
  '[role="checkbox"] input { display: none; }',
  // Otherwise a touch that drags an exercise also scrolls the page.
  '[aria-label^="Drag "] { touch-action: none !important; }',
];

/** Supplies what react-native-web lacks, so that the app runs its phone code unchanged. */
export function configureBrowser(): void {
  // Off by default in a browser, where hidden tabs would stay within the keyboard's reach.
  enableScreens();
  // Lists render rows from requestIdleCallback, which Chromium can withhold until the next repaint,
  // leaving a scrolled list blank. With a deadline set, they use setTimeout instead.
  InteractionManager.setDeadline(BATCH_DEADLINE_MS);
  AccessibilityInfo.sendAccessibilityEvent = () => {};
  Linking.openSettings = async () => snackbarToast('Press F2 to change permissions in a browser.');

  const style = document.createElement('style');
  style.textContent = STYLE_RULES.join('\n');
  document.head.append(style);
}
