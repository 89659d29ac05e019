import { themes } from '@tokkun/content';
import { stackScreens } from '@tokkun/mobile/src/navigation/AppStack';
import { formatTerm, PLAIN_WORDS } from '@tokkun/mobile/src/utils/terms';
import escapeRegExp from 'lodash/escapeRegExp';
import { View } from 'react-native';

import { RAW_VALUE } from '../support/rawValue';
import { allowErrors, launchApp, launchSignedOut, type App } from './support';
import type { Name } from './support/elements';
import { changeWorld, logPushUps, openBattles, openMissions, openProgress } from './support/game';

/** A button to press, or a function to call. */
type Step = Name | ((app: App) => Promise<unknown>);

const selectTab = (name: string) => (app: App) => app.selectTab(name);
const pressFirst = (name: RegExp) => (app: App) => app.press(app.getAll('button', name)[0]);
const openSettings = (app: App) => app.openSettings();
const openHistory = (app: App) => openProgress(app, 'History');

/** The steps from Home to each route, six months in. */
const STEPS_BY_ROUTE: Record<string, Step[]> = {
  Battles: [selectTab('Raids')],
  Bestiary: [(app) => openBattles(app, 'boss'), /^Bestiary/],
  Body: [selectTab('Progress'), 'Body'],
  ChangeWorld: [selectTab('Profile'), /^Change world/],
  Chapter: [(app) => openBattles(app, 'story'), /^Nights, Some Lifting/],
  Credits: [openSettings, /^Credits/],
  EditRoutine: [selectTab('Plan'), /^Edit Full body/],
  EditSession: [openHistory, pressFirst(/^Full body/), 'Edit'],
  ExerciseDetail: [(app) => openProgress(app, 'Records'), pressFirst(/\d kg/)],
  HeroEditor: [selectTab('Profile'), /^Gear/],
  Home: [],
  Import: [openSettings, /^Import workouts/],
  Library: [selectTab('Progress'), 'Find an exercise'],
  Logger: ['Start'],
  LogWorkout: [openHistory, 'Log a past workout', /^Empty workout/],
  Missions: [openMissions],
  PastFights: [selectTab('Raids'), 'Past fights'],
  Pause: [selectTab('Plan'), /^Pause training/],
  Paywall: [(app) => app.expireSubscription(), 'Start'],
  Plan: [selectTab('Plan')],
  Profile: [selectTab('Profile')],
  Progress: [selectTab('Progress')],
  Results: [(app) => logPushUps(app, 1, 10)],
  Reward: [selectTab('Raids'), 'Past fights', /^Claim rewards/],
  Scene: [(app) => openBattles(app, 'story'), /Play scene$/],
  Routines: [selectTab('Plan'), /^Routines/],
  Schedule: [selectTab('Plan'), /^Routines/, /^Schedule/],
  SessionDetail: [openHistory, pressFirst(/^Full body/)],
  Settings: [openSettings],
  Techniques: [selectTab('Profile'), /^Techniques/],
  Titles: [selectTab('Profile'), /^Titles/],
  TrainingSettings: [selectTab('Profile'), /^Training settings/],
};

async function expectRendered(app: App, routeName: string) {
  await app.emitLayout();
  expect(app.getRouteName()).toBe(routeName);
  expect(app.getWording()).not.toMatch(RAW_VALUE);
  expect(app.getText()).not.toContain('This could not be loaded');
}

describe('every screen renders', () => {
  test('each route of the stack has steps that open it', () => {
    // story.ios.test.ts opens Finale, and battle.ios.test.ts opens NewWeek.
    const coveredRoutes = [
      ...Object.keys(STEPS_BY_ROUTE),
      'Finale',
      'NewWeek',
      'Onboarding',
      'Tabs',
    ];
    expect(Object.keys(stackScreens).filter((name) => !coveredRoutes.includes(name))).toEqual([]);
  });

  test.each(Object.entries(STEPS_BY_ROUTE))('%s', async (routeName, steps) => {
    const app = await launchApp('six-months');
    for (const step of steps) await (typeof step === 'function' ? step(app) : app.press(step));
    await expectRendered(app, routeName);
  });

  test('Onboarding', async () => expectRendered(await launchApp(null), 'Onboarding'));

  test('Welcome', async () => expectRendered(await launchSignedOut(), 'Welcome'));

  test('ResetPassword', async () => {
    const app = await launchSignedOut();
    await app.selectTab('I have an account');
    await app.press('Forgot your password?');
    await expectRendered(app, 'ResetPassword');
  });
});

test('a render error shows the recovery screen, and trying again carries on', async () => {
  allowErrors(/Broken on purpose/);
  const app = await launchApp('xp-990');
  // The recovery screen has no tab bar, so it still renders.
  const { render } = View.prototype;
  const renderSpy = jest.spyOn(View.prototype, 'render').mockImplementation(function () {
    if (this.props.role === 'tablist') throw new Error('Broken on purpose');
    return render.call(this);
  });
  await app.selectTab('Raids').finally(() => renderSpy.mockRestore());
  expect(app.getText()).toContain('Something went wrong');
  expect(app.has('button', 'Restore a backup')).toBe(true);

  await app.press('Try again');
  expect(app.getText()).toContain('990 XP');
});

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
    const {
      terms,
      premise,
      rankNames,
      lines,
      cast,
      reactions,
      techniques,
      quests,
      chapters,
      bossPool,
    } = world;
    const ownTermPattern = createTermPattern([world]);
    const foreignTermPattern = createTermPattern(themes.filter((theme) => theme !== world));
    // A world's own prose may use any word.
    const prose = sortLongestFirst(
      collectStrings([
        premise,
        rankNames,
        lines,
        cast,
        reactions,
        techniques,
        quests,
        chapters,
        bossPool,
      ]),
    ).filter((text) => /[A-Z]/.test(text));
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
