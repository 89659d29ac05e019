import {
  addContour,
  applyOpacity,
  createEllipse,
  createRectangle,
  drawGlow,
  fillPath,
  getPolarPoint,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawTeeth } from '../../../parts/anatomy';
import { BONE, BRASS, createMaterial, drawForm, drawForms } from '../../../parts/form';
import { drawFlare } from '../../../parts/glows';
import { drawAt } from '../../../parts/placement';
import { drawSparks } from '../../../parts/sparks';
import { drawLines } from '../../../parts/taperedLines';
import { drawIceBlock, ICE } from '../parts/ice';
import { drawLatchKey, drawSlip, drawTowerBlock } from '../parts/streetProps';

const RIM = '#C8FFFF';
const WAISTCOAT = createMaterial('#7040A8', RIM);
const BRICK = createMaterial('#B86868', RIM);
const SNOW = createMaterial('#FFFFFF');

function drawProperties(): Drawing {
  return [
    [-190, -130, -26, 130],
    [-112, -170, -13, 150],
    [250, -130, 24, 130],
    [176, -170, 13, 146],
    [84, -190, 4, 130],
  ].map(([x = 0, y = 0, angle = 0, height = 0]) =>
    drawAt(x, y, angle, 0.9, [
      drawTowerBlock(height, BRICK, '#B8F0FF'),
      drawAt(
        0,
        -height,
        0,
        1,
        drawForm('M-46-6Q0-16 46-6L42 26L34 8L24 18L14 6L2 30L-6 8L-20 16L-28 6L-40 28Z', SNOW, 4),
      ),
    ]),
  );
}

function drawLegs(): Drawing {
  return [
    '-70 110, 30 140, 0 230, -70 256, -112 200',
    '-104 222, -50 206, 2 236, -4 316, -100 320',
    '-110 296, -10 296, 10 354, -160 354, -150 322',
    '60 140, 150 100, 208 180, 186 244, 104 230',
    '116 226, 176 196, 222 226, 236 320, 134 326',
    '130 306, 236 298, 284 336, 280 366, 116 366',
  ].map((outline) => drawIceBlock(outline));
}

function drawTorso(): Drawing {
  const frost = fillPath(
    'M-130 130L-100 80L-86 120L-60 90L-34 150L84 110L104 140L136 80L150 110L200 60V200H-130Z',
    '#E0F8FF',
    0.8,
  );
  const trim = strokePath(
    'M-92-170Q-84-20-40 50L-56 170M116-184Q106-20 76 50L104 176',
    BRASS.base,
    14,
  );
  return [
    [
      '-150 -150, -60 -214, 100 -220, 200 -150, 130 140, -70 140',
      '-56 76, 18 82, 20 150, -50 136',
      '18 82, 96 72, 96 134, 20 150',
      '-66 10, 14 20, 18 86, -56 80',
      '14 20, 104 6, 96 76, 18 86',
      '-110 -140, 8 -130, 14 14, -50 28, -104 -20',
      '8 -130, 130 -146, 126 -24, 76 24, 14 14',
    ].map((outline) => drawIceBlock(outline)),
    drawForm('M-146-150L-92-170Q-84-20-40 50L-56 170L-116 120Q-100 60-116 20Z', WAISTCOAT, 20, {
      pattern: [trim, frost],
      lines: 'M-104 56L-62 66',
    }),
    drawForm(
      'M116-184L186-160Q190-40 162 30Q176 80 200 116L104 176L76 50Q106-20 116-184Z',
      WAISTCOAT,
      28,
      { pattern: [trim, frost], lines: 'M104 64L156 50' },
    ),
    drawAt(132, 30, 10, 0.8, drawSlip('#E83858')),
    drawForm('M-20-70H16Q30-10 60 30L50 74L10 50Q-16-10-20-70Z', createMaterial('#E83858'), 10),
  ];
}

function drawKeyArm(): Drawing {
  const keys = [-44, -16, 14, 44].map((angle) =>
    drawAt(...getPolarPoint([296, 170], 40, angle + 90), angle * 0.6, 0.95, drawLatchKey(BRASS)),
  );
  return [
    drawIceBlock('200 -90, 290 -100, 330 -10, 280 30, 220 0'),
    drawIceBlock('250 -24, 320 -46, 372 -70, 360 20, 334 100, 254 96, 232 40'),
    strokePath(createEllipse(296, 170, 44), BRASS.base, 9),
    keys,
    drawIceBlock('246 84, 334 80, 348 130, 320 156, 250 152, 230 120'),
    range(3).map((index) =>
      drawAt(index * 29, 0, 0, 1, drawIceBlock('246 124, 274 122, 278 160, 262 174, 246 162')),
    ),
    drawIceBlock('136 -170, 220 -196, 300 -150, 314 -80, 230 -50, 156 -90'),
    ['186 -76, 214 -60, 196 -6', '214 -60, 244 -54, 226 14'].map((outline) =>
      drawIceBlock(outline),
    ),
  ];
}

