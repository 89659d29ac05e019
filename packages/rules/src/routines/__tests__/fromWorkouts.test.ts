import { compareWithRoutine, inferItems } from '..';
import { exerciseOf } from '../../plan/__tests__/plans';
import { BENCH, ROW, SQUAT, buildEntry, buildItem, buildSets, buildWorkout } from './builders';

const inferFrom = (...entries: object[]) => inferItems(buildWorkout(0, '', entries), exerciseOf);

describe('inferItems', () => {
  test.each([
    ['straight sets', buildSets(100, 5, 5, 5, 5, 5), [5, 5, 5]],
    ['falling reps', buildSets(60, 10, 9, 8), [3, 8, 10]],
    ['one failed set', buildSets(100, 5, 5, 5, 5, 2), [5, 5, 5]],
    ['a ramp', [...buildSets(60, 10), ...buildSets(80, 8), ...buildSets(100, 6, 6)], [4, 6, 6]],
    [
      'a warm-up and a drop set',
      [
        { weightKg: 40, reps: 15, warmUp: true },
        ...buildSets(100, 8, 8),
        { weightKg: 80, reps: 20, tag: 'drop' },
      ],
      [2, 8, 8],
    ],
  ])('reads the sets and reps of %s', (_, sets, [setCount, targetReps, maxReps]) => {
    expect(inferFrom(buildEntry(SQUAT, sets))).toMatchObject([
      { sets: setCount, targetReps, maxReps },
    ]);
  });

  test.each([
    [5000, 1800, { targetMeters: 5000, targetSeconds: null }],
    [4828, 1675, { targetMeters: 4828, targetSeconds: null }],
    [3270, 1200, { targetMeters: null, targetSeconds: 1200 }],
  ])('reads a run of %i m in %i s as %j', (distanceMeters, seconds, expected) => {
    expect(inferFrom(buildEntry('outdoor-run', [{ distanceMeters, seconds }]))).toMatchObject([
      expected,
    ]);
  });

  test('merges an exercise that was logged twice', () => {
    expect(inferFrom(buildEntry(SQUAT), buildEntry(BENCH), buildEntry(SQUAT))).toMatchObject([
      { exerciseId: SQUAT, sets: 6 },
      { exerciseId: BENCH, sets: 3 },
    ]);
  });

  test('gives a time to a hold that was imported as reps', () => {
    const entry = buildEntry('plank', [{ reps: 1 }], { logging: 'bodyweight-reps' });
    expect(inferFrom(entry)).toMatchObject([{ targetReps: null, targetSeconds: 20 }]);
  });
});

describe('compareWithRoutine', () => {
  const [squat, bench] = [buildItem(SQUAT, { note: 'Paused' }), buildItem(BENCH)];
  const compare = (...performed: object[]) => compareWithRoutine([squat, bench], performed);

  test('finds no change in another rest or note', () => {
    expect(compare(buildItem(SQUAT, { restSeconds: 30 }), bench)).toEqual({
      changes: [],
      items: [squat, bench],
    });
  });

  test.each([
    [{ kind: 'added', exerciseId: ROW }, [squat, buildItem(ROW), bench]],
    [{ kind: 'removed', exerciseId: SQUAT }, [bench]],
    [{ kind: 'swapped', exerciseId: BENCH, replacementId: ROW }, [squat, buildItem(ROW)]],
    [{ kind: 'sets', exerciseId: BENCH, from: 3, to: 4 }, [squat, { ...bench, sets: 4 }]],
    [{ kind: 'order' }, [bench, squat]],
    [{ kind: 'supersets' }, [squat, bench].map((item) => ({ ...item, superset: 1 }))],
  ])('finds only %j', (expected, performed) => {
    expect(compare(...performed).changes).toEqual([expected]);
  });

  test('fixes a changed set count, and lets a swapped lift keep growing', () => {
    const { items } = compare({ ...squat, sets: 2 }, buildItem(ROW));
    expect(items.map(({ hasFixedSets }) => hasFixedSets)).toEqual([true, false]);
  });
});
