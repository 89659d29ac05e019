import { EMPTY_SET, appendSet } from '..';

test('a set added after a drop set repeats the last working set, with no tag', () => {
  const sets = [
    { ...EMPTY_SET, id: 1, weightKg: 100, reps: 8, tag: 'failure' },
    { ...EMPTY_SET, id: 2, weightKg: 60, reps: 6, tag: 'drop' },
  ];
  const [exercise] = appendSet([{ id: 1, logging: 'weight-reps', sets }], 1, 3);
  expect(exercise.sets[2]).toMatchObject({ id: 3, weightKg: 100, reps: 8, tag: null });
});
