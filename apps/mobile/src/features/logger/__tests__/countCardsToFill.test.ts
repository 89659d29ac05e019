import { countCardsToFill } from '../countCardsToFill';

test.each([
  { setCounts: [], expected: 1 },
  { setCounts: [3, 3], expected: 2 },
  { setCounts: [5, 5, 5, 5], expected: 2 },
  { setCounts: [1, 1, 1, 1, 3, 3], expected: 4 },
])('$expected cards with $setCounts sets fill 844 points', ({ setCounts, expected }) => {
  const exercises = setCounts.map((length) => ({ sets: Array.from({ length }) }));
  expect(countCardsToFill(844, exercises)).toBe(expected);
});
