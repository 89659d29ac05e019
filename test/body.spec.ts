import { expect, test } from './support';
import { Logger } from './support/logger';
import { openProgress } from './support/progress';
import { Transfer } from './support/transfer';

test('a weigh-in from Home reaches the trend, is corrected, joins a past day’s, and is exported', async ({
  app,
  page,
}) => {
  await app.open('fat-loss');
  await app.tap('Weigh in');
  await expect(app.field('Weight (kg)')).toBeFocused();
  await page.keyboard.type('81.6');
  await app.tap('Save');

  await openProgress(app, 'Overview');
  await expect(app.button(/^Waist 96 cm .* now 92 cm/)).toBeVisible();
  await app.tap(/^Weight 86 kg .* now 81\.6 kg/);
  await expect(page.getByRole('img', { name: /^Weight trend chart, from 86 kg/ })).toBeVisible();
  await expect(app.text(/^−0\.4 kg a week/)).toBeVisible();
  await expect(app.text('Next milestone: 81 kg')).toBeVisible();

  await app.tap(/^Mon 1 Jun 2026/);
  await app.field('Weight (kg)').fill('18.9');
  await app.tap('Save');
  await expect(app.text('Enter 20 to 400 kg')).toBeVisible();
  await app.field('Weight (kg)').fill('81.9');
  await app.tap('Save');
  await expect(app.button(/^Mon 1 Jun 2026/)).toContainText('81.9 kg');

  await app.tap('Weigh in');
  await app.field('Weight (kg)').fill('82.1');
  await app.tap(/^Day:/);
  await app.tap('Previous');
  await page.getByTestId('react-native-paper-dates-day-2026-4-31').click();
  await app.tap('Save');
  await expect(app.button(/^Sun 31 May 2026/)).toContainText('82.1 kg');

  await app.tap('Body options');
  const { text } = await new Transfer(app).save(/^Export measurements/);
  expect(text).toContain('2026-06-01,Weight,81.9,kg');
});

test('a run in an own routine shows its pace, takes the 5 km record and counts for the week', async ({
  app,
  page,
}) => {
  const logger = new Logger(app);
  await app.open('fat-loss');
  await app.tab('Plan').click();
  await app.tap(/^Routines/);
  await app.tap('New routine');
  await app.field('Name').fill('Park run');
  await app.tap('Add exercise');
  await logger.pick('Outdoor run');
  await app.choose('By distance');
  await app.tap('Save routine');
  await logger.open('Start Park run');

  const run = logger.card('Outdoor run');
  await run.log(1, { Distance: 5.05, Time: '24:50' });
  await expect(run.root).toContainText('Pace 4:55 /km');
  await logger.finish();
  await expect(page.getByRole('group', { name: 'Records' })).toContainText(
    /5 km in 24:50.*was 5 km in 25:25/,
  );
  await logger.leaveResults();

  await openProgress(app, 'Overview');
  await expect(app.button(/^Outdoor run 6:00 \/km .* now 4:55 \/km/)).toBeVisible();
  await expect(page.getByRole('group', { name: 'Distance' })).toContainText(/this week.*5\.05 km/);
});
