import { fireEvent } from '@testing-library/react-native';

import { createProgrammeCsv } from '../support/programmeCsv';
import { launchApp, type App } from './support';
import { pickFile } from './support/files';
import { openProgress } from './support/game';
import { Logger, SQUAT, pickExercise } from './support/logger';

const BENCH = 'Barbell bench press';
let app: App;

async function openPlan(scenario = 'gym') {
  app = await launchApp(scenario);
  await app.selectTab('Plan');
}

async function openRoutines() {
  await openPlan();
  await app.press(/^Routines and schedule/);
}

async function addExercise(name: string) {
  await app.press('Add exercise');
  await pickExercise(app, name);
}

async function draftRoutine(name: string, exerciseName: string) {
  await app.press('New routine');
  await app.typeText('Name', name);
  await addExercise(exerciseName);
}

async function createRoutine(name: string, exerciseName = SQUAT) {
  await draftRoutine(name, exerciseName);
  await app.press('Save routine');
}

async function startGuided(name: string) {
  await app.press(`Start ${name}`);
  await app.press(/^Guide me/);
}

async function typeValue(label: string, text: string) {
  await app.press(new RegExp(`^${label}:`));
  await app.sheet.typeText(label, text);
}

describe('the editor', () => {
  beforeEach(openRoutines);

  test('builds a routine that the logger follows', async () => {
    await draftRoutine('Heavy', SQUAT);
    await app.press('Increase sets');
    await app.selectRadio('5');
    await app.press('Note');
    await app.sheet.typeText('Note', 'Belt on');
    await app.press('Done');
    await addExercise(BENCH);
    await app.press('Move up');
    await app.toggleSwitch(`Superset ${BENCH} with ${SQUAT}`);
    await app.press('Save routine');

    await app.press('Start Heavy');
    const logger = new Logger(app);
    expect(logger.getExerciseNames()).toEqual([BENCH, SQUAT]);
    expect(logger.getCard(SQUAT).getText()).toMatch(/Superset A.*5 × 5.*Belt on/);
  });

  test('schedules a run by distance', async () => {
    await draftRoutine('Long run', 'Outdoor run');
    await app.selectRadio('By distance');
    await typeValue('Distance', '7,5');
    await app.press('Done');
    await app.press('Save routine');
    await app.press('Start Long run');
    expect(new Logger(app).getCard('Outdoor run').getSetValue('Distance', 1)).toBe('7.5');
  });

  test('has its run by distance timed in the player', async () => {
    await draftRoutine('Long run', 'Outdoor run');
    await app.selectRadio('By distance');
    await app.press('Save routine');
    await startGuided('Long run');
    await app.press('Log my time');
    await app.typeText('Distance (km)', '5');
    await app.typeText('Time', '25:25');
    expect(app.sheet.getText()).toContain('Pace 5:05 /km');
    await app.press('Save set');
    expect(app.getRouteName()).toBe('Results');
  });

  test('has its run by time given a distance in the player', async () => {
    await createRoutine('Easy run', 'Outdoor run');
    await startGuided('Easy run');
    await app.press('Start now');
    await app.advanceClock(60_000);
    await app.press('End set now');
    await app.press('Add distance');
    await app.typeText('Distance (km)', '0,2');
    await app.press('Save set');
    expect(app.getText()).toContain('Pace 5:00 /km');
  });

  test('asks before a typed name is lost', async () => {
    await app.press('New routine');
    await app.typeText('Name', 'Push');
    await app.goBack();
    await app.press('Keep editing');
    expect(app.getValue('Name')).toBe('Push');
  });

  test('keeps a typed number when its sheet is closed', async () => {
    await draftRoutine('Heavy', SQUAT);
    await typeValue('Rest', '3:20');
    await app.press('Close');
    expect(app.has('button', 'Rest: 3:20')).toBe(true);
  });

  test('shows the limits beside a number that is out of range', async () => {
    await draftRoutine('Heavy', SQUAT);
    await typeValue('Sets', '50');
    await app.press('Done');
    expect(app.sheet.getTexts()).toContain('Enter 1 to 20');
  });

  test('asks for a missing name', async () => {
    await createRoutine('');
    expect(app.getTexts()).toContain('Enter a name');
  });

  test('undoes a removal', async () => {
    await draftRoutine('Heavy', SQUAT);
    await app.press('Remove exercise');
    expect(app.has('group', SQUAT)).toBe(false);
    await app.press('Undo');
    expect(app.has('group', SQUAT)).toBe(true);
  });

  test('duplicates a routine', async () => {
    await app.press('Upper body A options');
    await app.press('Duplicate');
    await app.press('Save routine');
    expect(app.within('group', 'Upper body A copy').getText()).toContain('Any day');
  });

  test('says which day a deletion frees', async () => {
    await app.press('Upper body A options');
    await app.press('Delete');
    expect(app.sheet.getText()).toContain('You will rest on Mon.');
    await app.press('Delete');
    expect(app.has('group', 'Upper body A')).toBe(false);
  });
});

