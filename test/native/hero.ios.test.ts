import { screen } from '@testing-library/react-native';
import { DEFAULT_HERO, READY_HEROES } from '@tokkun/art';
import { AnimatedHero } from '@tokkun/mobile/src/ui';
import { getAnimatedStyle } from 'react-native-reanimated';

import { launchApp, type App } from './support';
import { completeOnboarding } from './support/account';
import { logPushUps } from './support/game';

let app: App;

const getCharacterText = () => app.within('group', 'Character').getText();
const getShownHero = () => app.get('group', 'Character').findByType(AnimatedHero).props.hero;

async function openEditor() {
  await app.selectTab('Profile');
  await app.press(/^Edit hero/);
}

async function renameHero(name: string) {
  await app.press(/^Rename/);
  await app.typeText('Name', name);
  await app.sheet.press('Use this name');
}

describe('onboarding', () => {
  beforeEach(async () => {
    app = await launchApp(null);
  });

  test('keeps the chosen ready hero', async () => {
    await app.selectRadio('Mika');
    await completeOnboarding(app);
    await app.press('Close');
    expect(getShownHero()).toMatchObject(READY_HEROES[1]);
  });

  test('leads to locked mode, where the hero can still be edited', async () => {
    await completeOnboarding(app);
    await app.press('Close');
    await openEditor();
    await app.selectRadio('Spiky');
    await app.selectRadio('Pink');
    await renameHero('Aki');
    await app.press('Done');
    await app.restart();
    expect(getShownHero()).toMatchObject({
      name: 'Aki',
      look: { ...DEFAULT_HERO.look, hairStyle: 'spiky', hairColor: 'pink' },
    });
  });
});

describe('the editor', () => {
  beforeEach(async () => {
    app = await launchApp('subscribed');
    await openEditor();
  });

  test('shuffles the look and keeps the name', async () => {
    await app.press('Shuffle');
    await app.press('Done');
    expect(getShownHero().look).not.toEqual(DEFAULT_HERO.look);
    expect(getCharacterText()).toContain('Ren');
  });

  test('asks before it discards a change', async () => {
    await app.selectRadio('Pink');
    await app.goBack();
    await app.sheet.press('Discard');
    expect(getShownHero().look).toEqual(DEFAULT_HERO.look);
  });

  test('refuses a blank name', async () => {
    await renameHero('  ');
    expect(app.sheet.getText()).toContain('Enter a name');
  });

  test('says how to earn locked gear', async () => {
    await app.selectTab('Gear');
    expect(app.get('checkbox', 'Gold hoop, 2 full weeks')).toBeDisabled();
  });
});

test('the invitation goes once the default hero is accepted', async () => {
  app = await launchApp('no-hero');
  await app.press(/^Make your hero your own/);
  await app.press('Done');
  expect(app.getRouteName()).toBe('Home');
  expect(app.has('button', /^Make your hero your own/)).toBe(false);
});

test('Profile says what feeds a stat and what it unlocks next', async () => {
  app = await launchApp('subscribed');
  await app.selectTab('Profile');
  expect(app.getText()).toContain('Grows with cardio. Unlocks Stairwell Rush at 3.');
});

test('Results announces the level of the first workout', async () => {
  app = await launchApp('subscribed');
  await logPushUps(app, 1, 1);
  expect(app.within('group', 'Unlocked').getText()).toContain('Level 2');
});

test('a victory’s gear can be worn from Reward', async () => {
  app = await launchApp('boss-20');
  await logPushUps(app, 1, 1);
  await app.press(/^Claim rewards/);
  await app.press('Wear Cheek plaster');
  await app.press('Done');
  await app.press('Done');
  expect(getShownHero().gearIds).toEqual(['cheek-plaster']);
});

describe('the hero on Home', () => {
  /** Whether any of the hero's views changes its style within a second. */
  async function isMoving() {
    const views = screen.UNSAFE_root.findByType(AnimatedHero).findAll(
      ({ type, props }) => typeof type === 'string' && props.jestAnimatedStyle,
    );
    const readStyles = () => JSON.stringify(views.map((view) => getAnimatedStyle(view)));
    const stylesBefore = readStyles();
    await app.advanceTimers(1000);
    return readStyles() !== stylesBefore;
  }

  beforeEach(async () => {
    app = await launchApp('subscribed');
  });

  test('breathes', async () => {
    expect(await isMoving()).toBe(true);
  });

  test('rests while another screen covers it', async () => {
    await app.press('Start');
    await app.advanceTimers(100);
    expect(await isMoving()).toBe(false);
  });
});
