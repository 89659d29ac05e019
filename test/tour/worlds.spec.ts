import type { Page } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp';

import { themes } from '../../content/themes';
import { expect, test } from '../support';
import { Game } from '../support/game';

type World = (typeof themes)[number];

/** What i18next shows for a term that it does not have. */
const UNTRANSLATED = /\b(quests?|boss(es)?|missions?|story|chapter|streak|restDay|battles)\b/gi;

function textsOf(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return Object.values(value as object).flatMap(textsOf);
}

/** The screen's words and labels, less the world's own prose, which may use any word it likes. */
async function interfaceText(page: Page, world: World) {
  const { premise, rankNames, lines, quests, chapters, bossPool } = world;
  const prose = textsOf([premise, rankNames, lines, quests, chapters, bossPool])
    .filter((text) => /[A-Z]/.test(text))
    .sort((a, b) => b.length - a.length);
  const snapshot = await page.locator('body').ariaSnapshot();
  return prose.reduce((rest, text) => rest.replaceAll(text, ''), snapshot);
}

function foreignTerms(world: World) {
  const terms = themes.filter((other) => other !== world).flatMap(({ terms }) => textsOf(terms));
  return new RegExp(`\\b(${terms.map(escapeRegExp).join('|')})\\b`, 'gi');
}

test('tour: each of the nine worlds speaks only its own terms', async ({
  app,
  page,
  inspect,
}, info) => {
  const game = new Game(app);
  await app.open('subscribed');

  // The account begins in the first world, so that one is entered last.
  for (const world of [...themes].reverse()) {
    const check = async (screen: string, ownTerm: string) => {
      await expect.poll(() => interfaceText(page, world)).toMatch(new RegExp(ownTerm, 'i'));
      const text = await interfaceText(page, world);
      expect.soft(text.match(foreignTerms(world)), `${world.name} ${screen}`).toBeNull();
      expect.soft(text.match(UNTRANSLATED), `${world.name} ${screen}`).toBeNull();
      if (info.project.name === 'screenshots') await inspect(`worlds/${screen}-${world.id}`);
    };
    const { terms } = world;

    await game.chooseWorld(world.name);
    await app.tap('Change world');
    await check('profile', `Change world ${world.name}`);
    await app.tab('Home').click();
    await game.train(1, 1);
    await check('results', `${terms.chapter} 1 complete`);
    await app.tap('Done');
    await check('home', `Today’s ${terms.workout}`);
    await game.open('boss');
    await check('boss', `Rank E ${terms.boss}`);
    await game.open('quests');
    await check('quests', `New ${terms.quests} arrive`);
    await game.open('story');
    await check('story', `${terms.chapter} 2 Read`);
  }
});
