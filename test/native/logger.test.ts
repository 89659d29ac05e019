import { MINUTE, SECOND } from '@tokkun/rules';

import type { App } from './support';
import { launchSquatWorkout, SQUAT, type Card, type Logger } from './support/logger';

let app: App;
let logger: Logger;
let squat: Card;

beforeEach(async () => ({ app, logger, squat } = await launchSquatWorkout()));

describe('sets', () => {
  test('last time is prefilled, and a typed weight carries to the unticked sets', async () => {
    expect(squat.getTexts('60 × 8')).toHaveLength(3);
    await squat.logSet(2);
    await squat.typeSet(1, { Weight: 57.5 });
    expect(squat.getSetValue('Weight', 3)).toBe('57.5');
    expect(squat.getSetValue('Weight', 2)).toBe('60');
    await squat.press('Add set');
    expect(squat.getSetValue('Weight', 4)).toBe('57.5');
  });

  test('a double tap on a checkbox ticks its set', async () => {
    await squat.logSet(1);
    await squat.press(squat.getCheckbox(1));
    expect(squat.getCheckbox(1)).toBeChecked();
  });

  test('a later tap on a ticked checkbox unticks its set', async () => {
    await squat.logSet(1);
    await app.advanceTimers(500);
    await squat.press(squat.getCheckbox(1));
    expect(squat.getCheckbox(1)).not.toBeChecked();
  });

  test('removing a set can be undone', async () => {
    await squat.logSet(2);
    await squat.openSetMenu(2);
    await app.press('Remove set');
    expect(app.getText()).toContain('0 of 2 sets');
    await app.press('Undo');
    expect(squat.getCheckbox(2)).toBeChecked();
  });

  test('retyping the reps of a ticked set keeps its tick', async () => {
    await squat.logSet(1);
    for (const text of ['', '1', '10']) await squat.typeText('Reps, set 1', text);
    expect(app.getText()).toContain('53 XP');
    expect(squat.getCheckbox(1)).toBeChecked();
  });

  test('leaving the reps of a ticked set empty removes its tick', async () => {
    await squat.logSet(1);
    await squat.typeSet(1, { Reps: '' });
    expect(squat.getCheckbox(1)).not.toBeChecked();
  });

  test('a timed set counts down in its row and ticks itself, with a distance', async () => {
    const walk = await logger.addExercise('Brisk walk');
    await walk.typeSet(1, { Time: '20:00', Distance: '2,1' });
    await app.press('Start countdown, set 1');
    expect(walk.within('timer').getText()).toBe('20:00');
    await app.advanceClock(20 * MINUTE);
    expect(walk.getCheckbox(1)).toBeChecked();

    await logger.startNextWorkout();
    await logger.addExercise('Brisk walk');
    expect(walk.getText()).toContain('Previous: 20 min · 2.1 km');
  });

  test('warm-up sets are generated from the working weight', async () => {
    await squat.typeSet(1, { Weight: 100 });
    await squat.selectMenuItem('Add warm-up sets');
    const weights = [1, 2, 3, 4].map((set) => squat.getSetValue('Weight', `Warm-up ${set}`));
    expect(weights).toEqual(['20', '40', '60', '80']);
  });

  test('a set marked as a warm-up earns XP and sets no record', async () => {
    await squat.openSetMenu(1);
    await app.toggleSwitch('Warm-up set');
    await squat.logSet('Warm-up 1', { Weight: 100 });
    expect(app.getText()).toContain('52 XP');
    expect(squat.getRecordMarks()).toEqual([]);
    await logger.finishWorkout();
    expect(app.getText()).not.toMatch(/(new|first) record/i);
  });

  test('drop sets and sets to failure are marked in the logger and in history', async () => {
    await squat.logSet(1, { Weight: 100 });
    await squat.logSet(2, { Weight: 60 });
    await squat.openSetMenu(1);
    await app.toggleSwitch('To failure');
    await squat.openSetMenu(2);
    await app.toggleSwitch('Drop set');
    expect(squat.getNames('button', /^Set \d[DF]/)).toEqual(['Set 1F options', 'Set 2D options']);

    await logger.finishWorkout();
    await app.press('Done');
    await app.selectTab('Progress');
    await app.selectTab('History');
    await app.emitLayout();
    await app.press(/^Free workout Mon 1 Jun/);
    expect(app.getText()).toMatch(/100 kg × \d+\s*To failure.*60 kg × \d+\s*Drop set/s);
  });

  test('effort is set and cleared for each set', async () => {
    await squat.openSetMenu(2);
    await app.selectRadio(/^8\.5/);
    expect(squat.within('button', 'Set 2 @8.5 options').getText()).toContain('@8.5');
    await squat.openSetMenu(2);
    await app.selectRadio('None');
    expect(squat.getText()).not.toContain('@');
  });

  test('the set that beats a record is marked, once', async () => {
    await squat.logSet(1);
    await squat.typeSet(2, { Weight: 65 });
    expect(squat.getRecordMarks()).toEqual([]);
    await squat.logSet(2);
    expect(squat.getRecordMarks()).toEqual(['New weight record']);
    await squat.logSet(3, { Weight: 65 });
    expect(squat.getRecordMarks()).toHaveLength(1);
  });

  test('an assisted exercise counts less help as progress', async () => {
    const assisted = await logger.addExercise('Assisted pull-up');
    await assisted.logSet(1, { Help: 30, Reps: 8 });
    await assisted.logSet(2, { Help: 40, Reps: 8 });
    expect(assisted.getRecordMarks()).toEqual(['New reps record']);

    await logger.startNextWorkout();
    await logger.addExercise('Assisted pull-up');
    expect(assisted.getText()).toContain('−30 × 8');
    await assisted.selectMenuItem('Your history');
    expect(app.sheet.getText()).toContain('Least help 30 kg');
  });

  test('a weighted exercise counts the added load', async () => {
    const weighted = await logger.addExercise('Pull-up');
    await weighted.logSet(1, { Weight: 10, Reps: 5 });
    expect(weighted.getRecordMarks()).toEqual(['New weight record']);

    await logger.startNextWorkout();
    await logger.addExercise('Pull-up');
    expect(weighted.getText()).toContain('+10 × 5');
  });
});

