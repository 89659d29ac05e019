import range from 'lodash/range';

import { RANK_XP } from '../balance';
import { getLevel, getLevelProgress } from '../levels';
import { sessionXp } from '../work';

const SMALLEST_SESSION_XP = sessionXp({ sets: 1, reps: 1, seconds: 0 }).total;

test('a new hero is at level 1', () => {
  expect(getLevelProgress(0)).toEqual({ level: 1, xpToGo: 50, fraction: 0 });
});

test('the smallest first workout gains a level', () => {
  expect(getLevel(SMALLEST_SESSION_XP)).toBe(2);
});

test('any six workouts gain a level, also far past rank S', () => {
  const stalledTotals = range(3 * RANK_XP.S).filter(
    (xp) => getLevel(xp + 6 * SMALLEST_SESSION_XP) === getLevel(xp),
  );
  expect(stalledTotals).toEqual([]);
});

test.each([
  [749, { level: 5, xpToGo: 1, fraction: 0.996 }],
  [750, { level: 6, xpToGo: 300, fraction: 0 }],
  [1200, { level: 7, xpToGo: 150, fraction: 0.5 }],
  [RANK_XP.S, { level: 103, xpToGo: 150, fraction: 0.5 }],
])('%i XP is %j', (xpTotal, expected) => {
  expect(getLevelProgress(xpTotal)).toEqual(expected);
});
