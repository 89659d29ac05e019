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

test('of two aliases at different weights, only one is matched', async () => {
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

test('a free-weight lift keeps an alias that was logged somewhat lighter', async () => {
  expect(await matchNames({ 'Barbell Row': 70, 'Bent Over Row (Barbell)': 55 })).toEqual([
    'barbell-row',
    'barbell-row',
  ]);
});

test.each([
  ['Pause Squat', 0, 'pause-squat'],
  ['Pause Squat', 100, null],
  ['Rear Delt Flies', 8, 'dumbbell-reverse-fly'],
  ['Rear Delt Flies', 45, null],
  ['Rear Delt Flies (Dumbbell)', 45, 'dumbbell-reverse-fly'],
  ['Squat', 0, 'bodyweight-squat'],
  ['Squat', 12, null],
  ['Squat', 80, 'barbell-back-squat'],
  ['Glute Bridge', 70, 'barbell-glute-bridge'],
  ['Standing Calf Raise', 70, 'machine-standing-calf-raise'],
  ['Hip Thrust', 0, null],
  ['Pull Up', 80, 'pull-up'],
])('%s at %d kg is %s', async (name, weightKg, expectedId) => {
  expect(await matchNames({ [name]: weightKg })).toEqual([expectedId]);
});

test('a cardio machine is not matched to a name that is counted in reps', async () => {
  expect(await matchNames({ 'Air Bike': 0 })).toEqual([null]);
});

test('added weight does not separate the aliases of a bodyweight exercise', async () => {
  expect(await matchNames({ 'Triceps Dip': 5, 'Parallel Bar Triceps Dip': 25 })).toEqual([
    'triceps-dip',
    'triceps-dip',
  ]);
});
