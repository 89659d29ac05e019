import { expect, test } from './support';
import { Game } from './support/game';

test('acceptance 2: without a subscription, Start opens the Paywall', async ({ app, inspect }) => {
  await app.open(null);
  await app.onboard();
  await app.tap('Close');
  await expect(app.text('Unlock your training')).toBeVisible();
  await inspect('home-locked');

  const locked = ['Start', 'Other ways to train', /^Rift lord/, /^Train once/, /Your chronicle/];
  for (const control of [...locked.map((name) => app.button(name)), app.tab('Raids, locked')]) {
    await control.click();
    await expect(app.button('Subscribe')).toBeVisible();
    await app.tap('Close');
  }
  await app.tab('Profile').click();
  await expect(app.button(/^Change world/)).toBeVisible();
});

test('acceptance 3: five sets of ten at 990 XP earn 65 XP and rank D', async ({ app, page }) => {
  const game = new Game(app);
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await app.open('xp-990');
  await game.expectXpOnHome(990);
  const logger = await game.doPushUps(5, 10);
  const sizes = await page.evaluateHandle(() => {
    const seen = new Set<number>();
    new MutationObserver(() => {
      const letter = document.querySelector('[aria-label^="Rank up"] > * > :last-child');
      if (letter?.textContent === 'D') seen.add(letter.getBoundingClientRect().height);
    }).observe(document.body, { subtree: true, childList: true, attributeFilter: ['style'] });
    return seen;
  });
  await logger.finish();
  await expect(game.picture(/ hits .* for 32\./)).toBeVisible();

  await expect(game.group('XP earned: +65')).toBeVisible();
  await expect(game.heading('Rift Scout')).toBeVisible();
  const letter = game.picture('Rank up: from E to D').locator('> * > :last-child');
  await expect(letter).toHaveText('D');
  await expect(letter).toHaveCSS('opacity', '1');
  expect(await sizes.evaluate((seen) => seen.size), 'the letter moved').toBeGreaterThan(1);

  await app.tap('Done');
  await game.expectXpOnHome(1055);
  await expect(game.picture('Rank D')).toBeVisible();
});

test('acceptance 5: a defeated boss pays 300 XP and a title exactly once', async ({
  app,
  page,
}) => {
  const game = new Game(app);
  await app.open('boss-20');
  await expect(app.text('20 / 300 HP')).toBeVisible();
  const before = await game.xp();
  await game.train(1, 1);
  await expect(game.group('XP earned: +52')).toBeVisible();
  await expect(game.heading('You beat The Letterbox Hound')).toBeVisible();
  await app.tap('Done');

  await game.open('boss');
  await expect(game.picture('0 / 300 HP')).toBeVisible();
  await game.doubleTap(app.button(/^Claim rewards/));
  await expect(app.text('300 XP claimed')).toBeVisible();
  await app.tap('Done');
  await game.expectXpOnHome(before + 52 + 300);

  await page.reload();
  await game.open('boss');
  await expect(game.heading('Victory rewards')).toBeVisible();
  await expect(app.button(/^Claim rewards/)).toHaveCount(0);
  await app.tab('Profile').click();
  await app.tap(/^Titles/);
  await expect(page.getByRole('checkbox', { name: 'Breaker of Hounds' })).toHaveCount(1);
});

test('acceptance 6: a boss escapes after Sunday, and Monday brings another', async ({ app }) => {
  const game = new Game(app);
  await app.open('boss-20');
  const before = await game.xp();
  await game.open('boss');
  await app.setNow('2026-06-07T23:59-04:00');
  await expect(app.text('Until Sunday 23:59 · 1 min left')).toBeVisible();
  await expect(game.picture('20 / 300 HP')).toBeVisible();

  await app.setNow('2026-06-08T00:00-04:00');
  await expect(game.heading('Knock-Knock')).toBeVisible();
  await expect(game.picture('300 / 300 HP')).toBeVisible();
  await expect(game.group('The Letterbox Hound')).toContainText('Escaped, after taking 280 damage');
  await expect(app.button(/^Claim/)).toHaveCount(0);
  await game.expectXpOnHome(before);
});

test('acceptance 7: an unclaimed daily reward is gone at midnight', async ({ app }) => {
  const game = new Game(app);
  await app.open('quest-complete');
  const before = await game.xp();
  await game.open('quests');
  await expect(app.button(/^Claim/).first()).toBeVisible();

  await app.setNow('2026-06-02T00:00-04:00');
  await expect(game.heading('0 of 3 done')).toBeVisible();
  await expect(game.group(/./).filter({ hasText: '0 / ' })).toHaveCount(3);
  await expect(app.button(/^Claim/)).toHaveCount(0);
  await game.expectXpOnHome(before);
});

test('double taps on Finish and Claim count once, and leave Results open', async ({ app }) => {
  const game = new Game(app);
  await app.open('subscribed');
  await game.doPushUps(3, 10);
  await game.doubleTap(app.button('Finish'));
  await expect(game.group('XP earned: +59')).toBeVisible();
  await expect(game.group('Damage: 29')).toBeVisible();

  await game.doubleTap(app.button(/^Claim/));
  await expect(app.text('69 XP')).toBeVisible();
  await app.tap('Done');
  await game.expectXpOnHome(69);
  await expect(app.text('271 / 300 HP')).toBeVisible();
  await expect(app.text('1-day duty streak')).toBeVisible();
});
