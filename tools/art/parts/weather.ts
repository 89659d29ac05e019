import {
  applyBlur,
  createEllipse,
  drawGlow,
  drawStrokes,
  fillPath,
  mixColors,
  strokePath,
  type Drawing,
  type Point,
  type Segment,
} from '@tokkun/art';
import times from 'lodash/times';

import { createRandom } from '../random';
import { sampleCurve } from './curves';
import type { Area } from './geometry';
import { drawAt } from './placement';

/** A bank of cloud along `curve`, in three tiers, lit from the side that the last argument points to. */
export function drawCloud(
  curve: string,
  thickness: number,
  color: string,
  edgeColor: string,
  [offsetX, offsetY]: Point,
): Drawing {
  const random = createRandom(thickness + curve.length);
  const createOutline = (): string =>
    sampleCurve(curve, 150)
      .map(({ point: [x, y], ratio }) => {
        const spread = thickness * (0.1 + Math.sin(ratio * Math.PI));
        const offset = random(-1, 1);
        const radius = spread * (0.5 - 0.4 * Math.abs(offset)) * random(0.6, 1.1);
        return createEllipse(
          x + random(-0.6, 0.6) * spread,
          y + offset * spread * 0.8,
          radius * 1.5 + 9,
          radius * 0.9,
        );
      })
      .join('');
  return [0.8, 0.36, 0].map((lightRatio, tier) =>
    applyBlur(
      1.4 + tier * 1.6,
      drawAt(
        offsetX * (1 - tier * 1.7),
        offsetY * (1 - tier * 1.7),
        0,
        1,
        fillPath(createOutline(), mixColors(color, edgeColor, lightRatio)),
      ),
    ),
  );
}

export function drawRain(
  count: number,
  [left, top, right, bottom]: Area = [0, -40, 840, 1560],
): Drawing {
  const random = createRandom(count);
  const drops = times(count, (): Segment => {
    const [x, y, length] = [random(left, right), random(top, bottom), random(40, 130)];
    return [x, y, x - length * 0.2, y + length, length / 55];
  });
  return drawStrokes(drops, '#D4E8FF', 0.36);
}

/** The broken streak that a light leaves on a wet floor. */
export function drawReflection(
  x: number,
  top: number,
  length: number,
  width: number,
  color: string,
): Drawing {
  const random = createRandom(Math.round(x + top));
  const streaks = times(22, (index) => {
    const ratio = index / 22;
    const [center, y, halfWidth] = [
      x + random(-0.3, 0.3) * width,
      top + length * ratio ** 1.3,
      width * random(0.2, 0.8),
    ];
    return drawStrokes(
      [[center - halfWidth, y, center + halfWidth, y, 3 + ratio * 8]],
      color,
      0.6 * (1 - ratio),
    );
  });
  return [drawGlow(x, top + length * 0.42, width, length * 0.55, color, 0.45), streaks];
}

export function drawRipples(top: number): Drawing {
  const random = createRandom(top);
  const rings = times(22, () => {
    const [x, y] = [random(0, 800), random(top, 1560)];
    const radius = 8 + (y - top) * random(0.03, 0.08);
    return createEllipse(x, y, radius, radius / 4) + createEllipse(x, y, radius / 2, radius / 8);
  });
  return strokePath(rings.join(''), '#BCD8FF', 1.4, 0.3);
}
