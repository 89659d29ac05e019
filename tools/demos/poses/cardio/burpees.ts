import {
  always,
  highPlank,
  hipBend,
  palmOnFloor,
  stages,
  standing,
  type Demo,
  type Demos,
  type Pose,
  type Stage,
} from '../../language';
import { neverJumps } from './footwork';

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

const neverSags = always('hip bend', hipBend(), [-8, 165]);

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
  form: [neverSags],
  poster: 10,
};

/** Halfway between the crouch and the plank, with the left leg back. */
const oneLegBack: Pose = [
  crouch,
  {
    curl: 8,
    legs: { knee: undefined },
    leftLeg: { at: [0.09, 0, -0.78], tilt: 70 },
    place: { hips: { y: 0.5, z: undefined }, shoulders: { z: 0.47 } },
  },
];

const midStep: Pose = [
  oneLegBack,
  { leftLeg: { at: [0.13, 0.08, -0.32], tilt: 82 }, place: { hips: { y: 0.56 } } },
];
const heelsDown: Pose = [
  dip,
  { pitch: 58, legs: { knee: 120 }, arms: { forward: 78 }, place: { hips: { z: -0.18 } } },
];

const walkOut: Stage[] = [
  { pose: midStep, seconds: 0.25, flows: true },
  { pose: oneLegBack, seconds: 0.25 },
  {
    pose: [midStep, { rightLeg: { at: [-0.09, 0, -0.78], tilt: 70 } }],
    mirrored: true,
    seconds: 0.25,
    flows: true,
  },
];

const stepBackBurpee: Demo = {
  view: [68, 9],
  motion: stages({}, [
    { pose: [FEET, { arms: { forward: 168, out: 14 } }], pause: 0.15, seconds: 0.55 },
    { pose: dip, seconds: 0.45, flows: true },
    { pose: crouch, seconds: 0.25 },
    ...walkOut,
    { pose: highPlank, pause: 0.25, seconds: 0.25 },
    ...[...walkOut].reverse(),
    { pose: crouch, seconds: 0.25, flows: true },
    { pose: heelsDown, seconds: 0.35, flows: true },
    { pose: dip, seconds: 0.55, flows: true },
  ]),
  form: [neverSags, neverJumps],
  poster: 4,
};

export const burpees: Demos = { burpee, 'step-back-burpee': stepBackBurpee };
