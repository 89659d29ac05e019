import { themes } from '@tokkun/content';

import { expect, test } from './support';

test('reminders fall on training days in the world’s voice, and follow the time', async ({
  app,
  page,
}) => {
  const reminders = async () => (await app.scheduled()).reminders;
  const permission = () => page.evaluate(() => globalThis.tokkunDev.controls.getState().permission);
  await app.open('subscribed');
  await app.openSettings();
  expect(await permission()).toBe('unasked');

  await page.getByRole('switch').click();
  await expect.poll(reminders).toMatchObject({
    time: '18:00',
    days: [
      {
        weekday: 0,
        title: expect.stringMatching(/^Hunt today/),
        body: themes[0].lines.reminder[0],
      },
      { weekday: 2 },
      { weekday: 4 },
    ],
  });

  await app.tap(/^Reminder time/);
  await app.choose('07');
  await app.choose(':30');
  await app.tap('Remind me at 07:30');
  await expect.poll(reminders).toMatchObject({ time: '07:30' });

  await page.getByRole('switch').click();
  await expect.poll(reminders).toBeNull();
});

test('a refusal disables the toggle until permission is given in the phone’s settings', async ({
  app,
  page,
}) => {
  await app.open('subscribed', { allowNotifications: false });
  await app.openSettings();
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeDisabled();
  await expect(page.getByRole('switch')).not.toBeChecked();
  await expect(app.text('Allow them in your phone’s settings')).toBeVisible();
  expect((await app.scheduled()).reminders).toBeNull();

  await app.setControls({ permission: 'granted' });
  await app.returnToForeground();
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();
});
