import { fixture, read } from './reading';

const TEXT = fixture('jefit');

async function readEntry(name: string, text = TEXT) {
  const { workouts } = await read(text);
  return workouts.flatMap(({ entries }) => entries).find(({ exercise }) => exercise.name === name);
}

test('each session that has logs is a workout, named after its routine day', async () => {
  expect((await read(TEXT)).workouts.slice(0, 2)).toMatchObject([
    { name: 'Squat day', day: '2025-02-04', startedAt: 1738666800_000, endedAt: 1738669200_000 },
    { name: 'Workout', day: '2025-02-06' },
  ]);
});

test('a log without a session is a workout on its date', async () => {
  expect((await read(TEXT)).workouts[2]).toMatchObject({ day: '2025-02-09', endedAt: null });
});

test('sets that are in both tables count once, and keep their warm-up mark', async () => {
  expect((await readEntry('Barbell Squat'))?.sets).toMatchObject([
    { weightKg: 40, reps: 10, warmUp: true },
    { weightKg: 72.5, reps: 6, warmUp: false },
  ]);
});

test('a note joins its exercise on its day', async () => {
  expect((await readEntry('Barbell Squat'))?.note).toBe('Low bar, wide');
});

test.each([
  ['Running', [{ reps: null, seconds: 1080, distanceMeters: 3200 }]],
  ['Plank', [{ seconds: 35 }, { seconds: 30 }]],
  ['Pull-Up', [4, 4, 3, 3, 2].map((reps) => ({ reps, seconds: null }))],
])('the five-pair log of %s is read as %j', async (name, expectedSets) => {
  expect((await readEntry(name))?.sets).toMatchObject(expectedSets);
});

test('the settings give the unit', async () => {
  const entry = await readEntry('Barbell Squat', TEXT.replace('" kg"', '" lbs"'));
  expect(entry?.sets[0]?.weightKg).toBeCloseTo(18.144, 3);
});

test('an empty set is skipped without the rest of its log', async () => {
  expect((await read(TEXT)).skipped).toMatchObject([{ day: '2025-02-09', subject: 'Sandbag Hug' }]);
  expect((await readEntry('Sandbag Hug'))?.sets).toHaveLength(1);
});

test('the profile gives measurements, and those that Tokkun lacks are listed', async () => {
  expect(await read(TEXT)).toMatchObject({
    measurements: [
      { kind: 'weight', day: '2025-02-04', value: 66.5 },
      { kind: 'waist', day: '2025-02-04', value: 74 },
    ],
    unusedColumns: ['neck (PROFILE)'],
  });
});

test('personal details are not read', async () => {
  expect(JSON.stringify(await read(TEXT))).not.toMatch(/Robin|1991/);
});
