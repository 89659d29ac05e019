import chapters from '../content/themes/riftfall/story.json';
import { expect, test } from './support';
import { Game } from './support/game';

test('acceptance 10: a new world restarts the story and keeps the XP', async ({ app, page }) => {
  const game = new Game(app);
  await app.open('chapter-5');
  await expect(game.character).toContainText(/Hunter.*Rift Scout/);
  const before = await game.xp();
  await game.open('story');
  await expect(app.button(/^Case file 5 Read/)).toBeVisible();

  await game.chooseWorld('Thousand Tides');
  await expect(page.getByRole('dialog')).toContainText('restarts at chapter 1');
  await app.tap('Change world');
  await expect(game.character).toContainText(/Pirate.*Deck Rascal/);
  await expect(app.text('Monarch of Tides')).toBeVisible();
  await game.open('story');
  await expect(app.button(/^Landfall 1 Read/)).toBeVisible();
  await expect(game.group(/^Landfall \d+, locked/)).toHaveCount(14);
  await game.expectXpOnHome(before);
});

test('the first workout ends chapter 1, whose title can be worn', async ({ app, page }) => {
  const game = new Game(app);
  const [first, second, third] = chapters.map(({ title }) => title);
  await app.open('subscribed');
  await game.train(1, 10);
  await expect(app.text('Title: Night Hire')).toBeVisible();
  await app.tap('Read case file 1');
  await expect(game.heading(first!)).toBeVisible();
  await app.tap('Next');
  await expect(game.heading(second!)).toBeInViewport();
  await expect(app.button('Next')).toHaveCount(0);
  await app.tap('Back');
  await app.tap('Done');

  await game.open('story');
  await expect(game.group('Case file 3, locked')).toBeVisible();
  await expect(page.getByText(third!)).toHaveCount(0);

  await app.tab('Profile').click();
  await app.tap(/^Titles/);
  await app.choose('Night Hire');
  await app.tap('Back');
  await expect(game.character).toContainText('Night Hire');
  await app.tap(/^Titles/);
  await app.choose('No title');
  await app.tap('Back');
  await expect(game.character).not.toContainText('Night Hire');
});
