import {
  VIEW,
  always,
  armRaise,
  jumpRope,
  kneesTrackToes,
  offset,
  peaks,
  stages,
  standing,
  type Demo,
  type Demos,
  type Pose,
} from '../../language';
import { hipsAt, landsSoftly, staysTall } from './footwork';

const airborneJack: Pose = {
  legs: { at: [0.25, 0.07, 0.13], tilt: 28 },
  arms: { out: 88, turn: 45 },
};

const jumpingJacks: Demo = {
  view: VIEW.front,
  motion: stages(
    [standing({ width: 0.09 }), { arms: { across: 8, elbow: 14 } }],
    [
      { pose: { pitch: 4, legs: { tilt: 5, knee: 28 } }, seconds: 0.27 },
      { pose: airborneJack, seconds: 0.27, flows: true },
      {
        pose: {
          pitch: 4,
          legs: { at: [0.42, 0, 0.13], toeOut: 20, tilt: 6, knee: 28 },
          arms: { out: 160, turn: 85, elbow: 26 },
        },
        seconds: 0.27,
      },
      { pose: airborneJack, seconds: 0.27, flows: true },
    ],
  ),
  form: [landsSoftly, staysTall],
};

const holdingRope: Pose = [
  standing({ width: 0.08, toeOut: 3 }),
  { arms: { forward: -6, out: 13, turn: 38, elbow: 58, palm: 60, hand: 'grip' } },
];
const rebound: Pose = { legs: { tilt: 12, knee: 30 }, arms: { wrist: 14 } };
const elbowsClose = always('arm raise', armRaise(), [0, 25]);

function aloft(height: number, wrist: number): Pose {
  return { legs: { at: [0.08, height, 0.13], tilt: 32 }, arms: { wrist } };
}

const skipping: Demo = {
  view: VIEW.threeQuarter,
  motion: stages(
    holdingRope,
    [rebound, aloft(0.06, -14)].map((pose) => ({ pose, seconds: 0.29 })),
  ),
  props: [jumpRope()],
  form: [landsSoftly, elbowsClose],
  poster: 0,
};

const doubleUnders: Demo = {
  view: [32, 8],
  motion: stages(
    holdingRope,
    [rebound, aloft(0.12, -14), aloft(0.23, 14), aloft(0.12, -14)].map((pose) => ({
      pose,
      seconds: 0.17,
      flows: true,
    })),
  ),
  props: [jumpRope(2)],
  form: [landsSoftly, elbowsClose],
  poster: 2,
};

const loaded: Pose = [hipsAt([0, 0.7, -0.16]), { pitch: 34, nod: -18 }];
const onTiptoe: Pose = [
  hipsAt([0, 0.975, 0.02]),
  { pitch: 6, legs: { tilt: 30 }, arms: { forward: 50, elbow: 55 } },
];
const tucked: Pose = [
  hipsAt([0, 1.36, -0.05]),
  {
    pitch: 8,
    curl: 8,
    legs: { at: [0.12, 0.97, 0.27], tilt: 32 },
    arms: { forward: 62, out: 22, elbow: 50 },
  },
];

const tuckJumps: Demo = {
  view: [58, 8],
  motion: stages(standing({ width: 0.12 }), [
    { pose: hipsAt([0, 0.925, 0]), pause: 0.15, seconds: 0.42 },
    { pose: [loaded, { arms: { forward: -35 } }], seconds: 0.21 },
    { pose: onTiptoe, seconds: 0.29, flows: true },
    { pose: tucked, seconds: 0.29 },
    { pose: onTiptoe, seconds: 0.21, flows: true },
    { pose: [loaded, { arms: { forward: 60, elbow: 40 } }], seconds: 0.46 },
  ]),
  form: [
    kneesTrackToes,
    peaks('height of the knees over the hips', offset('y', 'knees', 'hips'), [0.05, 0.3]),
  ],
  poster: 3,
};

export const jumps: Demos = {
  'jumping-jacks': jumpingJacks,
  'jump-rope': skipping,
  'double-unders': doubleUnders,
  'tuck-jumps': tuckJumps,
};
