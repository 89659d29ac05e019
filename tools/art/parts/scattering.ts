import type { Drawing } from '@tokkun/art';
import times from 'lodash/times';

import { createRandom } from '../random';
import { sampleCurve, samplePath, splitSubpaths } from './curves';
import type { Area } from './geometry';
import { drawAt, drawCopies } from './placement';

/** Copies of `drawing` at seeded positions and sizes, each rotated by at most `maxAngle`. */
export function scatterCopies(
  count: number,
  [left, top, right, bottom]: Area,
  drawing: Drawing,
  maxAngle = 180,
): Drawing {
  const random = createRandom(count * 31 + Math.abs(left + bottom));
  return times(count, () =>
    drawCopies(
      `${random(left, right)} ${random(top, bottom)} ${random(-maxAngle, maxAngle)} ${random(0.4, 1)}`,
      drawing,
    ),
  );
}

/** Copies of `drawing` whose x axis follows `path`. Each one's scale is 1 ± `scaleJitter`. */
export function scatterAlongPath(
  path: string,
  spacing: number,
  drawing: Drawing,
  scaleJitter = 0,
): Drawing {
  const random = createRandom(path.length);
  return splitSubpaths(path)
    .flatMap((subpath) => samplePath(subpath, spacing))
    .map(({ x, y, angle }) =>
      drawCopies(`${x} ${y} ${angle} ${1 + random(-scaleJitter, scaleJitter)}`, drawing),
    );
}

/** Upright copies of `drawing` along `curve`, with jittered positions and scales. */
export function scatterAlongCurve(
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

/** Upright copies of `drawing` that fill the ellipse inside `area`, painted from back to front. */
export function scatterInEllipse(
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
