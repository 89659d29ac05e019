import {
  addContour,
  applyTransform,
  createEllipse,
  createRectangle,
  createStar,
  createTube,
  fillPath,
  sampleSpine,
  shadePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';
import times from 'lodash/times';

import { drawMouth, drawTeeth } from '../../../parts/anatomy';
import {
  BONE,
  BRASS,
  createMaterial,
  drawForm,
  drawForms,
  type Material,
} from '../../../parts/form';
import { parsePoints, parseSpine } from '../../../parts/parsing';
import { drawAt, flipHorizontally } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawLines } from '../../../parts/taperedLines';
import { drawBeastEye } from '../parts/faces';
import { CLAWING_HAND, drawCurseHand } from '../parts/hands';
import { CRIMSON, PAPER } from '../parts/stationery';
import { drawScript } from '../parts/writing';

const RIM = '#FFE08A';
const FUR = createMaterial('#F4ECE4', '#B8D8FF');
const LAPIS = createMaterial('#3464D8', RIM);
const SHELL = createMaterial('#E8703C', RIM);
const VERDIGRIS = createMaterial('#3CB890', RIM);
const SHELL_SPIRAL =
  'M70 236C150 310 270 230 232 150C200 90 110 120 120 180C130 226 196 216 194 176Q188 152 164 166';

function drawPsalm(): Drawing {
  return drawAt(
    226,
    60,
    7,
    1,
    drawForm('M-120-250H122V290L60 280L30 296L-120 286Z', PAPER, 14, {
      pattern: [
        strokePath('M-96-226H98V258H-96Z', BRASS.base, 20),
        strokePath('M-96-226H98V258H-96Z', LAPIS.base, 9),
        range(-108, 30, 36).map((y) =>
          drawScript(`M-66 ${y}L70 ${y}`, 8, 1.5, y % 108 ? PAPER.deep : CRIMSON.base),
        ),
      ],
    }),
  );
}

function drawVine(spineText: string): Drawing {
  const spine = parseSpine(spineText);
  const acanthus = drawForm(
    'M0 0Q-24-10-26-34L-12-28Q-22-50-10-66L0-52Q8-78 32-82Q18-66 22-50L34-54Q32-34 18-24L30-20Q18-4 0 0Z',
    VERDIGRIS,
    7,
    { lines: 'M0 0Q0-40 22-72', pattern: fillPath(createEllipse(22, -84, 34), CRIMSON.base) },
  );
  const leaves = times(6, (index) => {
    const { x, y, angle } = sampleSpine(spine, 0.1 + index * 0.1);
    return drawAt(x, y, angle + (index % 2 ? 124 : 36), 0.96 - index * 0.06, acanthus);
  });
  return [leaves, drawForm(createTube(spine), BRASS, 5)];
}

/** The shoulder is at the origin, and the wing opens to the right. */
function drawGildedWing(membrane: Material): Drawing {
  const stars = parsePoints('130 -150, 190 -150, 150 -92, 100 -70, 60 -40, 196 -110').map((point) =>
    createStar(...point, 12, 4),
  );
  return [
    drawForm(
      'M0 0L80-190Q200-220 290-150Q236-140 236-66Q180-80 156-8Q110-40 60 40Z',
      membrane,
      24,
      { pattern: fillPath(stars.join(''), BRASS.light) },
    ),
    drawForms(
      [
        '80 -190 14, 190 -196 10, 294 -148 0',
        '80 -190 12, 176 -140 8, 238 -62 0',
        '80 -190 12, 132 -100 8, 156 -4 0',
        '0 0 32, 26 -100 20, 80 -190 20, 70 -234 0',
      ].map(createLimb),
      BRASS,
      5,
    ),
  ];
}

function drawSnailBody(): Drawing {
  return [
    drawForm(
      'M-110-60L30-90C90-30 70 60 100 130Q200 250 340 276Q280 320 200 306Q160 330 110 312Q50 326 10 290C-40 240-20 170-60 120Q-130 50-110-60Z',
      FUR,
      34,
      {
        pattern: [
          shadePath('M-80 150L-20 170L0 146L20 176L50 140L360 200V340H-80Z', VERDIGRIS),
          strokePath('M-10 260Q30 320 110 306Q160 322 200 300Q280 312 340 274', BRASS.base, 16),
        ],
        shadows: 'M-110-20H90V150L70 250L200 300L50 280L20 180L-50 120Z',
        lines:
          'M-30 200Q0 214 30 200M-20 236Q10 246 40 228M0 272Q30 276 56 254M-50 90Q-20 104 10 90M-36 124Q-10 134 16 120',
      },
    ),
    drawForm(createEllipse(160, 170, 116, 112), SHELL, 28, {
      pattern: [
        range(0, 360, 30).map((angle) =>
          drawAt(166, 172, angle, 1, drawLines('M30 0Q80-26 130 0', 15, CRIMSON.shadow, 0.7)),
        ),
        [strokePath(SHELL_SPIRAL, SHELL.line, 14), strokePath(SHELL_SPIRAL, BRASS.base, 8)],
      ],
      glints: 'M66 140Q84 84 140 72',
    }),
  ];
}

