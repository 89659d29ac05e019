import times from 'lodash/times';

import type { Leg, Pose } from '../rig/pose';
import { bothSides, stages } from './motions';
import { looped, type Motion } from './take';

type LegPhase = readonly [forward: number, knee: number, ankle: number];

export interface Gait {
  /** One leg through a stride, in an even number of equal phases from its landing. */
  leg: readonly LegPhase[];
  /** The lower foot's height in each phase of one step. */
  flight: readonly number[];
  /** How far back the landing leg's arm is in each phase of one step, in degrees. */
  armSwing: readonly number[];
  elbow: number;
  lean: number;
  /** For a stride of two steps. */
  seconds: number;
}

export const WALK: Gait = {
  leg: [
    [25, 5, 2],
    [18, 16, 0],
    [3, 8, -6],
    [-8, 6, -12],
    [-14, 16, 0],
    [0, 52, 10],
    [22, 58, -4],
    [30, 24, -4],
  ],
  flight: [0, 0, 0, 0],
  armSwing: [20, 14, 0, -14],
  elbow: 22,
  lean: 2,
  seconds: 1.33,
};

export const RUN: Gait = {
  leg: [
    [32, 20, 2],
    [20, 40, -24],
    [-12, 18, 10],
    [-14, 48, 24],
    [0, 90, 18],
    [30, 108, 8],
    [56, 82, 0],
    [50, 38, 0],
  ],
  flight: [0, 0, 0, 0.07],
  armSwing: [16, -12, -36, -34],
  elbow: 90,
  lean: 8,
  seconds: 0.67,
};

export const MARCH: Gait = {
  leg: [
    [6, 12, -6],
    [2, 4, -2],
    [1, 3, -2],
    [2, 4, -2],
    [6, 12, -6],
    [48, 72, 12],
    [84, 92, 8],
    [46, 64, 12],
  ],
  flight: [0, 0, 0, 0],
  armSwing: [0, -24, -36, -24],
  elbow: 80,
  lean: 0,
  seconds: 1.33,
};

/** Strides on the spot. `over` is laid over every phase, to carry a load or to lean. */
export function gait(
  style: Gait,
  { over = {}, ground = 0 }: { over?: Pose; ground?: number } = {},
): Motion {
  const phases = style.leg.length / 2;
  const step = times(phases, (phase) => {
    const swing = looped(style.armSwing, phase);
    const pose: Pose = {
      pitch: style.lean,
      twist: swing / 4,
      look: -swing / 4,
      place: { soles: { y: ground + looped(style.flight, phase) } },
      legs: { ground },
      leftLeg: legAt(style, phase),
      rightLeg: legAt(style, phase + phases),
      arms: { elbow: style.elbow, turn: -12, hand: style.elbow > 45 ? 'grip' : 'open' },
      leftArm: { forward: -swing - 5 },
      rightArm: { forward: swing - 5 },
    };
    return { pose: [pose, over], seconds: style.seconds / style.leg.length, flows: true };
  });
  return stages({}, bothSides(step));
}

function legAt(style: Gait, phase: number): Leg {
  const [forward, knee, ankle] = looped(style.leg, phase);
  return { forward, knee, ankle, out: 0 };
}
