import {
  BACK,
  ELBOW_HEIGHT,
  UP,
  always,
  armRaise,
  atTheEnd,
  flatBack,
  handsOnHips,
  hold,
  offset,
  palmOnWall,
  peaks,
  standing,
  wall,
  type Demos,
  type Leg,
} from '../../language';
import { palmOnSideWall, staysUpright, straightElbow } from './shared';

const CHEST_WALL = -0.5;
const SIDE_WALL = -0.6;
const LAT_WALL = 0.93;

const FOOT_NEAR_WALL: Leg = { at: [0.13, 0, 0.56], step: 0.06 };

export const wallStretches: Demos = {
  'wall-chest-stretch': {
    view: [22, 8],
    workingSide: 'right',
    motion: hold({
      base: [
        standing(),
        {
          rightArm: {
            elbowAt: [CHEST_WALL + ELBOW_HEIGHT, 1.4, 0],
            forearmTo: [-0.06, 1, 0],
            hand: 'flat',
            palmTo: [-1, 0, 0],
            fingersTo: UP,
          },
          place: { rightElbow: { x: CHEST_WALL + ELBOW_HEIGHT } },
          near: [0, 0.92, 0],
        },
      ],
      from: { place: { hips: { y: 0.925, z: 0 } } },
      to: {
        yaw: 12,
        twist: 24,
        look: 20,
        rightArm: { protract: -10 },
        rightLeg: { at: [-0.13, 0, 0.4], step: 0.05 },
        place: { hips: { y: 0.91, z: 0.1 } },
      },
      seconds: 1.5,
    }),
    props: [wall({ x: CHEST_WALL })],
    form: [
      staysUpright,
      always(
        'the elbow over the shoulder',
        offset('y', 'rightElbow', 'rightShoulder'),
        [-0.08, 0.04],
      ),
    ],
  },
  'wall-biceps-stretch': {
    view: [14, 18],
    workingSide: 'right',
    motion: hold({
      base: [
        standing(),
        {
          rightArm: {
            ...palmOnSideWall([SIDE_WALL, 1.22, -0.4]),
            fingersTo: BACK,
            elbow: 8,
            elbowTo: [0, -0.4, -1],
            protract: -8,
          },
        },
      ],
      to: { yaw: 14, twist: 26, look: 25 },
      seconds: 1.5,
    }),
    props: [wall({ x: SIDE_WALL })],
    form: [
      straightElbow('right'),
      always(
        'the hand over the shoulder',
        offset('y', 'rightHand', 'rightShoulder'),
        [-0.3, -0.05],
      ),
    ],
  },
  'wall-lat-stretch': {
    view: [104, 14],
    motion: hold({
      base: [standing(), { arms: palmOnWall([0.22, 1.3, LAT_WALL]), legs: { step: 0.06 } }],
      from: { legs: FOOT_NEAR_WALL, place: { hips: { z: 0.45 } } },
      via: [
        { pitch: 16, leftLeg: FOOT_NEAR_WALL, place: { hips: { z: 0.28 } } },
        { pitch: 36, place: { hips: { z: 0.08 } } },
      ],
      to: { pitch: 80, curl: -4, legs: { knee: 16 }, arms: { elbow: 8 } },
      seconds: 2.2,
    }),
    props: [wall({ z: LAT_WALL })],
    form: [flatBack, peaks('arm raise', armRaise(), [160, 180])],
  },
  'standing-outer-hip-stretch': {
    view: [172, 8],
    workingSide: 'right',
    motion: hold({
      base: [
        standing({ width: 0.09, toeOut: 2 }),
        { leftArm: handsOnHips, rightArm: palmOnSideWall([SIDE_WALL, 1.38, 0.08]) },
      ],
      via: [
        {
          rightLeg: { at: [0.02, 0.05, -0.14], tilt: 15, step: 0.03 },
          place: { hips: { x: 0.05, z: -0.02 } },
        },
      ],
      to: {
        roll: 2,
        bend: 26,
        rightLeg: { at: [0.24, 0, -0.08] },
        place: { hips: { x: -0.04, z: -0.07 } },
      },
      seconds: 1.8,
    }),
    props: [wall({ x: SIDE_WALL })],
    form: [
      flatBack,
      atTheEnd(
        always('the crossing of the feet', offset('x', 'rightFoot', 'leftFoot'), [0.05, 0.3]),
      ),
    ],
  },
};
