import {
  applyTransform,
  clipToPath,
  createEllipse,
  createRectangle,
  createTones,
  drawGlow,
  fillPath,
  formatPoint,
  INK,
  mixColors,
  outlinePath,
  strokePath,
  type Drawing,
  type Point,
} from '@tokkun/art';
import times from 'lodash/times';

import type { Area } from '../../../parts/geometry';
import { createEvenGradient } from '../../../parts/gradients';
import type { VignetteStyle } from '../../../parts/haze';
import { drawSpecks } from '../../../parts/particles';
import { drawTaperedArcs } from '../../../parts/taperedLines';
import { createPainter } from './painter';

export const CANVAS = createRectangle(0, 0, 800, 1600);

export function drawStarField(seed: number, area: Area): Drawing {
  return [
    drawSpecks(seed, 240, area, '#B8C4FF', 1.4),
    drawSpecks(seed + 1, 50, area, '#FFFFFF', 2.4),
  ];
}

/** The seams of a floor that runs from `top` to the bottom of the canvas. */
export function drawFloorSeams(vanishingPoint: Point, top: number, color: string): Drawing {
  const receding = times(
    23,
    (index) => `M${formatPoint(vanishingPoint)}L${index * 260 - 2460} 1600`,
  );
  const crossing = times(9, (index) => `M0 ${top + (1600 - top) * (index / 8.4) ** 2}H800`);
  return clipToPath(
    createRectangle(0, top, 800, 1600 - top),
    strokePath([...receding, ...crossing].join(''), color, 2.5, 0.45),
  );
}

/** The hero's bucket, about 100 units tall, standing on the origin. */
export function drawBucket(): Drawing {
  const paintZinc = createPainter('#A8B8D8', '#FFF0C8');
  return [
    drawGlow(8, 4, 80, 22, INK, 1),
    paintZinc('M-48-90H48L36 0Q0 14-36 0Z', {
      depth: 20,
      gloss: 3,
      lines: 'M-44-62Q0-44 44-62M-38-20Q0-4 38-20',
    }),
    outlinePath(
      createEllipse(0, -90, 48, 12),
      createEvenGradient(['#2C6CC8', '#B8F0FF']),
      '#E8F0FF',
      4,
    ),
    strokePath('M-48-86C-52-160 52-160 48-86', '#8894BC', 4),
  ];
}

/** A sheet 200 wide and 300 long, pegged along y = 0 and blowing to the right. */
export function drawSheet(lightColor: string, shadowColor: string): Drawing {
  const outline =
    'M0 0Q50 14 100 2Q150 14 200 0C204 100 230 190 262 268Q210 262 180 296Q120 280 90 308Q60 296 36 304C20 200-6 110 0 0Z';
  return [
    fillPath(outline, createEvenGradient([lightColor, mixColors(lightColor, shadowColor, 0.5)])),
    clipToPath(outline, [
      fillPath(
        'M100 2Q112 170 90 310H128Q130 150 100 2ZM200 0Q176 140 180 300L218 280Q194 140 200 0ZM0 0Q44 140 36 306H58Q60 130 0 0Z',
        shadowColor,
        0.55,
      ),
      drawTaperedArcs('M6 8Q50 70 96 10M104 10Q150 64 194 8', shadowColor, 9, 0.5),
    ]),
    strokePath('M3-10V14M100-8V16M197-10V14', '#B8743C', 7),
  ];
}

export function drawPipe(path: string, width: number, color: string): Drawing {
  const { deep, base, light } = createTones(color);
  return [
    strokePath(path, deep, width),
    applyTransform(`translate(${-width / 8} ${-width / 8})`, [
      strokePath(path, base, width * 0.55),
      strokePath(path, light, width * 0.12),
    ]),
  ];
}

export const VIGNETTE: VignetteStyle = {
  outline: createRectangle(-260, -320, 1320, 2100),
  clearRatio: 0.45,
  edgeOpacity: 0.85,
};