describe('a typing mistake', () => {
  test('of 201 reps carries on as the corrected 12', async () => {
    const pushUp = await logger.addExercise('Push-up');
    for (const text of ['201', '12']) {
      await pushUp.typeCharacters('Reps, set 1', text);
      await pushUp.blurField('Reps, set 1');
    }
    expect([1, 2, 3].map((set) => pushUp.getSetValue('Reps', set))).toEqual(['12', '12', '12']);
  });

  test.each([
    [
      ['65', '600'],
      ['600', '65', '65'],
    ],
    [
      ['65', '600', '70'],
      ['70', '70', '70'],
    ],
  ])('in the weights %j leaves %j', async (texts, expected) => {
    for (const text of texts) {
      await squat.typeCharacters('Weight, set 1', text);
      await squat.blurField('Weight, set 1');
    }
    expect([1, 2, 3].map((set) => squat.getSetValue('Weight', set))).toEqual(expected);
  });

  test('that erases the workout’s name keeps the old one', async () => {
    await app.press('Workout options');
    await app.press('Rename');
    for (const text of ['Fr', 'F', '']) await app.typeText('Name', text);
    await app.sheet.press('Close');
    expect(app.getText()).toContain('Free workout');
  });
});

describe('a 20:00 countdown at minute 15', () => {
  let walk: Card;

  beforeEach(async () => {
    walk = await logger.addExercise('Brisk walk');
    await walk.typeSet(1, { Time: '20:00' });
    await walk.press('Start countdown, set 1');
    await app.advanceClock(15 * MINUTE);
  });

  test('is logged after Stop', async () => {
    await app.press('Stop');
    await app.press('Log 15:00');
    expect(walk.getCheckbox(1)).toBeChecked();
    expect(walk.getSetValue('Time', 1)).toBe('15:00');
  });

  test('is logged before another starts', async () => {
    await walk.press('Add set');
    await walk.press('Start countdown, set 2');
    await app.press('Log 15:00');
    expect(walk.getSetValue('Time', 1)).toBe('15:00');
    expect(walk.within('timer').getText()).toBe('20:00');
  });

  test('is logged at Finish, even as the only set', async () => {
    await app.press('Finish');
    await app.press('Log 15:00');
    await app.sheet.press('Finish');
    expect(app.getRouteName()).toBe('Results');
  });

  test('is offered before its exercise is swapped', async () => {
    await walk.selectMenuItem('Swap exercise');
    expect(app.sheet.has('button', 'Log 15:00')).toBe(true);
  });
});

