import {
  createEllipse,
  createPolygon,
  createRectangle,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
  type Point,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawBeam } from '../../../parts/beams';
import type { Area } from '../../../parts/geometry';
import { createEvenGradient } from '../../../parts/gradients';
import { drawSizedCopies } from '../../../parts/placement';
import { createRandom } from '../../../random';
import { createLampGradient } from './features';
import { WINDOW_LIGHT } from './scenery';

/** Scattered bricks that suggest a whole wall. */
export function drawBrickwork([left, top, right, bottom]: Area, colors: string[]): Drawing {
  const random = createRandom(bottom);
  const bricks = range(top, bottom, 26).flatMap((y, row) =>
    range(left - (row % 2) * 30, right, 60).map((x) => createRectangle(x, y, 55, 21, 2)),
  );
  return colors.map((color) =>
    fillPath(bricks.filter(() => random(0, 1) < 0.3).join(''), color, 0.3),
  );
}

/** `positions` is as `drawSizedCopies` takes it. */
export function drawHangingLamps(positions: string): Drawing {
  return drawSizedCopies(positions, [
    strokePath('M0 -2000V-30', INK, 4),
    drawBeam([0, 0], [0, 520], 480, WINDOW_LIGHT, 0.26),
    drawGlow(0, 10, 170, 150, '#FFB85A', 0.75),
    fillPath(createEllipse(0, 4, 17), '#FFFBE0'),
    outlinePath(
      'M-54 2Q-40 -26 -12 -30V-46H12V-30Q40 -26 54 2Z',
      createEvenGradient(['#4C7A66', '#16302E'], 0),
      INK,
      3,
    ),
  ]);
}

/** Each lantern stands on its position. */
export function drawLanterns(positions: string): Drawing {
  return drawSizedCopies(positions, [
    drawGlow(0, -44, 230, 200, '#FF9E3E', 0.7),
    outlinePath(
      'M-18 -14Q-30 -44 -13 -72H13Q30 -44 18 -14Z',
      createLampGradient('#FFB43E'),
      INK,
      3,
    ),
    fillPath('M-28 0L-22 -16H22L28 0ZM-20 -70L-10 -88H10L20 -70Z', '#2A2038'),
    strokePath('M-24 -12Q-40 -60 -16 -80Q0 -130 16 -80Q40 -60 24 -12', '#2A2038', 3.5),
  ]);
}

/** Alternate floor tiles in one-point perspective, from `top` to the bottom edge. */
export function createFloorTiles([x, y]: Point, top: number): string {
  const getCorner = (column: number, row: number): Point => {
    const scale = 1 / (1 - row * 0.085);
    return [x + column * 64 * scale, y + (top - y) * scale];
  };
  return range(11)
    .flatMap((row) =>
      range(-8 + (row % 2), 8, 2).map((column) =>
        createPolygon([
          getCorner(column, row),
          getCorner(column + 1, row),
          getCorner(column + 1, row + 1),
          getCorner(column, row + 1),
        ]),
      ),
    )
    .join('');
}
