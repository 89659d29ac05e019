import {
  addContour,
  applyTransform,
  createEllipse,
  createSpike,
  createStar,
  outlinePath,
  strokePath,
  type Drawing,
  type Segment,
} from '@tokkun/art';

import { drawWavyFlames } from '../../../parts/flames';
import { drawGlint } from '../../../parts/glows';
import { drawSpecks } from '../../../parts/particles';
import { applyTransforms } from '../../../parts/placement';
import { drawBurst } from '../../../parts/sparks';
import { drawBillows, drawShockRing } from '../parts/effects';
import { drawEye, drawMouth } from '../parts/face';
import { drawFist } from '../parts/hands';
import { createPainter } from '../parts/painter';

const RIM = '#9CFFF0';
const WATER_COLORS = ['#1F5AD0', '#35A8F0', '#9CF0FF', '#FFFFFF'];
const paintScales = createPainter('#3FB5B0', RIM);
const paintFin = createPainter('#FF7F66', RIM);
const paintCoat = createPainter('#3453B8', RIM);
const paintGold = createPainter('#F7BE3A', '#FFF3C4');
const paintIvory = createPainter('#F4F2E4', RIM);

function drawWave(): Drawing {
  return [
    drawWavyFlames(
      [
        [-200, 300, -372, 120, 100, 26],
        [-160, 330, -376, 280, 70, 16],
        [60, 290, 200, 120, 120, -22],
        [120, 320, 360, 230, 90, -22],
        [120, 346, 330, 350, 50, -12],
      ],
      WATER_COLORS,
    ),
    drawSpecks(4, 22, [-376, 20, -280, 250], '#DFFFFF', 7),
    drawSpecks(8, 18, [220, 230, 376, 330], '#DFFFFF', 6),
  ];
}

function drawTail(): Drawing {
  return [
    paintFin(
      'M-200 220C-270 230-320 180-330 120L-290 136L-286 96L-254 116C-260 80-240 50-210 30L-204 76L-180 70C-190 120-160 160-170 200Z',
      { lines: 'M-196 200Q-260 180-290 136M-194 196Q-236 160-254 116M-186 190Q-212 130-204 76' },
    ),
    paintScales(
      'M-90 120L70 130C80 230 10 316-90 310C-170 304-214 250-208 186L-172 176C-150 220-80 220-90 120Z',
      {
        depth: 28,
        light: 'M20 130H70Q70 280-60 310Q30 250 20 130Z',
        lines:
          'M-70 230Q-54 250-36 232M-36 232Q-18 248-4 226M-110 254Q-94 274-76 256M-70 266Q-50 284-34 262M-150 244Q-142 266-120 264M22 220Q40 230 56 226M6 254Q20 266 34 264',
      },
    ),
  ];
}

function drawEpaulette(): Drawing {
  return [
    paintGold('M-54 0L-62 48L-40 42L-34 56L-14 46L0 58L14 46L34 54L40 40L60 44L52 0Z', {
      depth: 8,
      lines: 'M-36 10Q-38 26-40 42M-14 14Q-14 30-14 46M14 14Q14 30 14 46M36 10Q38 26 40 40',
    }),
    paintGold(createEllipse(0, 0, 58, 22), { depth: 8, gloss: 3 }),
  ];
}

function drawCoat(): Drawing {
  return [
    paintCoat('M-110-110C-170-130-240-100-296-50C-310-20-290 6-256 4C-210 0-170-10-120-10Z', {
      depth: 24,
      lines: 'M-230-70Q-220-40-236-10M-200-84Q-186-60-192-36',
    }),
    paintCoat('M-304-30C-324-70-322-110-314-146L-240-146C-232-100-230-60-246-20Q-280 0-304-30Z', {
      detail: strokePath('M-324-126H-230M-324-104H-230', '#F7BE3A', 10),
    }),
    applyTransform('translate(-280 -186) rotate(-8) scale(.6)', drawFist(paintScales)),
    paintCoat('M100-70C160-80 220-40 260-10L190 100C130 80 90 30 100-70Z', { depth: 24 }),
    paintCoat(
      'M-150-100C-80-150 90-130 140-70C150 0 110 80 90 130L130 210L40 176L-10 150L-90 196L-190 176C-130 140-110 110-116 70C-150 20-166-40-150-100Z',
      {
        depth: 32,
        shadow: 'M-160-60Q0 90 150-10V-130H-160Z',
        lines: 'M-116 70Q-90 84-60 84M-100 130Q-110 160-140 176',
        detail: [
          paintIvory('M-30 0H90L50 150H-14Z', { shadow: 'M-40 0H100V40Q20 60-40 30Z' }),
          strokePath('M-36 10L-14 150L-90 192L-186 174', '#F7BE3A', 8),
          paintFin('M-170-60L-140-86L130 130L100 160Z', { depth: 8 }),
        ],
      },
    ),
    applyTransforms(
      ['translate(-86 56)', 'translate(-54 84) scale(.8)'],
      paintGold(createStar(0, 0, 22, 11, 6), { depth: 5 }),
    ),
    applyTransforms(
      ['translate(-156 -104) rotate(-18)', 'translate(160 -62) rotate(22) scale(.9)'],
      drawEpaulette(),
    ),
  ];
}

