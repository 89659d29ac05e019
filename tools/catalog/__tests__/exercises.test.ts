import { contentCopy, faultAt } from './contentCopy';

const content = contentCopy('training');
const SQUATS = 'exercises/squats.json';
const STRETCHES = 'exercises/stretches.json';

test.each([
  [SQUATS, '[1].muscles[0]', 'thighs', 'expected one of'],
  [SQUATS, '[1].logging', undefined, 'Missing'],
  [SQUATS, '[1].notes', 'Keep the heels down', 'Unknown field'],
  [SQUATS, '[1].name', 'Barbell back squat', 'also used at exercises/squats.json: [0].name'],
  [SQUATS, '[1].aliases[0]', 'SQUAT, bäck (barbell)', 'also used at'],
  [SQUATS, '[1].aliases[0]', 'Goblet Squat', 'also used at exercises/squats.json: [1].name'],
  [SQUATS, '[1].videoId', 'barbell-back-squat', 'also used at'],
  [SQUATS, '[1].harder', 'moon-squat', 'There is no exercise "moon-squat"'],
  [SQUATS, '[1].easier', 'goblet-squat', 'circle'],
  [SQUATS, '[1].easier', 'pistol-squat', 'not easier than beginner'],
  [SQUATS, '[0].harder', 'wall-sit', 'not harder than intermediate'],
  [SQUATS, '[1].stat', 'endurance', 'takes strength'],
  [SQUATS, '[1].category', 'cardio', 'takes strength'],
  ['exercises/lunges.json', '[0].stat', 'strength', 'takes agility'],
  ['exercises/lunges.json', '[0].stresses', [], 'Must include "knees"'],
  [SQUATS, '[1].onFloor', undefined, 'Missing'],
  [SQUATS, '[1].cue', undefined, 'Missing'],
  [SQUATS, '[1].cue', `${'down '.repeat(12)}up`, 'Comes to 13 words'],
  [SQUATS, '[1].cue', 'Brace, sit between your heels, and drive up.', 'also used at'],
  ['exercises/core.json', '[1].stat', 'strength', 'takes willpower'],
  ['exercises/intervals.json', '[0].logging', 'bodyweight-reps', 'takes time or time-distance'],
  [STRETCHES, '[0].stat', 'willpower', 'takes vitality'],
])('%s: %s may not be %j', (file, field, value, words) => {
  content.change(file, field, value);
  expect(content.faults()).toEqual([faultAt(file, field, words)]);
});

test('an id may not be used in two files', () => {
  content.change(STRETCHES, '[0].id', 'goblet-squat');
  expect(content.faults()).toContainEqual(faultAt(STRETCHES, '[0].id', `${SQUATS}: [1].id`));
});

test('every link of a circle is named', () => {
  content.change(SQUATS, '[0].harder', 'goblet-squat');
  content.change(SQUATS, '[1].harder', 'barbell-back-squat');
  expect(content.faults()).toEqual([
    faultAt(SQUATS, '[0].harder', 'circle'),
    faultAt(SQUATS, '[1].harder', 'circle'),
  ]);
});

test('instructions need 40 words', () => {
  content.change(SQUATS, '[0].instructions', 'down '.repeat(39));
  content.change(SQUATS, '[1].instructions', 'up '.repeat(40));
  expect(content.faults()).toEqual([faultAt(SQUATS, '[0].instructions', 'Has 39 words')]);
});

test('two exercises may not share a sentence', () => {
  const sentence = 'Keep your core tight and breathe.';
  for (const file of [SQUATS, STRETCHES]) {
    content.change(file, '[0].instructions', `${content.read(file)[0].instructions} ${sentence}`);
  }
  expect(content.faults()).toEqual([faultAt(STRETCHES, '[0].instructions', sentence)]);
});
