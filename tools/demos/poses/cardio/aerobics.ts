import {
  box,
  kneesTrackToes,
  standing,
  type Arm,
  type Demo,
  type Demos,
  type Pose,
} from '../../language';
import { armsPumping, counts, foot, hipsAt, neverJumps, softKnees, staysTall } from './footwork';

const armsBack: Pose = { arms: { forward: -18, out: 24, elbow: 40 } };
const armsAhead: Pose = { arms: { forward: 32, out: 6, turn: -25, elbow: 95 } };

/** The weight on the left foot at `x`, and the right toes tapped beside it. */
function tapAt(x: number): Pose {
  return [
    foot('left', [x, 0, 0]),
    foot('right', [x - 0.16, 0, 0], 36),
    hipsAt([x - 0.06, 0.915, 0]),
    armsAhead,
  ];
}

const sideStepTouch: Demo = {
  view: [150, 8],
  motion: counts({ arms: { hand: 'grip' } }, [
    [standing({ width: 0.34 }), hipsAt([0, 0.83, -0.05]), armsBack, { pitch: 9 }],
    tapAt(0.34),
  ]),
  form: [neverJumps, softKnees, staysTall],
  poster: 0,
};

const crossedBehind = foot('right', [0.12, 0, -0.25], 24);
const armsWide: Pose = { arms: { forward: 8, out: 32, elbow: 35 } };

const grapevine: Demo = {
  view: [152, 10],
  motion: counts(
    armsWide,
    [
      [foot('left', [-0.04, 0, 0]), foot('right', [-0.58, 0, 0], 12), hipsAt([-0.26, 0.885, 0])],
      [
        foot('left', [-0.04, 0, 0]),
        crossedBehind,
        hipsAt([0.03, 0.89, -0.09]),
        { pitch: 5, yaw: -22, twist: 18, arms: { out: 55 } },
      ],
      [foot('left', [0.58, 0, 0]), crossedBehind, hipsAt([0.35, 0.885, -0.07])],
      tapAt(0.58),
    ],
    0.54,
  ),
  form: [neverJumps, staysTall],
  poster: 1,
};

const REACHING: Arm = { at: [0.5, 0.57, 0.14], elbowTo: [1, -0.6, 0.4] };
const leftCorner: Pose = [
  foot('left', [0.36, 0, 0.4]),
  { leftLeg: { toeOut: 20 }, leftArm: REACHING },
];
const rightCorner: Pose = [
  foot('right', [-0.36, 0, 0.4]),
  { rightLeg: { toeOut: 20 }, rightArm: REACHING },
];

const vStep: Demo = {
  view: [24, 16],
  motion: counts(
    [
      standing({ width: 0.085 }),
      { arms: { on: 'chest', at: [0.22, -0.02, 0.24], elbowTo: [0.3, -1, 0] } },
    ],
    [
      [leftCorner, hipsAt([0.16, 0.87, 0.23]), { rightLeg: { tilt: 22 } }],
      [leftCorner, rightCorner, hipsAt([-0.03, 0.85, 0.36])],
      [rightCorner, hipsAt([-0.1, 0.87, 0.17]), { leftLeg: { tilt: 12 } }],
      hipsAt([0, 0.915, 0]),
    ],
  ),
  form: [neverJumps, staysTall],
  poster: 1,
};

const STEP = { height: 0.16, z: 0.41 };
const leftUp = foot('left', [0.11, STEP.height, STEP.z]);
const rightUp = foot('right', [-0.11, STEP.height, STEP.z]);

const basicStep: Demo = {
  view: [62, 10],
  motion: counts(
    [standing({ width: 0.11 }), { pitch: 3, legs: { step: 0.14 } }],
    [
      [leftUp, hipsAt([0, 0.915, 0.17]), armsPumping(-30), { pitch: 9, rightLeg: { tilt: 8 } }],
      [leftUp, rightUp, hipsAt([0, 0.92 + STEP.height, STEP.z]), armsPumping(30)],
      [rightUp, hipsAt([0, 0.915, 0.14]), armsPumping(-30), { pitch: 8, leftLeg: { tilt: 10 } }],
      [hipsAt([0, 0.92, 0.01]), armsPumping(0)],
    ],
    0.54,
  ),
  props: [box([0, STEP.height, STEP.z + 0.08], { width: 0.8, depth: 0.38 })],
  form: [staysTall, kneesTrackToes],
  poster: 0,
};

export const aerobics: Demos = {
  'side-step-touch': sideStepTouch,
  grapevine,
  'low-impact-aerobics': vStep,
  'step-aerobics': basicStep,
};
