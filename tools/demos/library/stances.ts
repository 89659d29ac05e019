import { BENCH_TOP, HIP_DEPTH, PULL_UP_BAR } from '../props/furniture';
import type { Leg, Pose } from '../rig/pose';
import { OVERHAND, palmOnFloor } from './holds';

/** The height of a joint that rests on the floor. */
export const KNEE_HEIGHT = 0.052;
export const ELBOW_HEIGHT = 0.04;

/** Ankles at z = 0, each foot `width` from the midline. */
export function standing({ width = 0.13, toeOut = 8 } = {}): Pose {
  return { legs: { at: [width, 0, 0.13], toeOut, tilt: 0 } };
}

/** The left foot flat, `length` ahead of the right, which is on its toes. */
export function splitStance(length = 0.95): Pose {
  return {
    leftLeg: { at: [0.11, 0, length / 2 + 0.03], toeOut: 2, tilt: 0 },
    rightLeg: { at: [-0.11, 0, 0.03 - length / 2], toeOut: 0, tilt: 42 },
    place: { hips: { x: 0, z: 0 } },
  };
}

/** Hips over the origin, on `seat()` or a bench, feet flat. */
export function seated(height = BENCH_TOP): Pose {
  return {
    place: { hips: { y: height + HIP_DEPTH, z: 0 } },
    legs: { at: [0.19, 0, 0.56], toeOut: 10 },
  };
}

/** Leaning on a back raised `back` degrees: 0 is `flatBench()`, more is `inclineBench(back)`. */
export function reclined(back: number, height = BENCH_TOP): Pose {
  return [seated(height), { pitch: back - 90, legs: { at: [0.3, 0, 0.54], toeOut: 15 } }];
}

/** Hips at the origin and legs out ahead, heels down. */
export const sittingOnFloor: Pose = {
  place: { hips: { y: HIP_DEPTH, z: 0 } },
  legs: { heelAt: [0.11, 0.005, 0.905], tilt: -72, toeOut: 0 },
};

/** On the back with the hips at the origin and the head towards -Z. */
export const supine: Pose = [
  sittingOnFloor,
  { pitch: -89, arms: { forward: -11, out: 14, palm: -90 } },
];

/** For `supine` or `sittingOnFloor`: knees up, feet flat. */
export const kneesUp: Pose = { legs: { at: [0.13, 0, 0.6], tilt: 0, toeOut: 4 } };

/** Face down with the hips at the origin and the head towards +Z. */
export const prone: Pose = {
  pitch: 88,
  nod: -14,
  place: { hips: { y: HIP_DEPTH, z: 0 } },
  legs: { forward: 2, out: 2, knee: 5, ankle: 66 },
  arms: { forward: 5, out: 14, palm: -90 },
};

/** On the left side, facing +Z, with the head towards +X on the lower arm. */
export const sideLying: Pose = {
  roll: 83,
  headTilt: 8,
  place: { hips: { x: 0, y: 0.155, z: 0 } },
  leftLeg: { forward: 0, out: -6 },
  rightLeg: { forward: 0, out: 1 },
  leftArm: { forward: 168, out: 10, elbow: 6 },
  rightArm: { ...palmOnFloor([0.36, 0, 0.26]), fingersTo: [1, 0, 0.4], elbowTo: [1, -0.6, 0.3] },
};

const KNEELING_LEG: Leg = { kneeAt: [0.1, KNEE_HEIGHT, 0], shinTo: [0, 0.05, -1], ankle: 66 };

/** Upright on both knees, which are at z = 0. */
export const kneeling: Pose = { legs: KNEELING_LEG, near: [0, 0.5, 0] };

/** Knees at z = 0 under the hips, and hands under the shoulders. */
export const allFours: Pose = [
  kneeling,
  {
    pitch: 80,
    solve: ['pitch'],
    place: { hips: { x: 0, z: 0 } },
    arms: { ...palmOnFloor([0.2, 0, 0.56]), elbow: 6 },
  },
];

/** The top of a push-up, with the hands where `allFours` has them. */
export const highPlank: Pose = {
  pitch: 72,
  nod: -8,
  near: [0, 0.4, 0],
  straight: true,
  solve: ['pitch'],
  legs: { at: [0.09, 0, -0.78], tilt: 70, toeOut: 0, knee: 5 },
  arms: { ...palmOnFloor([0.25, 0, 0.56]), elbow: 6 },
};

export const forearmPlank: Pose = [
  highPlank,
  {
    pitch: 82,
    legs: { tilt: 78 },
    arms: { elbowAt: [0.17, ELBOW_HEIGHT, 0.59], forearmTo: [-0.2, 0, 1], hand: 'grip' },
  },
];

/** From `pullUpBar()`, overhand, with straight arms. Change `elbow` to rise. */
export function hanging(width = 0.3): Pose {
  return {
    near: [0, 1, 0],
    place: { shoulders: { z: -0.01 } },
    arms: { ...OVERHAND, at: [width, PULL_UP_BAR, 0], elbow: 10, elbowTo: [0.8, -0.5, 0.7] },
    legs: { forward: 4, knee: 14, ankle: 32 },
  };
}
