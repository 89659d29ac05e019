import {
  addContour,
  createEllipse,
  createLinearGradient,
  createRadialGradient,
  createRectangle,
  createShape,
  createStar,
  drawGlow,
  fillPath,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { drawMouth, drawTeeth } from '../../../parts/anatomy';
import { BONE, BRASS, createMaterial, drawForm } from '../../../parts/form';
import { drawFlare } from '../../../parts/glows';
import { drawMist } from '../../../parts/haze';
import { parsePoints, parseSpine } from '../../../parts/parsing';
import { drawAt } from '../../../parts/placement';
import { createLimb, createStripe, repeatAlongSpine } from '../../../parts/spines';
import { drawFin, drawIrisEye, drawScales } from '../parts/creatures';
import { SAND } from '../parts/props';
import { drawShip } from '../parts/ships';
import { FOAM, SEA } from '../parts/water';

const RIM = '#FFF0A0';
const HIDE = createMaterial('#E8383C', RIM);
const DARK_HIDE = createMaterial('#A82848', RIM);
const BELLY = createMaterial('#FFD890');
const FIN = createMaterial('#18A8B8');
const GLOBE = createEllipse(-10, 130, 226);
const BODY_SPINE =
  '-312 -70 12, -336 10 34, -316 116 60, -200 196 78, 0 204 88, 200 130 98, 290 10 102, 262 -116 96, 170 -190 88, 60 -196 84';

function drawSun(): Drawing {
  const paint = createRadialGradient([
    [0.4, '#FFFCE0'],
    [0.75, '#FFD050'],
    [1, '#F87828'],
  ]);
  return [
    fillPath(createStar(0, -146, 236, 190, 20), paint),
    strokePath(createEllipse(0, -150, 172), '#FFFCE0', 4),
  ];
}

function drawGlobe(): Drawing {
  const land = [
    '-206 10, -160 -44, -100 -52, -112 -26, -72 -20, -100 6, -94 36, -132 48, -112 88, -146 78, -152 46, -180 48',
    '-20 -20, 20 -34, 34 -64, 110 -52, 172 8, 132 26, 142 66, 98 52, 70 112, 34 98, 38 54, -12 40, 6 8',
    '-130 246, -60 254, -40 290, -66 306, -78 342, -104 290',
    '50 274, 90 262, 120 240, 150 266, 110 304, 66 302',
  ]
    .map((coast) => createShape(parsePoints(coast)))
    .join('');
  const meridians = [70, 150].map((radius) => createEllipse(-10, 130, radius, 226)).join('');
  return drawForm(GLOBE, SEA, 40, {
    pattern: [
      drawGlow(-70, -10, 240, 170, '#C8FFF8', 0.9),
      strokePath(land, SEA.light, 18, 0.7),
      outlinePath(
        land,
        createLinearGradient([
          [0, '#A8E070'],
          [1, '#289868'],
        ]),
        SAND.base,
        5,
      ),
      strokePath(`${meridians}M-220 40Q-20 110 180-10M-190 280Q30 330 210 210`, '#FFFFFF', 2, 0.5),
      drawAt(0, 30, 0, 1, fillPath(createLimb(BODY_SPINE), SEA.deep, 0.5)),
      strokePath('M-240 164Q-20 190 200 70', FOAM.base, 16),
    ],
  });
}

function drawBody(): Drawing {
  const dash = outlinePath(createRectangle(-20, -2, 40, 15, 3), '#FFFCE0', HIDE.deep, 2);
  return [
    drawFin('M120-226C270-220 350-90 326 30', 'M190-336C370-300 420-100 372 80', 9, FIN, '#B8FFE8'),
    drawFin('M320 50Q270 160 140 196', 'M376 120Q320 250 190 270', 6, FIN, '#B8FFE8'),
    drawForm(createLimb(BODY_SPINE), HIDE, 24, {
      pattern: [
        drawScales([-380, -250, 360, 260], 30, HIDE.deep),
        outlinePath(createStripe(BODY_SPINE, -0.4, 0.34), BELLY.base, HIDE.line),
        repeatAlongSpine(BODY_SPINE, 50, strokePath('M0-52V-25', BELLY.deep, 3)),
        repeatAlongSpine(BODY_SPINE, 20, dash),
      ],
    }),
  ];
}

function drawHead(): Drawing {
  return [
    drawForm('M-10-60Q10-130 90-160Q50-116 44-56Z', BRASS, 10),
    drawFin('M60-20L40 60', 'M150-20Q150 80 70 140', 5, FIN, '#B8FFE8'),
    drawMouth('M-190 6L30-10L20 60L-140 122Q-100 50-190 6Z', '#FF9830'),
    drawGlow(-70, 50, 70, 50, '#FFF0A0', 1),
    drawTeeth('M-140 116Q-70 84-10 40', 6, -30, 15),
    drawForm(
      'M-166 116L-150 112Q-60 86 0 24L64 10L84 60L50 62L56 96L14 88L4 120L-30 108Q-80 138-110 142L-112 176L-140 144Q-164 138-166 116Z',
      DARK_HIDE,
      14,
      { pattern: strokePath('M-160 116Q-60 90 4 26', BELLY.base, 14) },
    ),
    drawTeeth('M-160 14Q-90 8-20 18', 6, 28, 15),
    drawForm('M-198 6L-170 10Q-170 48-184 76Q-198 44-198 6Z', BONE, 6),
    drawForm(
      'M-226-8L-214-42L-204-70L-180-42Q-130-44-96-60L-84-92L-60-72Q0-92 56-62L110-66L80-30L116-8L74 6L86 36L30 34L0 18Q-90 4-150 18L-200 12L-216 26Z',
      HIDE,
      18,
      {
        pattern: strokePath('M-226 8Q-180 12-150 14Q-90 0 0 16', BELLY.base, 14),
        shadows: 'M-100-26L20-70L30-26L-20-4Z',
        lights: 'M-180-40Q-130-42-98-56L-110-36Z',
        lines:
          'M-200-22Q-186-28-174-16M-150-40Q-136-30-136-14M-128-44Q-114-34-114-18M20 0Q44-4 62-18',
      },
    ),
    drawIrisEye({
      outline: 'M-84-24L8-56Q8-14-34-12Q-62-12-84-24Z',
      lash: 'M-98-20L22-62',
      iris: [-34, -30, 17],
      color: '#20F0D8',
    }),
    drawForm(
      'M-92-36L-20-78Q40-90 80-122L84-150L104-128Q150-140 196-128Q120-108 90-80Q50-54 10-62Z',
      BRASS,
      10,
      { lines: 'M20-84L34-62M54-102L70-72M92-120L104-92', glints: 'M-60-52L-14-74' },
    ),
    drawForm(createLimb('-190 -8 8, -246 10 7, -262 66 6, -230 110 4, -246 156 0'), BRASS, 3),
  ];
}

export default function drawEquator(): Drawing {
  const ships = parseSpine('-160 156 -4, -40 152 -14, 70 122 -28');
  return [
    drawSun(),
    addContour([
      drawFin('M-322-60L-306-54', 'M-366-140Q-310-190-250-120', 5, FIN, '#B8FFE8'),
      drawGlobe(),
      ships.map(([x, y, angle]) => drawAt(x, y, angle, 0.2, drawShip())),
      drawBody(),
      drawAt(10, -186, -6, 1.1, drawHead()),
      drawAt(-200, 300, 0, 0.8, drawMist(FOAM)),
      drawAt(170, 322, 0, 0.9, drawMist(FOAM)),
    ]),
    drawFlare(-110, -110, 44, RIM),
  ];
}
