import {
  addMirror,
  applyTransform,
  clipToPath,
  createEllipse,
  createRadialGradient,
  drawGlow,
  fillPath,
  INK,
  mixColors,
  outlinePath,
  strokePath,
  type Drawing,
  type Gradient,
} from '@tokkun/art';
import range from 'lodash/range';

import { createEvenGradient } from '../../../parts/gradients';

/** White at the center, through `color`, to a dark edge. */
export function createLampGradient(color: string): Gradient {
  return createRadialGradient([
    [0.12, '#FFFFFF'],
    [0.42, mixColors(color, '#FFF6C8', 0.6)],
    [0.78, color],
    [1, mixColors(color, '#7A1020', 0.45)],
  ]);
}

export function drawLens(x: number, y: number, radius: number, color: string): Drawing {
  return [
    outlinePath(createEllipse(x, y, radius), createLampGradient(color), INK, radius * 0.14),
    strokePath(createEllipse(x, y, radius * 0.6), mixColors(color, INK, 0.4), radius * 0.06),
    fillPath(createEllipse(x, y, radius * 0.2), INK),
    fillPath(createEllipse(x - radius * 0.38, y - radius * 0.4, radius * 0.17), '#FFFFFF'),
  ];
}

/** A pair of slanted eyes in dark sockets, 150 units across at a `scale` of 1. */
export function drawAngryEyes(y: number, scale: number, color: string): Drawing {
  const eye = [
    fillPath('M0 2L78 -32L74 6L52 22L16 20L0 14Z', INK),
    drawGlow(42, 0, 50, 34, color, 0.8),
    outlinePath('M14 6L68 -19Q66 6 48 13L22 13Z', createLampGradient(color), color, 2),
    fillPath('M40 -6Q46 3 40 12Q35 3 40 -6Z', mixColors(color, INK, 0.75)),
  ];
  return applyTransform(`translate(0 ${y}) scale(${scale})`, addMirror(eye));
}

/** `eyePath` is the right eye, which is mirrored. It has no pupil. */
export function drawGlowingEyes(eyePath: string, color: string): Drawing {
  return addMirror([
    outlinePath(eyePath, INK, INK, 13),
    outlinePath(eyePath, createEvenGradient(['#FFFFFF', '#FFFFFF', color]), color, 3.5),
  ]);
}

/** A row of teeth from `-halfWidth` to `halfWidth`. They point down if `length` is positive. */
export function drawTeeth(
  y: number,
  halfWidth: number,
  count: number,
  length: number,
  color = '#E9EDF2',
): Drawing {
  const width = (2 * halfWidth) / count;
  return range(count).map((index) => {
    const x = index * width - halfWidth;
    const tipY = y + length * (index === 0 || index === count - 1 ? 1.4 : 1);
    const rightHalf = `L${x + width / 2} ${tipY}L${x + width} ${y + length * 0.4}V${y}Z`;
    return [
      outlinePath(`M${x} ${y}V${y + length * 0.4}${rightHalf}`, color, INK, 2),
      fillPath(`M${x + width / 2} ${y}${rightHalf}`, '#2B1B5E', 0.35),
    ];
  });
}

/** Diagonal warning stripes inside `path`. */
export function drawStripes(path: string, color: string, width = 18): Drawing {
  const stripes = range(-600, 600, width * 2).map((x) => `M${x} -300h${width}l-400 600h${-width}Z`);
  return clipToPath(path, fillPath(stripes.join(''), color));
}

/** The hands stand at ten past four. */
export function drawClock(x: number, y: number, radius: number): Drawing {
  return applyTransform(`translate(${x} ${y}) scale(${radius / 50})`, [
    outlinePath(createEllipse(0, 0, 55), '#C8963C', INK, 3),
    outlinePath(createEllipse(0, 0, 47), createEvenGradient(['#FFFBE4', '#FFD98A']), INK, 2),
    range(0, 360, 30).map((angle) =>
      applyTransform(`rotate(${angle})`, strokePath('M0 -43V-35', INK, angle % 90 ? 2 : 4)),
    ),
    applyTransform('rotate(60)', fillPath('M-3 8L0 -40L3 8Z', INK)),
    applyTransform('rotate(125)', fillPath('M-4.5 7L0 -29L4.5 7Z', INK)),
  ]);
}
