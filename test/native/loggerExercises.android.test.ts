import ReorderableList from 'react-native-reorderable-list';

import type { App } from './support';
import { launchSquatWorkout, pickExercise, SQUAT, type Card, type Logger } from './support/logger';
import { dispatchEvent } from './support/scheduler';

let app: App;
let logger: Logger;
let squat: Card;

beforeEach(async () => ({ app, logger, squat } = await launchSquatWorkout()));

describe('exercises', () => {
  test('several are added at once, and each can be swapped or removed', async () => {
    await app.press('Add exercise');
    for (const name of ['Barbell bench press', 'Brisk walk']) {
      await app.typeText('Search exercises', name);
      await app.toggleCheckbox(`Select ${name}`);
    }
    await app.press('Add 2 exercises');
    await logger.getCard('Barbell bench press').selectMenuItem('Swap exercise');
    await pickExercise(app, 'Push-up');
    expect(logger.getExerciseNames()).toEqual([SQUAT, 'Push-up', 'Brisk walk']);
    await logger.getCard('Brisk walk').selectMenuItem('Remove exercise');
    expect(logger.getExerciseNames()).toEqual([SQUAT, 'Push-up']);
  });

  test('a swap keeps the sets that are already ticked', async () => {
    await squat.logSet(1);
    await squat.selectMenuItem('Swap exercise');
    await pickExercise(app, 'Leg press');
    expect(logger.getExerciseNames()).toEqual([SQUAT, 'Leg press']);
    expect(squat.get('checkbox')).toBeChecked();
  });

  test('a repeated workout holds only the exercises that were done', async () => {
    await squat.logSet(1);
    await logger.addExercise('Leg press');
    const pushUp = await logger.addExercise('Push-up');
    await pushUp.logSet(1, { Reps: 14 });
    await logger.finishWorkout();
    await app.press('Done');
    await app.selectTab('Progress');
    await app.selectTab('History');
    await app.press(app.getAll('button', /Free workout/)[0]);
    await app.press(/^Repeat/);
    expect(logger.getExerciseNames()).toEqual([SQUAT, 'Push-up']);
    expect(pushUp.getSetValue('Reps', 1)).toBe('14');
  });

  test('Move down changes the stored order', async () => {
    await logger.addExercise('Jumping jacks');
    await squat.selectMenuItem('Move down');
    await logger.restartAndResume();
    expect(logger.getExerciseNames()).toEqual(['Jumping jacks', SQUAT]);
  });

  test('a drop in the reorder sheet changes the stored order', async () => {
    await logger.addExercise('Jumping jacks');
    await app.press(`Reorder ${SQUAT}`);
    const list = app.get('dialog').findByType(ReorderableList);
    await dispatchEvent(() => list.props.onReorder({ from: 0, to: 1 }));
    expect(app.sheet.getNames('button', /^Drag /)).toEqual(['Drag Jumping jacks', `Drag ${SQUAT}`]);
    await logger.restartAndResume();
    expect(logger.getExerciseNames()).toEqual(['Jumping jacks', SQUAT]);
  });

  test('an exercise’s note shows next time, and the workout’s does not', async () => {
    await app.press('Workout options');
    await app.press('Add note');
    await app.typeText('Note', 'Slept badly');
    await app.press('Done');
    await squat.selectMenuItem('Add note');
    await app.typeText('Note', 'Pins at 7');
    await app.press('Close');
    expect(app.has('button', 'Slept badly')).toBe(true);

    await squat.logSet(1);
    await logger.startNextWorkout();
    await logger.addExercise(SQUAT);
    expect(squat.getText()).toContain('Pins at 7');
    expect(app.getText()).not.toContain('Slept badly');
  });

  test('a superset rests after the round', async () => {
    const pushUp = await logger.addExercise('Push-up');
    await squat.selectMenuItem('Superset with…');
    await app.press('Push-up');
    expect(app.getTexts('Superset A')).toHaveLength(2);

    await squat.logSet(1);
    expect(logger.getRestTime()).toBeNull();
    await pushUp.logSet(1, { Reps: 10 });
    expect(logger.getRestTime()).not.toBeNull();
    await pushUp.selectMenuItem('Leave superset');
    expect(app.getTexts('Superset A')).toEqual([]);
  });
});

describe('the plate calculator', () => {
  test('subtracts the chosen bar', async () => {
    await squat.typeSet(1, { Weight: 102.5 });
    await squat.selectMenuItem('Plate calculator');
    expect(app.getText()).toContain('Each side: 25 + 15 + 1.25 kg');
    await app.selectRadio('15');
    expect(app.getText()).toContain('Each side: 25 + 15 + 2.5 + 1.25 kg');
  });

  test('uses pound plates after a change of unit', async () => {
    await app.goBack();
    await app.selectTab('Profile');
    await app.selectRadio(/^Pounds/);
    await app.selectTab('Home');
    await app.press('Resume');
    await squat.selectMenuItem('Plate calculator');
    await app.typeText('Total weight (lb)', '225');
    expect(app.getText()).toContain('Each side: 45 + 45 lb');
  });
});
