import {
  IN,
  always,
  atTheEnd,
  balanced,
  flatBack,
  gap,
  handsOnHips,
  handsOnThighs,
  hold,
  kneesTrackToes,
  offset,
  palmOnWall,
  squatDepth,
  standing,
  wall,
  type Demos,
} from '../../language';
import { heelStaysDown, holdingAnkle, straightKnee } from './shared';

export const standingStretches: Demos = {
  'standing-quad-stretch': {
    view: [102, 8],
    workingSide: 'left',
    motion: hold({
      base: [standing({ width: 0.1 }), { rightArm: palmOnWall([-0.2, 1.38, 0.5]) }],
      via: [
        {
          pitch: 6,
          leftLeg: { forward: 28, knee: 110, ankle: 25 },
          leftArm: { forward: -14 },
          place: { hips: { x: -0.05 } },
        },
      ],
      to: {
        pitch: 4,
        leftLeg: { forward: -8, knee: 148, ankle: 45 },
        leftArm: holdingAnkle,
        place: { hips: { x: -0.06 } },
      },
      seconds: 1.4,
    }),
    props: [wall({ z: 0.5 })],
    form: [
      flatBack,
      balanced,
      atTheEnd(always('the gap between the knees', gap('leftKnee', 'rightKnee'), [0, 0.24])),
    ],
  },
  'standing-side-stretch': {
    view: [14, 7],
    workingSide: 'left',
    motion: hold({
      base: [standing(), { rightArm: handsOnHips, leftArm: { turn: 90 } }],
      from: { leftArm: { out: 168, elbow: 8 }, place: { hips: { x: 0 } } },
      to: {
        roll: -3,
        bend: -34,
        leftArm: { out: 180, elbow: 24, shrug: 6 },
        place: { hips: { x: 0.06 } },
      },
      seconds: 1.5,
    }),
    form: [balanced, always('the forward tip', offset('z', 'shoulders', 'hips'), [-0.03, 0.03])],
  },
  'standing-hamstring-stretch': {
    view: [72, 8],
    workingSide: 'left',
    motion: hold({
      base: [
        standing({ width: 0.1 }),
        { leftLeg: { heelAt: [0.12, 0, 0.38], tilt: -44, toeOut: 0, knee: 4 } },
      ],
      from: { arms: { forward: 14, elbow: 20 }, place: { hips: { z: 0.03 } } },
      to: {
        pitch: 46,
        curl: -6,
        arms: { ...handsOnThighs, at: [0.025, -0.27, 0.09] },
        leftArm: { on: 'otherThigh', elbowTo: [1, -0.3, 0] },
        place: { hips: { z: -0.18 } },
      },
      seconds: 1.5,
    }),
    form: [flatBack, balanced, straightKnee()],
  },
  'deep-squat-hold': {
    view: [30, 10],
    motion: hold({
      base: [
        standing({ width: 0.29, toeOut: 26 }),
        {
          arms: {
            on: 'chest',
            at: [0.004, -0.1, 0.24],
            hand: 'flat',
            palmTo: IN,
            fingersTo: [0, 1, 0.6],
            elbowTo: [1, -0.8, 0.2],
          },
        },
      ],
      via: [{ pitch: 30, nod: -12, place: { hips: { y: 0.58, z: -0.18 } } }],
      to: {
        pitch: 28,
        curl: 4,
        nod: -22,
        arms: { at: [0.004, -0.07, 0.27] },
        place: { hips: { y: 0.28, z: -0.14 } },
      },
      seconds: 1.7,
    }),
    form: [flatBack, balanced, squatDepth, kneesTrackToes, heelStaysDown],
  },
};
