import {
  applyBlur,
  applyTransform,
  clipToPath,
  createEllipse,
  createLinearGradient,
  createPolygon,
  fillPath,
  type Drawing,
  type Point,
} from '@tokkun/art';
import range from 'lodash/range';

import { createEvenGradient } from '../../../parts/gradients';
import { parseSpine } from '../../../parts/parsing';
import { drawParticles } from '../../../parts/particles';
import { createRandom } from '../../../random';

/** `banks` holds triples of x, y and width. Each bank is lit along its lower edge. */
export function drawClouds(banks: string, color: string, litColor: string): Drawing {
  const random = createRandom(banks.length);
  const path = parseSpine(banks)
    .flatMap(([x, y, width]) =>
      range(44).map(() => {
        const offset = random(-0.5, 0.5);
        const height = (0.56 - Math.abs(offset)) * width * random(0.05, 0.16);
        return createEllipse(
          x + offset * width,
          y - height + random(-20, 20),
          width * random(0.04, 0.12),
          height,
        );
      }),
    )
    .join('');
  return applyBlur(1.6, [
    fillPath(path, litColor),
    clipToPath(path, applyBlur(7, applyTransform('translate(-4 -15)', fillPath(path, color)))),
  ]);
}

/** A range of peaks that stands on `y`, each with a shaded flank. */
export function drawRidge(
  y: number,
  height: number,
  [peakColor, footColor]: [string, string],
  shadowColor: string,
): Drawing {
  const random = createRandom(y);
  const peaks = range(-60, 900, 130).map((x): Point => [
    x + random(-40, 40),
    y - height * random(0.4, 1),
  ]);
  const skyline = peaks.flatMap(([x, top]): Point[] => [
    [x - 34, top + height * random(0.1, 0.25)],
    [x, top],
    [x + 26, top + height * random(0.08, 0.2)],
    [x + 60, top + height * 0.34],
  ]);
  const outline = createPolygon([[-100, y + 200], ...skyline, [900, y + 200]]);
  const flanks = peaks.map(
    ([x, top]) =>
      `M${x} ${top}l-8 ${height * 0.25}l14 ${height * 0.15}l-26 ${height * 0.3}l10 ${height * 0.5}L${x - 120} ${top + height}L${x - 60} ${top}Z`,
  );
  return [
    fillPath(outline, createEvenGradient([peakColor, footColor, footColor])),
    clipToPath(
      outline,
      fillPath(
        flanks.join(''),
        createLinearGradient([
          [0, shadowColor],
          [1, shadowColor, 0],
        ]),
      ),
    ),
  ];
}

export function drawSnowfall(): Drawing {
  return [
    drawParticles([0, 0, 800, 1600], 170, 2.8, '#E6F0FF'),
    applyBlur(3, drawParticles([0, 0, 800, 1600], 26, 8)),
  ];
}

/** A railway track from its vanishing point to the bottom edge, where it is `gauge` wide. */
export function drawRailway([x, y]: Point, gauge: number, glintColor: string): Drawing {
  const depth = 1600 - y;
  const sleepers = range(1, 16, 0.24).map((distance) => {
    const [halfWidth, top, height] = [
      (gauge * 0.68) / distance,
      y + depth / distance,
      52 / distance ** 2,
    ];
    return createPolygon([
      [x - halfWidth, top],
      [x + halfWidth, top],
      [x + halfWidth + height / 2, top + height],
      [x - halfWidth - height / 2, top + height],
    ]);
  });
  const createRails = (width: number): string =>
    [-gauge / 2, gauge / 2]
      .map((offset) => `M${x} ${y}L${x + offset - width} 1600h${width * 2}Z`)
      .join('');
  return [
    fillPath(sleepers.join(''), '#232448', 0.7),
    fillPath(createRails(26), '#16162E'),
    fillPath(createRails(8), glintColor),
  ];
}
