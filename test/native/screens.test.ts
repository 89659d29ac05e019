import { stackScreens } from '@tokkun/mobile/src/navigation/AppStack';
import { View } from 'react-native';

import { RAW_VALUE } from '../support/rawValue';
import { allowErrors, launchApp, launchSignedOut, type App } from './support';
import type { Name } from './support/elements';
import { logPushUps, openBattles, openMissions, openProgress } from './support/game';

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
