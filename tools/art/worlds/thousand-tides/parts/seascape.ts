import {
  clipToPath,
  createEllipse,
  createLinearGradient,
  drawStrokes,
  fillPath,
  mixColors,
  outlinePath,
  strokePath,
  type Drawing,
  type GradientStop,
  type Segment,
} from '@tokkun/art';
import times from 'lodash/times';

import { sampleCurve } from '../../../parts/curves';
import { drawForm } from '../../../parts/form';
import { drawBand } from '../../../parts/gradients';
import { parseSpine } from '../../../parts/parsing';
import { drawAt } from '../../../parts/placement';
import { drawLines } from '../../../parts/taperedLines';
import { createRandom } from '../../../random';
import { IRON, TIMBER } from './props';
import { drawSpray } from './water';

/** Fills the canvas below `horizon`, with wavelets that grow towards the viewer. */
export function drawOpenSea(
  horizon: number,
  stops: GradientStop[],
  crestColor: string,
  troughColor: string,
): Drawing {
  const random = createRandom(horizon);
  const listWavelets = (count: number, thickness: number): Segment[] =>
    times(count, () => {
      const nearness = random(0.06, 1) ** 2.2;
      const [x, y] = [random(-80, 800), horizon + nearness * (1600 - horizon)];
      return [
        x,
        y,
        x + (24 + nearness * 200) * random(0.5, 1.2),
        y,
        (1 + nearness * 7) * thickness,
        nearness * random(-9, 9),
      ];
    });
  return [
    drawBand(horizon, 1600, stops),
    drawStrokes(listWavelets(110, 2), troughColor, 0.3),
    drawStrokes(listWavelets(120, 1), crestColor, 0.55),
  ];
}

export function drawSummerSky(horizon: number): Drawing {
  return drawBand(0, horizon + 2, [
    [0, '#1458D0'],
    [0.5, '#38A4F4'],
    [1, '#D0F8FF'],
  ]);
}

export function drawSummerSea(horizon: number): Drawing {
  return drawOpenSea(
    horizon,
    [
      [0, '#1878D0'],
      [0.2, '#18B4DC'],
      [0.5, '#30D8D0'],
      [1, '#0C6898'],
    ],
    '#FFFFFF',
    '#0C58B0',
  );
}

/** `placements` lists "x y scale" triples. */
export function drawGulls(placements: string, color: string): Drawing {
  const gull = fillPath('M-34-4Q-16-22 0-2Q14-26 36-14Q16-14 3 6L-3 7Q-16-10-34-4Z', color);
  return parseSpine(placements).map(([x, y, scale]) => drawAt(x, y, (x % 30) - 12, scale, gull));
}

/** Treetops along `curve`, lit from the upper left. */
export function drawJungle(curve: string, count: number, size: number, color: string): Drawing {
  const random = createRandom(count + size);
  const tiers = [mixColors(color, '#0C3C60', 0.55), color, mixColors(color, '#F0FF90', 0.55)];
  return sampleCurve(curve, count).map(({ point: [x, y] }) => {
    const top = y + random(-0.5, 0.5) * size;
    return tiers.map((tone, tier) => {
      const spread = size * (1 - tier * 0.26);
      const leaves = times(9, () =>
        createEllipse(
          x + random(-0.8, 0.8) * spread - tier * size * 0.14,
          top + random(-0.3, 0.3) * spread - tier * size * 0.28,
          spread * 0.46,
          spread * 0.34,
        ),
      );
      return fillPath(leaves.join(''), tone);
    });
  });
}

/** The island's peak and waterfall, 500 wide and 340 high, standing on the origin. */
export function drawMountain(): Drawing {
  const outline =
    'M-250 10L-170-70L-140-150L-104-166L-70-270L-30-340L0-320L22-332L64-230L100-210L130-120L180-84L250 10Z';
  return [
    fillPath(
      outline,
      createLinearGradient([
        [0, '#F0DCB0'],
        [0.5, '#A8C880'],
        [1, '#48A070'],
      ]),
    ),
    clipToPath(outline, [
      fillPath(
        'M-30-340L-14-270L-34-230L6-170L-6-110L40 10H260L30-340ZM-104-166L-90-110L-120-60L-100 10H-60L-76-70L-58-130L-70-270Z',
        '#385C98',
        0.5,
      ),
      drawLines(
        'M22-320L30-220M64-226L60-130M100-206L110-90M-140-140L-160-50M-50-290L-60-200',
        7,
        '#FFF4D0',
        0.5,
      ),
    ]),
    fillPath('M4-214H22Q40-120 46 0H-6Q10-120 4-214Z', '#C8F4FF'),
    drawLines('M10-210Q16-110 8-10M18-200Q30-110 32-10', 7, '#FFFFFF'),
    drawJungle('M-150-110Q-110-150-70-130', 4, 20, '#48B068'),
    drawJungle('M60-160Q110-150 140-90', 4, 20, '#389870'),
    drawJungle('M-240 0Q0-70 240 0', 13, 38, '#38A868'),
  ];
}

export function drawBarrel(): Drawing {
  return [
    fillPath(createEllipse(40, 4, 96, 20), '#281840', 0.35),
    drawForm('M-50-150H50Q78-76 50 0Q0 18-50 0Q-78-76-50-150Z', TIMBER, 24, {
      pattern: [
        strokePath('M-26-150Q-42-76-26 8M0-150V10M26-150Q42-76 26 8', TIMBER.deep, 2),
        strokePath('M-66-116Q0-94 66-116M-66-36Q0-14 66-36', IRON.base, 12),
      ],
    }),
    outlinePath(createEllipse(0, -150, 50, 13), TIMBER.light, TIMBER.line),
  ];
}

/** A jet of water, 130 high, that springs from the origin and falls to the right. */
export function drawLeak(): Drawing {
  return [
    fillPath(createEllipse(50, 4, 96, 16) + createEllipse(100, 16, 60, 12), '#70DCF0', 0.4),
    strokePath(createEllipse(104, 6, 30, 6), '#FFFFFF', 2, 0.8),
    drawLines('M0 0C20-170 90-170 104 6', 17, '#70D8F8', 0.85),
    drawLines('M0 0C18-176 88-176 104 0', 6, '#FFFFFF'),
    drawSpray('M10-80Q56-190 104-40', 12, 30),
  ];
}
