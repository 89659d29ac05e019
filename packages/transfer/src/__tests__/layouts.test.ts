import { exercises } from '@tokkun/content';
import Papa from 'papaparse';

import { checkFileSize, createMatcher, openFile, summarize } from '..';
import { fixture, read, RIGHT_RESULTS } from './reading';

const match = createMatcher(exercises);
const KG = { unit: 'kg' } as const;

const rowsOf = (text: string) => Papa.parse<string[]>(text.trim()).data;
const resave = (
  text: string,
  change: (cells: string[], row: number) => string[],
  delimiter = ',',
) => Papa.unparse(rowsOf(text).map(change), { delimiter });

const SAVED_AGAIN: Record<string, (text: string) => string> = {
  'a byte-order mark': (text) => `\uFEFF${text}`,
  'Windows line ends': (text) => text.replace(/\n/g, '\r\n'),
  commas: (text) => resave(text, (cells) => cells),
  semicolons: (text) => resave(text, (cells) => cells, ';'),
  tabs: (text) => resave(text, (cells) => cells, '\t'),
  'a space after each comma': (text) =>
    Papa.unparse(rowsOf(text), { delimiter: ', ', quotes: true }),
  'a space after some commas': (text) =>
    resave(text, (cells) => cells).replace(/^.*/, (header) => header.replace(/,/g, ', ')),
  'a header in capitals': (text) => text.replace(/.*/, (header) => header.toUpperCase()),
  'blank rows': (text) => `\n${text.replace('\n', '\n\n  \n')}\n\n`,
  'a title': (text) => `My training, all of it\nExported,2025-09-01\n\n${text}`,
  'a row of totals': (text) => `${resave(text, (cells) => cells)}\nTotal,,,,,1855`,
  'a line that names the separator': (text) => `sep=;\n${resave(text, (cells) => cells, ';')}`,
  'a column of its own': (text) => resave(text, (cells, row) => [...cells, row ? 'ok' : 'Mood']),
  'a separator after each row': (text) =>
    resave(text, (cells, row) => (row ? [...cells, ''] : cells)),
  'decimal commas': (text) =>
    resave(text, (cells) => cells.map((cell) => cell.replace(/^(\d+)\.(\d+)$/, '$1,$2')), ';'),
};

describe.each(Object.entries(RIGHT_RESULTS))('%s', (name, expected) => {
  const [source, workouts, sets, skippedLines, volumeKg, firstDate, lastDate] = expected;

  test('gives its workouts', async () => {
    const history = await read(fixture(name), KG);
    expect(history.source).toBe(source);
    expect(history.skipped.map(({ line }) => line)).toEqual(skippedLines);
    expect(summarize(history.workouts, match)).toMatchObject({
      workouts,
      sets,
      volumeKg: expect.closeTo(volumeKg, 6),
      firstDate,
      lastDate,
    });
  });

  test('needs a unit only if it states none', async () => {
    const { numbers } = await openFile(new Blob([fixture(name)]));
    expect(numbers.needsUnit).toBe(
      ['strong-no-unit', 'strong-french', 'fitnotes-workouts'].includes(name),
    );
  });

  test.each(Object.entries(SAVED_AGAIN))('reads the same with %s', async (_, change) => {
    const clean = await read(fixture(name), KG);
    expect(await read(change(fixture(name)), KG)).toEqual({
      ...clean,
      unusedColumns: expect.any(Array),
      skipped: clean.skipped.map((row) => ({ ...row, line: expect.any(Number) })),
    });
  });
});

test('Strong: tags, notes, effort, stray spaces and a forgotten Finish', async () => {
  const [pull, engine] = (await read(fixture('strong-no-unit'), KG)).workouts;
  expect(pull).toMatchObject({ name: 'Pull, heavy', note: 'Slept badly', startTime: '06:45:12' });
  expect(pull!.endedAt! - pull!.startedAt).toBe(52 * 60_000);
  expect(pull!.entries[0]).toMatchObject({
    note: 'Hook grip',
    sets: [
      { warmUp: true, weightKg: 60, reps: 5, seconds: null, effort: null },
      { warmUp: false, weightKg: 122.5, reps: 4, effort: 8.5 },
      { warmUp: false, reps: 2, effort: 10 },
    ],
  });
  expect(engine).toMatchObject({
    endedAt: null,
    entries: [
      { sets: [{ distanceMeters: 4200, seconds: 1530, reps: null, weightKg: null }] },
      { exercise: { name: 'Meadows Row' } },
    ],
  });
});

test('pounds bring miles with them, and a unit in the file wins over the answer', async () => {
  const [, engine] = (await read(fixture('strong-no-unit'), { unit: 'lb' })).workouts;
  expect(engine!.entries[0]!.sets[0]!.distanceMeters).toBeCloseTo(6759.24, 2);
  const stated = fixture('hevy-portuguese');
  expect(await read(stated, { unit: 'lb' })).toEqual(await read(stated));
});

