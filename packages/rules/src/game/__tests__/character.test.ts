import times from 'lodash/times';

import {
  NO_WORK,
  damageOf,
  newCharacter,
  rankAt,
  rankProgress,
  sessionXp,
  statGains,
  statLevel,
  totalWork,
  withWork,
} from '..';

const lifts = (count, reps) => times(count, () => ({ stat: 'strength', reps, seconds: null }));
const holds = (count, seconds) => times(count, () => ({ stat: 'willpower', reps: null, seconds }));
const novice = newCharacter('riftfall', '2026-03-02');

describe('session XP', () => {
  test('totals the sets before rounding down', () => {
    const xp = sessionXp(totalWork([...lifts(3, 8), ...holds(2, 90)]));
    expect(xp).toEqual({ base: 50, sets: 10, reps: 2, minutes: 3, total: 65 });
    expect(damageOf(xp.total)).toBe(32);
  });

  test.each([
    ['no ticked set', [], 0],
    ['the smallest session', lifts(1, 0), 52],
    ['five sets of ten', lifts(5, 10), 65],
    ['a session past the cap', lifts(100, 200), 400],
  ])('for %s', (_, sets, xp) => {
    expect(sessionXp(totalWork(sets)).total).toBe(xp);
  });
});

describe('rank', () => {
  test.each([
    [1_000, 'E', 'D'],
    [3_500, 'D', 'C'],
    [8_000, 'C', 'B'],
    [16_000, 'B', 'A'],
    [30_000, 'A', 'S'],
  ])('%i XP turns %s into %s', (xp, below, reached) => {
    expect([rankAt(xp - 1, 'E'), rankAt(xp, 'E')]).toEqual([below, reached]);
  });

  test('deleting 65 XP from 1,055 leaves 990, rank D and an empty bar', () => {
    const work = totalWork(lifts(5, 10));
    const promoted = withWork({ ...novice, xpTotal: 990 }, NO_WORK, work);
    expect(rankProgress(promoted)).toMatchObject({
      rank: 'D',
      xpTotal: 1_055,
      fraction: 55 / 2_500,
    });
    expect(rankProgress(withWork(promoted, work, NO_WORK))).toEqual({
      rank: 'D',
      xpTotal: 990,
      next: { rank: 'C', xpToGo: 2_510 },
      fraction: 0,
    });
  });

  test('the top rank has a full bar and nothing next', () => {
    expect(rankProgress({ rank: 'S', xpTotal: 31_000 })).toMatchObject({ next: null, fraction: 1 });
  });
});

test('stat points carry over: 15 sets and 15 more give three levels', () => {
  const work = totalWork(lifts(15, 8));
  const once = withWork(novice, NO_WORK, work);
  expect(statLevel(once, 'strength')).toMatchObject({ level: 2, fraction: 0.5 });
  expect(statGains(once, withWork(once, NO_WORK, work))).toEqual([
    { stat: 'strength', levelBefore: 2, level: 4, points: 15, fraction: 0 },
  ]);
});
