import { Quaternion, Vector3 } from 'three';

import type { Material } from '../render/palette';
import type { Body } from '../rig/body';
import { locate, type Landmark } from '../rig/landmarks';
import {
  SIDES,
  SIGN,
  UP,
  frameAt,
  midpoint,
  toWorld,
  vector,
  type Frame,
  type Point,
  type Side,
  type Vec,
} from '../rig/space';
import { solidsOf, type Prop, type Solid } from './solid';

/** A fixed point, a landmark of the body, or any point worked out from the body. */
export type Spot = Point | Landmark | ((body: Body) => Point);

export function find(spot: Spot, body: Body): Vector3 {
  if (typeof spot === 'string') return locate(body, spot);
  return vector(typeof spot === 'function' ? spot(body) : spot);
}

export function block(centre: Point, size: Vec, material: Material = 'frame', pitch = 0): Solid {
  return {
    shape: 'box',
    frame: frameAt(centre, pitch),
    halfSize: vector(size).divideScalar(2),
    material,
  };
}

export function ball(centre: Point, radius: number, material: Material = 'iron'): Solid {
  return {
    shape: 'sphere',
    frame: frameAt(centre),
    halfSize: new Vector3().setScalar(radius),
    material,
  };
}

export function rod(from: Point, to: Point, radius = 0.015, material: Material = 'steel'): Solid {
  const along = vector(to).sub(vector(from));
  const halfSize = new Vector3(radius, along.length() / 2, radius);
  const upward = along.setLength(along.y < 0 ? -1 : 1);
  const rotation = new Quaternion().setFromUnitVectors(vector(UP), upward);
  return {
    shape: 'cylinder',
    frame: { position: midpoint(from, to), rotation },
    halfSize,
    material,
  };
}

export function beam(from: Point, to: Point, thickness = 0.055): Solid {
  const solid = rod(from, to, thickness / 2, 'frame');
  return { ...solid, shape: 'box' };
}

/** A cylinder that lies along X: a plate, a wheel, a roller or a crossbar. */
export function disc(
  centre: Point,
  radius: number,
  width: number,
  material: Material = 'iron',
): Solid {
  const half = new Vector3(width / 2, 0, 0);
  return rod(vector(centre).sub(half), vector(centre).add(half), radius, material);
}

/** A bent tube through the points. */
export function tube(
  points: readonly Point[],
  radius = 0.015,
  material: Material = 'steel',
): Solid[] {
  return [
    ...points.slice(1).map((point, index) => rod(points[index] as Point, point, radius, material)),
    ...(radius < 0.01 ? [] : points.slice(1, -1).map((bend) => ball(bend, radius, material))),
  ];
}

/** Parts drawn in a frame's own axes: a bone's, to ride on it, or one from `frameAt`. */
export function within(frame: Frame, ...parts: Prop[]): Prop {
  return (body, loop) =>
    solidsOf(parts, body, loop).map((solid) => ({
      ...solid,
      frame: {
        position: toWorld(frame, solid.frame.position),
        rotation: frame.rotation.clone().multiply(solid.frame.rotation),
      },
    }));
}

/** One for each side; `sign` is 1 on the left and -1 on the right. */
export function pair(make: (sign: number, side: Side) => Prop): Prop {
  return SIDES.map((side) => make(SIGN[side], side));
}
