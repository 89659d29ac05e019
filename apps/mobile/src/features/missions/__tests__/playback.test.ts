import { exercises } from '@tokkun/content';
import { HOUR, SECOND } from '@tokkun/rules';

import {
  nextPhase,
  nextSet,
  pause,
  resume,
  secondsLeft,
  skipSet,
  startPlayback,
  undoSkip,
} from '../playback';

/** Two sets of one exercise, then one of another. */
function setsWith(...doneIndexes: number[]) {
  return [0, 0, 1].map((exercise, index) => ({
    id: index,
    exercise: exercises[exercise]!,
    seconds: 30,
    side: null,
    done: doneIndexes.includes(index),
  }));
}

const sets = setsWith();
const working = nextPhase(startPlayback(sets, 0), 0, sets);

test('a get-ready comes before each set, and is longer before a new exercise', () => {
  const phases = [];
  for (let at = startPlayback(sets, 0); at.index < sets.length; at = nextPhase(at, 0, sets)) {
    phases.push(`${at.phase} ${at.seconds}`);
  }
  expect(phases).toEqual(['ready 8', 'work 30', 'ready 4', 'work 30', 'ready 8', 'work 30']);
});

test('paused time does not count', () => {
  const paused = pause(working, 10 * SECOND);
  expect(secondsLeft(paused, HOUR)).toBe(20);
  expect(secondsLeft(resume(paused, HOUR), HOUR + 5 * SECOND)).toBe(15);
});

test('a set starts in full however late its get-ready ends', () => {
  expect(secondsLeft(nextPhase(startPlayback(sets, 0), HOUR, sets), HOUR)).toBe(30);
});

test('a clock that is set back never shows more than the set’s length', () => {
  expect(secondsLeft(working, -HOUR)).toBe(30);
});

test('skipping while paused stays paused', () => {
  expect(nextSet(pause(working, 0), 0, sets)).toMatchObject({ index: 1, runningSince: null });
});

test('a resumed mission goes on after its last tick, leaving skipped sets behind', () => {
  expect(startPlayback(setsWith(1), 0)).toMatchObject({ index: 2, phase: 'ready' });
});

test('skips are undone one at a time', () => {
  const skippedTwice = skipSet(skipSet(working, 0, sets), 0, sets);
  expect(undoSkip(skippedTwice, 0, sets)).toMatchObject({ index: 1, phase: 'ready', skipCount: 1 });
});

test('a skip cannot be undone after the next set is completed', () => {
  const secondSet = nextPhase(skipSet(working, 0, sets), 0, sets);
  expect(secondSet.skipCount).toBe(1);
  expect(undoSkip(nextPhase(secondSet, 0, sets), 0, sets).index).toBe(2);
});
