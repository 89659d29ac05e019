import { csvHeader, csvLines } from '..';
import { read } from './reading';

const HEVY = [
  'title,start_time,end_time,exercise_title,set_index,set_type,weight_kg,reps',
  ...['warmup', 'normal', 'failure', 'dropset'].map(
    (type, index) => `Arms,"3 Mar 2025, 18:00","3 Mar 2025, 19:00",Curl,${index},${type},10,8`,
  ),
].join('\n');
const STRONG = [
  'Date,Workout Name,Exercise Name,Set Order,Weight,Reps',
  ...['W', '1', 'F', 'D'].map((order) => `2025-03-03 18:00:00,Arms,Curl,${order},10,8`),
].join('\n');
const EXPECTED_SETS = [
  { warmUp: true, tag: null },
  { warmUp: false, tag: null },
  { warmUp: false, tag: 'failure' },
  { warmUp: false, tag: 'drop' },
];

const readSets = async (text: string) =>
  (await read(text, { unit: 'kg' })).workouts.flatMap(({ entries }) =>
    entries.flatMap(({ sets }) => sets),
  );

test.each([
  ['Hevy', HEVY],
  ['Strong', STRONG],
])('%s’s drop sets and sets to failure keep their tags', async (_, text) => {
  expect(await readSets(text)).toMatchObject(EXPECTED_SETS);
});

test('tags survive an export and an import', async () => {
  const { workouts } = await read(HEVY);
  expect(await readSets(csvHeader() + csvLines(workouts, 1))).toMatchObject(EXPECTED_SETS);
});
