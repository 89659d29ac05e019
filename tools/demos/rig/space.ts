import { Euler, MathUtils, Matrix4, Quaternion, Vector3 } from 'three';

/** Metres. Y is up, the standing figure faces +Z, and +X is its left. */
export type Vec = readonly [x: number, y: number, z: number];
export type Point = Vec | Vector3;

export interface Frame {
  position: Vector3;
  rotation: Quaternion;
}

export const SIDES = ['left', 'right'] as const;
export type Side = (typeof SIDES)[number];
export const SIGN = { left: 1, right: -1 } as const;
export const OTHER = { left: 'right', right: 'left' } as const;

export const ORIGIN: Vec = [0, 0, 0];
export const OUT: Vec = [1, 0, 0];
export const IN: Vec = [-1, 0, 0];
export const UP: Vec = [0, 1, 0];
export const DOWN: Vec = [0, -1, 0];
export const FORWARD: Vec = [0, 0, 1];
export const BACK: Vec = [0, 0, -1];

export const { degToRad: radians, radToDeg: degrees, clamp, lerp, smoothstep } = MathUtils;

export function bySide<T>(make: (side: Side) => T): Record<Side, T> {
  return { left: make('left'), right: make('right') };
}

/** Always a fresh vector. For the right side, an outward x becomes a true x. */
export function vector(point: Point, side: Side = 'left'): Vector3 {
  const copy = point instanceof Vector3 ? point.clone() : new Vector3(point[0], point[1], point[2]);
  copy.x *= SIGN[side];
  return copy;
}

export function shifted(point: Point, by: Point): Vector3 {
  return vector(point).add(vector(by));
}

export function midpoint(from: Point, to: Point): Vector3 {
  return vector(from).lerp(vector(to), 0.5);
}

const euler = new Euler(0, 0, 0, 'YXZ');

/** Degrees about Z, then about X, then about Y. */
export function rotation(x = 0, y = 0, z = 0): Quaternion {
  return new Quaternion().setFromEuler(euler.set(radians(x), radians(y), radians(z)));
}

/** A rotation turned further about its own axes. */
export function turned(from: Quaternion, x = 0, y = 0, z = 0): Quaternion {
  return rotation(x, y, z).premultiply(from);
}

export function direction(of: Quaternion, local: Point): Vector3 {
  return vector(local).applyQuaternion(of);
}

export function toWorld(frame: Frame, local: Point): Vector3 {
  return direction(frame.rotation, local).add(frame.position);
}

export function toLocal(frame: Frame, world: Point): Vector3 {
  return vector(world).sub(frame.position).applyQuaternion(frame.rotation.clone().invert());
}

/** A frame at a point, tipped forward by `pitch` and then turned left by `yaw`. */
export function frameAt(position: Point, pitch = 0, yaw = 0): Frame {
  return { position: vector(position), rotation: rotation(pitch, yaw) };
}

/** The unit part of `wish` that is square to the unit `axis`. */
export function squareTo(wish: Vector3, axis: Vector3): Vector3 {
  return wish.clone().addScaledVector(axis, -wish.dot(axis)).normalize();
}

const basis = new Matrix4();

export function fromAxes(x: Vector3, y: Vector3): Quaternion {
  return new Quaternion().setFromRotationMatrix(basis.makeBasis(x, y, x.clone().cross(y)));
}

export function degreesBetween(first: Vector3, second: Vector3): number {
  return degrees(first.angleTo(second));
}

/** A point on a circle about the X axis: 0° is below the centre, 90° ahead and 180° above. */
export function onArc([x, y, z]: Vec, radius: number, angle: number): Vec {
  return [x, y - radius * Math.cos(radians(angle)), z + radius * Math.sin(radians(angle))];
}
