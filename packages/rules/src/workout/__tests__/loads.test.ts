import fc from 'fast-check';
import sum from 'lodash/sum';

import { fromKg, nextLoadKg, platesFor, shareOfLoadKg, toKg, warmUpSets } from '..';
import { loadingOf } from './builders';

test.each([
  ['barbell', 'kg', 60, 62.5],
  ['barbell', 'kg', 200, 205],
  ['barbell', 'lb', 120, 125],
  ['barbell', 'lb', 121.25, 125],
  ['dumbbell', 'kg', 6, 7],
  ['dumbbell', 'kg', 7.5, 10],
  ['dumbbell', 'kg', 12, 14],
  ['dumbbell', 'kg', 12.5, 15],
  ['dumbbell', 'lb', 50, 55],
  ['kettlebell', 'kg', 16, 18],
] as const)('with a %s in %s, %d is followed by %d', (equipment, unit, from, to) => {
  expect(fromKg(nextLoadKg(toKg(from, unit), loadingOf(equipment, unit)), unit)).toBe(to);
});

test('the next barbell weight is 2–10% more, and the plates make it up exactly', () => {
  const unit = fc.constantFrom('kg' as const, 'lb' as const);
  fc.assert(
    fc.property(fc.double({ min: 35, max: 400, noNaN: true }), unit, (kg, unit) => {
      const loading = loadingOf('barbell', unit);
      const next = nextLoadKg(kg, loading);
      expect(next / kg).toBeGreaterThan(1.0199);
      expect(next / kg).toBeLessThanOrEqual(1.1);
      const { perSide, shortKg } = platesFor(next, loading.barKg, unit);
      expect(shortKg).toBe(0);
      expect(loading.barKg + toKg(2 * sum(perSide), unit)).toBeCloseTo(next);
    }),
    { seed: 1 },
  );
});

test.each([
  [17.5, 15],
  [18, 16],
])('easing a %d kg dumbbell gives %d kg from the same rack', (weightKg, expected) => {
  expect(shareOfLoadKg(weightKg, 0.9, loadingOf('dumbbell'))).toBe(expected);
});

test('plates for one side', () => {
  expect(platesFor(102.5, 20, 'kg')).toEqual({ perSide: [25, 15, 1.25], shortKg: 0 });
  expect(platesFor(toKg(225, 'lb'), toKg(45, 'lb'), 'lb').perSide).toEqual([45, 45]);
  expect(platesFor(61, 20, 'kg')).toEqual({ perSide: [20], shortKg: 1 });
  expect(platesFor(15, 20, 'kg')).toEqual({ perSide: [], shortKg: -5 });
});

test('warm-ups climb from the empty bar, and a light weight gets few or none', () => {
  const ramp = (kg: number, ...loading: Parameters<typeof loadingOf>) =>
    warmUpSets(kg, loadingOf(...loading)).map((set) => fromKg(set.weightKg!, loading[1] ?? 'kg'));
  expect(ramp(100, 'barbell')).toEqual([20, 40, 60, 80]);
  expect(ramp(toKg(225, 'lb'), 'barbell', 'lb')).toEqual([45, 90, 135, 180]);
  expect(ramp(60, 'barbell')).toEqual([20, 35, 47.5]);
  expect(ramp(30, 'barbell')).toEqual([20, 25]);
  expect(ramp(20, 'barbell')).toEqual([]);
  expect(ramp(20, 'dumbbell')).toEqual([8, 12, 16]);
});
