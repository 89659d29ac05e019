import * as Notifications from 'expo-notifications';

import { deviceReminders, deviceRestAlert } from '../notifications';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date', TIME_INTERVAL: 'timeInterval' },
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: async () => [],
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const TEXT = { title: 'Title', body: 'Body' };
const scheduledTriggers = new Map<string, Notifications.NotificationTriggerInput>();

function setPermission(status: string, canAskAgain: boolean) {
  const permission = { status, canAskAgain } as Notifications.NotificationPermissionsStatus;
  notifications.getPermissionsAsync.mockResolvedValue(permission);
}

beforeEach(() => {
  jest.clearAllMocks();
  scheduledTriggers.clear();
  setPermission('granted', true);
  notifications.getAllScheduledNotificationsAsync.mockImplementation(async () =>
    [...scheduledTriggers.keys()].map(
      (identifier) => ({ identifier }) as Notifications.NotificationRequest,
    ),
  );
  notifications.scheduleNotificationAsync.mockImplementation(async ({ identifier, trigger }) => {
    scheduledTriggers.set(identifier!, trigger);
    return identifier!;
  });
  notifications.cancelScheduledNotificationAsync.mockImplementation(async (identifier) => {
    scheduledTriggers.delete(identifier);
  });
});

test('a reminder fires once, at the local time of its date', async () => {
  await deviceReminders.schedule('07:45', [{ ...TEXT, date: '2026-03-09' }]);

  expect([...scheduledTriggers.values()]).toEqual([
    { type: 'date', channelId: 'reminders', date: new Date(2026, 2, 9, 7, 45) },
  ]);
});

test('scheduling replaces every earlier reminder, and spares the rest alert', async () => {
  scheduledTriggers.set('reminder-0', null).set('rest-over', null);
  await deviceReminders.schedule('18:00', [{ ...TEXT, date: '2026-03-09' }]);

  expect([...scheduledTriggers.keys()]).toEqual(['rest-over', 'reminder-2026-03-09']);
});

test.each([
  { status: 'granted', canAskAgain: true, expected: 'granted' },
  { status: 'undetermined', canAskAgain: true, expected: 'unasked' },
  { status: 'denied', canAskAgain: true, expected: 'unasked' },
  { status: 'denied', canAskAgain: false, expected: 'refused' },
])(
  '$status with canAskAgain=$canAskAgain is $expected',
  async ({ status, canAskAgain, expected }) => {
    setPermission(status, canAskAgain);

    expect(await deviceReminders.getPermission()).toBe(expected);
  },
);

test('no rest alert is scheduled without permission', async () => {
  setPermission('undetermined', true);

  await deviceRestAlert.schedule(90, TEXT);

  expect(scheduledTriggers.size).toBe(0);
});

test('cancel removes a rest alert that is still being scheduled', async () => {
  await Promise.all([deviceRestAlert.schedule(90, TEXT), deviceRestAlert.cancel()]);

  expect(scheduledTriggers.size).toBe(0);
});

test('cancel dismisses a delivered rest alert', async () => {
  await deviceRestAlert.cancel();

  expect(notifications.dismissNotificationAsync).toHaveBeenCalledWith('rest-over');
});

test.each([
  { identifier: 'rest-over', expected: true },
  { identifier: 'reminder-0', expected: false },
])('in the foreground, $identifier is presented: $expected', async ({ identifier, expected }) => {
  await deviceRestAlert.schedule(90, TEXT);
  const [handler] = notifications.setNotificationHandler.mock.lastCall!;
  const notification = { request: { identifier } } as Notifications.Notification;

  expect(await handler!.handleNotification(notification)).toMatchObject({
    shouldShowBanner: expected,
    shouldPlaySound: expected,
  });
});
