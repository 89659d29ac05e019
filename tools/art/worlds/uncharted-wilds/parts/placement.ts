import { applyTransform, createSymmetricPath, type Drawing } from '@tokkun/art';
import times from 'lodash/times';

import { type Area } from '../../../parts/effects';
import { drawAt } from '../../../parts/form';
import { sampleCurve } from '../../../parts/geometry';
import { createRandom } from '../../../random';

const FAR_SIDE_SCALE = 0.76;

/** Upright copies of `drawing` along `curve`, with jittered positions and scales. */
export function scatterAlong(
  curve: string,
  count: number,
  scale: number,
  drawing: Drawing,
): Drawing {
  const random = createRandom(curve.length * count);
  return sampleCurve(curve, count).map(({ point: [x, y] }) =>
    drawAt(
      x + random(-12, 12) * scale,
      y + random(-9, 9) * scale,
      0,
      scale * random(0.7, 1.25),
      drawing,
    ),
  );
}

/** `placements` lists "x y angle scale" groups, separated by commas. */
export function drawCopies(placements: string, drawing: Drawing): Drawing {
  return placements.split(',').map((placement) => {
    const [x = 0, y = 0, angle = 0, scale = 1] = placement.trim().split(' ').map(Number);
    return drawAt(x, y, angle, scale, drawing);
  });
}

/** Adds a foreshortened reflection of `nearSide`, for a head in three-quarter view. */
export function addFarSide(nearSide: Drawing): Drawing {
  return [applyTransform(`scale(${-FAR_SIDE_SCALE} 1)`, nearSide), nearSide];
}

/** Like `createSymmetricPath`, with the reflection foreshortened as in `addFarSide`. */
export function createTurnedPath(halfPath: string): string {
  return createSymmetricPath(halfPath).replace(
    /(-?[\d.]+) (-?[\d.]+)/g,
    (_, x: string, y: string) => `${Math.max(Number(x), Number(x) * FAR_SIDE_SCALE)} ${y}`,
  );
}

/** Upright copies of `drawing` that fill the ellipse inside `area`, painted from back to front. */
export function scatterWithin(
  [left, top, right, bottom]: Area,
  count: number,
  scale: number,
  drawing: Drawing,
): Drawing {
  const random = createRandom(count + right - left);
  return times(count, (index) => {
    const ratio = (index + 0.5) / count;
    const offset = random(-1, 1) * Math.sqrt(ratio * (1 - ratio)) * (right - left);
    return drawAt(
      (left + right) / 2 + offset,
      top + ratio * (bottom - top),
      0,
      scale * random(0.7, 1.2),
      drawing,
    );
  });
}
