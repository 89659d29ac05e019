import type { Point } from '@tokkun/art';

export type Area = readonly [left: number, top: number, right: number, bottom: number];

export type Interval = readonly [min: number, max: number];

/** In degrees, clockwise from the positive x axis. */
export function getDirection([startX, startY]: Point, [endX, endY]: Point): number {
  return (Math.atan2(endY - startY, endX - startX) * 180) / Math.PI;
}

export function getDistance([startX, startY]: Point, [endX, endY]: Point): number {
  return Math.hypot(endX - startX, endY - startY);
}
