import { themes } from '@tokkun/content';
import { STATS } from '@tokkun/contract';

import { findNextTechnique, listNewTechniques, listTechniques, selectAttack } from '../techniques';

const [world] = themes;
const createGain = (stat, levelBefore, level = levelBefore, points = 3) => ({
  stat,
  levelBefore,
  level,
  points,
  fraction: 0,
});

test.each(themes)('$name has 15 techniques with different names', (theme) => {
  const names = STATS.flatMap((stat) => listTechniques(theme, stat)).map(({ name }) => name);
  expect(new Set(names).size).toBe(15);
});

test.each([
  [4, 5],
  [5, 60],
  [220, undefined],
])('at strength %i the next technique needs %s', (level, expected) => {
  expect(findNextTechnique(world, createGain('strength', level))?.requiredLevel).toBe(expected);
});

test('a technique is new only in the gain that crosses its milestone', () => {
  const gains = [createGain('strength', 4, 6), createGain('vitality', 5, 6)];
  expect(listNewTechniques(world, gains)).toMatchObject([{ stat: 'strength', tier: 1 }]);
});

describe('the attack', () => {
  test('is the basic technique until a trained stat has one', () => {
    expect(selectAttack(world, [createGain('strength', 1, 2)], 0)).toEqual({
      ...world.basicTechnique,
      stat: null,
      tier: 0,
    });
  });

  test('is the technique that the session unlocked', () => {
    const gains = [createGain('strength', 70), createGain('agility', 2, 3)];
    expect(selectAttack(world, gains, 0)).toMatchObject({ stat: 'agility', tier: 1 });
  });

  test('cycles through the best technique of each trained stat', () => {
    const gains = [createGain('strength', 70), createGain('agility', 1), createGain('vitality', 6)];
    expect([0, 1, 2].map((turn) => selectAttack(world, gains, turn))).toMatchObject([
      { stat: 'strength', tier: 2 },
      { stat: 'vitality', tier: 1 },
      { stat: 'strength', tier: 2 },
    ]);
  });

  test('ignores a stat that only got a bonus', () => {
    expect(selectAttack(world, [createGain('strength', 6, 7, 0)], 0).stat).toBeNull();
  });

  test('has a name in a world that was stored without techniques', () => {
    const retiredWorld = { ...world, basicTechnique: undefined, techniques: undefined };
    expect(selectAttack(retiredWorld, [createGain('strength', 70)], 0).name).toBe('Strike');
  });
});
