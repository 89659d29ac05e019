import {
  createLinearGradient,
  createPolygon,
  createRectangle,
  createTones,
  fillPath,
  mixColors,
  outlinePath,
  type Drawing,
  type Point,
} from '@tokkun/art';

import type { Interval } from './geometry';
import { drawAt } from './placement';

/** One-point perspective. At a depth of 1, x and y are canvas offsets from the vanishing point. */
export interface Camera {
  projectPoint(x: number, y: number, depth: number): Point;
  /** Places `drawing` upright, facing the camera. */
  drawUpright(x: number, y: number, depth: number, drawing: Drawing): Drawing;
  createWall(x: number, heights: Interval, depths: Interval): string;
  createFloor(y: number, widths: Interval, depths: Interval): string;
  drawBox(widths: Interval, heights: Interval, depths: Interval, color: string): Drawing;
}

export function createCamera(vanishingX: number, vanishingY: number): Camera {
  const projectPoint: Camera['projectPoint'] = (x, y, depth) => [
    vanishingX + x / depth,
    vanishingY + y / depth,
  ];
  const createWall: Camera['createWall'] = (x, [top, bottom], [near, far]) =>
    createPolygon([
      projectPoint(x, top, near),
      projectPoint(x, top, far),
      projectPoint(x, bottom, far),
      projectPoint(x, bottom, near),
    ]);
  const createFloor: Camera['createFloor'] = (y, [left, right], [near, far]) =>
    createPolygon([
      projectPoint(left, y, near),
      projectPoint(left, y, far),
      projectPoint(right, y, far),
      projectPoint(right, y, near),
    ]);
  const drawUpright: Camera['drawUpright'] = (x, y, depth, drawing) =>
    drawAt(...projectPoint(x, y, depth), 0, 1 / depth, drawing);
  const drawBox: Camera['drawBox'] = ([left, right], [top, bottom], depths, color) => {
    const { base, shadow, deep, light } = createTones(color);
    const front = createLinearGradient([
      [0, base],
      [1, shadow],
    ]);
    return [
      outlinePath(createWall(left > 0 ? left : right, [top, bottom], depths), shadow, deep, 1),
      top > 0 &&
        outlinePath(createFloor(top, [left, right], depths), mixColors(base, light, 0.6), deep, 1),
      bottom < 0 && fillPath(createFloor(bottom, [left, right], depths), deep),
      drawUpright(
        0,
        0,
        depths[0],
        outlinePath(createRectangle(left, top, right - left, bottom - top), front, deep, 2),
      ),
    ];
  };
  return { projectPoint, drawUpright, createWall, createFloor, drawBox };
}
