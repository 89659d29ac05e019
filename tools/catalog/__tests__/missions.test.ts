import { contentCopy, faultAt } from './contentCopy';

const content = contentCopy();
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
  [19, 30, '97 XP'],
  [24, 30, '110 XP'],
  [20, 45, '16.67 minutes'],
])('%i sets of %i s are refused as %s', (sets, seconds, words) => {
  content.change(FILE, '[0].steps', [{ exerciseId: 'march-in-place', sets, seconds }]);
  expect(content.faults()).toEqual([faultAt(FILE, '[0].steps', words)]);
});

test('a one-sided exercise takes an even number of sets', () => {
  content.change(FILE, '[0].steps', [{ exerciseId: 'leg-swings', sets: 21, seconds: 30 }]);
  expect(content.faults()).toEqual([faultAt(FILE, '[0].steps[0].sets', 'Must be even')]);
});
