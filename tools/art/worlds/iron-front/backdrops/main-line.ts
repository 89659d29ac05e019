import {
  addMirror,
  applyBlur,
  applyTransform,
  drawGlow,
  drawStrokes,
  fillPath,
  mixColors,
  strokePath,
  type Drawing,
  type Point,
} from '@tokkun/art';

import { drawEvenBand } from '../../../parts/gradients';
import { drawHaze, drawVignette } from '../../../parts/haze';
import { drawParticles } from '../../../parts/particles';
import { drawSizedCopies, repeatInDepth } from '../../../parts/placement';
import { drawClouds, drawRailway, drawRidge, drawSnowfall } from '../parts/atmosphere';
import { WINDOW_LIGHT } from '../parts/scenery';
import { drawInspector, drawWalker } from '../parts/walkers';

const VANISHING_POINT: Point = [400, 800];
const HAZE_COLOR = '#9C86BC';

function drawRanks(scales: number[]): Drawing {
  return repeatInDepth(VANISHING_POINT, scales, (scale) => {
    const color = mixColors(HAZE_COLOR, '#14142E', Math.min(1, 0.25 + scale * 1.5));
    return addMirror(
      [-1500, -980, -500].map((x, index) =>
        drawSizedCopies(
          `${x} 480 ${370 + index * 20}`,
          drawWalker(color, (index + scales.indexOf(scale)) % 2 === 0),
        ),
      ),
    );
  });
}

function drawTelegraphLine(): Drawing {
  return [
    strokePath(
      'M800 330Q730 470 670 486Q600 620 562 612Q520 700 497 687M800 370Q750 500 700 510Q620 640 580 626',
      '#1C1C3E',
      1.6,
    ),
    repeatInDepth(VANISHING_POINT, [0.18, 0.3, 0.5], () =>
      strokePath('M570 480V-660M510 -620H630M510 -574H630', '#1C1C3E', 15),
    ),
  ];
}

export default function drawMainLine(): Drawing {
  return [
    drawEvenBand(0, 820, ['#0C1236', '#232A66', '#5A4E96', '#C486A8', '#FFD0A8']),
    drawParticles([0, 0, 800, 420], 70, 1.6),
    drawClouds('90 300 460, 730 220 380, 660 520 460, 110 610 380', '#3E3C7C', '#A87CB0'),
    drawGlow(400, 780, 420, 240, '#FFE2B8', 0.9),
    drawRidge(800, 100, ['#C4A8D0', HAZE_COLOR], '#6E62A4'),
    drawEvenBand(800, 1600, ['#D6B4CC', '#7E7CB8', '#4A5090', '#282C5C']),
    drawParticles([0, 770, 330, 830], 90, 1.9, WINDOW_LIGHT),
    drawParticles([470, 770, 800, 830], 91, 1.9, WINDOW_LIGHT),
    applyBlur(5, fillPath('M210 900H276L60 1600H-260ZM524 900H590L1060 1600H740Z', '#1C1E4E', 0.4)),
    drawStrokes(
      [
        [-40, 1330, 200, 1290, 26, -10],
        [620, 1350, 860, 1400, 30, -10],
        [-30, 1500, 120, 1450, 26],
        [60, 1120, 260, 1096, 12],
        [560, 1120, 740, 1150, 12],
      ],
      '#A8A8DC',
      0.45,
    ),
    drawRailway(VANISHING_POINT, 430, '#FFD6C0'),
    drawRanks([0.05, 0.07, 0.1, 0.14, 0.19]),
    applyTransform('translate(400 896) scale(1.02)', drawInspector('#42467E', '#FFC0A8')),
    drawHaze(648, 934, '#E0B4C4', 0.42),
    drawTelegraphLine(),
    drawRanks([0.28, 0.42, 0.66]),
    drawSnowfall(),
    drawVignette(),
  ];
}
