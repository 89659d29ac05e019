import { estimateMax, liveRecords, newRecords, standingRecords, summarizeExercises } from '..';
import { findRecordHolder, toKg, workOf, type PersonalRecord } from '..';
import { aSet, anEntry, lifted } from './builders';

function best(value: number, sessionId = 1): PersonalRecord {
  const source = { sessionId, startedAt: sessionId, day: '2026-03-02' };
  return { exerciseId: 'squat', kind: 'weight', value, ...source };
}
const holderOf = (...weights: number[]) => standingRecords(weights.map(best))[0]?.sessionId;
const summaryOf = (...entry: Parameters<typeof anEntry>) =>
  summarizeExercises([anEntry(...entry)])[0];

test('a first value is a record with nothing before it', () => {
  expect(newRecords([], [best(60)])).toMatchObject([{ value: 60, previous: null }]);
});

test('a tie is no record, and a weight must be 0.05 kg heavier', () => {
  expect(holderOf(60, 60)).toBe(0);
  expect(holderOf(60, toKg(132.3, 'lb'))).toBe(0);
  expect(holderOf(60, 60.05)).toBe(1);
  expect(holderOf(60, 60.04, 60.08)).toBe(2);
  expect(newRecords([best(60)], [best(60, 2)])).toEqual([]);
});

test('no reps, no load, help, warm-ups and unticked sets set no weight record', () => {
  const sets = [
    lifted(100, 0),
    lifted(0, 5),
    lifted(80, 20, { warmUp: true }),
    aSet({ weightKg: 90, reps: 30 }),
  ];
  expect(summaryOf(sets)).toMatchObject({ bestWeightKg: null, bestReps: 5, workingSets: 2 });
  expect(
    summaryOf([lifted(30, 8), lifted(25, 6), lifted(5, 0)], { logging: 'assisted-reps' }),
  ).toMatchObject({ bestWeightKg: null, estimatedMaxKg: null, leastHelpKg: 25, volumeKg: 0 });
});

test('warm-ups count for volume and for the game', () => {
  const sets = [lifted(20, 10, { warmUp: true }), lifted(60, 5)];
  expect(summaryOf(sets)?.volumeKg).toBe(500);
  expect(workOf([anEntry([...sets, aSet({ reps: 9 })])])).toMatchObject({ sets: 2, reps: 15 });
});

test('an exercise done twice in a session has one summary', () => {
  expect(summarizeExercises([anEntry([lifted(60, 5)]), anEntry([lifted(40, 12)])])).toMatchObject([
    { bestWeightKg: 60, bestReps: 12, workingSets: 2 },
  ]);
});

test('the estimated max follows Epley up to 12 reps, and one rep is the weight itself', () => {
  expect([0, 1, 6, 12, 13].map((reps) => estimateMax(100, reps))).toEqual([
    null,
    100,
    120,
    140,
    null,
  ]);
});

test('65 kg three times over a best of 60 is marked once', () => {
  const sets = [lifted(65, 5), lifted(65, 5), lifted(65, 5), lifted(40, 11)];
  expect([...liveRecords(sets, 'weight-reps', { weight: 60, reps: 10 })]).toEqual([
    [sets[0]!.id, 'weight'],
    [sets[3]!.id, 'reps'],
  ]);
});

test('a record belongs to the first entry that reached it in a working set', () => {
  const lighter = anEntry([lifted(60, 5), lifted(65, 1, { warmUp: true })]);
  const holder = anEntry([lifted(65, 5)]);
  expect(findRecordHolder([lighter, holder, anEntry([lifted(65, 5)])], best(65))).toBe(holder);
});
