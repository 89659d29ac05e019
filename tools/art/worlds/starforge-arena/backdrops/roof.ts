import {
  applyBlur,
  applyOpacity,
  applyTransform,
  clipToPath,
  createEllipse,
  createRadialGradient,
  createRectangle,
  createStar,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import times from 'lodash/times';

import { drawSpotlight } from '../../../parts/beams';
import { drawGlint } from '../../../parts/glows';
import { createEvenGradient } from '../../../parts/gradients';
import { drawVignette } from '../../../parts/haze';
import { drawSpecks } from '../../../parts/particles';
import { applyTransforms } from '../../../parts/placement';
import { drawTaperedArcs } from '../../../parts/taperedLines';
import { createRandom } from '../../../random';
import { drawBillows } from '../parts/effects';
import { createPainter } from '../parts/painter';
import { drawMiniatureRing, drawTug } from '../parts/props';
import {
  CANVAS,
  drawBucket,
  drawFloorSeams,
  drawPipe,
  drawStarField,
  VIGNETTE,
} from '../parts/scenery';

const LIGHT = '#FFC88A';

function drawSky(): Drawing {
  return [
    fillPath(
      CANVAS,
      createEvenGradient(['#06082C', '#182068', '#5C3898', '#F08C84', '#182068', '#06082C']),
    ),
    applyOpacity(
      0.55,
      applyBlur(
        26,
        drawBillows(
          3,
          30,
          [
            [-40, 760, 240],
            [220, 470, 200],
            [420, 220, 170],
            [700, -20, 220],
          ],
          ['#2C5CF0', '#A04CF0', '#FF6CD0', '#FFC0E8'],
        ),
      ),
    ),
    drawStarField(4, [0, 0, 800, 900]),
    drawStarField(9, [0, 0, 800, 640]),
    // The gap among the stars where Ondry's sun was.
    applyBlur(18, fillPath(createEllipse(140, 220, 100, 80), '#080A30')),
    drawGlint(330, 160, 20),
    drawGlint(720, 620, 16),
  ];
}

function drawRingedPlanet(): Drawing {
  const globe = createEllipse(0, 0, 150);
  const rings = [
    strokePath(createEllipse(0, 0, 270, 58), '#FFE0C0', 16, 0.8),
    strokePath(createEllipse(0, 0, 228, 42), '#E8A0C0', 9, 0.7),
  ];
  return applyTransform('translate(590 320) rotate(-20)', [
    drawGlow(0, 0, 270, 270, '#FFB0A0', 0.6),
    rings,
    fillPath(
      globe,
      createEvenGradient(['#FFE8C0', '#F0A078', '#FFD0A8', '#D86C80', '#F0A890', '#8C4890']),
    ),
    clipToPath(globe, [
      drawTaperedArcs(
        'M-150-80Q0-40 150-80M-160-20Q0 24 160-20M-140 70Q0 110 140 70',
        '#B85470',
        16,
        0.5,
      ),
      applyBlur(14, fillPath('M40-170C120-40 60 110-130 130L0 220L220 120V-170Z', '#201858', 0.85)),
    ]),
    clipToPath('M-300 0H300V90H-300Z', rings),
  ]);
}

function drawAirship(): Drawing {
  const paintHull = createPainter('#8C8CC8', LIGHT);
  return applyTransform('translate(220 510) rotate(-5)', [
    createPainter('#D8485C', LIGHT)('M-110-30L-176-74L-196-66L-174 0L-196 66L-176 74L-110 30Z', {
      depth: 8,
    }),
    paintHull('M-30 56H70L56 90H-18Z', {
      depth: 6,
      detail: strokePath('M-10 76H-4M10 76H16M30 76H36M48 76H52', '#FFE27A', 7),
    }),
    paintHull('M-176 0C-110-84 150-92 170 0C150 88-110 84-176 0Z', {
      depth: 22,
      gloss: 3,
      lines: 'M-170 0Q0-84 168-6M-170 0Q0 84 168 6M-170 0Q0 2 168 0',
    }),
    drawGlow(14, 0, 150, 100, '#6AE4FF'),
    outlinePath(
      createRectangle(-54, -40, 136, 80, 6),
      createEvenGradient(['#E8FFFF', '#4CC0F0']),
      INK,
      4,
    ),
    applyTransform('translate(14 6) scale(.56)', drawMiniatureRing()),
  ]);
}

function drawSkyline(seed: number, baseline: number, color: string): Drawing {
  const random = createRandom(seed);
  return times(20, (index) => {
    const left = index * 42 - 10;
    const top = baseline - random(20, 80) - Math.abs(index - 9.5) ** 2 * 1.3;
    return [
      fillPath(`M${left} 1100V${top}h12l5-${random(6, 40)}V${top}h26V1100Z`, color),
      drawSpecks(seed + index, 9, [left + 4, top + 8, left + 32, baseline + 40], '#FFE0A0', 2),
    ];
  });
}

function drawStadiumBowl(): Drawing {
  return [
    applyBlur(4, [
      drawSpotlight([250, 960], 158, 760, 130, '#DFF4FF', 0.6),
      drawSpotlight([470, 960], 188, 640, 110, LIGHT, 0.6),
      drawSpotlight([600, 960], 208, 700, 120, '#DFF4FF', 0.5),
    ]),
    outlinePath(
      createEllipse(400, 1010, 460, 86),
      createRadialGradient([
        [0, '#FFFFFF'],
        [0.4, '#FFC070'],
        [1, '#8C3C6C'],
      ]),
      '#201848',
      16,
    ),
    strokePath(
      createEllipse(400, 1020, 380, 64) + createEllipse(400, 1030, 290, 46),
      '#6C2C5C',
      4,
      0.6,
    ),
    drawSpecks(8, 260, [40, 980, 760, 1070], '#8C3C5C', 2.4),
    drawGlow(400, 980, 460, 180, LIGHT, 0.6),
  ];
}

function drawDeck(): Drawing {
  const posts = times(6, (index) => index * 150 + 25);
  const carton = [
    drawGlow(0, 8, 60, 16, INK, 1),
    strokePath('M4-60L30-118M14-60L46-112', '#E0B070', 4),
    createPainter('#F8F0E8', LIGHT)('M-34-62L-44-80L-8-66H8L44-80L34-62L24 0H-24Z', {
      depth: 12,
      detail: fillPath(createStar(-2, -32, 15, 7, 5), '#E0344C'),
    }),
  ];
  return [
    fillPath('M0 1070H800V1600H0Z', createEvenGradient(['#7C5C8C', '#2C2858', '#100E2C'])),
    drawFloorSeams([400, 860], 1070, INK),
    drawGlow(400, 1100, 420, 130, LIGHT, 0.5),
    posts.map((x) => [
      strokePath(`M${x} 1086L${400 + (x - 400) * 2.1} 1340`, INK, 14, 0.25),
      drawPipe(`M${x} 910V1084`, 14, '#4C4888'),
    ]),
    drawPipe('M-10 910H810', 20, '#7C6CA8'),
    drawPipe('M-10 1000H810', 10, '#4C4888'),
    applyTransforms(['translate(80 1170) scale(.9)', 'translate(166 1150) scale(-.8 .8)'], carton),
    applyTransform('translate(710 1176) scale(.85)', drawBucket()),
  ];
}

export default function drawRoof(): Drawing {
  return [
    drawSky(),
    drawRingedPlanet(),
    drawSkyline(2, 890, '#7C4C98'),
    drawSkyline(30, 950, '#3C2C70'),
    drawStadiumBowl(),
    drawAirship(),
    applyTransforms(['translate(600 660) scale(.5)', 'translate(680 700) scale(.3)'], drawTug()),
    drawDeck(),
    drawVignette('#06061C', VIGNETTE),
  ];
}
