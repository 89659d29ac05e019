import {
  addContour,
  addMirror,
  applyTransform,
  clipToPath,
  createEllipse,
  createStar,
  drawGlow,
  fillPath,
  INK,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { drawGlint } from '../../../parts/glows';
import { createEvenGradient } from '../../../parts/gradients';
import { parsePoints } from '../../../parts/parsing';
import { drawSpecks } from '../../../parts/particles';
import { applyTransforms } from '../../../parts/placement';
import { drawBurst } from '../../../parts/sparks';
import { drawTaperedArcs } from '../../../parts/taperedLines';
import { drawBillows } from '../parts/effects';
import { drawGlowingEye, drawMouth } from '../parts/face';
import { drawFist } from '../parts/hands';
import { createPainter } from '../parts/painter';

const RIM = '#8FE4FF';
const SMOKE_COLORS = ['#6C64C0', '#A8B4F0', '#F0F4FF'];
const paintHide = createPainter('#B86440', RIM, '#5A2448');
const paintMane = createPainter('#54305C', RIM);
const paintMask = createPainter('#E82E4C', '#FFC9A0');
const paintTights = createPainter('#22B8B0', RIM);
const paintGold = createPainter('#FFC53A', '#FFF8D8');
const paintHorn = createPainter('#FFF0CC', RIM);

function drawConstellation(): Drawing {
  const lines = 'M-70-80L-64-40L-28-24L28-24L64-40L70-80M-28-24L-36 14L-18 62L18 62L36 14L28-24';
  return [
    strokePath(lines, RIM, 3),
    parsePoints(lines).map(([x, y]) => drawGlint(x, y, 13, RIM)),
    drawGlint(-15, 4, 9),
    drawGlint(15, 4, 9),
  ];
}

function drawCape(): Drawing {
  const outline =
    'M-130-140C-220-100-200 120-350 230Q-280 210-250 300Q-140 240-40 320Q90 250 230 330Q250 250 350 250Q320 180 378 130Q340 70 366-20C280 0 240-130 140-150Z';
  return [
    fillPath(outline, createEvenGradient(['#1A1260', '#2C2C9C', '#7A34B0'])),
    clipToPath(outline, [
      drawGlow(250, 130, 160, 160, '#3C9CFF', 0.7),
      drawTaperedArcs(
        'M-150 40Q-190 180-250 290M-40 100Q-30 200-40 310M140 40Q150 200 200 310',
        '#120A40',
        34,
        0.7,
      ),
      drawSpecks(3, 110, [-370, -120, 370, 300], '#FFFFFF'),
      applyTransform('translate(246 128) rotate(10)', drawConstellation()),
      strokePath(outline, '#FFC53A', 16),
    ]),
  ];
}

function drawLegs(): Drawing {
  return [
    paintTights('M10 150L100 130C160 170 186 230 182 280L120 300C80 270 20 240 10 150Z', {
      depth: 24,
      lines: 'M90 190Q130 220 140 266',
    }),
    paintGold('M112 286Q150 256 190 266L204 330L232 372H186L180 356L174 374H136Z', {
      gloss: 4,
      lines: 'M146 296Q164 296 180 286M150 314Q168 314 186 304M140 340Q174 342 204 330',
    }),
    paintTights('M-70 130C-140 140-200 190-200 256L-130 284C-80 270-10 250 36 200Z', {
      depth: 26,
      light: 'M-80 160Q-160 180-180 240Q-140 196-70 184Z',
      lines: 'M-140 244Q-100 236-70 206',
      detail: fillPath(createStar(-110, 200, 28, 12, 5), '#FFE27A'),
    }),
    paintGold(
      'M-206 246Q-160 236-118 272L-136 332L-130 378H-178L-186 360L-194 378H-236L-204 326Z',
      {
        gloss: 4,
        lines: 'M-190 278Q-170 288-150 286M-190 298Q-172 308-154 306M-204 330Q-170 344-136 336',
      },
    ),
  ];
}

function drawTorso(): Drawing {
  return [
    paintMane(
      'M-130-110L-176-160L-126-158L-140-204L-84-186L60-214L120-236L112-200L170-204L146-166L180-150L100-110Z',
    ),
    paintHide(
      'M-170-90C-140-200 110-220 180-110C190-20 130 50 100 140L-74 146C-90 60-180 10-170-90Z',
      { depth: 36, lines: 'M130 20Q110 40 84 40M116 50Q100 66 80 66M-120 36Q-100 52-80 50' },
    ),
    applyTransforms(
      ['translate(2 84) scale(.92)', 'translate(-4 40)'],
      addMirror(paintHide('M0-26L62-30Q74 0 58 20Q26 32 0 24Z', { depth: 10 })),
    ),
    paintHide('M-162-70Q-90-120-14-80L-10 10Q-60 52-130 22Q-168-10-162-70Z', {
      depth: 24,
      shadow: 'M-130-110Q-90-10-10-10V-110Z',
      light: 'M-150-56Q-146-10-110 0Q-132-24-132-66Z',
    }),
    paintHide('M-14-80Q70-130 156-94Q178-20 126 12Q50 42-10 10Z', {
      depth: 26,
      shadow: 'M-20-8Q60-20 80-120H-20Z',
      light: 'M90-90Q140-90 142-50Q120-72 80-66Z',
    }),
    paintMane(
      'M-92-130L76-160L84-104L60-108L64-56L38-70L30-16L10-34L-6 24L-26-24L-48-10L-54-52L-84-48L-78-84L-104-88Z',
      { depth: 12 },
    ),
    paintMask('M-84 108Q10 130 110 102L114 156Q10 186-88 162Z'),
    paintGold(createStar(6, 146, 70, 56, 14), { depth: 9 }),
    paintGold(createEllipse(6, 146, 44), {
      depth: -8,
      detail: paintMask(createStar(6, 148, 36, 15, 5), { depth: 6 }),
    }),
  ];
}

function drawFlexedArm(): Drawing {
  return [
    paintHide('M290-60C268-110 284-160 284-210L336-214C366-160 380-90 354-44Q316-24 290-60Z', {
      depth: 22,
      lines: 'M322-170Q334-120 322-80',
    }),
    paintHide('M196-110C214-170 292-160 304-98L346-50Q330-22 290-22C250-8 200-22 176-56Z', {
      depth: 22,
      light: 'M226-122Q250-152 280-124Q254-134 236-108Z',
      lines: 'M216-72Q266-50 304-98',
    }),
    paintHide('M116-140C156-182 220-164 232-116C236-80 204-50 172-44Q124-80 116-140Z', {
      depth: 20,
      light: 'M140-140Q170-164 200-142Q170-146 152-120Z',
    }),
    paintGold('M276-214L342-220L354-176Q314-160 276-172Z', { depth: 9, gloss: 3 }),
    applyTransform('translate(306 -258) rotate(-12) scale(-.56 .56)', drawFist(paintHide)),
  ];
}

function drawMicrophoneArm(): Drawing {
  return [
    paintHide('M-210-90C-270-70-310-20-306 40L-200 80C-160 40-140-10-150-50Z', {
      depth: 28,
      lines: 'M-262-30Q-216-34-186 4',
    }),
    paintHide('M-120-130C-170-160-236-130-238-72Q-210-30-160-26Q-122-70-120-130Z', {
      depth: 20,
      light: 'M-216-86Q-200-130-156-128Q-190-112-198-76Z',
    }),
    applyTransform('translate(-258 78) rotate(-14)', [
      paintGold('M-20-100H20L12 120H-12Z', { depth: 9 }),
      createPainter('#DDE6FA', RIM)(createEllipse(0, -126, 42), {
        gloss: 4,
        detail: strokePath(
          'M-40-142H40M-44-126H44M-40-110H40M-20-170V-86M0-170V-84M20-170V-86',
          '#4A4478',
          2,
        ),
      }),
      applyTransform('rotate(-90) scale(.82)', drawFist(paintHide)),
    ]),
  ];
}

function drawHead(): Drawing {
  const horn = paintHorn('M50-76C110-66 150-84 140-168C200-100 176-14 62-22Z', {
    depth: 14,
    lines: 'M84-70Q96-48 90-24M110-72Q126-54 122-32',
    detail: paintGold('M120-110L200-130V-180H120Z'),
  });
  return [
    applyTransforms(
      ['scale(1)', 'translate(-4 0) scale(-.9 .96)'],
      [paintHide('M66-14Q110-24 134 8Q96 30 66 16Z', { depth: 8 }), horn],
    ),
    paintMask('M-66-66Q0-112 70-66C88-20 84 30 60 70L-62 70C-84 30-82-24-66-66Z', {
      depth: 18,
      gloss: 3,
      detail: applyTransforms(
        ['translate(-8 0)', 'translate(-8 0) scale(-.86 1)'],
        paintGold('M6 8L20-26L44-40L46-62L62-44L88-60L78-8Q60 28 6 8Z', { depth: 5 }),
      ),
    }),
    paintGold(createStar(-8, -58, 25, 10, 5), { depth: 4 }),
    applyTransforms(
      ['translate(34 -12) scale(.85)', 'translate(-45 -12) scale(-.72 .85)'],
      drawGlowingEye('#4DD8FF'),
    ),
    paintHide('M-62 56H52Q52 120 20 142H-38Q-66 116-62 56Z', { depth: 10 }),
    drawMouth(
      'M-52 62H42Q38 112 14 128H-32Q-52 106-52 62Z',
      'M-54 60H44V86L30 98L24 86H-34L-40 98L-54 86ZM-36 130L-32 110L-24 120H6L14 110L20 130Z',
      createEllipse(-8, 120, 26, 18),
    ),
    createPainter('#F0B48C', RIM)(
      'M-44 20Q-10 4 28 20C62 34 66 72 40 80Q-10 70-56 80C-84 68-74 32-44 20Z',
      { depth: 10, detail: drawTaperedArcs('M-54 36Q-48 56-28 54M36 36Q30 56 8 54', INK, 13) },
    ),
    drawTaperedArcs('M-26 10Q-8 0 10 10M-22-2Q-8-10 6-2', INK),
  ];
}

export default function drawElToroGalactico(): Drawing {
  return [
    drawBurst([-286, -270], 14, 100, 26, '#FFD35E'),
    drawBurst([206, -326], 8, 62, 18, '#FF7AB8'),
    drawBurst([-40, -338], 8, 52, 14, RIM),
    addContour(drawCape(), 3),
    drawBillows(
      7,
      54,
      [
        [-350, 340, 40],
        [-220, 324, 84],
        [0, 330, 76],
        [220, 336, 70],
        [350, 346, 36],
      ],
      SMOKE_COLORS,
    ),
    addContour([drawLegs(), drawTorso(), drawFlexedArm()], 4),
    addContour(drawMicrophoneArm(), 3),
    addContour(applyTransform('translate(-16 -176) rotate(-10) scale(1.04)', drawHead()), 3),
    drawGlint(-26, 116, 34),
    drawGlint(-286, -270, 30),
  ];
}