test('Hevy: supersets, a note over two lines and a workout past midnight', async () => {
  const [, late] = (await read(fixture('hevy-pounds'))).workouts;
  expect(late!.endedAt! - late!.startedAt).toBe(50 * 60_000);
  expect(late!.entries).toMatchObject([
    { superset: 0, note: 'Seat at 4\npause at the chest', sets: [{ warmUp: true }, { effort: 9 }] },
    { superset: 0, sets: [{ reps: 23 }] },
  ]);
});

test('FitNotes: alternating exercises are gathered, and equal rows are both sets', async () => {
  const [monday] = (await read(fixture('fitnotes-unit-column'))).workouts;
  expect(monday!.entries).toMatchObject([
    { exercise: { name: 'Barbell Row' }, sets: [{ reps: 10 }, { reps: 10 }] },
    { exercise: { muscles: ['chest'] }, note: 'Two small plates', sets: [{}, {}] },
  ]);
});

test.each([
  ['日付,名前,時間,種目,セット,重量,回数,距離,秒,RPE', 'A,1時間5分,Dip,1,10,8,0,0,'],
  ['Fecha,Rutina,Ejercicio,Serie,Peso,Reps,Distancia,Segundos,Notas,Resumen', 'A,Dip,1,10,8,0,0,,'],
  ['Дата,Имя,Упражнение,Подход,Вес,Повторы,Путь,Секунды,Заметки,Итог,RPE', 'A,Dip,1,10,8,0,0,,,'],
])('Strong in any language, with columns absent: %s', async (header, row) => {
  const { workouts } = await read(`${header}\n2024-01-15 10:00:00,${row}`, KG);
  expect(workouts).toMatchObject([
    { name: 'A', entries: [{ exercise: { name: 'Dip' }, sets: [{ weightKg: 10, reps: 8 }] }] },
  ]);
});

test('rows of one workout stay together however its name is typed', async () => {
  const rows = ['Arms', 'arms.', 'Ａｒｍｓ', 'Legs'].map((name) => `2024-01-15,${name},Dip,5,8`);
  const { workouts } = await read(['Date,Workout Name,Exercise,kg,Reps', ...rows].join('\n'));
  expect(workouts.map(({ name }) => name)).toEqual(['Arms', 'Legs']);
});

test('a long file keeps every row and line number, and reports its progress', async () => {
  const row = '2024-01-15,Dip,10,8,"two\nlines"\n';
  const text = `Date,Exercise,Weight (kg),Reps,Comment\n${row.repeat(30_000)}2024-01-15,Dip,10,,\n`;
  const { workouts, skipped } = await read(text);
  expect(workouts[0]!.entries[0]!.sets).toHaveLength(30_000);
  expect(skipped).toMatchObject([{ line: 60_002, reason: 'No reps, time or distance' }]);

  const fractions: number[] = [];
  await openFile(new Blob([text]), async (fraction) => void fractions.push(fraction));
  expect(fractions.length).toBeGreaterThan(3);
  expect(fractions).toEqual([...fractions].sort());
});

test.each([
  [' \n', /empty/],
  ['Item,Price\nMilk,2', /not a layout that Tokkun reads\. .*Fitbod, JEFIT/],
  [
    'Date,Exercise 1,Weight (KG),Set 1,Set 2\n1/15/24,Squat,60,5,5',
    /not a layout that Tokkun reads/,
  ],
  ['Date,Exercise,Weight (kg),Reps\n', /no rows below/],
  ['Log\nDate,Exercise,Reps\n2024-01-15,Dip,8', /line 2 has no weight column/],
  ['Date,Exercise,kg,Reps\n2024-01-15,Dip,5,8\n2024-01-15,"Di', /Line 3 opens a quotation mark/],
  ['Date,Exercise,kg,Reps\nsoon,Dip,5,8', /Line 2: “soon” is not a date/],
  ['{"app":"tokkun","format":1}', /Tokkun backup/],
  ['PK\x03\x04', /Save the sheet in it as CSV/],
  [Buffer.from('\uFEFFDate,Exercise', 'utf16le'), /not UTF-8/],
  [
    Buffer.from('Date,Exercise,kg,Reps\n2024-01-15,Élévation,5,8', 'latin1'),
    /not UTF-8.*CSV UTF-8/,
  ],
])('%j is refused, naming the cause', async (text, message) => {
  await expect(read(text)).rejects.toThrow(message);
});

test('50 MB is the most that is read', () => {
  expect(() => checkFileSize(50 * 2 ** 20)).not.toThrow();
  expect(() => checkFileSize(50 * 2 ** 20 + 1)).toThrow(/over 50 MB/);
});
