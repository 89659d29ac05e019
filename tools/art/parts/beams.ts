import {
  applyBlur,
  applyTransform,
  clipToPath,
  createLinearGradient,
  createPolygon,
  drawGlow,
  fillPath,
  formatPoint,
  getPolarPoint,
  type Drawing,
  type Point,
} from '@tokkun/art';

import { getDirection, getDistance } from './geometry';
import { createFade } from './gradients';

export function drawRays(
  origin: Point,
  radius: number,
  angles: number[],
  color: string,
  opacity: number,
): Drawing {
  const wedges = angles.map((angle, index) =>
    createPolygon([
      origin,
      getPolarPoint(origin, radius, angle),
      getPolarPoint(origin, radius, angle + 3 + (index % 3) * 3),
    ]),
  );
  return applyBlur(
    4,
    clipToPath(wedges.join(''), drawGlow(...origin, radius, radius, color, opacity)),
  );
}

/** A cone of light that fades from its source to `end`, where it is `width` wide. */
export function drawBeam(
  [x, y]: Point,
  end: Point,
  width: number,
  color: string,
  opacity = 0.6,
): Drawing {
  const length = getDistance([x, y], end);
  const angle = getDirection([x, y], end);
  const gradient = createLinearGradient(
    [
      [0, color],
      [0.5, color, 0.4],
      [1, color, 0],
    ],
    0,
  );
  const cone = `M0 ${-width / 16}L${length} ${-width / 2}V${width / 2}L0 ${width / 16}Z`;
  return applyTransform(`translate(${x} ${y}) rotate(${angle})`, fillPath(cone, gradient, opacity));
}

/** A soft cone of light from `origin`. An `angle` of 0 points down. */
export function drawSpotlight(
  origin: Point,
  angle: number,
  length: number,
  width: number,
  color: string,
  opacity = 0.4,
): Drawing {
  const cone = `M-10 0H10L${width / 2} ${length}H${-width / 2}Z`;
  return applyTransform(
    `translate(${formatPoint(origin)}) rotate(${angle})`,
    fillPath(cone, createFade(color), opacity),
  );
}
