import {
  createEllipse,
  createRectangle,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
  type Paint,
} from '@tokkun/art';
import range from 'lodash/range';

import type { Area, Interval } from '../../../parts/geometry';
import type { Camera } from '../../../parts/perspective';
import { drawAt } from '../../../parts/placement';
import { createRandom } from '../../../random';
import { drawBook } from './stationery';
import { createLancet } from './town';

/** Courses of blocks in slightly varied tones, to lay over a painted wall. */
export function drawMasonry(
  [left, top, right, bottom]: Area,
  blockWidth: number,
  mortarColor: string,
): Drawing {
  const random = createRandom(blockWidth);
  const blockHeight = blockWidth * 0.44;
  return range(top, bottom, blockHeight).map((y, row) =>
    range(left - ((row % 2) * blockWidth) / 2, right, blockWidth).map((x) => {
      const block = createRectangle(x, y, blockWidth, blockHeight, 4);
      return [
        fillPath(block, mortarColor, random(0, 0.24)),
        strokePath(block, mortarColor, 1.6, 0.26),
      ];
    }),
  );
}

/** Paving on the plane at `floorY`, to lay over a painted floor. */
export function drawFlagstones(
  camera: Camera,
  floorY: number,
  stoneWidth: number,
  [near, far]: Interval,
): Drawing {
  const random = createRandom(stoneWidth);
  const stoneDepth = stoneWidth / 1100;
  return range(near, far, stoneDepth).map((depth, row) =>
    range(-900 - ((row % 2) * stoneWidth) / 2, 900, stoneWidth).map((x) => {
      const stone = camera.createFloor(floorY, [x, x + stoneWidth], [depth, depth + stoneDepth]);
      return [fillPath(stone, INK, random(0, 0.26)), strokePath(stone, INK, 3 / depth, 0.34)];
    }),
  );
}

/** Centred on the origin, with a radius of 100. */
export function drawRoseWindow(glass: Paint, stoneColor: string): Drawing {
  return [
    outlinePath(createEllipse(0, 0, 100), glass, stoneColor, 9),
    strokePath(createEllipse(0, 0, 22) + createEllipse(0, 0, 111), stoneColor, 4),
    range(0, 360, 30).map((angle) =>
      drawAt(
        0,
        0,
        angle,
        1,
        strokePath(
          `M-6-22L-17-62Q-16-80 0-90Q16-80 17-62${createEllipse(22, -84, 8)}`,
          stoneColor,
          3,
        ),
      ),
    ),
  ];
}

/** A two-light window, 60 wide, standing on the origin. */
export function drawLancetWindow(height: number, glass: Paint, stoneColor: string): Drawing {
  const lights = [-15, 15].map((x) => createLancet(x, 0, 30, height - 36)).join('');
  return [
    outlinePath(createLancet(0, 0, 60, height), glass, stoneColor, 6),
    strokePath(
      `${lights}${createEllipse(0, 28 - height, 11)}M-30 ${-height / 3}H30`,
      stoneColor,
      3,
    ),
  ];
}

export function drawBookStack(colors: string[]): Drawing {
  return [
    drawGlow(0, 16, 130, 34, INK),
    colors.map((color, index) =>
      drawAt((index % 2) * 14, -index * 32, (index % 3) * 2 - 2, 1, drawBook(color)),
    ),
  ];
}