function drawDeposit(): Drawing {
  const pig = createMaterial('#FF9CB8');
  return drawIceBlock(
    '-64 -48, 10 -68, 68 -40, 64 46, -4 66, -66 40',
    applyOpacity(0.9, [
      drawForm(
        'M-34-16L-32-36L-16-26Q40-38 44 4Q42 20 30 26V38H16V30H-8V38H-22V26Q-34 20-38 12H-50V-8H-38Z',
        pig,
        7,
        { lines: 'M-2-20L20-20', pattern: fillPath(createEllipse(-26, -6, 3.4), INK) },
      ),
      drawLines('M-50 30L20-52M-20 46L44-30', 8, '#FFFFFF', 0.6),
    ]),
  );
}

function drawGraspingArm(): Drawing {
  return [
    drawIceBlock('-220 -90, -130 -70, -140 30, -200 56, -250 10'),
    drawIceBlock('-250 -130, -180 -182, -106 -160, -104 -80, -170 -44, -246 -66'),
    drawIceBlock('-260 0, -170 -6, -120 60, -150 160, -270 170, -300 80'),
    drawIceBlock('-336 120, -240 96, -140 130, -150 206, -240 236, -322 200'),
    drawAt(-248, 86, -10, 1.22, drawDeposit()),
    [
      '-372 110, -358 40, -332 106, -308 180, -340 190',
      '-326 178, -304 116, -282 178, -276 232, -310 226',
      '-268 190, -242 128, -220 190, -226 244, -260 246',
      '-208 184, -180 126, -162 186, -176 230, -210 236',
      '-150 110, -156 40, -108 100, -116 160, -156 190',
    ].map((outline) => drawIceBlock(outline)),
  ];
}

function drawHead(): Drawing {
  return [
    drawForm(
      'M-70-40L-132-62L-116-20L-146 0L-114 22L-132 62L-94 66L-96 112L-50 130H50L100 112L98 70L138 62L118 24L152-4L120-22L136-68L70-40Z',
      createMaterial('#382868', RIM),
      12,
    ),
    ['-70 -40, -96 -112, -34 -70', '36 -72, 100 -120, 78 -36', '-36 -66, -6 -136, 34 -68'].map(
      (outline) => drawIceBlock(outline),
    ),
    drawIceBlock('-74 -50, -20 -82, 50 -76, 86 -36, 80 44, 40 96, -50 96, -82 36'),
    fillPath('M-76-26L-14-2L70-34L60 10L-14 18L-68 12Z', '#101858'),
    [-44, 30].map((x) => drawGlow(x, 0, 48, 30, '#FFD040', 0.9)),
    outlinePath('M-66-12L-24 4L-32 10L-60 6ZM58-18L2 4L12 10L50 4Z', '#FFFCE0', '#FFB820', 3),
    drawIceBlock('-92 -52, -14 -20, -16 0, -82 -22'),
    drawIceBlock('-12 -20, 92 -64, 76 -28, -10 0'),
    outlinePath('M-58 72L-44 40H30L52 70L30 88H-40Z', '#101858', INK, 3),
    drawTeeth('M-40 42L28 42', 6, 18, 11, SNOW),
    drawTeeth('M-44 86L36 86', 5, -20, 13, SNOW),
    drawIceBlock('-14 -8, 8 32, -16 42, -36 30'),
    [
      '-84 30, -54 80, -66 140',
      '84 34, 68 144, 44 80',
      '-60 82, -20 86, -40 166',
      '12 86, 54 80, 34 170',
      '-30 86, 22 86, -6 190',
    ].map((outline) => drawIceBlock(outline)),
  ];
}

function drawRadiator(): Drawing {
  return drawAt(-262, 318, -8, 1, [
    drawForm('M-80-26H76V-14H-80ZM-80 20H90V32H-80Z', BRASS, 3),
    drawForms(
      range(-70, 60, 23).map((x) => createRectangle(x, -42, 19, 88, 9)),
      BONE,
      6,
    ),
    drawForm(
      'M-76-44Q0-58 70-44L64-6L54-32L40-14L30-32L12 4L0-32L-20-18L-32-32L-48 0L-58-30L-72-16Z',
      ICE,
      4,
    ),
  ]);
}

export default function drawLandlord(): Drawing {
  const groundSpikes = [
    '250 366, 300 250, 320 366',
    '300 366, 372 270, 356 366',
    '10 358, 50 280, 76 362',
    '60 362, 110 300, 120 366',
  ];
  return [
    addContour([
      groundSpikes.map((outline) => drawIceBlock(outline)),
      drawLegs(),
      drawRadiator(),
      drawAt(-8, -2, -7, 0.98, [
        drawProperties(),
        drawTorso(),
        drawKeyArm(),
        drawGraspingArm(),
        drawAt(-10, -196, 4, 1.08, drawHead()),
      ]),
    ]),
    drawSparks(5, 10, [-370, -370, 370, 300], '#E8FFFF'),
    drawFlare(-206, -126, 30, RIM),
    drawFlare(196, -186, 26, RIM),
  ];
}
