import { chapterStatus, chaptersMet, newStory } from '..';

const chapters = [
  ['sessions', 1],
  ['minutes', 10],
  ['sessions', 2],
].map(([type, target]) => ({ objective: { type, target } }));
const met = (counters) =>
  chaptersMet({ ...newStory(1), ...counters }, chapters).map(({ number }) => number);

test('a chapter waits for the one before it, and then its earlier work counts', () => {
  expect(met({ sessions: 2, seconds: 599 })).toEqual([1]);
  expect(met({ sessions: 2, seconds: 600, chaptersDone: 1 })).toEqual([2, 3]);
});

test('the last chapter ends the story', () => {
  expect(met({ sessions: 99, seconds: 9_999, chaptersDone: 3 })).toEqual([]);
});

test('one chapter is active, between those done and those locked', () => {
  const story = { ...newStory(1), chaptersDone: 1 };
  expect([1, 2, 3].map((number) => chapterStatus(story, number))).toEqual([
    'done',
    'active',
    'locked',
  ]);
});
