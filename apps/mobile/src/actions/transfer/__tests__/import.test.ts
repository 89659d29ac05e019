import omit from 'lodash/omit';

import { exportCsv, importWorkouts, undoImport } from '..';
import type { NodeAccount } from '../../../../../../dev/node/nodeAccount';
import { fixture, RIGHT_RESULTS } from '../../../../../../packages/transfer/src/__tests__/reading';
import { dumpTables, failEachStatement } from '../../../__tests__/support/faultSweep';
import { readHome } from '../../../queries/game/readHome';
import { readStory } from '../../../queries/game/readStory';
import { readHistoryPage } from '../../../queries/progress/history';
import { readPastImports } from '../../../queries/transfer/readPastImports';
import { SubscriptionRequiredError } from '../../errors';
import { editSession } from '../../workout';
import {
  editOf,
  exerciseAt,
  finished,
  logSquats,
  openLifter,
  SQUAT,
  squatRecord,
  startPlanned,
} from '../../workout/__tests__/lifter';
import { importText, importWithChoices, preview } from './files';

const log = (...rows: string[]) => ['Date,Exercise Name,Weight,Reps,Seconds', ...rows].join('\n');
const SQUATS = '2026-02-27 18:00:30,Squat (Barbell),100,5,0';
const ODD_LIFT = '2026-02-28 18:00:00,Kyykky,110,3,0';

let account: NodeAccount;
beforeEach(async () => {
  account = await openLifter();
});
const customExercises = () => account.catalog.getState().exercises.filter(({ custom }) => custom);

test.each(Object.entries(RIGHT_RESULTS))('%s is stored once', async (name, expected) => {
  const [, workouts, sets, , volumeKg] = expected;
  expect(await importText(account, fixture(name))).toBe(workouts);
  const history = await readHistoryPage(account, null);
  expect(history.reduce((sum, past) => sum + past.setCount, 0)).toBe(sets);
  expect(history.reduce((sum, past) => sum + past.volumeKg, 0)).toBeCloseTo(volumeKg, 6);

  const before = await dumpTables(account);
  expect(await importText(account, fixture(name))).toBe(0);
  expect(await importText(account, (await exportCsv(account)).text)).toBe(0);
  expect(await dumpTables(account)).toEqual(before);
});

test('imported workouts feed records and previous values, and nothing of the game', async () => {
  const game = () => Promise.all([readHome(account), readStory(account)]);
  const before = await game();
  await importText(account, log(SQUATS, '2026-03-02 07:00:00,Squat (Barbell),90,8,0'));
  expect(await game()).toEqual(before);
  expect(await squatRecord(account)).toMatchObject({ value: 100, day: '2026-02-27' });
  await startPlanned(account);
  expect((await exerciseAt(account, 0)).previous).toMatchObject([{ weightKg: 90, reps: 8 }]);
});

test('one preview confirmed twice counts once', async () => {
  const previewed = await preview(account, log(ODD_LIFT));
  const confirm = () => importWorkouts(account, previewed);
  expect(await Promise.all([confirm(), confirm()])).toEqual([1, 0]);
  expect(await readPastImports(account)).toMatchObject([{ source: 'spreadsheet', workouts: 1 }]);
});

test('unknown names become custom exercises, which a later import reuses', async () => {
  await importText(account, fixture('fitnotes-unit-column'));
  await importText(account, log('2026-02-01,svend  PRESS,5,9,0', '2026-02-01,__proto__,0,9,0'));
  expect(customExercises()).toMatchObject([
    { name: 'Svend Press', logging: 'weight-reps', muscles: ['chest'] },
    { name: 'Swimming', logging: 'time-distance', category: 'cardio' },
    { name: '__proto__', logging: 'bodyweight-reps' },
  ]);
});

test('a name that the user matched joins that exercise, and is offered so next time', async () => {
  expect((await preview(account, log(SQUATS, ODD_LIFT))).unmatched).toMatchObject([
    { name: 'Kyykky', key: 'kyykky', sets: 1 },
  ]);
  await importText(account, log(ODD_LIFT), [['kyykky', SQUAT]]);
  expect((await squatRecord(account))?.value).toBe(110);
  expect(customExercises()).toEqual([]);

  const later = await preview(account, log(ODD_LIFT, '2026-03-01,Kyykky,115,1,0'));
  expect([later.reconciliation.added.length, ...later.pastMatches]).toEqual([1, ['kyykky', SQUAT]]);
});

test('assistance sets no weight record when matched to an unassisted exercise', async () => {
  await importText(account, log('2026-02-01,Assisted Squat,30,8,0'), [['assisted squat', SQUAT]]);
  expect((await finished(account, 1)).exercises).toMatchObject([
    { exerciseId: SQUAT, logging: 'assisted-reps' },
  ]);
  expect(await squatRecord(account)).toBeUndefined();
});

