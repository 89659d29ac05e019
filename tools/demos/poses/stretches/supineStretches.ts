import {
  INSET,
  always,
  anklePoint,
  handsOnHips,
  hold,
  kneesUp,
  locksOut,
  mat,
  offset,
  rep,
  staysStill,
  supine,
  type Arm,
  type Demo,
  type Demos,
  type FormRule,
  type Leg,
  type Motion,
  type Pose,
  type View,
} from '../../language';
import { headRests, hipsStayDown } from './shared';

const onBack: Pose = [supine, kneesUp];
const BEHIND_THIGH: Arm = {
  on: 'thigh',
  at: [0.055, -0.22, -0.08],
  hand: 'grip',
  elbowTo: [1, -0.2, -0.3],
  wrist: 30,
};
const FEET_LIFTED: Leg = { forward: 95, knee: 105, ankle: 15 };
const REACHING: Arm = { forward: 40, out: 10, elbow: 30 };

/** The left ankle rests on the right thigh, which is raised `forward` degrees. */
function ankleCrossed(forward: number): Pose {
  return { leftLeg: { forward: forward + 17, out: 27, turn: 90, knee: 116, ankle: -8 } };
}

function onMat(view: View, motion: Motion, ...form: FormRule[]): Demo {
  return { view, motion, props: [mat()], form: [headRests, ...form] };
}

export const supineStretches: Demos = {
  'lying-hamstring-stretch': {
    ...onMat(
      [66, 16],
      hold({
        base: [onBack, { arms: BEHIND_THIGH, rightArm: { on: 'otherThigh' } }],
        from: { leftLeg: { forward: 108, knee: 100, ankle: 10 } },
        to: { leftLeg: { forward: 104, knee: 17, ankle: -8 } },
        seconds: 1.5,
      }),
      hipsStayDown,
      locksOut('knee'),
    ),
    workingSide: 'left',
  },
  'figure-four-stretch': {
    ...onMat(
      [58, 34],
      hold({
        // The left hand threads between the legs.
        base: [
          onBack,
          { leftArm: { ...BEHIND_THIGH, on: 'hips', at: [0.03, 0.1, 0.13], elbowTo: [1, 0, 0.2] } },
        ],
        from: ankleCrossed(56),
        via: [
          [
            ankleCrossed(88),
            {
              rightLeg: { forward: 88, knee: 100, ankle: 15 },
              rightArm: { forward: 5, out: 6, elbow: 25 },
            },
          ],
        ],
        to: [
          ankleCrossed(110),
          {
            rightLeg: { forward: 110, knee: 98, ankle: 15 },
            rightArm: BEHIND_THIGH,
            leftArm: { at: [-0.025, -0.005, 0.235] },
          },
        ],
        seconds: 1.8,
      }),
      hipsStayDown,
      always('the point of the top foot', anklePoint(), [-20, 0]),
    ),
    workingSide: 'left',
  },
  'knees-to-chest-stretch': {
    ...onMat(
      [72, 16],
      hold({
        base: onBack,
        via: [{ leftLeg: FEET_LIFTED }, { legs: FEET_LIFTED, arms: REACHING }],
        to: {
          pitch: -102,
          curl: 15,
          legs: { forward: 128, out: 3, knee: 135, ankle: 25 },
          arms: {
            on: 'shin',
            at: [0.03, -0.08, 0.06],
            hand: 'grip',
            wrist: 35,
            elbowTo: [1, -0.3, -0.2],
          },
          place: { hips: { y: 0.125 } },
        },
        seconds: 2.2,
      }),
    ),
    inset: INSET.lowerBack,
  },
  'happy-baby': onMat(
    [56, 20],
    hold({
      base: supine,
      from: { legs: FEET_LIFTED, arms: REACHING },
      via: [
        { legs: { forward: 126, out: 24, knee: 92 }, arms: { ...REACHING, forward: 60, out: 4 } },
      ],
      to: {
        legs: { forward: 152, out: 28, knee: 80, ankle: -8 },
        arms: { on: 'shin', at: [-0.01, -0.37, 0.04], hand: 'grip', elbowTo: [0.3, 0.2, -1] },
      },
      seconds: 1.8,
    }),
    hipsStayDown,
  ),
  'supine-twist': {
    ...onMat(
      [30, 40],
      hold({
        base: [
          supine,
          {
            arms: { out: 88, across: -8, forward: 0, elbow: 4, palm: 90 },
            place: { hips: { x: 0 } },
          },
        ],
        from: { legs: { forward: 80, out: -3, knee: 105, ankle: 20 } },
        to: {
          spin: 70,
          twist: -70,
          look: -50,
          pitch: -95,
          nod: 8,
          legs: { forward: 80, knee: 100, ankle: 20 },
          leftLeg: { out: 17 },
          rightLeg: { out: -27 },
          place: { hips: { y: 0.155 } },
        },
        seconds: 1.8,
      }),
      always('the height of the far shoulder', offset('y', 'rightShoulder'), [0.05, 0.12]),
    ),
    workingSide: 'right',
    view: [-10, 45],
  },
  'pelvic-tilts': {
    ...onMat(
      [86, 6],
      rep({
        base: [
          onBack,
          {
            arms: {
              ...handsOnHips,
              at: [0.11, 0.06, 0.085],
              palmTo: [-0.4, 0, -1],
              fingersTo: [-0.5, -1, 0],
              elbowTo: [1, 0, 0.5],
            },
            place: { hips: { z: undefined }, shoulders: { z: -0.5 } },
          },
        ],
        from: { pitch: -64, curl: -36, nod: 18 },
        to: { pitch: -100, curl: 14, nod: -3, place: { hips: { y: 0.115 } } },
        seconds: 1.5,
        pause: 0.4,
      }),
      hipsStayDown,
      staysStill('shoulders'),
    ),
    inset: INSET.lowerBack,
  },
};
