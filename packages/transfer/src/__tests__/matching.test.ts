import { exercises } from '@tokkun/content';

import { createMatcher } from '..';

const match = createMatcher(exercises);
const matchName = (name: string, custom = false) =>
  match({ name, custom, category: null, muscles: [], equipment: [] })?.name;

test('every name and alias of the catalog finds its own exercise', () => {
  const lost = exercises.flatMap(({ name, aliases }) =>
    [name, ...aliases].filter((spelling) => matchName(spelling) !== name),
  );
  expect(lost).toEqual([]);
});

test.each([
  ['  BENCH  press (barbell)', 'Barbell bench press'],
  ['Decline Bench Press (Barbell)', 'Decline barbell bench press'],
  ['Squat (Smith Machine)', 'Smith machine squat'],
  ['Romanian Deadlift (Dumbbell)', 'Dumbbell Romanian deadlift'],
  ['Pull Up (Assisted)', 'Assisted pull-up'],
  ['Bench Press (Dambıl)', 'Dumbbell bench press'],
  ['Hip Thrust (Langhantel)', 'Barbell hip thrust'],
  ['pullups', 'Pull-up'],
  ['DB shrugs', 'Dumbbell shrug'],
  ['Crunch (Weighted)', 'Crunch'],
])('%s is %s', (name, expected) => expect(matchName(name)).toBe(expected));

test.each([
  'Bench Press (Cable)',
  'Incline Bench Press (Smith Machine)',
  'Hack Squat (Barbell)',
  'Sumo Squat (Barbell)',
  'Chin Up (Assisted)',
  'Cable Twist (Down to up)',
  'Back Extension (Machine)',
  'Triceps Extension',
  'Triceps Extension (Cable)',
  'Cycling',
  'Press',
  '(-)',
  'constructor',
])('%s is joined to nothing', (name) => expect(matchName(name)).toBeUndefined());

test('an exercise that the user made is not taken for an alias', () => {
  expect(matchName('Bench press', true)).toBeUndefined();
});
