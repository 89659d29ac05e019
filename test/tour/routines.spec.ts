import { expect, test } from '../support';
import { Logger } from '../support/logger';
import { createProgrammeCsv } from '../support/programmeCsv';
import { Transfer } from '../support/transfer';

const SQUAT = 'Barbell back squat';

test('tour: building and scheduling a routine', async ({ app, inspect }) => {
  const logger = new Logger(app);
  await app.open('gym');
  await app.tab('Plan').click();
  await app.tap(/^Routines and schedule/);
  await inspect('routines');
  await app.tap('New routine');
  await inspect('routine-empty');
  await app.field('Name').fill('Legs and a run');
  await logger.add(SQUAT);
  await app.tap('Note');
  await app.field('Note').fill('Belt on, two-second pause');
  await app.tap('Done');
  for (const name of ['Leg extension', 'Seated leg curl', 'Outdoor run']) await logger.add(name);
  await app.choose('By distance');
  await inspect('routine-run');
  await app.tap(/^Distance:/);
  await inspect('routine-keypad');
  await app.tap('Done');
  await app.tap(/^Leg extension/);
  await app.page.getByRole('switch', { name: /^Superset/ }).click();
  await inspect('routine-editor');
  await app.tap('Save routine');

  await app.tap(/^Schedule/);
  await app.tap(/^Sat /);
  await inspect('schedule-day');
  await app.tap(/^Legs and a run/);
  await inspect('schedule');
  await app.choose('Rotation');
  await inspect('schedule-rotation');
});

test('tour: an imported programme becomes the plan', async ({ app, inspect }) => {
  const transfer = new Transfer(app);
  const logger = new Logger(app);
  await app.open('subscribed');
  await transfer.openImport();
  await transfer.pick('Choose a file', createProgrammeCsv('2026-06-01'));
  await transfer.answer('Kilograms');
  await transfer.confirmImport('12 workouts');
  await inspect('import-programme');
  await app.tap('Make this my plan');
  await app.tab('Plan').click();
  await expect(app.tab('Tue 2, Pull')).toBeVisible();
  await inspect('plan-own');

  await logger.open();
  await logger.card(0).addSet();
  await logger.card(0).log(1);
  await logger.card(1).menu('Remove exercise');
  await logger.finish();
  await app.button('Update').scrollIntoViewIfNeeded();
  await inspect('results-routine-update');
});
