import Toast from 'react-native-simple-toast';

/** At the top, where the keyboard cannot cover it. */
export function deviceToast(message: string): void {
  Toast.showWithGravity(message, Toast.LONG, Toast.TOP);
}
