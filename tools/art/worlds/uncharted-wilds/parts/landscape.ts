import {
  applyBlur,
  clipToPath,
  drawStrokes,
  fillPath,
  mixColors,
  strokePath,
  type Drawing,
  type Segment,
} from '@tokkun/art';
import range from 'lodash/range';
import times from 'lodash/times';

import { fillGradient } from '../../../parts/gradients';
import { createLobes } from '../../../parts/outlines';
import { drawCopies } from '../../../parts/placement';
import { scatterAlongCurve, scatterInEllipse } from '../../../parts/scattering';
import { drawLines } from '../../../parts/taperedLines';
import { createRandom } from '../../../random';
import { drawTree } from './terrain';

/** A wolf's print, about 300 wide, with the toes pointing up. */
export const PAW_PRINT = [
  'M0 -10C50 -10 60 40 96 70C120 120 60 140 0 120C-60 140 -120 120 -96 70C-60 40 -50 -10 0 -10Z',
  'M-50 -190C-6 -150 -6 -50 -46 -44C-96 -50 -92 -140 -50 -190Z',
  'M50 -190C92 -140 96 -50 46 -44C6 -50 6 -150 50 -190Z',
  'M-146 -96C-96 -70 -66 10 -106 28C-156 30 -166 -40 -146 -96Z',
  'M146 -96C166 -40 156 30 106 28C66 10 96 -70 146 -96Z',
].join('');

/** Streaks of light and shade that grow from `horizonY` towards the viewer. */
export function drawGroundStreaks(
  horizonY: number,
  lightColor: string,
  darkColor: string,
): Drawing {
  const random = createRandom(horizonY);
  return times(110, (index) => {
    const nearness = random(0.05, 1) ** 2;
    const [x, y] = [random(-60, 800), horizonY + nearness * (1600 - horizonY)];
    const length = random(60, 150) * (0.6 + nearness * 2);
    return drawStrokes(
      [[x - length / 2, y, x + length, y + random(-4, 4), 3 + nearness * 22]],
      index % 2 ? lightColor : darkColor,
      0.24,
    );
  });
}

/** Overlapping clumps of leaves along `curve`, lit from above. */
export function drawFoliage(
  curve: string,
  count: number,
  scale: number,
  darkColor: string,
  lightColor: string,
): Drawing {
  const outlines = [
    'M-60 20C-76 -56 70 -60 62 20Q0 44 -60 20Z',
    'M-50 -2C-50 -54 56 -56 54 0Q0 14 -50 -2Z',
    'M-22 -22Q16 -54 44 -16Q10 -8 -22 -22Z',
  ];
  const clump = outlines.map((outline, index) =>
    fillPath(
      createLobes(outline, 14 - index * 3),
      mixColors(darkColor, lightColor, index ** 1.4 / 2.7),
    ),
  );
  return scatterAlongCurve(curve, count, scale, clump);
}

/** A wooded dome, 400 wide and 220 high. `pattern` is painted on the turf, under the trees. */
export function drawRoundHill(hazeColor: string, hazeRatio: number, pattern?: Drawing): Drawing {
  const applyHaze = (color: string): string => mixColors(color, hazeColor, hazeRatio);
  const dome = 'M-214 0C-180 -120 -100 -220 0 -220C110 -220 180 -120 214 0Q0 36 -214 0Z';
  const tree = drawTree(applyHaze('#4C9C58'));
  const outcrop = [
    fillPath('M-24 4L-14 -8L10 -10L26 2L8 8Z', applyHaze('#74748C')),
    fillPath('M-24 4L-14 -8L10 -10L0 -2Z', applyHaze('#E8DCC0')),
  ];
  return [
    fillGradient(dome, applyHaze('#C0DC68'), applyHaze('#4C945C')),
    clipToPath(dome, [
      pattern,
      drawLines(
        'M-90 -180Q-20 -170 40 -190M-130 -130Q-70 -110 0 -124M-40 -70Q30 -60 100 -84',
        14,
        applyHaze('#F0F498'),
        0.35,
      ),
      drawCopies('-50 -150 -8 0.8, 10 -96 4 1, -116 -96 -20 0.6', outcrop),
      applyBlur(
        7,
        fillPath(
          'M20 -230C110 -170 60 -120 100 -80Q70 -20 40 40H240V-230Z',
          applyHaze('#24406C'),
          0.46,
        ),
      ),
    ]),
    scatterInEllipse([30, -176, 130, -100], 20, 0.26, tree),
    scatterInEllipse([-200, -76, -50, 12], 44, 0.3, tree),
    scatterInEllipse([60, -70, 210, 14], 36, 0.3, drawTree(applyHaze('#34785C'))),
  ];
}

/** A rock face with strata and vertical fractures. */
export function drawCliff(
  outline: string,
  topColor: string,
  bottomColor: string,
  rimColor: string,
): Drawing {
  const random = createRandom(outline.length);
  const strata = range(0, 1400, 46).map((y): Segment => [
    -100,
    y + random(-14, 14),
    900,
    y + random(10, 60),
    random(3, 22),
  ]);
  const facets = times(70, (index) => {
    const [x, y, width, height] = [
      random(0, 800),
      random(-50, 1250),
      random(14, 44),
      random(80, 240),
    ];
    return fillPath(
      `M${x} ${y}l${width} 10l-4 ${height * 0.6}l${-width * 0.7} ${height * 0.4}Z`,
      index % 3 ? '#28184C' : rimColor,
      0.14,
    );
  });
  return [
    fillGradient(outline, topColor, bottomColor),
    clipToPath(outline, [
      drawStrokes(strata, '#38204C', 0.16),
      facets,
      strokePath(outline, rimColor, 34, 0.16),
      strokePath(outline, rimColor, 8, 0.7),
    ]),
  ];
}
