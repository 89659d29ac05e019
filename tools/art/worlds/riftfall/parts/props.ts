import {
  applyTransform,
  createEllipse,
  createLinearGradient,
  createRectangle,
  drawGlow,
  fillPath,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { createRandom } from '../../../random';
import { type Area } from '../../../parts/effects';
import { BRASS, createMaterial, drawAt, drawForm, type Material } from '../../../parts/form';

/** 100 × 200, centered on the origin. */
export function drawDoor(paint: Material): Drawing {
  const panels = [-38, 6]
    .flatMap((left) => [createRectangle(left, -86, 32, 72), createRectangle(left, 22, 32, 64)])
    .join('');
  return [
    drawForm(createRectangle(-50, -100, 100, 200), paint, 6, {
      pattern: [
        drawAt(1.5, 1.5, 0, 1, strokePath(panels, paint.light, 2)),
        outlinePath(panels, paint.shadow, paint.line, 1.6),
      ],
    }),
    drawForm(createEllipse(40, 6, 5), BRASS, 2),
  ];
}

/** A door that stands ajar in a frame full of `lightColor`, with the size of `drawDoor`. */
export function drawOpenDoor(paint: Material, lightColor: string): Drawing {
  const light = createLinearGradient(
    [
      [0.6, lightColor],
      [0.9, '#FFFFFF'],
    ],
    0,
  );
  return [
    drawForm(createRectangle(-58, -108, 116, 212), createMaterial(paint.shadow, lightColor), 5),
    fillPath(createRectangle(-50, -100, 100, 200), light),
    applyTransform('translate(-13 6) skewY(9) scale(0.74 1)', drawDoor(paint)),
    drawGlow(40, 0, 56, 140, lightColor, 0.6),
  ];
}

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
