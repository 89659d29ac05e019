import { expect, test } from './support';
import { Logger } from './support/logger';

const SQUAT = 'Barbell back squat';

test('acceptance 11: 600 kg shows an inline error, and the set cannot be ticked', async ({
  app,
}) => {
  const logger = new Logger(app);
  await app.open('squat-60');
  await logger.startEmpty();
  const squat = await logger.add(SQUAT);

  await squat.type(1, { Weight: 600 });
  await expect(squat.root.getByRole('alert')).toHaveText('Enter 0 to 500 kg');
  await expect(squat.box(1)).toBeDisabled();
  await squat.box(1).click({ force: true });
  await expect(squat.box(1)).not.toBeChecked();
  await expect(app.button('Finish')).toBeDisabled();

  await squat.log(1, { Weight: '62,5' });
  await expect(squat.field('Weight', 1)).toHaveValue('62.5');
  await squat.type(1, { Reps: '8.5' });
  await expect(squat.box(1)).not.toBeChecked();
  await squat.type(1, { Reps: '' });
  await squat.box(1).click();
  await expect(squat.root.getByRole('alert')).toHaveText('Enter the reps first');
});

test('logger: last time is prefilled, a weight is typed once, and removing a set can be undone', async ({
  app,
  page,
}) => {
  const logger = new Logger(app);
  await app.open('squat-60');
  await logger.startEmpty();
  const squat = await logger.add(SQUAT);
  await expect(squat.root.getByText('60 × 8')).toHaveCount(3);

  await squat.log(2);
  await squat.focusField('Weight', 1);
  await page.keyboard.type('57.5');
  await expect(squat.field('Weight', 3)).toHaveValue('57.5');
  await expect(squat.field('Weight', 2)).toHaveValue('60');

  await squat.openSetMenu(2);
  await app.tap('Remove set');
  await expect(app.text('0 of 2 sets')).toBeVisible();
  await app.tap('Undo');
  await expect(squat.box(2)).toBeChecked();
  await squat.addSet();
  await expect(squat.field('Weight', 4)).toHaveValue('57.5');
});

test('logger: retyping the reps of a ticked set keeps its tick, and leaving them empty removes it', async ({
  app,
  page,
}) => {
  const logger = new Logger(app);
  await app.open('squat-60');
  await logger.startEmpty();
  const squat = await logger.add(SQUAT);
  await squat.log(1);

  await squat.focusField('Reps', 1);
  await page.keyboard.press('Backspace');
  await page.keyboard.type('10');
  await expect(app.text('53 XP')).toBeVisible();
  await expect(squat.box(1)).toBeChecked();

  await squat.field('Reps', 1).clear();
  await squat.field('Reps', 1).blur();
  await expect(squat.box(1)).not.toBeChecked();
});

test('logger: the rest timer is a stored deadline, and its alert follows it', async ({
  app,
  page,
}) => {
  const logger = new Logger(app);
  const alert = () => expect.poll(async () => (await app.scheduled()).restAlert?.inSeconds ?? 0);
  await app.open('squat-60', { permission: 'granted' });
  await logger.startEmpty();
  const squat = await logger.add(SQUAT);
  await page.clock.setFixedTime(Date.now());
  await squat.log(1);
  await alert().toBe(90);

  await app.advanceClock(60_000);
  await page.reload();
  await logger.resume();
  await expect(logger.rest).toHaveText('0:30');
  for (const step of ['+15', '+15', '−15']) await app.tap(`${step} seconds`);
  await expect(logger.rest).toHaveText('0:45');
  await alert().toBe(45);
  await app.tap('Skip');
  await expect(logger.rest).toBeHidden();
  await alert().toBe(0);

  await squat.log(2);
  await app.advanceClock(91_000);
  await expect(logger.rest).toBeHidden();
  await squat.log(3);
  await alert().toBe(90);
  await logger.finish();
  await alert().toBe(0);
});

test('logger: Back and a reload lose nothing, and Abandon asks first', async ({ app, page }) => {
  const logger = new Logger(app);
  await app.open('squat-60', { permission: 'granted' });
  await logger.startEmpty();
  const squat = await logger.add(SQUAT);
  await squat.log(1, { Weight: 50 });
  await squat.type(2, { Reps: 11 });
  await squat.type(3, { Weight: 'abc' });
  await app.tap('Back');
  await logger.resume();
  await page.reload();
  await logger.resume();

  await expect(squat.box(1)).toBeChecked();
  await expect(squat.field('Weight', 1)).toHaveValue('50');
  await expect(squat.field('Reps', 2)).toHaveValue('11');
  await expect(squat.field('Weight', 3)).toHaveValue('abc');
  await expect(squat.box(3)).toBeDisabled();

  await app.tap('Abandon workout');
  await app.tap('Keep training');
  await squat.log(2);
  await app.tap('Abandon workout');
  await app.tap('Abandon');
  await expect(app.button('Start')).toBeVisible();
  expect((await app.scheduled()).restAlert).toBeNull();
});

test('logger: a full disk is reported, and nothing unsaved is shown as saved', async ({ app }) => {
  const logger = new Logger(app);
  await app.open('squat-60');
  await logger.startEmpty();
  const squat = await logger.add(SQUAT);
  await app.setControls({ diskFull: true });

  await squat.box(1).click();
  await expect(app.text('That was not saved')).toBeVisible();
  await expect(squat.box(1)).not.toBeChecked();
  await squat.type(1, { Weight: 70 });
  await expect(squat.field('Weight', 1)).toHaveValue('60');

  await app.setControls({ diskFull: false });
  await squat.log(1);
});

test('logger: exercises are reordered by menu and by drag', async ({ app, page }) => {
  const logger = new Logger(app);
  await app.open('subscribed');
  await logger.startEmpty();
  const walk = await logger.add('Brisk walk');
  await logger.add('Jumping jacks');

  await walk.menu('Move down');
  await expect(logger.names).toHaveText(['Jumping jacks', 'Brisk walk']);

  const { x, y } = (await app.button('Drag Brisk walk').boundingBox())!;
  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await expect(walk.root.locator('..')).not.toHaveCSS('opacity', '1');
  await page.mouse.move(x + 20, 90, { steps: 20 });
  await page.mouse.up();
  await expect(logger.names).toHaveText(['Brisk walk', 'Jumping jacks']);
  await walk.addSet();
  await page.reload();
  await logger.resume();
  await expect(logger.names).toHaveText(['Brisk walk', 'Jumping jacks']);
});
