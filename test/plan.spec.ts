import { exercises } from '@tokkun/content';

import { expect, test } from './support';
import { PlanTab } from './support/plan';

test('acceptance 1: a bodyweight plan for three days has no barbell or cable work', async ({
  app,
}) => {
  await app.install();
  await app.signUp();
  await app.onboard({ days: 3, equipment: ['Bodyweight only'] });
  await app.tap('Subscribe');
  const plan = await PlanTab.open(app);

  await expect(plan.workoutDays).toHaveCount(3);
  for (const day of await plan.workoutDays.all()) {
    await day.click();
    const names = await plan.exerciseNames();
    expect(names.length).toBeGreaterThanOrEqual(10);
    for (const name of names) {
      expect(exercises.find((exercise) => exercise.name === name)?.equipment, name).toEqual([]);
    }
  }
});

test('a swap keeps the muscle and the kind, outlives a restart and reaches the logger', async ({
  app,
  page,
}) => {
  await app.open('subscribed');
  const plan = await PlanTab.open(app);
  const squat = (await plan.exerciseNames()).find((name) => /squat/i.test(name));
  await app.tap(`Swap ${squat}`);
  const picker = page.getByRole('dialog');
  await expect(picker).toContainText('Reverse lunge');
  await expect(picker).not.toContainText(/stretch|barbell|push-up/i);
  await app.tap(/^Reverse lunge/, picker);
  await expect(app.button('Swap Reverse lunge')).toBeVisible();

  await page.reload();
  await PlanTab.open(app);
  expect(await plan.exerciseNames()).not.toContain(squat);
  await app.tap('Start');
  await expect(app.button('How to do Reverse lunge')).toBeVisible();
});

test('a move trades places, and warns of two hard days in a row', async ({ app }) => {
  await app.open('subscribed');
  const plan = await PlanTab.open(app);
  await plan.moveTo('Wednesday');
  await expect(app.tab('Wed 3, Full body A')).toHaveAttribute('aria-selected', 'true');
  await expect(app.tab('Mon 1, Full body B, today')).toBeVisible();

  await plan.moveTo('Sunday');
  await expect(app.text(/trained hard on both Sunday and Monday/)).toBeVisible();
  await app.tap('Move anyway');
  await expect(app.tab('Sun 7, Full body A')).toBeVisible();
  await expect(app.text(/go easy on the second/)).toBeVisible();
  await app.tab('Home').click();
  await expect(app.text('Full body B')).toBeVisible();
});

test('Regenerate asks first, and new settings build a new plan', async ({ app, page }) => {
  await app.open('subscribed');
  const plan = await PlanTab.open(app);
  const before = await plan.exerciseNamesOfWeek();
  await app.tap('Regenerate');
  await app.tap('Cancel');
  expect(await plan.exerciseNamesOfWeek()).toEqual(before);
  await app.tap('Regenerate');
  await app.tap('Regenerate', page.getByRole('dialog'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect.poll(() => plan.exerciseNamesOfWeek()).not.toEqual(before);

  await app.tap(/^Training settings/);
  await expect(app.button('Save')).toBeDisabled();
  await app.choose('Intermediate');
  await app.choose('4 days');
  await page.getByRole('checkbox', { name: 'Full gym' }).click();
  await app.tap('Back');
  await app.tap('Keep editing');
  await app.tap('Save');
  await app.tap('Build new plan');
  await expect(plan.workoutDays).toHaveCount(4);
  await app.tab('Mon 1, Upper body A, today').click();
  expect(await plan.exerciseNames()).toContain('Barbell bench press');
});
