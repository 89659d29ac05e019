import {
  changeReps,
  changeRest,
  createItem,
  isValidItem,
  moveItem,
  removeItem,
  toggleLink,
} from '..';
import { exercises } from '@tokkun/content';
import { swapInDay } from '../..';
import { exerciseOf, profileOf } from '../../plan/__tests__/plans';
import { SQUAT, buildItem } from './builders';

/** "a b1 c1" is three items, of which the last two are superset 1. */
const parseItems = (text: string) =>
  text.split(' ').map(([id, superset]) => buildItem(id, { superset: Number(superset) || null }));
const formatItems = (items) =>
  items.map(({ exerciseId, superset }) => exerciseId + (superset ?? '')).join(' ');

test.each([
  ['a b c', 0, 'a1 b1 c'],
  ['a1 b1 c', 1, 'a1 b1 c1'],
  ['a1 b1 c2 d2', 1, 'a1 b1 c1 d1'],
  ['a1 b1 c1 d1', 1, 'a1 b1 c2 d2'],
  ['a1 b1 c1', 0, 'a b1 c1'],
])('toggling the link in "%s" after index %i gives "%s"', (before, index, expected) => {
  expect(formatItems(toggleLink(parseItems(before), index))).toBe(expected);
});

test.each([
  ['a1 b1 c', 0, 1, 'b1 a1 c'],
  ['a1 b1 c', 1, 2, 'a c b'],
  ['a1 b1 c', 2, 1, 'a1 c1 b1'],
  ['a1 b1 c', 2, 0, 'c a1 b1'],
])('moving in "%s" from %i to %i gives "%s"', (before, from, to, expected) => {
  expect(formatItems(moveItem(parseItems(before), from, to))).toBe(expected);
});

test('removing one of a pair dissolves the superset', () => {
  expect(formatItems(removeItem(parseItems('a1 b1 c2 d2'), 0))).toBe('b c1 d1');
});

test('a rest applies to the whole superset', () => {
  const items = changeRest(parseItems('a1 b1 c'), 0, 30);
  expect(items.map(({ restSeconds }) => restSeconds)).toEqual([30, 30, 90]);
});

test('the ends of a rep range never cross', () => {
  expect(changeReps(buildItem(SQUAT), 'min', 15)).toMatchObject({ targetReps: 15, maxReps: 15 });
  expect(changeReps(buildItem(SQUAT), 'max', 5)).toMatchObject({ targetReps: 5, maxReps: 5 });
});

test('every exercise starts as a valid item', () => {
  const profile = profileOf({ goal: 'strength', experience: 'advanced', maxMinutes: 15 });
  const items = exercises.map((exercise) => createItem(exercise, profile));
  expect(items.filter((item) => !isValidItem(item, exerciseOf))).toEqual([]);
});

describe('a swap in an own routine', () => {
  function swapItem(item, replacementId: string) {
    const routine = { id: 'own:1', name: 'Mine', origin: 'own', items: [item] };
    const [current, replacement] = [item.exerciseId, replacementId].map(exerciseOf);
    return swapInDay(routine, current, replacement, profileOf()).items[0];
  }
  const chosenDose = { sets: 2, targetReps: 5, maxReps: 5, restSeconds: 200, hasFixedSets: true };

  test('keeps the chosen sets, reps and rest', () => {
    expect(swapItem(buildItem(SQUAT, chosenDose), 'leg-press')).toMatchObject(chosenDose);
  });

  test('keeps the set count, for each side, when reps become a hold', () => {
    expect(swapItem(buildItem('crunch', chosenDose), 'side-plank')).toMatchObject({
      sets: 4,
      targetReps: null,
      targetSeconds: 20,
      hasFixedSets: true,
    });
  });
});
