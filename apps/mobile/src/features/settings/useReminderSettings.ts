import { changeSettings } from '../../actions/changeSettings';
import type { NotificationPermission } from '../../services/reminders';
import { useAccount, useLogError, useServices, useTask, type Task } from '../data';
import { useNotificationPermission } from './useNotificationPermission';

interface ReminderSettings {
  permission: NotificationPermission | undefined;
  /** Takes HH:MM, or null to turn the reminder off. */
  setTrainingReminder: Task<[time: string | null]>;
  setRestReminder: Task<[isOn: boolean]>;
}

/** Turning a reminder on asks for the notification permission. A refusal changes no setting. */
export function useReminderSettings(): ReminderSettings {
  const account = useAccount();
  const { restAlert } = useServices();
  const logError = useLogError('background');
  const { permission, request } = useNotificationPermission();
  const ensurePermission = async (): Promise<boolean> =>
    permission === 'granted' || (await request()) === 'granted';

  const setTrainingReminder = useTask(async (time: string | null) => {
    if (time && !(await ensurePermission())) return;
    const { reminderTime, lastReminderTime } = account.settings.getState();
    await changeSettings(account, {
      reminderTime: time,
      lastReminderTime: time ?? reminderTime ?? lastReminderTime,
      hasAnsweredReminderOffer: true,
    });
  });
  const setRestReminder = useTask(async (isOn: boolean) => {
    if (isOn && !(await ensurePermission())) return;
    await changeSettings(account, { restReminder: isOn ? 'on' : 'off' });
    // An alert stays scheduled after the user leaves the logger.
    if (!isOn) restAlert.cancel().catch(logError);
  });
  return { permission, setTrainingReminder, setRestReminder };
}