function drawForelegs(): Drawing {
  return [
    drawForm(
      'M-90-50L-80 20Q-140 50-186 44L-200 60L-204 36L-262 4L-244-30L-176-8Q-140-44-90-50Z',
      FUR,
      16,
      { lines: 'M-176-10Q-168 6-172 20' },
    ),
    drawAt(-244, -10, -84, 0.66, drawCurseHand(CLAWING_HAND, FUR, CRIMSON)),
    drawForm(
      'M0-40Q70-50 70 20Q66 70 40 106L56 126L20 122L18 140Q-40 140-104 160L-124 118Q-70 92-20 80Q-34 10 0-40Z',
      FUR,
      20,
      {
        lines: 'M-20 82Q0 76 12 62',
        pattern: strokePath('M-50 112Q30 100 44 50C50 10 6 14 12 42Q20 54 28 42', LAPIS.base, 6),
      },
    ),
    drawAt(-104, 136, -118, 1.06, drawCurseHand(CLAWING_HAND, FUR, CRIMSON)),
    drawAt(-100, 134, -22, 1, drawForm(createRectangle(-12, -28, 26, 56, 5), BRASS, 6)),
    drawForm(
      'M-130-80L40-110L74-60L44-62L50-20L16-36L6 10L-22-16L-50 44L-66-4L-104 20L-100-20L-136-14Z',
      createMaterial('#D8485C', RIM),
      16,
    ),
  ];
}

function drawHead(): Drawing {
  return [
    drawForm('M-50-50Q-90-140-40-214Q0-140-8-60Z', FUR, 12, {
      pattern: fillPath('M-36-64Q-62-130-40-180Q-20-130-24-64Z', CRIMSON.shadow),
    }),
    drawMouth('M-94 24L24 0Q24 90-66 116Q-84 70-94 24Z'),
    drawTeeth('M-62 110Q-10 96 12 50', 5, -19, 12),
    drawForm('M22 8Q18 92-70 106Q-76 126-52 126L-44 144L-28 122Q40 106 56 30Z', FUR, 7),
    drawTeeth('M-46 34L4 16', 4, 20, 12),
    drawForms(['M-92 26H-74L-76 72L-88 62Z', 'M-73 28H-52L-58 66L-72 76Z'], BONE),
    drawForm(
      'M-106-2Q-90-30-70-40Q-50-80 4-76Q56-70 68-26L100-12L76-2L104 28L72 26L80 60L44 44Q34 20 18 10Q-14 20-40 38Q-60 42-76 28Q-104 42-106-2Z',
      FUR,
      15,
      {
        lines: 'M-70-26Q-54-24-50-10M-80-18Q-66-14-62-2M-90 6Q-84 20-74 30M14 2Q28 4 32 20',
        pattern: [
          drawLines('M30 8L70 14M36-6L72-10', 8, LAPIS.base),
          fillPath(createStar(-38, -54, 16, 5), BRASS.base),
        ],
      },
    ),
    drawForm('M-110-8Q-96-16-80-8L-94 10Z', CRIMSON, 3),
    drawForm('M6-64Q10-170 110-204Q112-170 98-146L82-142L90-128Q76-84 48-52Z', FUR, 12, {
      pattern: fillPath('M24-66Q34-140 90-176Q72-110 38-62Z', CRIMSON.base),
    }),
    drawAt(-4, -28, -6, 0.8, drawBeastEye('#FF3A50')),
    applyTransform('translate(-72 -36) scale(-0.26 0.56)', drawBeastEye('#FF3A50')),
    drawLines('M-100 12Q-140-6-170 0M-100 20Q-136 20-160 36', 3, RIM, 1),
  ];
}

export default function drawMarginalia(): Drawing {
  return addContour([
    drawPsalm(),
    drawVine(
      '60 280 20, -70 326 17, -200 330 15, -310 306 13, -334 250 11, -296 236 8, -290 268 4',
    ),
    drawAt(-100, -70, 8, 0.96, flipHorizontally(drawGildedWing(LAPIS))),
    drawAt(40, -70, -6, 1.12, drawGildedWing(LAPIS)),
    drawSnailBody(),
    drawForelegs(),
    drawAt(-46, -140, -4, 1.1, drawHead()),
  ]);
}
