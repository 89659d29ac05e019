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

test('logger: exercises are reordered by menu and by drag', async ({ app, page }) => {
  const logger = new Logger(app);
  await app.open('subscribed');
  await logger.startEmpty();
  const walk = await logger.add('Brisk walk');
  await logger.add('Jumping jacks');

  await walk.menu('Move down');
  await expect(logger.names).toHaveText(['Jumping jacks', 'Brisk walk']);

  await app.tap('Reorder Brisk walk');
  const handle = app.button('Drag Brisk walk');
  await handle.click({ trial: true });
  const { x, y } = (await handle.boundingBox())!;
  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await expect(handle.locator('../..')).not.toHaveCSS('opacity', '1');
  await page.mouse.move(x + 20, y - 50, { steps: 20 });
  await page.mouse.up();
  await expect(app.button(/^Drag /).first()).toHaveAccessibleName('Drag Brisk walk');
  await app.tap('Done');
  await expect(logger.names).toHaveText(['Brisk walk', 'Jumping jacks']);
  await walk.addSet();
  await page.reload();
  await logger.resume();
  await expect(logger.names).toHaveText(['Brisk walk', 'Jumping jacks']);
});

test.describe('a double tap', () => {
  test.beforeEach(async ({ app }) => {
    const logger = new Logger(app);
    await app.open('subscribed');
    await logger.startEmpty();
    await (await logger.add('Brisk walk')).log(1, { Time: '5:00' });
  });

  /** Two taps at the centre of `control`, the second as soon as the first has changed the sheets. */
  async function doubleTap(page, control) {
    await control.click({ trial: true });
    const { x, y, width, height } = await control.boundingBox();
    const dialogCount = await page.getByRole('dialog').count();
    await page.mouse.click(x + width / 2, y + height / 2);
    await page.waitForFunction(
      (count) => document.querySelectorAll('[role="dialog"]').length !== count,
      dialogCount,
    );
    await page.mouse.click(x + width / 2, y + height / 2);
  }

  test('does not dismiss the sheet that it opens', async ({ app, page }) => {
    await doubleTap(page, app.button('Workout options'));
    await app.tap('Rename');
    await expect(app.field('Name')).toBeVisible();
  });

  test('on a sheet’s Done does not reach Finish', async ({ app, page }) => {
    await app.tap('Workout options');
    await app.tap('Add note');
    await app.field('Note').fill('Felt good');
    await doubleTap(page, app.button('Done'));
    await app.tap('Workout options');
    await expect(app.button('Edit note')).toBeVisible();
  });
});
