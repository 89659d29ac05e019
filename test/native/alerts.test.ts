import { HOUR, SECOND } from '@tokkun/rules';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { requestPermissionsAsync } from 'expo-notifications';

import { allowErrors, launchApp } from './support';
import { launchSquatWorkout, Logger, logWorkout, SQUAT } from './support/logger';

const REST_REMINDER = 'Remind me when a rest ends';
const TRAINING_OFFER = /^Get a training reminder/;

describe('sound settings', () => {
  test('start-up loads no sound and leaves the audio session alone', async () => {
    await launchApp('squat-60');
    expect(createAudioPlayer).not.toHaveBeenCalled();
    expect(setAudioModeAsync).not.toHaveBeenCalled();
  });

  test.each([
    ['Sounds', ['setEnd'], []],
    ['Voice', [], ['Voice is on.']],
  ])('turning %s back on plays a sample', async (name, expectedSounds, expectedTexts) => {
    const app = await launchApp('squat-60');
    await app.openSettings();
    await app.toggleSwitch(name);
    await app.toggleSwitch(name);
    expect(app.getPlayedSounds()).toEqual(expectedSounds);
    expect(app.getSpokenTexts()).toEqual(expectedTexts);
  });
});

describe('cues in the logger', () => {
  test('a rest sounds its last three seconds and its end', async () => {
    const { app, squat } = await launchSquatWorkout();
    await squat.logSet(1);
    for (const seconds of [86, 1, 1, 1, 1]) await app.advanceClock(seconds * SECOND);
    expect(app.getPlayedSounds()).toEqual(['countdown', 'countdown', 'countdown', 'restEnd']);
  });

  test('a rest that ended long ago is silent', async () => {
    const { app, squat } = await launchSquatWorkout();
    await squat.logSet(1);
    await app.advanceClock(HOUR);
    expect(app.getPlayedSounds()).toEqual([]);
  });

  test('a beaten record sounds once', async () => {
    const { app, squat } = await launchSquatWorkout();
    await squat.logSet(1, { Weight: 65 });
    await squat.logSet(2);
    expect(app.getPlayedSounds()).toEqual(['record']);
  });

  test('a one-sided hold sounds the change of side, then the end', async () => {
    const { app, logger } = await launchSquatWorkout();
    const plank = await logger.addExercise('Side plank');
    await plank.typeSet(1, { Time: 20 });
    for (const set of [1, 2]) {
      await plank.press(`Start countdown, set ${set}`);
      await app.advanceClock(20 * SECOND);
    }
    expect(app.getPlayedSounds()).toEqual(['sideChange', 'setEnd']);
  });

  test('nothing plays with Sounds off', async () => {
    const { app, squat } = await launchSquatWorkout();
    await app.goBack();
    await app.openSettings();
    await app.toggleSwitch('Sounds');
    await new Logger(app).restartAndResume();
    await squat.logSet(1, { Weight: 65 });
    await app.advanceClock(90 * SECOND);
    expect(app.getPlayedSounds()).toEqual([]);
  });
});

describe('the rest reminder', () => {
  async function startFirstRest(options = {}) {
    const app = await launchApp('squat-60', options);
    const logger = new Logger(app);
    await logger.startEmptyWorkout();
    const squat = await logger.addExercise(SQUAT);
    await squat.logSet(1);
    return { app, squat };
  }

  test('is offered at the first rest without a permission prompt', async () => {
    const { app } = await startFirstRest();
    expect(app.has('button', REST_REMINDER)).toBe(true);
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('covers the running rest once accepted, with no training reminder', async () => {
    const { app } = await startFirstRest();
    await app.press(REST_REMINDER);
    expect(app.getNotifications()).toMatchObject([
      { content: { title: 'Rest is over', interruptionLevel: 'timeSensitive' } },
    ]);
  });

  test('is not offered again once declined', async () => {
    const { app, squat } = await startFirstRest();
    await app.press('No rest reminder');
    await squat.logSet(2);
    expect(app.has('button', REST_REMINDER)).toBe(false);
  });

  test('schedules nothing when switched off', async () => {
    const { app, squat } = await startFirstRest({ permission: 'granted' });
    await app.goBack();
    await app.openSettings();
    await app.toggleSwitch(REST_REMINDER);
    expect(app.getNotifications()).toEqual([]);
    await new Logger(app).restartAndResume();
    await squat.logSet(2);
    expect(app.getNotifications()).toEqual([]);
  });

  test('sends a failure to the error log', async () => {
    allowErrors(/scheduling failed/);
    const restAlert = {
      schedule: () => Promise.reject(new RangeError('scheduling failed')),
      cancel: async () => {},
    };
    const { app } = await startFirstRest({ services: { restAlert } });
    expect(await app.services.storage.getItem('error-log')).toContain('background RangeError');
  });
});

describe('the training reminder', () => {
  async function openOffer() {
    const app = await launchApp('subscribed');
    await logWorkout(app, SQUAT, [{ Reps: 5 }]);
    await app.restart();
    await app.press(TRAINING_OFFER);
    return app;
  }

  test('is not offered before the first workout', async () => {
    const app = await launchApp('subscribed');
    expect(app.has('button', TRAINING_OFFER)).toBe(false);
  });

  test('is set from the offer that follows the first workout', async () => {
    const app = await openOffer();
    await app.press('Remind me at 18:00');
    expect(app.getNotifications('reminder')).not.toEqual([]);
    expect(app.has('button', TRAINING_OFFER)).toBe(false);
  });

  test('is not offered again once declined', async () => {
    const app = await openOffer();
    await app.press('No reminder');
    await app.restart();
    expect(app.has('button', TRAINING_OFFER)).toBe(false);
  });

  test('keeps a time from version 1.0 when switched off and on', async () => {
    const app = await launchApp('squat-60', { permission: 'granted' });
    await app.services.storage.setItem(`settings.${app.user.id}`, '{"reminderTime":"07:30"}');
    await app.restart();
    await app.openSettings();
    await app.toggleSwitch('Remind me to train');
    await app.toggleSwitch('Remind me to train');
    expect(app.getText()).toContain('Reminder time 07:30');
  });
});
