import { themes } from '@tokkun/content';

import { launchApp, type App } from './support';
import { logPushUps, openBattles } from './support/game';

const [{ chapters, interludes, prologue }, nextWorld] = themes;
const { script } = chapters[0];

let app: App;

async function advance(beatCount: number) {
  for (let index = 0; index < beatCount; index += 1) await app.press(app.get('img'));
}

describe('the scene player', () => {
  beforeEach(async () => {
    app = await launchApp('subscribed');
    await app.press(/New scene/);
  });

  test('shows one beat a tap', async () => {
    await app.press(script[0].text);
    expect(app.getText()).toContain(script[1].text);
    expect(app.getText()).not.toContain(script[0].text);
  });

  test('names the speaker for a screen reader', async () => {
    await advance(5);
    expect(app.getNames('button')).toContain(`Dot Pasternak: ${script[5].text}`);
  });

  test.each([
    ['Back', 2],
    ['Replay', 0],
  ])('%s goes from beat 3 to beat %i', async (control, expectedIndex) => {
    await advance(3);
    await app.press(control);
    expect(app.getText()).toContain(script[expectedIndex].text);
  });

  test('shows the whole scene as text', async () => {
    await app.press('Read as text');
    for (const { text } of script) expect(app.getText()).toContain(text);
  });

  test('ends by saying what unlocks the next scene', async () => {
    await advance(script.length);
    expect(app.getText()).toContain('The next scene unlocks after 1 more workout.');
  });

  test('leaves a scene new if it is closed halfway', async () => {
    await advance(2);
    await app.press('Close');
    expect(app.getText()).toContain('New scene');
  });

  test('remembers a skipped scene as seen', async () => {
    await app.press('Skip');
    await app.restart();
    expect(app.getText()).toContain(chapters[0].title);
    expect(app.getText()).not.toContain('New scene');
  });
});

describe('Results of the first workout', () => {
  beforeEach(async () => {
    app = await launchApp('subscribed');
    await logPushUps(app, 1, 10);
  });

  test('offers chapter 2', async () => {
    await app.press(/^New · Case file \(chapter\) 2/);
    expect(app.getText()).toContain(chapters[1].script[0].text);
  });

  test('offers to catch up from chapter 1, as far as chapter 2', async () => {
    await app.press(/^Catch up first/);
    await app.press('Skip');
    await app.press('Next scene');
    await app.press('Skip');
    expect(app.getNames('heading')).toContain(chapters[1].title);
    expect(app.has('button', 'Next scene')).toBe(false);
  });
});

test('the path names unlocked scenes only', async () => {
  app = await launchApp('chapter-5');
  await openBattles(app, 'story');
  expect(app.has('button', `${interludes[7].title} New`)).toBe(true);
  expect(app.getText()).not.toContain(interludes[8].title);
  expect(app.getText()).not.toContain(chapters[5].title);
});

test('the Paywall plays the prologue, which leads back to it', async () => {
  app = await launchApp('subscribed');
  await app.expireSubscription();
  await app.press('Start');
  await app.press('Play the prologue');
  expect(app.getText()).toContain(prologue[0].text);
  await app.press('Skip');
  expect(app.has('button', 'Next scene')).toBe(false);
  await app.press('Done');
  expect(app.has('img', /faces/)).toBe(true);
  expect(app.getText()).toContain('Next workout: Full body A');
});

test('the finale shows the user’s totals, and leads to the next world', async () => {
  app = await launchApp('story-end');
  await logPushUps(app, 1, 10);
  await app.press(/^New · Finale/);
  await app.press('Skip');
  expect(app.getNames('group')).toEqual(expect.arrayContaining(['Workouts: 100', 'Weeks: 34']));
  await app.press(`Enter ${nextWorld.name}`);
  await app.sheet.press('Change world');
  expect(app.getRouteName()).toBe('Home');
  expect(app.getText()).toContain(nextWorld.chapters[0].title);
});