test('an alias that the file logs at other weights becomes a custom exercise', async () => {
  const superset = ['2026-02-01,Chest Fly,30,10,0', '2026-02-01,Pec Deck (Machine),65,10,0'];
  await importText(account, log(...superset, ...superset, ...superset));
  expect(customExercises()).toMatchObject([{ name: 'Pec Deck (Machine)' }]);
});

test('sets that do not fit their exercise keep their values, and can be corrected', async () => {
  await importText(account, log('2026-02-01,Plank,10,0,60', '2026-02-01,Plank,0,12,0'));
  expect((await finished(account, 1)).exercises).toMatchObject([
    { exerciseId: 'plank', logging: 'weight-time', sets: [{ weightKg: 10, seconds: 60 }] },
    { exerciseId: 'plank', logging: 'bodyweight-reps', sets: [{ reps: 12 }] },
  ]);
  await expect(editSession(account, await editOf(account, 1, {}))).resolves.toBeUndefined();
});

test('a run with only a distance and a carry are stored, and can be corrected', async () => {
  const rows = ['2026-02-01,Fell Run,,,4000', '2026-02-01,Yoke Walk,90,,20'];
  await importText(account, ['Date,Exercise,kg,Reps,Distance (m)', ...rows].join('\n'));
  await editSession(account, await editOf(account, 1, {}));
  expect((await finished(account, 1)).exercises).toMatchObject([
    { logging: 'time-distance', sets: [{ seconds: null, distanceMeters: 4000 }] },
    { logging: 'weight-time', sets: [{ weightKg: 90, distanceMeters: 20 }] },
  ]);
});

describe('weights that look like body weight', () => {
  const pullUps = log('2026-02-01,Pull Up,68.2,8,0', '2026-02-01,Pull Up,78.2,3,0');

  test.each([
    [true, [null, 10]],
    [false, [68.2, 78.2]],
  ])('with the answer %s are stored as %j', async (includesBodyWeight, expectedWeights) => {
    await importWithChoices(account, await preview(account, pullUps), { includesBodyWeight });
    const [exercise] = (await finished(account, 1)).exercises;
    expect(exercise?.sets.map(({ weightKg }) => weightKg)).toEqual(expectedWeights);
  });

  test.each(['Pull Up,15', 'Pull Up (Assisted),55', 'Squat (Barbell),70'])(
    'do not include %s',
    async (cells) => {
      const { bodyWeightQuestion } = await preview(account, log(`2026-02-01,${cells},8,0`));
      expect(bodyWeightQuestion).toBeNull();
    },
  );
});

test('workouts dated in the future can be left out', async () => {
  const previewed = await preview(account, log(SQUATS, '2062-02-27,Deadlift,100,5,0'));
  expect(await importWithChoices(account, previewed, { skipsFuture: true })).toBe(1);
});

describe('a measurement file', () => {
  const weighIn = 'Date,Time,Measurement,Value,Unit\n2026-02-01,07:00:00,Bodyweight,80.4,kgs';

  test('is stored once', async () => {
    await importText(account, weighIn);
    await importText(account, weighIn);
    expect(await readPastImports(account)).toMatchObject([{ workouts: 0, measurements: 1 }]);
  });

  test('can be undone', async () => {
    await importText(account, weighIn);
    await undoImport(account, 1);
    expect((await dumpTables(account)).measurements).toEqual([]);
  });
});

test('import and undo are whole or nothing, and together leave no trace', async () => {
  await logSquats(account, '60');
  const before = omit(await dumpTables(account), 'sqlite_sequence');
  // In the month of the logged squats, because an emptied month keeps a row of zero totals.
  const rows = ['2026-03-01,Squat (Barbell),100,5,0', '2026-03-01,Kyykky,110,3,0'];
  const previewed = await preview(account, log(...rows));
  await failEachStatement(account, () => {
    expect(customExercises()).toEqual([]);
    return importWorkouts(account, previewed);
  });
  expect((await squatRecord(account))?.value).toBe(100);

  await failEachStatement(account, () => undoImport(account, 1));
  expect(omit(await dumpTables(account), 'sqlite_sequence')).toEqual(before);
  expect(customExercises()).toEqual([]);
});

test('undo keeps another import, and an exercise that it has used since', async () => {
  await importText(account, log(ODD_LIFT));
  await importText(account, log('2026-03-01,Kyykky,115,1,0'));
  await undoImport(account, 1);
  expect(await readHistoryPage(account, null)).toMatchObject([{ day: '2026-03-01' }]);
  expect(customExercises()).toMatchObject([{ name: 'Kyykky' }]);
});

test('a lapsed subscriber can import; someone who never subscribed cannot', async () => {
  await account.setAccess('locked');
  await expect(importText(account, log(SQUATS))).rejects.toThrow(SubscriptionRequiredError);
  await account.setAccess('lapsed');
  expect(await importText(account, log(SQUATS))).toBe(1);
});
