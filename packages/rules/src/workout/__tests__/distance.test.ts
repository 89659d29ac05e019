import { getPaceScale, liveRecords, splitEffort, summarizeDistance } from '..';
import { aSet } from './builders';

const createRun = (distanceMeters, seconds, marks = {}) =>
  aSet({ distanceMeters, seconds, done: true, ...marks });
const summarize = (...sets) => summarizeDistance([{ logging: 'time-distance', sets }]);

test.each([
  [4899, null],
  [4900, 1500],
  [5100, 1500],
  [5101, null],
])('%d m in 1,500 s has the 5 km time %s', (meters, expected) => {
  expect(summarize(createRun(meters, 1500)).raceSeconds['fastest-5k']).toBe(expected);
});

test('a long run has no time for the shorter distances', () => {
  expect(Object.values(summarize(createRun(10_000, 3000)).raceSeconds)).toEqual([
    3000,
    null,
    null,
    null,
  ]);
});

test('intervals are separate efforts', () => {
  expect(summarize(createRun(1000, 300), createRun(1000, 290))).toMatchObject({
    distanceMeters: 2000,
    bestDistanceMeters: 1000,
    raceSeconds: { 'fastest-1k': 290 },
  });
});

test('a warm-up adds to the distance and sets no record', () => {
  expect(summarize(createRun(1000, 300, { warmUp: true }))).toMatchObject({
    distanceMeters: 1000,
    bestDistanceMeters: null,
  });
});

test('a distance without a time has no speed', () => {
  expect(summarize(createRun(5000, 0))).toMatchObject({
    bestDistanceMeters: 5000,
    speed: null,
    raceSeconds: { 'fastest-5k': null },
  });
});

test('work of over two hours splits into sets within the limit', () => {
  expect(splitEffort(createRun(42_200, 15_000)).map(({ seconds }) => seconds)).toEqual([
    7200, 7200, 600,
  ]);
});

test('the sets of a split count as one effort', () => {
  const summary = summarize(...splitEffort(createRun(42_200, 15_000)), createRun(1000, 600));
  expect(summary).toMatchObject({
    bestDistanceMeters: 42_200,
    speed: expect.closeTo(42_200 / 15_000),
  });
});

test.each([
  [1525, ['fastest-5k']],
  [1900, []],
])('5 km in %d s after a best of 1,800 s is marked %j', (seconds, expected) => {
  const records = { 'fastest-5k': 1800, distance: 5000, seconds: 1800 };
  expect([...liveRecords([createRun(5000, seconds)], 'time-distance', records).values()]).toEqual(
    expected,
  );
});

test.each([
  ['Outdoor run', [], 'kg', '5:05 /km'],
  ['Outdoor run', [], 'lb', '8:11 /mi'],
  ['Spin class', ['bike'], 'kg', '11.8 km/h'],
  ['Cycling', [], 'lb', '7.3 mph'],
  ['Rowing machine', ['rower'], 'lb', '2:33 /500 m'],
])('5 km in 25:25 as %s %j with %s reads %s', (name, equipment, unit, expected) => {
  expect(getPaceScale({ name, equipment }, unit).format(5000 / 1525.01)).toBe(expected);
});
