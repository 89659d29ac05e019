import {
  VIEW,
  highPlank,
  jumpRope,
  palmOnFloor,
  stages,
  standing,
  type Demo,
  type Demos,
  type Pose,
} from '../../language';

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
};

const skipping: Demo = {
  view: VIEW.threeQuarter,
  motion: stages(
    [
      standing({ width: 0.08, toeOut: 3 }),
      { arms: { out: 16, turn: 42, elbow: 62, palm: 60, hand: 'grip' } },
    ],
    [
      { pose: { legs: { tilt: 12, knee: 30 } }, seconds: 0.29 },
      { pose: { legs: { at: [0.08, 0.07, 0.13], tilt: 32 } }, seconds: 0.29 },
    ],
  ),
  props: [jumpRope()],
  poster: 0,
};

const FEET = standing({ width: 0.18, toeOut: 10 });
const handsDown: Pose = { arms: palmOnFloor([0.25, 0, 0.56]) };
const dip: Pose = [
  FEET,
  { pitch: 38, nod: -15, legs: { knee: 80 }, arms: { forward: 50 }, place: { hips: { z: -0.14 } } },
];
const crouch: Pose = [
  handsDown,
  {
    pitch: 74,
    curl: 18,
    nod: -25,
    solve: ['pitch'],
    near: [0, 0.5, 0],
    legs: { at: [0.18, 0, 0.13], tilt: 28, knee: 128 },
    arms: { elbow: 8 },
    place: { hips: { z: -0.08 } },
  },
];
const kick: Pose = [
  handsDown,
  {
    pitch: 102,
    nod: -20,
    near: [0, 0.7, 0],
    legs: { at: [0.13, 0.16, -0.36], tilt: 70 },
    arms: { elbow: 8 },
    place: { shoulders: { z: 0.5 } },
  },
];
const chestDown: Pose = [highPlank, { arms: { elbow: 136 }, legs: { tilt: 86 } }];
const takeOff: Pose = [FEET, { pitch: 6, legs: { tilt: 25 }, arms: { forward: 125 } }];
const leap: Pose = [
  FEET,
  { legs: { at: [0.16, 0.2, 0.11], tilt: 45 }, arms: { forward: 168, out: 14 } },
];

const burpee: Demo = {
  view: [62, 9],
  motion: stages({}, [
    { pose: dip, seconds: 0.35, flows: true },
    { pose: crouch, seconds: 0.22 },
    { pose: kick, seconds: 0.22, flows: true },
    { pose: highPlank, seconds: 0.45 },
    { pose: chestDown, seconds: 0.45 },
    { pose: highPlank, seconds: 0.22 },
    { pose: kick, seconds: 0.22, flows: true },
    { pose: crouch, seconds: 0.3 },
    { pose: dip, seconds: 0.17, flows: true },
    { pose: takeOff, seconds: 0.2, flows: true },
    { pose: leap, seconds: 0.2 },
    { pose: takeOff, seconds: 0.25, flows: true },
  ]),
  poster: 2,
};

export const jumps: Demos = { 'jumping-jacks': jumpingJacks, 'jump-rope': skipping, burpee };
