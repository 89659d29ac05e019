import { launchApp, type App } from './support';
import { readLastSharedFile } from './support/files';
import { openProgress } from './support/game';
import { Logger } from './support/logger';

const WEIGHT = 'Weight (kg)';
let app: App;

async function weighIn(text: string) {
  await app.press('Weigh in');
  await app.typeText(WEIGHT, text);
  await app.press('Save');
}

async function openBody() {
  await app.selectTab('Progress');
  await app.press('Body');
}

beforeEach(async () => (app = await launchApp('fat-loss')));

describe('a weigh-in', () => {
  test('shows the limits beside a value out of range', async () => {
    await weighIn('824');
    expect(app.sheet.getNames('alert')).toEqual(['Enter 20 to 400 kg']);
  });

  test('asks before it saves a jump of over 10%', async () => {
    await openBody();
    await weighIn('28');
    expect(app.getNames('dialog')).toEqual(['Is 28 kg right?']);
    await app.press('Yes, save it');
    expect(app.has('button', /^Mon 1 Jun 2026.*28 kg/)).toBe(true);
  });

  test('asks before a typed value is lost', async () => {
    await app.press('Weigh in');
    await app.typeText(WEIGHT, '82');
    await app.press('Close');
    expect(app.getNames('dialog')).toEqual(['Discard your changes?']);
  });

  test('says when it will replace the day’s entry', async () => {
    await weighIn('82');
    await app.press('Weigh in');
    expect(app.sheet.getText()).toContain('Replaces 82 kg on 1 Jun 2026');
  });

  test('can be deleted', async () => {
    await openBody();
    await app.press(/^Fri 29 May/);
    await app.press('Delete entry');
    await app.press('Delete');
    expect(app.has('button', /^Fri 29 May/)).toBe(false);
  });
});

test('pounds go with inches', async () => {
  await app.selectTab('Profile');
  await app.selectRadio(/^Pounds/);
  await openBody();
  await app.selectTab(/^Waist/);
  await app.press('Add waist');
  await app.typeText('Waist (in)', '35,5');
  await app.press('Save');
  expect(app.has('tab', /^Waist.*35\.5 in/)).toBe(true);
});

test('a new goal has its next milestone close to the trend', async () => {
  await openBody();
  await app.selectTab(/^Waist/);
  await app.press(/^Set a goal/);
  await app.typeText('Goal (cm)', '85');
  await app.press('Save goal');
  expect(app.getText()).toContain('Next milestone: 91 cm');
});

test('the measurements are shared as CSV', async () => {
  await app.openSettings();
  await app.press(/^Export measurements/);
  expect((await readLastSharedFile()).text).toContain('2026-03-23,Waist,96,cm');
});

test('hidden measurements leave Progress and Home', async () => {
  await openBody();
  await app.press('Body options');
  await app.press(/^Hide measurements/);
  expect(app.getRouteName()).toBe('Progress');
  expect(app.getText()).not.toMatch(/Waist|Weight/);
  await app.selectTab('Home');
  expect(app.has('button', 'Weigh in')).toBe(false);
});

test('Progress opens on last week’s XP on a Monday', async () => {
  await app.selectTab('Progress');
  expect(app.within('group', 'Weekly XP').getText()).toMatch(/last week.*[1-9]\d+ XP/);
});

test('an imported workout opens from its day in a past month', async () => {
  await app.selectTab('Progress');
  await app.press('All months');
  await app.press(/^March 2026/);
  await app.press('Wednesday 4 March, imported');
  await app.press(/^Morning workout/);
  expect(app.getText()).toContain('Pace 6:00 /km');
});

describe('a run', () => {
  async function logRun(time: string) {
    const logger = new Logger(app);
    await logger.startEmptyWorkout();
    const card = await logger.addExercise('Outdoor run');
    await card.logSet(1, { Distance: 5, Time: time });
    return card;
  }

  test('shows its pace in the logger', async () => {
    expect((await logRun('25:00')).getText()).toContain('Pace 5:00 /km');
  });

  test('takes no record for being slower', async () => {
    expect((await logRun('40:00')).getRecordMarks()).toEqual([]);
    await new Logger(app).finishWorkout();
    expect(app.getText()).not.toContain('New record');
  });

  test('leads its records with the fastest time', async () => {
    await openProgress(app, 'Records');
    expect(app.getNames('button', /^Outdoor run/)[0]).toMatch(
      /^Outdoor run\W*Fastest 5 km.27 May 2026.5 km in 25:25/,
    );
  });
});
