import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';
import moment from 'moment';
import { Platform } from 'react-native';

import type {
  NotificationPermission,
  ReminderService,
  RestAlertService,
} from '../src/services/reminders';

const { AndroidImportance, SchedulableTriggerInputTypes } = Notifications;
const CHANNELS = {
  reminders: { name: 'Training reminders', importance: AndroidImportance.DEFAULT },
  rest: { name: 'Rest timer', importance: AndroidImportance.HIGH, enableVibrate: true },
};
const REST_ALERT_ID = 'rest-over';
/** Lets an open logger, which signals the deadline itself, cancel the alert before it fires. */
const REST_ALERT_DELAY_SECONDS = 1;
const REMINDER_ID_PREFIX = 'reminder-';

// Without it, a quick Skip could cancel an alert before it had been scheduled.
const queue = new Mutex();
let refusedThisRun = false;

/** Android 13 shows no permission prompt until a channel exists. */
async function createChannel(id: keyof typeof CHANNELS): Promise<void> {
  if (Platform.OS === 'android') await Notifications.setNotificationChannelAsync(id, CHANNELS[id]);
}

async function getPermission(): Promise<NotificationPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  // Android says "denied" before the first prompt too, and allows a second one.
  return canAskAgain && !refusedThisRun ? 'unasked' : 'refused';
}

/** Cancelling alone would leave an already delivered notification in the tray. */
async function removeNotification(identifier: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(identifier);
  await Notifications.dismissNotificationAsync(identifier);
}

async function cancelReminders(): Promise<void> {
  const pending = await Notifications.getAllScheduledNotificationsAsync();
  const delivered = await Notifications.getPresentedNotificationsAsync();
  const identifiers = [...pending, ...delivered.map(({ request }) => request)]
    .map(({ identifier }) => identifier)
    .filter((identifier) => identifier.startsWith(REMINDER_ID_PREFIX));
  await Promise.all(identifiers.map(removeNotification));
}

/** A rest can end while the user is on another screen. A reminder is pointless in an open app. */
async function getForegroundBehavior({
  request,
}: Notifications.Notification): Promise<Notifications.NotificationBehavior> {
  const isRestAlert = request.identifier === REST_ALERT_ID;
  return {
    shouldShowBanner: isRestAlert,
    shouldShowList: isRestAlert,
    shouldPlaySound: isRestAlert,
    shouldSetBadge: false,
  };
}

export const deviceReminders: ReminderService = {
  getPermission,
  async requestPermission() {
    await createChannel('reminders');
    const { status } = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    refusedThisRun = status !== 'granted';
    return getPermission();
  },
  schedule: (time, days) =>
    queue.runExclusive(async () => {
      await createChannel('reminders');
      await cancelReminders();
      for (const { date, title, body } of days) {
        await Notifications.scheduleNotificationAsync({
          identifier: REMINDER_ID_PREFIX + date,
          content: { title, body, sound: true },
          trigger: {
            type: SchedulableTriggerInputTypes.DATE,
            channelId: 'reminders',
            date: moment(`${date}T${time}`).toDate(),
          },
        });
      }
    }),
  cancel: () => queue.runExclusive(cancelReminders),
};

export const deviceRestAlert: RestAlertService = {
  schedule: (inSeconds, text) =>
    queue.runExclusive(async () => {
      if ((await getPermission()) !== 'granted') return;
      await createChannel('rest');
      Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });
      await Notifications.scheduleNotificationAsync({
        identifier: REST_ALERT_ID,
        // Passes an iOS Focus, together with the entitlement in app.json.
        content: { ...text, sound: true, interruptionLevel: 'timeSensitive' },
        trigger: {
          type: SchedulableTriggerInputTypes.TIME_INTERVAL,
          channelId: 'rest',
          seconds: inSeconds + REST_ALERT_DELAY_SECONDS,
        },
      });
    }),
  cancel: () => queue.runExclusive(() => removeNotification(REST_ALERT_ID)),
};
