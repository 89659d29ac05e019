import * as Notifications from 'expo-notifications';

import { deviceReminders, deviceRestAlert } from '../notifications';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { WEEKLY: 'weekly', TIME_INTERVAL: 'timeInterval' },
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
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
  notifications.scheduleNotificationAsync.mockImplementation(async ({ identifier, trigger }) => {
    scheduledTriggers.set(identifier!, trigger);
    return identifier!;
  });
  notifications.cancelScheduledNotificationAsync.mockImplementation(async (identifier) => {
    scheduledTriggers.delete(identifier);
  });
});

test.each([
  { name: 'Monday', weekday: 0, expected: 2 },
  { name: 'Saturday', weekday: 5, expected: 7 },
  { name: 'Sunday', weekday: 6, expected: 1 },
] as const)('a $name reminder uses Expo weekday $expected', async ({ weekday, expected }) => {
  await deviceReminders.schedule('07:45', [{ ...TEXT, weekday }]);

  expect([...scheduledTriggers.values()]).toEqual([
    { type: 'weekly', channelId: 'reminders', weekday: expected, hour: 7, minute: 45 },
  ]);
});

test('scheduling reminders removes those of other weekdays', async () => {
  await deviceReminders.schedule('18:00', [{ ...TEXT, weekday: 0 }]);
  await deviceReminders.schedule('18:00', [{ ...TEXT, weekday: 1 }]);

  expect([...scheduledTriggers.keys()]).toEqual(['reminder-1']);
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
