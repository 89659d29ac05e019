import {
  bothSides,
  bottoms,
  flatBack,
  hold,
  mat,
  offset,
  palmOnFloor,
  sittingOnFloor,
  stages,
  type Demos,
  type Pose,
} from '../../language';
import { hipsStayDown, straightKnee } from './shared';

const KNEES_LEFT: Pose = {
  yaw: 24,
  twist: -14,
  bend: 10,
  leftLeg: { kneeTo: [1, 0.12, 0], toeOut: 40, bank: 65 },
  rightLeg: { kneeTo: [-1, 0.2, 0.4], toeOut: -20, bank: -65 },
};

export const seatedStretches: Demos = {
  'butterfly-stretch': {
    view: [26, 22],
    motion: hold({
      base: [
        sittingOnFloor,
        {
          legs: { at: [0.03, 0.025, 0.47], tilt: 0, bank: 68 },
          arms: { at: [0.07, 0.125, 0.37], hand: 'grip', palm: -70, elbowTo: [0.4, -0.3, -1] },
        },
      ],
      from: { pitch: 8, curl: 8, nod: -10, legs: { kneeTo: [1, 0.9, 0] } },
      to: { pitch: 24, curl: -4, nod: -14, legs: { kneeTo: [1, 0.3, 0] } },
      seconds: 1.7,
    }),
    props: [mat()],
    form: [flatBack, hipsStayDown],
  },
  'seated-forward-fold': {
    view: [82, 10],
    motion: hold({
      base: [sittingOnFloor, { legs: { tilt: -86, heelAt: [0.11, 0.005, 0.92] } }],
      from: { arms: palmOnFloor([0.12, 0.165, 0.38]) },
      to: { pitch: 33, curl: 6, nod: -6, arms: palmOnFloor([0.12, 0.125, 0.76]) },
      seconds: 1.7,
    }),
    props: [mat()],
    form: [flatBack, hipsStayDown, straightKnee()],
  },
  'seated-straddle-stretch': {
    view: [30, 20],
    motion: hold({
      base: [
        sittingOnFloor,
        {
          nod: -14,
          legs: { heelAt: [0.73, 0.005, 0.64], toeOut: 45, kneeTo: [0, 1, -0.3] },
          arms: { ...palmOnFloor([0.13, 0, 0.36]), step: 0.04 },
        },
      ],
      from: { pitch: 21 },
      via: [
        { pitch: 30, leftArm: { at: [0.13, 0, 0.54] } },
        { pitch: 40, leftArm: { at: [0.13, 0, 0.54] }, rightArm: { at: [-0.13, 0, 0.7] } },
      ],
      to: { pitch: 42, arms: { at: [0.13, 0, 0.7] } },
      seconds: 2,
    }),
    props: [mat()],
    form: [flatBack, hipsStayDown, straightKnee()],
  },
  '90-90-hip-switch': {
    view: [14, 26],
    motion: stages(
      [
        sittingOnFloor,
        {
          pitch: -28,
          nod: 16,
          legs: { heelAt: [0.34, 0.03, 0.58], tilt: -20, toeOut: 10, kneeTo: [0.1, 1, 0] },
          arms: { ...palmOnFloor([0.3, 0, -0.39]), fingersTo: [0.6, 0, -1], elbowTo: [0.3, 0, -1] },
          place: { hips: { x: 0 } },
        },
      ],
      bothSides([
        { pose: { legs: { heelAt: [0.34, 0, 0.58] } }, seconds: 1, flows: true },
        { pose: KNEES_LEFT, seconds: 1, pause: 0.4 },
      ]),
    ),
    props: [mat()],
    poster: 1,
    form: [hipsStayDown, bottoms('height of the knees', offset('y', 'knees'), [0.05, 0.16])],
  },
};