describe('the schedule', () => {
  beforeEach(openRoutines);

  test('rotates three routines over four days', async () => {
    for (const name of ['Push', 'Pull', 'Legs']) await createRoutine(name);
    await app.press(/^Schedule/);
    await app.selectRadio('Rotation');
    await app.press('Save schedule');
    await app.goBack();
    expect(app.getNames('tab', /Push|Pull|Legs/)).toEqual([
      'Mon 1, Push, today',
      'Tue 2, Pull',
      'Thu 4, Legs',
      'Fri 5, Push',
    ]);
  });

  test('a day of the rotation moves to a free weekday', async () => {
    for (const name of ['Push', 'Pull']) await createRoutine(name);
    await app.press(/^Schedule/);
    await app.selectRadio('Rotation');
    await app.press('Save schedule');
    await app.goBack();
    await app.press('Move');
    expect(app.sheet.getText()).not.toContain('Tuesday');
    await app.press(/^Wednesday/);
    await app.press('Move anyway');
    expect(app.getNames('tab', /Push|Pull/).slice(0, 2)).toEqual(['Tue 2, Push', 'Wed 3, Pull']);
  });

  test('warns of a rotation whose neighbours train the same muscles', async () => {
    for (const name of ['Push', 'Pull']) await createRoutine(name);
    await app.press(/^Schedule/);
    await app.selectRadio('Rotation');
    expect(app.getText()).toContain('can be trained hard on both Monday and Tuesday');
  });

  test('cannot be saved with one day', async () => {
    await app.press(/^Schedule/);
    for (const weekday of [/^Mon /, /^Tue /, /^Thu /]) {
      await app.press(weekday);
      await app.sheet.press(/rest day/);
    }
    expect(app.getText()).toContain('A plan needs at least 2 training days');
    expect(app.get('button', 'Save schedule')).toBeDisabled();
  });
});

test('a past workout is saved as a routine', async () => {
  app = await launchApp('squat-60');
  await openProgress(app, 'History');
  await app.press(/^Free workout/);
  await app.press('Save as routine');
  expect(app.within('group', SQUAT).getText()).toContain('3 × 8');
  await app.typeText('Name', 'Squats');
  await app.press('Save routine');
  expect(app.getToasts()).toContain('Squats is saved in your routines.');
});

test('Results offers to update a routine after a workout that differed', async () => {
  await openRoutines();
  await createRoutine('Heavy');
  await app.press('Start Heavy');
  const logger = new Logger(app);
  await logger.getCard(SQUAT).press('Add set');
  await logger.getCard(SQUAT).logSet(1);
  await logger.finishWorkout();
  expect(app.getTexts()).toContain(`${SQUAT}: 5 sets instead of 4`);
  await app.press('Update');
  expect(app.getToasts()).toContain('Your routine is updated.');
});

test.each([
  ['a training day', '2026-06-01T09:00'],
  ['a rest day', '2026-06-03T09:00'],
])('on %s, six taps lead from picking an export to the right weights', async (_, now) => {
  app = await launchApp('subscribed', { now });
  await app.openSettings();
  await app.press(/^Import workouts/);
  const pressSpy = jest.spyOn(fireEvent, 'press');

  await pickFile(app, 'Choose a file', createProgrammeCsv('2026-06-01'));
  await app.selectRadio(/^Kilograms/);
  await app.press('Next');
  await app.press('Import 12 workouts');
  await app.press('Make this my plan');
  await app.press('Start');

  expect(pressSpy).toHaveBeenCalledTimes(6);
  pressSpy.mockRestore();
  const logger = new Logger(app);
  expect(logger.getCard(BENCH).getSetValue('Weight', 1)).toBe('80');
  expect(logger.getCard('Barbell overhead press').getSetValue('Weight', 1)).toBe('47.5');
});

describe('a custom exercise', () => {
  const NAME = 'Sofa squat';

  beforeEach(async () => {
    await openPlan('subscribed');
    await app.press(/^Swap .*squat/);
    await app.press('Create exercise');
    await app.typeText('Name', NAME);
  });

  async function saveAndOpenMenu() {
    await app.press('Save exercise');
    await app.press(new RegExp(`^${NAME}`));
    await app.press('Edit or remove');
  }

  test.each([
    ['Main muscle', 'Chest', /^To replace .*, choose Quads$/],
    ['Equipment', 'Barbell', /^Choose equipment from your training settings$/],
  ])('is not saved inside Swap when %s is %s', async (label, option, expectedError) => {
    await app.selectOption(label, option);
    await app.press('Save exercise');
    expect(app.sheet.getTexts(expectedError)).toHaveLength(1);
    expect(app.getToasts()).toEqual([]);
  });

  test('says that its removal changes the plan', async () => {
    await saveAndOpenMenu();
    await app.press('Remove from library');
    expect(app.sheet.getText()).toContain('It is also taken out of Full body A.');
    await app.press('Remove');
    expect(app.getText()).not.toContain(NAME);
  });

  test('is marked in the form and on Plan when it needs equipment that the user lacks', async () => {
    await saveAndOpenMenu();
    await app.press('Edit exercise');
    await app.selectOption('Equipment', 'Barbell');
    expect(app.sheet.getText()).toContain('the exercise is in Full body A');
    await app.press('Save exercise');
    await app.goBack();
    expect(app.getTexts()).toContain('Not in your equipment: Barbell');
  });
});
