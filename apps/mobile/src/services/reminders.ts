import type { Weekday } from '@tokkun/rules';

export type NotificationPermission = 'granted' | 'refused' | 'unasked';

export interface NotificationText {
  title: string;
  body: string;
}

export interface WeeklyReminder extends NotificationText {
  weekday: Weekday;
}

export interface ReminderService {
  requestPermission(): Promise<NotificationPermission>;
  /** Never prompts. */
  getPermission(): Promise<NotificationPermission>;
  /** Replaces all reminders with ones that repeat weekly at `time` (HH:MM). */
  schedule(time: string, days: WeeklyReminder[]): Promise<void>;
  cancel(): Promise<void>;
}

/** Tells a locked phone that the rest is over. Does nothing unless permission is already granted. */
export interface RestAlertService {
  /** Replaces the pending alert. */
  schedule(inSeconds: number, text: NotificationText): Promise<void>;
  cancel(): Promise<void>;
}
