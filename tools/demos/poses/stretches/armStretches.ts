import {
  BACK,
  IN,
  always,
  armRaise,
  atTheEnd,
  balanced,
  gap,
  hold,
  peaks,
  standing,
  wristBend,
  type Arm,
  type Demos,
  type Pose,
} from '../../language';
import { HIP_CROP_HEIGHT, staysUpright, straightElbow } from './shared';

const FINGERS_LACED: Arm = {
  on: 'chest',
  hand: 'flat',
  palmTo: BACK,
  fingersTo: IN,
  elbowTo: [1, -0.4, 0],
};
const HOLDING_PALM: Arm = {
  on: 'otherHand',
  at: [0, -0.03, 0],
  hand: 'grip',
  wrist: 30,
  protract: 12,
};

const ARMS_AHEAD: Pose = { leftArm: { forward: 84 }, rightArm: { forward: 62 } };
const ARMS_CROSSED: Pose = [
  ARMS_AHEAD,
  { arms: { out: -42, elbow: 15, protract: 20 }, leftArm: { elbow: 60, turn: 24 } },
];

/** The left elbow lies in the crook of the right, both raised `forward` degrees. */
function elbowsCrossed(forward: number): Pose {
  return {
    arms: { out: -40, protract: 18 },
    leftArm: { forward: forward + 9, protract: 12, elbow: 78, turn: 30 },
    rightArm: { forward: forward - 9, protract: 30, elbow: 92, turn: 12 },
  };
}

export const armStretches: Demos = {
  'upper-back-stretch': {
    view: [112, 12],
    motion: hold({
      base: [standing(), { arms: FINGERS_LACED, place: { hips: { z: 0 } } }],
      from: { legs: { knee: 10 }, arms: { at: [0.04, -0.1, 0.32] } },
      to: {
        pitch: -10,
        curl: 32,
        nod: 28,
        legs: { knee: 24 },
        arms: { at: [0.04, 0.12, 0.59], protract: 18, shrug: -5 },
      },
      seconds: 1.4,
    }),
    form: [balanced],
  },
  'cross-body-shoulder-stretch': {
    view: [24, 12, HIP_CROP_HEIGHT],
    workingSide: 'left',
    motion: hold({
      base: [
        standing(),
        {
          leftArm: { out: 84, elbow: 4, protract: 16 },
          rightArm: { on: 'chest', hand: 'grip', elbowTo: [0.1, -1, 0.4], protract: 10, palm: 40 },
        },
      ],
      from: { leftArm: { across: 90 }, rightArm: { at: [0.02, -0.24, 0.44] } },
      via: [{ leftArm: { across: 130 }, rightArm: { at: [-0.12, 0, 0.4] } }],
      to: { leftArm: { across: 156 }, rightArm: { at: [-0.1, 0.09, 0.2] } },
      seconds: 1.5,
    }),
    form: [staysUpright, straightElbow()],
  },
  'overhead-triceps-stretch': {
    view: [158, 8, HIP_CROP_HEIGHT],
    workingSide: 'left',
    motion: hold({
      base: [standing(), { leftArm: { shrug: 10, palm: 60 } }],
      from: { leftArm: { forward: 168, out: 6, elbow: 6 }, rightArm: { forward: 20, elbow: 50 } },
      via: [
        {
          leftArm: { forward: 160, out: 2, elbow: 135 },
          rightArm: { forward: 135, out: 8, turn: -55, elbow: 65 },
        },
      ],
      to: {
        leftArm: { forward: 186, out: -4, turn: -22, elbow: 142 },
        rightArm: {
          on: 'otherArm',
          at: [0, -0.31, -0.02],
          hand: 'grip',
          elbowTo: [0.6, 1, 0.3],
          shrug: 12,
        },
      },
      seconds: 1.7,
    }),
    form: [staysUpright, peaks('arm raise', armRaise(), [165, 180])],
  },
  'chest-opener': {
    view: [66, 8, HIP_CROP_HEIGHT],
    motion: hold({
      base: [standing(), { arms: { on: 'hips', hand: 'grip', elbowTo: [1, 0, -0.7] } }],
      from: { arms: { at: [0.015, 0.04, -0.16] } },
      to: { pitch: 3, curl: -12, arms: { at: [0.015, -0.025, -0.47], protract: -16 } },
      seconds: 1.4,
    }),
    form: [staysUpright, atTheEnd(straightElbow())],
  },
  'eagle-arms': {
    view: [26, 8, HIP_CROP_HEIGHT],
    workingSide: 'both',
    motion: hold({
      base: standing(),
      from: ARMS_AHEAD,
      via: [ARMS_CROSSED, elbowsCrossed(74)],
      to: elbowsCrossed(102),
      seconds: 2.2,
    }),
    form: [
      staysUpright,
      atTheEnd(always('the gap between the elbows', gap('leftElbow', 'rightElbow'), [0, 0.14])),
    ],
  },
  'wrist-flexor-stretch': {
    view: [68, 8, HIP_CROP_HEIGHT],
    workingSide: 'left',
    motion: hold({
      base: [standing(), { leftArm: { forward: 86, out: -14, elbow: 3, palm: -90, protract: -8 } }],
      from: { leftArm: { wrist: -55 }, rightArm: { forward: 10, elbow: 30 } },
      via: [{ leftArm: { wrist: -60 }, rightArm: HOLDING_PALM }],
      to: { leftArm: { wrist: -88 }, rightArm: HOLDING_PALM },
      seconds: 1.6,
    }),
    form: [straightElbow(), peaks('wrist bend', wristBend(), [70, 90])],
  },
};
