import { themes } from '@tokkun/content';

import { expect, test, type App } from './support';
import { Game } from './support/game';
import { PlanTab } from './support/plan';

async function enableReminders(app: App) {
  await app.open('subscribed');
  await app.openSettings();
  await app.page.getByRole('switch').click();
  await expect(app.page.getByRole('switch')).toBeChecked();
  await app.tap('Back');
}

async function getReminderDays(app: App) {
  return (await app.scheduled()).reminders?.days ?? [];
}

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

test('reminders follow a workout that is moved to another weekday', async ({ app }) => {
  await enableReminders(app);
  const plan = await PlanTab.open(app);
  await plan.moveTo('Sunday');

  await expect
    .poll(() => getReminderDays(app))
    .toMatchObject([{ weekday: 2 }, { weekday: 4 }, { weekday: 6 }]);
});

test('reminders use the new world’s text after a theme change', async ({ app, page }) => {
  const theme = themes.find(({ name }) => name === 'Thousand Tides')!;
  await enableReminders(app);
  await new Game(app).chooseWorld(theme.name);
  await app.tap('Change world', page.getByRole('dialog'));

  await expect
    .poll(async () => (await getReminderDays(app))[0]?.body)
    .toBe(theme.lines.reminder[0]);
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
