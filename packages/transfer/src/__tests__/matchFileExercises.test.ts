import { exercises } from '@tokkun/content';

import { createFileMatcher } from '..';
import { read } from './reading';

/** The library id that each name gets in a file with three sets of it at the given weight. */
async function matchNames(weightKgByName: Record<string, number>): Promise<(string | null)[]> {
  const rows = Object.entries(weightKgByName).map(([name, weightKg]) =>
    `2024-01-15,${name},${weightKg},10\n`.repeat(3),
  );
  const { workouts } = await read(`Date,Exercise,Weight (kg),Reps\n${rows.join('')}`);
  const match = createFileMatcher(exercises, workouts);
  const entries = workouts.flatMap((workout) => workout.entries);
  return entries.map(({ exercise }) => match(exercise)?.id ?? null);
}

test('two aliases at similar weights are one exercise', async () => {
  expect(await matchNames({ 'Chest Fly': 40, 'Pec Deck (Machine)': 42.5 })).toEqual([
    'machine-chest-fly',
    'machine-chest-fly',
  ]);
});

test('of two aliases at different weights, only the first used is matched', async () => {
  expect(await matchNames({ 'Chest Fly': 30, 'Pec Deck (Machine)': 65 })).toEqual([
    'machine-chest-fly',
    null,
  ]);
});

test('the name of an exercise takes precedence over an alias that was used first', async () => {
  expect(await matchNames({ 'Bicep Curl (Machine)': 20, 'Preacher Curl (Machine)': 35 })).toEqual([
    null,
    'machine-preacher-curl',
  ]);
});

test('added weight does not separate the aliases of a bodyweight exercise', async () => {
  expect(await matchNames({ 'Triceps Dip': 5, 'Parallel Bar Triceps Dip': 25 })).toEqual([
    'triceps-dip',
    'triceps-dip',
  ]);
});
