import { launchApp, type App } from './support';
import { openProgress } from './support/game';
import { Logger, logWorkout, pickExercise, SQUAT } from './support/logger';

const PAST_WORKOUT = /\d+ sets?\b.*(\+\d+ XP|Imported)/;
const LIBRARY_ROW = / · /;
let app: App;

async function openLibrary() {
  await app.selectTab('Progress');
  await app.press('Find an exercise');
}

describe('a past workout', () => {
  beforeEach(async () => {
    app = await launchApp('squat-60');
    await openProgress(app, 'History');
    await app.press(PAST_WORKOUT);
  });

  test('cannot be saved empty, and a discarded edit changes nothing', async () => {
    await app.press('Edit');
    await app.press(`Remove ${SQUAT}`);
    expect(app.get('button', 'Save')).toBeDisabled();
    await app.goBack();
    await app.press('Discard');
    expect(app.getTexts(/60 kg × 8/)).toHaveLength(3);
  });

  test('refuses an edit with an invalid weight', async () => {
    const squat = new Logger(app).getCard(SQUAT);
    await app.press('Edit');
    await squat.typeSet(1, { Weight: 600 });
    expect(squat.getNames('alert')).toEqual(['Enter 0 to 500 kg']);
    await app.press('Save');
    expect(app.getToasts()).toEqual([`${SQUAT}: Enter 0 to 500 kg.`]);
  });

  test('has its records, volume and XP recomputed after an edit', async () => {
    await app.press('Edit');
    await new Logger(app).getCard(SQUAT).typeSet(1, { Weight: '62,5' });
    await app.typeText('Name', 'Leg day');
    await app.press('Add set');
    await app.goBack();
    await app.press('Keep editing');
    await app.press('Save');

    expect(app.getNames('heading')).toContain('Leg day');
    expect(app.getText()).toContain('Record 62.5 kg');
    await app.goBack();
    expect(app.getNames('button', PAST_WORKOUT)).toEqual([
      expect.stringMatching(/Leg day.*4 sets · 1,940 kg.*\+61 XP/),
    ]);
  });

  test('is repeated with its exercises and weights', async () => {
    const logger = new Logger(app);
    await app.press('Repeat');
    expect(logger.getExerciseNames()).toEqual([SQUAT]);
    expect(logger.getCard(SQUAT).getSetValue('Weight', 3)).toBe('60');
    for (const set of [1, 2, 3]) await logger.getCard(SQUAT).logSet(set);
    await logger.finishWorkout();
    await app.press('Done');
    await openProgress(app, 'History');
    expect(app.getNames('button', PAST_WORKOUT)).toEqual([
      expect.stringContaining('Mon 1 Jun'),
      expect.stringContaining('Fri 29 May'),
    ]);
  });

  test('is not repeated without a subscription', async () => {
    await app.expireSubscription();
    await app.press('Repeat');
    expect(app.getRouteName()).toBe('Paywall');
  });
});

describe('an exercise’s charts', () => {
  const getChartName = () => app.getNames('img', / chart, /).join();

  beforeEach(async () => {
    app = await launchApp('squat-60');
    await logWorkout(app, SQUAT, [{ Weight: 75, Reps: 6 }]);
    await app.press('Done');
  });

  test('show weight, estimated max, volume and past sets', async () => {
    await openProgress(app, 'Records');
    await app.press(new RegExp(`^${SQUAT}`));
    for (const [tab, expectedName] of Object.entries({
      Weight: /^Best weight chart, from 60 kg on 29 May 2026 to 75 kg on 1 Jun 2026$/,
      'Est. 1RM': /from 76 kg .* to 90 kg/,
      Volume: /from 1,440 kg .* to 450 kg/,
    })) {
      await app.selectTab(tab);
      await app.emitLayout();
      expect(getChartName()).toMatch(expectedName);
    }
    expect(app.getNames('button', /2026/)).toEqual([
      expect.stringContaining('75 kg × 6'),
      expect.stringContaining('60 kg × 8'),
    ]);
  });

  test('follow the unit', async () => {
    await app.selectTab('Profile');
    await app.selectRadio(/^Pounds/);
    await openProgress(app, 'History');
    await app.press(/992 lb/);
    await app.press(/165\.3 lb × 6/);
    await app.emitLayout();
    expect(getChartName()).toMatch(/from 132\.3 lb .* to 165\.3 lb/);
    expect(app.getText()).not.toMatch(/\bkg\b/);
  });
});

