import { read } from './reading';

const onDates = (...dates: string[]) =>
  `Date;Exercise;kg;Reps\n${dates.map((date) => `${date};Dip;5;8`).join('\n')}`;
const daysOf = async (...args: Parameters<typeof read>) =>
  (await read(...args)).workouts.map(({ day }) => day);

test.each([
  '2024-03-19 18:05:00',
  '2024-03-19T18:05:00.000+09:00',
  '2024/3/19 18:05',
  '19.03.2024 18:05',
  '19/03/24 18:05',
  '3/19/2024 6:05 PM',
  'Tuesday, March 19th, 2024 at 6:05\u202Fpm',
  '19-MAR-24 18:05',
  'mar., 19 de marzo de 2024, 6:05 p. m.',
  '19 März 2024, 18:05',
  '19. Mrz 2024 18:05',
  '19 mars 2024 à 18h05',
  '19 mrt. 2024, 18:05',
  '19 maalis 2024, 18.05',
  '19 марта 2024 г., 18:05',
  '19 3月 2024, 18:05',
  '2024年3月19日 下午6:05',
  '2024. 3. 19. 오후 6:05',
  '19 thg 3 2024, 18:05',
  '45370.7534722222',
  '45370 18:05:00',
])('%s is the evening of 19 March 2024', async (date) => {
  expect((await read(onDates(date))).workouts).toMatchObject([
    { day: '2024-03-19', startTime: '18:05:00', startedAt: new Date(2024, 2, 19, 18, 5).getTime() },
  ]);
});

test.each(['2024-03-19T23:30:00Z', '2024-03-19 23:30:00 +0000', '2024-03-19 11:30:00 PM +0000'])(
  '%s is an instant in UTC',
  async (date) => {
    const [workout] = (await read(onDates(date))).workouts;
    expect(workout!.startedAt).toBe(Date.UTC(2024, 2, 19, 23, 30));
  },
);

test('the other months of a file settle a name that two languages share', async () => {
  expect(await daysOf(onDates('1 paź 2024', '1 lis 2024'))).toEqual(['2024-10-01', '2024-11-01']);
  expect(await daysOf(onDates('1 ruj 2024', '1 lis 2024'))).toEqual(['2024-09-01', '2024-10-01']);
});

test('one date that reads a single way settles the order of day and month', async () => {
  expect(await daysOf(onDates('3/4/2024', '3/19/2024'))).toEqual(['2024-03-04', '2024-03-19']);
  expect(await daysOf(onDates('3/4/2024', '19/4/2024'))).toEqual(['2024-04-03', '2024-04-19']);
});

test('otherwise the order is asked for, never guessed', async () => {
  const text = onDates('5/5/2024', '3/4/2024');
  await expect(read(text)).rejects.toThrow(
    'The date “3/4/2024” on line 3 could be 2024-04-03 or 2024-03-04.',
  );
  expect(await daysOf(text, { dateOrder: 'month-first' })).toEqual(['2024-03-04', '2024-05-05']);
});

const withSet = (cells: string, firstWeight = '5') =>
  read(
    `Date;Exercise;Weight (kg);Reps;Time;Distance (m)\n2024-03-19;Dip;${firstWeight};8;;\n2024-03-19;Dip;${cells}`,
  );

test.each([
  ['62,5;8.0;;', { weightKg: 62.5, reps: 8 }],
  ['6.25E+01;８;;', { weightKg: 62.5, reps: 8 }],
  ['100 lbs;200;;', { weightKg: 45.359237, reps: 200 }],
  ['1,102.3 lb;1;;', { weightKg: expect.closeTo(499.99, 2) }],
  [';;;5000', { seconds: null, distanceMeters: 5000 }],
  ['32;;;40', { weightKg: 32, distanceMeters: 40 }],
  [';;1:30;', { seconds: 90 }],
  [';;12:01:30 AM;', { seconds: 90 }],
  [';;1 min 30 s;', { seconds: 90 }],
  [';;2:00:00;21 097,5', { seconds: 7200, distanceMeters: 21_097.5 }],
])('%s is a set', async (cells, values) => {
  expect((await withSet(cells)).workouts[0]!.entries[0]!.sets[1]).toMatchObject(values);
});

test.each([
  ['500.1;8;;', '“500.1” is not a weight from 0 to 500 kg'],
  ['-20;8;;', '“-20” is not a weight from 0 to 500 kg'],
  ['#VALUE!;8;;', '“#VALUE!” is not a weight from 0 to 500 kg'],
  ['9 stone;8;;', '“stone” is not a weight unit that Tokkun knows'],
  ['5;201;;', '“201” is not a whole number of reps from 0 to 200'],
  ['5;8.5;;', '“8.5” is not a whole number of reps from 0 to 200'],
  [';8;7201;', '“7201” is not a time from 0 to 2 hours'],
  [';;86401;', '“86401” is not a time from 0 to 24 hours'],
  ['5;0;0;', 'No reps, time or distance'],
  ['5;8;;;9', 'More cells than the header has columns'],
  [';;600;1,200', '“1,200” could be 1.2 or 1200; write one of those'],
])('%s is skipped with its line, date, exercise and reason', async (cells, reason) => {
  expect((await withSet(cells)).skipped).toEqual([
    { line: 3, day: '2024-03-19', subject: 'Dip', reason },
  ]);
});

test.each([
  ['7,5', 1.2],
  ['7.5', 1200],
])('beside %s, 1,200 is %d', async (otherNumber, distanceMeters) => {
  const { workouts } = await withSet(';;600;1,200', otherNumber);
  expect(workouts[0]!.entries[0]!.sets[1]).toMatchObject({ distanceMeters });
});
