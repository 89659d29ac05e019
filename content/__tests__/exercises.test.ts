import { EQUIPMENT, MUSCLES, PATTERNS, PATTERN_GROUPS } from '@tokkun/contract';
import countBy from 'lodash/countBy';
import difference from 'lodash/difference';

import { exercises } from '../exercises';

const withoutEquipment = exercises.filter(({ equipment }) => equipment.length === 0);
const gentle = exercises.filter(
  ({ difficulty, highImpact, role }) =>
    difficulty === 'beginner' && !highImpact && role !== 'speciality',
);
const gentleAtHome = gentle.filter((exercise) => withoutEquipment.includes(exercise));

test('holds 337 exercises, over a third of them needing no equipment', () => {
  expect(exercises).toHaveLength(337);
  expect(countBy(exercises, 'category')).toEqual({ strength: 237, cardio: 42, stretch: 58 });
  expect(withoutEquipment.length).toBeGreaterThanOrEqual(115);
});

test('uses every pattern and every piece of equipment', () => {
  expect(new Set(exercises.map(({ pattern }) => pattern))).toEqual(new Set(PATTERNS));
  expect(new Set(exercises.flatMap(({ equipment }) => equipment))).toEqual(new Set(EQUIPMENT));
});

test('progressing without equipment never calls for any', () => {
  const links = withoutEquipment.flatMap(({ easier, harder }) => [easier, harder]);
  expect(difference(links, [null, ...withoutEquipment.map(({ id }) => id)])).toEqual([]);
});

describe('a beginner with no equipment', () => {
  test.each(['squat', 'lunge', 'hinge', 'bridge', 'horizontal-push', 'horizontal-pull'])(
    'has a choice of %s exercises counted in reps',
    (pattern) => {
      const counted = gentleAtHome.filter(({ logging }) => logging === 'bodyweight-reps');
      expect(countBy(counted, 'pattern')[pattern]).toBeGreaterThanOrEqual(2);
    },
  );

  test.each([...PATTERN_GROUPS.core, ...PATTERN_GROUPS.cardio])('has a choice of %s', (pattern) => {
    expect(countBy(gentleAtHome, 'pattern')[pattern]).toBeGreaterThanOrEqual(2);
  });

  test('can stretch every muscle', () => {
    const stretches = gentleAtHome.filter(({ pattern }) => pattern === 'static-stretch');
    expect(new Set(stretches.map(({ muscles }) => muscles[0]))).toEqual(new Set(MUSCLES));
  });
});

test.each(['dumbbell', 'band', 'kettlebell', 'barbell', 'cable'])(
  'a %s alone gives a beginner the main lifts',
  (item) => {
    const lifts = gentle.filter(({ equipment }) => equipment.join() === item);
    expect(lifts.map(({ pattern }) => pattern)).toEqual(
      expect.arrayContaining([
        'squat',
        'hinge',
        'horizontal-push',
        'vertical-push',
        'horizontal-pull',
      ]),
    );
  },
);

test.each([
  ['Squat (Barbell)', 'barbell-back-squat'],
  ['Barbell Squat', 'barbell-back-squat'],
  ['Bench Press (Barbell)', 'barbell-bench-press'],
  ['Flat Barbell Bench Press', 'barbell-bench-press'],
  ['Bench Press (Dumbbell)', 'dumbbell-bench-press'],
  ['Pull Up (Weighted)', 'pull-up'],
  ['Lat Pulldown (Cable)', 'lat-pulldown'],
  ['Lat Pulldown (Machine)', 'machine-lat-pulldown'],
  ['Standing Calf Raise (Smith Machine)', 'smith-machine-calf-raise'],
  ["Knee Raise (Captain's Chair)", 'captains-chair-knee-raise'],
  ['Triceps Pushdown (Cable - Straight Bar)', 'triceps-pushdown'],
  ['RDL', 'romanian-deadlift'],
  ['OHP', 'barbell-overhead-press'],
])('knows "%s" as %s', (spelling, id) => {
  expect(exercises.filter(({ aliases }) => aliases.includes(spelling))).toMatchObject([{ id }]);
});
