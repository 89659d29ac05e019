import {
  BENCH_TOP,
  FULL_PLATE,
  KNEE_HEIGHT,
  ORIGIN,
  always,
  createBarbell,
  dumbbell,
  dumbbells,
  flatBench,
  frameAt,
  inclineBench,
  kettlebell,
  landmine,
  lerp,
  locate,
  onArc,
  palmOnFloor,
  shifted,
  stages,
  standing,
  sweep,
  trunkLean,
  vector,
  within,
  type Arm,
  type Body,
  type Demo,
  type Demos,
  type Point,
  type Pose,
  type Vec,
} from '../../language';
import { ELBOWS_IN, ELBOWS_WIDE, REACHING, SQUEEZED, STRICT_ROW, row } from './rowing';

function bentOver(pitch: number, hipHeight: number, width = 0.15): Pose {
  return [
    standing({ width }),
    { pitch, curl: -6, nod: -6, place: { hips: { y: hipHeight, z: -0.21 } } },
  ];
}

/** A hand on a long arm, `angle` degrees ahead of the trunk's line. */
function dangling(width: number, angle: number): Vec {
  return onArc([width, 0, 0], 0.66, angle);
}

const pendlayRow: Demo = {
  view: [132, 20],
  motion: stages(bentOver(89, 0.82), [
    {
      pose: { arms: { ...ELBOWS_WIDE, ...REACHING, at: [0.35, FULL_PLATE, 0.2] } },
      pause: 0.7,
      seconds: 0.5,
    },
    {
      pose: { arms: { ...ELBOWS_WIDE, ...SQUEEZED, at: [0.35, 0.72, 0.16] } },
      pause: 0.1,
      seconds: 0.9,
    },
  ]),
  props: [createBarbell({ plate: FULL_PLATE })],
  form: [...STRICT_ROW, always('lean of the trunk', trunkLean, [80, 95])],
};

const CORNER: Vec = [0, 0, -1.25];
const SWIVEL = shifted(CORNER, [0, 0.06, 0]).toArray();

/** The hands are behind the plates, so the bar runs on past them. */
function barTip(body: Body): Point {
  return locate(body, 'leftHand').sub(vector(SWIVEL)).setLength(2.05).add(vector(SWIVEL));
}

const tBarRow: Demo = {
  view: [104, 14],
  motion: sweep((progress) => {
    const onBar = (distance: number): Arm => ({
      ...ELBOWS_IN,
      at: onArc(SWIVEL, distance, lerp(107.9, 119, progress)),
      elbowTo: [0.8, -0.3, -1],
      protract: lerp(8, -10, progress),
    });
    return [bentOver(56, 0.83, 0.26), { leftArm: onBar(1.47), rightArm: onBar(1.56) }];
  }),
  props: [landmine(CORNER, barTip)],
  form: STRICT_ROW,
};

const KNEE_ON_BENCH: Pose = {
  pitch: 78,
  solve: ['pitch'],
  place: { hips: { x: 0, z: -0.05 } },
  near: [0, 0.9, 0],
  leftLeg: { at: [0.26, 0, -0.02], toeOut: 12 },
  rightLeg: { kneeAt: [-0.12, BENCH_TOP + KNEE_HEIGHT, 0.09], shinTo: [0, 0.05, -1], ankle: 55 },
  rightArm: { ...palmOnFloor([-0.17, BENCH_TOP, 0.6]), elbow: 12 },
};

const FOREARM_ON_THIGH: Pose = {
  pitch: 70,
  curl: -6,
  solve: ['pitch'],
  place: { hips: { x: 0, y: 0.72, z: -0.05 } },
  leftLeg: { at: [0.15, 0, -0.56], tilt: 35, toeOut: 5 },
  rightLeg: { at: [-0.15, 0, 0.46], toeOut: 4 },
  rightArm: { elbowAt: [-0.18, 0.63, 0.28], forearmTo: [0.7, -0.25, 0.7], hand: 'grip' },
};

const CHEST_ON_BENCH: Pose = {
  pitch: 50,
  place: { hips: { y: 0.78, z: 0.29 } },
  legs: { at: [0.38, 0, -0.175], tilt: 45, toeOut: 10 },
};

export const bentOverRows: Demos = {
  'barbell-row': row(
    bentOver(66, 0.87),
    { grip: ELBOWS_WIDE, from: dangling(0.28, 55), to: [0.28, -0.22, 0.125] },
    [createBarbell()],
    [132, 20],
  ),
  'pendlay-row': pendlayRow,
  't-bar-row': tBarRow,
  'bent-over-dumbbell-row': row(
    bentOver(60, 0.87),
    { from: dangling(0.22, 52), to: [0.24, -0.3, 0.11] },
    [dumbbells()],
  ),
  'one-arm-dumbbell-row': {
    ...row(
      KNEE_ON_BENCH,
      { limb: 'leftArm', from: dangling(0.2, 78), to: [0.24, -0.29, 0.15] },
      [dumbbell('left'), flatBench([-0.14, BENCH_TOP, 0.2])],
      [104, 22],
    ),
    workingSide: 'left',
  },
  'kettlebell-row': {
    ...row(
      FOREARM_ON_THIGH,
      { limb: 'leftArm', from: dangling(0.2, 64), to: [0.25, -0.24, 0.12] },
      [kettlebell('left', 'plumb')],
      [80, 18],
    ),
    workingSide: 'left',
  },
  'chest-supported-dumbbell-row': row(
    CHEST_ON_BENCH,
    { from: dangling(0.25, 50), to: [0.28, -0.25, 0.12] },
    [dumbbells(), within(frameAt(ORIGIN, 0, 180), inclineBench(40))],
    [112, 16],
  ),
};
