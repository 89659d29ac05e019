import { UNITS } from '@tokkun/rules';
import { z } from 'zod';

export const settingsSchema = z.object({
  unit: z.enum(UNITS).default('kg'),
  isBodyShown: z.boolean().default(true),
  /** HH:MM, or null while reminders are off. */
  reminderTime: z.iso.time({ precision: -1 }).nullable().default(null),
  /** The time that the training reminder returns to when it is switched back on. */
  lastReminderTime: z.iso.time({ precision: -1 }).default('18:00'),
  hasAnsweredReminderOffer: z.boolean().default(false),
  /** While `unasked`, it is on if notifications are already allowed. */
  restReminder: z.enum(['unasked', 'on', 'off']).default('unasked'),
  lastBackupAt: z.number().nullable().default(null),
  /** The plate calculator's bar; null is the standard bar of the unit. */
  barKg: z.number().nonnegative().nullable().default(null),
  /** The view that a workout opens in. `unasked` opens the rows, and offers guided mode. */
  workoutView: z.enum(['unasked', 'guided', 'rows']).default('unasked'),
  isSoundOn: z.boolean().default(true),
  isVoiceOn: z.boolean().default(true),
  /** Silences sounds and voice without changing their switches. */
  isMuted: z.boolean().default(false),
});
export type Settings = z.infer<typeof settingsSchema>;

export const defaultSettings: Settings = settingsSchema.parse({});
