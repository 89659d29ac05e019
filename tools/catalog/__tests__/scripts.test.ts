import { contentCopy, faultAt } from './contentCopy';

const content = contentCopy('worlds');
const WORLD = 'themes/riftfall/world.json';
const STORY = 'themes/riftfall/story.json';
const SCENES = 'themes/riftfall/scenes.json';
const BOSSES = 'themes/riftfall/bosses.json';
const CAST = 'themes/riftfall/cast.json';

function createScript(wordCount: number) {
  const backdrop = content.read(WORLD).backdrops[0].id;
  return Array.from({ length: wordCount }, () => ({ backdrop, text: 'Door.' }));
}

test('a chapter has 150 to 250 words', () => {
  [149, 150, 250, 251].forEach((wordCount, index) =>
    content.change(STORY, `[${index}].script`, createScript(wordCount)),
  );
  expect(content.faults()).toEqual([
    faultAt(STORY, '[0].script', '149 words'),
    faultAt(STORY, '[3].script', '251 words'),
  ]);
});

test('an interlude has 40 to 100 words', () => {
  [39, 40, 100, 101].forEach((wordCount, index) =>
    content.change(SCENES, `interludes[${index}].script`, createScript(wordCount)),
  );
  expect(content.faults()).toEqual([
    faultAt(SCENES, 'interludes[0].script', '39 words'),
    faultAt(SCENES, 'interludes[3].script', '101 words'),
  ]);
});

test('scripts may share a short line but not a full sentence', () => {
  const ending = { text: 'You nod. The kettle on the roof begins to sing.' };
  for (const index of [0, 1]) {
    content.change(STORY, `[${index}].script`, [...createScript(150), ending]);
  }
  expect(content.faults()).toEqual([faultAt(STORY, '[1].script', '"The kettle on the roof')]);
});

test.each([
  [{ speaker: 'nobody', expression: 'calm' }, 'speaker', 'no cast member or boss "nobody"'],
  [{ speaker: 'hero', expression: 'bored' }, 'expression', 'Invalid option'],
  [{ speaker: 'hero' }, 'expression', 'Missing'],
  [{ speaker: 'letterbox-hound', expression: 'calm' }, 'expression', 'Only the hero and the cast'],
  [{ backdrop: 'moon' }, 'backdrop', 'no backdrop "moon"'],
])('a beat may not have %j', (fields, field, words) => {
  content.change(SCENES, 'prologue', [...createScript(60), { ...fields, text: 'Hello.' }]);
  expect(content.faults()).toEqual([faultAt(SCENES, `prologue[60].${field}`, words)]);
});

test('a theme requires its cast, scenes, backdrops, techniques and boss lines', () => {
  const fields = [
    [WORLD, 'backdrops'],
    [WORLD, 'basicTechnique'],
    [WORLD, 'techniques'],
    [CAST, 'cast'],
    [CAST, 'reactions'],
    [SCENES, 'prologue'],
    [SCENES, 'interludes'],
    [SCENES, 'finale'],
    [BOSSES, 'E[0].rage'],
    [BOSSES, 'E[0].lastWords'],
  ];
  for (const [file, field] of fields) content.change(file, field, undefined);
  expect(content.faults()).toEqual(fields.map(([file, field]) => faultAt(file, field, 'Missing')));
});

test('the first beat names a backdrop', () => {
  content.change(STORY, '[0].script[0].backdrop', undefined);
  expect(content.faults()).toEqual([faultAt(STORY, '[0].script[0].backdrop', 'Missing')]);
});

test('interludes are in the order of their chapters', () => {
  content.change(SCENES, 'interludes[44].afterChapter', 2);
  expect(content.faults()).toEqual([faultAt(SCENES, 'interludes[44].afterChapter', 'at least')]);
});

test('only the mentor and the rival react', () => {
  const { id } = content.read(CAST).cast.find(({ role }) => role === 'supporting');
  content.change(CAST, 'reactions.record[0].speaker', id);
  expect(content.faults()).toEqual([
    faultAt(CAST, 'reactions.record[0].speaker', 'not the mentor or the rival'),
  ]);
});
