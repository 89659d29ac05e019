import {
  INSET,
  KNEE_HEIGHT,
  allFours,
  always,
  bottoms,
  flatBack,
  handsOnHips,
  handsOnThighs,
  hold,
  kneeBend,
  kneeling,
  kneesTrackToes,
  mat,
  offset,
  peaks,
  wall,
  type Demos,
  type Pose,
} from '../../language';
import { staysUpright } from './shared';

const COUCH_WALL = -0.13;

/** On the left knee, with the right foot flat in front. */
const halfKneeling: Pose = [kneeling, { rightLeg: { at: [-0.13, 0, 0.68], toeOut: 4 } }];

export const kneelingStretches: Demos = {
  'childs-pose': {
    view: [72, 20],
    motion: hold({
      base: [
        allFours,
        {
          legs: { kneeAt: [0.17, KNEE_HEIGHT, 0], shinTo: [-0.24, 0.05, -1] },
          arms: { at: [0.22, 0, 0.76] },
        },
      ],
      to: {
        pitch: 76,
        solve: [],
        curl: 36,
        nod: -6,
        arms: { elbow: undefined, elbowTo: [1, 0, 0.3] },
        place: { hips: { z: -0.36 } },
      },
      seconds: 1.6,
    }),
    props: [mat()],
    form: [bottoms('height of the head', offset('y', 'head'), [0.09, 0.18])],
  },
  'puppy-pose': {
    view: [74, 14],
    motion: hold({
      base: [allFours, { arms: { step: 0.05, elbow: undefined, elbowTo: [1, 0, 0.3] } }],
      from: { arms: { elbow: 6 } },
      via: [
        { leftArm: { at: [0.24, 0, 0.8], elbow: 10 } },
        { leftArm: { at: [0.24, 0, 0.8] }, rightArm: { at: [-0.24, 0, 1.02], elbow: 10 } },
        { arms: { at: [0.24, 0, 1.02], elbow: 10 } },
      ],
      to: { curl: -12, arms: { at: [0.24, 0, 1.02] }, pitch: 120, place: { head: { y: 0.13 } } },
      seconds: 2.4,
    }),
    props: [mat()],
    form: [
      always('the hips ahead of the knees', offset('z', 'hips', 'knees'), [-0.04, 0.04]),
      always('the height of the elbows', offset('y', 'elbows'), [0.07, 0.4]),
    ],
  },
  'kneeling-hip-flexor-stretch': {
    view: [58, 10],
    workingSide: 'left',
    motion: hold({
      base: [
        halfKneeling,
        { leftArm: { forward: -14, out: 12, plumb: true }, rightArm: handsOnThighs },
      ],
      from: { pitch: 5, curl: -4, place: { hips: { z: -0.01 } } },
      to: { pitch: -7, curl: 7, place: { hips: { z: 0.13 } } },
      seconds: 1.5,
    }),
    props: [mat()],
    form: [flatBack, staysUpright, kneesTrackToes],
  },
  'couch-stretch': {
    view: [72, 10],
    workingSide: 'left',
    motion: hold({
      base: [
        halfKneeling,
        {
          leftLeg: { shinTo: [0, 1, -0.17], ankle: 72 },
          leftArm: handsOnHips,
          rightArm: { ...handsOnThighs, at: [0.01, -0.34, 0.07] },
        },
      ],
      from: { pitch: 42, nod: -12, place: { hips: { z: 0.18 } } },
      to: { pitch: 8, curl: 4, place: { hips: { z: 0.15 } } },
      seconds: 1.8,
    }),
    props: [mat(), wall({ z: COUCH_WALL })],
    form: [flatBack],
  },
  'kneeling-shin-stretch': {
    view: [84, 10],
    inset: INSET.shins,
    motion: hold({
      base: [kneeling, { legs: { ankle: 72 } }],
      from: { place: { hips: { z: 0 } } },
      via: [{ pitch: 18, arms: { forward: 14, out: 12 }, place: { hips: { z: -0.25 } } }],
      to: {
        pitch: 20,
        curl: 8,
        nod: -14,
        arms: { at: [0.25, 0.1, -0.16], elbowTo: [0.3, 0, -1] },
        place: { hips: { z: -0.385 } },
      },
      seconds: 1.7,
    }),
    props: [mat()],
    form: [peaks('knee bend', kneeBend(), [150, 160])],
  },
};
