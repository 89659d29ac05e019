import {
  addContour,
  applyTransform,
  createRectangle,
  createStar,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { BONE, BRASS, createMaterial, drawForm, drawForms } from '../../../parts/form';
import { drawNeon } from '../../../parts/glows';
import { listSpikes } from '../../../parts/outlines';
import { drawAt, flipHorizontally } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { drawFeathers, drawWing } from '../parts/creatures';
import { drawFace, drawLashedEye, drawLips } from '../parts/faces';
import { drawScript } from '../parts/writing';

const RIM = '#9CF4FF';
const PELT = createMaterial('#E4AC62', RIM);
const SKIN = createMaterial('#E0A878', RIM);
const HAIR = createMaterial('#3A348C', RIM);
const TURQUOISE = createMaterial('#38B4C4', RIM);
const ROAD = createMaterial('#8C88B0', RIM);
const OAK = createMaterial('#B07C54');

function drawRoad(): Drawing {
  return [
    drawForm('M-150 190H330L350 262L250 290L200 350L60 344L-30 378L-190 360L-350 366Z', ROAD, 14, {
      lines:
        'M-290 316L230 310M-230 268L310 262M-60 268L-110 360M80 266L60 344M190 264L186 312M-190 316L-226 362',
    }),
    drawAt(290, 352, 12, 1, [
      drawForms(['M-6-110H6V0H-6Z', 'M-40-104H34L60-80L34-56H-40Z'], OAK, 6),
      strokePath('M-10-66V-94L14-66V-94', BONE.base, 6),
    ]),
  ];
}

function drawQuestionTail(): Drawing {
  return [
    drawForm(
      createLimb(
        '270 150 30, 286 50 26, 290 -20 26, 346 -90 28, 340 -170 28, 276 -196 26, 232 -160 22',
      ),
      PELT,
      9,
    ),
    drawForm(
      'M246-176Q196-190 196-130Q198-100 222-84Q216-106 228-114L238-98Q262-140 246-176Z',
      HAIR,
      9,
    ),
    drawForm(createRectangle(268, -12, 38, 16, 4), BRASS, 4),
  ];
}

function drawPaw(): Drawing {
  return [
    drawForm(
      'M40-40Q-10-50-46-26Q-72-10-66 14Q-56 26-42 20Q-38 42-14 36Q0 52 22 38Q50 40 56 10Z',
      PELT,
      13,
      { lines: 'M-44 22Q-42 0-26-12M-14 38Q-14 12 0-2M20 40Q18 20 26 6' },
    ),
    drawForms(
      [
        '-58 6 15, -78 20 11, -82 48 0',
        '-32 24 16, -48 42 12, -48 72 0',
        '2 34 16, -10 54 12, -6 82 0',
        '36 28 14, 30 48 10, 36 70 0',
      ].map(createLimb),
      BONE,
    ),
  ];
}

function drawBody(): Drawing {
  return [
    drawForm('M-120-20Q-170 0-200 30L-250-6L-290 40Q-240 100-196 108Q-140 100-90 80Z', PELT, 22, {
      pattern: drawLines('M-200 20Q-186 50-196 84M-170 0Q-156 36-166 70', 14, HAIR.base),
    }),
    drawAt(-274, 8, 44, 1.02, drawPaw()),
    drawForm(
      'M-130-70L10-80Q60 20 150 50Q280 50 300 160Q300 230 220 240L40 230Q-120 210-156 90Q-170 0-130-70Z',
      PELT,
      40,
      {
        shadows:
          'M-160 20H60L120 60L84 70L104 96L80 100Q110 190 180 170V240H-60L-84 140L-100 156L-112 110L-130 124Z',
        pattern: drawLines(
          'M110 20Q140 70 124 130M146 40Q170 70 156 104M190 40Q204 60 196 84',
          15,
          HAIR.base,
        ),
      },
    ),
    drawForm(
      'M160 110Q210 60 272 104Q326 160 290 226Q280 258 240 258H140Q112 254 122 232Q134 214 196 218Q130 180 160 110Z',
      PELT,
      24,
      {
        lines: 'M196 218Q230 214 246 190M144 236L140 258M166 236L164 258',
        lights: 'M176 116Q210 84 250 106Q204 104 176 140Z',
        pattern: drawLines(
          'M300 120Q250 120 220 146M310 160Q270 154 244 172M304 200Q280 190 262 198',
          15,
          HAIR.base,
        ),
      },
    ),
    drawForm(
      'M-30 40Q40 0 62 80Q70 150 36 226L46 246L16 246Q-50 280-120 300L-150 236Q-90 206-44 190Q-66 100-30 40Z',
      PELT,
      26,
      {
        lines: 'M-44 192Q-20 186-8 170M30 80Q40 120 24 156',
        lights: 'M-24 56Q4 30 30 52Q-10 60-30 104Z',
      },
    ),
    [2, 1, 0].map((index) =>
      drawAt(
        16 - index * 4,
        40 + index * 38,
        12,
        1 - index * 0.1,
        drawForm('M-62-10Q0-50 60-14L70 34Q30 30 4 58Q-24 32-66 36Z', BRASS, 14, {
          pattern: strokePath('M-60 24Q-24 20 4 44Q30 18 62 22', HAIR.base, 6),
        }),
      ),
    ),
    drawAt(-156, 270, 6, 1.2, drawPaw()),
    drawAt(
      -84,
      246,
      -24,
      1,
      drawForm(createRectangle(-14, -42, 32, 84, 6), BRASS, 8, {
        pattern: fillPath(createStar(2, 0, 20, 8), TURQUOISE.base),
      }),
    ),
    drawFeathers(
      { roots: 'M-140-30Q-80 50 10-40', count: 9, angles: [116, 56], lengths: [84, 84] },
      TURQUOISE,
    ),
    drawForm('M-96-140H-40L-30-60H-104Z', SKIN, 24),
    drawForm('M-146-64L-104-86Q-68-50-30-90L24-72Q10 20-70 26Q-140 16-146-64Z', BRASS, 12, {
      pattern: [
        strokePath('M-130-62C-110 14-16 14 4-70', HAIR.base, 20),
        drawScript('M-130-62C-110 14-16 14 4-70', 11, 1, RIM),
      ],
    }),
  ];
}

function drawQuestionMark(color: string): Drawing {
  return drawNeon('M-16-22C-16-48 22-46 18-22C16-8 0-8 0 10M0 28V29', color, 5);
}

function drawHead(): Drawing {
  const goldTips = strokePath('M-120 96H130', BRASS.base, 13);
  return [
    drawForms(listSpikes('M-70-50C-60-120 70-126 84-44', 7, 56, 30, -90), BRASS, 7),
    drawForm(
      'M-96 112Q-78 30-84-30Q-76-104 4-104Q86-102 92-26Q94 50 126 108L50 116L30 40L-40 60L-48 116Z',
      HAIR,
      16,
      { pattern: goldTips, lines: 'M76 0Q76 60 96 110M-70 40L-74 110' },
    ),
    drawForm('M56-70L118-104Q128-50 84-22Z', PELT, 8, { shadows: 'M76-60L110-86Q110-56 86-38Z' }),
    drawForm('M-56-76L-100-106Q-108-60-78-36Z', PELT, 8),
    drawFace({
      skin: SKIN,
      eye: applyTransform('rotate(-4) scale(1.08 0.86)', drawLashedEye('#38E4FF')),
      brows: 'M4-22Q24-46 54-32M-22-12Q-40-22-60-24',
      mouth: [drawLips('#8A2848', 9), outlinePath('M-2 59L5 56L3 69Z', '#FFFFFF', INK, 1)],
      markings: drawLines('M30 16Q26 34 34 44M44 12L56 28M-44 16L-44 38', 5, TURQUOISE.shadow),
    }),
    drawForm(
      'M-72-36Q-70-100 2-100Q78-98 82-30L76 60L56 66L58-44L20-48L14-62L10-47L-30-42L-34-56L-38-40Z',
      HAIR,
      8,
      { glints: 'M-56-56L-50-72M-20-54L-18-68M36-56L34-68M68-20L68 30' },
    ),
    drawForm('M-72-62Q0-90 80-62L76-78Q0-108-66-78Z', BRASS, 5),
    drawForm(createStar(-8, -86, 24, 13), TURQUOISE, 6),
  ];
}

export default function drawRhetoricalQuestion(): Drawing {
  return [
    addContour([
      flipHorizontally(
        drawWing(
          { roots: 'M110-30Q200-80 190-190', count: 8, angles: [10, -62], lengths: [110, 190] },
          TURQUOISE,
          BONE,
          HAIR.base,
        ),
      ),
      drawRoad(),
      drawWing(
        { roots: 'M20 50Q110-40 70-170', count: 10, angles: [10, -68], lengths: [150, 220] },
        TURQUOISE,
        BONE,
        HAIR.base,
      ),
      drawQuestionTail(),
      drawBody(),
      drawAt(-66, -176, 8, 1.06, drawHead()),
    ]),
    drawAt(-320, 190, -14, 1.2, drawQuestionMark(TURQUOISE.base)),
  ];
}
