import { expect, test } from './support';
import { Logger } from './support/logger';
import { logOneSquat, openProgress, pastWorkouts, SQUAT } from './support/progress';

const SQUAT_ROW = new RegExp(`^${SQUAT}`);

test('acceptance 4: 65 kg over a best of 60 is a record on Results and in Progress', async ({
  app,
  page,
}) => {
  await app.open('squat-60');
  await openProgress(app, 'Records');
  await expect(app.button(SQUAT_ROW)).toContainText('60 kg');

  await app.tab('Home').click();
  await logOneSquat(app, 65, 5);
  await expect(page.getByRole('group', { name: 'Records' })).toContainText(
    /New record.*Barbell back squat.*65 kg/,
  );
  await app.tap('Done');
  await app.tab('Progress').click();
  await expect(app.button(SQUAT_ROW)).toContainText(/1 Jun 2026.*65 kg/);
});

test('acceptance 9: deleting a session reverts its record and XP, but not the rank', async ({
  app,
  page,
}) => {
  const character = page.getByRole('group', { name: 'Character' });
  const logger = new Logger(app);
  await app.open('xp-990');
  await logger.startEmpty();
  await (await logger.add('Push-up')).log(1, { Reps: 30 });
  await logger.finish();
  await app.tap('Done');
  await expect(character).toContainText('1,045 XP');
  await expect(character.getByLabel(/^Rank D/)).toBeVisible();
  await openProgress(app, 'Records');
  await expect(app.button(/^Push-up/)).toContainText('30 reps');

  await app.tab('History').click();
  await pastWorkouts(app).first().click();
  await app.tap('Delete workout');
  await app.tap('Delete');
  await expect(pastWorkouts(app)).toHaveCount(9);
  await app.tab('Records').click();
  await expect(app.button(/^Push-up/)).toContainText('10 reps');
  await app.tab('Home').click();
  await expect(character).toContainText('990 XP');
  await expect(character.getByLabel(/^Rank D/)).toBeVisible();
});

test('history: an edit is checked, is not lost without a question, and recomputes', async ({
  app,
  page,
}) => {
  const squat = new Logger(app).card(SQUAT);
  await app.open('squat-60');
  await openProgress(app, 'History');
  await pastWorkouts(app).click();
  await app.tap('Edit');
  await app.tap(`Remove ${SQUAT}`);
  await expect(app.button('Save')).toBeDisabled();
  await app.tap('Back');
  await app.tap('Discard');
  await expect(app.text('60 kg × 8')).toHaveCount(3);

  await app.tap('Edit');
  await squat.type(1, { Weight: 600 });
  await expect(squat.root.getByRole('alert')).toHaveText('Enter 0 to 500 kg');
  await app.tap('Save');
  await expect(app.text(`${SQUAT}: Enter 0 to 500 kg.`)).toBeVisible();
  await squat.type(1, { Weight: '62,5' });
  await app.field('Name').fill('Leg day');
  await app.tap('Add set');
  await app.tap('Back');
  await app.tap('Keep editing');
  await app.tap('Save');

  await expect(page.getByRole('heading', { name: 'Leg day' })).toBeVisible();
  await expect(app.text('Record 62.5 kg')).toBeVisible();
  await app.tap('Back');
  await expect(pastWorkouts(app)).toContainText(/Leg day.*4 sets · 1,940 kg.*\+61 XP/);
});

test('history: a past workout is repeated, and only with a subscription', async ({ app }) => {
  const logger = new Logger(app);
  await app.open('squat-60');
  await openProgress(app, 'History');
  await pastWorkouts(app).click();
  await logger.open('Repeat');
  await expect(logger.names).toHaveText([SQUAT]);
  await expect(logger.card(SQUAT).field('Weight', 3)).toHaveValue('60');
  await logger.tickAll();
  await logger.finish();
  await app.tap('Done');
  await openProgress(app, 'History');
  await expect(pastWorkouts(app)).toContainText(['Mon 1 Jun', 'Fri 29 May']);

  await app.expireSubscription();
  await pastWorkouts(app).first().click();
  await app.tap('Repeat');
  await expect(app.button('Subscribe')).toBeVisible();
});

test('logger: Exercise charts show weight, estimated max, volume and past sets in either unit', async ({
  app,
  page,
}) => {
  const chart = page.getByRole('img', { name: / chart, / });
  await app.open('squat-60');
  await logOneSquat(app, 75, 6);
  await app.tap('Done');
  await openProgress(app, 'Records');
  await app.tap(SQUAT_ROW);

  for (const [tab, trend] of Object.entries({
    Weight: /^Best weight chart, from 60 kg on 29 May 2026 to 75 kg on 1 Jun 2026$/,
    'Est. 1RM': /from 76 kg .* to 90 kg/,
    Volume: /from 1,440 kg .* to 450 kg/,
  })) {
    await app.tab(tab).click();
    await expect(chart).toHaveAccessibleName(trend);
  }
  await expect(app.button(/2026/)).toContainText(['75 kg × 6', '60 kg × 8']);

  await app.tap('Back');
  await app.tab('Profile').click();
  await app.choose(/lb|pounds/i);
  await openProgress(app, 'History');
  await expect(pastWorkouts(app).first()).toContainText('992 lb');
  await pastWorkouts(app).first().click();
  await app.tap(/165\.3 lb × 6/);
  await expect(chart).toHaveAccessibleName(/from 132\.3 lb .* to 165\.3 lb/);
  await expect(app.text(/\bkg\b/)).toHaveCount(0);
});

test('logger: Muscle map, XP chart and calendar follow the week', async ({ app, page }) => {
  const picture = (name: string | RegExp) => page.getByRole('img', { name });
  await app.open('subscribed');
  await logOneSquat(app, 40, 10);
  await app.tap('Done');
  await app.tab('Progress').click();
  await expect(picture(/^Muscle map: Quads, .*Glutes/)).toBeVisible();
  await expect(page.getByRole('group', { name: 'Quads: 1 set' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Glutes: 0.5 sets' })).toBeVisible();
  await expect(picture(/^XP by week\. 16 Mar: 0, .* 1 Jun: 53$/)).toBeVisible();
  await expect(app.text('1-day streak')).toBeVisible();

  await app.setNow('2026-06-08T09:00-04:00');
  await expect(picture('Muscle map: nothing lit')).toBeVisible();
  await expect(picture(/1 Jun: 53, 8 Jun: 0$/)).toBeVisible();
  for (const day of [
    'Tuesday 2 June, rest',
    'Wednesday 3 June, missed',
    'Monday 8 June, today, planned',
  ]) {
    await expect(picture(day)).toBeVisible();
  }
  await app.tap('Monday 1 June, trained');
  await pastWorkouts(app).click();
  await expect(app.text('40 kg × 10')).toBeVisible();
});
