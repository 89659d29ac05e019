import {
  applyTransform,
  clipToPath,
  createEllipse,
  createRadialGradient,
  createStar,
  drawGlow,
  fillPath,
  getPolarPoint,
  outlinePath,
  strokePath,
  type Drawing,
  type Segment,
} from '@tokkun/art';
import times from 'lodash/times';

import { drawWavyFlames } from '../../../parts/flames';
import { drawGlint } from '../../../parts/glows';
import { createEvenGradient } from '../../../parts/gradients';
import { drawSpecks } from '../../../parts/particles';
import { drawBurst } from '../../../parts/sparks';
import { createPainter } from './painter';
import { drawMiniatureRing, getSunColor } from './props';

export const FORGE_LIGHT = '#FFE08A';
export const paintGold = createPainter('#FFC53A', '#FFFFFF', '#C0642A');
export const paintIron = createPainter('#5C5C94', FORGE_LIGHT);

export function drawHalo(): Drawing {
  const disc = createEllipse(0, 0, 276);
  return applyTransform('translate(0 -10) scale(1.1)', [
    outlinePath(
      createStar(0, 0, 340, 262, 24),
      createRadialGradient([
        [0.7, '#FFF6C8'],
        [1, '#FF8A1E'],
      ]),
      '#7A3410',
      2,
    ),
    fillPath(disc, createEvenGradient(['#0C0834', '#2C1068', '#C8303C'])),
    clipToPath(disc, [
      drawGlow(10, -90, 250, 220, '#FF4DA0', 0.8),
      drawSpecks(3, 150, [-276, -276, 276, 276], '#FFFFFF'),
    ]),
    strokePath(disc + createEllipse(0, 0, 250), '#FFD35E', 4),
    times(24, (index) =>
      outlinePath(
        createEllipse(...getPolarPoint([0, 0], 263, index * 15), 8),
        getSunColor(index),
        '#FFFFFF',
        2,
      ),
    ),
  ]);
}

export function drawHammer(): Drawing {
  return applyTransform('translate(218 -266) rotate(4)', [
    paintGold('M0-11V11L-470 10L-496 0L-470-10Z', { depth: 8, gloss: 2 }),
    paintGold('M50-18L104 0L50 18Z', { depth: 8 }),
    paintIron('M-70-70H70Q46 0 70 70H-70Q-46 0-70-70Z', {
      depth: 22,
      detail: [
        drawGlow(0, 0, 70, 66, '#4DD8FF', 1),
        strokePath(createEllipse(0, 2, 38), '#FFD35E', 6),
      ],
    }),
    createPainter('#D8E0FA', FORGE_LIGHT)('M-68-106H68L84-90V-56H-84V-90Z', {
      depth: 12,
      gloss: 3,
    }),
    createPainter(
      '#FFE27A',
      '#FFFFFF',
      '#FF6A1E',
    )('M-84 56H84V90L68 108H-68L-84 90Z', { depth: 12, gloss: 3 }),
    drawGlint(0, 4, 44),
  ]);
}

export function drawAnvil(): Drawing {
  return [
    paintIron(
      'M-340 250L-190 240H250V284L170 298Q120 326 190 356L210 380H-190L-170 356Q-100 326-160 304Q-270 300-340 250Z',
      {
        depth: 18,
        light: 'M-340 250L-190 240H250V260H-300Z',
        detail: [
          drawGlow(0, 244, 260, 90, '#FF9A2E', 1),
          strokePath('M-60 262L-40 296L-56 320M40 262L60 290L48 330L70 350', '#FFD35E', 3),
        ],
      },
    ),
    applyTransform('translate(-226 236) scale(.4)', drawMiniatureRing()),
  ];
}

export function drawNewStar(): Drawing {
  return applyTransform('translate(-50 128)', [
    drawBurst([0, 0], 60, 190, 26, '#FFF6C8'),
    drawWavyFlames(
      times(12, (index): Segment => [
        ...getPolarPoint([0, 0], 36, index * 30),
        ...getPolarPoint([0, 0], 98, index * 30 + 14),
        36,
        6,
      ]),
    ),
    fillPath(
      createEllipse(0, 0, 54),
      createRadialGradient([
        [0.6, '#FFFFFF'],
        [1, '#FFE27A'],
      ]),
    ),
    drawGlint(0, 0, 130),
  ]);
}
