import { contentCopy, faultAt } from './contentCopy';

const content = contentCopy('worlds');
const WORLD = 'themes/riftfall/world.json';
const STORY = 'themes/riftfall/story.json';
const BOSSES = 'themes/riftfall/bosses.json';
const OTHER_BOSSES = 'themes/lantern-road/bosses.json';

test.each([
  [WORLD, 'terms.quest', undefined, 'Missing'],
  [WORLD, 'rankNames.S', undefined, 'Missing'],
  [WORLD, 'palette.shade', '#000000', 'Unknown field'],
  [WORLD, 'emblem', 'not-extracted', 'art:extract'],
  [WORLD, 'palette.backdrop', ['#0B0D10', '#404040'], '#A3A9B4 on #404040'],
  [BOSSES, 'A', undefined, 'Missing'],
  [WORLD, 'emblem', 'constructor', 'art:extract'],
  [STORY, '[2].objective.label', undefined, 'Missing'],
])('%s: %s may not be %j', (file, field, value, words) => {
  content.change(file, field, value);
  expect(content.faults()).toEqual([faultAt(file, field, words)]);
});

test('a dark accent fails as text and as a ground for text', () => {
  content.change(WORLD, 'palette.accent', '#203080');
  const faults = content.faults();
  expect(faults).toContainEqual(faultAt(WORLD, 'palette.accent', '#203080 on #141820'));
  expect(faults).toContainEqual(faultAt(WORLD, 'palette.accent', '#0B0D10 on #203080'));
});

test('a theme is its six files and no others', () => {
  content.remove(STORY);
  content.write('themes/riftfall/chapters.json', '[]');
  expect(content.faults()).toEqual([
    expect.stringMatching(`^${STORY}: .*no such file`),
    expect.stringMatching('^themes/riftfall/chapters.json: '),
  ]);
});

test('a story needs fifteen chapters', () => {
  content.write(STORY, JSON.stringify(content.read(STORY).slice(1)));
  expect(content.faults()).toEqual([expect.stringMatching(`^${STORY}: .*15`)]);
});

test('targets of one type must rise', () => {
  content.change(STORY, '[14].objective', content.read(STORY)[13].objective);
  expect(content.faults()).toEqual([faultAt(STORY, '[14].objective.target', 'Must be above')]);
});

test.each(['id', 'title'])('bosses in two worlds may not have the same %s', (field) => {
  content.change(OTHER_BOSSES, `E[0].${field}`, content.read(BOSSES).S[0][field]);
  expect(content.faults()).toContainEqual(
    faultAt(OTHER_BOSSES, `E[0].${field}`, `${BOSSES}: S[0].${field}`),
  );
});

test('a boss and a chapter may not grant the same title', () => {
  content.change(STORY, '[0].reward', { kind: 'title', name: content.read(BOSSES).E[0].title });
  expect(content.faults()).toEqual([faultAt(BOSSES, 'E[0].title', `${STORY}: [0].reward.name`)]);
});
