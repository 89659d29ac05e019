import { blendArms, buildArm } from './arm';
import type { ArmBones, Body, LegBones, Trunk } from './body';
import { blendLegs, buildLeg } from './leg';
import type { Anchor, Arm, FullPose } from './pose';
import { ORIGIN, OTHER, bySide, frameAt, type Frame, type Side } from './space';
import { buildTrunk } from './trunk';

type Armless = Omit<Body, 'arms'>;

const WORLD = frameAt(ORIGIN);

/** The body with its hips at `near`, whether or not that meets the pose's goals. */
export function buildBody(pose: FullPose): Body {
  const trunk = buildTrunk(pose.near, pose.angles);
  const body = { pose, trunk, legs: bySide((side) => legOf(pose, trunk, side)) };
  // An arm that holds the other arm is built second.
  const { on } = pose.handover?.arms.left?.on ? pose.handover.arms.left : pose.arms.left;
  const leader = on === 'otherArm' || on === 'otherHand' ? 'right' : 'left';
  const first = armOf(body, leader);
  return { ...body, arms: bySide((side) => (side === leader ? first : armOf(body, side, first))) };
}

function legOf({ angles, legs, handover }: FullPose, { hips }: Trunk, side: Side): LegBones {
  const bones = buildLeg(hips, angles.yaw, legs[side], side);
  const next = handover?.legs[side];
  return next ? blendLegs(bones, buildLeg(hips, angles.yaw, next, side), handover.share) : bones;
}

function armOf(body: Armless, side: Side, other?: ArmBones): ArmBones {
  const { arms, handover } = body.pose;
  const bones = heldArm(body, arms[side], side, other);
  const next = handover?.arms[side];
  return next ? blendArms(bones, heldArm(body, next, side, other), handover.share) : bones;
}

function heldArm(body: Armless, arm: Arm, side: Side, other?: ArmBones): ArmBones {
  const { trunk, legs, pose } = body;
  const anchors: Record<Anchor, Frame | undefined> = {
    world: WORLD,
    chest: trunk.chest,
    hips: trunk.hips,
    head: trunk.head,
    thigh: legs[side].upper,
    shin: legs[side].lower,
    foot: legs[side].end,
    otherThigh: legs[OTHER[side]].upper,
    otherShin: legs[OTHER[side]].lower,
    otherFoot: legs[OTHER[side]].end,
    otherArm: other?.upper,
    otherHand: other?.grip,
  };
  const anchor = anchors[arm.on ?? 'world'];
  if (!anchor) throw new Error('Only one arm can be pinned to the other.');
  return buildArm({ arm, side, anchor, chest: trunk.chest, yaw: pose.angles.yaw });
}
