import { Quaternion, type Vector3 } from 'three';

import type { ArmBones, LimbBones } from './body';
import { blendChain, foldChain, reachEnd, reachJoint, swing, type Chain } from './chain';
import type { Arm, HandShape } from './pose';
import {
  DOWN,
  FORWARD,
  ORIGIN,
  OUT,
  SIGN,
  UP,
  clamp,
  direction,
  fromAxes,
  rotation,
  squareTo,
  toLocal,
  toWorld,
  turned,
  vector,
  type Frame,
  type Side,
  type Vec,
} from './space';

export const ARM: Chain = { lengths: [0.29, 0.26], fold: -1 };

const CONTACT: Record<HandShape, Vec> = {
  grip: [0, -0.08, 0.03],
  open: [0, -0.06, 0.02],
  flat: [0, -0.06, 0.02],
};
const USUAL_ELBOW: Vec = [0.5, -0.7, -0.5];
/** The shoulder, the elbow and the wrist each depend on the others, and settle in a few rounds. */
const ROUNDS = 4;

export interface ArmSetting {
  arm: Arm;
  side: Side;
  chest: Frame;
  /** The frame that the arm's `on` names. */
  anchor: Frame;
  yaw: number;
}

export function buildArm(setting: ArmSetting): ArmBones {
  const { arm, side } = setting;
  const shape = arm.hand ?? 'open';
  let bones: LimbBones | undefined;
  let collar: Frame;
  let rounds = arm.at || arm.elbowAt ? ROUNDS : 2;
  do {
    collar = collarFor(setting, bones);
    bones = placeArm(setting, toWorld(collar, [0.155 * SIGN[side], 0, 0]), bones);
    bones.end.rotation = handRotation(setting, bones.lower.rotation);
  } while (--rounds > 0);
  return { ...bones, collar, shape, grip: gripOf(bones.end, shape) };
}

function gripOf(hand: Frame, shape: HandShape): Frame {
  return { position: toWorld(hand, CONTACT[shape]), rotation: hand.rotation };
}

/** The shoulder blade rises and slides forward with the arm. */
function collarFor({ arm, side, chest }: ArmSetting, bones?: LimbBones): Frame {
  const aim = bones
    ? direction(chest.rotation.clone().invert().multiply(bones.upper.rotation), DOWN)
    : vector(DOWN);
  const lift = (arm.shrug ?? 0) - 3 + 23 * ((aim.y + 1) / 2) ** 2;
  const slide = (arm.protract ?? 0) + 10 * aim.z;
  return {
    position: toWorld(chest, [0.03 * SIGN[side], 0, -0.01]),
    rotation: turned(chest.rotation, 0, -slide * SIGN[side], lift * SIGN[side]),
  };
}

function placeArm(setting: ArmSetting, shoulder: Vector3, last?: LimbBones): LimbBones {
  const { arm, side } = setting;
  if (arm.at) return reachHand(setting, shoulder, arm.at, last);
  if (!arm.elbowAt) return swingArm(setting, shoulder);
  return reachJoint(
    ARM,
    shoulder,
    vector(arm.elbowAt, side),
    vector(arm.forearmTo ?? FORWARD, side),
  );
}

function reachHand(setting: ArmSetting, shoulder: Vector3, pin: Vec, last?: LimbBones): LimbBones {
  const { arm, side, chest, anchor } = setting;
  const contact = CONTACT[arm.hand ?? 'open'];
  // A hand that follows the forearm is solved as part of it, which leaves little to settle.
  const inLine = arm.hand === 'flat' ? 0 : -contact[1];
  const offset = last
    ? direction(last.end.rotation, contact).add(direction(last.lower.rotation, [0, inLine, 0]))
    : vector(ORIGIN);
  const bones = reachEnd(
    { fold: ARM.fold, lengths: [ARM.lengths[0], ARM.lengths[1] + inLine] },
    shoulder,
    toWorld(anchor, vector(pin, side)).sub(offset),
    direction(chest.rotation, vector(arm.elbowTo ?? USUAL_ELBOW, side)),
  );
  bones.end.position = toWorld(bones.end, [0, inLine, 0]);
  return bones;
}

function swingArm({ arm, side, chest, yaw }: ArmSetting, shoulder: Vector3): LimbBones {
  let aim = swing(arm.plumb ? rotation(0, yaw) : chest.rotation, arm, side);
  if (arm.elbowTo) {
    const length = direction(aim, UP);
    const tip = squareTo(direction(chest.rotation, vector(arm.elbowTo, side)), length);
    aim = fromAxes(tip.cross(length), length);
  }
  const bones = foldChain(ARM, shoulder, aim, arm.elbow ?? 8);
  if (arm.width === undefined) return bones;

  const toWrist = bones.end.position.sub(shoulder);
  const sideways = direction(chest.rotation, OUT);
  const sine = clamp(
    (arm.width * SIGN[side] - toLocal(chest, shoulder).x) / toWrist.length(),
    -1,
    1,
  );
  const wanted = squareTo(toWrist, sideways)
    .multiplyScalar(Math.sqrt(1 - sine * sine))
    .addScaledVector(sideways, sine);
  const correction = new Quaternion().setFromUnitVectors(toWrist.normalize(), wanted);
  return foldChain(ARM, shoulder, correction.multiply(aim), bones.bend);
}

/** The hand's fingers run down its -Y and its palm faces +Z. */
function handRotation({ arm, side, chest, anchor }: ArmSetting, forearm: Quaternion): Quaternion {
  if (arm.hand === 'flat') {
    const palm = direction(anchor.rotation, vector(arm.palmTo ?? DOWN, side)).normalize();
    const fingers = direction(anchor.rotation, vector(arm.fingersTo ?? FORWARD, side));
    const length = squareTo(fingers, palm).negate();
    return fromAxes(length.clone().cross(palm), length);
  }
  const flexion = -(arm.wrist ?? 0);
  if (!arm.thumb) return turned(forearm, flexion, ((arm.palm ?? 0) - 90) * SIGN[side]);
  const handle = direction(chest.rotation, vector(arm.thumb, side)).setLength(SIGN[side]);
  return turned(fromAxes(handle, squareTo(direction(forearm, UP), handle)), flexion);
}

export function blendArms(from: ArmBones, to: ArmBones, share: number): ArmBones {
  const bones = blendChain(ARM, from, to, share);
  const { shape } = share < 0.5 ? from : to;
  const collar = {
    ...from.collar,
    rotation: from.collar.rotation.clone().slerp(to.collar.rotation, share),
  };
  return { ...bones, collar, shape, grip: gripOf(bones.end, shape) };
}
