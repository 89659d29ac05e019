import minBy from 'lodash/minBy';
import type { Vector3 } from 'three';

import type { LegBones, LimbBones } from './body';
import { blendChain, foldChain, reachEnd, reachJoint, swing, type Chain } from './chain';
import type { Leg } from './pose';
import {
  BACK,
  FORWARD,
  OUT,
  SIGN,
  UP,
  clamp,
  degrees,
  direction,
  rotation,
  smoothstep,
  toWorld,
  turned,
  vector,
  type Frame,
  type Side,
  type Vec,
} from './space';

export const LEG: Chain = { lengths: [0.43, 0.42], fold: 1 };

/** In the foot's frame, whose origin is the ankle. */
export const TOE_JOINT: Vec = [0, -0.058, 0.13];
export const HEEL: Vec = [0, -0.08, -0.055];
const TOE_JOINT_HEIGHT = 0.022;
const TOE_LENGTH = 0.075;
const MOST_TOE_BEND = 80;
const STEP_CLEARANCE = 0.04;

export function buildLeg(hips: Frame, yaw: number, leg: Leg, side: Side): LegBones {
  const root = toWorld(hips, [0.088 * SIGN[side], 0, 0]);
  const pin = leg.at ?? leg.heelAt;
  if (pin) return withToes(plantFoot(hips, root, vector(pin, side), leg, side), pin[1], leg.toes);
  const bones = leg.kneeAt
    ? reachJoint(LEG, root, vector(leg.kneeAt, side), vector(leg.shinTo ?? BACK, side))
    : foldChain(
        LEG,
        root,
        swing(leg.plumb ? rotation(0, yaw) : hips.rotation, leg, side),
        leg.knee ?? 3,
      );
  bones.end.rotation = turned(bones.lower.rotation, leg.ankle);
  return withToes(bones, leg.ground ?? 0, leg.toes);
}

function plantFoot(hips: Frame, root: Vector3, pin: Vector3, leg: Leg, side: Side): LimbBones {
  const toeOut = (leg.toeOut ?? 0) * SIGN[side];
  const bank = -(leg.bank ?? 0) * SIGN[side];
  const foot = turned(rotation(0, toeOut, bank), leg.tilt);
  const ankle = pin.sub(direction(foot, leg.at ? TOE_JOINT : HEEL));
  if (leg.at) ankle.add(direction(rotation(Math.min(0, leg.tilt ?? 0)), [0, TOE_JOINT_HEIGHT, 0]));
  const pole = leg.kneeTo
    ? direction(hips.rotation, vector(leg.kneeTo, side))
    : ankle
        .clone()
        .sub(root)
        .cross(direction(rotation(0, toeOut * 1.45, bank), OUT));
  const bones = reachEnd(LEG, root, ankle, pole);
  bones.end.rotation = foot;
  return bones;
}

function withToes(bones: LimbBones, ground: number, bend?: number): LegBones {
  const position = toWorld(bones.end, TOE_JOINT);
  const angle = bend ?? bendAgainstGround(bones.end, position.y - TOE_JOINT_HEIGHT - ground);
  return { ...bones, toes: { position, rotation: turned(bones.end.rotation, -angle) } };
}

function bendAgainstGround(foot: Frame, clearance: number): number {
  const dip = -direction(foot.rotation, FORWARD).y;
  if (dip * TOE_LENGTH <= Math.max(0.002, clearance)) return 0;
  const tilt = degrees(Math.atan2(dip, direction(foot.rotation, UP).y));
  const room = degrees(Math.asin(clamp(clearance / TOE_LENGTH, 0, 1)));
  const lacesDown = smoothstep(tilt, 115, 145);
  return clamp(tilt - room, 0, MOST_TOE_BEND) * (1 - lacesDown);
}

export function ballOf(foot: Frame): Vector3 {
  const ball = toWorld(foot, TOE_JOINT);
  return ball.setY(ball.y - TOE_JOINT_HEIGHT);
}

export function lowestOf(...feet: [Frame, ...Frame[]]): Vector3 {
  return minBy(
    feet.flatMap((foot) => [ballOf(foot), toWorld(foot, HEEL)]),
    (point) => point.y,
  ) as Vector3;
}

/** A foot that the blend would swing through the floor passes over it instead. */
export function blendLegs(from: LegBones, to: LegBones, share: number): LegBones {
  const blend = blendChain(LEG, from, to, share);
  const isStepping = !from.stretch || !to.stretch;
  const depth =
    (isStepping ? STEP_CLEARANCE * Math.sin(Math.PI * share) : 0) - lowestOf(blend.end).y;
  if (depth <= 0) return withToes(blend, 0);
  const { upper, end } = blend;
  const ankle = end.position.setY(end.position.y + depth);
  const lifted = reachEnd(LEG, upper.position, ankle, direction(upper.rotation, FORWARD));
  lifted.end.rotation = end.rotation;
  return withToes({ ...lifted, stretch: undefined }, 0);
}
