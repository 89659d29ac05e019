import { exercises } from '@tokkun/content';
import type { Exercise } from '@tokkun/contract';

import { buildCustomExercise } from '../../../actions/library';
import { sortBySimilarity } from '../sortBySimilarity';
import { indexExercises, NO_FILTERS, searchExercises, type ExerciseFilters } from '../search';

const index = indexExercises(exercises);
const find = (query: string, filters: Partial<ExerciseFilters> = {}) =>
  searchExercises(index, query, { ...NO_FILTERS, ...filters });

test.each([
  ['pushup', 'Push-up'],
  ['PUSH UPS', 'Push-up'],
  ['púsh–ups', 'Push-up'],
  ['rdl', 'Romanian deadlift'],
  ['db bench', 'Dumbbell bench press'],
  ['press bench dumbbells', 'Dumbbell bench press'],
  ['bench', 'Barbell bench press'],
  ['squats', 'Barbell back squat'],
  ['dead lift', 'Barbell deadlift'],
  ['pull down', 'Lat pulldown'],
  ['crunches', 'Crunch'],
  ['dumbbell flies', 'Dumbbell fly'],
  ['db flyes', 'Dumbbell fly'],
  ['calf raises', 'Calf raise'],
])('"%s" finds %s first', (query, name) => {
  expect(find(query)[0]?.name).toBe(name);
});

test('every exercise comes first for its own name', () => {
  expect(exercises.map(({ name }) => find(name)[0]?.name)).toEqual(
    exercises.map(({ name }) => name),
  );
});

test.each(['Barbell bench press', 'Lying leg curl', 'Dumbbell lateral raise', 'Knee push-up'])(
  '%s stays listed at every keystroke',
  (name) => {
    for (let typed = 1; typed <= name.length; typed += 1) {
      expect(find(name.slice(0, typed)).map((found) => found.name)).toContain(name);
    }
  },
);

test('a part of the body finds what trains it', () => {
  expect(find('core').map(({ id }) => id)).toContain('plank');
  expect(find('legs').map(({ id }) => id)).toContain('bodyweight-squat');
});

test.each<[string, (exercise: Exercise) => boolean]>([
  ['stretching', ({ category }) => category === 'stretch'],
  ['warm up', ({ pattern }) => pattern === 'warm-up' || pattern === 'dynamic-stretch'],
  ['warmups', ({ pattern }) => pattern === 'warm-up' || pattern === 'dynamic-stretch'],
  ['no equipment', ({ equipment }) => equipment.length === 0],
  ['quadriceps', ({ muscles }) => muscles[0] === 'quads'],
  ['resistance band', ({ equipment }) => equipment.includes('band')],
])('"%s" finds exactly those exercises', (query, isExpected) => {
  const getIds = (found: Exercise[]) => found.map(({ id }) => id).sort();
  expect(getIds(find(query))).toEqual(getIds(exercises.filter(isExpected)));
});

test.each([
  ['dumbells', 'dumbbells'],
  ['kettelbell swing', 'kettlebell swing'],
  ['sholder press', 'shoulder press'],
  ['romanain deadlift', 'romanian deadlift'],
])('the misspelt "%s" finds what "%s" does', (typo, query) => {
  expect(find(typo)).not.toEqual([]);
  expect(find(typo).map(({ id }) => id)).toEqual(find(query).map(({ id }) => id));
});

test('blank text lists everything, and patterns and nonsense are only text', () => {
  expect(find(' - ')).toEqual(exercises);
  for (const query of ['.*', '[', 'constructor', 'zzz squat']) expect(find(query)).toEqual([]);
});

test('a name in any script can be found', () => {
  const own = ['Développé couché', 'Жим лёжа', '腕立て伏せ'].map((name, number) =>
    buildCustomExercise(`custom:${number}`, { ...exercises[0]!, name, muscles: [] }),
  );
  const found = ['developpe', 'ЖИМ', '腕立て'].map((query) =>
    searchExercises(indexExercises(own), query),
  );
  expect(found).toEqual(own.map((exercise) => [exercise]));
});

test('filters combine, and list a muscle’s own exercises before those that it assists in', () => {
  const found = find('', { category: 'strength', muscle: 'triceps', equipment: 'none' });
  for (const exercise of found) {
    expect(exercise).toMatchObject({
      category: 'strength',
      equipment: [],
      muscles: expect.arrayContaining(['triceps']),
    });
  }
  expect(
    found.map(({ muscles }) => (muscles[0] === 'triceps' ? 'main' : 'assist')).join(''),
  ).toMatch(/^(main)+(assist)+$/);
  expect(find('push-up', { equipment: 'treadmill' })).toEqual([]);
});

test('the stand-ins for a squat begin with other squats', () => {
  const squat = exercises.find(({ id }) => id === 'barbell-back-squat')!;
  const offered = sortBySimilarity(exercises, squat, ['barbell', 'rack', 'dumbbell', 'machine']);
  expect(offered).not.toContain(squat);
  expect(offered.slice(0, 5).map(({ pattern }) => pattern)).toEqual(Array(5).fill('squat'));
});

test('the stand-ins for a push-up at home begin with those that need no equipment', () => {
  const pushUp = exercises.find(({ id }) => id === 'push-up')!;
  const firstOffered = sortBySimilarity(exercises, pushUp, []).slice(0, 3);
  expect(firstOffered.map(({ equipment }) => equipment)).toEqual([[], [], []]);
});

test("a beginner's exercise is first offered a stand-in that is no harder", () => {
  const kneePushUp = exercises.find(({ id }) => id === 'knee-push-up')!;
  expect(sortBySimilarity(exercises, kneePushUp, [])[0]?.difficulty).toBe('beginner');
});
