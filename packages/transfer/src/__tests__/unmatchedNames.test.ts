import { exercises } from '@tokkun/content';

import { inferTraits, suggestExercises } from '..';

function suggestIds(name: string, medianWeightKg: number): string[] {
  const { muscles } = inferTraits(exercises, name);
  const usage = { workingSetCount: 3, medianWeightKg, isTimed: false };
  const query = { name, muscles, logging: 'weight-reps' as const };
  return suggestExercises(exercises, query, usage).map(({ id }) => id);
}

describe('suggestExercises', () => {
  test('offers the exercises with the same muscle and implement', () => {
    expect(suggestIds('Triceps Extension (Cable)', 30).sort()).toEqual([
      'cable-overhead-triceps-extension',
      'rope-pushdown',
      'triceps-pushdown',
    ]);
  });

  test('leaves out an exercise that the weights rule out', () => {
    const ids = suggestIds('Rear Delt Flies', 45);
    expect(ids).toEqual(expect.arrayContaining(['machine-reverse-fly', 'cable-reverse-fly']));
    expect(ids).not.toContain('dumbbell-reverse-fly');
  });

  test('reads a translated name', () => {
    expect(suggestIds('Curl femoral', 40).slice(0, 2).sort()).toEqual([
      'lying-leg-curl',
      'seated-leg-curl',
    ]);
  });

  test.each(['Thing by the window', '(-)'])('offers nothing for %s', (name) => {
    expect(suggestIds(name, 20)).toEqual([]);
  });
});

describe('inferTraits', () => {
  test.each([
    ['Incline Bench Press (Smith Machine)', 'chest', ['machine']],
    ['Standing Leg Curls', 'hamstrings', ['machine']],
    ['Spider Curl (EZ Bar)', 'biceps', ['ez-bar']],
    ['Glute Kickback (Machine)', 'glutes', ['machine']],
    ['DB Kickbacks', 'triceps', ['dumbbell']],
    ['Einarmiges Rudern (Kabel)', 'upper-back', ['cable']],
    ['Flutter Kicks', 'abs', []],
  ])('%s trains %s', (name, expectedMuscle, expectedEquipment) => {
    const { muscles, equipment } = inferTraits(exercises, name);
    expect([muscles[0], equipment]).toEqual([expectedMuscle, expectedEquipment]);
  });

  test.each([
    ['Red one', ['Legs'], ['quads']],
    ['Red one', ['Espalda'], ['upper-back']],
    ['Red one', ['Quadriceps', 'Gluteals'], ['quads', 'glutes']],
    ['Red pulldown', ['Back'], ['lats']],
    ['Red press', ['Shoulders'], ['shoulders']],
    ['Red curl', ['Monday'], ['biceps']],
    ['Red one', [], []],
  ])('%s in the categories %j trains %j', (name, categories, expectedMuscles) => {
    expect(inferTraits(exercises, name, categories).muscles).toEqual(expectedMuscles);
  });

  test('recognises a stretch', () => {
    expect(inferTraits(exercises, 'Doorway Hamstring Stretch').category).toBe('stretch');
  });
});
