import {
  createEllipse,
  createStar,
  createTones,
  fillPath,
  INK,
  mixColors,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { sampleCurve } from '../../../parts/curves';
import { drawAt } from '../../../parts/placement';
import { createRandom } from '../../../random';

/** A pointed arch that stands on `bottom`. */
export function createLancet(x: number, bottom: number, width: number, height: number): string {
  const [left, right, top] = [x - width / 2, x + width / 2, bottom - height];
  return `M${left} ${bottom}V${top + width * 0.8}Q${left} ${top + width * 0.25} ${x} ${top}Q${right} ${top + width * 0.25} ${right} ${top + width * 0.8}V${bottom}Z`;
}

function drawGabledHouse(height: number, color: string): Drawing {
  const { base, shadow, deep, light } = createTones(color);
  return [
    outlinePath(`M-15 0V${-height}l15-22l6 9v-9h5v16l4 6V0Z`, base, deep, 1.4),
    fillPath(`M5 0V${-height - 14}l10 14V0Z`, shadow),
    strokePath(`M-17 ${2 - height}l17-24`, light, 2),
    fillPath(
      createLancet(-5, 10 - height, 6, 12) + createLancet((height % 9) - 6, -4, 5, 9),
      '#FFD98A',
    ),
  ];
}

/** St Audrey's, 170 high, standing on the origin. */
export function drawChurch(color: string): Drawing {
  const { base, shadow, deep } = createTones(color);
  return [
    outlinePath(
      'M-44 0V-34L-41-52L-38-34L-16-54V-92L-13-112L-10-96L0-170L10-96L13-112L16-92V-54L38-34L41-52L44-34V0Z',
      base,
      deep,
      0.8,
    ),
    fillPath('M0-170L10-96L13-112L16-92V-54L38-34L41-52L44-34V0H9V-92H2Z', shadow),
    strokePath(
      'M-16-92H16M-16-58H16M-16-54V0M16-54V0M-6-120H6M-4-138H4M-38-34V0M38-34V0',
      deep,
      0.8,
    ),
    fillPath(
      [
        createLancet(-5, -64, 6, 22),
        createLancet(5, -64, 6, 22),
        createLancet(0, 0, 13, 26),
        createLancet(-27, -10, 7, 20),
        createLancet(27, -10, 7, 20),
        createEllipse(0, -43, 8),
      ].join(''),
      '#FFD98A',
    ),
    strokePath(createStar(0, -43, 8, 2, 8), deep, 0.6),
  ];
}

/** The houses of Nether Quire, standing along a left-to-right `curve`. */
export function drawTown(curve: string, count: number, scale: number, color: string): Drawing {
  const random = createRandom(count);
  return sampleCurve(curve, count).map(({ point, angle }) =>
    drawAt(
      ...point,
      angle + random(-4, 4),
      scale,
      drawGabledHouse(random(20, 46), mixColors(color, INK, random(0, 0.3))),
    ),
  );
}
