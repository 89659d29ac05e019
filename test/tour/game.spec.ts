import { expect, test } from '../support';
import { Game } from '../support/game';

test('tour: a new trainee’s game', async ({ app, page, inspect }) => {
  const game = new Game(app);
  await app.open('subscribed');
  await expect(app.button('Start')).toBeVisible();
  await inspect('home');
  await game.open('story');
  await app.tap(/^Case file \(chapter\) 1/);
  await expect(game.heading('Objective')).toBeVisible();
  await inspect('chapter');
  await app.tap('Back');
  await game.open('boss');
  await expect(game.heading('How to win this week')).toBeVisible();
  await inspect('boss');

  await app.tap('Patrols (easy sessions)');
  await inspect('missions');
  await app.tap(/^Morning wake-up/);
  await inspect('mission-preview');
  await app.tap('Start');
  const position = app.text(/^Exercise \d+ of/);
  for (let skipCount = 0; skipCount < 3; skipCount += 1) {
    const previousPosition = await position.textContent();
    await app.tap('Skip set');
    await expect(position).not.toHaveText(previousPosition!);
  }
  await app.tap('Pause');
  await inspect('mission-player');
  await app.tap('More options');
  await app.tap('Abandon');
  await expect(app.button('Keep training')).toBeVisible();
  await app.tap('Abandon', page.getByRole('dialog'));
  await expect(game.heading('Patrols (easy sessions)')).toBeVisible();
  await app.tap('Back');

  await app.setNow('2026-06-07T09:00-04:00');
  await expect(game.heading('Out of reach this week')).toBeVisible();
  await app.tab('Home').click();
  await expect(game.heading('Night off (rest day) today')).toBeVisible();
  await inspect('home-rest-day');
  await app.expireSubscription();
  await expect(app.text('Your subscription has ended')).toBeVisible();
  await inspect('home-lapsed');
});

test('tour: a victory and its rewards', async ({ app, inspect }) => {
  const game = new Game(app);
  await app.open('boss-20');
  await game.train(5, 200);
  await inspect('results-victory');
  await game.heading('Stat gains').scrollIntoViewIfNeeded();
  await inspect('results-gains');
  await app.tap('Done');
  await game.open('quests');
  await app
    .button(/^Claim/)
    .first()
    .click();
  await expect(app.tab('Daily, 1 to claim')).toBeVisible();
  await inspect('quests');
  await game.open('boss');
  await expect(game.heading('Victory rewards')).toBeVisible();
  await inspect('boss-defeated');
  await app.tap(/^Claim rewards/);
  await expect(app.button('Equip')).toBeVisible();
  await inspect('reward-rank-up');
});

test('tour: a month in', async ({ app, page, inspect }) => {
  const game = new Game(app);
  await app.open('chapter-5');
  await game.open('story');
  await expect(game.heading('Riftfall')).toBeVisible();
  await inspect('story');
  await game.open('boss');
  await app.button('Past fights').scrollIntoViewIfNeeded();
  await inspect('boss-escaped');
  await app.tap('Past fights');
  await expect(app.text(/^Week of/)).toHaveCount(4);
  await inspect('past-fights');
  await app.tap('Back');

  await app.tab('Profile').click();
  await app.tap(/^Titles/);
  await page.getByRole('checkbox', { name: 'Night Hire' }).click();
  await inspect('titles');
  await app.tap('Back');
  await inspect('profile');
  await app.text('Sovereign of the Sky').scrollIntoViewIfNeeded();
  await inspect('profile-ranks');
  await game.chooseWorld('Inkbound');
  await inspect('change-world');
});
