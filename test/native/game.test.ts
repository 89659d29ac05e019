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
  await app.press(/^Case file \(chapter\) 1 /);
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

test('a mission is resumed rather than replaced, until abandoned', async () => {
  app = await launchApp('subscribed', { now: '2026-06-02T09:00' });
  await startMission(app, /^Morning wake-up/);
  await app.press('Back');

  await openBattles(app, 'boss');
  await app.press('Patrols (easy sessions)');
  await app.press(/^Desk reset/);
  await app.press('Start');
  expect(app.getToasts()).toEqual([expect.stringContaining('This easy session is still running')]);
  await app.press('More options');
  expect(app.getNames('heading')).toContain('Morning wake-up');
  await app.press('Abandon');
  await app.sheet.press('Abandon');
  expect(app.getNames('heading')).toContain('Patrols (easy sessions)');
  await app.goBack();
  expect(await readXpOnHome(app)).toBe(0);
  expect(app.has('button', 'Start')).toBe(true);
});
