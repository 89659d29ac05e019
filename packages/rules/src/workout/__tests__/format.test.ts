import { formatClock, formatDuration, formatSet, formatTarget, formatVolume } from '..';
import { aSet } from './builders';

test.each([
  [{ weightKg: 60, reps: 12 }, 'weight-reps', 'kg', '60 kg × 12'],
  [{ weightKg: 60, reps: 12 }, 'weight-reps', 'lb', '132.3 lb × 12'],
  [{ reps: 1 }, 'bodyweight-reps', 'kg', '1 rep'],
  [{ weightKg: 0, reps: 0 }, 'weight-reps', 'kg', '0 reps'],
  [{ weightKg: 10, reps: 8 }, 'bodyweight-reps', 'kg', '+10 kg × 8'],
  [{ weightKg: 25, reps: 8 }, 'assisted-reps', 'kg', '−25 kg × 8'],
  [{ seconds: 90 }, 'time', 'kg', '1:30'],
  [{ weightKg: 24, seconds: 45 }, 'weight-time', 'kg', '24 kg × 45 s'],
  [{ seconds: 1200, distanceMeters: 5000 }, 'time-distance', 'lb', '20 min · 3.11 mi'],
] as const)('%j logged as %s in %s reads %s', (values, logging, unit, text) => {
  expect(formatSet(aSet(values), logging, unit)).toBe(text);
});

test('times', () => {
  expect([5, 760, 3723].map(formatClock)).toEqual(['0:05', '12:40', '1:02:03']);
  expect([45, 2640, 3590, 3900].map(formatDuration)).toEqual([
    '45 s',
    '44 min',
    '1 h',
    '1 h 5 min',
  ]);
});

test('volume and targets', () => {
  const target = {
    part: 'main',
    sets: 3,
    targetReps: 8,
    maxReps: 12,
    targetSeconds: null,
  } as const;
  expect(formatVolume(12_480.4, 'kg')).toBe('12,480 kg');
  expect(formatTarget(target)).toBe('3 × 8–12');
  expect(formatTarget({ ...target, targetReps: null, targetSeconds: 30 })).toBe('3 × 30 s');
});
