import range from 'lodash/range';

import {
  calculateGoalProgress,
  createTrend,
  calculateWeeklyRate,
  describeMeasurementLimits,
  isFastLoss,
  isLargeJump,
  parseMeasurement,
  MEASUREMENT_KINDS,
} from '..';
import { addDays } from '../../calendar';
import { UNITS, toKg } from '../../workout';

const createReadings = (offsets, getValue) =>
  offsets.map((offset) => ({ day: addDays('2026-01-01', offset), value: getValue(offset) }));
const getLastTrend = (readings) => createTrend(readings)(readings.length - 1);
const loseHalfKgWeekly = (offset) => 90 - offset / 14;

describe('a steady loss of 0.5 kg a week', () => {
  const schedules = [
    ['daily', range(90)],
    ['weekly', range(0, 90, 7)],
    ['monthly', range(0, 121, 30)],
    ['in bursts', [0, 1, 2, 20, 21, 22, 23, 41]],
    ['after a gap of two weeks', [...range(30), 44]],
    ['after a gap of six months', [...range(30), 210]],
  ];

  test.each(schedules)('has a trend without lag when measured %s', (_, offsets) => {
    const readings = createReadings(offsets, loseHalfKgWeekly);
    expect(Math.abs(getLastTrend(readings) - readings.at(-1).value)).toBeLessThan(0.05);
  });

  test.each(schedules)('has that rate when measured %s', (_, offsets) => {
    expect(
      calculateWeeklyRate(createReadings(offsets, loseHalfKgWeekly)).changePerWeek,
    ).toBeCloseTo(-0.5);
  });
});

test('the trend of one reading is that reading', () => {
  expect(getLastTrend(createReadings([0], () => 80))).toBe(80);
});

test('one heavy morning moves the trend by under a fifth of its size', () => {
  const readings = createReadings(range(60), (offset) => (offset === 59 ? 82 : 80));
  expect(getLastTrend(readings)).toBeLessThan(80.4);
});

test('the trend does not overshoot a sudden change', () => {
  const readings = createReadings(range(60), (offset) => (offset < 35 ? 84 : 80));
  expect(getLastTrend(readings)).toBe(80);
});

test('there is no weekly rate until the readings span a week', () => {
  expect(calculateWeeklyRate(createReadings(range(7), loseHalfKgWeekly))).toBeNull();
});

test.each([
  [-1.2, 21, true],
  [-1.2, 7, false],
  [-0.5, 21, false],
  [1.2, 21, false],
])('%d kg a week for %d days at 80 kg is a fast loss: %s', (change, dayCount, expected) => {
  const rate = calculateWeeklyRate(
    createReadings(range(dayCount + 1), (offset) => 80 + (change * offset) / 7),
  );
  expect(isFastLoss('weight', 80, rate)).toBe(expected);
});

test.each([
  ['weight', ' 82,4 ', 'kg', 82.4],
  ['weight', '180', 'lb', toKg(180, 'lb')],
  ['waist', '34', 'lb', 86.36],
  ['body-fat', '21', 'lb', 21],
  ['weight', '824', 'kg', null],
  ['weight', '', 'kg', null],
  ['weight', '8e1', 'kg', null],
])('%s typed as "%s" with %s is %s', (kind, text, unit, expected) => {
  expect(parseMeasurement(kind, text, unit)).toBe(expected);
});

test.each(UNITS)('the limits that an error names in %s are accepted', (unit) => {
  for (const kind of MEASUREMENT_KINDS) {
    const limits = describeMeasurementLimits(kind, unit).match(/[\d.]+/g);
    expect(limits.map((text) => parseMeasurement(kind, text, unit))).not.toContain(null);
  }
});

test('only a change of over 10% is a large jump', () => {
  expect([71.9, 72, 88, 88.1].map((value) => isLargeJump(value, 80))).toEqual([
    true,
    false,
    false,
    true,
  ]);
});

test.each([
  ['a loss', 86, 78, 82.4, { passedCount: 3, milestoneCount: 8, nextMilestone: 82 }],
  ['a gain', 60.5, 63.5, 63.1, { passedCount: 3, milestoneCount: 4, nextMilestone: 63.5 }],
  ['a setback', 86, 78, 88.5, { passedCount: 0, fraction: 0, nextMilestone: 88 }],
  ['a passed target', 86, 78, 77, { fraction: 1, nextMilestone: null }],
])('the milestones of %s', (_, startValue, targetValue, trend, expected) => {
  expect(
    calculateGoalProgress({ kind: 'weight', startValue, targetValue }, trend, 'kg'),
  ).toMatchObject(expected);
});

test('milestones are round numbers in pounds', () => {
  const goal = { kind: 'weight', startValue: 86, targetValue: 78 };
  expect(calculateGoalProgress(goal, 84, 'lb').nextMilestone).toBe(toKg(184, 'lb'));
});
