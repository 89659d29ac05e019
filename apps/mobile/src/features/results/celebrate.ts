import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function celebrate(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}
