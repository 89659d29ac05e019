import {
  AB_WHEEL_RADIUS,
  ELBOW_HEIGHT,
  KNEE_HEIGHT,
  abWheel,
  always,
  atTheEnd,
  barHanging,
  flatBack,
  forearmPlank,
  handsOnHips,
  hold,
  kneeling,
  mat,
  offset,
  rep,
  straightBody,
  type Demo,
  type Demos,
} from '../../language';

const plank: Demo = {
  view: [58, 10],
  motion: hold({
    base: forearmPlank,
    from: { straight: false, place: { knees: { y: KNEE_HEIGHT + 0.01 }, shoulders: { z: 0.54 } } },
    to: { legs: { knee: 5 } },
  }),
  props: [mat()],
  form: [
    atTheEnd(straightBody()),
    always('the shoulders ahead of the elbows', offset('z', 'shoulders', 'elbows'), [-0.06, 0.06]),
  ],
};

const sidePlank: Demo = {
  view: [18, 14],
  motion: hold({
    base: {
      roll: 72,
      solve: ['roll'],
      near: [0, 0.35, 0],
      leftLeg: { at: [-0.9, 0.02, 0.13], bank: 76, knee: 5 },
      rightLeg: { at: [-0.92, 0.115, 0.13], bank: -76 },
      leftArm: { elbowAt: [0.5, ELBOW_HEIGHT, 0], hand: 'grip' },
      rightArm: handsOnHips,
    },
    from: { bend: -26, place: { hips: { y: 0.17 } }, leftLeg: { knee: undefined } },
    to: { straight: true },
  }),
  props: [mat()],
  form: [atTheEnd(straightBody())],
};

const rollout: Demo = {
  view: [66, 10],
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

export const planks: Demos = { plank, 'ab-wheel-rollout': rollout, 'side-plank': sidePlank };
