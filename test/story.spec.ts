import { expect, test } from './support';
import { Game } from './support/game';

test('acceptance 10: a new world restarts the story and keeps the XP', async ({ app, page }) => {
  const game = new Game(app);
  await app.open('chapter-5');
  await expect(game.character).toContainText(/Hunter.*Rift Scout/);
  const before = await game.xp();
  await game.open('story');
  await expect(app.button(/^Case file \(chapter\) 5 New/)).toBeVisible();

  await game.chooseWorld('Thousand Tides');
  await expect(page.getByRole('dialog')).toContainText('restarts at chapter 1');
  await app.tap('Change world');
  await expect(game.character).toContainText(/Pirate.*Deck Rascal/);
  await expect(app.text('Monarch of Tides')).toBeVisible();
  await game.open('story');
  await expect(app.button(/^Episode \(chapter\) 1 New/)).toBeVisible();
  await expect(game.group(/^Episode \(chapter\) \d+, locked/)).toHaveCount(14);
  await game.expectXpOnHome(before);
});
