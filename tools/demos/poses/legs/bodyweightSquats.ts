import {
  VIEW,
  always,
  balanced,
  bottoms,
  flatBack,
  handsClasped,
  hold,
  kneeBend,
  kneeling,
  locksOut,
  mat,
  offset,
  peaks,
  rep,
  squatDepth,
  stages,
  standing,
  straightBody,
  wall,
  type Demo,
  type Demos,
  type FormRule,
  type Pose,
} from '../../language';
import { armsAhead, armsCrossed } from './carrying';
import { SQUAT_FORM, SQUAT_STANCE, squat } from './squat';

const TALL: Pose = { arms: { plumb: true }, place: { hips: { z: 0.01 } } };
const THIGHS_LEVEL: Pose = { pitch: 34, arms: armsAhead, place: { hips: { z: -0.21 } } };

const pauseSquat: Demo = {
  view: [62, 8],
  motion: stages(
    [SQUAT_STANCE, TALL, { arms: armsAhead }],
    [
      { pose: { legs: { knee: 6 } }, pause: 0.4, seconds: 3 },
      { pose: [THIGHS_LEVEL, { nod: -20, legs: { knee: 116 } }], pause: 3, seconds: 0.8 },
    ],
  ),
  form: [...SQUAT_FORM, squatDepth],
};

const halfSquat: Demo = {
  ...squat(
    [TALL, { arms: armsAhead }],
    { pitch: 28, nod: -14, legs: { knee: 68 }, place: { hips: { z: -0.17 } } },
    [wall({ x: -0.7 })],
  ),
  view: [62, 8],
  form: [...SQUAT_FORM, peaks('knee bend', kneeBend(), [55, 80])],
};

/** Down and up on the left leg, with the hips over that foot. */
function singleLegSquat(top: Pose, bottom: Pose, depth: FormRule): Demo {
  return {
    view: [64, 8],
    workingSide: 'left',
    motion: rep({
      base: {
        leftLeg: { at: [0.07, 0, 0.13], toeOut: 5 },
        arms: armsAhead,
        place: { hips: { x: 0.02, z: 0 } },
      },
      from: [{ leftLeg: { knee: 8 } }, top],
      to: [{ nod: -24 }, bottom],
      seconds: 1.7,
    }),
    form: [
      balanced,
      locksOut('knee'),
      depth,
      always('height of the free ankle', offset('y', 'rightAnkle'), [0.1, 1]),
    ],
  };
}

const wallSit: Demo = {
  view: [62, 8],
  motion: hold({
    base: [standing({ width: 0.15, toeOut: 5 }), { arms: { out: 12, forward: -4 } }],
    from: { place: { hips: { y: 0.8, z: -0.42 } } },
    to: { place: { hips: { y: 0.51, z: -0.42 } } },
    seconds: 1.2,
  }),
  props: [wall({ z: -0.525 })],
  form: [
    flatBack,
    peaks('knee bend', kneeBend(), [85, 95]),
    peaks('knee travel past the ankles', offset('z', 'knees', 'ankles'), [-0.03, 0.03]),
  ],
};

const reverseNordicCurl: Demo = {
  view: [62, 10],
  motion: rep({
    base: [kneeling, armsCrossed, { straight: true }],
    to: { pitch: -40, nod: 12 },
    seconds: 1.6,
  }),
  props: [mat()],
  form: [flatBack, straightBody('knees')],
};

export const bodyweightSquats: Demos = {
  'bodyweight-squat': squat(TALL, THIGHS_LEVEL),
  'sumo-squat': {
    ...squat([TALL, standing({ width: 0.4, toeOut: 36 }), { arms: handsClasped }], {
      pitch: 16,
      nod: -10,
      legs: { knee: 106 },
      place: { hips: { z: -0.13 } },
    }),
    view: VIEW.front,
  },
  'pause-squat': pauseSquat,
  'half-squat': halfSquat,
  'skater-squat': singleLegSquat(
    {
      pitch: 4,
      arms: { forward: 15, out: 8 },
      rightLeg: { forward: 4, knee: 85, ankle: 25, plumb: true },
    },
    {
      pitch: 50,
      leftLeg: { knee: 108 },
      rightLeg: { forward: -10, knee: 108, ankle: 40, plumb: true },
      place: { hips: { z: -0.17 } },
    },
    bottoms('height of the back knee', offset('y', 'rightKnee'), [0.06, 0.16]),
  ),
  'pistol-squat': singleLegSquat(
    { rightLeg: { forward: 38, plumb: true } },
    {
      pitch: 32,
      curl: 18,
      nod: -32,
      leftLeg: { knee: 144 },
      rightLeg: { forward: 86, plumb: true },
      place: { hips: { z: -0.17 } },
    },
    squatDepth,
  ),
  'wall-sit': wallSit,
  'reverse-nordic-curl': reverseNordicCurl,
};
