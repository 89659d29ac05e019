import { applyTransform, type Drawing, type Point } from '@tokkun/art';
import range from 'lodash/range';
import times from 'lodash/times';

import type { Area } from './geometry';
import { parseNumbers, parseSpine } from './parsing';

export function drawAt(
  x: number,
  y: number,
  angle: number,
  scale: number,
  drawing: Drawing,
): Drawing {
  return applyTransform(`translate(${x} ${y}) rotate(${angle}) scale(${scale})`, drawing);
}

export function flipHorizontally(drawing: Drawing): Drawing {
  return applyTransform('scale(-1 1)', drawing);
}

/**
 * One copy of `drawing` for each comma-separated `x y [angle [scaleX [scaleY]]]` in `placements`.
 * A negative `scaleX` mirrors the copy.
 */
export function drawCopies(placements: string, drawing: Drawing): Drawing {
  return placements.split(',').map((placement) => {
    const [x, y, angle = 0, scaleX = 1, scaleY = Math.abs(scaleX)] = parseNumbers(placement);
    return applyTransform(
      `translate(${x} ${y}) rotate(${angle}) scale(${scaleX} ${scaleY})`,
      drawing,
    );
  });
}

/** `positions` holds triples of x, y and size. `drawing` is 100 units in size. */
export function drawSizedCopies(positions: string, drawing: Drawing): Drawing {
  return parseSpine(positions).map(([x, y, size]) =>
    applyTransform(`translate(${x} ${y}) scale(${size / 100})`, drawing),
  );
}

/** Draws a copy of `drawing` under each of `transforms`. */
export function applyTransforms(transforms: readonly string[], drawing: Drawing): Drawing {
  return transforms.map((transform) => applyTransform(transform, drawing));
}

export function repeatAroundOrigin(count: number, drawing: Drawing): Drawing {
  return times(count, (index) => applyTransform(`rotate(${(index * 360) / count})`, drawing));
}

/** Copies of `drawing` on a grid whose odd rows are offset by half of `spacing`. */
export function tileCopies(
  spacing: number,
  [left, top, right, bottom]: Area,
  drawing: Drawing,
): Drawing {
  return range(top, bottom, spacing * 0.8).map((y, row) =>
    range(left + ((row % 2) * spacing) / 2, right, spacing).map((x) =>
      drawCopies(`${x} ${y}`, drawing),
    ),
  );
}

/** Calls `drawItem` for each of `scales`, with the origin on the vanishing point. */
export function repeatInDepth(
  [x, y]: Point,
  scales: number[],
  drawItem: (scale: number) => Drawing,
): Drawing {
  return scales.map((scale) =>
    applyTransform(`translate(${x} ${y}) scale(${scale})`, drawItem(scale)),
  );
}
