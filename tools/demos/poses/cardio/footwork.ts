import {
  always,
  bothSides,
  kneeBend,
  offset,
  peaks,
  stages,
  trunkLean,
  type Leg,
  type Motion,
  type Pose,
  type Side,
  type Vec,
} from '../../language';

const ANKLE_TO_BALL = 0.13;

/** A foot with its ankle over the point given, and its heel raised by `tilt`. */
export function foot(side: Side, [x, y, z]: Vec, tilt = 0): Pose {
  const leg: Leg = { at: [x, y, z + ANKLE_TO_BALL], tilt };
  return side === 'left' ? { leftLeg: leg } : { rightLeg: leg };
}

export function hipsAt([x, y, z]: Vec): Pose {
  return { place: { hips: { x, y, z } } };
}

/** Feet that lift clear of the floor whenever they move. */
export const lightFeet: Pose = { legs: { toeOut: 6, step: 0.06 } };

/** Bent arms in opposition, the left ahead by `swing` degrees. */
export function armsPumping(swing: number): Pose {
  return {
    arms: { elbow: 80, turn: -10, hand: 'grip' },
    leftArm: { forward: swing },
    rightArm: { forward: -swing },
  };
}

/** One pose a beat, and then the same counts led by the other side. */
export function counts(base: Pose, poses: Pose[], seconds = 0.46): Motion {
  return stages(
    [lightFeet, base],
    bothSides(poses.map((pose) => ({ pose, seconds, flows: true }))),
  );
}

export const neverJumps = always('height of the lower foot', offset('y', 'soles'), [-0.01, 0.01]);
export const staysTall = always('lean of the trunk', trunkLean, [0, 12]);
export const softKnees = always('knee bend', kneeBend(), [10, 150]);
export const landsSoftly = peaks('knee bend', kneeBend(), [25, 150]);
