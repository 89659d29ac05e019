import type { Quaternion, Vector3 } from 'three';

import type { BoneLengths, LimbBones } from './body';
import type { LimbAngles } from './pose';
import {
  SIGN,
  clamp,
  degreesBetween,
  fromAxes,
  lerp,
  radians,
  squareTo,
  toWorld,
  turned,
  type Side,
} from './space';

/** Two bones on a hinge. A knee folds backward (1) and an elbow forward (-1). */
export interface Chain {
  lengths: BoneLengths;
  fold: 1 | -1;
}

/** The distance from root to end at a given bend. */
export function spanAt([upper, lower]: BoneLengths, bend: number): number {
  return Math.sqrt(upper * upper + lower * lower + 2 * upper * lower * Math.cos(radians(bend)));
}

export function swing(parent: Quaternion, angles: LimbAngles, side: Side): Quaternion {
  const { forward = 0, out = 0, across = 0, turn = 0 } = angles;
  const sign = SIGN[side];
  return turned(turned(parent, -forward, -across * sign, out * sign), 0, turn * sign);
}

export function foldChain(chain: Chain, root: Vector3, aim: Quaternion, bend: number): LimbBones {
  const upper = { position: root, rotation: aim };
  const lower = {
    position: toWorld(upper, [0, -chain.lengths[0], 0]),
    rotation: turned(aim, bend * chain.fold),
  };
  const end = { position: toWorld(lower, [0, -chain.lengths[1], 0]), rotation: lower.rotation };
  return { upper, lower, end, bend };
}

/** Two-bone inverse kinematics, with the middle joint pointing towards `pole`. */
export function reachEnd(chain: Chain, root: Vector3, target: Vector3, pole: Vector3): LimbBones {
  const [upper, lower] = chain.lengths;
  const span = target.distanceTo(root);
  const along = target.clone().sub(root).normalize();
  const aside = squareTo(pole, along);
  const reached = clamp(span, 0.08, upper + lower - 1e-6);
  const jointAlong = (upper * upper - lower * lower + reached * reached) / (2 * reached);
  const toJoint = along
    .clone()
    .multiplyScalar(jointAlong)
    .addScaledVector(aside, Math.sqrt(upper * upper - jointAlong * jointAlong));
  const bend = degreesBetween(toJoint, along.clone().multiplyScalar(reached).sub(toJoint));
  const hinge = aside.cross(along).multiplyScalar(chain.fold);
  const bones = foldChain(chain, root, fromAxes(hinge, toJoint.negate().normalize()), bend);
  bones.stretch = { span, lengths: chain.lengths };
  return bones;
}

/** Aims the upper bone at a pinned elbow or knee, and lays the lower bone along `onward`. */
export function reachJoint(
  chain: Chain,
  root: Vector3,
  joint: Vector3,
  onward: Vector3,
): LimbBones {
  const along = joint.clone().sub(root).normalize();
  const hinge = along.clone().cross(onward).normalize().multiplyScalar(chain.fold);
  const bend = degreesBetween(along, onward);
  const bones = foldChain(chain, root, fromAxes(hinge, along.negate()), bend);
  bones.stretch = { span: joint.distanceTo(root), lengths: [chain.lengths[0], 0] };
  return bones;
}

/** Blends by joint angles, so that a straight limb stays straight on its way. */
export function blendChain(chain: Chain, from: LimbBones, to: LimbBones, share: number): LimbBones {
  const bones = foldChain(
    chain,
    from.upper.position.clone().lerp(to.upper.position, share),
    from.upper.rotation.clone().slerp(to.upper.rotation, share),
    lerp(from.bend, to.bend, share),
  );
  bones.end.rotation = endJoint(from).slerp(endJoint(to), share).premultiply(bones.lower.rotation);
  return bones;
}

function endJoint({ lower, end }: LimbBones): Quaternion {
  return lower.rotation.clone().invert().multiply(end.rotation);
}
