import { addDays } from '@tokkun/rules';

import { saveMeasurement } from '../../../actions/body';
import { SQUAT } from '../../../actions/workout/__tests__/lifter';
import { readThenAndNow } from '../thenAndNow';
import { openAthlete } from './athlete';

let account;
beforeEach(async () => (account = await openAthlete()));

const readComparisons = async (includesBody = true) =>
  (await readThenAndNow(account, includesBody)).comparisons;
const saveWaist = (offset, value) =>
  saveMeasurement(account, { kind: 'waist', day: addDays(account.today(), offset), value });

async function importSquats(...sets) {
  for (const [index, [weightKg, reps]] of sets.entries())
    await account.importSet(index - 10, SQUAT, { weightKg, reps });
}

test('one workout gives a baseline and no comparison', async () => {
  await account.importSet(-1, 'knee-push-up', { reps: 8 });
  expect(await readThenAndNow(account, true)).toMatchObject({
    comparisons: [],
    baselines: [{ exerciseId: 'knee-push-up', value: 8 }],
  });
});

test('a chain of harder versions is one comparison, from its first to its last', async () => {
  await account.importSet(-200, 'wall-push-up', { reps: 8 });
  await account.importSet(-30, 'knee-push-up', { reps: 8 });
  await account.importSet(-20, 'knee-push-up', { reps: 15 });
  await account.importSet(-1, 'push-up', { reps: 6 });
  expect(await readComparisons()).toMatchObject([
    {
      before: { exerciseId: 'wall-push-up', value: 8 },
      after: { exerciseId: 'push-up', value: 6 },
    },
  ]);
});

test('a move to an easier version is no comparison', async () => {
  await account.importSet(-20, 'push-up', { reps: 3 });
  await account.importSet(-1, 'knee-push-up', { reps: 12 });
  expect(await readComparisons()).toEqual([]);
});

test('two versions that alternate from the start are no comparison', async () => {
  for (const offset of [-20, -10]) {
    await account.importSet(offset, 'knee-push-up', { reps: 12 });
    await account.importSet(offset + 2, 'push-up', { reps: 5 });
  }
  expect(await readComparisons()).toEqual([]);
});

test('a lift compares estimated maxes, despite a light last workout', async () => {
  await importSquats([60, 6], [80, 6], [40, 6]);
  expect(await readComparisons()).toMatchObject([
    { before: { metric: 'estimatedMaxKg', value: 72 }, after: { value: 96 } },
  ]);
});

test('the main lifts come before heavier machine work', async () => {
  const weights = {
    'leg-press': 200,
    'machine-hip-thrust': 150,
    'barbell-bench-press': 60,
    [SQUAT]: 80,
  };
  for (const [exerciseId, weightKg] of Object.entries(weights)) {
    await account.importSet(-9, exerciseId, { weightKg, reps: 5 });
    await account.importSet(-1, exerciseId, { weightKg, reps: 8 });
  }
  const exerciseIds = (await readComparisons()).map(({ after }) => after.exerciseId);
  expect(exerciseIds.slice(0, 2)).toEqual([SQUAT, 'barbell-bench-press']);
});

test('more reps with a much lighter weight are no comparison', async () => {
  await importSquats([100, 5], [40, 12]);
  expect(await readComparisons()).toEqual([]);
});

test('a sprint’s pace is not compared with a long run’s', async () => {
  await account.importRun(-10, 5000, 1800);
  await account.importRun(-1, 400, 80);
  expect(await readComparisons()).toEqual([]);
});

test('a run is compared with the first one that has a distance', async () => {
  await account.importRun(-20, null, 600);
  await account.importRun(-10, 5000, 1800);
  await account.importRun(-1, 5000, 1525);
  expect(await readComparisons()).toMatchObject([
    { before: { value: 5000 / 1800 }, after: { value: 5000 / 1525 } },
  ]);
});

test('measurements within one week are no comparison', async () => {
  await saveWaist(-3, 90);
  await saveWaist(0, 88);
  expect(await readComparisons()).toEqual([]);
});

test.each([
  ['strength', true, ['lift', 'cardio', 'waist']],
  ['fat-loss', true, ['waist', 'cardio', 'lift']],
  ['fat-loss', false, ['cardio', 'lift']],
])(
  'the goal %s, with measurements shown: %s, leads with %j',
  async (goal, includesBody, expected) => {
    account = await openAthlete(goal);
    await importSquats([60, 6], [80, 6]);
    await account.importRun(-10, 5000, 1800);
    await account.importRun(-1, 5000, 1525);
    await saveWaist(-30, 90);
    await saveWaist(0, 88);
    expect((await readComparisons(includesBody)).map(({ subject }) => subject)).toEqual(expected);
  },
);
