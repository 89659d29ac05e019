import { expect, test } from '../support';
import { Game } from '../support/game';

test('tour: the Paywall and its prologue', async ({ app, page, inspect }) => {
  async function advance(beatCount: number) {
    const picture = page.getByRole('img', { name: /./ });
    for (let index = 0; index < beatCount; index += 1) await picture.click();
  }

  await app.open('subscribed');
  await app.expireSubscription();
  await app.tap('Start');
  await expect(new Game(app).picture(/faces/)).toBeVisible();
  await inspect('story-paywall');
  await app.tap('Play the prologue');
  await expect(app.text('Tap to continue')).toBeVisible();
  await inspect('story-narration');
  await advance(2);
  await inspect('story-boss');
  await advance(3);
  await inspect('story-cast');
  await advance(1);
  await inspect('story-hero');
  await app.tap('Read as text');
  await inspect('story-text');
  await app.tap('Skip');
  await inspect('story-ending');
});

test('tour: the finale', { tag: '@screenshots' }, async ({ app, inspect }) => {
  const game = new Game(app);
  await app.open('story-end');
  await game.open('story');
  await expect(app.button(/Play scene$/)).toBeVisible();
  await inspect('story-path');
  await app.tab('Home').click();
  await game.train(1, 10);
  await app.button(/^New · Finale/).scrollIntoViewIfNeeded();
  await inspect('story-results');
  await app.tap(/^New · Finale/);
  await app.tap('Skip');
  await expect(game.group('Workouts: 100')).toBeVisible();
  await inspect('story-finale');
  await app.tap('See all worlds');
  await expect(game.heading('Worlds')).toBeVisible();
});
