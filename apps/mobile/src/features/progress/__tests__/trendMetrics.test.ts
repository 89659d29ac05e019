import type { LoggingKind } from '@tokkun/contract';
import {
  EMPTY_SET,
  HOUR,
  summarizeExercises,
  toKg,
  type LoggedSet,
  type Unit,
} from '@tokkun/rules';
import range from 'lodash/range';

import { compressGaps } from '../compressGaps';
import { buildSeries } from '../trendMetrics';

/** Each set is a workout of its own. */
function chartsOf(logging: LoggingKind, sets: Partial<LoggedSet>[], unit: Unit = 'kg') {
  const exercise = {
    exerciseId: 'any',
    stat: 'strength',
    logging,
    note: '',
    superset: null,
  } as const;
  const trend = sets.map((set, startedAt) => ({
    ...summarizeExercises([{ ...exercise, sets: [{ ...EMPTY_SET, done: true, ...set }] }])[0]!,
    startedAt,
    day: '2026-03-02',
  }));
  return Object.fromEntries(
    buildSeries(trend, { logging, name: 'Run', equipment: [] }, unit).map(({ tab, points }) => [
      tab,
      points.map(({ text }) => text),
    ]),
  );
}

test('a lift charts weight, estimated max and volume in the user’s unit', () => {
  const sets = [10, 1, 13].map((reps) => ({ weightKg: toKg(135, 'lb'), reps }));
  expect(chartsOf('weight-reps', sets, 'lb')).toEqual({
    Weight: ['135 lb', '135 lb', '135 lb'],
    'Est. 1RM': ['180 lb', '135 lb'],
    Volume: ['1,350 lb', '135 lb', '1,755 lb'],
  });
});

test('the estimate for one rep is the weight itself', () => {
  expect(chartsOf('weight-reps', [{ weightKg: 61.25, reps: 1 }])['Est. 1RM']).toEqual(['61.25 kg']);
});

test('a chart with nothing to draw is left out', () => {
  expect(chartsOf('bodyweight-reps', [{ reps: 12 }])).toEqual({ Reps: ['12 reps'] });
  expect(chartsOf('weight-reps', [{ reps: 12 }])).toEqual({ Reps: ['12 reps'] });
  expect(chartsOf('weight-time', [{ seconds: 90 }])).toEqual({ Time: ['1:30'] });
});

test('help is charted all the way down to none', () => {
  expect(chartsOf('assisted-reps', [{ weightKg: 20, reps: 8 }, { reps: 3 }]).Help).toEqual([
    '20 kg',
    '0 kg',
  ]);
});

test('a run charts pace, distance and time', () => {
  expect(chartsOf('time-distance', [{ distanceMeters: 5000, seconds: 1525 }])).toEqual({
    Pace: ['5:05 /km'],
    Distance: ['5 km'],
    Time: ['25:25'],
  });
});

test('a gap of 25 years takes a fraction of a chart’s width', () => {
  const week = 7 * 24 * HOUR;
  const positions = compressGaps([-1300 * week, ...range(25).map((index) => index * week)]);
  expect(positions[1] / positions.at(-1)).toBeLessThan(0.2);
});
