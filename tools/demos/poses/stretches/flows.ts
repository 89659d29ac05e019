import times from 'lodash/times';

import {
  INSET,
  KNEE_HEIGHT,
  allFours,
  armRaise,
  atTheEnd,
  flatBack,
  highPlank,
  hold,
  kneesTrackToes,
  lerp,
  mat,
  palmOnFloor,
  peaks,
  rep,
  stages,
  straightBody,
  type Demos,
  type Pose,
} from '../../language';
import { straightElbow, straightKnee } from './shared';

const TOES = -0.78;
const HANDS_IN = -0.4;
const HANDS_OUT = 0.56;
const HAND_STEPS = 5;

const feetPlanted: Pose = { legs: { at: [0.09, 0, TOES] }, near: [0, 1, TOES] };

/** Each hand passes the other in turn. The heels rise as the hips come down. */
function handsWalked(steps: number): Pose {
  const handAt = (step: number): number =>
    lerp(HANDS_IN, HANDS_OUT, Math.max(0, step) / HAND_STEPS);
  const [left, right] = [handAt(steps - ((steps + 1) % 2)), handAt(steps - (steps % 2))];
  const progress = Math.max(0, steps - 0.5) / HAND_STEPS;
  return [
    feetPlanted,
    {
      pitch: 100,
      curl: 42 * (1 - progress) ** 2,
      solve: ['pitch'],
      legs: { tilt: 70 * progress ** 2, knee: lerp(5, 48, (1 - progress) ** 2) },
      leftArm: palmOnFloor([0.25, 0, left]),
      rightArm: palmOnFloor([-0.25, 0, right]),
      place: { shoulders: { y: 0.56, z: (left + right) / 2 - 0.09 } },
    },
  ];
}

const lowLunge: Pose = {
  pitch: 69,
  curl: 14,
  nod: -8,
  leftLeg: { at: [0.32, 0, 0.5], toeOut: 16 },
  rightLeg: { at: [-0.1, 0, -0.77], tilt: 68, knee: 8 },
  leftArm: palmOnFloor([0.1, 0, 0.6]),
  rightArm: palmOnFloor([-0.17, 0, 0.56]),
  place: { hips: { x: 0, y: 0.47 } },
};

const HAND_AT_CHEST: Pose = { twist: 22, leftArm: { out: 108, across: 45, elbow: 115 } };

export const flows: Demos = {
  inchworm: {
    view: [76, 10],
    motion: rep({
      base: { arms: { step: 0.06 } },
      from: [feetPlanted, { place: { hips: { z: TOES - 0.12 } } }],
      via: [
        [
          feetPlanted,
          {
            pitch: 20,
            curl: 24,
            nod: 15,
            arms: { forward: 40 },
            legs: { knee: 14 },
            place: { hips: { z: TOES - 0.18 } },
          },
        ],
        [
          feetPlanted,
          {
            pitch: 62,
            curl: 38,
            arms: { forward: 105 },
            legs: { knee: 32 },
            place: { hips: { z: TOES - 0.24 } },
          },
        ],
        ...times(HAND_STEPS + 1, handsWalked),
      ],
      to: highPlank,
      seconds: 3.75,
      pause: 0.5,
    }),
    props: [mat()],
    poster: 6,
    form: [atTheEnd(straightBody())],
  },
  'downward-dog': {
    view: [98, 10],
    motion: hold({
      base: [
        allFours,
        {
          legs: { at: [0.1, 0, -0.43], tilt: 84 },
          arms: { at: [0.22, 0, 0.62], elbowTo: [1, -0.3, 0.2] },
        },
      ],
      from: { place: { knees: { y: KNEE_HEIGHT } } },
      via: [{ pitch: 108, legs: { tilt: 55, knee: 66 }, place: { hips: { z: -0.04 } } }],
      to: { pitch: 135, curl: -4, legs: { tilt: 16, knee: 16 }, place: { hips: { z: -0.16 } } },
      seconds: 1.8,
    }),
    props: [mat()],
    form: [flatBack, straightElbow(), peaks('arm raise', armRaise(), [160, 180])],
  },
  'worlds-greatest-stretch': {
    view: [68, 10],
    inset: INSET.frontOfHips,
    workingSide: {
      'hip-flexors': 'right',
      hamstrings: 'left',
      'upper-back': 'left',
      glutes: 'left',
    },
    motion: stages(lowLunge, [
      { pose: {}, seconds: 1, pause: 0.2 },
      {
        pose: {
          pitch: 70,
          curl: 36,
          nod: -20,
          twist: -20,
          leftArm: { plumb: true, forward: 0, out: -8, turn: -70, elbow: 100 },
        },
        seconds: 0.8,
        pause: 0.4,
      },
      { pose: HAND_AT_CHEST, seconds: 0.8, flows: true },
      {
        pose: {
          pitch: 64,
          curl: 4,
          spin: 12,
          twist: 62,
          look: 40,
          leftArm: { out: 104, across: -14, palm: 80 },
        },
        seconds: 0.8,
        pause: 0.6,
      },
      { pose: HAND_AT_CHEST, seconds: 0.6, flows: true },
    ]),
    props: [mat()],
    poster: 3,
    form: [straightKnee('right'), kneesTrackToes],
  },
};
