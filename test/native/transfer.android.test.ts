import { csvFixture } from '../support/csvFixture';
import { launchApp, launchSignedOut, type App } from './support';
import { signIn } from './support/account';
import { pickFile, readLastSharedFile, saveFile } from './support/files';
import { openBattles, openProgress, readXpOnHome } from './support/game';
import { resetSystem } from './support/system';

async function exportCsv(app: App) {
  await app.press(/^Export CSV/);
  return readLastSharedFile();
}

/** The wording of each screen that shows training data, by screen. */
async function readEveryScreen(app: App) {
  const wordingByScreen: Record<string, string> = {};
  async function recordScreen(name: string, navigation: Promise<unknown>) {
    await navigation;
    await app.emitLayout();
    wordingByScreen[name] = app.getWording();
  }
  async function recordDetail(name: string, button: string | RegExp) {
    await recordScreen(name, app.press(app.getAll('button', button)[0]));
    await app.goBack();
  }

  for (const tab of ['Home', 'Plan']) await recordScreen(tab, app.selectTab(tab));
  for (const section of ['quests', 'story', 'boss'] as const) {
    await recordScreen(section, openBattles(app, section));
  }
  await recordDetail('PastFights', 'Past fights');
  for (const tab of ['Progress', 'Records']) await recordScreen(tab, app.selectTab(tab));
  await recordDetail('ExerciseDetail', /\d kg/);
  await recordScreen('History', app.selectTab('History'));
  await recordDetail('SessionDetail', /^Full body/);
  await recordScreen('Profile', app.selectTab('Profile'));
  await recordDetail('Titles', /^Titles/);
  return wordingByScreen;
}

test('six months move to a new phone, where every screen is the same', async () => {
  const oldPhone = await launchApp('six-months', { now: '2026-06-01T09:10' });
  const expectedScreens = await readEveryScreen(oldPhone);
  await oldPhone.openSettings();
  const backup = await saveFile(oldPhone, /^Back up now/);
  expect(oldPhone.getTexts()).toContain('Last backup: 1 Jun 2026, 09:10');
  const expectedCsv = await exportCsv(oldPhone);
  await oldPhone.stop();
  await resetSystem();

  const newPhone = await launchSignedOut({ now: '2026-06-01T09:10' });
  await signIn(newPhone, oldPhone.user.email);
  await pickFile(newPhone, 'Restore a backup', backup);
  await newPhone.press('Restore');
  // The subscription is the store's, and no part of the backup.
  await newPhone.press('Subscribe');

  expect(await readEveryScreen(newPhone)).toEqual(expectedScreens);
  await newPhone.openSettings();
  expect(await exportCsv(newPhone)).toEqual(expectedCsv);
});

describe('a restore over newer data', () => {
  let app: App;
  let backup;

  beforeEach(async () => {
    app = await launchApp('squat-60');
    await app.openSettings();
    backup = await saveFile(app, /^Back up now/);
    await app.goBack();
    await app.selectRadio(/^Pounds/);
    await app.selectTab('Home');
    await app.press('Start');
    await app.goBack();
    await app.openSettings();
  });

  test('refuses a truncated file, and offers to choose another', async () => {
    await pickFile(app, /^Restore a backup/, { ...backup, text: backup.text.slice(0, 900) });
    expect(app.getText()).toMatch(/its end is cut off.*Nothing on this phone was changed/);
    await pickFile(app, 'Choose another file', backup);
    expect(app.has('button', 'Restore')).toBe(true);
  });

  test('reports a full disk, and can be retried', async () => {
    await pickFile(app, /^Restore a backup/, backup);
    await app.setControls({ diskFull: true });
    await app.press('Restore');
    expect(app.getToasts().at(-1)).toContain('That was not saved');
    await app.setControls({ diskFull: false });
    await app.press('Restore');
    expect(app.getToasts().at(-1)).toContain('Your backup is restored.');
  });

  test('replaces the settings and the running workout', async () => {
    await pickFile(app, /^Restore a backup/, backup);
    expect(app.getText()).toContain('Your workout in progress is discarded');
    await app.press('Restore');
    await app.goBack();
    await app.selectTab('Profile');
    expect(app.get('radio', /^Kilograms/)).toBeChecked();
    await app.selectTab('Home');
    expect(app.has('button', 'Start')).toBe(true);
  });
});

