import { sampleAccounts } from '../dev/sampleAccounts';
import { expect, test } from './support';
import { Game } from './support/game';

test('the dev panel opens on F2 and loads a scenario', async ({ app, page }) => {
  await app.open('subscribed');
  await expect(app.text('Dev panel')).toHaveCount(0);

  await page.keyboard.press('F2');
  await Promise.all([page.waitForEvent('load'), app.tap(/990 XP/)]);

  await new Game(app).expectXpOnHome(990);
});

test('the lapsed sample account shows its history, and Start opens the Paywall', async ({
  app,
}) => {
  const account = sampleAccounts.find(({ scenario }) => scenario === 'lapsed')!;
  app.email = account.email;
  await app.install();
  await app.signIn(account.password);

  await expect(app.tab('Home')).toBeVisible({ timeout: 90_000 });
  expect(await new Game(app).xp()).toBeGreaterThan(1_000);
  await app.tap('Start');
  await expect(app.button('Subscribe')).toBeVisible();
});
