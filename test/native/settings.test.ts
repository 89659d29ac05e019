import { themes } from '@tokkun/content';
import { worldLine } from '@tokkun/rules';
import { requestPermissionsAsync } from 'expo-notifications';
import moment from 'moment';
import { Linking, Platform } from 'react-native';

import { allowErrors, installApp, launchApp, type App } from './support';
import { completeOnboarding, enableReminders, REMINDER_SWITCH } from './support/account';
import { changeWorld, moveWorkout } from './support/game';

let app: App;

describe('the Paywall', () => {
  beforeEach(async () => {
    app = await launchApp(null, { offline: false, now: '2026-06-01T12:00' });
    await completeOnboarding(app);
  });

  async function subscribeMonthly() {
    await app.selectRadio(/^Monthly/);
    expect(app.getText()).toContain('$7.99 a month. Renews until you cancel');
    await app.press('Subscribe');
    await app.openSettings();
  }

  test('shows both prices, and links to the terms', async () => {
    expect(app.getNames('radio')).toEqual([
      expect.stringMatching(/Annual.*\$49\.99 a year/),
      expect.stringMatching(/Monthly.*\$7\.99 a month/),
    ]);
    await app.press('Terms');
    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringMatching(/terms$/));
  });

  test.each([
    ['a failed purchase', 'fail', 'Subscribe', 'did not go through'],
    ['a cancelled purchase', 'cancel', 'Subscribe', 'Purchase cancelled'],
    ['that there is nothing to restore', 'succeed', 'Restore', 'no subscription to restore'],
  ] as const)('explains %s', async (_, purchases, button, expectedMessage) => {
    await app.setControls({ purchases });
    await app.press(button);
    expect(app.getToasts()).toEqual([expect.stringContaining(expectedMessage)]);
  });

  test('a purchase shows in Settings, with a link to this platform’s store', async () => {
    await subscribeMonthly();
    expect(app.getText()).toContain('Paid until 1 July 2026');
    await app.press(/^Manage subscription/);
    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://apps.apple.com/account/subscriptions',
        android: 'https://play.google.com/store/account/subscriptions',
      }),
    );
  });

  test('offline, a subscription is honoured for three days past its expiry', async () => {
    await subscribeMonthly();
    await app.setControls({ offline: true });
    await app.setNow('2026-07-04T11:55');
    expect(app.getText()).toContain('Monthly subscription');

    // Back online, the store confirms the lapse, and the grace period ends at once.
    await app.setControls({ offline: false });
    expect(app.has('button', /^Renew/)).toBe(true);
  });

  test('Settings and Home warn during the grace period', async () => {
    await subscribeMonthly();
    await app.setControls({ offline: true });
    await app.setNow('2026-07-02T09:00');
    expect(app.getText()).toContain('Go online by 4 Jul 2026, 12:00');
    await app.restart();
    expect(app.getText()).toContain('check your subscription by 4 Jul 2026, 12:00');
  });

  test('setting the clock back does not reopen the grace period', async () => {
    await subscribeMonthly();
    await app.setControls({ offline: true });
    await app.setNow('2026-07-04T12:05');
    await app.setNow('2026-06-20T12:00');
    await app.restart();
    expect(app.getText()).toContain('Your subscription could not be checked');
  });
});

test('Settings links to the support page', async () => {
  app = await launchApp('subscribed');
  await app.openSettings();
  await app.press(/^Help and support/);
  expect(Linking.openURL).toHaveBeenCalledWith('https://api.tokkun.test/support');
});

test('Restore brings back a subscription that the phone has forgotten', async () => {
  allowErrors(/store is out of reach/);
  app = await installApp('subscribed', { offline: false, storeReachable: false });
  await app.services.storage.removeItem(`entitlement.${app.user.id}`);
  await app.start();
  await app.selectTab('Plan, locked');
  expect(app.getText()).toContain('prices could not be loaded');
  await app.press('Restore');
  expect(app.getToasts()).toEqual([expect.stringContaining('could not be checked')]);

  await app.setControls({ storeReachable: true });
  await app.press('Restore');
  expect(app.has('tab', 'Plan')).toBe(true);
});

describe('reminders', () => {
  const getTriggers = () => app.getNotifications('reminder').map(({ trigger }) => trigger);
  const getNextTimes = () =>
    getTriggers()
      .slice(0, 3)
      .map(({ date }) => moment(date).format('ddd D HH:mm'));

  beforeEach(async () => (app = await launchApp('subscribed')));

  test('ask for permission only when switched on', async () => {
    await app.openSettings();
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
    await app.toggleSwitch(REMINDER_SWITCH);
    expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test('fall on training days in the world’s voice', async () => {
    await enableReminders(app);
    expect(getNextTimes()).toEqual(['Mon 1 18:00', 'Wed 3 18:00', 'Fri 5 18:00']);
    expect(app.getNotifications('reminder')[0].content).toMatchObject({
      title: expect.stringMatching(/^Hunt \(workout\) today/),
      body: worldLine(themes[0], 'reminder', '2026-06-01'),
    });
  });

  test('follow the chosen time, until switched off', async () => {
    await app.openSettings();
    await app.toggleSwitch(REMINDER_SWITCH);
    await app.press(/^Reminder time/);
    await app.selectRadio(/^07/);
    await app.selectRadio(/:30/);
    await app.press('Remind me at 07:30');
    expect(getNextTimes()).toEqual(['Wed 3 07:30', 'Fri 5 07:30', 'Mon 8 07:30']);

    await app.toggleSwitch(REMINDER_SWITCH);
    expect(getTriggers()).toEqual([]);
  });

  test('follow a workout that is moved to another weekday', async () => {
    await enableReminders(app);
    await moveWorkout(app, 'Sunday');
    expect(getNextTimes()).toEqual(['Wed 3 18:00', 'Fri 5 18:00', 'Sun 7 18:00']);
  });

  test('use the new world’s text after a change of world', async () => {
    const theme = themes.find(({ name }) => name === 'Thousand Tides')!;
    await enableReminders(app);
    await changeWorld(app, theme.name);
    expect(theme.lines.reminder).toContain(app.getNotifications('reminder')[0].content.body);
  });

  test('stay disabled after a refusal, until allowed in the phone’s settings', async () => {
    await app.setControls({ allowNotifications: false });
    await app.openSettings();
    await app.toggleSwitch(REMINDER_SWITCH);
    expect(app.get('switch', REMINDER_SWITCH)).toBeDisabled();
    expect(app.get('switch', REMINDER_SWITCH)).not.toBeChecked();
    expect(app.getText()).toContain('Allow them in your phone’s settings');
    expect(getTriggers()).toEqual([]);

    await app.press('Open phone settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    await app.setControls({ permission: 'granted' });
    await app.returnToForeground();
    await app.toggleSwitch(REMINDER_SWITCH);
    expect(app.get('switch', REMINDER_SWITCH)).toBeChecked();
  });
});
