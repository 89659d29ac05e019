import { expect, test } from './support';
import { Logger } from './support/logger';

test('routines: an order set by dragging is stored and reaches the logger', async ({
  app,
  page,
}) => {
  const logger = new Logger(app);
  await app.open('subscribed');
  await app.tab('Plan').click();
  await app.tap(/^Routines and schedule/);
  await app.tap('New routine');
  await app.field('Name').fill('Morning');
  await logger.add('Push-up');
  const walk = await logger.add('Brisk walk');
  await app.tap(/^Brisk walk/);

  const { x, y } = (await app.button('Drag Brisk walk').boundingBox())!;
  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await expect(walk.root.locator('../..')).not.toHaveCSS('opacity', '1');
  await page.mouse.move(x + 20, y - 70, { steps: 20 });
  await page.mouse.up();
  await expect(app.button(/^Drag /).first()).toHaveAccessibleName('Drag Brisk walk');
  await app.tap('Save routine');
  await expect(app.button('Start Morning')).toBeVisible();

  await page.reload();
  await app.tap('Other ways to train');
  await app.tap('One of your routines');
  await logger.open('Start Morning');
  await expect(logger.names).toHaveText(['Brisk walk', 'Push-up']);
});
