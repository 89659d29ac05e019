import { launchApp, type App } from './support';
import { moveWorkout } from './support/game';
import { Logger } from './support/logger';

const WORKOUT_DAY = /^\w+ \d+, (Full body|Upper|Lower|Push|Pull|Legs|Cardio|Easy)/;
let app: App;

beforeEach(async () => {
  app = await launchApp('subscribed');
  await app.selectTab('Plan');
});

/** Those of the selected day. */
function getExerciseNames() {
  return app.getNames('button', /^Swap /).map((name) => name.replace('Swap ', ''));
}

async function readWeekExerciseNames() {
  const names: string[] = [];
  for (const day of app.getNames('tab', WORKOUT_DAY)) {
    await app.selectTab(day);
    names.push(...getExerciseNames());
  }
  return names;
}

test('a swap keeps the muscle and the kind, outlives a restart and reaches the logger', async () => {
  const squat = getExerciseNames().find((name) => /squat/i.test(name));
  await app.press(`Swap ${squat}`);
  await app.emitLayout();
  expect(app.sheet.getText()).not.toMatch(/stretch|barbell|push-up/i);
  await app.sheet.press(/^Reverse lunge/);
  expect(getExerciseNames()).toContain('Reverse lunge');

  await app.restart();
  await app.selectTab('Plan');
  expect(getExerciseNames()).not.toContain(squat);
  await app.press('Start');
  await app.emitLayout();
  expect(app.getNames('button')).toContain('How to do Reverse lunge');
});

test('a move trades places, and warns of two hard days in a row', async () => {
  await moveWorkout(app, 'Wednesday');
  expect(app.get('tab', 'Wed 3, Full body A')).toBeSelected();
  expect(app.getNames('tab')).toContain('Mon 1, Full body B, today');

  await moveWorkout(app, 'Sunday');
  expect(app.getText()).toContain('trained hard on both Sunday and Monday');
  await app.press('Move anyway');
  expect(app.getNames('tab')).toContain('Sun 7, Full body A');
  expect(app.getText()).toContain('go easy on the second');
  await app.selectTab('Home');
  expect(app.getText()).toContain('Full body B');
});

test('a lift shows its next target and its saved rest time', async () => {
  const name = getExerciseNames().find((candidate) => /squat/i.test(candidate))!;
  const logger = new Logger(app);
  await app.press('Start');
  await app.emitLayout();
  const squat = logger.getCard(name);
  await squat.selectMenuItem(/^Rest time/);
  await app.selectRadio('4:00');
  await squat.logSet(1);
  await logger.finishWorkout();
  await app.press('Done');

  await app.selectTab('Plan');
  await app.selectTab(/^Mon 1,/);
  expect(app.getText()).toMatch(/3 × 8–12 · rest 4 min\s*Next: 9 reps/);
});

test('Regenerate asks first', async () => {
  const originalNames = await readWeekExerciseNames();
  await app.press('Regenerate');
  await app.press('Cancel');
  expect(await readWeekExerciseNames()).toEqual(originalNames);

  await app.press('Regenerate');
  await app.sheet.press('Regenerate');
  expect(app.has('dialog')).toBe(false);
  expect(await readWeekExerciseNames()).not.toEqual(originalNames);
});

test('new training settings build a new plan, and are not lost without a question', async () => {
  await app.press(/^Training settings/);
  expect(app.get('button', 'Save')).toBeDisabled();
  await app.selectRadio(/^Intermediate/);
  await app.selectRadio('4 days');
  await app.toggleCheckbox('Full gym');
  await app.goBack();
  await app.press('Keep editing');
  await app.press('Save');
  await app.press('Build new plan');
  expect(app.getNames('tab', WORKOUT_DAY)).toHaveLength(4);
  await app.selectTab('Mon 1, Upper body A, today');
  expect(getExerciseNames()).toContain('Barbell bench press');
});
