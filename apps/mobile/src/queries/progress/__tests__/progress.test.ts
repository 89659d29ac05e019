import { HOUR } from '@tokkun/rules';
import range from 'lodash/range';

import type { NodeAccount } from '../../../../../../dev/node/nodeAccount';
import { tableScans } from '../../../__tests__/support/tableScans';
import {
  deleteSession,
  insertFinishedSessions,
  type FinishedSession,
} from '../../../actions/workout';
import {
  importedSquats,
  logSquats,
  openLifter,
  SQUAT,
  startPlanned,
} from '../../../actions/workout/__tests__/lifter';
import type { PastSets } from '../../../db/exerciseHistoryRepo';
import type { PastWorkout } from '../../../db/historyRepo';
import {
  readExerciseRecords,
  readExerciseTrend,
  readPastSetsPage,
  readRecentExerciseIds,
} from '../../library/exerciseHistory';
import { readDay, readHistoryPage, readSessionDetail } from '../history';
import { readMonthRecap } from '../months';
import { readMonth, readMuscleSets, readOverview } from '../overview';
import { readRecordsByExercise } from '../records';
import { readThenAndNow } from '../thenAndNow';
import { readTrainingWeeks } from '../weeks';

const DAY = 24 * HOUR;
const GROWING = [
  'sessions',
  'entry',
  'sets',
  'exercise_summaries',
  'summary',
  'session_credits',
  'credit',
  'rewards',
  'measurements',
];

const insert = (account: NodeAccount, sessions: FinishedSession[]) =>
  account.db.write((sql) => insertFinishedSessions(sql, sessions));

async function allPages<Item>(
  readPage: (last: Item | null) => Promise<Item[]>,
  last: Item | null = null,
): Promise<Item[][]> {
  const page = await readPage(last);
  return page.length === 0 ? [] : [page, ...(await allPages(readPage, page.at(-1)))];
}

test('pages give each finished workout once, newest first, even where starts tie', async () => {
  const account = await openLifter();
  const ids = await insert(
    account,
    range(70).map((n) => importedSquats(account.now() + (Math.floor(n / 7) - 20) * DAY, 50)),
  );
  await startPlanned(account);

  const history = await allPages<PastWorkout>((last) => readHistoryPage(account, last));
  const pastSets = await allPages<PastSets>((last) => readPastSetsPage(account, last, SQUAT));
  ids.reverse();
  expect(history.map((page) => page.length)).toEqual([30, 30, 10]);
  expect(history.flat().map(({ sessionId }) => sessionId)).toEqual(ids);
  expect(pastSets.flat().map(({ sessionId }) => sessionId)).toEqual(ids);
});

test('an imported workout holds records but no XP', async () => {
  const account = await openLifter();
  const [importedId] = await insert(account, [importedSquats(account.now() - DAY, 100)]);
  const { sessionId } = await logSquats(account, '60');

  expect(await readHistoryPage(account, null)).toMatchObject([
    { sessionId, xp: 58, damage: 29, setCount: 3, volumeKg: 1440, recordCount: 1 },
    { sessionId: importedId, kind: 'imported', xp: null, damage: null, recordCount: 1 },
  ]);
  expect(await readDay(account, account.today())).toMatchObject([{ sessionId }]);
  expect(await readRecordsByExercise(account)).toMatchObject([
    {
      exerciseId: SQUAT,
      records: [
        { kind: 'weight', value: 100 },
        { kind: 'reps', value: 8 },
      ],
    },
  ]);
  expect((await readSessionDetail(account, sessionId))?.records).toMatchObject([{ kind: 'reps' }]);
  await deleteSession(account, sessionId);
  expect(await readSessionDetail(account, sessionId)).toBeNull();
});

test('the muscles count the working strength sets of 7 days, and half for assisting', async () => {
  const account = await openLifter();
  const monday = importedSquats(account.now(), 60);
  const squat = monday.exercises[0]!;
  const set = squat.sets[0]!;
  const stretch = { ...squat, exerciseId: 'standing-hamstring-stretch' };
  await insert(account, [
    importedSquats(account.now() - DAY, 60),
    {
      ...monday,
      exercises: [{ ...squat, sets: [{ ...set, warmUp: true }, set, set, set] }, stretch],
    },
  ]);

  const [main, ...assisting] = account.catalog.getState().exercise(SQUAT).muscles;
  expect(await readMuscleSets(account, '2026-03-08', 7)).toEqual([
    { muscle: main, sets: 3 },
    ...assisting.sort().map((muscle) => ({ muscle, sets: 1.5 })),
  ]);
  expect(await readMuscleSets(account, '2026-03-09', 7)).toEqual([]);
});

