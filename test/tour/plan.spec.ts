import { expect, test } from '../support';
import { PlanTab } from '../support/plan';

test('tour: the plan and its settings', async ({ app, inspect }) => {
  await app.open('subscribed');
  await PlanTab.open(app);
  await inspect('plan');
  await app.tap(/^Swap .*squat/);
  await inspect('plan-swap');
  await app.tap('Close');

  await app.tap('Move');
  await inspect('plan-move');
  await app.tap(/^Tuesday/);
  await inspect('plan-move-warning');
  await app.tap('Move anyway');
  await expect(app.tab('Tue 2, Full body A')).toBeVisible();
  await inspect('plan-clash');

  await app.tab(/^Sun 7/).click();
  await inspect('plan-rest-day');
  await app.tap('Regenerate');
  await inspect('plan-regenerate');
  await app.tap('Cancel');

  await app.tap(/^Training settings/);
  await app.choose('Fat loss');
  await inspect('training-settings');
});
