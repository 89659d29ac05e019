import { expect, test } from '../support';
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
});
