import {
  ELBOW_HEIGHT,
  INSET,
  KNEE_HEIGHT,
  allFours,
  always,
  flatBack,
  hold,
  mat,
  offset,
  type Demos,
  type Pose,
} from '../../language';

const pigeonLegs: Pose = {
  near: [0, 0.2, 0],
  place: { hips: { z: undefined } },
  leftLeg: { kneeAt: [0.2, KNEE_HEIGHT, 0.385], shinTo: [-0.66, 0.04, -0.75], ankle: 66 },
  rightLeg: { kneeAt: [-0.1, KNEE_HEIGHT, -0.41] },
};

const KNEES_WIDE: Pose = { legs: { kneeAt: [0.41, KNEE_HEIGHT, 0], ankle: 45 } };

export const hipOpeners: Demos = {
  'pigeon-pose': {
    view: [60, 20],
    workingSide: { glutes: 'left', abductors: 'left', 'hip-flexors': 'right' },
    poster: 2,
    motion: hold({
      base: [allFours, { arms: { at: [0.27, 0, 0.54], step: 0.04 } }],
      via: [
        {
          leftLeg: { kneeAt: [0.18, 0.2, 0.3], shinTo: [-0.05, -0.2, -1], ankle: 55 },
          place: { hips: { z: undefined } },
        },
        [pigeonLegs, { pitch: 56, curl: -14 }],
      ],
      to: [
        pigeonLegs,
        {
          pitch: 74,
          solve: [],
          arms: { at: [0.14, 0, 0.82], elbow: undefined, elbowTo: [0.15, -0.3, 1] },
        },
      ],
      seconds: 2.9,
    }),
    props: [mat()],
    allow: { slide: 'The knees slide into place.' },
    form: [
      flatBack,
      always('the tilt of the hips', offset('y', 'leftHip', 'rightHip'), [-0.02, 0.02]),
    ],
  },
  'frog-stretch': {
    view: [148, 18],
    inset: INSET.innerThighs,
    motion: hold({
      base: [
        allFours,
        {
          pitch: 100,
          nod: -20,
          arms: { elbowAt: [0.16, ELBOW_HEIGHT, 0.5], forearmTo: [-0.25, 0, 1], hand: 'grip' },
        },
      ],
      from: { legs: { kneeAt: [0.2, KNEE_HEIGHT, 0] } },
      via: [KNEES_WIDE],
      to: [KNEES_WIDE, { place: { hips: { z: -0.09 } } }],
      seconds: 2.4,
    }),
    props: [mat()],
    allow: { slide: 'The knees inch apart.' },
    form: [
      flatBack,
      always('the ankle outside the knee', offset('x', 'leftAnkle', 'leftKnee'), [-0.03, 0.03]),
    ],
  },
};
