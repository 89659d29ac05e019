import { AccessibilityInfo, Platform } from 'react-native';
import Toast from 'react-native-simple-toast';

import { colors } from '../src/theme/tokens';

/** The default background is translucent black, which is invisible on the app's dark pages. */
const IOS_STYLE = { backgroundColor: colors.control, textColor: colors.text };

/** At the top, clear of the keyboard. Android 11 and later choose the position themselves. */
export function deviceToast(message: string): void {
  Toast.showWithGravity(message, Toast.LONG, Toast.TOP, IOS_STYLE);
  // TalkBack reads a system toast, but on iOS a toast is a plain view that VoiceOver skips.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}
