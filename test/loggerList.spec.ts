import { expect, test } from './support';
import { Logger } from './support/logger';

test('logger: scrolls to an exercise added beyond the mounted cards', async ({ app }) => {
  const logger = new Logger(app);
  await app.open('gym');
  await logger.open();

  await app.tap('Workout options');
  await app.tap('Add exercise', app.page.getByRole('dialog'));
  const addedCard = await logger.pick('Sumo squat');

  await expect(addedCard.box(1)).toBeInViewport();
});

test('logger: a slow double tap on the lowest checkbox ticks no other set', async ({
  app,
  page,
}) => {
  const logger = new Logger(app);
  await app.open('gym');
  await logger.startEmpty();
  await (await logger.add('Push-up')).log(1, { Reps: 10 });
  const card = await logger.add('Bodyweight squat');
  await card.log(1, { Reps: 10 });
  await expect(card.box(2)).toBeInViewport({ ratio: 1 });
  await card.box(2).hover();

  for (const delayMs of [0, 250]) {
    await page.waitForTimeout(delayMs);
    await page.mouse.down();
    await page.mouse.up();
  }

  await expect(card.box(3)).toBeInViewport({ ratio: 1 });
  await expect(card.box(3)).not.toBeChecked();
});

test('logger: a double tap does not reach the rest bar that its first tap opens', async ({
  app,
  page,
}) => {
  const logger = new Logger(app);
  await app.open('gym');
  await logger.startEmpty();
  const card = await logger.add('Push-up');
  await card.log(1, { Reps: 10 });
  const restBar = page.getByRole('group', { name: 'Rest' });
  await restBar.getByLabel('Skip').click();
  await expect(restBar).toBeHidden();

  // Ticks by keyboard, so that the pointer stays where Skip appears.
  await card.box(2).press('Enter');
  await page.waitForTimeout(250);
  await page.mouse.down();
  await page.mouse.up();

  await page.waitForTimeout(300);
  await expect(restBar).toBeVisible();
});

test('logger: resumes at the next set', async ({ app, page }) => {
  const logger = new Logger(app);
  await app.open('gym');
  await logger.open();
  await app.tap('Workout options');
  await app.tap('Add exercise', page.getByRole('dialog'));
  const card = await logger.pick('Sumo squat');
  await card.log(1, { Reps: 10 });

  await page.reload();
  await logger.resume();

  await expect(card.box(2)).toBeInViewport();
});