function drawHat(): Drawing {
  return [
    paintCoat('M-170-50C-120-76-100-160-10-170C70-170 90-110 150-86C80-62-80-48-170-50Z', {
      depth: 18,
      detail: strokePath('M-166-54C-116-80-96-156-10-164C68-164 88-106 146-86', '#F7BE3A', 13),
    }),
    strokePath('M0-134V-84M-14-122H14M-26-102Q-20-82 0-82Q22-84 26-106', '#FFE27A', 6),
    strokePath('M50-150C80-220 170-220 196-160', '#3FB5B0', 9),
  ];
}

function drawHead(): Drawing {
  const teeth: Segment[] = [
    [-14, 62, -14, 28, 13, -3],
    [14, 82, 12, 34, 16, -4],
    [46, 92, 46, 40, 17, 4],
    [80, 92, 84, 24, 19, 6],
    [112, 80, 118, 30, 16, 6],
    [138, 62, 142, -6, 17, 9],
  ];
  return [
    paintFin('M-84-30L-170-40L-146-10L-180 14L-144 28L-160 62L-80 44Z', {
      depth: 9,
      lines: 'M-90-10Q-120-12-146-10M-90 16Q-120 22-144 28',
    }),
    paintScales(
      'M-96-60C-40-100 70-100 112-60C130-40 136-20 132 0L154 54C150 110 80 134 10 122C-60 110-116 60-96-60Z',
      {
        depth: 22,
        shadow: 'M-110-70H130V-58Q0-30-110-30Z',
        lines: 'M-78 0Q-84 30-66 56M-62 4Q-66 28-52 50',
        detail: drawSpecks(2, 14, [-60, 60, 20, 110], '#B8F5E0', 4),
      },
    ),
    drawMouth(
      'M-38 26Q40 18 130-4L146 58Q90 112 20 90Q-24 70-38 26Z',
      'M-30 10L-2 48L6 22L28 56L38 18L62 56L70 12L100 50L104 4L124 30L130-20Z',
      createEllipse(50, 96, 54, 28),
    ),
    teeth.map((tooth) => paintIvory(createSpike(tooth), { depth: 4 })),
    createPainter('#A8E8D0', RIM)(
      'M-44 24Q-20 72 22 84Q94 100 148 50Q166 60 152 84Q100 134 14 110Q-40 86-44 24Z',
      { depth: 9 },
    ),
    applyTransforms(
      ['translate(4 -18) scale(-1.25 1.25)', 'translate(96 -32) rotate(-8) scale(.75 1)'],
      drawEye('#FFB81E', '#FFFBD0'),
    ),
    paintIvory(
      'M50-22Q10-62-58-62L-40-48L-60-40Q0-44 50-22ZM68-28Q90-66 136-72L124-58L138-52Q96-50 68-28Z',
      { depth: 4 },
    ),
    drawHat(),
  ];
}

function drawPunch(): Drawing {
  return [
    paintGold(createEllipse(226, 84, 92, 90), { gloss: 4 }),
    applyTransform('translate(254 96) rotate(12) scale(-1.08 1.08)', drawFist(paintScales)),
  ];
}

export default function drawAdmiralGillywhack(): Drawing {
  return [
    drawWave(),
    applyTransform('translate(250 92) rotate(196)', drawShockRing(136, 160, 22, '#B8FBFF')),
    addContour(
      [
        drawTail(),
        applyTransform('rotate(11 0 140)', drawCoat()),
        applyTransform('translate(36 -130) rotate(9) scale(1.1)', drawHead()),
        drawPunch(),
      ],
      4,
    ),
    drawBillows(
      3,
      34,
      [
        [-290, 316, 30],
        [-160, 316, 84],
        [-20, 316, 96],
        [120, 322, 80],
        [260, 336, 28],
      ],
      WATER_COLORS.slice(1),
    ),
    drawBurst([280, -256], 30, 96, 16, '#FFF27A'),
    outlinePath(createEllipse(280, -256, 22, 25), '#FFFFFF', '#FFE24A', 6),
    drawGlint(280, -256, 62),
  ];
}