test('the muscle map, XP chart and calendar follow the week', async () => {
  const expectImage = (name: string | RegExp) =>
    expect([...app.getNames('img'), ...app.getNames('button')]).toContainEqual(
      expect.stringMatching(name),
    );
  app = await launchApp('subscribed');
  await logWorkout(app, SQUAT, [{ Weight: 40, Reps: 10 }]);
  await app.press('Done');
  await app.selectTab('Progress');
  await app.emitLayout();
  expectImage(/^Muscle map: Quads, .*Glutes/);
  expect(app.getNames('group')).toEqual(
    expect.arrayContaining(['Quads: 1 set', 'Glutes: 0.5 sets']),
  );
  expectImage(/^XP by week\. 16 Mar: 0, .* 1 Jun: 53$/);
  expect(app.getText()).toContain('1-day streak');

  await app.setNow('2026-06-08T09:00');
  expectImage('Muscle map: nothing lit');
  expectImage(/1 Jun: 53, 8 Jun: 0$/);
  expectImage('Tuesday 2 June, rest');
  expectImage('Wednesday 3 June, missed');
  expectImage('Monday 8 June, today, planned');
  await app.press('Monday 1 June, trained');
  await app.press(PAST_WORKOUT);
  expect(app.getText()).toContain('40 kg × 10');
});

describe('the library', () => {
  beforeEach(async () => (app = await launchApp('subscribed')));

  test('mounts only a few of its 337 exercises', async () => {
    await openLibrary();
    expect(app.getTexts()).toContain('337 exercises');
    expect(app.getAll('button', LIBRARY_ROW).length).toBeLessThan(60);
  });

  test('finds exercises by their short names', async () => {
    await openLibrary();
    for (const [query, expectedName] of Object.entries({
      pushup: /^Push-up/,
      rdl: /^Romanian deadlift/,
      'db bench': /^Dumbbell bench press/,
    })) {
      await app.typeText('Search exercises', query);
      expect(app.getNames('button', LIBRARY_ROW)[0]).toMatch(expectedName);
    }
    await app.press('Clear search');
    expect(app.getTexts()).toContain('337 exercises');
  });

  test('is narrowed by its filters', async () => {
    await openLibrary();
    await app.selectOption('Category', 'Stretch');
    await app.selectOption('Muscle', 'Hamstrings');
    await app.selectOption('Equipment', 'No equipment');
    expect(app.has('button', /^Standing hamstring stretch/)).toBe(true);
    expect(app.getNames('button', LIBRARY_ROW)[0]).toContain('Hamstrings · No equipment');
    await app.selectOption('Equipment', 'Barbell');
    expect(app.getText()).toContain('No exercise matches');
    await app.press('Clear filters');
    expect(app.getTexts()).toContain('337 exercises');
  });

  test('a custom exercise is created, logged, edited, and kept in history once removed', async () => {
    const logger = new Logger(app);
    await logger.startEmptyWorkout();
    await app.press('Add exercise');
    await app.typeText('Search exercises', 'plank');
    await app.press('Create exercise');
    await app.press('Save exercise');
    expect(app.getNames('alert')).toEqual([
      expect.stringContaining('already in your library'),
      expect.stringContaining('Choose the muscle'),
    ]);
    await app.typeText('Name', 'Tyre flip');
    await app.selectOption('Main muscle', 'Glutes');
    await app.sheet.press('Close');
    await app.press('Keep editing');
    await app.press('Save exercise');
    await logger.getCard('Tyre flip').logSet(1, { Weight: 120, Reps: 6 });
    await logger.finishWorkout();

    await app.restart();
    await openLibrary();
    await pickExercise(app, 'Tyre flip');
    expect(app.within('group', 'Your records').getText()).toContain('120 kg');
    await app.press('Edit or remove');
    await app.press('Edit exercise');
    await app.typeText('Name', 'Tractor tyre flip');
    await app.typeText('Instructions (optional)', 'Chest against the tread.');
    await app.press('Save exercise');
    expect(app.getNames('heading')).toContain('Tractor tyre flip');
    expect(app.getText()).toContain('Chest against the tread.');

    await app.press('Edit or remove');
    await app.press('Remove from library');
    await app.press('Remove');
    expect(app.getText()).toContain('No exercise matches');
    await app.goBack();
    await openProgress(app, 'Records');
    expect(app.has('button', /^Tractor tyre flip.*120 kg/)).toBe(true);
  });
});
