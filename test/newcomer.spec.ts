import { expect, test } from './support';
import { Game } from './support/game';
import { Logger } from './support/logger';

test('a newcomer signs up, subscribes, logs the planned workout and keeps the XP after a reload', async ({
  app,
  page,
}) => {
  const logger = new Logger(app);
  const game = new Game(app);
  await app.install();
  await app.signUp();
  await app.onboard();
  await app.tap('Subscribe');

  await logger.open('Start');
  await logger.tickAll();
  const expectedXp = Number.parseInt(await app.text(/^\d+ XP$/).innerText());
  expect(expectedXp).toBeGreaterThan(100);
  await logger.finish();
  await expect(app.text(`+${expectedXp}`).first()).toBeVisible();

  await page.reload();
  await game.expectXpOnHome(expectedXp);
});
