import { themes } from '@tokkun/content';
import { HOUR } from '@tokkun/rules';
import { shareAsync } from 'expo-sharing';

import { installApp, type App } from './support';
import { logPushUps, openBattles, openProgress } from './support/game';
import { launchSquatWorkout, Logger } from './support/logger';

const [hound, secondBoss] = themes[0].bossPool.E;
const NEXT_THURSDAY = '2026-06-11T09:00';

let app: App;

async function launch(scenario) {
  app = await installApp(scenario);
  app.playsCutscenes = true;
  await app.start();
}

async function leaveResults() {
  await app.press('Skip the attack');
  await app.press('Done');
}

test('the strike in the logger grows with each set, and leaves the HP alone', async () => {
  const { app, squat } = await launchSquatWorkout();
  const getStripLabel = () => app.getNames('img', /Strike/)[0];
  await squat.logSet(1);
  expect(getStripLabel()).toMatch(/(\d+) \/ \1 HP\. Strike: 26$/);
  await squat.logSet(2);
  expect(getStripLabel()).toMatch(/Strike: 27$/);
});

describe('the attack', () => {
  beforeEach(async () => {
    await launch('subscribed');
    await logPushUps(app, 1, 10);
  });

  test('names the damage, and plays its sounds', async () => {
    expect(app.has('img', /hits The Letterbox Hound for 26\. 274 \/ 300 HP left/)).toBe(true);
    await app.advanceTimers(2000);
    expect(app.getPlayedSounds().slice(-2)).toEqual(['cutIn', 'hit']);
  });

  test('gives way to the summary within four seconds', async () => {
    expect(app.has('button', 'Done')).toBe(false);
    await app.advanceTimers(4000);
    expect(app.has('button', 'Done')).toBe(true);
  });

  test('is skipped, with its remaining sounds, by a tap on the picture', async () => {
    await app.press(app.get('img', / hits /));
    expect(app.has('button', 'Done')).toBe(true);
    await app.advanceTimers(2000);
    expect(app.getPlayedSounds()).not.toContain('hit');
  });
});

describe('a victory', () => {
  beforeEach(async () => {
    await launch('boss-20');
    await logPushUps(app, 1, 10);
  });

  test('is previewed as a card, and then shared as a picture', async () => {
    await app.press('Skip the attack');
    await app.press('Share your victory');
    expect(app.sheet.has('img', /^Victory\. The Letterbox Hound/)).toBe(true);
    expect(shareAsync).not.toHaveBeenCalled();
    await app.press('Share picture');
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/tokkun\.png$/),
      expect.objectContaining({ mimeType: 'image/png' }),
    );
  });

  test('leaves a later session that week without an attack or damage', async () => {
    await leaveResults();
    await logPushUps(app, 1, 10);
    expect(app.has('button', 'Done')).toBe(true);
    expect(app.getText()).not.toMatch(/damage/i);
  });

  test('keeps its damage in History, where a later session has none', async () => {
    await leaveResults();
    await logPushUps(app, 1, 10);
    await app.press('Done');
    await openProgress(app, 'History');
    await app.press(app.getAll('button', /^Free workout/)[0]);
    expect(app.getText()).not.toMatch(/\d damage/);
    await app.goBack();
    await app.press(app.getAll('button', /^Free workout/)[1]);
    expect(app.getText()).toContain('26 damage');
  });

  test('shows in the bestiary, where other bosses are nameless', async () => {
    await leaveResults();
    await openBattles(app, 'boss');
    await app.press(/^Bestiary/);
    expect(app.getText()).toContain('1 of 12 met · 1 defeated');
    expect(app.getText()).not.toContain(secondBoss.name);
  });
});

describe('a new week', () => {
  test('opens with the escape and the new boss, even on Thursday', async () => {
    await launch('boss-20');
    await app.setNow(NEXT_THURSDAY);
    expect(app.getText()).toContain(`${hound.name} got away`);
    expect(app.getNames('group')).toContain('Damage: 280');
    await app.press('Meet the new boss');
    expect(app.getText()).toContain(secondBoss.taunt);
    await app.press('Start the week');
    expect(app.getRouteName()).toBe('Home');
  });

  test('does not open again after a restart', async () => {
    await launch('subscribed');
    await app.setNow(NEXT_THURSDAY);
    await app.restart();
    expect(app.getRouteName()).toBe('Home');
  });

  test('waits until a workout that ran past midnight is finished', async () => {
    await launch('subscribed');
    await app.setNow('2026-06-07T23:55');
    const logger = new Logger(app);
    await logger.startEmptyWorkout();
    await (await logger.addExercise('Push-up')).logSet(1, { Reps: 10 });
    await app.setNow('2026-06-08T00:05');
    await logger.restartAndResume();
    await logger.finishWorkout();
    await leaveResults();
    expect(app.getRouteName()).toBe('NewWeek');
  });

  test('follows the Results of a workout that finished itself while the app was closed', async () => {
    await launch('subscribed');
    const logger = new Logger(app);
    await logger.startEmptyWorkout();
    await (await logger.addExercise('Push-up')).logSet(1, { Reps: 10 });
    await app.stop();
    await app.advanceClock(7 * 24 * HOUR);
    await app.start();
    expect(app.getRouteName()).toBe('Results');
    await leaveResults();
    expect(app.getRouteName()).toBe('NewWeek');
  });
});
