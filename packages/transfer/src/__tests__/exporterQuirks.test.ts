import type { FileEntry } from '..';
import { read } from './reading';

const STRONG_HEADER = 'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Notes';

async function readEntries(...lines: string[]): Promise<FileEntry[]> {
  const { workouts, skipped } = await read(lines.join('\n'), { unit: 'kg' });
  expect(skipped).toEqual([]);
  return workouts.flatMap(({ entries }) => entries);
}

const createStrongRow = (noteCell: string, duration = '45m'): string =>
  `2024-01-15 10:00:00,"Legs",${duration},"Step-up",1,12,8,${noteCell}`;

test.each([
  ['"Box at 24""', 'Box at 24"'],
  ['"Felt "easy""', 'Felt "easy"'],
  ['"A 2" deficit"', 'A 2" deficit'],
])('the unescaped quotes in %s do not consume the next row', async (noteCell, expectedNote) => {
  const entries = await readEntries(
    STRONG_HEADER,
    createStrongRow(noteCell),
    createStrongRow('""'),
  );
  expect(entries.map(({ note }) => note)).toEqual([expectedNote, '']);
});

test('escaped quotes before a delimiter or a line break stay inside their cell', async () => {
  const [entry] = await readEntries(STRONG_HEADER, createStrongRow('"Said ""up"", ""go""\nagain"'));
  expect(entry?.note).toBe('Said "up", "go"\nagain');
});

test('a backslash and "n" in a Strong note is a line break', async () => {
  const [entry] = await readEntries(STRONG_HEADER, createStrongRow('"Seat 4\\nSlow\\n"'));
  expect(entry?.note).toBe('Seat 4\nSlow');
});

test('an unquoted thousands separator in a duration shifts no column', async () => {
  expect(await readEntries(STRONG_HEADER, createStrongRow('""', '1,104h 7m'))).toMatchObject([
    { exercise: { name: 'Step-up' }, sets: [{ weightKg: 12, reps: 8 }] },
  ]);
});

test('a row in which the file is truncated is skipped', async () => {
  const truncatedRow = '2024-01-15 10:00:00,"Legs",45m,"Step-up",2,12,1';
  const text = [STRONG_HEADER, createStrongRow('""'), truncatedRow].join('\n');
  const { skipped } = await read(text, { unit: 'kg' });
  expect(skipped).toMatchObject([{ line: 3, reason: 'The file ends in the middle of this row' }]);
});

test('rows that omit their trailing empty cells are not truncated', async () => {
  const shortRow = '2024-01-15,Dip,10,8';
  const [entry] = await readEntries('Date,Exercise,kg,Reps,Comment', shortRow, shortRow);
  expect(entry?.sets).toHaveLength(2);
});

test('a file with no units can have weights in kg and distances in miles', async () => {
  const text = 'Date,Exercise Name,Weight,Reps,Distance,Seconds\n2024-01-15,Ruck,10,0,2,1800';
  const { workouts } = await read(text, { unit: 'kg', distanceSystem: 'lb' });
  expect(workouts[0]?.entries[0]?.sets).toMatchObject([{ weightKg: 10, distanceMeters: 3218.688 }]);
});

test('FitNotes for iOS has a weight column for each unit', async () => {
  const [entry] = await readEntries(
    'Date,Exercise,Category,Weight (kg),Weight (lbs),Reps,Distance,Distance Unit,Time,Notes,Kind',
    '2024-01-15,Dip,Chest,20.00,44.09,8,,,,,wr',
    '2024-01-15,Dip,Chest,,100.00,3,,,,,wr',
  );
  expect(entry?.sets.map(({ weightKg }) => weightKg)).toEqual([20, 45.359237]);
});

test.each([
  ['кг', 100],
  ['公斤', 100],
  ['libras', 45.359237],
  ['磅', 45.359237],
])('100 in the translated unit %s is %d kg', async (unitName, expectedKg) => {
  const [entry] = await readEntries(
    'Date,Exercise Name,Weight,Weight Unit,Reps',
    `2024-01-15,Dip,100,${unitName},8`,
  );
  expect(entry?.sets).toMatchObject([{ weightKg: expectedKg }]);
});
