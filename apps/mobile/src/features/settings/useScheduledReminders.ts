import { useEffect } from 'react';

import { readReminders } from '../../queries/settings/readReminders';
import { useRead, useServices, useSettings } from '../data';
import { useNotificationPermission } from './useNotificationPermission';

/** Keeps the phone's reminders in step with the time, the plan and the world. */
export function useScheduledReminders(): void {
  const { reminders, toast } = useServices();
  const { reminderTime } = useSettings();
  const days = useRead(readReminders).data;
  const { permission } = useNotificationPermission();

  useEffect(() => {
    if (!days || !permission) return;
    const change =
      reminderTime && permission === 'granted'
        ? reminders.schedule(reminderTime, days)
        : reminders.cancel();
    change.catch(() => toast('Your reminders could not be updated.'));
  }, [reminders, reminderTime, days, permission, toast]);
}
