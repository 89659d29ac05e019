import type { Scene } from '../demo';
import type { LimbBones } from '../rig/body';
import { missesOf } from '../rig/goals';
import type { TrunkAngles } from '../rig/pose';
import { OUT, SIDES, degreesBetween, direction, type Side } from '../rig/space';
import { anklePoint, elbowBend, hipBend, kneeBend, wristBend, type Measure } from './measures';
import { outOfRange, overLimit, type Reading } from './reading';

const TOLERANCE = 0.012;
/** A hand placed from the chest touches nothing fixed, so a little too far is just a straight arm. */
const LOCKOUT_TOLERANCE = 0.04;

function footTwist(side: Side): Measure {
  return ({ legs }) =>
    degreesBetween(
      direction(legs[side].end.rotation, OUT),
      direction(legs[side].lower.rotation, OUT),
    );
}

const LIMB_LIMITS = [
  ['knee bend', kneeBend, [0, 160]],
  ['elbow bend', elbowBend, [0, 160]],
  ['hip bend', hipBend, [-45, 165]],
  ['wrist bend', wristBend, [0, 105]],
  ['ankle point', anklePoint, [-48, 80]],
  ['foot twist', footTwist, [0, 60]],
] as const;

const TRUNK_LIMITS: [keyof TrunkAngles, [number, number]][] = [
  ['curl', [-60, 75]],
  ['bend', [-45, 45]],
  ['twist', [-80, 80]],
  ['nod', [-55, 55]],
  ['headTilt', [-45, 45]],
  ['look', [-80, 80]],
];

export function jointLimits({ body }: Scene): Reading[] {
  return [
    ...SIDES.flatMap((side) =>
      LIMB_LIMITS.flatMap(([name, measure, range]) =>
        outOfRange(measure(side)(body), range, `${side} ${name}`),
      ),
    ),
    ...TRUNK_LIMITS.flatMap(([name, range]) => outOfRange(body.pose.angles[name], range, name)),
  ];
}

function shortfall({ stretch }: LimbBones): number {
  return stretch ? stretch.span - stretch.lengths[0] - stretch.lengths[1] : 0;
}

/** Every pin is reached and every goal met. */
export function reach({ body }: Scene): Reading[] {
  return [
    ...SIDES.flatMap((side) =>
      overLimit(
        shortfall(body.arms[side]),
        body.pose.arms[side].on === 'chest' ? LOCKOUT_TOLERANCE : TOLERANCE,
        `the ${side} arm falls short of its pin`,
      ),
    ),
    ...missesOf(body).flatMap(({ goal, metres }) =>
      overLimit(Math.abs(metres), TOLERANCE, `${goal} misses`),
    ),
  ];
}
