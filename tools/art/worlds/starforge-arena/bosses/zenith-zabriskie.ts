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

import { drawGlint } from '../../../parts/glows';
import { createEvenGradient } from '../../../parts/gradients';
import { applyTransforms } from '../../../parts/placement';
import { drawTaperedArcs } from '../../../parts/taperedLines';
import { drawRoofHole, paintSteel, STARLIGHT } from '../parts/brokenRoof';
import { drawBillows, drawShockRing } from '../parts/effects';
import { drawEye } from '../parts/face';
import { createPainter } from '../parts/painter';

const paintSkin = createPainter('#FFD8B8', '#FFFFFF', '#E0907C');
const paintHair = createPainter('#2ED0A8', '#E8FFC0');
const paintJacket = createPainter('#FF6A2E', '#FFE27A');
const paintTrousers = createPainter('#F4F0F8', STARLIGHT);
const paintBoot = createPainter('#FFC53A', '#FFFFFF', '#D0702E');
const paintNavy = createPainter('#34388C', STARLIGHT);

function drawTelescope(): Drawing {
  return [
    strokePath('M270-150L244-76M270-150L300-80M270-150V-80', '#D99A54', 7),
    applyTransform('translate(272 -160) rotate(-48)', [
      paintBoot('M-74-8H-30V8H-74Z', { depth: 5 }),
      paintBoot('M-40-14H20V14H-40Z', { depth: 8, gloss: 2 }),
      paintJacket('M6-20H76V20H6Z', { depth: 10, gloss: 3 }),
      paintBoot('M70-25H88V25H70Z', { depth: 6 }),
      outlinePath(createEllipse(89, 0, 7, 22), STARLIGHT, INK),
    ]),
  ];
}

function drawKickTrail(): Drawing {
  return [
    fillPath(
      'M40 366C380 340 440 0 310-170L140-120C250 20 240 250 40 366Z',
      createEvenGradient(['#FFFFFF', '#4AD0FF', '#3C3CD0']),
    ),
    drawTaperedArcs(
      'M140 336Q400 200 320-100M130 300Q320 150 220-80M120 250Q230 120 150-40M260 330Q380 240 380 80M200 270Q320 130 270-80',
      '#FFFFFF',
      10,
    ),
  ];
}

function drawLegs(): Drawing {
  return [
    paintTrousers(
      'M-36 70L70 50C84 120 58 180 48 222C62 250 50 290 38 306L-6 306C-22 270-16 240-22 216C-44 170-52 120-36 70Z',
      {
        depth: 26,
        lines: 'M-14 212Q10 228 40 214M-4 236Q14 246 34 240M0 110Q30 116 60 92',
        detail: strokePath('M-30 80Q-34 150-8 216L6 306', '#FF6A2E', 11),
      },
    ),
    paintTrousers('M36 316L96 284L82 312L98 318L40 346Z', { depth: 5 }),
    paintBoot(
      'M-26 200L16 236L56 226Q64 270 38 316L44 340L36 374H-72Q-70 354-40 346Q0 334-8 296Q-30 250-26 200Z',
      {
        gloss: 3,
        detail: strokePath('M-66 372H40', '#34388C', 14),
        lines: 'M-12 324Q2 330 16 324M-26 340Q-10 346 6 340',
      },
    ),
    paintTrousers(
      'M-24 30C-10-40 30-90 62-128C62-160 80-190 94-210L146-194C150-160 140-130 128-104C122-40 104 30 68 92Q0 110-24 30Z',
      {
        depth: 28,
        lines: 'M66-124Q92-110 122-116M60-98Q80-86 104-90M10 40Q46 44 76 10M20 66Q50 70 74 48',
        detail: strokePath('M-6 30Q20-60 78-126L108-206', '#FF6A2E', 11),
      },
    ),
    paintTrousers('M160-290L244-300L214-276L236-262L200-250L210-228L156-244Z', {
      depth: 6,
      lines: 'M170-276Q194-278 214-276M168-260Q184-256 200-250',
    }),
    paintBoot(
      'M58-112L62-170Q96-220 100-280C70-290 30-296 4-330Q16-354 60-350L176-336Q190-306 164-274C176-230 164-170 134-128L106-150Z',
      {
        depth: 18,
        gloss: 4,
        lines:
          'M100-280Q130-262 164-274M96-250Q112-240 130-244M92-226Q108-216 128-220M74-296Q80-312 76-326',
        detail: [
          strokePath('M4-346L182-334', '#34388C', 22),
          outlinePath(createEllipse(140, -296, 12), STARLIGHT, INK),
          outlinePath('M138-250L148-214L122-166L122-206Z', STARLIGHT, INK),
        ],
      },
    ),
  ];
}

