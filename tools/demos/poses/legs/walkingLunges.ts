import {
  always,
  bothSides,
  dumbbells,
  floorMarks,
  locate,
  offset,
  splitStance,
  stages,
  weightsAtSides,
  type Demo,
  type Demos,
  type Measure,
  type Pose,
} from '../../language';
import { KNEE_DOWN, LUNGE_FORM, lunge } from './lunges';

const STRIDE = 0.95;
const CONTACT_HEIGHT = 0.004;

/** The floor marks track one planted foot, so the other slides if their distance is not `STRIDE`. */
const measureFootSlide: Measure = (body) => {
  const upperFootHeight = Math.max(locate(body, 'leftFoot').y, locate(body, 'rightFoot').y);
  if (upperFootHeight > CONTACT_HEIGHT) return 0;
  const footDistance = Math.abs(offset('z', 'leftFoot', 'rightFoot')(body));
  return footDistance - STRIDE;
};

/** The left foot at `frontZ` and the right foot `STRIDE` behind it, each raised by its height. */
function placeFeet(frontZ: number, { frontHeight = 0, rearHeight = 0 } = {}): Pose {
  return {
    leftLeg: { at: [0.11, frontHeight, frontZ] },
    rightLeg: { at: [-0.11, rearHeight, frontZ - STRIDE] },
  };
}

const legsPassing: Pose = {
  leftLeg: { at: [0.11, 0.14, 0.05], tilt: 25 },
  rightLeg: { at: [-0.11, 0, 0.13] },
  place: { hips: { y: 0.92 } },
};
const legReaching: Pose = {
  leftLeg: { at: [0.11, 0.12, 0.5], tilt: -12 },
  rightLeg: { at: [-0.11, 0, -0.1], tilt: 6 },
  place: { hips: { y: 0.89 } },
};
const beforeTouchdown: Pose = [
  placeFeet(0.62, { frontHeight: 0.04 }),
  { leftLeg: { tilt: -8 }, rightLeg: { tilt: 30 }, place: { hips: { y: 0.79 } } },
];
const touchdown: Pose = [placeFeet(0.57), { rightLeg: { tilt: 38 }, place: { hips: { y: 0.75 } } }];
const pushOff: Pose = [
  placeFeet(0.38),
  { pitch: 12, rightLeg: { tilt: 62 }, place: { hips: { y: 0.76 } } },
];
const afterPushOff: Pose = [
  placeFeet(0.35, { rearHeight: 0.04 }),
  { pitch: 12, rightLeg: { tilt: 72 }, place: { hips: { y: 0.8 } } },
];

/**
 * The camera tracks the hips, so planted feet move backward with the floor. `beforeTouchdown` and
 * `afterPushOff` give both feet the same spline tangents while both are planted.
 */
const lungeSteps = stages(
  { pitch: 5, arms: weightsAtSides, place: { hips: { x: 0, z: 0 } } },
  bothSides([
    { pose: legsPassing, seconds: 0.3, flows: true },
    { pose: legReaching, seconds: 0.25, flows: true },
    { pose: beforeTouchdown, seconds: 0.08, flows: true },
    { pose: touchdown, seconds: 0.65, flows: true },
    { pose: [splitStance(STRIDE), KNEE_DOWN], seconds: 0.6, pause: 0.1 },
    { pose: pushOff, seconds: 0.08, flows: true },
    { pose: afterPushOff, seconds: 0.38, flows: true },
  ]),
);

const movingFloor = floorMarks(STRIDE / 2, (body) => {
  const [left, right] = [locate(body, 'leftFoot'), locate(body, 'rightFoot')];
  return -(left.y < right.y ? left : right).z;
});

const walkingLunge: Demo = {
  ...lunge(lungeSteps, dumbbells(), movingFloor),
  form: [
    ...LUNGE_FORM,
    always('foot slide on the moving floor', measureFootSlide, [-0.003, 0.003]),
  ],
  allow: { slide: 'The floor moves, so a form rule measures slide relative to it.' },
  poster: 4,
};

export const walkingLunges: Demos = { 'dumbbell-walking-lunge': walkingLunge };
