import { themes } from '../../content/themes';
import { test } from '../support';
import { Game } from '../support/game';

test('tour: each of the nine worlds', { tag: '@screenshots' }, async ({ app, inspect }) => {
  const game = new Game(app);
  await app.open('subscribed');

  // The account begins in the first world, so that one is entered last.
  for (const world of [...themes].reverse()) {
    const inspectWorld = (screen: string) => inspect(`worlds/${screen}-${world.id}`);

    await game.chooseWorld(world.name);
    await app.tap('Change world');
    await game.character.waitFor();
    await inspectWorld('profile');
    await app.tab('Home').click();
    await game.train(1, 1);
    await inspectWorld('results');
    await app.tap('Done');
    await inspectWorld('home');
    for (const section of ['boss', 'quests', 'story'] as const) {
      await game.open(section);
      await inspectWorld(section);
    }
  }
});
