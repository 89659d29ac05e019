import { MathUtils, Quaternion } from 'three';

import type { ArmBones, Body } from '../rig/body';
import { buildBody } from '../rig/build';
import { mergeLayers } from '../rig/layers';
import { SIDES, SIGN, UP, degrees, direction, turned, type Frame, type Side } from '../rig/space';

/** The figure is sculpted with its shoulders mid-range, so that no pose is far from the sculpt. */
const SCULPTED_ARM = { out: 62, turn: 40, elbow: 30 };
export const SCULPTED = buildBody(
  mergeLayers({ near: [0, 0.93, 0], arms: SCULPTED_ARM, legs: { out: 10, forward: 10, knee: 20 } }),
);

export const BONES = [
  'hips',
  'lumbar',
  'chest',
  'neck',
  'collar',
  'deltoid',
  'upperArm',
  'elbow',
  'forearm',
  'thigh',
  'shin',
] as const;
export type Bone = (typeof BONES)[number];

export function bonesOf({ trunk, arms, legs }: Body, side: Side): Record<Bone, Frame> {
  const arm = arms[side];
  const twist = twistOf(arm, side);
  // The arm's twist is shared out along it; all at the shoulder, it would wring the joint thin.
  const untwisted = (share: number): Frame => ({
    position: arm.upper.position,
    rotation: turned(arm.upper.rotation, 0, -twist * share * SIGN[side]),
  });
  return {
    ...trunk,
    collar: arm.collar,
    deltoid: untwisted(0.75),
    upperArm: untwisted(0.35),
    elbow: arm.upper,
    forearm: arm.lower,
    thigh: legs[side].upper,
    shin: legs[side].lower,
  };
}

/** Every bone that moves the skin: the left side's, then the right's. */
export function skeletonOf(body: Body): Frame[] {
  return SIDES.flatMap((side) => {
    const bones = bonesOf(body, side);
    return BONES.map((bone) => bones[bone]);
  });
}

/** How far the upper arm is rolled outward, from -130° to 230°. */
function twistOf({ collar, upper }: ArmBones, side: Side): number {
  const neutral = turned(collar.rotation, 0, 0, SCULPTED_ARM.out * SIGN[side]);
  const roll = new Quaternion()
    .setFromUnitVectors(direction(neutral, UP), direction(upper.rotation, UP))
    .multiply(neutral)
    .invert()
    .multiply(upper.rotation);
  const twist = degrees(2 * Math.atan2(roll.y, roll.w)) * SIGN[side];
  return MathUtils.euclideanModulo(twist + 130, 360) - 130;
}
