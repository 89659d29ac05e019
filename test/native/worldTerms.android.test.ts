import { themes } from '@tokkun/content';
import { formatTerm, PLAIN_WORDS } from '@tokkun/mobile/src/utils/terms';
import escapeRegExp from 'lodash/escapeRegExp';
import pick from 'lodash/pick';

import { launchApp } from './support';
import { changeWorld, logPushUps, openBattles } from './support/game';

const PROSE_KEYS = [
  'premise',
  'rankNames',
  'lines',
  'cast',
  'reactions',
  'techniques',
  'quests',
  'chapters',
  'bossPool',
];

describe('each world uses only its own terms and the plain words', () => {
  /** What i18next shows for a term that it does not have. */
  const UNTRANSLATED = /\b(missions?|restDay)\b/i;
  const PLAIN_WORD_PATTERN = new RegExp(Object.values(PLAIN_WORDS).join('|'), 'gi');

  const sortLongestFirst = (texts: string[]) => texts.sort((a, b) => b.length - a.length);
  const collectStrings = (value: unknown): string[] =>
    typeof value === 'string' ? [value] : Object.values(value ?? {}).flatMap(collectStrings);

  function createTermPattern(worlds: typeof themes) {
    const terms = sortLongestFirst(worlds.flatMap((world) => collectStrings(world.terms)));
    return new RegExp(`\\b(${terms.map(escapeRegExp).join('|')})\\b`, 'gi');
  }

  test.each(themes)('$name', async (world) => {
    const { terms } = world;
    const ownTermPattern = createTermPattern([world]);
    const foreignTermPattern = createTermPattern(themes.filter((theme) => theme !== world));
    // A world's own prose may use any word.
    const prose = sortLongestFirst(collectStrings(pick(world, PROSE_KEYS))).filter((text) =>
      /[A-Z]/.test(text),
    );
    const app = await launchApp('subscribed');

    function expectOwnTerms(expectedPhrase: string) {
      const wording = prose.reduce((rest, text) => rest.replaceAll(text, ''), app.getWording());
      expect(wording).toMatch(new RegExp(escapeRegExp(expectedPhrase), 'i'));
      const otherWording = wording.replace(ownTermPattern, '').replace(PLAIN_WORD_PATTERN, '');
      expect(otherWording.match(foreignTermPattern)).toBeNull();
      expect(otherWording.match(UNTRANSLATED)).toBeNull();
    }

    // The scenario begins in the first world.
    await (world === themes[0] ? app.selectTab('Profile') : changeWorld(app, world.name));
    expectOwnTerms(`Change world ${world.name}`);
    await app.selectTab('Home');
    await logPushUps(app, 1, 1);
    expectOwnTerms(`${formatTerm('chapter', terms.chapter)} 1 complete`);
    await app.press('Done');
    expectOwnTerms(`Today’s ${terms.workout} (workout)`);
    await openBattles(app, 'boss');
    await app.emitLayout();
    expectOwnTerms(`Rank E ${terms.boss} (boss)`);
    await openBattles(app, 'quests');
    expectOwnTerms(`${terms.quests} Quests`);
    await openBattles(app, 'story');
    expectOwnTerms(`${formatTerm('chapter', terms.chapter)} 2 New`);
  });
});
