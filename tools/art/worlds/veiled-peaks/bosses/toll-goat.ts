import {
  addContour,
  applyTransform,
  createStar,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { drawMouth } from '../../../parts/anatomy';
import { BONE, createMaterial, drawForm, drawLimbs } from '../../../parts/form';
import { drawShards } from '../../../parts/particles';
import { drawAt, drawCopies, flipHorizontally } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { drawWrappedLimb } from '../parts/limbs';
import {
  CRIMSON,
  drawCloudCurl,
  drawCoin,
  drawHandwriting,
  drawLetter,
  PAPER,
  STRAW,
  TIMBER,
} from '../parts/props';

const RIM = '#FFC878';
const FLEECE = createMaterial('#F2EADC', RIM);
const HIDE = createMaterial('#B4A4A8', RIM);
const HORN = createMaterial('#D09A50', '#FFEEB0');
const HOOF = createMaterial('#54486C', RIM);
const ROCK = createMaterial('#7C84AC', RIM);

function drawHoof(): Drawing {
  return drawForm('M-18-4H18L24 34H2L-2 18L-8 34H-30Z', HOOF, 7, { glints: 'M-15 4L-22 28' });
}

function drawLedge(): Drawing {
  return [
    drawForm(
      'M-96 268L60 256L250 262L226 300L170 316L140 356L84 384L50 346L-10 334L-40 300Z',
      ROCK,
      24,
      {
        lights: 'M-96 268L60 256L250 262L190 282L40 288Z',
        shadows: 'M70 290L84 384L240 300L190 284L150 310ZM-20 288L-10 334L20 292Z',
      },
    ),
    drawForm('M226 268V128H244V268Z', TIMBER, 5),
    drawAt(300, 176, 8, 1, [
      strokePath('M-62-34L0-44L-34 4M0-44L34 4', STRAW.base, 5),
      drawCopies('-14 0 -18 0.55, 16 -2 16 0.55', drawLetter()),
      drawForm('M-46 4H46L38 66H-38Z', TIMBER, 10, { lines: 'M-44 22L44 22M-42 48L42 48' }),
      drawAt(0, 36, 0, 1, drawCoin()),
    ]),
  ];
}

function drawBody(): Drawing {
  return [
    drawForm(
      'M226-70Q270-90 272-160Q298-136 298-108L322-128Q324-90 304-68L326-66Q296-30 250-34Z',
      FLEECE,
      14,
      { lines: 'M262-60Q290-80 296-108' },
    ),
    drawForm('M120 40L196 60L176 130L150 168L134 238H108L112 156L130 120Z', HIDE, 14),
    drawAt(120, 232, 0, 0.9, drawHoof()),
    drawForm(
      'M60-90Q150-70 200-86Q272-70 268 10Q262 60 232 92L244 142L206 180L196 238H168L176 164L190 132Q150 110 140 76L60 100Z',
      FLEECE,
      30,
      {
        lines: 'M214-30Q236 0 228 40M196 10Q210 40 200 70',
        pattern: fillPath('M140-100H290V20L256-10L250 20L228-30L214-6L196-44L176-20Z', HIDE.base),
        shadows: 'M60 20L110 50L112 20L144 60V100H60Z',
      },
    ),
    drawAt(182, 234, 0, 1, drawHoof()),
    drawForm('M-60 20L-150 56Q-190 66-186 96L-160 176L-130 168L-140 108L-40 104Z', HIDE, 16),
    drawAt(-144, 170, -30, 1.15, drawHoof()),
    drawForm(
      'M-30 70H70Q50 130 26 164Q28 190 12 204L4 244H-30L-24 196Q-34 176-24 156Z',
      FLEECE,
      18,
      { lines: 'M-18 178Q0 190 20 176' },
    ),
    drawAt(-12, 236, 0, 1.2, drawHoof()),
    drawForm(
      'M-90-170Q-20-220 50-196L30-180Q90-184 124-148L96-146Q146-124 164-80L134-90Q160-40 146 6L128-16Q132 50 100 96L92 64Q76 120 44 142L42 108Q20 140-10 150L-8 116Q-36 136-66 132L-50 108Q-100 90-116 40L-96 50Q-140-40-90-170Z',
      FLEECE,
      36,
      {
        lines:
          'M60-140Q100-110 106-66M70-70Q100-30 92 20M50 10Q60 50 42 106M4 56Q8 90-8 118M-50 56Q-46 86-30 104M30-100Q56-70 56-36',
        shadows: 'M-110-60L10-130Q30-70 0-20L-6-44Q-20 10-60 30L-110 20Z',
      },
    ),
  ];
}

function drawCollar(): Drawing {
  return [
    drawWrappedLimb('-104 10 18, -40 32 24, 36 -24 24, 62 -130 16', CRIMSON),
    drawCopies('-70 50 10 1, -26 56 -10 1.25, 18 28 20 1.1, 50 -10 0 1', drawCoin()),
  ];
}

function drawGoatEye(): Drawing {
  return [
    drawGlow(0, 0, 54, 38, '#FFB020', 0.7),
    outlinePath('M-28 10L26-16Q30 14 2 18Q-16 18-28 10Z', '#FFD23C', INK, 5),
    fillPath('M-10 4L16-3L18 5L-8 12Z', INK),
    drawLines('M-42 14Q-6-8 42-26', 14),
  ];
}

function drawHead(): Drawing {
  return [
    drawWrappedLimb('-44 -60 44, -72 -124 42, -128 -146 32, -172 -112 20, -196 -140 0', HORN),
    drawForm('M-56-44Q-110-66-148-36Q-104-10-58-18Z', HIDE, 8),
    drawLimbs(['-40 100 40, -30 146 32, -2 184 0', '-62 110 34, -62 156 28, -42 204 0'], FLEECE),
    drawForm('M-96 92L20 40Q10 90-40 124Q-76 136-92 116Z', HIDE, 9),
    drawMouth('M-100 80L10 44Q-10 90-50 108Q-80 116-94 104Z'),
    drawForm('M-100 80L2 48L-6 68Q-50 100-96 100Z', BONE, 3, {
      lines: 'M-78 84L-76 102M-56 78L-52 96M-36 70L-32 88M-18 60L-15 78',
    }),
    drawForm(
      'M-62-50Q-10-90 48-58Q76-30 72 6L88 30L60 30L66 60L36 50L22 66L14 40Q-30 80-84 88Q-118 84-116 56Q-90 20-70-6Z',
      FLEECE,
      16,
      {
        pattern: fillPath(
          'M-50-6Q-10-10 46-46L52-10Q20 30-20 24Q-50 50-70 90H-130V50Q-80 30-50-6Z',
          HIDE.base,
          0.7,
        ),
        lines: 'M-38-6Q-50 24-72 44M4 34Q18 32 22 46M-70 20Q-58 18-50 26',
      },
    ),
    drawForm('M-118 52Q-98 42-78 54Q-88 70-102 74Q-116 68-118 52Z', HOOF, 4, {
      glints: 'M-110 53L-92 51',
    }),
    drawAt(8, -10, 0, 1, drawGoatEye()),
    applyTransform('translate(-63 -14) scale(-0.42 0.8)', drawGoatEye()),
    drawLimbs(['-10 -72 30, -34 -50 26, -42 -14 0', '-14 -70 24, -8 -96 20, -30 -122 0'], FLEECE),
    drawWrappedLimb(
      '26 -58 54, 54 -128 56, 126 -160 48, 190 -124 36, 232 -130 20, 262 -176 0',
      HORN,
    ),
    drawForm('M54-36Q110-62 156-30Q110 8 58-10Z', FLEECE, 8, {
      pattern: fillPath('M70-24Q108-42 138-28Q104-10 70-24Z', '#E88A98'),
    }),
  ];
}

function drawTreaty(): Drawing {
  return [
    drawForm(
      'M-150-36L-206-14Q-270-20-306 40Q-326 100-296 160Q-290 210-350 240L-300 296Q-206 250-218 160Q-246 90-222 44Q-196 6-156-4L-166-16L-146-20Z',
      PAPER,
      16,
      {
        pattern: [
          drawCopies(
            '-250 24 40 1, -282 80 0 1.1, -258 92 180 1.1, -268 160 -14 1.1, -244 166 170 1.1, -216 4 60 0.7',
            drawHandwriting(),
          ),
          outlinePath(createStar(-270, 228, 17, 14, 9), '#3FA65C', INK),
          outlinePath(createStar(-298, 250, 17, 14, 9), '#8890A8', INK),
        ],
      },
    ),
    drawForm(createLimb('-362 230 20, -292 308 20'), CRIMSON, 6),
  ];
}

function drawLoveLetter(): Drawing {
  return drawForm('M-44-28H22Q18-14 32-14Q30 0 44-2V28H-44Z', createMaterial('#FFC2D4'), 6, {
    pattern: [
      strokePath('M-44-28L0 6L28-14', '#A84870', 2),
      fillPath('M0 20C-30 0-10-16 0-3C10-16 30 0 0 20Z', CRIMSON.base),
    ],
  });
}

export default function drawTollGoat(): Drawing {
  return [
    addContour([
      drawLedge(),
      drawBody(),
      drawCollar(),
      drawAt(-104, -134, -4, 1.16, drawHead()),
      drawTreaty(),
      drawAt(160, -312, 30, 1, drawLoveLetter()),
    ]),
    drawCopies('-330 -10 -30 0.4, -356 70 40 0.32, -176 240 20 0.36', drawLetter()),
    flipHorizontally(drawCopies('310 -100 160 0.5', drawCloudCurl(FLEECE))),
    drawShards(3, 4, [-130, 310, -50, 370], ROCK),
  ];
}
