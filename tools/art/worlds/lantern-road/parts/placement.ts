import { applyTransform, type Drawing } from '@tokkun/art';
import range from 'lodash/range';
import times from 'lodash/times';

import { createRandom } from '../../../random';
import { parseNumbers, samplePath, splitSubpaths } from './geometry';

export type Bounds = readonly [left: number, top: number, right: number, bottom: number];

/**
 * One copy of `drawing` for each comma-separated `x y [angle [scaleX [scaleY]]]` in `placements`.
 * A negative `scaleX` mirrors the copy.
 */
export function drawAt(placements: string, drawing: Drawing): Drawing {
  return placements.split(',').map((placement) => {
    const [x, y, angle = 0, scaleX = 1, scaleY = Math.abs(scaleX)] = parseNumbers(placement);
    return applyTransform(
      `translate(${x} ${y}) rotate(${angle}) scale(${scaleX} ${scaleY})`,
      drawing,
    );
  });
}

/** Copies of `drawing` whose x axis follows `path`. Each one's scale is 1 ± `scaleJitter`. */
export function repeatAlongPath(
  path: string,
  spacing: number,
  drawing: Drawing,
  scaleJitter = 0,
): Drawing {
  const random = createRandom(path.length);
  return splitSubpaths(path)
    .flatMap((subpath) => samplePath(subpath, spacing))
    .map(({ x, y, angle }) =>
      drawAt(`${x} ${y} ${angle} ${1 + random(-scaleJitter, scaleJitter)}`, drawing),
    );
}

export function repeatAroundOrigin(count: number, drawing: Drawing): Drawing {
  return times(count, (index) => applyTransform(`rotate(${(index * 360) / count})`, drawing));
}

/** Copies of `drawing` at seeded positions and sizes, each rotated by at most `maxAngle`. */
export function scatterCopies(
  count: number,
  [left, top, right, bottom]: Bounds,
  drawing: Drawing,
  maxAngle = 180,
): Drawing {
  const random = createRandom(count * 31 + Math.abs(left + bottom));
  return times(count, () =>
    drawAt(
      `${random(left, right)} ${random(top, bottom)} ${random(-maxAngle, maxAngle)} ${random(0.4, 1)}`,
      drawing,
    ),
  );
}

/** Copies of `drawing` on a grid whose odd rows are offset by half of `spacing`. */
export function tileCopies(
  spacing: number,
  [left, top, right, bottom]: Bounds,
  drawing: Drawing,
): Drawing {
  return range(top, bottom, spacing * 0.8).map((y, row) =>
    range(left + ((row % 2) * spacing) / 2, right, spacing).map((x) =>
      drawAt(`${x} ${y}`, drawing),
    ),
  );
}
