import { MINUTE, getUtcOffset } from '@tokkun/rules';
import moment from 'moment';
import { useEffect } from 'react';

import type { Account } from '../../account/account';
import { readReminders } from '../../queries/settings/readReminders';
import type { DatedReminder } from '../../services/reminders';
import { useClock, useRead, useServices, useSettings } from '../data';
import { useNotificationPermission } from './useNotificationPermission';

const readRemindersIf = async (account: Account, isEnabled: boolean): Promise<DatedReminder[]> =>
  isEnabled ? readReminders(account) : [];

/** Keeps the phone's reminders in step with the time, the calendar, the world and the time zone. */
export function useScheduledReminders(): void {
  const { clock, reminders, toast } = useServices();
  const { reminderTime } = useSettings();
  const days = useRead(readRemindersIf, reminderTime !== null).data;
  const { permission } = useNotificationPermission();
  const utcOffset = useClock(getUtcOffset, MINUTE);

  useEffect(() => {
    if (!days || !permission) return;
    const isAhead = ({ date }: DatedReminder): boolean =>
      moment(`${date}T${reminderTime}`).isAfter(clock.now());
    const change =
      reminderTime && permission === 'granted'
        ? reminders.schedule(reminderTime, days.filter(isAhead))
        : reminders.cancel();
    change.catch(() => toast('Your reminders could not be updated.'));
  }, [clock, reminders, reminderTime, days, permission, utcOffset, toast]);
}
