import { contentCopy, faultAt } from './contentCopy';

const content = contentCopy('training');
const FILE = 'missions/missions.json';

test.each([
  ['[1].id', 'morning-wake-up', 'also used at'],
  ['[0].steps[0].seconds', 29, '>=30'],
  ['[0].steps[0].reps', 10, 'Unknown field'],
  ['[0].steps[0].exerciseId', 'moonwalk', 'There is no exercise'],
  ['[0].steps[0].exerciseId', 'bodyweight-squat', 'not logged by time'],
  ['[0].steps[0].exerciseId', 'dead-hang', 'needs equipment'],
  ['[0].steps[0].exerciseId', 'jumping-jacks', 'high impact'],
  ['[0].steps[0].exerciseId', 'hollow-hold', 'not for beginners'],
])('%s may not be %j', (field, value, words) => {
  content.change(FILE, field, value);
  expect(content.faults()).toEqual([faultAt(FILE, field, words)]);
});

test.each([
  [9, 30, '5 minutes of work'],
  [36, 30, '21 minutes'],
])('%i sets of %i s are refused, naming %s', (sets, seconds, words) => {
  content.change(FILE, '[0].steps', [{ exerciseId: 'march-in-place', sets, seconds }]);
  expect(content.faults()).toEqual([faultAt(FILE, '[0].steps', words)]);
});

test('a cool-down must be short', () => {
  content.change(FILE, '[0].kind', 'cool-down');
  expect(content.faults()).toEqual([faultAt(FILE, '[0].steps', '12 minutes')]);
});

test('a one-sided exercise takes an even number of sets', () => {
  content.change(FILE, '[0].steps', [{ exerciseId: 'leg-swings', sets: 21, seconds: 30 }]);
  expect(content.faults()).toEqual([faultAt(FILE, '[0].steps[0].sets', 'Must be even')]);
});
