import { expect, test } from '../support';
import { Logger } from '../support/logger';
import { openProgress } from '../support/progress';

test('tour: body measurements and running', async ({ app, page, inspect }) => {
  const scrollTo = (name: string) =>
    page.getByRole('group', { name, exact: true }).evaluate((card) => card.scrollIntoView());
  await app.open('fat-loss');
  await inspect('home-weigh-in');
  await app.tap('Weigh in');
  await inspect('weigh-in');
  await app.tap('Close');

  await openProgress(app, 'Overview');
  await expect(app.text('Then and now')).toBeVisible();
  await inspect('progress-then-and-now');
  await scrollTo('Month recap');
  await inspect('progress-recap');
  await scrollTo('Distance');
  await inspect('progress-distance');
  await app.tap('All months');
  await app.tap(/^March 2026/);
  await app.button('Previous month').evaluate((button) => button.scrollIntoView());
  await inspect('calendar-imported');

  await app.tap('Body');
  await inspect('body');
  await app.tab(/^Hips/).click();
  await expect(app.text('No entries yet')).toBeVisible();
  await inspect('body-empty');
  await app.tap('Back');

  await app.tab('Records').click();
  await inspect('records-run');
  await app.tap(/^Outdoor run/);
  await inspect('exercise-history-run');
  await app.tap('Back');

  const logger = new Logger(app);
  await app.tab('Home').click();
  await logger.startEmpty();
  await logger.add('Outdoor run');
  await inspect('logger-pace');
  await app.tap('Guide me');
  await inspect('guided-distance');
  await app.tap('Log my time');
  await inspect('guided-distance-sheet');
});

test('tour: Progress after one workout', { tag: '@screenshots' }, async ({ app, inspect }) => {
  await app.open('squat-60');
  await openProgress(app, 'Overview');
  await expect(app.text('Your starting point')).toBeVisible();
  await inspect('progress-start');
});
