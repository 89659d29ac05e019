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
