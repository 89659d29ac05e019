import {
  applyTransform,
  clipToPath,
  createEllipse,
  createLinearGradient,
  createRadialGradient,
  createRectangle,
  createShape,
  drawGlow,
  fillPath,
  outlinePath,
  strokePath,
  type Drawing,
  type Point,
} from '@tokkun/art';
import times from 'lodash/times';

import { parsePoints } from '../../../parts/parsing';
import { drawSpecks } from '../../../parts/particles';
import { applyTransforms } from '../../../parts/placement';
import { drawTaperedArcs } from '../../../parts/taperedLines';
import { createRandom } from '../../../random';
import { drawBillows } from './effects';
import { createPainter } from './painter';

const ATMOSPHERE_COLOR = '#8FE9FF';
const paintLand = createPainter('#58C060', '#F4E8A0');

/** Breaks each edge of a polygon into a ragged coastline. */
function createCoastline(outline: string): string {
  const corners = parsePoints(outline);
  const random = createRandom(corners.length);
  return createShape(
    corners.flatMap(([endX, endY], index) => {
      const [startX, startY] = corners.at(index - 1) ?? [endX, endY];
      return times(4, (step): Point => [
        startX + ((endX - startX) * step) / 4 + random(-6, 6),
        startY + ((endY - startY) * step) / 4 + random(-6, 6),
      ]);
    }),
  );
}

function drawSkyline(): Drawing {
  const random = createRandom(9);
  return times(46, (index) => {
    const height = random(8, 18) + (index % 9 < 4 ? random(6, 20) : 0);
    return applyTransform(`rotate(${index * 3.6 - 76}) translate(0 -206)`, [
      outlinePath(createRectangle(-5, -height, 10, height + 6), '#BCD4FF', '#1C2468', 1.6),
      strokePath(`M0 ${4 - height}V-2`, '#FFB81E', 2.5),
    ]);
  });
}

export function drawPlanet(): Drawing {
  const globe = createEllipse(0, 0, 208);
  return [
    drawSkyline(),
    fillPath(
      globe,
      createLinearGradient(
        [
          [0, '#7FE4FF'],
          [0.5, '#2470E0'],
          [1, '#141C78'],
        ],
        30,
      ),
    ),
    clipToPath(globe, [
      paintLand(
        createCoastline(
          'M-190-90L-150-160L-80-196L-30-176L-50-146L-10-130L-24-96L-66-84L-60-50L-96-30L-110-70L-150-56Z',
        ),
        { depth: 6, light: 'M-130-120L-112-150L-98-128L-84-152L-62-116Z' },
      ),
      paintLand(
        createCoastline(
          'M30-170L90-186L150-140L200-70L180 0L150-16L140 50L100 110L70 60L80 10L36-10L20-60L60-84L70-120Z',
        ),
        { depth: 6, detail: drawGlow(90, -50, 60, 50, '#F4D878', 1) },
      ),
      paintLand(createCoastline('M-30-40L0-30L-6 0L-36-8Z'), { depth: 4 }),
      applyTransforms(
        ['rotate(-24)', 'translate(30 50) rotate(26) scale(.8)', 'translate(20 -44) rotate(16)'],
        drawBillows(
          3,
          50,
          [
            [-90, -102, 10],
            [-40, -122, 26],
            [30, -124, 22],
            [80, -106, 10],
          ],
          ['#B8D4FF', '#FFFFFF'],
        ),
      ),
      fillPath('M90-200C190-60 120 120-80 200H220V-200Z', '#0C0C48', 0.66),
      drawSpecks(2, 90, [130, -110, 200, 10], '#FFE27A', 2.2),
      drawSpecks(4, 60, [80, 0, 150, 100], '#FFE27A', 2.2),
      fillPath(
        globe,
        createRadialGradient([
          [0.84, ATMOSPHERE_COLOR, 0],
          [1, ATMOSPHERE_COLOR, 0.8],
        ]),
      ),
    ]),
    strokePath(globe, '#DFFFFF', 3),
  ];
}

export function drawOrrery(): Drawing {
  const disc = createEllipse(0, 0, 340);
  return [
    fillPath(
      disc,
      createRadialGradient([
        [0.2, '#5A5CE8'],
        [0.7, '#221C78'],
        [1, '#100C3C'],
      ]),
    ),
    clipToPath(disc, [
      drawGlow(-180, -160, 220, 200, '#D048D0', 0.6),
      drawSpecks(12, 160, [-340, -340, 340, 340], '#FFFFFF'),
    ]),
    strokePath(disc + createEllipse(0, 0, 322), '#FFD35E', 4),
    times(48, (index) =>
      applyTransform(
        `rotate(${index * 7.5})`,
        strokePath(`M322 0H${index % 4 ? 340 : 362}`, '#FFD35E', 4),
      ),
    ),
  ];
}

export function drawGalaxy(): Drawing {
  const disc = createEllipse(0, 0, 376, 66);
  return applyTransform('translate(0 312) rotate(-3)', [
    fillPath(
      disc,
      createRadialGradient([
        [0, '#FFFFFF'],
        [0.35, '#E88CF0'],
        [0.75, '#5A3CD0'],
        [1, '#2A1C80'],
      ]),
    ),
    clipToPath(disc, [
      drawTaperedArcs(
        'M-360 0Q-200 80 160 40M360 0Q200-80-160-40M-250-10Q-160 46 90 20M260 14Q300-20 100-34',
        '#F0E0FF',
        8,
        0.8,
      ),
      drawSpecks(6, 120, [-376, -66, 376, 66], '#FFFFFF'),
    ]),
  ]);
}
