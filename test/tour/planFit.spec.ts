import { expect, test } from '../support';
import { PlanTab } from '../support/plan';

test('tour: a short plan for sore knees', async ({ app, page, inspect }) => {
  await app.open('subscribed');
  await PlanTab.open(app);
  await app.tap(/^Training settings/);
  await app.choose('20 minutes');
  await page.getByRole('checkbox', { name: 'Knees' }).click();
  await inspect('fit-settings');
  await app.tap('Save');
  await app.tap('Build new plan');
  await page.getByText('Circuit · 3 rounds').scrollIntoViewIfNeeded();
  await inspect('fit-circuit');
  await page.getByText('Left out of your week').scrollIntoViewIfNeeded();
  await inspect('fit-left-out');
});

test('tour: ten minutes at the hotel', async ({ app, page, inspect }) => {
  await app.open('gym');
  await app.tap('Other ways to train');
  await inspect('today-menu');
  await app.tap(/^Only 10 minutes today/);
  await app.tap('Add a place');
  await page.getByRole('textbox', { name: 'Name' }).fill('Hotel');
  await page.getByRole('checkbox', { name: 'Dumbbells' }).click();
  await inspect('today-new-place');
  await app.tap('Save place');
  await expect(page.getByRole('radio', { name: /^Hotel/ })).toBeChecked();
  await inspect('today-changes');
  await page.getByRole('dialog').getByRole('button', { name: 'Start' }).click();
  await expect(page.getByRole('button', { name: 'How to do Dumbbell floor press' })).toBeAttached();
  await inspect('today-logger');
});
