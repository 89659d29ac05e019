import { expect, test } from '../support';
import { Game } from '../support/game';
import { VIEWPORTS } from '../support/viewports';

// Home must show the boss without scrolling at this size.
test.use({ viewport: VIEWPORTS.medium });

/** What a phone's status bar (47) and home bar (34, less the tab bar's own 6) take from Home. */
const INSETS_HEIGHT = 75;

test('tour: the week that wins the fight', async ({ app, inspect }) => {
  const game = new Game(app);
  async function inspectHome(name: string) {
    await inspect(name);
    const bossHp = (await app.text(/\d+ HP/).boundingBox())!;
    const tabBar = (await app.tab('Home').boundingBox())!;
    expect(bossHp.y + bossHp.height, 'the boss is above the tab bar').toBeLessThan(
      tabBar.y - INSETS_HEIGHT,
    );
  }

  await app.open('subscribed');
  await app.setNow('2026-06-05T09:00-04:00');
  await expect(app.text(/^Then: /)).toBeVisible();
  await inspectHome('home-workout-and-extra');
  await app.tab('Plan').click();
  await game.group('How to win this week').scrollIntoViewIfNeeded();
  await inspect('plan-winning-week');

  await app.tab('Home').click();
  await app.setNow('2026-06-06T09:00-04:00');
  await expect(app.text(/out of reach/)).toBeVisible();
  await inspectHome('home-out-of-reach');
  await game.train(4, 200);
  await app.button(/Optional finisher/).scrollIntoViewIfNeeded();
  await inspect('results-finisher');
});
