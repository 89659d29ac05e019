import type { Body } from '../rig/body';
import { locate, type Landmark } from '../rig/landmarks';
import {
  FORWARD,
  UP,
  degrees,
  degreesBetween,
  direction,
  toLocal,
  vector,
  type Side,
} from '../rig/space';

/** A number read off the body: degrees for an angle, metres for a length. */
export type Measure = (body: Body) => number;

export const kneeBend =
  (side: Side = 'left'): Measure =>
  (body) =>
    body.legs[side].bend;

export const elbowBend =
  (side: Side = 'left'): Measure =>
  (body) =>
    body.arms[side].bend;

/** How far the thigh is ahead of the trunk's line; negative is behind it. */
export function hipBend(side: Side = 'left'): Measure {
  return ({ trunk, legs }) => {
    const thigh = toLocal(
      { ...trunk.hips, position: legs[side].upper.position },
      legs[side].lower.position,
    );
    // A thigh that is out to the side has little bend, however it leans from there.
    return degrees(
      thigh.z < 0 ? Math.asin(thigh.z / thigh.length()) : Math.atan2(thigh.z, -thigh.y),
    );
  };
}

/** How far the foot is pointed; negative is pulled towards the shin. */
export function anklePoint(side: Side = 'left'): Measure {
  return ({ legs }) =>
    degreesBetween(
      direction(legs[side].end.rotation, FORWARD),
      direction(legs[side].lower.rotation, UP),
    ) - 90;
}

export function wristBend(side: Side = 'left'): Measure {
  return ({ arms }) =>
    degreesBetween(
      direction(arms[side].end.rotation, UP),
      direction(arms[side].lower.rotation, UP),
    );
}

/** The upper arm's angle from the trunk: 0 at the side, 180 overhead. */
export function armRaise(side: Side = 'left'): Measure {
  return ({ arms, trunk }) =>
    degreesBetween(direction(arms[side].upper.rotation, UP), direction(trunk.chest.rotation, UP));
}

/** The trunk's angle from upright, whichever way it leans. */
export const trunkLean: Measure = (body) =>
  degreesBetween(locate(body, 'shoulders').sub(locate(body, 'hips')), vector(UP));

/** A landmark's coordinate, less that of another if one is given. */
export function offset(axis: 'x' | 'y' | 'z', of: Landmark, from?: Landmark): Measure {
  return (body) => locate(body, of)[axis] - (from ? locate(body, from)[axis] : 0);
}

export function gap(from: Landmark, to: Landmark): Measure {
  return (body) => locate(body, from).distanceTo(locate(body, to));
}
