import {
  createEllipse,
  fillPath,
  getPolarPoint,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';
import times from 'lodash/times';

import { sampleCurve } from '../../../parts/curves';
import type { Area } from '../../../parts/geometry';
import { drawAt } from '../../../parts/placement';
import { createRandom } from '../../../random';

const GLYPHS = [
  'M-4-6Q6-9 3 0Q0 8-4 4Q-4 0 5 6',
  'M-5-5H4Q-6 2 0 6Q5 6 4 1',
  'M-4 2Q-4-6 1-4Q6 0 0 7M4-8H5',
  'M-4-7Q6-6 0 0Q-5 5 3 7M4-1H5',
  'M4-6C-8-8-6 6 0 3Q4 0 4 8',
  'M-5 5Q-4-8 0 0Q4 6 5-6M-1-7H0',
  'M-3-8Q-6 8 1 6Q7 2 0-1',
  'M3-8V3Q-2 10-4 3Q-3-2 6-1',
];

function drawGlyph(index: number, color: string): Drawing {
  return strokePath(GLYPHS[Math.floor(index * 3.382) % GLYPHS.length] ?? '', color, 1.7);
}

/** `count` letters of an invented alphabet along `curve`. Each is about 14 high at a `scale` of 1. */
export function drawScript(curve: string, count: number, scale: number, color: string): Drawing {
  return sampleCurve(curve, count).map(({ point, angle }, index) =>
    drawAt(...point, angle, scale, drawGlyph(index + curve.length, color)),
  );
}

/** A binding circle around the origin. */
export function drawSigil(radius: number, color: string): Drawing {
  const glyphCount = Math.round(radius / 4.4);
  return [
    strokePath(createEllipse(0, 0, radius - 19), color, 38, 0.16),
    strokePath(createEllipse(0, 0, radius) + createEllipse(0, 0, radius - 38), color, 2.6),
    times(glyphCount, (index) => {
      const angle = (index * 360) / glyphCount;
      return drawAt(
        ...getPolarPoint([0, 0], radius - 19, angle),
        angle + 90,
        1.5,
        drawGlyph(index, color),
      );
    }),
  ];
}

/** Rows of words too small to read. */
export function drawPrint(
  [left, top, right, bottom]: Area,
  lineHeight: number,
  color: string,
): Drawing {
  const random = createRandom(Math.round(right - left));
  const wordWidth = lineHeight * 1.5;
  const words = range(top, bottom, lineHeight).flatMap((y) =>
    range(left + random(0, lineHeight / 2), right - wordWidth / 2, wordWidth).map(
      (x) => `M${x} ${y}h${wordWidth * random(0.4, 0.9)}`,
    ),
  );
  return strokePath(words.join(''), color, lineHeight / 4, 0.6);
}

/** Drops that fly off to the left of the direction of `curve`. */
export function drawInkSpray(curve: string, count: number, color: string): Drawing {
  const random = createRandom(curve.length + count);
  const drop = [
    outlinePath('M0 22Q-2 6-7-4C-11-18 11-18 7-4Q2 6 0 22Z', color, INK, 2),
    fillPath(createEllipse(-2, -8, 2, 3), '#FFFFFF'),
  ];
  return sampleCurve(curve, count).map(({ point, angle }) =>
    drawAt(
      ...getPolarPoint(point, random(-20, 20), angle + 90),
      angle + random(-18, 18),
      random(0.45, 1.25),
      drop,
    ),
  );
}
