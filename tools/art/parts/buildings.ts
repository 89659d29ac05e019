import { createRectangle, fillPath, strokePath, type Drawing } from '@tokkun/art';
import range from 'lodash/range';

import { createRandom } from '../random';
import type { Area } from './geometry';
import { drawAt } from './placement';

/** A grid of windows of width `size`, of which a share of `litRatio` is included. */
export function createWindows(
  seed: number,
  [left, top, right, bottom]: Area,
  size: number,
  litRatio: number,
): string {
  const random = createRandom(seed);
  return range(top, bottom - size, size * 2.5)
    .flatMap((y) =>
      range(left, right - size, size * 1.9).map((x) =>
        random(0, 1) < litRatio ? `M${x} ${y}h${size}v${size * 1.4}h${-size}Z` : '',
      ),
    )
    .join('');
}

/** Towers that stand on the bottom of `area`. The tallest reach its top. */
export function drawSkyline(
  seed: number,
  [left, top, right, bottom]: Area,
  towerWidth: number,
  color: string,
  windowColor = '#FFD98A',
): Drawing {
  const random = createRandom(seed);
  return range(left, right - towerWidth / 2, towerWidth * 0.85).map((x, index) => {
    const width = towerWidth * random(0.75, 1.05);
    const y = top + (bottom - top) * random(0, 0.6);
    const inset = width * random(0.15, 0.35);
    const mast =
      index % 3 === 0 ? createRectangle(x + width / 2, y - width * 0.7, width / 24, width) : '';
    return [
      fillPath(
        createRectangle(x, y, width, bottom - y) +
          createRectangle(x + inset, y - inset, width - 2 * inset, inset + 1) +
          mast,
        color,
      ),
      fillPath(createRectangle(x, y, width * 0.12, bottom - y), '#BBD4FF', 0.16),
      fillPath(createRectangle(x + width * 0.7, y, width * 0.3, bottom - y), '#0A0A28', 0.22),
      fillPath(
        createWindows(
          seed * 31 + index,
          [x + width * 0.18, y + width * 0.15, x + width * 0.92, bottom],
          towerWidth / 11,
          0.36,
        ),
        windowColor,
        0.85,
      ),
    ];
  });
}

/** The feet are at the origin. */
export function drawLadder(height: number, color: string): Drawing {
  const rungs = range(30, height, 40).map(
    (y) => `M${-34 + (y / height) * 10} ${-y}H${34 - (y / height) * 10}`,
  );
  const frame = `M-34 0L-24 ${-height}M34 0L24 ${-height}${rungs.join('')}`;
  return [strokePath(frame, '#141430', 10), drawAt(-1, -2, 0, 1, strokePath(frame, color, 4))];
}