describe('an import', () => {
  const file = csvFixture('strong-no-unit');
  let app: App;

  beforeEach(async () => {
    app = await launchApp('subscribed');
    await app.openSettings();
    await app.press(/^Import workouts/);
    await pickFile(app, 'Choose a file', file);
  });

  async function chooseKilograms() {
    await app.selectRadio(/^Kilograms/);
    await app.press('Next');
  }

  async function matchExercise() {
    await app.press('Match Meadows Row');
    await app.typeText('Search exercises', 't-bar');
    await app.press(/^T-bar row/);
  }

  test('asks for a missing unit, then previews the totals and the skipped lines', async () => {
    expect(app.get('button', 'Next')).toBeDisabled();
    await chooseKilograms();
    expect(app.getNames('group')).toEqual(
      expect.arrayContaining(['Workouts: 2', 'Sets: 8', 'Volume: 1,855 kg']),
    );
    expect(app.getText()).toMatch(/2024.*Line 10: No reps, time or distance/);
  });

  test('joins a matched name to that exercise’s records, and earns no XP', async () => {
    await chooseKilograms();
    await matchExercise();
    await app.press('Import 2 workouts');
    expect(app.getText()).toContain('2 workouts imported');
    await app.press('See your progress');
    await openProgress(app, 'Records');
    expect(app.has('button', /^T-bar row.*32\.5 kg/)).toBe(true);
    expect(await readXpOnHome(app)).toBe(0);
  });

  test('matches a name to a suggestion with one tap', async () => {
    await chooseKilograms();
    const suggestions = app.within('radiogroup', 'Likely matches for Meadows Row');
    expect(suggestions.getNames('radio')).toHaveLength(3);
    await app.selectRadio('Barbell row');
    expect(app.getText()).toContain('3 sets · joins Barbell row');
  });

  test('leaves a custom exercise that can be merged later', async () => {
    await chooseKilograms();
    await app.press('Import 2 workouts');
    await app.press('See your progress');
    await openProgress(app, 'Records');
    await app.press(/^Meadows Row/);
    await app.press('Edit or remove');
    await app.press('Merge into another exercise');
    await app.typeText('Search exercises', 't-bar');
    await app.press(/^T-bar row/);
    await app.press('Merge');
    expect(app.getNames('heading')).toContain('T-bar row');
    await app.goBack();
    expect(app.has('button', /^T-bar row.*32\.5 kg/)).toBe(true);
    expect(app.has('button', /^Meadows Row/)).toBe(false);
  });

  test('asks before it discards a match', async () => {
    await chooseKilograms();
    await matchExercise();
    await app.goBack();
    await app.press('Keep editing');
    expect(app.getText()).toContain('3 sets · joins T-bar row');
    await app.goBack();
    await app.press('Discard');
    expect(app.getRouteName()).toBe('Settings');
  });

  test('adds nothing from the app’s own export', async () => {
    await chooseKilograms();
    await app.press('Import 2 workouts');
    await app.goBack();
    const ownExport = await exportCsv(app);
    await app.press(/^Import workouts/);
    await pickFile(app, 'Choose a file', ownExport);
    expect(app.getText()).toContain('Already in your history: 2 workouts.');
  });

  describe('that is repeated', () => {
    beforeEach(async () => {
      await chooseKilograms();
      await app.press('Import 2 workouts');
      await app.press('Import another file');
    });

    test('shows a corrected set beside the stored one, and takes it when asked', async () => {
      await pickFile(app, 'Choose a file', { ...file, text: file.text.replace('122.5', '125') });
      await chooseKilograms();
      expect(app.getText()).toMatch(/Yours: .*122\.5\skg.*File: .*125\skg/);
      await app.selectRadio('Take the file’s');
      await app.press('Correct 1 workout');
      expect(app.getText()).toContain('1 correction from Strong');
    });

    test('in another unit offers to correct it', async () => {
      await pickFile(app, 'Choose a file', file);
      await app.selectRadio(/^Pounds/);
      await app.press('Next');
      await app.selectRadio('Correct the unit');
      await app.press('Correct 2 workouts');
      expect(app.getText()).toContain('2 workouts corrected');
    });
  });

  test('can be undone', async () => {
    await chooseKilograms();
    await app.press('Import 2 workouts');
    await app.press(`Undo the import of ${file.name}`);
    await app.press('Undo import');
    expect(app.getText()).not.toContain('Your imports');
    await app.goBack();
    await app.press(/^Export CSV/);
    expect(app.getToasts().at(-1)).toBe('There are no sets to export yet.');
  });
});

test('a FitNotes workout shows its date and no start time', async () => {
  const app = await launchApp('subscribed');
  await app.openSettings();
  await app.press(/^Import workouts/);
  await pickFile(app, 'Choose a file', csvFixture('fitnotes-unit-heading'));
  await app.press('Import 2 workouts');
  await app.press('See your progress');
  await openProgress(app, 'History');
  await app.press(app.getAll('button', /^Workout/)[0]);
  expect(app.getTexts()).toContain('Saturday 2 February 2019');
});
