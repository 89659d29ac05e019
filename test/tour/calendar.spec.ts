import { expect, test } from '../support';
import { openProgress } from '../support/progress';
import { VIEWPORTS } from '../support/viewports';

// Home must show the boss without scrolling at this size.
test.use({ viewport: VIEWPORTS.medium });

test('tour: moving a workout and pausing', async ({ app, inspect }) => {
  await app.open('subscribed');
  await app.tap('Not today');
  await inspect('not-today');
  await app.tap(/^Pause training/);
  await app.choose('A date');
  await inspect('pause');
  await app.tap(/^Last day:/);
  await inspect('date-picker');
  await app.tap('Close');
  await app.tap('Pause');
  await expect(app.button('Resume training')).toBeVisible();
  await inspect('home-paused');
  await app.tab('Plan').click();
  await app.tap(/^Training settings/);
  await app.page.getByRole('checkbox', { name: 'Sunday' }).click();
  await inspect('training-weekdays');
});

test('tour: a missed day and a past workout', async ({ app, inspect }) => {
  await app.open('quest-complete');
  await app.setNow('2026-06-04T09:00-04:00');
  await expect(app.button(/^Missed Wednesday/)).toBeVisible();
  await inspect('home-missed');
  const bossHp = (await app.text(/\d+ HP/).boundingBox())!;
  const tabBar = (await app.tab('Home').boundingBox())!;
  expect(bossHp.y + bossHp.height, 'the boss is above the tab bar').toBeLessThan(tabBar.y);

  await app.tab('Plan').click();
  await app.tab(/^Wed 3/).click();
  await inspect('plan-missed');
  await openProgress(app, 'Overview');
  await app.button('Wednesday 3 June, missed').scrollIntoViewIfNeeded();
  await inspect('calendar-missed');
  await app.tap('Wednesday 3 June, missed');
  await app.tap('Log a workout');
  await inspect('log-workout-choice');
  await app.tap(/^Full body B/);
  await inspect('log-workout');
  await app.tap(/^Start time:/);
  await inspect('time-picker');
  await app.page.getByRole('dialog').getByRole('textbox').first().fill('7');
  await app.tap('Set time');
  await expect(app.button('Start time: 07:00')).toBeVisible();
  await app.tap('Save');
  await expect(app.text('Full body B · Wed 3 Jun')).toBeVisible();
  await inspect('results-past-workout');
});
