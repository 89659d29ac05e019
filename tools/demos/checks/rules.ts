import sumBy from 'lodash/sumBy';
import { Box3, Line3, Vector3 } from 'three';

import type { Body } from '../rig/body';
import { locate, type Landmark } from '../rig/landmarks';
import { SIDES, SIGN, toLocal, type Side } from '../rig/space';
import { volumesOf } from '../rig/volumes';
import { elbowBend, hipBend, kneeBend, offset, type Measure } from './measures';
import { outOfRange, overLimit, type Reading } from './reading';

/** Judges the bodies of a whole loop, among which are its keys. */
export type FormRule = (bodies: Body[], keys: Body[]) => Reading[];

type Range = readonly [least: number, most: number];

export function always(what: string, measure: Measure, range: Range): FormRule {
  return (bodies) => bodies.flatMap((body) => outOfRange(measure(body), range, what));
}

/** The measure's greatest value in the loop must be in the range. */
export function peaks(what: string, measure: Measure, range: Range): FormRule {
  return (bodies) => outOfRange(Math.max(...bodies.map(measure)), range, `the greatest ${what}`);
}

/** The measure's least value in the loop must be in the range. */
export function bottoms(what: string, measure: Measure, range: Range): FormRule {
  return (bodies) => outOfRange(Math.min(...bodies.map(measure)), range, `the least ${what}`);
}

export function staysStill(landmark: Landmark, metres = 0.04): FormRule {
  return (bodies) => {
    const path = new Box3().setFromPoints(bodies.map((body) => locate(body, landmark)));
    return overLimit(path.getSize(new Vector3()).length(), metres, `${landmark} moves`);
  };
}

export const flatBack = always(
  'the rounding of the back',
  (body) => body.pose.angles.curl,
  [-18, 8],
);

export const squatDepth = bottoms(
  'height of the hips over the knees',
  offset('y', 'hips', 'knees'),
  [-0.25, 0.04],
);

/** The joint straightens at some point of the rep. */
export function locksOut(joint: 'elbow' | 'knee' | 'hip', side: Side = 'left'): FormRule {
  return bottoms(
    `${joint} bend`,
    { elbow: elbowBend, knee: kneeBend, hip: hipBend }[joint](side),
    [-20, 18],
  );
}

/** The hips stay on the line from the shoulders to `end`. */
export function straightBody(end: Landmark = 'ankles'): FormRule {
  const sag: Measure = (body) => {
    const hips = locate(body, 'hips');
    const line = new Line3(locate(body, 'shoulders'), locate(body, end));
    return line.closestPointToPoint(hips, true, new Vector3()).distanceTo(hips);
  };
  return always('the sag or pike of the hips', sag, [0, 0.04]);
}

export const barOverMidfoot = always(
  'the bar ahead of the ankles',
  offset('z', 'hands', 'ankles'),
  [-0.02, 0.14],
);

function kneeCave({ legs }: Body): number {
  const bent = SIDES.filter((side) => legs[side].bend > 45);
  return Math.max(
    0,
    ...bent.map((side) => -SIGN[side] * toLocal(legs[side].end, legs[side].lower.position).x),
  );
}

export const kneesTrackToes = always('the inward fall of a knee', kneeCave, [0, 0.03]);

function overhang(body: Body): number {
  const volumes = volumesOf(body);
  const total = sumBy(volumes, ({ radius }) => radius ** 3);
  const weight = volumes.reduce(
    (sum, { centre, radius }) => sum.addScaledVector(centre, radius ** 3 / total),
    new Vector3(),
  );
  const feet = volumes
    .filter(({ part }) => /foot|toes/.test(part))
    .map(({ centre }) => centre.setY(0));
  return new Box3().setFromPoints(feet).distanceToPoint(weight.setY(0));
}

/** The body's weight stays over its feet. */
export const balanced = always('the weight beyond the feet', overhang, [0, 0.05]);

/** Applies a rule only to the position that a rep or a hold arrives at, its last key. */
export function atTheEnd(rule: FormRule): FormRule {
  return (_, keys) => rule(keys.slice(-1), keys);
}
