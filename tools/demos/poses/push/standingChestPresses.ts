import {
  OVERHAND,
  always,
  offset,
  pair,
  standing,
  staysStill,
  toWorld,
  type Demo,
  type Demos,
  type Pose,
  type Prop,
  type Spot,
  type View,
} from '../../language';
import {
  FULL_PRESS,
  bandThrough,
  pressAlong,
  staggered,
  twinCables,
  type HandPath,
} from './shared';

function createStandingPress(
  stance: Pose,
  path: HandPath,
  resistance: Prop,
  view: View = [54, 10],
): Demo {
  return {
    view,
    motion: pressAlong([stance, { arms: { ...OVERHAND, elbowTo: [0.8, -0.6, -0.5] } }], path),
    props: [resistance],
    form: [
      ...FULL_PRESS,
      staysStill('shoulders'),
      always('the hands above the shoulders', offset('y', 'hands', 'shoulders'), [-0.2, 0]),
    ],
  };
}

/** Each half runs from the spine, over a shoulder blade and under the arm to the fist. */
const bandRoundBack = pair((sign, side) => {
  const onChest =
    (x: number, z: number): Spot =>
    (body) =>
      toWorld(body.trunk.chest, [x * sign, -0.13, z]);
  return bandThrough(onChest(0, -0.115), onChest(0.12, -0.11), onChest(0.18, -0.04), `${side}Hand`);
});

export const standingChestPresses: Demos = {
  'cable-chest-press': createStandingPress(
    [staggered, { pitch: 10 }],
    [
      [0.34, -0.08, 0.28],
      [0.25, -0.03, 0.48],
      [0.09, 0.02, 0.64],
    ],
    twinCables([0.62, 1.28, -0.6]),
  ),
  'band-chest-press': createStandingPress(
    standing({ width: 0.16 }),
    [
      [0.28, -0.13, 0.19],
      [0.25, -0.11, 0.42],
      [0.18, -0.09, 0.638],
    ],
    bandRoundBack,
    [62, 6, 0.75],
  ),
};
