import type { LocalDate } from '@tokkun/rules';

export type NotificationPermission = 'granted' | 'refused' | 'unasked';

export interface NotificationText {
  title: string;
  body: string;
}

export interface DatedReminder extends NotificationText {
  date: LocalDate;
}

export interface ReminderService {
  requestPermission(): Promise<NotificationPermission>;
  /** Never prompts. */
  getPermission(): Promise<NotificationPermission>;
  /** Replaces all reminders with one at `time` (HH:MM) on each of `days`, which must lie ahead. */
  schedule(time: string, days: DatedReminder[]): Promise<void>;
  cancel(): Promise<void>;
}

/** Tells a locked phone that the rest is over. Does nothing unless permission is already granted. */
export interface RestAlertService {
  /** Replaces the pending alert. */
  schedule(inSeconds: number, text: NotificationText): Promise<void>;
  cancel(): Promise<void>;
}
