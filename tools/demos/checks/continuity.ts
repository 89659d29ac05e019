import type { Vector3 } from 'three';

import type { Scene } from '../demo';
import type { Body } from '../rig/body';
import { locate } from '../rig/landmarks';
import { isOnWorld, pinOf } from '../rig/layers';
import { SIDES, degrees, type Frame, type Side } from '../rig/space';
import { gap } from './measures';
import { outOfRange, overLimit, type Reading } from './reading';

/** Two scenes, `frames` apart. */
export interface Step {
  from: Scene;
  to: Scene;
  frames: number;
}

const MOST_PER_FRAME = { degrees: 50, metres: 0.2, slide: 0.003 };

function namedBones({ trunk, arms, legs }: Body): [string, Frame][] {
  return [
    ['trunk', trunk.hips],
    ...SIDES.flatMap((side): [string, Frame][] => [
      [`${side} upper arm`, arms[side].upper],
      [`${side} hand`, arms[side].end],
      [`${side} thigh`, legs[side].upper],
      [`${side} foot`, legs[side].end],
    ]),
  ];
}

/** Nothing flips or leaps between frames, the last and the first included. */
export function jumps({ from, to, frames }: Step): Reading[] {
  const before = new Map(namedBones(from.body));
  const travel = locate(from.body, 'hips').distanceTo(locate(to.body, 'hips'));
  return [
    ...overLimit(travel / frames, MOST_PER_FRAME.metres, 'the hips leap in one frame'),
    ...namedBones(to.body).flatMap(([name, { rotation }]) => {
      const turn = degrees(rotation.angleTo((before.get(name) as Frame).rotation)) / frames;
      return outOfRange(turn, [0, MOST_PER_FRAME.degrees], `the ${name}'s turn in one frame`);
    }),
  ];
}

/** Where each pinned part touches the floor, if it does. */
function contacts(body: Body, side: Side): Record<string, Vector3 | undefined> {
  const [arm, leg] = [body.pose.arms[side], body.pose.legs[side]];
  const touching = (
    part: 'Foot' | 'Heel' | 'Knee' | 'Hand' | 'Elbow',
    isPinned: boolean,
    height: number,
  ): Vector3 | undefined => {
    const point = locate(body, `${side}${part}`);
    return isPinned && point.y < height ? point.setY(0) : undefined;
  };
  const legPin = body.legs[side].stretch && pinOf(leg);
  const armPin = body.arms[side].stretch && isOnWorld(arm) && pinOf(arm);
  return {
    foot: touching('Foot', legPin === 'at', 0.004),
    heel: touching('Heel', legPin === 'heelAt', 0.004),
    knee: touching('Knee', legPin === 'kneeAt', 0.06),
    hand: touching('Hand', armPin === 'at', 0.004),
    elbow: touching('Elbow', armPin === 'elbowAt', 0.045),
  };
}

export function slides({ from, to, frames }: Step): Reading[] {
  const onFloor = SIDES.flatMap((side) => {
    const before = contacts(from.body, side);
    return Object.entries(contacts(to.body, side)).flatMap(([part, point]) => {
      const slide = (point && before[part]?.distanceTo(point)) ?? 0;
      return overLimit(
        slide / frames,
        MOST_PER_FRAME.slide,
        `the ${side} ${part} slides on the floor in one frame`,
      );
    });
  });
  if (!to.solids.some((solid) => solid.twoHanded)) return onFloor;
  const width = gap('leftHand', 'rightHand');
  const slide = Math.abs(width(to.body) - width(from.body)) / 2;
  return [
    ...onFloor,
    ...overLimit(
      slide / frames,
      MOST_PER_FRAME.slide,
      'each hand slides along its handle in one frame',
    ),
  ];
}