describe('the rest timer', () => {
  /** The notification is scheduled for one second after the deadline. */
  const getAlertDelays = () =>
    app.getNotifications('rest').map(({ trigger }) => trigger.seconds - 1);

  beforeEach(() => squat.logSet(1));

  test('is a stored deadline, and its alert follows it', async () => {
    expect(getAlertDelays()).toEqual([90]);
    await app.advanceClock(MINUTE);
    await logger.restartAndResume();
    expect(logger.getRestTime()).toBe('0:30');
    for (const step of ['+15', '+15', '−15']) await app.press(`${step} seconds`);
    expect(logger.getRestTime()).toBe('0:45');
    expect(getAlertDelays()).toEqual([45]);
  });

  test('is cleared with its alert by Skip', async () => {
    await app.press('Skip');
    expect(logger.getRestTime()).toBeNull();
    expect(getAlertDelays()).toEqual([]);
  });

  test('ends at its deadline', async () => {
    await app.advanceClock(91 * SECOND);
    expect(logger.getRestTime()).toBeNull();
  });

  test('leaves no alert after Finish', async () => {
    await logger.finishWorkout();
    expect(getAlertDelays()).toEqual([]);
  });

  test('is set for an exercise and remembered', async () => {
    await squat.selectMenuItem(/^Rest time/);
    await app.selectRadio('4:00');
    await logger.startNextWorkout();
    await logger.addExercise(SQUAT);
    await squat.logSet(1);
    expect(logger.getRestTime()).toBe('4:00');
  });
});

describe('interruptions', () => {
  test('Back and a restart lose nothing', async () => {
    await squat.logSet(1, { Weight: 50 });
    await squat.typeSet(2, { Reps: 11 });
    await squat.typeText('Weight, set 3', 'abc');
    await app.goBack();
    await app.press('Resume');
    await logger.restartAndResume();

    expect(squat.getCheckbox(1)).toBeChecked();
    expect(squat.getSetValue('Weight', 1)).toBe('50');
    expect(squat.getSetValue('Reps', 2)).toBe('11');
    expect(squat.getSetValue('Weight', 3)).toBe('abc');
    expect(squat.getCheckbox(3)).toBeDisabled();
  });

  test('Abandon asks first, and cancels the rest alert', async () => {
    await app.press('Abandon workout');
    await app.press('Keep training');
    await squat.logSet(2);
    await app.press('Abandon workout');
    await app.press('Abandon');
    expect(app.has('button', 'Start')).toBe(true);
    expect(app.getNotifications()).toEqual([]);
  });

  test('a full disk is reported, and nothing unsaved is shown as saved', async () => {
    await app.setControls({ diskFull: true });
    await app.press(squat.getCheckbox(1));
    expect(app.getToasts()).toEqual([expect.stringContaining('That was not saved')]);
    expect(squat.getCheckbox(1)).not.toBeChecked();
    await squat.typeSet(1, { Weight: 70 });
    expect(squat.getSetValue('Weight', 1)).toBe('60');

    await app.setControls({ diskFull: false });
    await squat.logSet(1);
  });
});
