import {
  AB_WHEEL_RADIUS,
  BACK,
  ELBOW_HEIGHT,
  HIP_DEPTH,
  INSET,
  KNEE_HEIGHT,
  abWheel,
  alternate,
  always,
  atTheEnd,
  barHanging,
  flatBack,
  forearmPlank,
  highPlank,
  hold,
  kneeling,
  mat,
  offset,
  rep,
  staysStill,
  straightBody,
  type Demo,
  type Demos,
} from '../../language';

const ELBOWS_UNDER_SHOULDERS = always(
  'the shoulders ahead of the elbows',
  offset('z', 'shoulders', 'elbows'),
  [-0.06, 0.06],
);

const plank: Demo = {
  view: [58, 4],
  inset: INSET.abdomen,
  motion: hold({
    base: forearmPlank,
    from: { straight: false, place: { knees: { y: KNEE_HEIGHT + 0.01 }, shoulders: { z: 0.54 } } },
    to: { legs: { knee: 5 } },
  }),
  props: [mat()],
  form: [atTheEnd(straightBody()), ELBOWS_UNDER_SHOULDERS],
};

const kneePlank: Demo = {
  view: [60, 4],
  inset: INSET.abdomen,
  motion: hold({
    base: [
      kneeling,
      {
        pitch: 74,
        nod: -6,
        solve: ['pitch'],
        near: [0, 0.2, 0.4],
        arms: { elbowAt: [0.17, ELBOW_HEIGHT, 0.9], forearmTo: [-0.2, 0, 1], hand: 'grip' },
      },
    ],
    from: { curl: -22, place: { hips: { y: HIP_DEPTH } } },
    to: { straight: true },
  }),
  props: [mat()],
  form: [atTheEnd(straightBody('knees')), ELBOWS_UNDER_SHOULDERS],
};

const shoulderTap: Demo = {
  view: [40, 3],
  inset: INSET.abdomen,
  motion: alternate(
    rep({
      base: [highPlank, { legs: { at: [0.24, 0, -0.77] }, arms: { at: [0.19, 0, 0.56] } }],
      to: {
        leftArm: {
          on: 'chest',
          at: [-0.12, -0.01, 0.11],
          palmTo: BACK,
          fingersTo: [-1, 0.4, 0],
          elbowTo: [0.4, -0.8, 0.6],
        },
      },
      seconds: 0.7,
    }),
  ),
  props: [mat()],
  form: [straightBody(), staysStill('hips', 0.02)],
};

const rollout: Demo = {
  view: [56, 4],
  inset: INSET.abdomen,
  motion: rep({
    base: [
      kneeling,
      {
        pitch: 66,
        solve: ['pitch'],
        curl: 8,
        arms: { ...barHanging(0.11), forward: 4 },
        place: { hands: { y: AB_WHEEL_RADIUS }, hips: { z: 0.04 } },
      },
    ],
    to: { curl: 3, arms: { forward: 56 }, place: { hips: { z: 0.36 } } },
    seconds: 1.6,
  }),
  props: [abWheel(), mat()],
  form: [flatBack],
};

export const planks: Demos = {
  plank,
  'ab-wheel-rollout': rollout,
  'knee-plank': kneePlank,
  'plank-shoulder-tap': shoulderTap,
};
