import fc from 'fast-check';

import {
  barOnBack,
  forearmPlank,
  highPlank,
  kneesUp,
  locate,
  standing,
  supine,
  vector,
} from '../../language';
import { mergeLayers, mirrorPose } from '../layers';
import { solvePose } from '../solve';

const solved = (...layers) => solvePose(mergeLayers(layers));
const distance = (body, landmark, point) => locate(body, landmark).distanceTo(vector(point));

test('pinned feet alone stand the figure on straight legs', () => {
  const body = solved(standing());
  expect(body.legs.left.bend).toBeCloseTo(5, 0);
  expect(distance(body, 'rightFoot', [-0.13, 0, 0.13])).toBeLessThan(0.001);
});

test('the hips move until the knee has its bend and the bar its place', () => {
  const body = solved(standing(), {
    pitch: 40,
    arms: barOnBack,
    legs: { knee: 110 },
    place: { hands: { z: 0.05 } },
  });
  expect(body.legs.right.bend).toBeCloseTo(110, 1);
  expect(locate(body, 'hands').z).toBeCloseTo(0.05, 3);
});

test('a hand lands on any pin within its reach', () => {
  const metres = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(fc.tuple(metres(-0.4, 0), metres(1.2, 1.7), metres(0.25, 0.45)), (at) => {
      const body = solved(standing(), { rightArm: { at, hand: 'grip' } });
      expect(distance(body, 'rightHand', at)).toBeLessThan(0.003);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('a pinned elbow rests on its pin', () => {
  expect(locate(solved(forearmPlank), 'leftElbow').y).toBeCloseTo(0.04, 3);
});

test('a later layer frees a pinned limb by giving it angles', () => {
  const body = solved(highPlank, { leftArm: { forward: 170 } });
  expect(locate(body, 'leftHand').y).toBeGreaterThan(0.5);
  expect(locate(body, 'rightHand').y).toBeCloseTo(0, 2);
});

test('the hips never slip sideways, even when goals conflict', () => {
  expect(locate(solved(supine, kneesUp), 'hips').x).toBe(0);
  expect(locate(solved(supine, kneesUp, { legs: { knee: 5 } }), 'hips').x).toBe(0);
});

test('a mirrored pose is the reflection of the original', () => {
  const pose = mergeLayers([
    standing(),
    { twist: 30, bend: 10, leftArm: { forward: 80, elbow: 40 }, place: { hips: { x: 0.05 } } },
  ]);
  const reflected = vector(locate(solvePose(pose), 'leftHand'), 'right');
  expect(distance(solvePose(mirrorPose(pose)), 'rightHand', reflected)).toBeLessThan(0.001);
});
