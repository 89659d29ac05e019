import { MINUTE } from '@tokkun/rules';

import { launchApp } from './support';
import { logPushUps, openBattles } from './support/game';

const TUESDAY = '2026-06-02T09:00';
const SUNDAY = '2026-06-07T09:00';
const NEW_SCENE = /^New · Case file \(chapter\) 2/;
const FINISHER = /^Chest cool-down.*Optional finisher · 6 min/;

test('Home gives the workout’s damage, and what wins the week', async () => {
  const app = await launchApp('subscribed');
  expect(app.getText()).toContain('41 min · 65 damage');
  expect(app.getText()).toContain('To win this week: 3 workouts and 2 easy sessions');
});

test('a rest day’s mission starts from Home in one tap', async () => {
  const app = await launchApp('subscribed', { now: TUESDAY });
  await app.press(/Optional · \d+ min · \d+ damage/);
  expect(app.has('button', 'Pause')).toBe(true);
});

test('Plan and the boss show the same week', async () => {
  const app = await launchApp('subscribed');
  const getWeekText = () => app.within('group', 'How to win this week').getText();
  await app.selectTab('Plan');
  const planText = getWeekText();
  expect(planText).toMatch(/Today.*Full body A.*Tue.*Optional.*Fri.*Full body C/s);
  await openBattles(app, 'boss');
  expect(getWeekText()).toContain(planText);
});

test('Home sets a smaller goal when the fight is out of reach', async () => {
  const app = await launchApp('subscribed', { now: SUNDAY });
  expect(app.getText()).toContain('Aim for 37 damage instead: 1 easy session to go.');
});

describe('the finisher on Results', () => {
  async function finishPushUps() {
    const app = await launchApp('subscribed', { now: TUESDAY });
    await logPushUps(app, 1, 10);
    return app;
  }

  test('starts in one tap', async () => {
    const app = await finishPushUps();
    await app.press(FINISHER);
    expect(app.has('button', 'Pause')).toBe(true);
    expect(app.getText()).toContain('Shoulder rolls');
  });

  test('can be skipped', async () => {
    const app = await finishPushUps();
    await app.press('Skip the finisher');
    expect(app.has('button', FINISHER)).toBe(false);
  });

  test('gives way to the new scene when skipped', async () => {
    const app = await finishPushUps();
    expect(app.has('button', NEW_SCENE)).toBe(false);
    await app.press('Skip the finisher');
    expect(app.has('button', NEW_SCENE)).toBe(true);
  });

  test('is followed by the new scene on its own Results', async () => {
    const app = await finishPushUps();
    await app.press(FINISHER);
    await app.press('Start now');
    await app.advanceClock(MINUTE);
    await app.press('More options');
    await app.press(/^Finish now/);
    await app.sheet.press('Finish');
    expect(app.getText()).toContain('Easy session · Chest cool-down');
    expect(app.has('button', NEW_SCENE)).toBe(true);
  });

  test('is offered again after the scene was seen first', async () => {
    const app = await finishPushUps();
    await app.press('See the new scene first');
    expect(app.has('button', FINISHER)).toBe(false);
    await app.press(NEW_SCENE);
    await app.press('Skip');
    await app.goBack();
    expect(app.has('button', FINISHER)).toBe(true);
  });
});