function drawJacket(): Drawing {
  return [
    paintJacket('M-80-104C-40-110 0-80 24-46L10 20L-40 0Z', { shadow: 'M-60-60L30-60V30H-60Z' }),
    paintJacket(
      'M-176-40C-160-84-110-116-70-104C-30-70-6-20 20 30C14 74-20 104-56 110C-100 80-150 30-176-40Z',
      {
        depth: 24,
        lines: 'M-70-40Q-46-30-30-6M-30 20Q-14 14-6 0',
        detail: [
          strokePath('M-112-76Q-50 0-8 76', INK, 6),
          strokePath('M-112-76Q-50 0-8 76', '#FFFFFF', 3),
          fillPath(createStar(-60, -60, 16, 7, 5), '#FFFFFF'),
        ],
      },
    ),
    paintNavy('M16 18L30 38Q14 98-48 122L-66 102Q-2 80 16 18Z', { depth: 7 }),
    paintJacket(
      'M-176-54C-214-30-214 40-190 96C-160 120-110 104-66 86L-80 46L-140 52C-134 10-120-50-176-54Z',
      {
        depth: 18,
        lines: 'M-140 52Q-160 56-172 74M-138 40Q-156 34-172 42M-110 56Q-106 76-112 94',
        detail: strokePath('M-180-50Q-210 20-182 90Q-140 104-70 76', '#FFFFFF', 9),
      },
    ),
    paintNavy('M-86 38L-72 34L-52 88L-66 94Z', { depth: 4 }),
    paintSkin('M-156-130L-110-140L-96-90L-140-70Z', { shadow: 'M-160-140H-90V-70H-160Z' }),
    paintNavy('M-166-86L-122-84L-92-118L-76-96Q-100-56-148-50Z', { depth: 8 }),
  ];
}

function drawPonytail(): Drawing {
  return [
    paintHair(
      'M-200-230C-290-290-370-220-350-110C-340-50-350-10-378 20C-320 10-300-30-296-70C-280-10-300 50-320 100C-250 60-236-20-256-100C-262-150-240-190-200-196Z',
      {
        depth: 18,
        lines: 'M-230-226Q-340-230-318-90M-250-200Q-300-160-296-70M-272-110Q-250-10-284 50',
      },
    ),
    paintHair('M-204-226C-220-300-290-330-356-296C-300-296-260-270-236-216Z', { depth: 9 }),
    paintJacket(createEllipse(-212, -216, 15, 22), { depth: 6 }),
  ];
}

function drawHead(): Drawing {
  return [
    paintHair('M-66 20C-96-50-56-104 4-102C70-100 88-40 62 20Z'),
    paintSkin(
      'M54-50C62-20 55-6 57 8C52 36 34 60 16 72C-10 66-40 46-50 20Q-70 10-66-14L-54-10L-56-44C-40-90 36-92 54-50Z',
      {
        depth: -9,
        shadow: 'M-60-60H60V-20L20-30L-10-14L-60-20Z',
        lines: 'M23 19Q28 26 21 29',
        detail: drawGlow(-24, 28, 22, 12, '#FF6A7A'),
      },
    ),
    applyTransforms(
      ['translate(-16 3) scale(-.82 .98)', 'translate(40 5) scale(.5 .92)'],
      drawEye('#1EC8F0'),
    ),
    outlinePath('M-1 43L3 53L8 46Z', '#FFFFFF', INK, 1.4),
    drawTaperedArcs('M-10 36Q6 52 30 45', INK, 5),
    paintHair(
      'M-68-30C-70-90-10-112 36-94C76-80 84-30 70 24L56-34L42-22L34-50L16-4L2-52L-22-28L-24-50L-46-22L-52 50Q-72 10-68-30Z',
      {
        depth: 8,
        detail: drawTaperedArcs('M-54-52Q0-92 62-56', '#E8FFE0', 11),
        lines: 'M-10-92Q-24-72-24-50M14-92Q2-72 2-52M36-84Q38-66 34-50',
      },
    ),
    drawTaperedArcs('M8-12Q-16-28-44-28M28-10Q42-22 58-22', INK),
  ];
}

export default function drawZenithZabriskie(): Drawing {
  const debris = applyTransforms(
    [
      'translate(-90 -340) rotate(20)',
      'translate(350 -350) rotate(80) scale(.7)',
      'translate(190 40) rotate(140) scale(1.1)',
      'translate(340 280) rotate(200) scale(.9)',
      'translate(130 190) scale(.6)',
      'translate(-150 230) rotate(60) scale(1.2)',
      'translate(-280 230) rotate(170) scale(.8)',
      'translate(-250 170) scale(.5)',
    ],
    paintSteel('M-30-10L4-28L32-4L10 8L6 28Z', { depth: 9, light: 'M-30-10L4-28L0-2Z' }),
  );
  return [
    drawKickTrail(),
    drawRoofHole(),
    drawBillows(
      4,
      22,
      [
        [-350, 290, 50],
        [-250, 330, 76],
        [-130, 352, 40],
        [-40, 362, 14],
      ],
      ['#6C64B0', '#C8CCF4'],
    ),
    applyTransform('translate(-10 356)', [
      drawShockRing(230, 32, 34, STARLIGHT),
      drawShockRing(130, 18, 20, '#FFFFFF'),
    ]),
    addContour([drawTelescope(), debris], 3),
    addContour(
      [
        drawLegs(),
        applyTransform('translate(10 0)', [
          drawPonytail(),
          drawJacket(),
          applyTransform('translate(-146 -168) rotate(-16) scale(1.06)', drawHead()),
        ]),
      ],
      4,
    ),
    drawGlint(178, -334, 54, STARLIGHT),
  ];
}
