import {
  ELBOW_HEIGHT,
  HIP_DEPTH,
  always,
  elbowBend,
  kettlebell,
  locate,
  mat,
  palmOnFloor,
  rep,
  type Demos,
  type Measure,
  type Pose,
} from '../../language';

/** The bell is in the right hand, so that the figure rolls towards the camera. */
const BELL_OVERHEAD: Pose = {
  rightArm: { forward: 180, out: 0, elbow: 2, plumb: true, hand: 'grip', palm: -60 },
  rightLeg: { at: [-0.2, 0, 0.54], toeOut: 8 },
};

const lying: Pose = {
  pitch: -89,
  solve: ['spin'],
  place: { hips: { x: 0, y: HIP_DEPTH, z: 0 }, leftElbow: { y: ELBOW_HEIGHT } },
  leftLeg: { at: [0.37, 0.17, 0.905], tilt: -66, toeOut: 18 },
  leftArm: { ...palmOnFloor([0.56, 0, -0.1]), fingersTo: [1, 0, 0.5], elbowTo: [1, 0.3, -0.15] },
};
const onElbow: Pose = [
  lying,
  {
    pitch: -54,
    roll: 17,
    spin: 32,
    look: -35,
    nod: -8,
    place: { hips: { y: 0.11 } },
    leftArm: { elbowTo: [0.5, -0.3, -1] },
  },
];
const onHand: Pose = [
  onElbow,
  {
    pitch: -24,
    roll: 16,
    spin: 24,
    nod: -28,
    solve: ['roll'],
    place: { leftElbow: undefined },
    leftArm: { elbow: 8 },
  },
];
const hipsUp: Pose = [
  onHand,
  {
    pitch: -36,
    roll: 42,
    spin: 32,
    look: -50,
    nod: -15,
    place: { hips: { x: 0.05, y: 0.41, z: 0.03 } },
  },
];
const sweeping: Pose = [
  hipsUp,
  {
    pitch: -20,
    roll: 60,
    spin: 10,
    leftLeg: { at: [0.16, 0.05, 0.2], tilt: 38, toeOut: 40 },
    place: { hips: { x: 0.07, y: 0.55, z: 0.07 } },
  },
];
const kneeUnder: Pose = [
  sweeping,
  {
    pitch: -6,
    roll: 58,
    spin: 0,
    leftLeg: { at: [-0.02, 0, -0.4], tilt: 72, toeOut: 14, step: 0.03 },
    place: { hips: { y: 0.56, z: 0.03 } },
  },
];
const halfKneeling: Pose = {
  leftArm: { out: 32 },
  leftLeg: { at: [-0.02, 0, -0.4], tilt: 74, toeOut: 8 },
  place: { hips: { x: -0.05, y: 0.485, z: 0.03 } },
};
const rising: Pose = [
  halfKneeling,
  { pitch: 8, leftLeg: { tilt: 50, toeOut: 4 }, place: { hips: { x: -0.09, y: 0.75, z: 0.13 } } },
];
const steppingUp: Pose = [
  rising,
  {
    pitch: 4,
    leftLeg: { at: [0.03, 0.09, 0.1], tilt: 30, step: 0.02 },
    place: { hips: { x: -0.11, y: 0.88, z: 0.31 } },
  },
];
const standingTall: Pose = [
  steppingUp,
  {
    pitch: 0,
    leftLeg: { at: [0.06, 0, 0.54], tilt: 0, toeOut: 8 },
    place: { hips: { x: -0.07, y: 0.927, z: 0.42 } },
  },
];

const bellOffPlumb: Measure = (body) =>
  locate(body, 'rightHand').sub(locate(body, 'rightShoulder')).setY(0).length();

export const getUp: Demos = {
  'turkish-get-up': {
    view: [42, 14],
    workingSide: { shoulders: 'right', glutes: 'right' },
    motion: rep({
      base: BELL_OVERHEAD,
      from: lying,
      via: [onElbow, onHand, hipsUp, sweeping, kneeUnder, halfKneeling, rising, steppingUp],
      to: standingTall,
      seconds: 6.4,
      pause: 0.4,
    }),
    props: [mat(), kettlebell('right', 'racked')],
    form: [
      always('bend of the loaded elbow', elbowBend('right'), [0, 5]),
      always('the bell away from plumb', bellOffPlumb, [0, 0.06]),
    ],
    poster: 3,
  },
};
