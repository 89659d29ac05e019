import times from 'lodash/times';

import type { Body } from '../rig/body';
import { locate } from '../rig/landmarks';
import { frameAt, shifted, toWorld, vector, type Point, type Vec } from '../rig/space';
import { createBarbell } from './freeWeights';
import { post } from './furniture';
import { beam, block, disc, find, pair, rod, within, type Spot } from './shapes';
import { backdrop, equipment, soft, type Prop } from './solid';

/** Square tubing through the points. */
export function frame(...points: Point[]): Prop {
  return [
    points.slice(1).map((point, index) => beam(points[index] as Point, point)),
    points.slice(1, -1).map((corner) => block(corner, [0.056, 0.056, 0.056])),
  ];
}

/** A padded roller across the body. */
export function roller(at: Spot, { width = 0.42, radius = 0.05 } = {}): Prop {
  return (body) => disc(find(at, body), radius, width, 'pad');
}

/** An arm that swings in its pivot's own plane, with a stub across to the spot that it follows. */
export function lever(pivot: Point, to: Spot): Prop {
  return (body) => {
    const end = find(to, body);
    const elbow = end.clone().setX(vector(pivot).x);
    return [disc(pivot, 0.055, 0.07), beam(pivot, elbow, 0.04), soft(rod(elbow, end))];
  };
}

/** A plate that travels under both soles, with any further parts drawn in its axes. */
export function sled(...parts: Prop[]): Prop {
  return (body) => {
    const feet = frameAt(locate(body, 'ankles'), body.pose.legs.left.tilt);
    const plate = { ...feet, position: toWorld(feet, [0, -0.08, 0.06]) };
    return within(plate, block([0, -0.02, 0], [0.66, 0.04, 0.48], 'iron'), parts);
  };
}

const PLATE_PITCH = 0.05;
const [RESTING_PLATES, LIFTED_PLATES] = [4, 4];

/**
 * A weight stack that stands at `at`. It rises by half of however much `effort`, such as a
 * cable's length, exceeds its least value over the keys.
 */
export function weightStack(
  at: Vec,
  effort: (body: Body) => number,
  { height = 1.4, yaw = 0 } = {},
): Prop {
  return (body, { keys }) => {
    const lift = Math.max(0, effort(body) - Math.min(...keys.map(effort))) / 2;
    const count = RESTING_PLATES + LIFTED_PLATES;
    const plates = times(count, (index) =>
      block(
        [0, 0.07 + index * PLATE_PITCH + (index < RESTING_PLATES ? 0 : lift), 0],
        [0.26, 0.042, 0.11],
        'iron',
      ),
    );
    return backdrop(
      within(
        frameAt(at, 0, yaw),
        plates,
        rod([0, 0.05 + count * PLATE_PITCH + lift, 0], [0, height, 0], 0.005),
        frame([0.18, 0, 0], [0.18, height, 0], [-0.18, height, 0], [-0.18, 0, 0]),
        block([0, 0.02, 0], [0.46, 0.04, 0.24]),
      ),
    );
  };
}

/** A bar between upright rails. The pose must keep the bar at one z, as the rails do. */
export function smithMachine(at: Spot = 'hands'): Prop {
  return (_, { start }) => {
    const { z } = find(at, start);
    const side = (sign: number): Prop => {
      const top: Vec = [0.6 * sign, 2.2, z];
      return [
        rod([0.6 * sign, 0, z], top),
        post([0.6 * sign, 2.2, z - 0.16], 'along'),
        frame(top, shifted(top, [0, 0, -0.16]), [0, 2.2, z - 0.16]),
      ];
    };
    return equipment('machine', createBarbell({ at, plate: 0.13 }), backdrop(pair(side)));
  };
}
