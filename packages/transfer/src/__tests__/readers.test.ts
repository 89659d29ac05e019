import { groupEfforts } from '@tokkun/rules';

import { csvHeader } from '..';
import { fixture, read } from './reading';

describe('Fitbod', () => {
  test('warm-ups and timed sets are kept', async () => {
    const [lifting] = (await read(fixture('fitbod'))).workouts;
    expect(lifting?.entries).toMatchObject([
      { note: 'Belt on', sets: [{ warmUp: true }, { warmUp: false }] },
      { sets: [{ weightKg: 14 }, { weightKg: 14 }] },
      { sets: [{ seconds: 40, reps: null }] },
    ]);
  });

  test('a ride of over two hours is split into sets that make one effort', async () => {
    const { sets } = (await read(fixture('fitbod'))).workouts[2]!.entries[0]!;
    expect(sets).toMatchObject([{ seconds: 7200 }, { seconds: 1800 }]);
    expect(groupEfforts(sets)).toMatchObject([{ seconds: 9000, distanceMeters: 50_000 }]);
  });

  test('unused columns are listed only if they hold data', async () => {
    expect((await read(fixture('fitbod'))).unusedColumns).toEqual(['Incline', 'multiplier']);
  });
});

describe('FitNotes with named workouts', () => {
  const readFile = () => read(fixture('fitnotes-workouts'), { unit: 'kg' });

  test('the equipment tells two exercises of one name apart', async () => {
    const { workouts } = await readFile();
    expect(workouts.flatMap(({ entries }) => entries.map(({ exercise }) => exercise.name))).toEqual(
      ['Bench Press (Dumbbell)', 'Bench Press (Barbell)', 'Pendulum Thing', 'Plank'],
    );
  });

  test('warm-ups, failed sets and notes are kept', async () => {
    expect((await readFile()).workouts[0]?.entries).toMatchObject([
      { note: 'Elbows in', sets: [{ warmUp: true }, { weightKg: 17.5, effort: 8 }] },
      { sets: [{ tag: 'failure' }] },
    ]);
  });

  test('a workout’s body weight is one measurement', async () => {
    expect((await readFile()).measurements).toEqual([
      { kind: 'weight', day: '2025-04-08', value: 64.3 },
    ]);
  });
});

test('a table with no app’s signature names no app', async () => {
  expect(
    await read('Date,Exercise,Weight (kg),Reps,Tempo\n2024-01-15,Dip,5,8,3-1-1'),
  ).toMatchObject({
    source: 'spreadsheet',
    unusedColumns: ['Tempo'],
  });
});

test.each([
  ['46428', '07:05:09'],
  ['46428', '0.295243056'],
  ['2027-02-10 00:00:00', '7:05:09 AM'],
])('Tokkun’s date %s and start %s are one time', async (date, start) => {
  const { workouts } = await read(`${csvHeader()}1,${date},${start},A,Dip,1,working,5,,8`);
  expect(workouts).toMatchObject([{ day: '2027-02-10', startTime: '07:05:09' }]);
});

describe('measurement files', () => {
  const HEVY =
    'date,weight_lbs,fat_percent,neck_in,left_bicep_in,right_bicep_in,abdomen_in,waist_in';

  test('Hevy’s columns each have a unit, and two arms are averaged', async () => {
    expect(await read(`${HEVY}\n"3 Mar 2025, 00:00",150,22.5,14,12,13,,30`)).toMatchObject({
      source: 'hevy',
      measurements: [
        { kind: 'weight', day: '2025-03-03', value: expect.closeTo(68.039, 3) },
        { kind: 'body-fat', value: 22.5 },
        { kind: 'arm', value: expect.closeTo(31.75) },
        { kind: 'waist', value: 76.2 },
      ],
      unusedColumns: ['neck_in'],
    });
  });

  test('an impossible value skips only itself', async () => {
    expect(await read(`${HEVY}\n"3 Mar 2025, 00:00",150,225,,,,,`)).toMatchObject({
      measurements: [{ kind: 'weight' }],
      skipped: [{ subject: 'fat_percent', reason: '“225” is not from 2% to 75%' }],
    });
  });

  test.each([
    [
      'fitnotes',
      'Date,Time,Measurement,Value,Unit\n2025-03-03,06:40:00,Bodyweight,80.4,kgs\n2025-03-03,06:41:00,Neck,38,cm',
    ],
    [
      'strong',
      'Date,Measurement Type,Value,Unit,Source\n2025-03-03 06:40:00,Weight,80.4,kg,\n2025-03-03 06:41:00,Neck,38,cm,',
    ],
  ])('%s has a row for each value', async (source, text) => {
    expect(await read(text)).toMatchObject({
      source,
      measurements: [{ kind: 'weight', day: '2025-03-03', value: 80.4 }],
      skipped: [{ subject: 'Neck', reason: 'Tokkun does not track this measurement' }],
    });
  });
});
