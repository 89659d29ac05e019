import {
  applyBlur,
  createEllipse,
  createLinearGradient,
  createPolygon,
  createSpike,
  drawGlow,
  fillPath,
  formatPoint,
  getPolarPoint,
  strokePath,
  type Drawing,
  type GradientStop,
  type Point,
} from '@tokkun/art';
import range from 'lodash/range';
import times from 'lodash/times';

import { samplePath } from '../../../parts/curves';
import type { VignetteStyle } from '../../../parts/haze';
import { createTufts } from '../../../parts/outlines';
import { drawCopies, repeatAroundOrigin } from '../../../parts/placement';
import { scatterAlongPath, scatterCopies } from '../../../parts/scattering';
import { drawInk } from '../../../parts/taperedLines';
import { createRandom } from '../../../random';
import { drawLantern } from './props';

const CANVAS = 'M0 0H800V1600H0Z';

/** Fills the canvas, grading through `colors` from the top down to `horizonY`. */
export function drawSky(colors: string[], horizonY: number): Drawing {
  const stops = colors.map((color, index): GradientStop => [
    (index / (colors.length - 1)) * (horizonY / 1600),
    color,
  ]);
  return fillPath(CANVAS, createLinearGradient(stops));
}

/** A horizontal band about 1,400 long, centred on the origin. */
export function drawGalaxy(): Drawing {
  return [
    drawGlow(0, 0, 800, 170, '#6A68E0', 0.7),
    scatterCopies(14, [-600, -40, 600, 40], drawGlow(0, 0, 150, 60, '#D0B8FF', 0.4), 20),
    applyBlur(12, drawInk('M-600 10Q-300-40-100 10Q100 40 560-20', '#141040', 34, 0.6)),
    scatterCopies(260, [-650, -80, 650, 80], fillPath(createEllipse(0, 0, 1.6), '#FFFFFF', 0.8)),
  ];
}

/** Roughens `skyline`, which runs left to right, and closes it at `baseY`. */
export function createRidge(skyline: string, baseY: number, roughness = 5): string {
  const random = createRandom(skyline.length);
  const points = samplePath(skyline, 14).map(({ x, y }): Point => [
    x,
    y + random(-roughness, roughness),
  ]);
  return createPolygon([...points, [840, baseY], [-40, baseY]]);
}

/** A flat pad of needles about 240 wide, centred on the origin. */
export function drawPineFoliage(color: string, litColor: string): Drawing {
  const needles = range(-170, 0, 16)
    .map((angle) => `M0 0L${formatPoint(getPolarPoint([0, 0], 27, angle))}`)
    .join('');
  const crown = 'M-112 14Q-80-16-30-12Q0-34 44-16Q96-12 116 14';
  return [
    scatterAlongPath(crown, 19, strokePath(needles, litColor, 2), 0.3),
    fillPath(`${crown}Q0 34-112 14Z`, color),
    scatterCopies(34, [-104, -4, 104, 30], strokePath(needles, color, 3.4), 50),
  ];
}

export function drawGrassTuft(color: string): Drawing {
  return fillPath(
    range(-3, 4)
      .map((index) =>
        createSpike([index * 5, 0, index * 17 + 6, -72 + Math.abs(index) * 11, 6, -index * 3]),
      )
      .join(''),
    color,
  );
}

/** The red lantern with its bloom and rays, hanging from the origin. */
export function drawLitLantern(): Drawing {
  return [
    drawGlow(0, 48, 260, 260, '#FF5A48', 0.55),
    drawCopies(
      '0 48 10',
      applyBlur(5, repeatAroundOrigin(9, drawInk('M20 0L220 0', '#FFC890', 20, 0.14))),
    ),
    drawGlow(0, 48, 90, 96, '#FFC070', 0.95),
    drawLantern(),
  ];
}

/** A conifer about 300 tall with separate boughs, standing on the origin. */
export function drawTallCedar(color: string, litColor: string): Drawing {
  const bough = createTufts('M0-34Q40 6 96 22Q0 40-96 22Q-40 6 0-34Z', 12, 90);
  const tiers = times(
    11,
    (index) =>
      `${index % 2 ? 3 : -3} ${-44 - index * 25} 0 ${(index % 2 ? -1 : 1) * (1.04 - index * 0.092)} ${1 - index * 0.03}`,
  );
  return [
    fillPath('M-8 0L0-300L8 0Z', color),
    drawCopies(tiers.join(), [
      fillPath(bough, color),
      drawCopies('-12 -3 0 0.76 0.6', fillPath(bough, litColor)),
    ]),
  ];
}

export const VIGNETTE: VignetteStyle = {
  outline: 'M-300-500H1100V1750H-300Z',
  clearRatio: 0.5,
  edgeOpacity: 0.8,
};
