import { expect, test } from './support';
import { Logger, type Card } from './support/logger';

const SQUAT = 'Barbell back squat';
let logger: Logger;
let squat: Card;

/** An empty workout with three sets of squats, at last time's 60 kg × 8. */
test.beforeEach(async ({ app }) => {
  logger = new Logger(app);
  await app.open('squat-60');
  await logger.startEmpty();
  squat = await logger.add(SQUAT);
});

async function startNextWorkout() {
  await logger.finish();
  await logger.leaveResults();
  await logger.startEmpty();
}

test('logger: Add or swap or remove an exercise, and repeat a past workout', async ({ app }) => {
  await app.tap('Add exercise');
  for (const name of ['Barbell bench press', 'Brisk walk']) {
    await app.field('Search exercises').fill(name);
    await app.page.getByRole('checkbox', { name: `Select ${name}`, exact: true }).click();
  }
  await app.tap('Add 2 exercises');
  const bench = logger.card('Barbell bench press');
  const walk = logger.card('Brisk walk');
  await squat.log(1);

  await bench.menu('Swap exercise');
  const pushUp = await logger.pick('Push-up');
  await squat.menu('Swap exercise');
  await logger.pick('Leg press');
  await expect(logger.names).toHaveText([SQUAT, 'Leg press', 'Push-up', 'Brisk walk']);
  await expect(squat.root.getByRole('checkbox')).toBeChecked();
  await walk.menu('Remove exercise');
  await expect(walk.root).toBeHidden();

  await pushUp.log(1, { Reps: 14 });
  await logger.finish();
  await logger.leaveResults();
  await app.tab('Progress').click();
  await app.tab('History').click();
  await app
    .button(/Free workout/)
    .first()
    .click();
  await logger.open(/^Repeat/);
  await expect(logger.names).toHaveText([SQUAT, 'Push-up']);
  await expect(pushUp.field('Reps', 1)).toHaveValue('14');
});

test("logger: Notes on a workout and an exercise, and the exercise's shows next time", async ({
  app,
}) => {
  await app.tap('Workout options');
  await app.tap('Add note');
  await app.field('Note').fill('Slept badly');
  await app.tap('Done');
  await squat.menu('Add note');
  await app.field('Note').pressSequentially('Pins at 7');
  await app.tap('Close');
  await expect(app.button('Slept badly')).toBeVisible();

  await squat.log(1);
  await startNextWorkout();
  await logger.add(SQUAT);
  await expect(squat.root).toContainText('Pins at 7');
  await expect(app.text('Slept badly')).toBeHidden();
});

test('logger: Timed sets count down in the row and tick themselves, with a distance', async ({
  app,
}) => {
  const walk = await logger.add('Brisk walk');
  await walk.type(1, { Time: '20:00', Distance: '2,1' });
  await app.tap('Start countdown, set 1');
  await expect(walk.root.getByRole('timer')).toHaveText(/^(20:00|19:\d\d)$/);
  await app.advanceClock(20 * 60_000);
  await expect(walk.box(1)).toBeChecked();

  await startNextWorkout();
  await logger.add('Brisk walk');
  await expect(walk.root).toContainText('Previous: 20 min · 2.1 km');
});

test('logger: Warm-up sets are generated or marked, earn XP and set no record', async ({ app }) => {
  await squat.type(1, { Weight: 100 });
  await squat.menu('Add warm-up sets');
  for (const [index, weight] of ['20', '40', '60', '80'].entries()) {
    await expect(squat.field('Weight', `Warm-up ${index + 1}`)).toHaveValue(weight);
  }
  await squat.openSetMenu(1);
  await app.page.getByRole('switch', { name: 'Warm-up set' }).click();
  await squat.log('Warm-up 5');

  await expect(app.text('52 XP')).toBeVisible();
  await expect(squat.recordMarks).toHaveCount(0);
  await logger.finish();
  await expect(app.text(/(new|first) record/i)).toHaveCount(0);
});

test('logger: Effort is set and cleared for each set', async ({ app }) => {
  await squat.openSetMenu(2);
  await app.choose('8.5');
  await expect(app.button('Set 2 @8.5 options')).toContainText('@8.5');
  await squat.openSetMenu(2);
  await app.choose('None');
  await expect(squat.root).not.toContainText('@');
});

test('logger: Supersets rest after the round', async ({ app }) => {
  const pushUp = await logger.add('Push-up');
  await squat.menu('Superset with…');
  await app.tap('Push-up');
  await expect(app.text('Superset A')).toHaveCount(2);

  await squat.log(1);
  await expect(logger.rest).toBeHidden();
  await pushUp.log(1, { Reps: 10 });
  await expect(logger.rest).toBeVisible();
  await pushUp.menu('Leave superset');
  await expect(app.text('Superset A')).toHaveCount(0);
});

test("logger: Plate calculator in kg and lb, with the bar's weight", async ({ app }) => {
  await squat.type(1, { Weight: 102.5 });
  await squat.menu('Plate calculator');
  await expect(app.text('Each side: 25 + 15 + 1.25 kg')).toBeVisible();
  await app.choose(/^15$/);
  await expect(app.text('Each side: 25 + 15 + 2.5 + 1.25 kg')).toBeVisible();
  await app.tap('Close');

  await app.tap('Back');
  await app.tab('Profile').click();
  await app.choose('Pounds');
  await app.tab('Home').click();
  await logger.resume();
  await squat.menu('Plate calculator');
  await app.field('Total weight (lb)').fill('225');
  await expect(app.text('Each side: 45 + 45 lb')).toBeVisible();
});

test('logger: Assisted exercises chart less help as progress, and weighted ones count added load', async ({
  page,
}) => {
  const assisted = await logger.add('Assisted pull-up');
  await assisted.log(1, { Help: 30, Reps: 8 });
  await assisted.log(2, { Help: 40, Reps: 8 });
  await expect(assisted.recordMarks).toHaveAccessibleName('New reps record');
  const weighted = await logger.add('Pull-up');
  await weighted.log(1, { Weight: 10, Reps: 5 });
  await expect(weighted.recordMarks).toHaveAccessibleName('New weight record');

  await startNextWorkout();
  await expect((await logger.add('Pull-up')).root).toContainText('+10 × 5');
  await expect((await logger.add('Assisted pull-up')).root).toContainText('−30 × 8');
  await assisted.menu('Your history');
  await expect(page.getByRole('dialog')).toContainText(/Least help\s*30 kg/);
});

test('logger: Rest time is set for an exercise and remembered', async ({ app }) => {
  await squat.menu(/^Rest time/);
  await app.choose('4:00');
  await squat.log(1);
  await startNextWorkout();
  await logger.add(SQUAT);
  await squat.log(1);
  await expect(logger.rest).toHaveText(/^(4:00|3:\d\d)$/);
});

test('logger: Live record marks the set that beats a record, once', async () => {
  await squat.log(1);
  await squat.type(2, { Weight: 65 });
  await expect(squat.recordMarks).toHaveCount(0);
  await squat.log(2);
  await expect(squat.recordMarks).toHaveAccessibleName('New weight record');
  await squat.log(3, { Weight: 65 });
  await expect(squat.recordMarks).toHaveCount(1);
});
