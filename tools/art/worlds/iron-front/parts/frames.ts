import { applyTransform, createPolygon, type Drawing, type Point } from '@tokkun/art';

import {
  addVectors,
  getCrossProduct,
  normalizeVector,
  scaleVector,
  subtractVectors,
  sumVectors,
  type Vector,
} from './vectors';

/** Converts a part's local coordinates to scene coordinates. */
export type Frame = (local: Vector) => Vector;

/** A position on the canvas, with its scene depth. Poses are written in anchors. */
export type Anchor = Vector;

/** In degrees. Positive values turn a part's front to the right, down and clockwise. */
export type Rotation = readonly [yaw?: number, pitch?: number, roll?: number];

const CAMERA_DISTANCE = 1000;
export const CAMERA: Vector = [0, 0, CAMERA_DISTANCE];

export function getPerspectiveScale(z: number): number {
  return CAMERA_DISTANCE / (CAMERA_DISTANCE - z);
}

export function projectPoint([x, y, z]: Vector): Point {
  return [x * getPerspectiveScale(z), y * getPerspectiveScale(z)];
}

export function projectPolygon(points: readonly Vector[]): string {
  return createPolygon(points.map(projectPoint));
}

export function unprojectAnchor([x, y, z]: Anchor): Vector {
  return [x / getPerspectiveScale(z), y / getPerspectiveScale(z), z];
}

export function getAnchor(frame: Frame, local: Vector): Anchor {
  const point = frame(local);
  return [...projectPoint(point), point[2]];
}

function rotatePair(first: number, second: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  const [cosine, sine] = [Math.cos(radians), Math.sin(radians)];
  return [first * cosine - second * sine, first * sine + second * cosine];
}

/** `offset` and `rotation` are relative to `parent`. */
export function nestFrame(
  parent: Frame,
  offset: Vector,
  rotation: Rotation = [],
  scale = 1,
): Frame {
  const [yaw = 0, pitch = 0, roll = 0] = rotation;
  return ([x, y, z]) => {
    const [pitchedZ, pitchedY] = rotatePair(z, y, pitch);
    const [yawedZ, yawedX] = rotatePair(pitchedZ, x, yaw);
    return parent(addVectors(offset, [...rotatePair(yawedX, pitchedY, roll), yawedZ], scale));
  };
}

export function createFrame(anchor: Anchor, rotation: Rotation = [], scale = 1): Frame {
  return nestFrame((point) => point, unprojectAnchor(anchor), rotation, scale);
}

/** A frame at `from` whose z axis points at `to`. */
export function createAimedFrame(from: Anchor, to: Anchor): Frame {
  const origin = unprojectAnchor(from);
  const zAxis = normalizeVector(subtractVectors(unprojectAnchor(to), origin));
  const xAxis = normalizeVector(getCrossProduct([-0.2, -0.25, 1], zAxis));
  const yAxis = getCrossProduct(zAxis, xAxis);
  return ([x, y, z]) =>
    sumVectors([origin, scaleVector(xAxis, x), scaleVector(yAxis, y), scaleVector(zAxis, z)]);
}

/** Lays flat `drawing` on the xy plane of `frame`. The mapping is affine, and exact at the origin. */
export function drawOnPlane(frame: Frame, drawing: Drawing): Drawing {
  const [x, y] = projectPoint(frame([0, 0, 0]));
  const [rightX, rightY] = projectPoint(frame([1, 0, 0]));
  const [downX, downY] = projectPoint(frame([0, 1, 0]));
  const matrix = [rightX - x, rightY - y, downX - x, downY - y, x, y];
  return applyTransform(`matrix(${matrix.map((value) => value.toFixed(4)).join(' ')})`, drawing);
}
