import { getInitialBarKg } from '..';

test.each([
  ['barbell', 15],
  ['ez-bar', 10],
  ['machine', 0],
] as const)(
  'with a 15 kg barbell saved, a %s exercise starts with a %d kg bar',
  (item, expectedKg) => {
    expect(getInitialBarKg([item], { unit: 'kg', barKg: 15 })).toBe(expectedKg);
  },
);
