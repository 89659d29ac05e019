import {
  addContour,
  applyTransform,
  clipToPath,
  createEllipse,
  createLinearGradient,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { drawMouth, drawTeeth } from '../../../parts/anatomy';
import {
  BONE,
  BRASS,
  createMaterial,
  drawForm,
  drawForms,
  type Material,
} from '../../../parts/form';
import { listSpikes } from '../../../parts/outlines';
import { drawAt, drawCopies } from '../../../parts/placement';
import { drawLines } from '../../../parts/taperedLines';
import { drawHorn, drawScales } from '../parts/creatures';
import { CANVAS, drawExplorer } from '../parts/miniatures';
import { drawFlower, drawGrass, drawGround, TURF } from '../parts/terrain';
import { addFarSide, createTurnedPath } from '../parts/turnedHeads';

const RIM = '#B8FFD8';
const IVORY = { ...createMaterial('#FFF2F2', RIM), shadow: '#C48CC4' };
const PINK = createMaterial('#F780B8', RIM);
const PLUM = createMaterial('#9A3C9C', '#FFB0E0');

/** The root is at the origin, and the petal points up. */
function drawPetal(material: Material): Drawing {
  return drawForm(
    'M-12 0C-50 -30 -74 -80 -56 -120Q-50 -146 -26 -156Q-10 -166 0 -190Q12 -164 30 -156Q54 -142 58 -116C72 -76 46 -30 12 0Z',
    material,
    14,
    {
      pattern: [
        drawGlow(0, -10, 70, 130, '#E8288C'),
        drawLines('M0 -10L0 -166M-4 -20Q-40 -70 -34 -132M4 -20Q40 -70 34 -132', 3, '#B02878', 0.6),
      ],
    },
  );
}

function drawBody(): Drawing {
  return [
    [
      '60 110 30, 250 60 24, 270 64 20, 340 200 13, 364 310 2',
      '-10 110 28, -250 70 22, -268 76 18, -330 200 12, -356 306 2',
    ].map((leg) => drawHorn(leg, PINK, 5)),
    drawCopies('190 80 84 0.8, -180 86 -84 0.75', drawPetal(IVORY)),
    drawCopies(
      '280 -170 -12 0.7, 284 -110 10 0.85, 270 -50 20 0.95, 236 10 34 1, 180 60 52 1.05',
      drawPetal(IVORY),
    ),
    drawCopies('40 -60 84 1.3, -40 -60 -80 1.6, 30 -70 122 1.3, -40 -70 -118 1.4', drawPetal(PLUM)),
    drawForm('M-60 -130H30Q30 -60 70 -30L60 110H-60L-90 -30Q-56 -70 -60 -130Z', IVORY, 24, {
      shadows: 'M-90 -140H60V-70L-30 -30L-90 -70Z',
    }),
    drawHorn('50 -40 56, 160 70 54, 214 270 34', PINK, 4),
    drawHorn('-74 -40 52, -180 70 48, -226 262 32', PINK, 4),
  ];
}

function drawHead(): Drawing {
  const eye = 'M26 -6C40 -50 84 -88 128 -112C140 -60 124 -4 76 18Q44 20 26 -6Z';
  return [
    drawCopies('0 0 -112 0.85, 0 0 112 1, 0 0 -64 0.95, 0 0 64 1.05', drawPetal(PINK)),
    drawCopies('0 10 -30 0.98, 0 10 30 1.02', drawPetal(PLUM)),
    drawAt(0, 0, 0, 1.02, drawPetal(IVORY)),
    addFarSide(drawHorn('12 -50 8, 40 -130 6, 96 -168 5, 150 -160 1', BRASS)),
    drawMouth(createTurnedPath('M0 40L50 36Q40 100 0 112')),
    addFarSide([
      drawHorn('46 44 26, 46 90 22, 10 128 1', PINK),
      drawTeeth('M8 62L30 54', 2, 26, 11),
    ]),
    drawForm(createTurnedPath('M0 -84L20 -56Q60 -66 96 -44Q98 16 58 48Q24 54 0 74'), IVORY, 16, {
      lines: 'M-22 30Q0 18 30 30M0 -20L0 20M-16 44Q0 38 22 44',
    }),
    addFarSide([
      drawGlow(80, -30, 84, 84, '#8CFF9C', 0.7),
      outlinePath(
        eye,
        createLinearGradient([
          [0.1, '#14786C'],
          [0.6, '#5CF08C'],
          [1, '#F4FFC0'],
        ]),
        INK,
        5,
      ),
      clipToPath(eye, [
        drawScales([20, -110, 140, 20], 9, '#0A5848'),
        drawLines('M80 -50L68 18', 15),
        outlinePath('M10 0Q70 -26 140 -72V-130H10Z', PINK.base, INK, 7),
        drawLines('M56 -44Q84 -76 118 -96', 7, '#FFFFFF'),
      ]),
      fillPath(createEllipse(96, -24, 7, 5), '#FFFFFF'),
    ]),
    drawCopies(
      '0 -48 0 1, -10 -32 0 0.7, 13 -32 0 0.7',
      outlinePath(createEllipse(0, 0, 6, 8), '#FF3070', INK),
    ),
  ];
}

/** One side of the arch: the elbow is on the ground, and the blade hangs from the apex. */
function drawForearm(): Drawing {
  return [
    drawForms(listSpikes('M26 50Q140 120 160 280', 8, 54, 15, 76, -8), BONE),
    drawForm(
      'M0 10Q20 -16 56 -2C170 30 250 150 232 290Q214 330 160 310C150 190 110 100 10 56Z',
      IVORY,
      26,
      {
        pattern: [drawGlow(210, 300, 120, 170, '#F0489C'), drawGlow(20, 20, 70, 60, '#F0489C')],
        lines: 'M40 30C140 70 190 170 190 290',
        glints: 'M70 16Q150 54 190 130',
      },
    ),
    drawForm(
      'M4 34C-16 -10 20 -40 70 -44C140 -48 210 -10 250 60Q200 16 160 10L156 28L138 6L128 22L112 2L98 16L86 0Q50 4 36 34Z',
      PINK,
      14,
      { glints: 'M24 -14Q90 -52 180 -12' },
    ),
    drawCopies(
      '222 180 0 1.2, 200 120 30 0.9, 232 246 20 1, 206 300 50 1.4, 166 310 10 0.9, 246 300 0 0.9',
      drawFlower('#FFD0E8'),
    ),
  ];
}

function drawPath(): Drawing {
  return [
    fillPath(
      'M-170 300Q-160 110 -10 40Q150 110 160 300Z',
      createLinearGradient([
        [0, '#3A1450'],
        [0.55, '#FFE9A8'],
        [0.7, '#F6FFC8'],
        [0.71, '#9CF070'],
        [1, '#4CB850'],
      ]),
    ),
    drawGround(createMaterial('#3C9458', RIM)),
    drawForm(
      'M-26 270H10C10 310 90 330 70 368L10 382L-110 372C-30 340 -60 310 -26 270Z',
      CANVAS,
      8,
    ),
    drawGrass('M-330 322L-150 350', 8, 40, TURF.base),
    drawGrass('M130 354L330 324', 8, 40, TURF.base),
    drawAt(-4, 330, 0, 0.95, [
      drawExplorer('#3F80D8'),
      strokePath('M19 -40L12 -66', INK, 2),
      drawForm('M-20 -56Q4 -92 42 -68Z', BRASS, 5),
    ]),
  ];
}

export default function drawOrchidAbbess(): Drawing {
  return [
    strokePath(createEllipse(-30, -186, 192), BRASS.base, 7),
    addContour([
      drawBody(),
      drawPath(),
      applyTransform('translate(-14 14) scale(-0.94 0.96)', drawForearm()),
      drawAt(-10, 14, 0, 1.04, drawForearm()),
      drawAt(-34, -166, -14, 1.06, drawHead()),
    ]),
    drawCopies(
      '-310 -220 -40 0.24, -260 -300 50 0.18, 330 -290 20 0.2, -350 10 -10 0.18, 190 -320 70 0.17',
      drawPetal(PINK),
    ),
  ];
}
