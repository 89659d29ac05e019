import { HOUR, MINUTE, QUESTS, SECOND } from '@tokkun/rules';

import { launchApp, type App } from './support';
import { logPushUps, openBattles, readXpOnHome, startMission } from './support/game';

let app: App;

const getCharacterText = () => app.within('group', 'Character').getText();

test('a victory can be claimed weeks later, and the claim can raise the rank', async () => {
  app = await launchApp('boss-20');
  await logPushUps(app, 5, 200);
  await app.press('Done');
  expect(await readXpOnHome(app)).toBe(720);

  await app.setNow('2026-06-22T09:00');
  await app.press(/^1 reward waiting/);
  await app.press('Past fights');
  await app.press('Claim rewards: The Letterbox Hound');
  expect(app.has('img', 'Rank up: from E to D')).toBe(true);
  await app.press('Equip');
  await app.press('Done');
  expect(app.within('group', 'The Letterbox Hound').getText()).toContain('Defeated');
  expect(app.getNames('button', /^Claim/)).toEqual([]);
  await app.goBack();
  expect(await readXpOnHome(app)).toBe(1020);
  expect(getCharacterText()).toContain('Breaker of Hounds');
});

test('after a lapse the game can be read, but Start and Claim open the Paywall', async () => {
  app = await launchApp('quest-complete');
  const expectedXp = await readXpOnHome(app);
  await app.expireSubscription();
  expect(app.getText()).toContain('Your subscription has ended');
  await app.press('Start');
  expect(app.getRouteName()).toBe('Paywall');
  await app.press('Close');

  await openBattles(app, 'quests');
  await app.press(app.getAll('button', /^Claim/)[0]);
  expect(app.getRouteName()).toBe('Paywall');
  await app.press('Close');
  await openBattles(app, 'story');
  await app.press(/^Case file 1 /);
  expect(app.getText()).toContain('You were the only one who rang.');
  await app.goBack();
  expect(await readXpOnHome(app)).toBe(expectedXp);
});

describe('the first workout', () => {
  beforeEach(async () => {
    app = await launchApp('subscribed');
    await logPushUps(app, 1, 10);
  });

  test('earns a title that can be worn and taken off', async () => {
    expect(app.getText()).toContain('Title: Night Hire');
    await app.press('Done');
    await app.selectTab('Profile');
    await app.press(/^Titles/);
    await app.toggleCheckbox(/^Night Hire/);
    await app.goBack();
    expect(getCharacterText()).toContain('Night Hire');

    await app.press(/^Titles/);
    await app.toggleCheckbox(/^Night Hire/);
    await app.goBack();
    expect(getCharacterText()).not.toContain('Night Hire');
  });
});

describe('a mission', () => {
  const REST_DAY = '2026-06-02T09:00';
  const getTimerText = () => app.within('timer').getText();

  beforeEach(async () => {
    app = await launchApp('subscribed', { now: REST_DAY });
    await startMission(app, /^Morning wake-up/);
  });

  async function playSet() {
    expect(getTimerText()).toContain('Get ready');
    await app.advanceClock(8 * SECOND);
    expect(getTimerText()).toContain('Go');
    await app.advanceClock(2 * MINUTE);
  }

  async function skipSets(setCount: number) {
    for (let index = 0; index < setCount; index += 1) await app.press('Skip');
  }

  test('plays itself to Results, and completes a rest day’s quests', async () => {
    for (let doneCount = 0; doneCount < 20; doneCount += 1) {
      expect(app.getText()).toContain(`${doneCount} of 20 sets done`);
      await playSet();
    }
    expect(app.getNames('group')).toEqual(
      expect.arrayContaining(['XP earned: +100', 'Damage: 50']),
    );
    await app.press('Done');

    expect(app.getNames('heading')).toContain('Done for today');
    expect(app.has('button', 'Start')).toBe(true);
    expect(app.getNames('button', /^Claim \d+ XP/)).toHaveLength(3);
    await app.press(app.getAll('button', /^Claim \d+ XP/)[0]);
    expect(await readXpOnHome(app)).toBe(100 + QUESTS.xp.restDay);
  });

  test('ticks no set that was not seen', async () => {
    await app.advanceClock(HOUR);
    expect(getTimerText()).toContain('Go');
    expect(app.getText()).toContain('0 of 20 sets done');
  });

  test('pauses in the background', async () => {
    await app.advanceClock(8 * SECOND);
    await app.setAppState('background');
    const pausedText = getTimerText();
    expect(pausedText).toContain('Paused');
    await app.advanceClock(HOUR);
    await app.setAppState('active');
    expect(getTimerText()).toBe(pausedText);
  });

  test('undoes a skip', async () => {
    await skipSets(4);
    await app.press('Undo skip');
    expect(app.getTexts(/^Left side/)).toHaveLength(1);
    expect(app.getTexts(/^Next: .*, right side/)).toHaveLength(1);
    expect(app.getText()).toContain('0 of 20 sets done');
  });

  test('pauses on a full disk, and saves the set on Resume', async () => {
    await app.setControls({ diskFull: true });
    await playSet();
    expect(app.getToasts()).toEqual([expect.stringContaining('That was not saved')]);
    await app.setControls({ diskFull: false });
    await app.press('Resume');
    expect(app.getText()).toContain('1 of 20 sets done');
  });

  test('resumes after the last ticked set following a restart', async () => {
    await skipSets(3);
    await playSet();
    await app.restart();
    await app.press('Resume');
    expect(app.getTexts(/^Right side/)).toHaveLength(1);
    await app.press('Finish');
    await app.sheet.press('Finish');
    expect(app.getNames('group')).toContain('XP earned: +52');
  });

  test('is resumed rather than replaced, until abandoned', async () => {
    expect(app.get('button', 'Finish')).toBeDisabled();
    await app.press('Back');

    await openBattles(app, 'boss');
    await app.press('Patrols (easy sessions)');
    await app.press(/^Desk reset/);
    await app.press('Start');
    expect(app.getToasts()).toEqual([
      expect.stringContaining('This easy session is still running'),
    ]);
    expect(app.getNames('heading')).toContain('Morning wake-up');
    await app.press('Abandon');
    await app.sheet.press('Abandon');
    expect(app.getNames('heading')).toContain('Patrols (easy sessions)');
    await app.goBack();
    expect(await readXpOnHome(app)).toBe(0);
    expect(app.has('button', 'Start')).toBe(true);
  });
});
