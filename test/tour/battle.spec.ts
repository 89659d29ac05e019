import { expect, test } from '../support';
import { Game } from '../support/game';

test('tour: a hit, an escape and the bestiary', async ({ app, page, inspect }) => {
  const game = new Game(app);
  await page.removeLocatorHandler(app.newWeekButton);
  await app.open('chapter-5');
  const logger = await game.doPushUps(1, 40);
  await inspect('logger-boss-strip');
  await logger.finish();
  await expect(game.picture(/ hits .* for 28\./)).toBeVisible();
  await inspect('results-attack');
  await app
    .button(/^Share record/)
    .first()
    .click();
  await inspect('share-record');
  await app.tap('Close');
  await app.tap('Done');

  await app.setNow('2026-06-09T09:00-04:00');
  await expect(game.heading(/ got away$/)).toBeVisible();
  await inspect('new-week-escape');
  await app.tap('Share your week');
  await inspect('share-week');
  await app.tap('Close');
  await app.newWeekButton.click();
  await inspect('new-week-entrance');
  await app.tap('Start the week');

  await game.open('boss');
  await app.tap(/^Bestiary/);
  await inspect('bestiary');
  await app.tap(/^The Letterbox Hound/);
  await inspect('bestiary-boss');
});

test('tour: sharing a victory and a rank', async ({ app, page, inspect }) => {
  await app.open('boss-20');
  await new Game(app).train(5, 200);
  await app.tap('Share your victory');
  await inspect('share-victory');
  const download = page.waitForEvent('download');
  await app.tap('Share picture');
  expect((await download).suggestedFilename()).toBe('tokkun.png');
  await app.tap('Close');
  await app.tap(/^Claim rewards/);
  await app.tap('Share your rank');
  await inspect('share-rank');
});