test('a chart of a long history is a sample that keeps its first, last and best workouts', async () => {
  const account = await openLifter();
  expect(await readExerciseTrend(account, SQUAT, 'all')).toEqual([]);
  const weights = range(601).map((n) => (n === 302 ? 400 : 20 + n / 4));
  await insert(
    account,
    weights.map((kg, n) => importedSquats(account.now() + (n - 700) * DAY, kg)),
  );
  const weightsOf = async (span: 'recent' | 'all') =>
    (await readExerciseTrend(account, SQUAT, span)).map(({ bestWeightKg }) => bestWeightKg);

  expect(await weightsOf('recent')).toEqual(weights.slice(-24));
  const sample = await weightsOf('all');
  expect(sample).toEqual(expect.arrayContaining([weights[0], 400, weights.at(-1)]));
  expect(sample.length).toBeLessThanOrEqual(122);
});

test.each([
  [26, 27],
  [600, 110],
])('a chart of %d workouts and one from 2001 has at least %d points', async (count, expected) => {
  const account = await openLifter();
  const starts = [Date.parse('2001-05-01'), ...range(count).map((n) => account.now() - n * DAY)];
  await insert(
    account,
    starts.map((startedAt) => importedSquats(startedAt, 50)),
  );
  expect((await readExerciseTrend(account, SQUAT, 'all')).length).toBeGreaterThanOrEqual(expected);
});

describe('a workout with a planned warm-up', () => {
  async function logWalkThenSquats() {
    const account = await openLifter();
    const session = importedSquats(account.now() - DAY, 50);
    const squat = session.exercises[0]!;
    const target = {
      part: 'warm-up',
      sets: 1,
      targetReps: null,
      maxReps: null,
      targetSeconds: 60,
    } as const;
    const walk = { ...squat, exerciseId: 'brisk-walk', target };
    await insert(account, [{ ...session, exercises: [walk, squat, squat] }]);
    return account;
  }

  test('lists each exercise once in history, with the warm-up last', async () => {
    const [workout] = await readHistoryPage(await logWalkThenSquats(), null);
    expect(workout?.exerciseIds).toEqual([SQUAT, 'brisk-walk']);
  });

  test('leaves the warm-up out of the recent exercises', async () => {
    expect(await readRecentExerciseIds(await logWalkThenSquats())).toEqual([SQUAT]);
  });
});

type Reads = (account: NodeAccount, today: string) => Promise<unknown>[];

test.each<[string, number, Reads]>([
  [
    'Progress with history',
    10,
    (account, today) => [
      readOverview(account, today),
      readMonth(account, today, today),
      readMuscleSets(account, today, 7),
      readHistoryPage(account, null),
    ],
  ],
  [
    'a day and the records',
    2,
    (account, today) => [readDay(account, today), readRecordsByExercise(account)],
  ],
  ['then and now', 7, (account) => [readThenAndNow(account, true)]],
  ['the weekly charts', 7, (account, today) => [readTrainingWeeks(account, today)]],
  ['a recap', 3, (account, today) => [readMonthRecap(account, today)]],
  [
    'an exercise’s detail',
    5,
    (account) => [
      readExerciseRecords(account, SQUAT),
      readExerciseTrend(account, SQUAT, 'recent'),
      readExerciseTrend(account, SQUAT, 'all'),
      readPastSetsPage(account, null, SQUAT),
    ],
  ],
  ['a workout’s detail', 9, (account) => [readSessionDetail(account, 1)]],
])('%s takes %d statements at most, with no scan', async (_, budget, reads) => {
  const account = await openLifter();
  await logSquats(account, '60');
  const statements = await account.watch(() => Promise.all(reads(account, account.today())));
  expect(statements.length).toBeLessThanOrEqual(budget);
  expect(await tableScans(account, statements, GROWING)).toEqual([]);
});
