import {
  addContour,
  applyTransform,
  createEllipse,
  createStar,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { drawWavyFlames } from '../../../parts/flames';
import { drawGlint } from '../../../parts/glows';
import { createEvenGradient } from '../../../parts/gradients';
import { applyTransforms } from '../../../parts/placement';
import { drawTaperedArcs } from '../../../parts/taperedLines';
import { drawShockRing } from '../parts/effects';
import { drawEye, drawMouth } from '../parts/face';
import { drawGlove } from '../parts/hands';
import { createPainter } from '../parts/painter';

const RIM = '#9FF3FF';
const paintFur = createPainter('#F59BB8', RIM);
const paintCream = createPainter('#FFEFE0', RIM);
const paintSuit = createPainter('#27B9C4', RIM);
const paintScarf = createPainter('#FFC23D', RIM);
const paintPad = createPainter('#E84C86', '#FFC9DD');

function drawMoon(): Drawing {
  const paintDust = createPainter('#CFCBEA', RIM);
  return applyTransform('translate(232 306) rotate(18)', [
    paintCream('M-24-58V-92H22V-58Z', {
      depth: 7,
      detail: fillPath('M-14-84H-2V-72H-14ZM6-80H16V-58H6Z', '#F08A1E'),
    }),
    paintPad('M-32-90L-2-118L10-107V-118H18V-100L30-90Z', { depth: 6 }),
    paintDust(createEllipse(0, 0, 68), {
      depth: 24,
      shadow:
        createEllipse(-26, -18, 16, 13) +
        createEllipse(16, -36, 9, 7) +
        createEllipse(-10, 24, 11, 9),
      lines: 'M-44-14Q-28 4-8-14M-22 28Q-10 40 2 28',
    }),
  ]);
}

function drawCalendarPage(): Drawing {
  return paintCream('M-32-38Q0-32 32-40Q26 0 38 36Q4 46-28 40Q-38 0-32-38Z', {
    depth: 6,
    detail: [
      fillPath('M-40-44H40V-20Q0-12-40-18Z', '#E8403C'),
      strokePath('M-26-2H24M-26 12H26M-24 26H28M-14-10V34M0-10V34M14-10L16 34', '#8F86BD', 1.6),
      strokePath('M-24-10L-2 10M-2-10L-24 10M4 14L24 32M24 14L4 32', '#E8403C', 3),
    ],
  });
}

function drawHead(): Drawing {
  const lens = paintScarf(createEllipse(0, 0, 25, 20), {
    depth: 5,
    detail: [
      outlinePath(createEllipse(0, 0, 17, 13), createEvenGradient(['#2458C8', RIM]), INK),
      strokePath('M-8 4L2-7', '#FFFFFF', 4),
    ],
  });
  return [
    paintFur('M-26-62C-40-120 0-176 76-190C80-140 56-92 22-58Z', {
      shadow: 'M0-70Q0-130 58-166Q46-110 14-66Z',
    }),
    paintFur('M20-62C40-136 130-180 226-160C190-100 120-58 54-40Z', {
      detail: fillPath('M52-60L66-90L70-78Q110-140 196-148Q150-86 52-60Z', '#C93A78'),
    }),
    paintFur(
      'M-50-52C-26-82 36-82 62-46C72-28 74-12 72 0L98 10L74 22L90 44L58 44C36 74-6 86-44 74C-74 62-102 42-106 18C-106 0-86-6-70-14C-66-30-60-42-50-52Z',
      {
        detail: [
          fillPath('M-110 8Q-60-4-30 16Q10 22 44 8Q50 60-10 90H-110Z', '#FFEFE0'),
          drawGlow(40, 18, 26, 16, '#FF4D7A'),
        ],
      },
    ),
    drawMouth(
      'M-80 36Q-30 48 26 20Q16 68-30 68Q-62 62-80 36Z',
      'M-68 30L-64 55H-50L-49 38L-48 56L-32 54L-30 44L24 28V10Z',
      createEllipse(-12, 70, 28, 16),
    ),
    outlinePath('M-112 6Q-98-6-80 4Q-84 20-100 24Z', '#7A1F4C', INK),
    applyTransform('translate(10 -12) scale(1.1 1.25)', drawEye('#20C9E8')),
    applyTransform('translate(-52 -16) scale(-.5 1)', drawEye('#20C9E8')),
    drawTaperedArcs(
      'M40-34Q52-36 60-46M44-26Q56-26 64-34M-22-26Q4-50 44-46M-100 24Q-96 36-80 36M18 14Q30 16 32 28',
      INK,
      5,
    ),
    strokePath('M-50-56Q10-80 62-48', '#5A3558', 12),
    applyTransforms(['translate(-42 -64) rotate(-24) scale(.75 .95)', 'translate(4 -72)'], lens),
  ];
}

function drawTorso(): Drawing {
  return [
    paintFur(
      'M110 50C190 110 290 100 316 20C326-10 326-30 346-56C376 10 360 110 280 156C220 188 140 176 90 140Z',
      { depth: 22, lines: 'M250 120Q276 112 296 92M200 138Q220 140 240 134' },
    ),
    paintFur(
      'M20-84C-20-84-44-60-70-56L-104-104L-138-82C-120-50-100-18-74-12C-44-12-10-30 20-36Z',
      { lines: 'M-70-56Q-76-46-74-36' },
    ),
    applyTransform('translate(-152 -144) rotate(-28) scale(.62)', drawGlove('#FFC23D', RIM)),
    paintFur(
      'M130 90C150 150 110 196 64 206L86 240C84 262 60 270 44 290C24 318 4 356-26 358C-54 352-44 316-26 288L26 238L6 196C0 160 20 120 50 100Z',
      {
        shadow: 'M0 100H150V150Q70 200 0 196Z',
        lines: 'M-30 354Q-24 332-10 316M-10 352Q-2 334 8 322M26 238Q40 232 50 238',
      },
    ),
    paintSuit(
      'M0-92C30-108 90-106 112-80C124-40 110-6 140 40C170 96 130 146 70 142C10 136-4 90 12 36C18 8-14-6-16-42C-16-66-12-82 0-92Z',
      {
        depth: 26,
        shadow: 'M-20-90H120V-56Q50-30-20-56Z',
        lines: 'M4-14Q30 0 58-16M70 8Q94 6 112-6',
        detail: [
          strokePath('M84-70Q76-10 112 50', '#FFFFFF', 10),
          fillPath(createStar(30, -32, 17, 7, 5), '#FFE27A'),
        ],
      },
    ),
    paintFur(
      'M86-80C110-104 146-86 170-62L206-84L228-50C206-30 186-12 166-12C140-18 120-36 98-42Q80-58 86-80Z',
      { lines: 'M170-62Q166-50 170-40' },
    ),
    applyTransform('translate(256 -104) rotate(48) scale(-.56 .56)', drawGlove('#FFC23D', RIM)),
  ];
}

function drawKickingLeg(): Drawing {
  return [
    paintFur(
      'M138 70C120 14 40 0-16 30C-46 48-60 84-74 110L-150 170L-104 226L-30 160L-8 170L-12 158C50 180 156 150 138 70Z',
      { depth: 28, light: 'M-20 50Q40 10 100 44Q30 36-30 80Z', lines: 'M-30 160Q-20 130 6 116' },
    ),
    paintSuit('M8 14Q70-2 124 14C170 70 160 150 54 178Q50 80-8 30Z', {
      depth: 24,
      lines: 'M70 60Q100 80 104 120M96 44Q126 60 134 90',
      detail: [
        strokePath('M-6 26Q56 80 58 178', '#FFFFFF', 18),
        strokePath('M10 16Q70 4 128 22', '#FFC23D', 20),
      ],
    }),
    paintCream(
      'M-86 250C-110 290-170 280-200 240C-240 190-320 160-346 90C-364 46-340 14-312 26C-318-20-270-40-244-4C-226-36-178-24-172 20C-164 70-150 100-130 130L-112 132L-116 150C-88 184-70 220-86 250Z',
      {
        depth: 28,
        lines: 'M-312 26Q-300 50-286 66M-244-4Q-236 20-230 42M-206 190Q-184 184-170 164',
      },
    ),
    applyTransforms(
      [
        'translate(-324 66) rotate(-34) scale(.85)',
        'translate(-276 18) rotate(-22)',
        'translate(-208 18) rotate(-10) scale(.9)',
        'translate(-138 224) rotate(-36) scale(1.5 1.2)',
      ],
      paintPad(createEllipse(0, 0, 19, 27), { depth: 8, gloss: 3 }),
    ),
    paintPad(
      'M-286 108C-284 84-258 84-250 72C-232 54-198 66-192 94C-180 130-196 164-226 162C-256 156-286 136-286 108Z',
      { gloss: 6 },
    ),
  ];
}

export default function drawLowOrbitLulu(): Drawing {
  return [
    applyTransform('translate(0 110) rotate(24)', drawShockRing(384, 170, 20, RIM)),
    drawWavyFlames(
      [
        [-300, 60, -270, -130, 110, 14],
        [-220, 30, -110, -90, 110, -12],
        [-290, 130, -100, 60, 130, 8],
        [-220, 200, 20, 130, 130, 10],
        [-140, 246, 140, 240, 100, -18],
      ],
      ['#3C6CF0', '#5AD8FF', '#E8FFFF'],
    ),
    addContour(
      [
        drawMoon(),
        applyTransforms(
          [
            'translate(-300 -220) rotate(-24) scale(1.15)',
            'translate(-180 -306) rotate(18) scale(.9)',
            'translate(-290 320) rotate(30) scale(.8)',
          ],
          drawCalendarPage(),
        ),
        paintScarf(
          'M80-120C150-130 170-210 250-214C300-216 320-240 350-270L346-226L378-220C340-170 290-176 256-170C200-160 170-96 90-92Z',
          { lines: 'M130-124Q180-150 210-182M260-194Q300-192 330-212' },
        ),
        drawTorso(),
        drawKickingLeg(),
        paintScarf('M-8-104L98-128Q118-104 100-84Q50-54 0-70Q-16-84-8-104Z', {
          depth: 10,
          lines: 'M10-80Q56-74 96-104',
        }),
        applyTransform('translate(26 -168) rotate(-4) scale(1.08)', drawHead()),
      ],
      4,
    ),
    drawGlint(-70, -330, 24),
    drawGlint(340, 210, 22),
  ];
}
