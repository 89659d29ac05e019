import {
  SIGN,
  UP,
  beam,
  block,
  bySide,
  cycle,
  degrees,
  disc,
  equipment,
  frame,
  lerp,
  onArc,
  pair,
  post,
  rod,
  shifted,
  tube,
  vector,
  within,
  type Demos,
  type Point,
  type Pose,
  type Side,
  type Vec,
} from '../../language';
import { hipsAt, softKnees, staysTall } from './footwork';
import { display, flywheel } from './gymParts';

const HUB: Vec = [0, 0.3, -0.7];
const POLE_X = 0.28;
const PIVOT: Vec = [0, 1.08, 0.58];
/** The bar that carries a pedal, from the crank at the back to the foot of a pole. */
const LINK = { x: 0.12, length: 1.3, frontHeight: 0.22, pedalAlong: 0.63 };

type Linkage = Record<'crank' | 'front' | 'pedal' | 'grip', Vec> & { tilt: number };

/** Where one side's moving parts are. The right runs half a turn behind the left. */
function linkage(angle: number, side: Side): Linkage {
  const x = LINK.x * SIGN[side];
  const [, y, z] = onArc(HUB, 0.21 * SIGN[side], -angle);
  return {
    crank: [x, y, z],
    front: [x, LINK.frontHeight, z + LINK.length],
    pedal: [
      x,
      lerp(y, LINK.frontHeight, LINK.pedalAlong) + 0.05,
      z + LINK.length * LINK.pedalAlong,
    ],
    grip: [POLE_X * SIGN[side], 1.48, 0.46 - (z - HUB[2]) * 0.6],
    tilt: degrees(Math.atan2(y - LINK.frontHeight, LINK.length)),
  };
}

function gliding(angle: number): Pose {
  const { left, right } = bySide((side) => linkage(angle, side));
  return [
    hipsAt([0, 1.13, 0]),
    {
      pitch: 4,
      arms: { hand: 'grip', thumb: UP, elbowTo: [0.25, -1, -0.4] },
      leftArm: { at: left.grip },
      rightArm: { at: right.grip },
      leftLeg: { at: left.pedal, tilt: left.tilt, toes: 0 },
      rightLeg: { at: right.pedal, tilt: right.tilt, toes: 0 },
    },
  ];
}

const movingParts = pair((sign, side) => (body, { phase }) => {
  const { crank, front, grip } = linkage(360 * phase, side);
  const onPole = (point: Vec): Point => vector(point).setX(POLE_X * sign);
  return [
    rod(shifted(HUB, [0.08 * sign, 0, 0]), crank, 0.02),
    beam(crank, front, 0.04),
    within(body.legs[side].end, block([0, -0.095, 0.07], [0.15, 0.03, 0.36], 'pad')),
    tube(
      [
        front,
        onPole(front),
        onPole(PIVOT),
        shifted(grip, [0, -0.1, 0]),
        shifted(grip, [0, 0.16, 0]),
      ],
      0.018,
    ),
  ];
});

const crossTrainer = equipment(
  'machine',
  flywheel(HUB, 0.26, 0.13),
  post(HUB),
  post([0, 0.06, 0.72]),
  frame([0, 0.04, HUB[2]], [0, 0.04, 0.72], PIVOT, [0, 1.42, 0.66]),
  disc(PIVOT, 0.025, 2 * POLE_X + 0.06),
  pair((sign) =>
    tube([
      [0, 1.2, 0.6],
      [0.11 * sign, 1.2, 0.5],
      [0.11 * sign, 1.32, 0.44],
    ]),
  ),
  display([0, 1.5, 0.68]),
  movingParts,
);

export const elliptical: Demos = {
  'elliptical-trainer': {
    view: [70, 9],
    motion: cycle(gliding, 1.17),
    props: [crossTrainer],
    form: [staysTall, softKnees],
    poster: 3,
  },
};
